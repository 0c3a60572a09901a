import { useCallback } from 'react';

import { selectPosition } from '../../store/location-slice.ts';
import { useRuntime } from '../app/useRuntime.ts';

/** Returns a stable function that reads the current position, without a re-render on each fix. */
export function useGetPosition() {
  const { store } = useRuntime();
  return useCallback(() => selectPosition(store.getState()), [store]);
}
