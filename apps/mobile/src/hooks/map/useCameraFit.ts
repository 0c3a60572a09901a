import type { BoundingBox } from '@virage/contracts';
import { useEffect, useEffectEvent } from 'react';

import { useMapCamera } from './useMapCamera.ts';
import { useMapLayout } from './useMapLayout.ts';

/** Shows `bounds`, and again whenever their values or the map's uncovered area change. */
export function useCameraFit(bounds: BoundingBox | undefined): void {
  const { fitBounds } = useMapCamera();
  const layout = useMapLayout();
  const fitCamera = useEffectEvent(() => {
    if (bounds) fitBounds(bounds);
  });
  useEffect(() => fitCamera(), [layout, bounds?.west, bounds?.south, bounds?.east, bounds?.north]);
}
