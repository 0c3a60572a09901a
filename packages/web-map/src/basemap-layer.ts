import type { TileLayerName, TilePlaceClass, TileRoadClass } from '@virage/contracts';
import type { ExpressionSpecification } from 'maplibre-gl';

export const BASEMAP_SOURCE_ID = 'basemap';

export function selectTileLayer(name: TileLayerName) {
  return { source: BASEMAP_SOURCE_ID, 'source-layer': name };
}

export function matchClasses(
  ...classes: (TileRoadClass | TilePlaceClass)[]
): ExpressionSpecification {
  return ['in', ['get', 'class'], ['literal', classes]];
}

/** Grows faster at high zoom levels, where a line approaches its true width. */
export function interpolateByZoom(valuesByZoom: Record<number, number>): ExpressionSpecification {
  const stops = Object.entries(valuesByZoom).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops];
}
