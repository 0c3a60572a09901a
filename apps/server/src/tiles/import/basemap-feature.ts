import type { TileLayerName } from '@virage/contracts';

import type { Position } from '../tile-grid.ts';

/** The codes of the vector tile format. */
export const POINT = 1;
export const LINE = 2;
export const POLYGON = 3;

export const GEOMETRY_TYPE_BY_LAYER: Record<
  TileLayerName,
  typeof POINT | typeof LINE | typeof POLYGON
> = {
  parks: POLYGON,
  water: POLYGON,
  waterways: LINE,
  buildings: POLYGON,
  roads: LINE,
  house_numbers: POINT,
  pois: POINT,
  places: POINT,
};

export type TileProperties = Record<string, string | number | boolean>;

/** How a map feature appears in one layer. */
export interface LayerEntry {
  layer: TileLayerName;
  minZoom: number;
  properties?: TileProperties;
  /** Added from `detailZoom` on. Below it, the lines of different streets merge. */
  details?: TileProperties;
  detailZoom?: number;
}

/**
 * The part of a feature in one tile, in that tile's units. An area that fills the tile, and
 * therefore its descendants, has no paths.
 */
export type TileFragment = [layer: TileLayerName, properties: TileProperties, paths: Position[][]];
