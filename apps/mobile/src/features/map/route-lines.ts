import type { Coordinate, Route, TrafficLevel } from '@virage/contracts';
import { METERS_PER_DEGREE } from '@virage/geo';
import simplify from 'simplify-js';

/** Above this many points a route is simplified, since a native map redraws every point on zoom. */
const MAX_EXACT_POINT_COUNT = 8000;
/** The tolerance at `MAX_EXACT_POINT_COUNT`. It grows in proportion to the point count. */
const BASE_TOLERANCE_M = 5;
/** The points on each side of the focus that are never simplified. */
export const EXACT_WINDOW_POINT_COUNT = 1000;

export type DrawnRoute = Pick<Route, 'polyline' | 'trafficSegments'>;

interface RouteLines {
  outline: Coordinate[];
  segments: { key: string; level: TrafficLevel; polyline: Coordinate[] }[];
}

export function isRouteSimplified({ polyline }: Pick<Route, 'polyline'>): boolean {
  return polyline.length > MAX_EXACT_POINT_COUNT;
}

/** Returns the indexes of the points that keep the route's shape at a distance. */
export function getShapeIndexes(polyline: Coordinate[]): Set<number> {
  if (!isRouteSimplified({ polyline })) return new Set(polyline.keys());
  const toleranceM = (BASE_TOLERANCE_M * polyline.length) / MAX_EXACT_POINT_COUNT;
  const points = polyline.map(([y, x], index) => ({ x, y, index }));
  const keptPoints = simplify(points, toleranceM / METERS_PER_DEGREE) as typeof points;
  return new Set(keptPoints.map(({ index }) => index));
}

/** Splits a route into one line for each traffic segment, exact around point `focusIndex`. */
export function getRouteLines(
  { polyline, trafficSegments }: DrawnRoute,
  shapeIndexes: Set<number>,
  focusIndex: number,
): RouteLines {
  const segments = trafficSegments.map(({ fromIdx, toIdx, level }) => ({
    key: `${fromIdx}-${toIdx}`,
    level,
    polyline: polyline.slice(fromIdx, toIdx + 1).filter((_, offset) => {
      const index = fromIdx + offset;
      const isNearFocus = Math.abs(index - focusIndex) <= EXACT_WINDOW_POINT_COUNT;
      return offset === 0 || index === toIdx || isNearFocus || shapeIndexes.has(index);
    }),
  }));
  const outline = segments.flatMap((segment, index) => segment.polyline.slice(index === 0 ? 0 : 1));
  return { outline, segments };
}
