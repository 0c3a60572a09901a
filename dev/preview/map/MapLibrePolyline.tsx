import type { MapPolylineProps } from '@virage/mobile/src/ports/map.ts';
import { use, useEffect, useId } from 'react';

import { MountedMapContext } from './mounted-map.ts';

export function MapLibrePolyline({ polyline, color, width, zIndex, onPress }: MapPolylineProps) {
  const { polylineLayer } = use(MountedMapContext);
  const id = useId();
  useEffect(() => {
    polylineLayer.setPolyline(id, { polyline, color, width, zIndex, onPress });
    return () => polylineLayer.setPolyline(id, undefined);
  }, [polylineLayer, id, polyline, color, width, zIndex, onPress]);
  return null;
}
