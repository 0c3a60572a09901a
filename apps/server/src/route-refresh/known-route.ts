import type { BoundingBox } from '@virage/contracts';

/** The state of traffic at a search that found no better route. */
export interface SearchSnapshot {
  /** What the best route saved then, at most. */
  savingS: number;
  /** The delay of each edge of the route then. */
  delaysS: Float32Array;
  /** Contains every route that could compete. */
  area: BoundingBox;
  recoveredTimeS: number;
}

/** How a route compares with the fastest one on empty roads. Traffic does not change it. */
export interface FreeFlowComparison {
  detourS: number;
  /** From this edge on, the two routes are the same. */
  rejoinEdgeIndex: number;
}

/** What the server remembers of a route, with no link to a client or an account. The arrays are parallel. */
export interface KnownRoute {
  edgeIds: Float64Array;
  endIndexes: Uint32Array;
  freeFlowDurationsS: Float32Array;
  lastSearch?: SearchSnapshot;
  freeFlowComparison?: FreeFlowComparison;
}
