import { Module } from '@nestjs/common';

import { DangerZonesModule } from '../danger-zones/danger-zones.module.ts';
import { IncidentsModule } from '../incidents/incidents.module.ts';
import { RoadGraphModule } from '../road-graph/road-graph.module.ts';
import { RoadAheadController } from './road-ahead.controller.ts';
import { RoadAheadService } from './road-ahead.service.ts';

@Module({
  imports: [DangerZonesModule, IncidentsModule, RoadGraphModule],
  controllers: [RoadAheadController],
  providers: [RoadAheadService],
})
export class RoadAheadModule {}
