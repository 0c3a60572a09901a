import type { PositionFix } from '@virage/guidance';
import type {
  LocationAccess,
  LocationAccuracy,
  LocationSource,
} from '@virage/mobile/src/ports/location.ts';

type PositionListener = (fix: PositionFix) => void;

/** Delivers fixes as a phone does: to watchers in the foreground, and to a started background task. */
export class SimulatedLocation implements LocationSource {
  access: LocationAccess;
  backgroundListener?: PositionListener;
  private readonly watchers = new Set<{ listener: PositionListener }>();
  private areBackgroundUpdatesStarted = false;

  constructor(foregroundPermission: LocationAccess['foregroundPermission']) {
    this.access = {
      foregroundPermission,
      isBackgroundGranted: false,
      isPrecise: true,
      areServicesEnabled: true,
    };
  }

  emitFix(fix: PositionFix, isInForeground: boolean): void {
    if (this.access.foregroundPermission !== 'granted' || !this.access.areServicesEnabled) return;
    if (isInForeground) for (const { listener } of [...this.watchers]) listener(fix);
    if (this.areBackgroundUpdatesStarted) this.backgroundListener?.(fix);
  }

  getAccess() {
    return Promise.resolve(this.access);
  }

  /** Like a phone, it does not ask again after a refusal. */
  requestForegroundPermission() {
    if (this.access.foregroundPermission === 'undetermined')
      this.access = { ...this.access, foregroundPermission: 'granted' };
    return Promise.resolve();
  }

  requestBackgroundPermission() {
    this.access = { ...this.access, isBackgroundGranted: true };
    return Promise.resolve();
  }

  watchPosition(_accuracy: LocationAccuracy, listener: PositionListener) {
    const watcher = { listener };
    this.watchers.add(watcher);
    return Promise.resolve(() => void this.watchers.delete(watcher));
  }

  startBackgroundUpdates() {
    this.areBackgroundUpdatesStarted = true;
    return Promise.resolve();
  }

  stopBackgroundUpdates() {
    this.areBackgroundUpdatesStarted = false;
    return Promise.resolve();
  }
}
