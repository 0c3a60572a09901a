import type { BoundingBox, Point } from '@virage/contracts';
import { RADIANS_PER_DEGREE } from '@virage/geo';

import type { MapCamera, MapPadding } from '../ports/map.ts';

export const WORLD_SIZE_DP = 256;
const MAX_FIT_ZOOM = 18;
/** Keeps the pins at the edge of fitted bounds whole. */
const FIT_MARGIN_DP = 32;

/** Shows the covered countries, until there is a position or a searched place. */
export const OVERVIEW_CAMERA: MapCamera = {
  center: { lat: 50, lng: 30 },
  zoom: 2.5,
  headingDeg: 0,
  pitchDeg: 0,
};

export interface MapLayout {
  width: number;
  height: number;
  padding: MapPadding;
}

/** Returns the Web Mercator ordinate, in world heights north of the equator. */
function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

function unprojectLatitude(ordinate: number): number {
  return Math.atan(Math.sinh(ordinate * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** Returns the position in dp on a north-up map, from the point where the equator meets longitude 0. */
export function projectPoint({ lat, lng }: Point, zoom: number): { x: number; y: number } {
  const worldSizeDp = WORLD_SIZE_DP * 2 ** zoom;
  return { x: (lng / 360) * worldSizeDp, y: -projectLatitude(lat) * worldSizeDp };
}

/** Returns the north-up camera that shows `bounds` inside the map's padding. */
export function getCameraForBounds(
  bounds: BoundingBox,
  { width, height, padding }: MapLayout,
): MapCamera {
  const north = projectLatitude(bounds.north);
  const south = projectLatitude(bounds.south);
  const getZoom = (sizeDp: number, worldFraction: number) =>
    Math.log2(Math.max(FIT_MARGIN_DP, sizeDp - 2 * FIT_MARGIN_DP) / WORLD_SIZE_DP / worldFraction);
  return {
    center: { lat: unprojectLatitude((north + south) / 2), lng: (bounds.west + bounds.east) / 2 },
    zoom: Math.min(
      MAX_FIT_ZOOM,
      getZoom(width - padding.left - padding.right, (bounds.east - bounds.west) / 360),
      getZoom(height - padding.top - padding.bottom, north - south),
    ),
    headingDeg: 0,
    pitchDeg: 0,
  };
}
