import type { Polyline } from '@virage/contracts';
import { getPositionAtOffset, measurePolyline } from '@virage/geo';
import { round } from 'es-toolkit';

import type { GraphEdge } from '../road-graph/tiles/graph-edge.ts';
import type { GraphReader } from '../road-graph/tiles/graph-reader.ts';
import { findAlignedEdges } from '../road-graph/tiles/match-position.ts';

/** A way that was split or replaced between two imports has a new id, but hardly moves. */
const MAX_RENUMBERED_WAY_DISTANCE_M = 3;

/** The OpenStreetMap way and the midpoint of a directed edge, which identify it in any dataset. */
type EdgeAnchor = [wayId: number, lat: number, lng: number, heading: number];

export type StoredProbe = [edgeId: number, sourceKey: string, speedKmh: number, anchor: EdgeAnchor];

export type StoredStretch = [edgeId: number, fromFraction: number, toFraction: number];

interface ProbesContent {
  kind: 'probes';
  probes: StoredProbe[];
}

export interface FeedContent {
  kind: 'feed';
  speedKmh: number;
  polyline: Polyline;
  stretches: StoredStretch[];
}

/** A row of `traffic_records`: one feed segment, or the probes that an instance got in a few seconds. */
export interface TrafficRecord<Content = ProbesContent | FeedContent> {
  key: string;
  /** The dataset in which the edge ids of `content` are valid. */
  datasetId: string;
  content: Content;
  updatedAt: Date;
  expiresAt: Date;
}

export function createEdgeAnchor(reader: GraphReader, edge: GraphEdge): EdgeAnchor {
  const line = measurePolyline(reader.getShape(edge));
  const { point, bearingDeg } = getPositionAtOffset(line, line.lengthM / 2);
  return [edge.wayId, round(point.lat, 6), round(point.lng, 6), Math.round(bearingDeg)];
}

export function resolveEdgeAnchor(
  reader: GraphReader,
  [wayId, lat, lng, heading]: EdgeAnchor,
): GraphEdge | undefined {
  const candidates = findAlignedEdges(reader, { lat, lng, heading });
  const match =
    candidates.find(({ edge }) => edge.wayId === wayId) ??
    candidates.find(({ distanceM }) => distanceM <= MAX_RENUMBERED_WAY_DISTANCE_M);
  return match?.edge;
}
