import { type Route, routeSchema } from '@virage/contracts';
import {
  createDriveSnapshot,
  type DriveSnapshot,
  driveSnapshotSchema,
  isGuiding,
} from '@virage/guidance';

import { setResumableTrip, setResumeOfferDismissed } from '../../store/guidance-slice.ts';
import { selectLocationStatus } from '../../store/location-slice.ts';
import type { LocationService } from '../location/location-service.ts';
import type { ServiceContext } from '../service-context.ts';
import { createStoredValue, toKeyValueStorage } from '../storage/stored-value.ts';
import type { EngineUpdate, GuidanceEngine } from './guidance-engine.ts';

const SNAPSHOT_INTERVAL_MS = 15_000;

/** Covers a night's rest on a long trip. */
const MAX_RESUMABLE_AGE_MS = 24 * 3_600_000;

/**
 * Stores the drive so that it can be resumed after the app is killed. The route, which can be
 * megabytes, is written to a file once; the small snapshot of progress is written as the car moves.
 */
export function createDrivePersistence(
  context: ServiceContext,
  engine: GuidanceEngine,
  locationService: LocationService,
) {
  const { store, i18n, showToast } = context;
  const { keyValueStorage, fileStorage, clock } = context.dependencies;
  const storedRoute = createStoredValue<Route>(toKeyValueStorage(fileStorage), {
    key: 'active-route',
    version: 1,
    schema: routeSchema,
  });
  const storedSnapshot = createStoredValue(keyValueStorage, {
    key: 'drive-snapshot',
    version: 1,
    schema: driveSnapshotSchema,
  });
  let resumableSnapshot: DriveSnapshot | undefined;
  let savedAtMs = 0;

  function setResumableSnapshot(snapshot: DriveSnapshot | undefined): void {
    resumableSnapshot = snapshot;
    store.dispatch(setResumableTrip(snapshot?.trip));
  }

  function removeStoredDrive(): void {
    storedSnapshot.removeValue().catch(console.warn);
    storedRoute.removeValue().catch(console.warn);
  }

  function storeDrive({ state, previousState }: EngineUpdate): void {
    if (!isGuiding(state)) {
      if (isGuiding(previousState)) removeStoredDrive();
      return;
    }
    const { trip, path } = state.drive;
    const isNewRoute = path.line !== previousState.drive?.path.line;
    if (resumableSnapshot?.trip.id === trip.id) setResumableSnapshot(undefined);
    else if (resumableSnapshot) discardSnapshot(resumableSnapshot);
    if (isNewRoute) storedRoute.writeValue(path.route).catch(console.warn);

    // The difference is negative after the phone's clock is set back.
    const isDue = Math.abs(state.timeMs - savedAtMs) >= SNAPSHOT_INTERVAL_MS;
    if (!isDue && !isNewRoute && trip === previousState.drive?.trip) return;
    savedAtMs = state.timeMs;
    storedSnapshot.writeValue(createDriveSnapshot(state)).catch(console.warn);
  }
  engine.addListener(storeDrive);

  /** The trip is recorded as abandoned. */
  function discardSnapshot(snapshot: DriveSnapshot): void {
    setResumableSnapshot(undefined);
    removeStoredDrive();
    engine.sendEvent({ type: 'snapshot_discarded', snapshot });
  }

  return {
    async start(): Promise<void> {
      const snapshot = await storedSnapshot.readValue();
      if (!snapshot) return;
      if (clock.getTimeMs() - snapshot.savedAtMs > MAX_RESUMABLE_AGE_MS) discardSnapshot(snapshot);
      else setResumableSnapshot(snapshot);
    },

    resumeTrip: async (): Promise<void> => {
      // A one-time permission ends with the process.
      if (selectLocationStatus(store.getState()) === 'undetermined')
        await locationService.requestPermission().catch(console.warn);
      if (selectLocationStatus(store.getState()) !== 'granted') {
        // This uncovers the Map, whose notice says what to allow.
        store.dispatch(setResumeOfferDismissed(true));
        return;
      }
      const route = await storedRoute.readValue();
      const snapshot = resumableSnapshot;
      if (!snapshot) return;
      if (route?.id === snapshot.routeId) {
        engine.sendEvent({ type: 'drive_resumed', snapshot, route });
      } else {
        discardSnapshot(snapshot);
        showToast(i18n.t('common.errors.INTERNAL_ERROR'), 'error');
      }
    },

    discardResumableTrip: (): void => {
      if (resumableSnapshot) discardSnapshot(resumableSnapshot);
    },
  };
}
