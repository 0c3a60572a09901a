import type { Coordinate } from '@virage/contracts';
import { getDistanceM, toPoint } from '@virage/geo';

import { selectMapViewport } from '../../store/map-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';

/** Returns the multiple of `stride` that indexes the point nearest the centre of the map. */
export function useNearestPointIndex(polyline: readonly Coordinate[], stride: number): number {
  return useAppSelector((state) => {
    const center = selectMapViewport(state)?.center;
    let nearestIndex = 0;
    let nearestDistanceM = Infinity;
    for (let index = 0; center && index < polyline.length; index += stride) {
      const distanceM = getDistanceM(center, toPoint(polyline[index]!));
      if (distanceM < nearestDistanceM) [nearestIndex, nearestDistanceM] = [index, distanceM];
    }
    return nearestIndex;
  });
}
