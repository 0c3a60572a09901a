import { useEffect, useState } from 'react';

import { useDependencies } from './useRuntime.ts';

/** Returns the time, renewed every `intervalMs` and on return from the background. */
export function useCurrentTimeMs(intervalMs: number): number {
  const { clock, isInForeground } = useDependencies();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    const updateTime = () => setTimeMs(clock.getTimeMs());
    const stopInterval = clock.startInterval(updateTime, intervalMs);
    const unsubscribe = isInForeground.subscribe(updateTime);
    return () => {
      stopInterval();
      unsubscribe();
    };
  }, [clock, isInForeground, intervalMs]);

  return timeMs;
}
