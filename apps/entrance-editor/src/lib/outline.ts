import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Building, Point } from '@virage/contracts';
import {
  getPositionAtOffset,
  getPositionOnSegment,
  measurePolyline,
  movePoint,
  projectOntoPolyline,
  toCoordinate,
} from '@virage/geo';

/** Addresses are often mapped on the wall itself. */
export const WALL_TOLERANCE_M = 1.5;

/** Returns the nearest position on a building's walls, with the ring that it lies on. */
export function projectOntoOutline({ outline }: Building, point: Point) {
  return outline
    .map(measurePolyline)
    .map((ring) => ({ ring, ...projectOntoPolyline(ring, point) }))
    .reduce((nearest, projection) =>
      projection.distanceM < nearest.distanceM ? projection : nearest,
    );
}

/** Returns the building that contains `point`, or else one whose wall is within `toleranceM` of it. */
export function findBuildingAt(
  buildings: Building[],
  point: Point,
  toleranceM = 0,
): Building | undefined {
  const container = buildings.find(({ outline }) =>
    booleanPointInPolygon(toCoordinate(point), { type: 'Polygon', coordinates: outline }),
  );
  if (container || toleranceM === 0) return container;
  return buildings.find((building) => projectOntoOutline(building, point).distanceM <= toleranceM);
}

/** Returns a point just inside the first wall. The centre of a building can lie in its courtyard. */
export function getInteriorPoint(building: Building): Point {
  const { point, bearingDeg } = getPositionOnSegment(measurePolyline(building.outline[0]!), 0, 0.5);
  const rightPoint = movePoint(point, bearingDeg + 90, 0.5);
  return findBuildingAt([building], rightPoint)
    ? rightPoint
    : movePoint(point, bearingDeg - 90, 0.5);
}

/** Follows the wall around its corners, backward for a negative `distanceM`. */
export function moveAlongOutline(building: Building, point: Point, distanceM: number): Point {
  const { ring, offsetM } = projectOntoOutline(building, point);
  return getPositionAtOffset(ring, (offsetM + distanceM + ring.lengthM) % ring.lengthM).point;
}
