import type { Coordinate, Point } from '@virage/contracts';
import { getBearingDeg, getTurnAngleDeg, toCoordinate } from '@virage/geo';
import { sortBy } from 'es-toolkit';

import { searchEdges } from '../road-graph/search-edges.ts';
import { type EdgeProjection, findEdgesNear } from '../road-graph/tiles/find-edges-near.ts';
import { getRoadClassRank, type GraphEdge, ROAD_CLASSES } from '../road-graph/tiles/graph-edge.ts';
import type { GraphReader } from '../road-graph/tiles/graph-reader.ts';
import { canCarStop, WALKING_RADII_M } from './road-position.ts';
import { findIntersectionFraction, type Segment } from './segment-intersection.ts';

/** A point beyond the end of a road is usually behind a fence, so a passing street is preferred. */
const ROAD_END_DISTANCE_FACTOR = 2;
const ROAD_END_PENALTY_M = 20;
const DRIVEWAY_PENALTY_M = 15;
const MAX_SIDE_DEVIATION_DEG = 45;
/** An edge is part of the network if it is reached from a through road, or from this many edges. */
const MIN_NETWORK_EDGE_COUNT = 300;
const THROUGH_ROAD_RANK = ROAD_CLASSES.indexOf('tertiary');

interface StopPosition extends EdgeProjection {
  /** The distance to the point, with the penalties for a road's end and a driveway. */
  costM: number;
}

/** Returns the best position within walking distance of `point` at which a car can stop. */
export function findStopPosition(
  reader: GraphReader,
  point: Point,
  waterLines: Coordinate[][],
): StopPosition | undefined {
  let bestStop: StopPosition | undefined;
  for (const radiusM of WALKING_RADII_M) {
    const stops = findEdgesNear(reader, point, radiusM)
      .filter(({ edge }) => canCarStop(edge))
      .map((position) => ({ ...position, costM: getStopCostM(reader, position, point) }));
    const isOnSameBank = (stop: StopPosition) => !crossesLines(point, stop.point, waterLines);
    const rankedStops = sortBy(stops, ['costM']);
    const connectedStop = rankedStops.find(
      (stop) => isOnSameBank(stop) && isConnected(reader, stop.edge),
    );
    if (connectedStop && connectedStop.costM <= radiusM) return connectedStop;
    bestStop = connectedStop ?? rankedStops.find(isOnSameBank);
  }
  return bestStop;
}

function getStopCostM(reader: GraphReader, position: EdgeProjection, point: Point): number {
  const { edge, distanceM } = position;
  const costM = passesPoint(reader, position, point)
    ? distanceM
    : ROAD_END_DISTANCE_FACTOR * distanceM + ROAD_END_PENALTY_M;
  return costM + (edge.use === 'driveway' ? DRIVEWAY_PENALTY_M : 0);
}

/** Returns whether the road has `point` at its side, and goes on beyond it. */
function passesPoint(reader: GraphReader, position: EdgeProjection, point: Point): boolean {
  const { edge, fraction, bearingDeg, distanceM } = position;
  const angleDeg = Math.abs(getTurnAngleDeg(bearingDeg, getBearingDeg(position.point, point)));
  const isAtSide = distanceM < 1 || Math.abs(angleDeg - 90) <= MAX_SIDE_DEVIATION_DEG;
  // Where a road passes through a node, the edge that ends there stands for it.
  if (fraction === 0 || !isAtSide) return false;
  if (fraction < 1) return true;
  const opposingEdgeId = reader.getOpposingEdge(edge).id;
  return reader.getNextEdges(edge).some((next) => canCarStop(next) && next.id !== opposingEdgeId);
}

/** Bollards and mapping errors cut many courtyards off from the streets. */
function isConnected(reader: GraphReader, edge: GraphEdge): boolean {
  const labels = searchEdges([{ edge, cost: 0 }], (label) =>
    reader
      .getPreviousEdges(label.edge)
      .map((previous) => ({ edge: previous, cost: label.cost + 1 })),
  );
  let edgeCount = 0;
  for (const label of labels) {
    if (getRoadClassRank(label.edge) <= THROUGH_ROAD_RANK || ++edgeCount >= MIN_NETWORK_EDGE_COUNT)
      return true;
  }
  return false;
}

function crossesLines(from: Point, to: Point, lines: Coordinate[][]): boolean {
  const segment: Segment = [toCoordinate(from), toCoordinate(to)];
  return lines.some((line) =>
    line.some(
      (end, index) =>
        index > 0 && findIntersectionFraction(segment, [line[index - 1]!, end]) !== undefined,
    ),
  );
}
