import type { BoundingBox, Coordinate, Point } from '@virage/contracts';

import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from './point.ts';

export function getBoundingBox(coordinates: readonly Coordinate[]): BoundingBox {
  const box = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lat, lng] of coordinates) {
    if (lng < box.west) box.west = lng;
    if (lng > box.east) box.east = lng;
    if (lat < box.south) box.south = lat;
    if (lat > box.north) box.north = lat;
  }
  return box;
}

/** Adds at least `marginM` on every side, within the valid range of coordinates. */
export function expandBoundingBox(box: BoundingBox, marginM: number): BoundingBox {
  const latMargin = marginM / METERS_PER_DEGREE;
  const south = Math.max(-90, box.south - latMargin);
  const north = Math.min(90, box.north + latMargin);
  const lngMargin = latMargin / Math.cos(Math.max(-south, north) * RADIANS_PER_DEGREE);
  return {
    west: Math.max(-180, box.west - lngMargin),
    south,
    east: Math.min(180, box.east + lngMargin),
    north,
  };
}

export function getBoundingBoxAround({ lat, lng }: Point, radiusM: number): BoundingBox {
  return expandBoundingBox({ west: lng, south: lat, east: lng, north: lat }, radiusM);
}

export function isPointInBoundingBox({ lat, lng }: Point, box: BoundingBox): boolean {
  return lng >= box.west && lng <= box.east && lat >= box.south && lat <= box.north;
}

export function doBoundingBoxesIntersect(first: BoundingBox, second: BoundingBox): boolean {
  return (
    first.west <= second.east &&
    first.east >= second.west &&
    first.south <= second.north &&
    first.north >= second.south
  );
}
