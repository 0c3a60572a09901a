import { REROUTE_INTERVAL_S } from '@virage/contracts';

import { type DriveState, updateDrive } from '../guidance-state.ts';
import { findEdgeIndex, getEdgeOffsets } from '../route/measured-route.ts';

const IMMEDIATE_REFRESH_DISTANCE_M = 2000;

/** At 130 km/h, the car covers under 4% of its distance to the closure during the delay. */
const CLOSURE_DELAY_S_PER_KM = 1;

const RETRY_JITTER_RATIO = 0.5;

export function scheduleRefresh(state: DriveState, delayS: number): DriveState {
  const earlyRefreshAtMs = Math.min(state.drive.earlyRefreshAtMs, state.timeMs + delayS * 1000);
  return updateDrive(state, { earlyRefreshAtMs });
}

/**
 * Every phone on the way to a closure gets it at the same instant, and each needs a route search.
 * A delay that grows with the distance spreads the searches, the nearest car's first.
 */
export function scheduleClosureRefresh(state: DriveState, edgeIds: readonly number[]): DriveState {
  const { path, tracking } = state.drive;
  const closedIds = new Set(edgeIds);
  const vehicleEdgeIndex = findEdgeIndex(path, tracking.offsetM);
  const edgeIndex = path.route.edges.ids.findIndex(
    (id, index) => index >= vehicleEdgeIndex && closedIds.has(id),
  );
  if (edgeIndex < 0) return state;

  const distanceM = getEdgeOffsets(path, edgeIndex).startOffsetM - tracking.offsetM;
  const excessKm = Math.max(0, distanceM - IMMEDIATE_REFRESH_DISTANCE_M) / 1000;
  const delayS = excessKm * CLOSURE_DELAY_S_PER_KM;
  return scheduleRefresh(updateDrive(state, { refreshFailureCount: 0 }), delayS);
}

/** The backoff doubles, so after a few failures the regular refresh comes first. */
export function scheduleRefreshRetry(
  state: DriveState,
  { retryAfterS = 0, randomFraction }: { retryAfterS?: number; randomFraction: number },
): DriveState {
  const failureCount = state.drive.refreshFailureCount;
  const backoffS = Math.max(retryAfterS, REROUTE_INTERVAL_S * 2 ** failureCount);
  const delayS = backoffS * (1 + RETRY_JITTER_RATIO * randomFraction);
  return scheduleRefresh(updateDrive(state, { refreshFailureCount: failureCount + 1 }), delayS);
}
