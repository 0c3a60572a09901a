import { type AnnouncedStatus, OFF_ROUTE_DISTANCE_M, type Route } from '@virage/contracts';
import { getDistanceM, toPoint } from '@virage/geo';

import { createSpeakEffect, type GuidanceEffect } from '../guidance-events.ts';
import {
  type Drive,
  type DriveState,
  type GuidanceState,
  INITIAL_GUIDANCE_STATE,
  isAwayFromStart,
  updateDrive,
} from '../guidance-state.ts';
import { measureRoute } from '../route/measured-route.ts';
import { matchFixToRoute } from '../route/route-matching.ts';
import { summarizeTrip, type Trip } from '../trip.ts';
import { getDisplayedVehicle } from '../views/driving-status.ts';
import { clearWarnings } from '../warnings/warnings.ts';
import { declineAlternatives } from './declined-routes.ts';
import type { DriveSnapshot } from './drive-snapshot.ts';
import { updatePrompts } from './prompts.ts';
import { toDirectedPoint } from './route-tracking.ts';
import { isFacingAway, requireTurnAround } from './turn-around.ts';

/** The limit of a parking loop request's `visitedEdgeIds`. */
const MAX_PARKING_LOOP_EDGE_COUNT = 1000;

/** Matches the car to the start of `route`, which it has left behind while the route was computed. */
function createDrive(state: GuidanceState, trip: Trip, route: Route): Drive {
  const path = measureRoute(route);
  const vehicle = getDisplayedVehicle(state);
  const match =
    vehicle &&
    matchFixToRoute(path.line, toDirectedPoint(vehicle), {
      lastOffsetM: 0,
      movedDistanceM: getDistanceM(vehicle, toPoint(route.polyline[0]!)),
      maxDistanceM: OFF_ROUTE_DISTANCE_M,
    });
  return {
    phase: 'guiding',
    trip,
    path,
    tracking: {
      offsetM: match?.offsetM ?? 0,
      status: match ? 'matched' : 'unmatched',
      updatedAtMs: state.timeMs,
    },
    hasJoinedRoute: match !== undefined,
    hasClosureAhead: false,
    drivenDistanceM: 0,
    refreshedAtMs: state.timeMs,
    earlyRefreshAtMs: Infinity,
    refreshFailureCount: 0,
    nextRerouteAtMs: state.timeMs,
    hasRerouteFailed: false,
    declinedRoutes: [],
  };
}

function setDrive(state: GuidanceState, drive: Drive): DriveState {
  return { ...state, drive, freeDrive: undefined, routeRevision: state.routeRevision + 1 };
}

export function startDrive(
  state: GuidanceState,
  { trip, route, alternatives }: { trip: Trip; route: Route; alternatives: readonly Route[] },
  effects: GuidanceEffect[],
): DriveState {
  const { incidentWarnings } = INITIAL_GUIDANCE_STATE;
  const idleState = { ...endDrive(state), incidentWarnings };
  const declinedRoutes = declineAlternatives(route, alternatives);
  const drive = { ...createDrive(idleState, trip, route), declinedRoutes };
  const nextState = setDrive(idleState, drive);
  if (!isAwayFromStart(nextState)) return updatePrompts(nextState, effects);
  // The first manoeuvre would be taken for the way out of the yard.
  effects.push(createSpeakEffect({ kind: 'status', status: 'join_route' }, state.timeMs));
  return nextState;
}

/** The first prompt waits for a fix, since the car may have moved while the app was not running. */
export function resumeDrive(
  state: GuidanceState,
  snapshot: DriveSnapshot,
  route: Route,
): DriveState {
  const { trip, offsetM, drivenDistanceM, declinedRoutes, warnedIncidentIds } = snapshot;
  return setDrive(
    { ...state, incidentWarnings: { warnedIds: warnedIncidentIds } },
    {
      ...createDrive(state, trip, route),
      tracking: {
        offsetM,
        status: 'unknown',
        updatedAtMs: state.timeMs,
        unknownSinceMs: snapshot.savedAtMs,
      },
      earlyRefreshAtMs: state.timeMs,
      drivenDistanceM,
      declinedRoutes,
    },
  );
}

function recordParkingLoop(trip: Trip, route: Route): Trip {
  if (route.kind !== 'parking_loop') return trip;
  const edgeIds = [...new Set([...trip.parkingLoopEdgeIds, ...route.edges.ids])];
  return { ...trip, parkingLoopEdgeIds: edgeIds.slice(-MAX_PARKING_LOOP_EDGE_COUNT) };
}

/** Continues the drive on `route`, after announcing `status` if given. */
export function replaceRoute(
  state: DriveState,
  change: { route: Route; trip?: Trip; status?: AnnouncedStatus },
  effects: GuidanceEffect[],
): DriveState {
  const { route, trip = state.drive.trip, status } = change;
  effects.push({ type: 'discard_prompts' });
  if (status) effects.push(createSpeakEffect({ kind: 'status', status }, state.timeMs));

  const { drivenDistanceM, nextRerouteAtMs, declinedRoutes, earlyRefreshAtMs } = state.drive;
  const vehicle = getDisplayedVehicle(state);
  let drive = createDrive(state, recordParkingLoop(trip, route), route);
  if (vehicle && isFacingAway(drive, vehicle)) drive = requireTurnAround(state, drive, effects);
  const nextState = updateDrive(setDrive(state, drive), {
    drivenDistanceM,
    nextRerouteAtMs,
    declinedRoutes,
    // `route` may have been computed before the closure that scheduled this refresh.
    earlyRefreshAtMs,
  });
  return drive.hasJoinedRoute ? updatePrompts(nextState, effects) : nextState;
}

export function endDrive(state: GuidanceState): GuidanceState {
  const { drive } = state;
  if (!drive) return state;
  return {
    ...clearWarnings(state),
    drive: undefined,
    routeRevision: state.routeRevision + 1,
    tripSummary:
      drive.phase === 'arrived' ? state.tripSummary : summarizeTrip(drive, state.timeMs, false),
  };
}
