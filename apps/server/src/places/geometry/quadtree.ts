import type { BoundingBox, Point } from '@virage/contracts';
import { clamp } from 'es-toolkit';

function getColumn(lng: number, level: number): number {
  return clamp(Math.floor(((lng + 180) / 360) * 2 ** level), 0, 2 ** level - 1);
}

function getRow(lat: number, level: number): number {
  return getColumn(2 * lat, level);
}

function interleaveBits(column: number, row: number, level: number): number {
  let cell = 0;
  for (let bit = level - 1; bit >= 0; bit--) {
    cell = cell * 4 + ((row >> bit) & 1) * 2 + ((column >> bit) & 1);
  }
  return cell;
}

/** Returns the Morton code of the cell that holds the point, in a grid of 2^level × 2^level cells. */
export function getCell({ lat, lng }: Point, level: number): number {
  return interleaveBits(getColumn(lng, level), getRow(lat, level), level);
}

/** Covers `box` at the finest level up to `maxLevel` that needs at most `maxSideCount` cells a side. */
export function getCoveringCells(
  box: BoundingBox,
  maxLevel: number,
  maxSideCount: number,
): { level: number; cells: number[] } {
  for (let level = maxLevel; ; level--) {
    const firstColumn = getColumn(box.west, level);
    const lastColumn = getColumn(box.east, level);
    const firstRow = getRow(box.south, level);
    const lastRow = getRow(box.north, level);
    if (lastColumn - firstColumn >= maxSideCount || lastRow - firstRow >= maxSideCount) continue;
    const cells: number[] = [];
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        cells.push(interleaveBits(column, row, level));
      }
    }
    return { level, cells };
  }
}
