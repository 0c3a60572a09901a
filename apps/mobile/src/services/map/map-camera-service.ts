import type { BoundingBox } from '@virage/contracts';

import { getCameraForBounds } from '../../lib/map-camera.ts';
import type { MapCamera, MapHandle } from '../../ports/map.ts';
import { selectMapLayout } from '../../store/map-slice.ts';
import type { ServiceContext } from '../service-context.ts';

const CAMERA_TRANSITION_MS = 500;

/** Moves the camera of the one mounted map. */
export function createMapCameraService({ store }: ServiceContext) {
  let map: MapHandle | null = null;
  const moveCamera = (camera: MapCamera, durationMs = CAMERA_TRANSITION_MS) => {
    map?.moveCamera(camera, durationMs);
  };

  return {
    attachMap: (handle: MapHandle | null) => {
      map = handle;
    },
    moveCamera,
    fitBounds: (bounds: BoundingBox) => {
      moveCamera(getCameraForBounds(bounds, selectMapLayout(store.getState())));
    },
  };
}
