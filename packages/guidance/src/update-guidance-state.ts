import { setStateTime } from './clock-steps.ts';
import { updateArrival } from './drive/arrival.ts';
import { endDrive, replaceRoute, resumeDrive, startDrive } from './drive/drive-lifecycle.ts';
import { actOnProgress, trackFix, trackWithoutFix } from './drive/drive-progress.ts';
import {
  scheduleClosureRefresh,
  scheduleRefresh,
  scheduleRefreshRetry,
} from './drive/early-refresh.ts';
import { recordRerouteFailure, requestRerouteIfDue } from './drive/rerouting.ts';
import { applyIncidentUpdates, applyRefresh, requestRefreshIfDue } from './drive/route-refresh.ts';
import {
  applyRoadAhead,
  applyRoadAheadIncidents,
  expireFreeDrive,
  updateFreeDrive,
} from './free-drive.ts';
import type { GuidanceEffect, GuidanceEvent } from './guidance-events.ts';
import { type DriveState, type GuidanceState, isGuiding } from './guidance-state.ts';
import type { PositionFix } from './position-fix.ts';
import { sequenceFixes } from './positioning/fix-sequence.ts';
import { updatePositioning } from './positioning/positioning.ts';
import { rejectParkingTarget, summarizeTrip } from './trip.ts';

interface GuidanceUpdate {
  state: GuidanceState;
  effects: GuidanceEffect[];
}

/** The guidance state machine. It reads no clock, does no I/O and does not modify its arguments. */
export function updateGuidanceState(state: GuidanceState, event: GuidanceEvent): GuidanceUpdate {
  const effects: GuidanceEffect[] = [];
  return { state: applyEvent(setStateTime(state, event.timestampMs), event, effects), effects };
}

function isResponseCurrent(
  state: GuidanceState,
  response: { routeRevision: number },
): state is DriveState {
  return isGuiding(state) && response.routeRevision === state.routeRevision;
}

function markReceiverOff(state: GuidanceState): GuidanceState {
  return { ...state, positioning: { ...state.positioning, wasReceiverOff: true } };
}

function applyEvent(
  state: GuidanceState,
  event: GuidanceEvent,
  effects: GuidanceEffect[],
): GuidanceState {
  switch (event.type) {
    case 'fixes_received':
      return applyFixes(state, event.fixes, effects);
    case 'tick':
      if (!isGuiding(state)) return expireFreeDrive(state);
      return actOnProgress(trackWithoutFix(state, effects), effects);
    case 'location_paused':
      return markReceiverOff(state);
    case 'conditions_changed': {
      const nextState = { ...state, conditions: { ...state.conditions, ...event.conditions } };
      if (!isGuiding(nextState)) return expireFreeDrive(nextState);
      return requestRerouteIfDue(nextState, effects);
    }
    case 'drive_started':
      return startDrive(markReceiverOff(state), event, effects);
    case 'drive_resumed':
      return state.drive ? state : resumeDrive(markReceiverOff(state), event.snapshot, event.route);
    case 'snapshot_discarded':
      return {
        ...state,
        tripSummary: summarizeTrip(event.snapshot, event.snapshot.savedAtMs, false),
      };
    case 'trip_changed': {
      const { drive } = state;
      const { trip, route } = event;
      if (drive?.trip.id !== trip.id) return state;
      const status = route.kind === 'parking_loop' ? 'parking_loop' : undefined;
      return replaceRoute({ ...state, drive }, { route, trip, status }, effects);
    }
    case 'parking_rejected': {
      const { drive } = state;
      return { ...state, drive: drive && { ...drive, trip: rejectParkingTarget(drive.trip) } };
    }
    case 'drive_ended':
      return endDrive(state);
    case 'reroute_succeeded':
      return isResponseCurrent(state, event) ? replaceRoute(state, event, effects) : state;
    case 'reroute_failed':
      return isResponseCurrent(state, event)
        ? recordRerouteFailure(state, event.retryAfterS)
        : state;
    case 'refresh_requested':
      return isGuiding(state) ? requestRefreshIfDue(scheduleRefresh(state, 0), effects) : state;
    case 'refresh_succeeded':
      return isResponseCurrent(state, event) ? applyRefresh(state, event.response, effects) : state;
    case 'refresh_failed':
      return isGuiding(state) ? scheduleRefreshRetry(state, event) : state;
    case 'closures_received':
      if (!isGuiding(state)) return state;
      return requestRefreshIfDue(scheduleClosureRefresh(state, event.edgeIds), effects);
    case 'road_ahead_received':
      return applyRoadAhead(state, event.roadAhead, effects);
    case 'incidents_received':
      if (!isGuiding(state)) return applyRoadAheadIncidents(state, event.incidents);
      return actOnProgress(applyIncidentUpdates(state, event.incidents), effects);
  }
}

function applyFixes(
  state: GuidanceState,
  deliveredFixes: readonly PositionFix[],
  effects: GuidanceEffect[],
): GuidanceState {
  const { sequence, fixes } = sequenceFixes(state.fixSequence, deliveredFixes, state.timeMs);
  const newestFix = fixes[fixes.length - 1];
  let nextState: GuidanceState = { ...state, fixSequence: sequence };
  if (!newestFix) return nextState;
  for (const fix of fixes) {
    const ageMs = newestFix.timestampMs - fix.timestampMs;
    nextState = { ...nextState, timeMs: state.timeMs - ageMs };
    if (isGuiding(nextState)) {
      const trackedState = trackFix(nextState, fix, effects);
      // The car may pass the destination in the middle of a batch.
      nextState = ageMs > 0 ? updateArrival(trackedState, effects) : trackedState;
    } else {
      nextState.positioning = updatePositioning(nextState.positioning, fix);
    }
  }
  return isGuiding(nextState)
    ? actOnProgress(nextState, effects)
    : updateFreeDrive(nextState, effects);
}
