import type { MapCamera, MapViewport } from '@virage/mobile/src/ports/map.ts';
import type { CameraOptions, Map as MapLibreMap } from 'maplibre-gl';
import { createContext } from 'react';

import type { PolylineLayer } from './polyline-layer.ts';

/** MapLibre's world is 512 px wide at zoom 0, and the app's 256. */
const ZOOM_OFFSET = 1;

export interface MountedMap {
  map: MapLibreMap;
  styleLoad: Promise<unknown>;
  polylineLayer: PolylineLayer;
}

export const MountedMapContext = createContext<MountedMap>(undefined as never);

export function toCameraOptions({ center, zoom, headingDeg, pitchDeg }: MapCamera): CameraOptions {
  return {
    center: [center.lng, center.lat],
    zoom: zoom - ZOOM_OFFSET,
    bearing: headingDeg,
    pitch: pitchDeg,
  };
}

export function getCamera(map: MapLibreMap): MapCamera {
  const { lat, lng } = map.getCenter();
  return {
    center: { lat, lng },
    zoom: map.getZoom() + ZOOM_OFFSET,
    headingDeg: map.getBearing(),
    pitchDeg: map.getPitch(),
  };
}

export function getViewport(map: MapLibreMap): MapViewport {
  const { center, zoom } = getCamera(map);
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return {
    center,
    zoom,
    bounds: { west: Math.max(west, -180), south, east: Math.min(east, 180), north },
  };
}
