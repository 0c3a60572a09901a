import type { Point } from '@virage/contracts';
import { getBoundingBox, movePoint, toCoordinate } from '@virage/geo';
import { TOUCH_TARGET } from '@virage/theme';

import { getCameraForBounds, type MapLayout, projectPoint } from '../../lib/map-camera.ts';
import type { MapCamera } from '../../ports/map.ts';

const PIN_SPACING_DP = TOUCH_TARGET.standard;
/** Above it a pin's spacing is about a building's width, so pins are moved apart instead of merged. */
const MAX_CLUSTER_ZOOM = 18.5;
export const UNCLUSTERED_ZOOM = 19;
/** The golden angle, which fills a spiral evenly. */
const SPIRAL_STEP_DEG = 137.5;

export interface PinCluster<Place extends Point> {
  point: Point;
  places: [Place, ...Place[]];
}

/** The distance on the screen, which a rotation of the map does not change. */
function getDistanceDp(first: Point, second: Point, zoom: number): number {
  const start = projectPoint(first, zoom);
  const end = projectPoint(second, zoom);
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns `origin`, or else the first point of a spiral around it that `isFree` accepts. */
function findFreePoint(origin: Point, zoom: number, isFree: (point: Point) => boolean): Point {
  const spacingM = PIN_SPACING_DP / getDistanceDp(origin, movePoint(origin, 0, 1), zoom);
  let point = origin;
  for (let step = 1; !isFree(point); step++)
    point = movePoint(origin, step * SPIRAL_STEP_DEG, (spacingM * Math.sqrt(step)) / 3);
  return point;
}

/**
 * Returns pins that are a touch target apart at `zoom`. A place that would overlap an earlier pin joins
 * it, and one that would overlap a point of `obstacles` is left out.
 */
export function clusterPins<Place extends Point>(
  places: Place[],
  zoom: number,
  obstacles: Point[] = [],
): PinCluster<Place>[] {
  const clusters: PinCluster<Place>[] = [];
  const isOverlapping = (first: Point, second: Point) =>
    getDistanceDp(first, second, zoom) < PIN_SPACING_DP;
  const findCluster = (point: Point) => clusters.find((other) => isOverlapping(other.point, point));
  const isObstructed = (point: Point) => obstacles.some((other) => isOverlapping(other, point));
  const isFree = (point: Point) => !findCluster(point) && !isObstructed(point);

  for (const place of places) {
    const point = zoom > MAX_CLUSTER_ZOOM ? findFreePoint(place, zoom, isFree) : place;
    if (isFree(point)) clusters.push({ point, places: [place] });
    else findCluster(point)?.places.push(place);
  }
  return clusters;
}

/** Returns a camera that shows the `places` of one cluster as at least two pins. */
export function getExpansionCamera(places: Point[], layout: MapLayout): MapCamera {
  const camera = getCameraForBounds(getBoundingBox(places.map(toCoordinate)), layout);
  const isSplit = clusterPins(places, camera.zoom).length > 1;
  return isSplit ? camera : { ...camera, zoom: UNCLUSTERED_ZOOM };
}
