import type { BoundingBox, Point } from '@virage/contracts';
import type { Camera, LatLng, Region } from 'react-native-maps';

import type { MapCamera } from '../../ports/map.ts';

export function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lng: longitude };
}

export function toGoogleCamera({ center, zoom, headingDeg, pitchDeg }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, heading: headingDeg, pitch: pitchDeg };
}

/** A region that spans the antimeridian is cut there. */
export function toBoundingBox(region: Region): BoundingBox {
  const halfWidthDeg = ((region.longitudeDelta + 360) % 360 || 360) / 2;
  return {
    west: Math.max(-180, region.longitude - halfWidthDeg),
    south: region.latitude - region.latitudeDelta / 2,
    east: Math.min(180, region.longitude + halfWidthDeg),
    north: region.latitude + region.latitudeDelta / 2,
  };
}
