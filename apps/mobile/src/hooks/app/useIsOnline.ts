import { useSyncExternalStore } from 'react';

import { useDependencies } from './useRuntime.ts';

export function useIsOnline(): boolean {
  const { isOnline } = useDependencies();
  return useSyncExternalStore(isOnline.subscribe, isOnline.getValue);
}
