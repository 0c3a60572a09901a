import { registerRootComponent, reloadAppAsync } from 'expo';
import { type ReactElement, useEffect } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';

import type { Unsubscribe } from '../ports/subscription.ts';

const ACTIVITY_DESTROY_EVENT = 'virage.activityDestroy';

export function subscribeToActivityDestroy(listener: () => void): Unsubscribe {
  const subscription = DeviceEventEmitter.addListener(ACTIVITY_DESTROY_EVENT, listener);
  return () => subscription.remove();
}

/**
 * Android can destroy the Activity and keep the process, as after a swipe from the recent apps.
 * expo-speech then shuts its engine down, and only a reload, which needs an Activity, creates another.
 */
export function registerApp(app: ReactElement, prepareReload: () => Promise<void>): void {
  let wasDestroyed = false;
  function handleDestroy(): void {
    wasDestroyed = true;
    DeviceEventEmitter.emit(ACTIVITY_DESTROY_EVENT);
  }

  async function reloadApp(): Promise<void> {
    await prepareReload().catch(console.warn);
    await reloadAppAsync('The Activity was recreated');
  }

  registerRootComponent(function Root() {
    useEffect(() => {
      if (Platform.OS !== 'android') return;
      if (wasDestroyed) reloadApp().catch(console.warn);
      return handleDestroy;
    }, []);
    return app;
  });
}
