import type { PolylineRange, SpeedLimitRange } from '@virage/contracts';
import type { MeasuredPolyline } from '@virage/geo';

import type { RoadDetails } from './details/road-details.ts';
import type { GraphEdge } from './tiles/graph-edge.ts';

/** A graph edge, with the part of a path's polyline that runs on it. */
export interface PathEdge extends GraphEdge, PolylineRange {}

/** A line along roads. Its edges cover the whole polyline, in order. */
export interface RoadPath {
  datasetId: string;
  line: MeasuredPolyline;
  edges: PathEdge[];
}

/** Lists the fields because V8 copies a spread of this size many times more slowly. */
export function createPathEdge(edge: GraphEdge, fromIdx: number, toIdx: number): PathEdge {
  return {
    fromIdx,
    toIdx,
    id: edge.id,
    wayId: edge.wayId,
    isForward: edge.isForward,
    lengthM: edge.lengthM,
    speedKmh: edge.speedKmh,
    roadClass: edge.roadClass,
    use: edge.use,
    isDrivable: edge.isDrivable,
    isDestinationOnly: edge.isDestinationOnly,
    isTunnel: edge.isTunnel,
    isBridge: edge.isBridge,
    isToll: edge.isToll,
    isUnpaved: edge.isUnpaved,
    isRoundabout: edge.isRoundabout,
    isShortcut: edge.isShortcut,
    shortcutMask: edge.shortcutMask,
    endNodeId: edge.endNodeId,
    opposingIndex: edge.opposingIndex,
    localIndex: edge.localIndex,
    restrictionMask: edge.restrictionMask,
    shapeFileOffset: edge.shapeFileOffset,
    shapeByteCount: edge.shapeByteCount,
  };
}

export function getRangeLengthM({ offsetsM }: MeasuredPolyline, range: PolylineRange): number {
  return offsetsM[range.toIdx]! - offsetsM[range.fromIdx]!;
}

/** Returns one range for each run of edges that satisfy `predicate`. */
export function getEdgeRanges(
  edges: readonly PathEdge[],
  predicate: (edge: PathEdge) => boolean,
): PolylineRange[] {
  const ranges: PolylineRange[] = [];
  for (const { fromIdx, toIdx } of edges.filter(predicate)) {
    const previous = ranges.at(-1);
    if (previous?.toIdx === fromIdx) previous.toIdx = toIdx;
    else ranges.push({ fromIdx, toIdx });
  }
  return ranges;
}

export function getSpeedLimitRanges(roadDetails: RoadDetails, path: RoadPath): SpeedLimitRange[] {
  const ranges: SpeedLimitRange[] = [];
  for (const edge of path.edges) {
    const limit = roadDetails.getSpeedLimit(edge);
    if (!limit) continue;
    const previous = ranges.at(-1);
    const isContinuation =
      previous?.toIdx === edge.fromIdx &&
      previous.speedLimitKmh === limit.speedLimitKmh &&
      previous.source === limit.source;
    if (isContinuation) previous.toIdx = edge.toIdx;
    else ranges.push({ fromIdx: edge.fromIdx, toIdx: edge.toIdx, ...limit });
  }
  return ranges;
}
