import type { Polyline } from '@virage/contracts';
import {
  getBearingDeg,
  getPositionAtOffset,
  getTurnAngleDeg,
  measurePolyline,
  slicePolyline,
} from '@virage/geo';

import type { RoadGraph } from '../road-graph/road-graph.ts';
import type { PathEdge, RoadPath } from '../road-graph/road-path.ts';
import type { EdgeProjection } from '../road-graph/tiles/find-edges-near.ts';
import { getRoadClassRank, type GraphEdge, isUTurn } from '../road-graph/tiles/graph-edge.ts';
import type { GraphReader } from '../road-graph/tiles/graph-reader.ts';

const HORIZON_M = 3000;
const BEARING_BASE_M = 25;

// A continuation's score is its turn angle in degrees plus these penalties. The lowest score wins.
const OTHER_ROAD_PENALTY = 30;
const LINK_PENALTY = 40;
const LOWER_CLASS_PENALTY = 10;
/** The winner must lead by this much. Otherwise a warning could be for a road that the car never takes. */
const MIN_SCORE_LEAD = 20;

/** Follows the road from `start` for as long as its continuation is obvious. */
export function predictPath(graph: RoadGraph, start: EdgeProjection): RoadPath {
  const { reader, datasetId } = graph;
  const startLine = measurePolyline(reader.getShape(start.edge));
  const polyline: Polyline = slicePolyline(startLine, start.offsetM, startLine.lengthM);
  const edges: PathEdge[] = [{ ...start.edge, fromIdx: 0, toIdx: polyline.length - 1 }];
  let lengthM = startLine.lengthM - start.offsetM;
  while (lengthM < HORIZON_M) {
    const edge = selectContinuation(graph, edges.at(-1)!);
    if (!edge || edges.some(({ id }) => id === edge.id)) break;
    const fromIdx = polyline.length - 1;
    polyline.push(...reader.getShape(edge).slice(1));
    edges.push({ ...edge, fromIdx, toIdx: polyline.length - 1 });
    lengthM += edge.lengthM;
  }
  return { datasetId, line: measurePolyline(polyline), edges };
}

/** Returns the edge that a driver without instructions takes after `edge`, if that is obvious. */
export function selectContinuation(graph: RoadGraph, edge: GraphEdge): GraphEdge | undefined {
  const candidates = graph.reader.getNextEdges(edge).filter((next) => !isUTurn(edge, next));
  if (candidates.length <= 1) return candidates[0];
  if (edge.isRoundabout) return undefined;
  const [best, secondBest] = candidates
    .map((next) => ({ next, score: scoreContinuation(graph, edge, next) }))
    .sort((first, second) => first.score - second.score);
  return secondBest!.score - best!.score >= MIN_SCORE_LEAD ? best!.next : undefined;
}

function scoreContinuation(graph: RoadGraph, edge: GraphEdge, next: GraphEdge): number {
  const turnAngleDeg = getTurnAngleDeg(
    getEdgeBearingDeg(graph.reader, edge, edge.lengthM - BEARING_BASE_M),
    getEdgeBearingDeg(graph.reader, next, 0),
  );
  return (
    Math.abs(turnAngleDeg) +
    (isSameRoad(graph, edge, next) ? 0 : OTHER_ROAD_PENALTY) +
    (next.use === 'ramp' || next.use === 'turn_channel' ? LINK_PENALTY : 0) +
    Math.max(0, getRoadClassRank(next) - getRoadClassRank(edge)) * LOWER_CLASS_PENALTY
  );
}

function getEdgeBearingDeg(reader: GraphReader, edge: GraphEdge, fromOffsetM: number): number {
  const line = measurePolyline(reader.getShape(edge));
  return getBearingDeg(
    getPositionAtOffset(line, fromOffsetM).point,
    getPositionAtOffset(line, fromOffsetM + BEARING_BASE_M).point,
  );
}

function isSameRoad({ roadDetails }: RoadGraph, edge: GraphEdge, next: GraphEdge): boolean {
  const { name, numbers = [] } = roadDetails.getRoadName(edge.wayId);
  const nextRoad = roadDetails.getRoadName(next.wayId);
  return (
    edge.wayId === next.wayId ||
    (name !== undefined && name === nextRoad.name) ||
    numbers.some((number) => nextRoad.numbers?.includes(number))
  );
}
