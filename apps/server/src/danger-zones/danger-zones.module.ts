import { Module } from '@nestjs/common';

import { RoadGraphModule } from '../road-graph/road-graph.module.ts';
import { DangerZoneService } from './danger-zone.service.ts';

@Module({
  imports: [RoadGraphModule],
  providers: [DangerZoneService],
  exports: [DangerZoneService],
})
export class DangerZonesModule {}
