import type { DrawnRoute } from '../../map/route-lines.ts';

/** Returns the part of a route between two of its points. It keeps `polyline`, whose simplification is cached. */
export function clipRoute(
  { polyline, trafficSegments }: DrawnRoute,
  fromIdx: number,
  toIdx: number,
): DrawnRoute {
  return {
    polyline,
    trafficSegments: trafficSegments
      .map((segment) => ({
        ...segment,
        fromIdx: Math.max(segment.fromIdx, fromIdx),
        toIdx: Math.min(segment.toIdx, toIdx),
      }))
      .filter((segment) => segment.fromIdx < segment.toIdx),
  };
}
