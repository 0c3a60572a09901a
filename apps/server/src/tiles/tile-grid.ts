import { type Coordinate, MAX_TILE_ZOOM } from '@virage/contracts';
import { RADIANS_PER_DEGREE } from '@virage/geo';
import { clamp } from 'es-toolkit';

/** The side of a tile in its own units. At the highest zoom level, a unit is at most 30 cm. */
export const TILE_EXTENT = 8192;
export const TILE_SIZE_PX = 512;

const MAX_MERCATOR_LAT = 85.05;
const ZOOM_ID_COUNT = 16;

export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

/** In Web Mercator, from `[0, 0]` in the north-west to `[1, 1]`, or in the units of one tile. */
export type Position = [x: number, y: number];

export type Box = [minX: number, minY: number, maxX: number, maxY: number];

export function projectCoordinate([lat, lng]: Coordinate): Position {
  const clampedLat = clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT);
  return [
    0.5 + lng / 360,
    0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  ];
}

export function unprojectPosition([x, y]: Position): Coordinate {
  return [Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE, (x - 0.5) * 360];
}

export function getPathsBox(paths: Position[][]): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const path of paths) {
    for (const [x, y] of path) {
      if (x < box[0]) box[0] = x;
      if (y < box[1]) box[1] = y;
      if (x > box[2]) box[2] = x;
      if (y > box[3]) box[3] = y;
    }
  }
  return box;
}

export function getBoxCenter([minX, minY, maxX, maxY]: Box): Position {
  return [(minX + maxX) / 2, (minY + maxY) / 2];
}

export function getTileBox({ zoom, x, y }: Tile, marginPx = 0): Box {
  const margin = marginPx / TILE_SIZE_PX;
  const scale = 1 << zoom;
  return [
    (x - margin) / scale,
    (y - margin) / scale,
    (x + 1 + margin) / scale,
    (y + 1 + margin) / scale,
  ];
}

export function listTilesInBox(box: Box, zoom: number, marginPx = 0): Tile[] {
  const scale = 1 << zoom;
  const [minX, minY, maxX, maxY] = box.map((value, index) => {
    const margin = (index < 2 ? -marginPx : marginPx) / TILE_SIZE_PX;
    return clamp(Math.floor(value * scale + margin), 0, scale - 1);
  }) as Box;
  const tiles: Tile[] = [];
  for (let x = minX; x <= maxX; x++) {
    for (let y = minY; y <= maxY; y++) tiles.push({ zoom, x, y });
  }
  return tiles;
}

export function listChildTiles({ zoom, x, y }: Tile): Tile[] {
  if (zoom === MAX_TILE_ZOOM) return [];
  return [0, 1, 2, 3].map((index) => ({
    zoom: zoom + 1,
    x: 2 * x + (index & 1),
    y: 2 * y + (index >> 1),
  }));
}

/** A 32-bit id in depth-first order: the ids of a tile's descendants directly follow its own. */
export function getTileId({ zoom, x, y }: Tile): number {
  let mortonCode = 0;
  for (let bit = 0; bit < zoom; bit++) {
    mortonCode |= (((x >> bit) & 1) | (((y >> bit) & 1) << 1)) << (2 * bit);
  }
  return (mortonCode << (2 * (MAX_TILE_ZOOM - zoom))) * ZOOM_ID_COUNT + zoom;
}

export function parseTileId(id: number): Tile {
  const tile = { zoom: id % ZOOM_ID_COUNT, x: 0, y: 0 };
  const mortonCode = (id / ZOOM_ID_COUNT) >> (2 * (MAX_TILE_ZOOM - tile.zoom));
  for (let bit = 0; bit < tile.zoom; bit++) {
    tile.x |= ((mortonCode >> (2 * bit)) & 1) << bit;
    tile.y |= ((mortonCode >> (2 * bit + 1)) & 1) << bit;
  }
  return tile;
}

/** Returns the ids of `tile` and of every tile that contains it. */
export function listAncestorIds({ zoom, x, y }: Tile): number[] {
  return Array.from({ length: zoom + 1 }, (_, depth) =>
    getTileId({ zoom: zoom - depth, x: x >> depth, y: y >> depth }),
  );
}
