import { BackHandler } from 'react-native';

import type { Unsubscribe } from '../ports/subscription.ts';

export function subscribeToBackPress(handler: () => boolean): Unsubscribe {
  const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
  return () => subscription.remove();
}
