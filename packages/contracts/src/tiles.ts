import { z } from 'zod';

import { pointSchema } from './geometry.ts';

/** Mapbox Vector Tiles. A client draws higher zoom levels from the tiles of `MAX_TILE_ZOOM`. */
export const TILE_PATH_TEMPLATE = '/tiles/{z}/{x}/{y}.mvt';
export const MAX_TILE_ZOOM = 14;

/** Named features have `name`, and `name:<language>` where that differs. */
export type TileLayerName =
  'parks' | 'water' | 'waterways' | 'buildings' | 'roads' | 'house_numbers' | 'pois' | 'places';

/** The `class` property in the `roads` layer. */
export type TileRoadClass =
  'motorway' | 'primary' | 'secondary' | 'link' | 'minor' | 'service' | 'path' | 'rail' | 'ferry';

/** The `class` property in the `places` layer. */
export type TilePlaceClass = 'city' | 'town' | 'village' | 'district' | 'landmark';

/** `GET /tiles/metadata`. `center` is the middle of the most detailed tile: a view to open a map on. */
export const tileMetadataSchema = z.object({ datasetId: z.string(), center: pointSchema });
export type TileMetadata = z.infer<typeof tileMetadataSchema>;
