import type { Point } from '@virage/contracts';
import { RADIANS_PER_DEGREE } from '@virage/geo';
import type { Camera, LatLng, Region } from 'react-native-maps';

import { WORLD_SIZE_DP } from '../../lib/map-camera.ts';
import type { MapCamera, MapPadding, MapViewport } from '../../ports/map.ts';

export function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lng: longitude };
}

export function toGoogleCamera({ center, zoom, headingDeg, pitchDeg }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, heading: headingDeg, pitch: pitchDeg };
}

/**
 * Google's `region` excludes the padding, but the road ahead of a followed car lies under
 * `padding.top`, so the bounds are extended by it. They are cut at the antimeridian.
 */
export function toViewport(
  { center, zoom = 0, heading, pitch }: Camera,
  region: Region,
  padding: MapPadding,
): MapViewport {
  const aheadDp = padding.top / Math.cos(pitch * RADIANS_PER_DEGREE);
  const aheadDeg = (aheadDp * 360) / (WORLD_SIZE_DP * 2 ** zoom);
  const eastwardDeg = aheadDeg * Math.sin(heading * RADIANS_PER_DEGREE);
  const northwardDeg =
    aheadDeg *
    Math.cos(heading * RADIANS_PER_DEGREE) *
    Math.cos(center.latitude * RADIANS_PER_DEGREE);
  const halfWidthDeg = ((region.longitudeDelta + 360) % 360 || 360) / 2;
  const halfHeightDeg = region.latitudeDelta / 2;
  return {
    center: fromLatLng(center),
    zoom,
    bounds: {
      west: Math.max(-180, region.longitude - halfWidthDeg + Math.min(0, eastwardDeg)),
      south: Math.max(-90, region.latitude - halfHeightDeg + Math.min(0, northwardDeg)),
      east: Math.min(180, region.longitude + halfWidthDeg + Math.max(0, eastwardDeg)),
      north: Math.min(90, region.latitude + halfHeightDeg + Math.max(0, northwardDeg)),
    },
  };
}
