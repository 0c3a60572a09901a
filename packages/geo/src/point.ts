import type { Coordinate, Point } from '@virage/contracts';

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function toPoint(coordinate: Readonly<Coordinate>): Point {
  return { lat: coordinate[0], lng: coordinate[1] };
}

export function toCoordinate(point: Point): Coordinate {
  return [point.lat, point.lng];
}

/** Returns the great-circle distance. */
export function getDistanceM(from: Point, to: Point): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lngSine * lngSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial bearing, in [0, 360) clockwise from north. */
export function getBearingDeg(from: Point, to: Point): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return normalizeBearingDeg(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Wraps an angle into [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest rotation between two bearings, in [-180, 180), positive to the right. */
export function getTurnAngleDeg(fromBearingDeg: number, toBearingDeg: number): number {
  return normalizeBearingDeg(toBearingDeg - fromBearingDeg + 180) - 180;
}

/** Returns the point at `distanceM` from `origin` on the great circle that starts at `bearingDeg`. */
export function movePoint(origin: Point, bearingDeg: number, distanceM: number): Point {
  const arc = distanceM / EARTH_RADIUS_M;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const latSine =
    Math.sin(originLat) * Math.cos(arc) + Math.cos(originLat) * Math.sin(arc) * Math.cos(bearing);
  const lngDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(originLat),
    Math.cos(arc) - Math.sin(originLat) * latSine,
  );
  return {
    lat: Math.asin(latSine) / RADIANS_PER_DEGREE,
    lng: getTurnAngleDeg(0, origin.lng + lngDelta / RADIANS_PER_DEGREE),
  };
}

/** Interpolates linearly in degrees, which is accurate over the length of a road segment. */
export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}
