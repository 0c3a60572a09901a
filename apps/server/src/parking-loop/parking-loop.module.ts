import { Module } from '@nestjs/common';

import { ParkingModule } from '../parking/parking.module.ts';
import { RoadGraphModule } from '../road-graph/road-graph.module.ts';
import { RoutingModule } from '../routing/routing.module.ts';
import { ParkingLoopController } from './parking-loop.controller.ts';
import { ParkingLoopService } from './parking-loop.service.ts';

@Module({
  imports: [RoadGraphModule, RoutingModule, ParkingModule],
  controllers: [ParkingLoopController],
  providers: [ParkingLoopService],
})
export class ParkingLoopModule {}
