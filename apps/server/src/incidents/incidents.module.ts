import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { RoadGraphModule } from '../road-graph/road-graph.module.ts';
import { TrafficModule } from '../traffic/traffic.module.ts';
import { ActiveIncidentService } from './active-incident.service.ts';
import { IncidentEntity } from './incident.entity.ts';
import { IncidentRepository } from './incident.repository.ts';
import { IncidentService } from './incident.service.ts';
import { IncidentReportEntity } from './incident-report.entity.ts';
import { IncidentVoteEntity } from './incident-vote.entity.ts';
import { IncidentsController } from './incidents.controller.ts';
import { IncidentsGateway } from './incidents.gateway.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([IncidentEntity, IncidentReportEntity, IncidentVoteEntity]),
    RoadGraphModule,
    TrafficModule,
  ],
  controllers: [IncidentsController],
  providers: [ActiveIncidentService, IncidentRepository, IncidentService, IncidentsGateway],
  exports: [ActiveIncidentService, IncidentService],
})
export class IncidentsModule {}
