import {
  REROUTE_INTERVAL_S,
  ROUTE_REFRESH_INTERVAL_S,
  type Incident,
  type Route,
  type RouteIncident,
  type RouteRefreshResponse,
  type RouteReplacement,
  type RouteTiming,
} from '@virage/contracts';

import { createSpeakEffect, type GuidanceEffect } from '../guidance-events.ts';
import { type Drive, type DriveState, updateDrive } from '../guidance-state.ts';
import {
  findEdgeIndex,
  findNextStepIndex,
  getEdgeEndTimesS,
  getEdgeFraction,
  getStepOffsetM,
} from '../route/measured-route.ts';
import { locateIncidents, mergeIncidents } from '../route/route-incidents.ts';
import { addAbandonedRoute, getRequiredSavingS } from './declined-routes.ts';
import { replaceRoute } from './drive-lifecycle.ts';
import { scheduleClosureRefresh, scheduleRefresh } from './early-refresh.ts';
import { createTripRequest, getReactionDistanceM } from './route-requests.ts';

const STATUS_BY_REPLACEMENT_REASON = {
  faster: 'faster_route',
  closure: 'closure_avoided',
  map_update: undefined,
} as const;

export function requestRefreshIfDue(state: DriveState, effects: GuidanceEffect[]): DriveState {
  const { drive, timeMs, routeRevision } = state;
  const { path, tracking } = drive;
  const intervalS =
    timeMs >= drive.earlyRefreshAtMs ? REROUTE_INTERVAL_S : ROUTE_REFRESH_INTERVAL_S;
  if (timeMs - drive.refreshedAtMs < intervalS * 1000) return state;
  // Any other route to a parking loop's end is faster, and defeats the loop's purpose.
  if (path.route.kind === 'parking_loop') return state;
  if (!state.conditions.isOnline || tracking.status !== 'matched') return state;

  const edgeIndex = findEdgeIndex(path, tracking.offsetM);
  const request = {
    ...createTripRequest(state, drive.trip),
    routeId: path.route.id,
    edgeIndex,
    edgeFraction: getEdgeFraction(path, edgeIndex, tracking.offsetM),
    remainingDistanceM: Math.max(0, path.line.lengthM - tracking.offsetM),
    edges: path.route.edges,
  };
  effects.push({ type: 'request_refresh', routeRevision, request });
  return updateDrive(state, { refreshedAtMs: timeMs, earlyRefreshAtMs: Infinity });
}

function replaceIncidents(route: Route, incidents: RouteIncident[]): Route {
  return { ...route, incidents, incidentIds: incidents.map(({ id }) => id) };
}

function applyTiming(state: DriveState, timing: RouteTiming): DriveState {
  const { path, tracking } = state.drive;
  const { edges } = path.route;
  const drivenEdgeCount = edges.ids.length - timing.durationsS.length;
  const durationsS = edges.durationsS.slice(0, drivenEdgeCount).concat(timing.durationsS);
  const route = {
    ...replaceIncidents(path.route, locateIncidents(path, timing.incidents, tracking.offsetM)),
    edges: { ...edges, durationsS },
    trafficSegments: timing.trafficSegments,
    hasLiveTraffic: timing.hasLiveTraffic,
  };
  return updateDrive(state, {
    path: { ...path, route, edgeEndTimesS: getEdgeEndTimesS(durationsS) },
  });
}

/** Returns the distance from the car to the first step beyond `fromOffsetM`, negative once passed. */
function getStepDistanceM({ path, tracking }: Drive, fromOffsetM = tracking.offsetM): number {
  return getStepOffsetM(path, findNextStepIndex(path, fromOffsetM)) - tracking.offsetM;
}

function applyReplacement(
  state: DriveState,
  { route, reason, savingS }: RouteReplacement,
  effects: GuidanceEffect[],
): DriveState {
  const change = { route, status: STATUS_BY_REPLACEMENT_REASON[reason] };
  if (reason !== 'faster') return replaceRoute(state, change, effects);

  const { timeMs } = state;
  const { declinedRoutes, path, tracking } = state.drive;
  if (savingS < getRequiredSavingS(declinedRoutes, route, timeMs)) return state;

  const replacementEffects: GuidanceEffect[] = [];
  const nextState = replaceRoute(state, change, replacementEffects);
  // While the request was in flight, the car may have passed the junction where the routes part.
  if (nextState.drive.tracking.status !== 'matched') return state;
  // It may be too late to make the new route's first turn, or to abandon the current route's next.
  const stepDistanceM = Math.min(
    getStepDistanceM(nextState.drive, 0),
    getStepDistanceM(state.drive),
  );
  if (stepDistanceM < getReactionDistanceM(state)) return scheduleRefresh(state, 0);

  effects.push(...replacementEffects);
  const remainingEdgeIds = path.route.edges.ids.slice(findEdgeIndex(path, tracking.offsetM));
  return updateDrive(nextState, {
    declinedRoutes: addAbandonedRoute(declinedRoutes, remainingEdgeIds, route, timeMs),
  });
}

export function applyRefresh(
  state: DriveState,
  { current, replacement }: RouteRefreshResponse,
  effects: GuidanceEffect[],
): DriveState {
  const refreshedState = updateDrive(state, { refreshFailureCount: 0 });
  const retimedState = current ? applyTiming(refreshedState, current) : refreshedState;
  if (replacement) return applyReplacement(retimedState, replacement, effects);

  const hasClosureAhead = current?.hasClosureAhead ?? false;
  if (hasClosureAhead && !state.drive.hasClosureAhead) {
    effects.push(createSpeakEffect({ kind: 'status', status: 'closure_ahead' }, state.timeMs));
  }
  return updateDrive(retimedState, { hasClosureAhead });
}

function isConfirmedClosure({ type, confirmations }: Incident): boolean {
  return type === 'closed' && confirmations > 0;
}

export function applyIncidentUpdates(state: DriveState, updates: readonly Incident[]): DriveState {
  const { path, tracking } = state.drive;
  const incidents = mergeIncidents(path, updates, tracking.offsetM);
  if (incidents === path.route.incidents) return state;

  // A closure that was confirmed before the phone subscribed to the route has no `closures_received`.
  const knownClosureIds = path.route.incidents.filter(isConfirmedClosure).map(({ id }) => id);
  const closedEdgeIds = incidents
    .filter(isConfirmedClosure)
    .filter(({ id, offsetM }) => offsetM > tracking.offsetM && !knownClosureIds.includes(id))
    .map(({ offsetM }) => path.route.edges.ids[findEdgeIndex(path, offsetM)]!);
  const route = replaceIncidents(path.route, incidents);
  return scheduleClosureRefresh(updateDrive(state, { path: { ...path, route } }), closedEdgeIds);
}
