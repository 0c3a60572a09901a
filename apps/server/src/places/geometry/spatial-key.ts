import type { BoundingBox, Point } from '@virage/contracts';

import { getCell, getCoveringCells } from './quadtree.ts';

/** Cells of about 100 m. */
const KEY_LEVEL = 18;

/**
 * A shape is keyed by its size class and the cell of its centre. A query widens its box by each
 * class's half-size, so that a few airport terminals do not widen the search for every house.
 */
const MAX_HALF_SIZES_DEG = [0.001, 0.01, 0.1];

export const SHAPE_COLUMNS = ['spatial_key', 'west', 'south', 'east', 'north'];

export function getBoxCenter({ west, south, east, north }: BoundingBox): Point {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function getPointKey(point: Point): number {
  return getCell(point, KEY_LEVEL);
}

/** Returns the values of `SHAPE_COLUMNS` for a shape with these bounds. */
export function getShapeColumnValues(box: BoundingBox): number[] {
  const { west, south, east, north } = box;
  const halfSizeDeg = Math.max(east - west, north - south) / 2;
  const sizeClass = MAX_HALF_SIZES_DEG.slice(0, -1).filter((max) => halfSizeDeg > max).length;
  return [sizeClass * 4 ** KEY_LEVEL + getPointKey(getBoxCenter(box)), west, south, east, north];
}

function listKeyRanges(box: BoundingBox, sizeClass: number): string[] {
  const { level, cells } = getCoveringCells(box, KEY_LEVEL, 3);
  const keyCount = 4 ** (KEY_LEVEL - level);
  return cells.map((cell) => {
    const firstKey = sizeClass * 4 ** KEY_LEVEL + cell * keyCount;
    return `spatial_key BETWEEN ${firstKey} AND ${firstKey + keyCount - 1}`;
  });
}

/** Returns an SQL condition on `spatial_key`, `lat` and `lng` that selects the points in `box`. */
export function createPointCondition(box: BoundingBox): string {
  return `(${listKeyRanges(box, 0).join(' OR ')})
    AND lat BETWEEN ${box.south} AND ${box.north} AND lng BETWEEN ${box.west} AND ${box.east}`;
}

/** Returns an SQL condition on `SHAPE_COLUMNS` that selects the shapes whose bounds meet `box`. */
export function createShapeCondition({ west, south, east, north }: BoundingBox): string {
  const ranges = MAX_HALF_SIZES_DEG.flatMap((margin, sizeClass) =>
    listKeyRanges(
      { west: west - margin, south: south - margin, east: east + margin, north: north + margin },
      sizeClass,
    ),
  );
  return `(${ranges.join(' OR ')})
    AND west <= ${east} AND east >= ${west} AND south <= ${north} AND north >= ${south}`;
}
