import type { Point } from '@virage/contracts';

import { useMapViewport } from '../../hooks/map/useMapViewport.ts';
import { clusterPins, UNCLUSTERED_ZOOM } from './pin-clusters.ts';

/** Returns `clusterPins` at the map's zoom. No place is merged before the map has loaded. */
export function usePinClusters<Place extends Point>(places: Place[], obstacles?: Point[]) {
  return clusterPins(places, useMapViewport()?.zoom ?? UNCLUSTERED_ZOOM, obstacles);
}
