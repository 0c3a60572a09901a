import type { Coordinate } from '@virage/contracts';
import type { DataSource } from 'typeorm';

import type { Dataset } from '../datasets/dataset.ts';
import type { BatchInserter } from './batch-inserter.ts';
import type { OsmNode, OsmRelation, OsmWay } from './osm/osm-elements.ts';

export type { OsmTags, OsmType } from './osm/osm-elements.ts';

/** Closed rings: the outer one, then its holes. */
export type PolygonRings = Coordinate[][];

/** Parallel arrays of two entries or more. A clipped way keeps its longest run of known nodes. */
export interface WayGeometry {
  nodeIds: number[];
  coordinates: Coordinate[];
  isClosed: boolean;
}

export type MapNode = OsmNode;

export interface MapWay extends OsmWay, WayGeometry {}

export interface MapRelation extends OsmRelation {
  /** The complete polygons of a `multipolygon` or `boundary` relation, largest first. */
  polygons: PolygonRings[];
}

export type MapFeature = MapNode | MapWay | MapRelation;

export interface ImportContext {
  /** The dataset under construction. Files written to its directory reach every instance. */
  dataset: Dataset;
  dataSource: DataSource;
  /** Removed when the import ends. */
  temporaryDirectory: string;
  reportProgress: (message: string) => void;
  /** Creates the dataset's copy of a migrated template table, and returns the copy's name. */
  createTable: (templateName: string) => Promise<string>;
  createInserter: (tableName: string, columnNames: string[]) => BatchInserter;
  /** Reads from disk. Undefined for a node that the extract lacks. */
  getNodeCoordinate: (nodeId: number) => Coordinate | undefined;
  /** Reads from disk. Undefined for a way that the extract lacks, or that is yet to be streamed. */
  getWayGeometry: (wayId: number) => WayGeometry | undefined;
}

/** Labelled counts for the summary that the operator sees, such as `{ addresses: 1200 }`. */
export type ImportCounts = Record<string, number>;

/**
 * Receives each tagged feature once: nodes, then ways, then relations, each in ascending id order.
 * The handlers are synchronous and must not modify a feature; between batches of features, the
 * pipeline waits for the inserters.
 */
export interface MapImporter {
  addNode?(node: MapNode): void;
  addWay?(way: MapWay): void;
  addRelation?(relation: MapRelation): void;
  /** Runs in registry order. Every inserter is flushed before and after each call. */
  finishImport(): ImportCounts | Promise<ImportCounts>;
}
