import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { ObservableValue } from '../ports/subscription.ts';

/** An unknown state counts as online, so that requests are attempted. */
export function createOnlineStatus(): ObservableValue<boolean> {
  // The default reachability test polls a Google host, which says nothing about Virage's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isOnline = true;
  // NetInfo calls listeners in the order of subscription, so this one runs before the subscribers.
  NetInfo.addEventListener(({ isConnected }) => {
    isOnline = isConnected !== false;
  });

  return {
    getValue: () => isOnline,
    subscribe(listener) {
      let reportedValue = isOnline;
      return NetInfo.addEventListener(() => {
        if (reportedValue === isOnline) return;
        reportedValue = isOnline;
        listener();
      });
    },
  };
}

/** iOS is `inactive` under a system dialog or Control Center, while the app is still visible. */
export const foregroundStatus: ObservableValue<boolean> = {
  getValue: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
