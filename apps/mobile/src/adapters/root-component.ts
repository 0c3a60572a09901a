import { registerRootComponent, reloadAppAsync } from 'expo';
import { type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';

/**
 * Android can destroy the Activity and keep the process, as after a swipe from the recent apps.
 * expo-speech then shuts its engine down and never restarts it, so a new Activity reloads the app.
 */
export function registerApp(app: ReactElement): void {
  let mountCount = 0;
  function handleMount(): void {
    mountCount++;
    if (mountCount > 1 && Platform.OS === 'android')
      void reloadAppAsync('The Activity was recreated');
  }

  registerRootComponent(function Root() {
    useEffect(() => handleMount(), []);
    return app;
  });
}
