import type { Point } from '@virage/contracts';
import { useState } from 'react';

import { OVERVIEW_CAMERA } from '../../lib/map-camera.ts';
import { selectMapViewport } from '../../store/map-slice.ts';
import { useRuntime } from '../app/useRuntime.ts';
import { useGetPosition } from '../location/useGetPosition.ts';

/**
 * Returns the driver's position, or else the centre of the map. It is fixed at mount, so that the
 * results do not reorder under a finger in a moving car.
 */
export function useSearchCenter(): Point {
  const { store } = useRuntime();
  const getPosition = useGetPosition();
  const [center] = useState(() => {
    const { lat, lng } =
      getPosition() ?? (selectMapViewport(store.getState()) ?? OVERVIEW_CAMERA).center;
    return { lat, lng };
  });
  return center;
}
