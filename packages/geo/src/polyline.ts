import type { Coordinate, Point, Polyline } from '@virage/contracts';

import {
  getBearingDeg,
  getDistanceM,
  interpolatePoint,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  toCoordinate,
  toPoint,
} from './point.ts';

/** A polyline of two points or more, with the distance from its start to each point. */
export interface MeasuredPolyline {
  polyline: readonly Coordinate[];
  offsetsM: Float64Array;
  lengthM: number;
}

interface SegmentProjection {
  /** 0 at the segment's start and 1 at its end. */
  fraction: number;
  /** From the projected point to the segment. */
  distanceM: number;
}

export interface PolylinePosition {
  point: Point;
  /** The position lies between points `segmentIndex` and `segmentIndex + 1`. */
  segmentIndex: number;
  offsetM: number;
  bearingDeg: number;
}

interface PolylineProjection extends PolylinePosition {
  /** From the projected point to the polyline. */
  distanceM: number;
}

export function getCumulativeDistancesM(polyline: readonly Coordinate[]): Float64Array {
  const offsetsM = new Float64Array(polyline.length);
  for (let index = 1; index < polyline.length; index++) {
    offsetsM[index] =
      offsetsM[index - 1]! + getDistanceM(toPoint(polyline[index - 1]!), toPoint(polyline[index]!));
  }
  return offsetsM;
}

export function measurePolyline(polyline: readonly Coordinate[]): MeasuredPolyline {
  const offsetsM = getCumulativeDistancesM(polyline);
  return { polyline, offsetsM, lengthM: offsetsM[offsetsM.length - 1] ?? 0 };
}

/** Projects on a plane that is tangent at `point`, so it is accurate for nearby segments only. */
export function projectOntoSegment(
  point: Point,
  start: Coordinate,
  end: Coordinate,
): SegmentProjection {
  const lngScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const startX = (start[1] - point.lng) * lngScale;
  const startY = start[0] - point.lat;
  const deltaX = (end[1] - start[1]) * lngScale;
  const deltaY = end[0] - start[0];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const fraction =
    squaredLength === 0
      ? 0
      : Math.min(1, Math.max(0, -(startX * deltaX + startY * deltaY) / squaredLength));
  const nearestX = startX + fraction * deltaX;
  const nearestY = startY + fraction * deltaY;
  return {
    fraction,
    distanceM: Math.sqrt(nearestX * nearestX + nearestY * nearestY) * METERS_PER_DEGREE,
  };
}

/** Returns the segment that contains `offsetM`; the first or last one for an offset out of range. */
export function findSegmentIndex({ offsetsM }: MeasuredPolyline, offsetM: number): number {
  let low = 0;
  let high = offsetsM.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (offsetsM[middle]! <= offsetM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function getPositionOnSegment(
  { polyline, offsetsM }: MeasuredPolyline,
  segmentIndex: number,
  fraction: number,
): PolylinePosition {
  const start = toPoint(polyline[segmentIndex]!);
  const end = toPoint(polyline[segmentIndex + 1]!);
  const startOffsetM = offsetsM[segmentIndex]!;
  return {
    point: interpolatePoint(start, end, fraction),
    segmentIndex,
    offsetM: startOffsetM + (offsetsM[segmentIndex + 1]! - startOffsetM) * fraction,
    bearingDeg: getBearingDeg(start, end),
  };
}

/** `offsetM` is clamped to the polyline. */
export function getPositionAtOffset(line: MeasuredPolyline, offsetM: number): PolylinePosition {
  const segmentIndex = findSegmentIndex(line, offsetM);
  const startOffsetM = line.offsetsM[segmentIndex]!;
  const segmentLengthM = line.offsetsM[segmentIndex + 1]! - startOffsetM;
  const fraction = segmentLengthM === 0 ? 0 : (offsetM - startOffsetM) / segmentLengthM;
  return getPositionOnSegment(line, segmentIndex, Math.min(1, Math.max(0, fraction)));
}

/** Returns the nearest position on the segments that overlap `fromOffsetM` to `toOffsetM`. */
export function projectOntoPolyline(
  line: MeasuredPolyline,
  point: Point,
  fromOffsetM = 0,
  toOffsetM = line.lengthM,
): PolylineProjection {
  const firstIndex = findSegmentIndex(line, fromOffsetM);
  const lastIndex = findSegmentIndex(line, toOffsetM);
  let nearestIndex = firstIndex;
  let nearest: SegmentProjection = { fraction: 0, distanceM: Infinity };
  for (let index = firstIndex; index <= lastIndex; index++) {
    const projection = projectOntoSegment(point, line.polyline[index]!, line.polyline[index + 1]!);
    if (projection.distanceM < nearest.distanceM) {
      nearest = projection;
      nearestIndex = index;
    }
  }
  const position = getPositionOnSegment(line, nearestIndex, nearest.fraction);
  // With a leading spread, V8 would create a new hidden class for every result.
  return {
    point: position.point,
    segmentIndex: nearestIndex,
    offsetM: position.offsetM,
    bearingDeg: position.bearingDeg,
    distanceM: nearest.distanceM,
  };
}

/** Returns the part between two offsets, with interpolated end points. */
export function slicePolyline(
  line: MeasuredPolyline,
  fromOffsetM: number,
  toOffsetM: number,
): Polyline {
  const from = getPositionAtOffset(line, fromOffsetM);
  const to = getPositionAtOffset(line, toOffsetM);
  return [
    toCoordinate(from.point),
    ...line.polyline.slice(from.segmentIndex + 1, to.segmentIndex + 1),
    toCoordinate(to.point),
  ];
}
