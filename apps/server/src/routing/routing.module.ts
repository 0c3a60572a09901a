import { Module } from '@nestjs/common';

import { DangerZonesModule } from '../danger-zones/danger-zones.module.ts';
import { EntrancesModule } from '../entrances/entrances.module.ts';
import { IncidentsModule } from '../incidents/incidents.module.ts';
import { RoadGraphModule } from '../road-graph/road-graph.module.ts';
import { TilesModule } from '../tiles/tiles.module.ts';
import { TrafficModule } from '../traffic/traffic.module.ts';
import { CountryBorders } from './country-borders.ts';
import { RouteAssembler } from './route-assembler.ts';
import { RoutingController } from './routing.controller.ts';
import { RoutingService } from './routing.service.ts';
import { TargetResolver } from './target-resolver.ts';

@Module({
  imports: [
    RoadGraphModule,
    TrafficModule,
    IncidentsModule,
    DangerZonesModule,
    EntrancesModule,
    TilesModule,
  ],
  controllers: [RoutingController],
  providers: [RoutingService, RouteAssembler, TargetResolver, CountryBorders],
  exports: [RoutingService, TargetResolver],
})
export class RoutingModule {}
