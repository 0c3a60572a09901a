import { OFF_ROUTE_DURATION_S, REROUTE_INTERVAL_S } from '@virage/contracts';

import { createSpeakEffect, type GuidanceEffect } from '../guidance-events.ts';
import { type DriveState, updateDrive } from '../guidance-state.ts';
import { createParkingLoopRequest, createRouteRequest } from './route-requests.ts';
import { isReportedPositionOnRoute } from './route-tracking.ts';

/** Moves between `guiding` and `rerouting` as the car leaves and rejoins the route. */
export function updatePhase(state: DriveState, effects: GuidanceEffect[]): DriveState {
  const { drive, timeMs, conditions } = state;
  const { status, offRouteSinceMs = timeMs } = drive.tracking;

  if (drive.phase === 'rerouting') {
    if (status !== 'matched') return state;
    return {
      ...updateDrive(state, { phase: 'guiding', hasRerouteFailed: false, prompts: undefined }),
      routeRevision: state.routeRevision + 1,
    };
  }

  if (timeMs - offRouteSinceMs <= OFF_ROUTE_DURATION_S * 1000) return state;
  if (isReportedPositionOnRoute(state)) return state;
  effects.push({ type: 'discard_prompts' });
  if (drive.hasJoinedRoute) {
    const announcedStatus = conditions.isOnline ? 'rerouting' : 'off_route';
    effects.push(createSpeakEffect({ kind: 'status', status: announcedStatus }, timeMs));
  }
  return { ...updateDrive(state, { phase: 'rerouting' }), routeRevision: state.routeRevision + 1 };
}

/**
 * Requests a route at a fixed interval for as long as the car is off the route. An unanswered
 * request is not cancelled: on a slow network, the first response to arrive is used.
 */
export function requestRerouteIfDue(state: DriveState, effects: GuidanceEffect[]): DriveState {
  const { drive, timeMs, routeRevision } = state;
  if (drive.phase !== 'rerouting') return state;
  if (!state.conditions.isOnline) {
    return drive.hasRerouteFailed ? state : updateDrive(state, { hasRerouteFailed: true });
  }
  const isPositionKnown = drive.tracking.status === 'unmatched' && !state.positioning.isSignalWeak;
  if (timeMs < drive.nextRerouteAtMs || !isPositionKnown) return state;

  const hasRerouteFailed = drive.hasRerouteFailed || drive.reroutedRevision === routeRevision;
  // A driver who turns out of a parking loop is still looking for a spot.
  effects.push(
    drive.path.route.kind === 'parking_loop' && !hasRerouteFailed
      ? {
          type: 'request_parking_loop',
          routeRevision,
          request: createParkingLoopRequest(state, drive.trip),
        }
      : { type: 'request_route', routeRevision, request: createRouteRequest(state, drive.trip) },
  );
  return updateDrive(state, {
    hasRerouteFailed,
    reroutedRevision: routeRevision,
    nextRerouteAtMs: timeMs + REROUTE_INTERVAL_S * 1000,
  });
}

export function recordRerouteFailure(state: DriveState, retryAfterS = 0): DriveState {
  return updateDrive(state, {
    hasRerouteFailed: true,
    nextRerouteAtMs: Math.max(state.drive.nextRerouteAtMs, state.timeMs + retryAfterS * 1000),
  });
}
