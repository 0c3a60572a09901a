import { MAX_TILE_ZOOM } from '@virage/contracts';

import { getSignedArea, isInsideRing, isInsideRings } from '../../map-import/geometry/rings.ts';
import {
  type Box,
  getBoxCenter,
  getTileBox,
  listChildTiles,
  type Position,
  type Tile,
} from '../tile-grid.ts';
import { joinLines } from './join-lines.ts';
import { clipLines } from './slice-feature.ts';

/** A larger tile could hold both an island and land whose own coast is not in the extract. */
export const SEA_TILE_ZOOM = 7;

/**
 * OpenStreetMap has no sea polygons, only coastlines with the water on their right. This closes
 * them along tile borders. An extract's coastline stops at its edge, so a tile that holds such an
 * end is subdivided: an incomplete coastline omits some sea, and never marks inland tiles as water.
 */
export function* generateSeaPolygons(
  coastlines: Position[][],
  tile: Tile,
): Generator<Position[][]> {
  const box = getTileBox(tile);
  const lines = joinLines(clipLines(coastlines, box));
  if (lines.length === 0) return;
  const hasDanglingEnd = lines.some(
    (line) =>
      !isClosed(line) &&
      [line[0]!, line.at(-1)!].some((end) => locateOnBorder(end, box).distance > 0),
  );
  if (!hasDanglingEnd) {
    yield* closeCoastlines(lines, box);
    return;
  }

  // Near a dangling end, the coastline is taken to continue straight to the nearest border.
  const polygons = tile.zoom >= MAX_TILE_ZOOM - 2 ? closeCoastlines(lines, box) : [];
  if (tile.zoom === MAX_TILE_ZOOM) yield* polygons;
  for (const child of listChildTiles(tile)) {
    const childBox = getTileBox(child);
    const corners = listCorners(childBox);
    const center = getBoxCenter(childBox);
    if (clipLines(lines, childBox).length > 0) yield* generateSeaPolygons(lines, child);
    else if (isInsideRings(center, polygons.flat())) {
      yield [[...corners, corners[0]!]];
    }
  }
}

/** With y pointing south, a ring around water runs clockwise and has a positive area. */
function closeCoastlines(lines: Position[][], box: Box): Position[][][] {
  const corners = listCorners(box);
  const closedLines = lines.filter(isClosed);
  const islands = closedLines.filter((ring) => getSignedArea(ring) < 0);
  const outerRings = closedLines.filter((ring) => getSignedArea(ring) > 0);
  const crossings = lines
    .filter((line) => !isClosed(line))
    .map((line) => ({
      line,
      entryOffset: locateOnBorder(line[0]!, box).offset,
      exitOffset: locateOnBorder(line.at(-1)!, box).offset,
    }))
    .sort((first, second) => first.entryOffset - second.entryOffset);

  const unusedCrossings = new Set(crossings);
  for (let crossing of unusedCrossings) {
    const parts: Position[][] = [];
    while (unusedCrossings.delete(crossing)) {
      const { line, entryOffset, exitOffset } = crossing;
      parts.push([getBorderPosition(entryOffset, corners)], line, [
        getBorderPosition(exitOffset, corners),
      ]);
      crossing = crossings.find((next) => next.entryOffset >= exitOffset) ?? crossings[0]!;
      const nextOffset = crossing.entryOffset + (crossing.entryOffset < exitOffset ? 4 : 0);
      for (let offset = Math.ceil(exitOffset); offset < nextOffset; offset++) {
        parts.push([corners[offset % 4]!]);
      }
    }
    outerRings.push([...parts, parts[0]!].flat());
  }
  if (outerRings.length === 0 && islands.length > 0) outerRings.push([...corners, corners[0]!]);

  const polygons = outerRings.map((ring) => [ring]);
  for (const island of islands)
    polygons.find(([ring]) => isInsideRing(island[0]!, ring!))?.push(island);
  return polygons;
}

function isClosed(line: Position[]): boolean {
  return line[0]![0] === line.at(-1)![0] && line[0]![1] === line.at(-1)![1];
}

/** Clockwise from the north-west. */
function listCorners([minX, minY, maxX, maxY]: Box): Position[] {
  return [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ];
}

/** Finds the nearest point of the border. Its `offset` runs from 0 to 4, and is whole at a corner. */
function locateOnBorder(
  [x, y]: Position,
  [minX, minY, maxX, maxY]: Box,
): { distance: number; offset: number } {
  const distances = [y - minY, maxX - x, maxY - y, x - minX];
  const distance = Math.min(...distances);
  const sideIndex = distances.indexOf(distance);
  return { distance, offset: sideIndex + distances.at(sideIndex - 1)! / (maxX - minX) };
}

function getBorderPosition(offset: number, corners: Position[]): Position {
  const [fromX, fromY] = corners[Math.floor(offset) % 4]!;
  const [toX, toY] = corners[Math.floor(offset + 1) % 4]!;
  return [fromX + (toX - fromX) * (offset % 1), fromY + (toY - fromY) * (offset % 1)];
}
