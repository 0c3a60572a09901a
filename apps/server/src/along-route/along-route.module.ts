import { Module } from '@nestjs/common';

import { PlacesModule } from '../places/places.module.ts';
import { RoadGraphModule } from '../road-graph/road-graph.module.ts';
import { RoutingModule } from '../routing/routing.module.ts';
import { AlongRouteController } from './along-route.controller.ts';
import { AlongRouteService } from './along-route.service.ts';

@Module({
  imports: [RoadGraphModule, PlacesModule, RoutingModule],
  controllers: [AlongRouteController],
  providers: [AlongRouteService],
})
export class AlongRouteModule {}
