import type { Coordinate } from '@virage/contracts';
import { projectOntoSegment, toPoint } from '@virage/geo';

import { findEdgesNear } from './find-edges-near.ts';
import { type GraphEdge, isUTurn } from './graph-edge.ts';
import type { GraphReader } from './graph-reader.ts';

/** Both allow for rounding to millionths of a degree. */
const POINT_TOLERANCE_DEG = 1.5e-6;
const SEGMENT_TOLERANCE_M = 0.5;

interface TracedEdge {
  edge: GraphEdge;
  fromIdx: number;
  toIdx: number;
}

interface TraceStep extends Omit<TracedEdge, 'toIdx'> {
  /** Undefined until the edge's shape has been compared with the polyline. */
  toIdx: number | undefined;
  previous: TraceStep | undefined;
}

/**
 * Recovers the edges of one leg of a Valhalla route from its polyline, which is the edges' shapes
 * joined and cut at both ends. Returns undefined for a polyline that is not such a path.
 */
export function tracePolyline(
  reader: GraphReader,
  polyline: readonly Coordinate[],
): TracedEdge[] | undefined {
  const start = toPoint(polyline[0]!);
  const pendingSteps: TraceStep[] = [];
  for (const { edge } of findEdgesNear(reader, start, SEGMENT_TOLERANCE_M)) {
    const shape = reader.getShape(edge);
    for (let shapeIndex = 1; shapeIndex < shape.length; shapeIndex++) {
      if (!isOnSegment(polyline[0]!, shape, shapeIndex)) continue;
      const toIdx = followShape(polyline, 0, shape, shapeIndex);
      if (toIdx !== undefined) pendingSteps.push({ edge, fromIdx: 0, toIdx, previous: undefined });
    }
  }
  // A leg that starts at a node must start with an edge that leaves it, so those are tried first.
  pendingSteps.sort((first, second) => first.toIdx! - second.toIdx!);

  // The search backtracks where two roads share a shape. This stops it from repeating work.
  const triedEdgeIdsByFromIdx: number[][] = [];
  for (let step = pendingSteps.pop(); step; step = pendingSteps.pop()) {
    const { edge, fromIdx } = step;
    if (step.previous) {
      const triedEdgeIds = (triedEdgeIdsByFromIdx[fromIdx] ??= []);
      if (triedEdgeIds.includes(edge.id)) continue;
      triedEdgeIds.push(edge.id);
      step.toIdx = followShape(polyline, fromIdx, reader.getShape(edge), 1);
    }
    if (step.toIdx === undefined) continue;
    if (step.toIdx === polyline.length - 1) return listEdges(step);
    // A route mostly stays on its way. Trying that edge first spares decoding the others' shapes.
    for (const isSameWay of [false, true]) {
      for (const next of reader.getConnectedEdges(edge)) {
        if (isSameWay !== (next.wayId === edge.wayId && !isUTurn(edge, next))) continue;
        pendingSteps.push({ edge: next, fromIdx: step.toIdx, toIdx: undefined, previous: step });
      }
    }
  }
  return undefined;
}

/** Returns the polyline index at which `shape` or the polyline ends, or undefined if they diverge. */
function followShape(
  polyline: readonly Coordinate[],
  fromIdx: number,
  shape: Coordinate[],
  firstShapeIndex: number,
): number | undefined {
  const lastIndex = polyline.length - 1;
  let index = skipRepeatedPoints(polyline, fromIdx);
  for (
    let shapeIndex = firstShapeIndex;
    shapeIndex < shape.length && index < lastIndex;
    shapeIndex++
  ) {
    const vertex = shape[shapeIndex]!;
    const nextIndex = skipRepeatedPoints(polyline, index + 1);
    if (isSamePoint(vertex, polyline[index + 1]!)) index = nextIndex;
    else if (!isSamePoint(vertex, polyline[index]!)) {
      const endsHere =
        nextIndex === lastIndex && isOnSegment(polyline[lastIndex]!, [polyline[index]!, vertex], 1);
      return endsHere ? lastIndex : undefined;
    }
  }
  return index;
}

function skipRepeatedPoints(polyline: readonly Coordinate[], fromIdx: number): number {
  let index = fromIdx;
  while (index < polyline.length - 1 && isSamePoint(polyline[fromIdx]!, polyline[index + 1]!)) {
    index++;
  }
  return index;
}

function isSamePoint(first: Coordinate, second: Coordinate): boolean {
  return (
    Math.abs(first[0] - second[0]) < POINT_TOLERANCE_DEG &&
    Math.abs(first[1] - second[1]) < POINT_TOLERANCE_DEG
  );
}

function isOnSegment(coordinate: Coordinate, shape: Coordinate[], endIndex: number): boolean {
  const { distanceM } = projectOntoSegment(
    toPoint(coordinate),
    shape[endIndex - 1]!,
    shape[endIndex]!,
  );
  return distanceM <= SEGMENT_TOLERANCE_M;
}

function listEdges(lastStep: TraceStep): TracedEdge[] {
  const edges = [];
  for (let step: TraceStep | undefined = lastStep; step; step = step.previous) {
    edges.push({ edge: step.edge, fromIdx: step.fromIdx, toIdx: step.toIdx! });
  }
  return edges.reverse();
}
