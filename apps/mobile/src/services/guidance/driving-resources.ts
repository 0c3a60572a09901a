import { type GuidanceState, isGuiding } from '@virage/guidance';

import type { Unsubscribe } from '../../ports/subscription.ts';
import type { LocationService } from '../location/location-service.ts';
import type { ServiceContext } from '../service-context.ts';
import type { GuidanceEngine } from './guidance-engine.ts';

const TICK_INTERVAL_MS = 1000;

/** While fixes arrive, a tick would only render the screen a second time. */
const MIN_FIX_GAP_MS = 1500;

function isDriving(state: GuidanceState): boolean {
  return state.freeDrive !== undefined || isGuiding(state);
}

function isSignalLost({ drive }: GuidanceState): boolean {
  return drive?.tracking.status === 'unknown';
}

/** Holds what drains the battery, for exactly as long as the car is guided or followed. */
export function manageDrivingResources(
  { dependencies: { clock, keepAwake } }: ServiceContext,
  engine: GuidanceEngine,
  locationService: LocationService,
): void {
  let releaseCallbacks: Unsubscribe[] = [];
  let lastFixAtMs = 0;

  function sendTickIfNoFix(): void {
    if (clock.getTimeMs() - lastFixAtMs > MIN_FIX_GAP_MS) engine.sendEvent({ type: 'tick' });
  }

  engine.addListener(({ state, previousState }) => {
    if (state.positioning !== previousState.positioning) lastFixAtMs = state.timeMs;
    // Fixes also stop when the driver turns location services off.
    if (isSignalLost(state) && !isSignalLost(previousState)) locationService.checkAccess();
    if (isDriving(state) === isDriving(previousState)) return;

    for (const release of releaseCallbacks) release();
    locationService.setAccuracy(isDriving(state) ? 'navigation' : 'balanced');
    releaseCallbacks = isDriving(state)
      ? [keepAwake.acquireLock(), clock.startInterval(sendTickIfNoFix, TICK_INTERVAL_MS)]
      : [];
  });
}
