import type { BoundingBox, Coordinate, Point, Polyline } from '@virage/contracts';
import { getBoundingBox, toPoint } from '@virage/geo';

import type { GraphEdge } from '../road-graph/tiles/graph-edge.ts';
import type { TrafficEstimate } from './estimate-traffic.ts';
import type { Observation } from './observation.ts';

export interface EdgeTraffic {
  readonly edge: GraphEdge;
  readonly box: BoundingBox;
  /** Equal where edges meet, so that the traffic layer joins them without reading the graph. */
  readonly startKey: number;
  readonly endKey: number;
  /** The operator has turned traffic off in the edge's country. */
  readonly isDisabled: boolean;
  /** Newest first. */
  observations: Observation[];
  estimate: TrafficEstimate | undefined;
  /** The time of this edge's earliest entry in the expiry queue. */
  nextExpiryMs: number;
}

export function createEdgeTraffic(
  edge: GraphEdge,
  shape: Polyline,
  isTrafficDisabledAt: (point: Point) => boolean,
): EdgeTraffic {
  return {
    edge,
    box: getBoundingBox(shape),
    startKey: getPointKey(shape[0]!),
    endKey: getPointKey(shape.at(-1)!),
    isDisabled: isTrafficDisabledAt(toPoint(shape[0]!)),
    observations: [],
    estimate: undefined,
    nextExpiryMs: Infinity,
  };
}

/** Unique within 33 degrees of longitude, which is wider than any viewport. */
function getPointKey([lat, lng]: Coordinate): number {
  return Math.round(lat * 1e6) * 2 ** 25 + Math.round(lng * 1e6);
}
