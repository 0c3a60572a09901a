import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { Controller, Get, Param, Req, Res } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import {
  MAX_TILE_ZOOM,
  numberParameterSchema,
  type TileMetadata,
  tileMetadataSchema,
} from '@virage/contracts';
import type { Request, Response } from 'express';
import { z } from 'zod';

import { Public } from '../common/public.decorator.ts';
import { DatasetService } from '../datasets/dataset.service.ts';
import { IpRateLimit } from '../rate-limit/ip-rate-limit.guard.ts';
import { BasemapService } from './basemap.service.ts';
import type { Tile } from './tile-grid.ts';

const TILE_CONTENT_TYPE = 'application/vnd.mapbox-vector-tile';

/** A map update shows within minutes, and a stale tile is better than none. */
const TILE_CACHE_CONTROL =
  'public, max-age=600, stale-while-revalidate=3600, stale-if-error=604800';

const indexSchema = numberParameterSchema.pipe(z.int().min(0));
const tileSchema = z
  .object({ zoom: indexSchema.pipe(z.int().max(MAX_TILE_ZOOM)), x: indexSchema, y: indexSchema })
  .refine(({ zoom, x, y }) => Math.max(x, y) < 2 ** zoom, 'expected x and y below 2^zoom');

@Controller('tiles')
export class TilesController {
  constructor(
    private readonly basemap: BasemapService,
    private readonly datasets: DatasetService,
  ) {}

  @Get('metadata')
  @Public()
  @ApiOkResponse({ standardSchema: tileMetadataSchema })
  getMetadata(): TileMetadata {
    return this.basemap.getMetadata();
  }

  @Get(':zoom/:x/:y.mvt')
  @Public()
  @IpRateLimit({ maxCount: 12_000, windowS: 60 })
  @ApiProduces(TILE_CONTENT_TYPE)
  @ApiOkResponse({ description: 'A Mapbox Vector Tile.' })
  @ApiNoContentResponse({ description: 'The map is empty in this tile.' })
  async getTile(
    @Param({ schema: tileSchema }) tile: Tile,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const dataset = this.datasets.getActiveDataset();
    response
      .set({ ETag: `W/"${dataset.id}"`, 'Cache-Control': TILE_CACHE_CONTROL })
      .vary('Accept-Encoding');
    if (request.fresh) return void response.status(304).end();
    const content = await this.basemap.findTile(dataset, tile);
    if (!content) return void response.status(204).end();
    response.type(TILE_CONTENT_TYPE);
    if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(content);
    else response.send(await promisify(gunzip)(content));
  }
}
