import type { PositionFix } from '@virage/guidance';

import type { LocationAccuracy } from '../../ports/location.ts';
import type { Unsubscribe } from '../../ports/subscription.ts';
import {
  selectIsPositionAvailable,
  selectLocationStatus,
  setLocationAccess,
} from '../../store/location-slice.ts';
import { observeState } from '../../store/observe-state.ts';
import type { ServiceContext } from '../service-context.ts';
import { createAsyncSetter } from './async-setter.ts';

/** Android's quick settings turn location on without an event, and without leaving the app. */
const SERVICES_POLL_INTERVAL_MS = 3000;

/** Tracks location access, and watches the position while the app is in the foreground. */
export function createLocationService(
  { dependencies, store }: ServiceContext,
  receiveFix: (fix: PositionFix) => void,
) {
  const { location, isInForeground, systemLinks, clock } = dependencies;
  let requiredAccuracy: LocationAccuracy = 'balanced';
  let stopWatching: Unsubscribe | undefined;
  let stopPolling: Unsubscribe | undefined;

  const setWatchedAccuracy = createAsyncSetter<LocationAccuracy | undefined>(
    undefined,
    async (accuracy) => {
      stopWatching?.();
      stopWatching = undefined;
      if (accuracy) stopWatching = await location.watchPosition(accuracy, receiveFix);
    },
  );

  function updateWatcher(): void {
    const canWatch = isInForeground.getValue() && selectIsPositionAvailable(store.getState());
    setWatchedAccuracy(canWatch ? requiredAccuracy : undefined);
  }

  async function refreshAccess(): Promise<void> {
    store.dispatch(setLocationAccess(await location.getAccess()));
    updateWatcher();
  }

  function checkAccess(): void {
    if (isInForeground.getValue()) refreshAccess().catch(console.warn);
    else updateWatcher();
  }

  return {
    checkAccess,
    refreshAccess,

    async start(): Promise<void> {
      isInForeground.subscribe(checkAccess);
      observeState(store, selectLocationStatus, (status) => {
        stopPolling?.();
        if (status !== 'services_off') return;
        stopPolling = clock.startInterval(checkAccess, SERVICES_POLL_INTERVAL_MS);
      });
      await refreshAccess().catch(console.warn);
    },

    setAccuracy(accuracy: LocationAccuracy): void {
      requiredAccuracy = accuracy;
      updateWatcher();
    },

    requestPermission: async (): Promise<void> => {
      await location.requestForegroundPermission();
      await refreshAccess();
    },

    openSettings: (): Promise<void> =>
      selectLocationStatus(store.getState()) === 'services_off'
        ? systemLinks.openLocationSettings()
        : systemLinks.openAppSettings(),
  };
}

export type LocationService = ReturnType<typeof createLocationService>;
