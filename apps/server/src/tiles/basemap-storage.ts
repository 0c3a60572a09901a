import { join } from 'node:path';

import type { Dataset } from '../datasets/dataset.ts';

/**
 * Holds gzipped tiles by `getTileId`. Where a sea or forest fills a tile, `descendant_content` is
 * the content of all its descendants that have no row, which saves millions of identical rows.
 */
export const TILE_TABLE = 'basemap_tiles';

export function getMetadataPath(dataset: Dataset): string {
  return join(dataset.directory, 'basemap.json');
}
