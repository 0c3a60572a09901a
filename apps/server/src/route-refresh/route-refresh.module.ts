import { Module } from '@nestjs/common';

import { IncidentsModule } from '../incidents/incidents.module.ts';
import { RoadGraphModule } from '../road-graph/road-graph.module.ts';
import { RoutingModule } from '../routing/routing.module.ts';
import { TrafficModule } from '../traffic/traffic.module.ts';
import { KnownRouteCache } from './known-route-cache.ts';
import { ReplacementFinder } from './replacement-finder.ts';
import { RouteRefreshController } from './route-refresh.controller.ts';
import { RouteRefreshService } from './route-refresh.service.ts';

@Module({
  imports: [IncidentsModule, RoadGraphModule, RoutingModule, TrafficModule],
  controllers: [RouteRefreshController],
  providers: [KnownRouteCache, ReplacementFinder, RouteRefreshService],
})
export class RouteRefreshModule {}
