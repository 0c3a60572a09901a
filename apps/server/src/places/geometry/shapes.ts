import polylineCodec from '@mapbox/polyline';
import type { BoundingBox, Point, Polyline } from '@virage/contracts';
import { getBoundingBox, interpolatePoint, projectOntoSegment, toPoint } from '@virage/geo';
import { maxBy, meanBy, round } from 'es-toolkit';

import { isInsideRings } from '../../map-import/geometry/rings.ts';

const ENCODING_PRECISION = 6;

/** Encodes lines or rings as text, to about 10 cm. */
export function encodeLines(lines: Polyline[]): string {
  return lines.map((line) => polylineCodec.encode(line, ENCODING_PRECISION)).join(' ');
}

function decodeLines(text: string): Polyline[] {
  return text.split(' ').map((line) => polylineCodec.decode(line, ENCODING_PRECISION));
}

/** The default is the precision of OpenStreetMap, about 1 cm. */
export function roundPoint({ lat, lng }: Point, decimalCount = 7): Point {
  return { lat: round(lat, decimalCount), lng: round(lng, decimalCount) };
}

/** Returns the nearest point on any of `lines`. */
export function projectOntoLines(
  point: Point,
  lines: Polyline[],
): { point: Point; distanceM: number } {
  let nearest = { point, distanceM: Infinity };
  for (const line of lines) {
    for (let index = 1; index < line.length; index++) {
      const start = line[index - 1]!;
      const end = line[index]!;
      const { fraction, distanceM } = projectOntoSegment(point, start, end);
      if (distanceM >= nearest.distanceM) continue;
      nearest = { point: interpolatePoint(toPoint(start), toPoint(end), fraction), distanceM };
    }
  }
  return nearest;
}

/** Applies the even-odd rule to a ray toward the north. Parts that the ray misses may be left out. */
export function isPointInRings({ lat, lng }: Point, rings: Polyline[]): boolean {
  return isInsideRings([lat, lng], rings);
}

/** Returns 0 inside the area. */
export function getDistanceToAreaM(shape: DecodedShape, point: Point): number {
  return isPointInRings(point, shape.lines) ? 0 : getDistanceToLinesM(shape, point);
}

/** Returns the mean of the longest ring's corners, moved onto the outline if it falls outside. */
export function getInteriorPoint(rings: Polyline[]): Point {
  const corners = maxBy(rings, (ring) => ring.length)!.slice(1);
  const center = { lat: meanBy(corners, ([lat]) => lat), lng: meanBy(corners, ([, lng]) => lng) };
  return roundPoint(isPointInRings(center, rings) ? center : projectOntoLines(center, rings).point);
}

/** A record's `shape`, decoded. */
export interface DecodedShape {
  lines: Polyline[];
  box: BoundingBox;
}

export function decodeShape<Item extends { shape: string }>(item: Item): Item & DecodedShape {
  const lines = decodeLines(item.shape);
  return { lines, box: getBoundingBox(lines.length > 1 ? lines.flat() : lines[0]!), ...item };
}

export function getDistanceToLinesM({ lines }: DecodedShape, point: Point): number {
  return projectOntoLines(point, lines).distanceM;
}
