import type { Point } from '@virage/contracts';

/** In the order of a sorted file. The index of a type is also its code in the PBF format. */
export const OSM_TYPES = ['node', 'way', 'relation'] as const;
export type OsmType = (typeof OSM_TYPES)[number];

export type OsmTags = Readonly<Record<string, string>>;

/** Shared by all untagged elements, so that `tags === NO_TAGS` identifies them. */
export const NO_TAGS: OsmTags = Object.freeze({});

interface OsmElementBase {
  id: number;
  /** Absent in an extract without metadata. */
  version?: number;
  tags: OsmTags;
}

export interface OsmNode extends OsmElementBase, Point {
  type: 'node';
}

export interface OsmWay extends OsmElementBase {
  type: 'way';
  nodeIds: number[];
}

export interface OsmMember {
  type: OsmType;
  id: number;
  role: string;
}

export interface OsmRelation extends OsmElementBase {
  type: 'relation';
  members: OsmMember[];
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** Orders by type, then by id. */
export function compareElements(first: OsmElement, second: OsmElement): number {
  return first.type === second.type
    ? first.id - second.id
    : OSM_TYPES.indexOf(first.type) - OSM_TYPES.indexOf(second.type);
}

/** OpenStreetMap stores degrees with seven decimals, which fit in a signed 32-bit integer. */
const FIXED_POINT_SCALE = 1e7;

export function toFixedPoint(degrees: number): number {
  return Math.round(degrees * FIXED_POINT_SCALE);
}

export function fromFixedPoint(value: number): number {
  return value / FIXED_POINT_SCALE;
}
