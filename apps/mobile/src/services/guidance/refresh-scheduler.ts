import { REROUTE_INTERVAL_S } from '@virage/contracts';
import { type GuidanceState, isGuiding } from '@virage/guidance';

import { type ApiError, isRetryableError } from '../../lib/api-error.ts';
import type { Clock } from '../../ports/device.ts';
import type { GuidanceEngine } from './guidance-engine.ts';

const IMMEDIATE_REFRESH_DISTANCE_M = 2000;

/** At 130 km/h, the car covers under 4% of its distance to the closure during the delay. */
const CLOSURE_DELAY_S_PER_KM = 1;

const RETRY_JITTER_RATIO = 0.5;

/** Returns the distance to the first of `edgeIds` that the car has not left, or undefined. */
function findClosureDistanceM({ drive }: GuidanceState, edgeIds: number[]): number | undefined {
  if (!drive) return undefined;
  const { ids, endIndexes } = drive.path.route.edges;
  const getDistanceM = (pointIndex = 0) =>
    drive.path.line.offsetsM[pointIndex]! - drive.tracking.offsetM;
  const closedIds = new Set(edgeIds);
  const edgeIndex = ids.findIndex(
    (id, index) => closedIds.has(id) && getDistanceM(endIndexes[index]) > 0,
  );
  return edgeIndex < 0 ? undefined : getDistanceM(endIndexes[edgeIndex - 1]);
}

/** Brings the engine's next refresh forward. It uses no timer, because Android suspends timers. */
export function createRefreshScheduler(engine: GuidanceEngine, clock: Clock) {
  let dueAtMs = Infinity;
  let failureCount = 0;

  function requestRefreshIfDue(): void {
    if (clock.getTimeMs() < dueAtMs) return;
    dueAtMs = Infinity;
    engine.sendEvent({ type: 'refresh_requested' });
  }

  function scheduleRefresh(delayS: number): void {
    dueAtMs = Math.min(dueAtMs, clock.getTimeMs() + delayS * 1000);
    requestRefreshIfDue();
  }

  engine.addListener(({ state, effects }) => {
    if (!isGuiding(state) || effects.some(({ type }) => type === 'request_refresh')) {
      dueAtMs = Infinity;
    }
    requestRefreshIfDue();
  });

  return {
    /**
     * Every phone on the way to a closure gets it at the same instant, and each needs a route
     * search. A delay that grows with the distance spreads the searches, the nearest car's first.
     */
    receiveClosures: ({ edgeIds }: { edgeIds: number[] }): void => {
      const distanceM = findClosureDistanceM(engine.getState(), edgeIds);
      if (distanceM === undefined) return;
      failureCount = 0;
      const excessKm = Math.max(0, distanceM - IMMEDIATE_REFRESH_DISTANCE_M) / 1000;
      scheduleRefresh(excessKm * CLOSURE_DELAY_S_PER_KM);
    },

    recordSuccess: (): void => {
      failureCount = 0;
    },

    /** The backoff doubles, so after a few failures the regular refresh comes first. */
    recordFailure: (error: ApiError): void => {
      if (!isRetryableError(error)) return;
      const backoffS = Math.max(error.retryAfterS ?? 0, REROUTE_INTERVAL_S * 2 ** failureCount++);
      scheduleRefresh(backoffS * (1 + RETRY_JITTER_RATIO * Math.random()));
    },
  };
}

export type RefreshScheduler = ReturnType<typeof createRefreshScheduler>;
