import type { PolylineRange, RoadAhead, Route } from '@virage/contracts';
import { type MeasuredPolyline, measurePolyline } from '@virage/geo';

import { findFirstIndex } from './binary-search.ts';

/** What a route and the road ahead of a car without a destination have in common. */
export type RoadPath = Omit<RoadAhead, 'road'>;

/** A path with the tables that make the cost of a fix independent of the path's length. */
export interface MeasuredPath<Path extends RoadPath = RoadPath> {
  route: Path;
  line: MeasuredPolyline;
  maxZoneRadiusM: number;
}

export interface MeasuredRoute extends MeasuredPath<Route> {
  /** The driving time from the route's start to the end of each edge. */
  edgeEndTimesS: number[];
  waypointStepIndexes: number[];
}

export function measurePath<Path extends RoadPath>(route: Path): MeasuredPath<Path> {
  return {
    route,
    line: measurePolyline(route.polyline),
    maxZoneRadiusM: route.dangerZones.reduce((maxM, zone) => Math.max(maxM, zone.radiusM), 0),
  };
}

export function getEdgeEndTimesS(durationsS: readonly number[]): number[] {
  let totalS = 0;
  return durationsS.map((durationS) => (totalS += durationS));
}

export function measureRoute(route: Route): MeasuredRoute {
  return {
    ...measurePath(route),
    edgeEndTimesS: getEdgeEndTimesS(route.edges.durationsS),
    waypointStepIndexes: route.steps.flatMap((step, index) =>
      step.maneuver === 'waypoint' ? [index] : [],
    ),
  };
}

export function getStepOffsetM({ route, line }: MeasuredRoute, stepIndex: number): number {
  return line.offsetsM[route.steps[stepIndex]!.polylineIndex]!;
}

/** Returns the first step beyond `offsetM`, or the arrival at the route's end. */
export function findNextStepIndex({ route, line }: MeasuredRoute, offsetM: number): number {
  const index = findFirstIndex(route.steps, (step) => line.offsetsM[step.polylineIndex]! > offsetM);
  return Math.min(index, route.steps.length - 1);
}

/** Returns the range that contains `offsetM`, or that starts within `lookaheadM` after it. */
export function findRange<Range extends PolylineRange>(
  { offsetsM }: MeasuredPolyline,
  ranges: readonly Range[],
  offsetM: number,
  lookaheadM = 0,
): Range | undefined {
  const range = ranges[findFirstIndex(ranges, ({ toIdx }) => offsetsM[toIdx]! > offsetM)];
  return range && offsetsM[range.fromIdx]! <= offsetM + lookaheadM ? range : undefined;
}

export function findEdgeIndex({ route, line }: MeasuredPath, offsetM: number): number {
  const { endIndexes } = route.edges;
  const index = findFirstIndex(endIndexes, (endIndex) => line.offsetsM[endIndex]! > offsetM);
  return Math.min(index, endIndexes.length - 1);
}

export function getEdgeOffsets({ route, line }: MeasuredPath, edgeIndex: number) {
  const { endIndexes } = route.edges;
  return {
    startOffsetM: line.offsetsM[endIndexes[edgeIndex - 1] ?? 0]!,
    endOffsetM: line.offsetsM[endIndexes[edgeIndex] ?? 0]!,
  };
}

/** Returns the part of an edge, from 0 to 1, that lies before `offsetM`. */
export function getEdgeFraction(path: MeasuredPath, edgeIndex: number, offsetM: number): number {
  const { startOffsetM, endOffsetM } = getEdgeOffsets(path, edgeIndex);
  return offsetM >= endOffsetM ? 1 : (offsetM - startOffsetM) / (endOffsetM - startOffsetM);
}

export function getRemainingDurationS(path: MeasuredRoute, offsetM: number): number {
  const { route, edgeEndTimesS } = path;
  const edgeIndex = findEdgeIndex(path, offsetM);
  const laterEdgesS = edgeEndTimesS[edgeEndTimesS.length - 1]! - edgeEndTimesS[edgeIndex]!;
  const edgeFraction = getEdgeFraction(path, edgeIndex, offsetM);
  return laterEdgesS + route.edges.durationsS[edgeIndex]! * (1 - edgeFraction);
}
