import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { VectorTile } from '@mapbox/vector-tile';
import { Injectable } from '@nestjs/common';
import {
  type BoundingBox,
  type Coordinate,
  MAX_TILE_ZOOM,
  type TileMetadata,
} from '@virage/contracts';
import { doBoundingBoxesIntersect, getBoundingBox } from '@virage/geo';
import { LRUCache } from 'lru-cache';
import Pbf from 'pbf';
import { DataSource } from 'typeorm';

import type { Dataset } from '../datasets/dataset.ts';
import { type DatasetResource, DatasetService } from '../datasets/dataset.service.ts';
import { getMetadataPath, TILE_TABLE } from './basemap-storage.ts';
import {
  getTileId,
  listAncestorIds,
  listTilesInBox,
  parseTileId,
  projectCoordinate,
  type Tile,
  TILE_EXTENT,
  unprojectPosition,
} from './tile-grid.ts';

const CACHED_WATER_POINT_COUNT = 500_000;

interface WaterLine {
  coordinates: Coordinate[];
  bounds: BoundingBox;
}

interface Basemap {
  metadata: TileMetadata;
  waterLinesByTileId: LRUCache<number, WaterLine[]>;
}

@Injectable()
export class BasemapService {
  private readonly basemap: DatasetResource<Basemap>;

  constructor(
    private readonly dataSource: DataSource,
    datasets: DatasetService,
  ) {
    this.basemap = datasets.registerResource({
      openResource: async (dataset) => ({
        metadata: JSON.parse(await readFile(getMetadataPath(dataset), 'utf8')) as TileMetadata,
        waterLinesByTileId: new LRUCache<number, WaterLine[]>({
          maxSize: CACHED_WATER_POINT_COUNT,
          sizeCalculation: (lines) =>
            lines.reduce((sum, line) => sum + line.coordinates.length, 10),
          ignoreFetchAbort: true,
          fetchMethod: (tileId) => this.readWaterLines(dataset, parseTileId(tileId)),
        }),
      }),
    });
  }

  getMetadata(): TileMetadata {
    return this.basemap.getValue().metadata;
  }

  /** Returns the gzipped tile, or undefined where the map is empty. */
  async findTile(dataset: Dataset, tile: Tile): Promise<Buffer | undefined> {
    const tileId = getTileId(tile);
    const [row] = await this.dataSource.query<{ content: Buffer }[]>(
      `SELECT IF(id = ?, content, descendant_content) AS content FROM ?? FORCE INDEX (PRIMARY)
       WHERE id IN (?) AND (id = ? OR descendant_content IS NOT NULL) ORDER BY id DESC LIMIT 1`,
      [tileId, dataset.getTableName(TILE_TABLE), listAncestorIds(tile), tileId],
    );
    return row?.content;
  }

  /** Returns the shores and waterway centre lines near `bounds`, which spans a few kilometres at most. */
  async findWaterLines(bounds: BoundingBox): Promise<Coordinate[][]> {
    const { waterLinesByTileId } = this.basemap.getValue();
    const { west, south, east, north } = bounds;
    const tiles = listTilesInBox(
      [...projectCoordinate([north, west]), ...projectCoordinate([south, east])],
      MAX_TILE_ZOOM,
    );
    const lines = await Promise.all(
      tiles.map((tile) => waterLinesByTileId.forceFetch(getTileId(tile))),
    );
    return lines
      .flat()
      .filter((line) => doBoundingBoxesIntersect(line.bounds, bounds))
      .map(({ coordinates }) => coordinates);
  }

  private async readWaterLines(dataset: Dataset, tile: Tile): Promise<WaterLine[]> {
    const content = await this.findTile(dataset, tile);
    if (!content) return [];
    const { water, waterways } = new VectorTile(new Pbf(await promisify(gunzip)(content))).layers;
    const scale = 2 ** tile.zoom;
    return [water, waterways]
      .flatMap((layer) =>
        Array.from({ length: layer?.length ?? 0 }, (_, index) => layer!.feature(index)),
      )
      .flatMap((feature) => feature.loadGeometry())
      .map((path) => {
        const coordinates = path.map(({ x, y }) =>
          unprojectPosition([
            (tile.x + x / TILE_EXTENT) / scale,
            (tile.y + y / TILE_EXTENT) / scale,
          ]),
        );
        return { coordinates, bounds: getBoundingBox(coordinates) };
      });
  }
}
