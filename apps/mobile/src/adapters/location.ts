import { KMH_PER_MPS, type PositionFix } from '@virage/guidance';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { LocationAccuracy, LocationSource } from '../ports/location.ts';

const BACKGROUND_TASK_NAME = 'virage-guidance-location';
const WATCH_RESTART_DELAY_MS = 2000;

/** With a `distanceInterval` above 0, a car that stops gets no fix that says so. */
const OPTIONS_BY_ACCURACY: Record<LocationAccuracy, Location.LocationOptions> = {
  // `Accuracy.Balanced` leaves the GPS off, and its fixes have no speed from which to detect driving.
  balanced: { accuracy: Location.Accuracy.High, timeInterval: 5000, distanceInterval: 10 },
  navigation: {
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
  },
};

/**
 * iOS reports an unknown value as negative, and Android as 0. A speed of 0 is passed on, because it
 * is also the speed of a standing car.
 */
function toPositionFix({ coords, timestamp }: Location.LocationObject): PositionFix {
  const { latitude, longitude, accuracy, speed, heading } = coords;
  return {
    lat: latitude,
    lng: longitude,
    timestampMs: timestamp,
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : undefined,
    speedKmh: speed !== null && speed >= 0 ? speed * KMH_PER_MPS : undefined,
    headingDeg: heading !== null && heading > 0 ? heading : undefined,
  };
}

export const expoLocationSource: LocationSource = {
  async getAccess() {
    const [foreground, background, areServicesEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      foregroundPermission: foreground.status,
      isBackgroundGranted: background.granted,
      isPrecise:
        foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced',
      areServicesEnabled,
    };
  },

  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },

  async watchPosition(accuracy, listener) {
    let restartTimeout: ReturnType<typeof setTimeout> | undefined;
    const stopWatch = () => void watch.then((subscription) => subscription.remove(), console.warn);
    // iOS ends the stream after an error.
    function scheduleRestart(): void {
      clearTimeout(restartTimeout);
      restartTimeout = setTimeout(() => {
        stopWatch();
        watch = startWatch();
        watch.catch(console.warn);
      }, WATCH_RESTART_DELAY_MS);
    }
    const startWatch = () =>
      Location.watchPositionAsync(
        // Declining Google's "improve location accuracy" dialog would fail the watch, although GPS works.
        { ...OPTIONS_BY_ACCURACY[accuracy], mayShowUserSettingsDialog: false },
        (location) => listener(toPositionFix(location)),
        scheduleRestart,
      );

    let watch = startWatch();
    await watch;
    return () => {
      clearTimeout(restartTimeout);
      stopWatch();
    };
  },

  // Notifee runs the foreground service. The `foregroundService` option would add a second notification.
  startBackgroundUpdates: () =>
    Location.startLocationUpdatesAsync(BACKGROUND_TASK_NAME, {
      ...OPTIONS_BY_ACCURACY.navigation,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    }),

  async stopBackgroundUpdates() {
    // Stopping a task that is not registered throws.
    if (await Location.hasStartedLocationUpdatesAsync(BACKGROUND_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(BACKGROUND_TASK_NAME);
    }
  },
};

/** Must be called while the entry module loads: a headless launch mounts no component. */
export function defineBackgroundLocationTask(
  receiveFixes: (fixes: PositionFix[]) => Promise<void>,
): void {
  defineTask<{ locations: Location.LocationObject[] }>(
    BACKGROUND_TASK_NAME,
    async ({ data, error }) => {
      // An error means that there is no position, which guidance detects from the gap between fixes.
      if (!error) await receiveFixes(data.locations.map(toPositionFix));
    },
  );
}
