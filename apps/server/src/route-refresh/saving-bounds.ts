import {
  FASTER_ROUTE_MIN_SAVING_S,
  type ParsedRouteRefreshRequest,
  type Point,
} from '@virage/contracts';
import { expandBoundingBox, getBoundingBox, toCoordinate } from '@virage/geo';
import { sum } from 'es-toolkit';

import type { DrivingPath } from '../road-graph/driving-path.ts';
import { hasFasterPath, type TimedEdge } from '../road-graph/faster-path/has-faster-path.ts';
import type { RoadGraph } from '../road-graph/road-graph.ts';
import type { TrafficState } from '../traffic/traffic-state.ts';
import type { FreeFlowComparison, KnownRoute, SearchSnapshot } from './known-route.ts';
import type { RemainingRoute, RouteProgress } from './retime-route.ts';

/** Valhalla minimises a cost that is not time, so a route can beat the fastest one that it finds. */
const SEARCH_MARGIN_S = 60;
/** A competing route stays within this distance, plus half of the trip's length, of the trip's points. */
const MIN_AREA_MARGIN_M = 3000;
/** On a longer trip, Valhalla's shortcuts make its search the cheaper one. */
const MAX_LOCAL_SEARCH_DISTANCE_M = 50_000;
const MAX_LOCAL_SEARCH_DURATION_S = 3 * 3600;
/** A path's own turn times are spread over its edges, so a detour's saving is known only this exactly. */
export const LOCAL_SEARCH_MIN_SAVING_S = FASTER_ROUTE_MIN_SAVING_S - 10;

export function createSearchSnapshot(
  traffic: TrafficState,
  { delaysS }: RemainingRoute,
  trip: { points: Point[]; distanceM: number },
): Omit<SearchSnapshot, 'savingS'> {
  const area = expandBoundingBox(
    getBoundingBox(trip.points.map(toCoordinate)),
    MIN_AREA_MARGIN_M + trip.distanceM / 2,
  );
  return { delaysS, area, recoveredTimeS: traffic.getRecoveredTimeS(area) };
}

/** Since a search, the saving has grown by at most what this route lost and all other roads regained. */
export function getMaxSavingSinceSearchS(
  traffic: TrafficState,
  remaining: RemainingRoute,
  snapshot: SearchSnapshot,
): number {
  const regainedS = traffic.getRecoveredTimeS(snapshot.area) - snapshot.recoveredTimeS;
  return (
    Math.max(snapshot.savingS, SEARCH_MARGIN_S) + getLostTimeS(remaining, snapshot) + regainedS
  );
}

/** Returns the delay that the route has gained since `snapshot`, or all of its delay without one. */
export function getLostTimeS({ delaysS }: RemainingRoute, snapshot?: SearchSnapshot): number {
  return delaysS.reduce(
    (lostS, delayS, index) => lostS + Math.max(0, delayS - (snapshot?.delaysS[index] ?? 0)),
    0,
  );
}

/** Returns undefined for a trip that is too long for a search in this process, or that has stops. */
export function hasLiveSaving(
  graph: RoadGraph,
  request: ParsedRouteRefreshRequest,
  { edgeIds }: KnownRoute,
  { durationsS }: RemainingRoute,
): boolean | undefined {
  const { origin, destination, waypoints, remainingDistanceM, edgeIndex } = request;
  if (waypoints.length > 0 || remainingDistanceM > MAX_LOCAL_SEARCH_DISTANCE_M) return undefined;
  const edges: TimedEdge[] = [];
  let arrivalS = 0;
  for (const [index, durationS] of durationsS.entries()) {
    const edge = graph.reader.findEdge(edgeIds[edgeIndex + index]!);
    arrivalS += durationS;
    if (!edge || arrivalS > MAX_LOCAL_SEARCH_DURATION_S) return undefined;
    edges.push({ edge, arrivalS });
  }
  return hasFasterPath(graph, { origin, destination, edges }, LOCAL_SEARCH_MIN_SAVING_S);
}

export function compareWithFreeFlowPath(
  { edgeIds, freeFlowDurationsS }: KnownRoute,
  { edgeIndex, edgeFraction }: RouteProgress,
  { edges, durationS }: DrivingPath,
): FreeFlowComparison {
  let remainingS = -edgeFraction * freeFlowDurationsS[edgeIndex]!;
  for (const edgeDurationS of freeFlowDurationsS.subarray(edgeIndex)) remainingS += edgeDurationS;
  const lastOwnEdgeIndex = edgeIds.findLastIndex(
    (id, index) => id !== edges.at(index - edgeIds.length)?.id,
  );
  return { detourS: Math.max(0, remainingS - durationS), rejoinEdgeIndex: lastOwnEdgeIndex + 1 };
}

/**
 * No live speed exceeds free flow, so another route saves at most this route's delays and its detour.
 * The detour can only shrink as the car advances. Without `comparison`, it is assumed to be 0.
 */
export function getMaxSavingOverFreeFlowS(
  { delaysS }: RemainingRoute,
  { edgeIndex }: RouteProgress,
  comparison?: FreeFlowComparison,
): number {
  const detourS = comparison && edgeIndex < comparison.rejoinEdgeIndex ? comparison.detourS : 0;
  return sum([...delaysS]) + detourS + SEARCH_MARGIN_S;
}
