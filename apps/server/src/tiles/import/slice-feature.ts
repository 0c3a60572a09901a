import { MAX_TILE_ZOOM } from '@virage/contracts';
import { clipPolygon, clipPolyline } from 'lineclip';
import simplify from 'simplify-js';

import { getSignedArea } from '../../map-import/geometry/rings.ts';
import {
  type Box,
  getPathsBox,
  getTileBox,
  listChildTiles,
  listTilesInBox,
  type Position,
  type Tile,
  TILE_EXTENT,
  TILE_SIZE_PX,
} from '../tile-grid.ts';
import {
  GEOMETRY_TYPE_BY_LAYER,
  type LayerEntry,
  LINE,
  POINT,
  POLYGON,
  type TileFragment,
} from './basemap-feature.ts';

/** Geometry continues this far beyond a tile, so that wide lines have no seams. */
const MARGIN_PX = 8;
const UNITS_PER_PX = TILE_EXTENT / TILE_SIZE_PX;
const FILLED_TILE_AREA = (TILE_EXTENT + 2 * MARGIN_PX * UNITS_PER_PX) ** 2;
const MIN_RING_AREA = 12 * UNITS_PER_PX ** 2;

/**
 * Cuts a feature into the tiles of every zoom level that shows it. `paths` holds one point, one
 * line, or a polygon's outer ring and holes. Each level clips the result of the level above, so the
 * cost per level is linear in the size of the feature.
 */
export function sliceFeature(
  entry: LayerEntry,
  paths: Position[][],
  addFragment: (tile: Tile, fragment: TileFragment) => void,
): void {
  const { layer, minZoom, properties = {}, details, detailZoom = Infinity } = entry;
  const detailedProperties = details ? Object.assign({}, properties, details) : properties;
  const type = GEOMETRY_TYPE_BY_LAYER[layer];
  const marginPx = type === POINT ? 0 : MARGIN_PX;

  function addTileFragment(tile: Tile, tilePaths: Position[][]): { isTileFilled: boolean } {
    let localPaths = tilePaths.map((path) => simplifyPath(toTileUnits(path, tile), tile.zoom));
    if (type === LINE) localPaths = localPaths.filter((path) => path.length > 1);
    if (type === POLYGON) {
      if (localPaths.length === 1 && Math.abs(getSignedArea(localPaths[0]!)) === FILLED_TILE_AREA) {
        addFragment(tile, [layer, properties, []]);
        return { isTileFilled: true };
      }
      localPaths = orientVisibleRings(localPaths, tile.zoom);
    }
    const tileProperties = tile.zoom < detailZoom ? properties : detailedProperties;
    if (localPaths.length > 0) addFragment(tile, [layer, tileProperties, localPaths]);
    return { isTileFilled: false };
  }

  function visitTile(tile: Tile, parentPaths: Position[][], parentBox: Box): void {
    const [minX, minY, maxX, maxY] = parentBox;
    const box = getTileBox(tile, marginPx);
    if (minX >= box[2] || minY >= box[3] || maxX < box[0] || maxY < box[1]) return;
    const isContained = minX >= box[0] && minY >= box[1] && maxX <= box[2] && maxY <= box[3];
    const clipPaths = type === POLYGON ? clipRings : clipLines;
    const tilePaths = isContained ? parentPaths : clipPaths(parentPaths, box);
    if (tilePaths.length === 0) return;

    if (tile.zoom >= minZoom && addTileFragment(tile, tilePaths).isTileFilled) return;
    const pathsBox = isContained ? parentBox : getPathsBox(tilePaths);
    for (const child of listChildTiles(tile)) visitTile(child, tilePaths, pathsBox);
  }

  const box = getPathsBox(paths);
  const fittingZoom = Math.floor(-Math.log2(Math.max(box[2] - box[0], box[3] - box[1])));
  for (const tile of listTilesInBox(box, Math.min(minZoom, fittingZoom), marginPx))
    visitTile(tile, paths, box);
}

/** The tiles of the highest zoom level are drawn magnified, so they keep their detail. */
export function simplifyPath(path: Position[], zoom: number): Position[] {
  if (zoom === MAX_TILE_ZOOM || path.length < 3) return path;
  const points = path.map(([x, y]) => ({ x, y }));
  return simplify(points, UNITS_PER_PX / 4).map(({ x, y }) => [x, y]);
}

export function clipLines(lines: Position[][], box: Box): Position[][] {
  return lines.flatMap((line) => clipPolyline(line, box));
}

/** Returns no rings where the box is outside the polygon or inside one of its holes. */
function clipRings(rings: Position[][], box: Box): Position[][] {
  const boxArea = (box[2] - box[0]) * (box[3] - box[1]);
  const tolerance = boxArea * 1e-9;
  const clippedRings: Position[][] = [];
  for (const [index, ring] of rings.entries()) {
    const clippedRing = clipPolygon(ring, box);
    clippedRing.push(clippedRing[0]!);
    const area = Math.abs(getSignedArea(clippedRing));
    if (index === 0 ? area < tolerance : area > boxArea - tolerance) return [];
    if (area >= tolerance) clippedRings.push(clippedRing);
  }
  return clippedRings;
}

function toTileUnits(path: Position[], { zoom, x, y }: Tile): Position[] {
  const scale = 1 << zoom;
  const positions: Position[] = [];
  let previous: Position | undefined;
  for (const position of path) {
    const localX = Math.round((position[0] * scale - x) * TILE_EXTENT);
    const localY = Math.round((position[1] * scale - y) * TILE_EXTENT);
    if (localX !== previous?.[0] || localY !== previous[1])
      positions.push((previous = [localX, localY]));
  }
  return positions;
}

/** In a vector tile, an outer ring has a positive area and a hole a negative one. */
function orientVisibleRings(rings: Position[][], zoom: number): Position[][] {
  const visibleRings: Position[][] = [];
  for (const [index, ring] of rings.entries()) {
    const area = getSignedArea(ring);
    if (Math.abs(area) >= (zoom === MAX_TILE_ZOOM ? 1 : MIN_RING_AREA)) {
      visibleRings.push(area > 0 === (index === 0) ? ring : ring.reverse());
    } else if (index === 0) {
      return [];
    }
  }
  return visibleRings;
}
