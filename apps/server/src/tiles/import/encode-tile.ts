import { gzipSync } from 'node:zlib';

import { type Feature, fromGeojsonVt } from '@maplibre/vt-pbf';

import { type Position, TILE_EXTENT } from '../tile-grid.ts';
import { GEOMETRY_TYPE_BY_LAYER, LINE, POINT, type TileFragment } from './basemap-feature.ts';
import { joinLines } from './join-lines.ts';
import { simplifyPath } from './slice-feature.ts';

const FILLING_RING: Position[] = [
  [-1, -1],
  [TILE_EXTENT + 1, -1],
  [TILE_EXTENT + 1, TILE_EXTENT + 1],
  [-1, TILE_EXTENT + 1],
  [-1, -1],
];

/**
 * Returns a gzipped vector tile. Fragments with equal properties become one feature, which keeps
 * low zoom levels small and gives a street's label the whole street to follow.
 */
export function encodeTile(fragments: TileFragment[], zoom: number): Buffer {
  const mergedFragments = new Map<string, TileFragment>();
  for (const [layer, properties, paths] of fragments) {
    const key = layer + JSON.stringify(properties);
    if (!mergedFragments.has(key)) mergedFragments.set(key, [layer, properties, []]);
    mergedFragments.get(key)![2].push(...(paths.length > 0 ? paths : [FILLING_RING]));
  }

  const layers: Record<string, { features: Feature[] }> = {};
  for (const [layer, tags, paths] of mergedFragments.values()) {
    const type = GEOMETRY_TYPE_BY_LAYER[layer];
    const geometry =
      type === LINE ? joinLines(paths).map((line) => simplifyPath(line, zoom)) : paths;
    (layers[layer] ??= { features: [] }).features.push(
      type === POINT ? { type, tags, geometry: geometry.flat() } : { type, tags, geometry },
    );
  }
  return gzipSync(fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT }));
}
