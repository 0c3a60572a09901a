import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from '../../../hooks/app/useRuntime.ts';
import { useIsMoving } from '../../../hooks/location/useIsMoving.ts';
import { useMapViewport } from '../../../hooks/map/useMapViewport.ts';

const IDLE_TIMEOUT_MS = 12_000;

/** Calls `onRecenter` once the map lies untouched while the car moves, as after an accidental pan. */
export function AutomaticRecenter({ onRecenter }: { onRecenter: () => void }) {
  const { clock } = useDependencies();
  const isMoving = useIsMoving();
  const viewport = useMapViewport();
  const handleTimeout = useEffectEvent(onRecenter);

  useEffect(() => {
    if (isMoving) return clock.startTimeout(() => handleTimeout(), IDLE_TIMEOUT_MS);
  }, [clock, isMoving, viewport]);

  return null;
}
