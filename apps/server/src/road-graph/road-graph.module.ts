import { Module } from '@nestjs/common';

import { RoadGraphService } from './road-graph.service.ts';

@Module({ providers: [RoadGraphService], exports: [RoadGraphService] })
export class RoadGraphModule {}
