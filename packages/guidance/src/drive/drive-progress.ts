import type { GuidanceEffect } from '../guidance-events.ts';
import { type DriveState, isOnRoute, updateDrive } from '../guidance-state.ts';
import type { PositionFix } from '../position-fix.ts';
import {
  getLastTrustedFix,
  getWeakFixErrorM,
  updatePositioning,
} from '../positioning/positioning.ts';
import { clearWarnings, updateWarnings } from '../warnings/warnings.ts';
import { updateArrival } from './arrival.ts';
import { updateProbes } from './probes.ts';
import { isLastPromptPremature, updatePrompts } from './prompts.ts';
import { requestRerouteIfDue, updatePhase } from './rerouting.ts';
import { requestRefreshIfDue } from './route-refresh.ts';
import { isOnReachableRoute, trackVehicle } from './route-tracking.ts';
import { estimateTunnelProgress, expireTracking } from './signal-gaps.ts';
import { isDepartingFromStop, updateStops } from './stops.ts';

/** A less accurate fix is the position of a cell tower, and says nothing about the street. */
const MAX_USABLE_ACCURACY_M = 200;

const MAX_ORIGIN_AGE_MS = 10_000;

/** True for the first fix of a drive that was started from an old position, such as a cached one. */
function isOriginStale({ drive, positioning, timeMs }: DriveState, fix: PositionFix): boolean {
  const lastFix = getLastTrustedFix(positioning);
  if (!lastFix || drive.drivenDistanceM > 0) return false;
  const driveDurationMs = Math.max(0, timeMs - drive.trip.startedAtMs);
  return fix.timestampMs - lastFix.timestampMs > driveDurationMs + MAX_ORIGIN_AGE_MS;
}

/** Moves the car along the route when there is no trusted fix. */
export function trackWithoutFix(state: DriveState, effects: GuidanceEffect[]): DriveState {
  const tracking =
    estimateTunnelProgress(state) ?? expireTracking(state.drive.tracking, state.timeMs);
  if (tracking === state.drive.tracking) return state;
  return updateStops(updateDrive(state, { tracking }), effects);
}

/** Moves the car along the route. It runs for every fix of a batch. */
export function trackFix(
  state: DriveState,
  fix: PositionFix,
  effects: GuidanceEffect[],
): DriveState {
  if ((fix.accuracyM ?? 0) > MAX_USABLE_ACCURACY_M) {
    const positioning = { ...state.positioning, isSignalWeak: true };
    return trackWithoutFix({ ...state, positioning }, effects);
  }
  const positioning = updatePositioning(state.positioning, fix, () =>
    isOnReachableRoute(state, fix),
  );
  if (positioning.jump) return trackWithoutFix({ ...state, positioning }, effects);
  // In a tunnel, an inaccurate fix is worse than an estimate that started from an accurate one.
  const isAccuracyLost = positioning.isSignalWeak && getWeakFixErrorM(state.positioning) === 0;
  if (isAccuracyLost && estimateTunnelProgress(state)) {
    return trackWithoutFix(state, effects);
  }

  const { drive } = state;
  const lastTracking = expireTracking(drive.tracking, state.timeMs);
  let nextState = { ...state, positioning, drive: { ...drive, tracking: lastTracking } };
  const tracking = trackVehicle(nextState, positioning.vehicle!);
  const isLastPromptObsolete =
    isLastPromptPremature(nextState.drive, tracking) || isDepartingFromStop(nextState);
  nextState = updateDrive(nextState, {
    tracking,
    prompts: isLastPromptObsolete ? undefined : drive.prompts,
    hasJoinedRoute: drive.hasJoinedRoute || tracking.status === 'matched',
    ...(isOriginStale(state, fix)
      ? { trip: { ...drive.trip, origin: { lat: fix.lat, lng: fix.lng } } }
      : { drivenDistanceM: drive.drivenDistanceM + positioning.movedDistanceM }),
  });
  nextState = updatePhase(nextState, effects);
  nextState = updateStops(nextState, effects);
  return updateProbes(nextState, lastTracking, effects);
}

/** Speaks and requests what is due now. It runs once for a batch, so no prompt is stale. */
export function actOnProgress(state: DriveState, effects: GuidanceEffect[]): DriveState {
  const { path, tracking } = state.drive;
  let nextState = updateArrival(
    isOnRoute(tracking) ? updatePrompts(state, effects) : state,
    effects,
  );
  if (nextState.drive.phase === 'arrived') return nextState;

  nextState = isOnRoute(tracking)
    ? updateWarnings(nextState, path, tracking.offsetM, effects)
    : clearWarnings(nextState);
  return requestRefreshIfDue(requestRerouteIfDue(nextState, effects), effects);
}
