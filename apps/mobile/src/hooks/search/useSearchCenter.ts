import type { Point } from '@virage/contracts';
import { useState } from 'react';

import { OVERVIEW_CAMERA } from '../../lib/map-camera.ts';
import { selectMapViewport } from '../../store/map-slice.ts';
import { useRuntime } from '../app/useRuntime.ts';
import { useGetPosition } from '../location/useGetPosition.ts';
import { usePositionJump } from '../location/usePositionJump.ts';

/**
 * Returns the driver's position, or else the centre of the map. It does not follow a moving car,
 * so that the results do not reorder under a finger.
 */
export function useSearchCenter(): Point {
  const { store } = useRuntime();
  const getPosition = useGetPosition();
  const [center, setCenter] = useState(() => {
    const { lat, lng } =
      getPosition() ?? (selectMapViewport(store.getState()) ?? OVERVIEW_CAMERA).center;
    return { lat, lng };
  });
  // A link opens Search before the app has a current fix.
  usePositionJump((position) => setCenter(position));
  return center;
}
