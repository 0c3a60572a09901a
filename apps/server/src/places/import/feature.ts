import type { BoundingBox, Point, Polyline } from '@virage/contracts';
import { getBoundingBox, getPositionAtOffset, measurePolyline, slicePolyline } from '@virage/geo';

import type { MapFeature, OsmTags, OsmType } from '../../map-import/map-importer.ts';
import { getPointBox } from '../geometry/box-index.ts';
import { getInteriorPoint, roundPoint } from '../geometry/shapes.ts';

/** A node, a line or an area, whichever OpenStreetMap type it has. */
export interface Feature {
  /** Such as `w123`. */
  id: string;
  tags: OsmTags;
  /** On the line, or inside the area. */
  point: Point;
  box: BoundingBox;
  /** Of a way, open or closed. */
  line?: Polyline;
  /** Of a closed way or a multipolygon. */
  rings?: Polyline[];
}

export function formatOsmId({ type, id }: { type: OsmType; id: number }): string {
  return `${type[0]}${id}`;
}

export function getMidpoint(line: Polyline): Point {
  const measuredLine = measurePolyline(line);
  return roundPoint(getPositionAtOffset(measuredLine, measuredLine.lengthM / 2).point);
}

/** Returns undefined for a relation without a complete ring. */
export function toFeature(element: MapFeature): Feature | undefined {
  const id = formatOsmId(element);
  const { tags } = element;
  if (element.type === 'node') {
    return { id, tags, point: roundPoint(element), box: getPointBox(element) };
  }
  if (element.type === 'way') {
    const line = element.coordinates;
    const rings = element.isClosed ? [line] : undefined;
    const point = rings ? getInteriorPoint(rings) : getMidpoint(line);
    return { id, tags, point, box: getBoundingBox(line), line, rings };
  }
  const rings = element.polygons.flat();
  if (rings.length === 0) return undefined;
  return { id, tags, point: getInteriorPoint(rings), box: getBoundingBox(rings.flat()), rings };
}

/** Cuts a way into equal pieces. The first has the way's id, and the others a suffix. */
export function splitLine(
  wayId: string,
  line: Polyline,
  maxLengthM: number,
): { id: string; line: Polyline }[] {
  const measuredLine = measurePolyline(line);
  const pieceCount = Math.ceil(measuredLine.lengthM / maxLengthM);
  const lengthM = measuredLine.lengthM / pieceCount;
  return Array.from({ length: pieceCount }, (_, index) => ({
    id: index === 0 ? wayId : `${wayId}-${index}`,
    line: slicePolyline(measuredLine, index * lengthM, (index + 1) * lengthM),
  }));
}
