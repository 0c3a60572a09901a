import type { PositionFix } from '@virage/guidance';

import type { Unsubscribe } from './subscription.ts';

export interface LocationAccess {
  foregroundPermission: 'undetermined' | 'denied' | 'granted';
  isBackgroundGranted: boolean;
  /** False when the user granted an approximate location only. */
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

/** `navigation` is one GPS fix a second, and uses much more battery than `balanced`. */
export type LocationAccuracy = 'balanced' | 'navigation';

export interface LocationSource {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Delivers fixes while the app is in the foreground. */
  watchPosition(
    accuracy: LocationAccuracy,
    listener: (fix: PositionFix) => void,
  ): Promise<Unsubscribe>;
  /** The entry point's background task passes these fixes to the runtime's `receiveBackgroundFixes`. */
  startBackgroundUpdates(): Promise<void>;
  stopBackgroundUpdates(): Promise<void>;
}
