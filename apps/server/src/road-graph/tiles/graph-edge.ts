/** In Valhalla's order, from the most to the least important. */
export const ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'service',
] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

export type EdgeUse =
  | 'road'
  | 'ramp'
  | 'turn_channel'
  | 'track'
  | 'driveway'
  | 'alley'
  | 'parking_aisle'
  | 'living_street'
  | 'service_road'
  | 'ferry'
  | 'construction'
  | 'other';

/** One direction of a road between two graph nodes. A one-way road has an undrivable opposing edge. */
export interface GraphEdge {
  readonly id: number;
  readonly wayId: number;
  /** Runs in the direction of the OpenStreetMap way. */
  readonly isForward: boolean;
  readonly lengthM: number;
  /** The free-flow speed. */
  readonly speedKmh: number;
  readonly roadClass: RoadClass;
  readonly use: EdgeUse;
  readonly isDrivable: boolean;
  readonly isDestinationOnly: boolean;
  readonly isTunnel: boolean;
  readonly isBridge: boolean;
  readonly isToll: boolean;
  readonly isUnpaved: boolean;
  readonly isRoundabout: boolean;
  /** Stands for a chain of edges in searches over long distances. */
  readonly isShortcut: boolean;
  /** A shortcut and the first edge of its chain have the same bit set. 0 on all other edges. */
  readonly shortcutMask: number;
  readonly endNodeId: number;
  /** The opposing edge's index among the end node's edges on this hierarchy level. */
  readonly opposingIndex: number;
  /** This edge's index among its start node's edges on all hierarchy levels. */
  readonly localIndex: number;
  /** Bit `n` forbids the turn onto the end node's edge with `localIndex` n. */
  readonly restrictionMask: number;
  readonly shapeFileOffset: number;
  readonly shapeByteCount: number;
}

/** A part of a directed edge, as fractions of its length. */
export type EdgeExtent = readonly [fromFraction: number, toFraction: number];

/** Returns 0 for a motorway, and a larger number for each less important class. */
export function getRoadClassRank({ roadClass }: GraphEdge): number {
  return ROAD_CLASSES.indexOf(roadClass);
}

export function getTravelTimeS(distanceM: number, speedKmh: number): number {
  return (distanceM * 3.6) / speedKmh;
}

export function getAverageSpeedKmh(distanceM: number, durationS: number): number {
  return (distanceM * 3.6) / durationS;
}

export function isUTurn(edge: GraphEdge, nextEdge: GraphEdge): boolean {
  return nextEdge.wayId === edge.wayId && nextEdge.isForward !== edge.isForward;
}
