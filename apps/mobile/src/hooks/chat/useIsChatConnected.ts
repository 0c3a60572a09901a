import { useSyncExternalStore } from 'react';

import { useServices } from '../app/useRuntime.ts';

export function useIsChatConnected(): boolean {
  const { isConnected } = useServices().socket;
  return useSyncExternalStore(isConnected.subscribe, isConnected.getValue);
}
