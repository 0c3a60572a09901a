import { Module } from '@nestjs/common';

import { RoadGraphModule } from '../road-graph/road-graph.module.ts';
import { FeedService } from './feed.service.ts';
import { ProbeService } from './probe.service.ts';
import { TrafficController } from './traffic.controller.ts';
import { TrafficService } from './traffic.service.ts';
import { TrafficRecordRepository } from './traffic-record.repository.ts';

@Module({
  imports: [RoadGraphModule],
  controllers: [TrafficController],
  providers: [FeedService, ProbeService, TrafficRecordRepository, TrafficService],
  exports: [TrafficService],
})
export class TrafficModule {}
