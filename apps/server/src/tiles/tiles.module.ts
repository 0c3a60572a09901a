import { Module } from '@nestjs/common';

import { BasemapService } from './basemap.service.ts';
import { TilesController } from './tiles.controller.ts';

@Module({ controllers: [TilesController], providers: [BasemapService], exports: [BasemapService] })
export class TilesModule {}
