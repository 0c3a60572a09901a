import { Body, Controller, Get, HttpCode, HttpStatus, Param, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  incidentIdSchema,
  type IncidentReport,
  incidentReportSchema,
  type IncidentResponse,
  incidentResponseSchema,
  type IncidentsQuery,
  incidentsQuerySchema,
  type IncidentsResponse,
  incidentsResponseSchema,
  type IncidentVoteRequest,
  incidentVoteRequestSchema,
  type User,
} from '@virage/contracts';

import { CurrentUser, RejectBannedUsers } from '../auth/access.decorators.ts';
import { Public } from '../common/public.decorator.ts';
import { IpRateLimit } from '../rate-limit/ip-rate-limit.guard.ts';
import { ActiveIncidentService } from './active-incident.service.ts';
import { IncidentService } from './incident.service.ts';

const WRITE_LIMIT = { maxCount: 600, windowS: 60 };

@Controller('incidents')
export class IncidentsController {
  constructor(
    private readonly incidents: IncidentService,
    private readonly activeIncidents: ActiveIncidentService,
  ) {}

  @Get()
  @Public()
  @ApiOkResponse({ standardSchema: incidentsResponseSchema })
  listIncidents(
    @Query({ schema: incidentsQuerySchema }) { bbox }: IncidentsQuery,
  ): IncidentsResponse {
    return { incidents: this.activeIncidents.findIncidentsInBoxes([bbox]) };
  }

  @Post()
  @RejectBannedUsers()
  @IpRateLimit(WRITE_LIMIT)
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: incidentResponseSchema })
  async reportIncident(
    @CurrentUser() user: User,
    @Body({ schema: incidentReportSchema }) report: IncidentReport,
  ): Promise<IncidentResponse> {
    return { incident: await this.incidents.reportIncident(user, report) };
  }

  @Post(':id/votes')
  @RejectBannedUsers()
  @IpRateLimit(WRITE_LIMIT)
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: incidentResponseSchema })
  async voteOnIncident(
    @CurrentUser() user: User,
    @Param('id', { schema: incidentIdSchema }) id: string,
    @Body({ schema: incidentVoteRequestSchema }) { vote }: IncidentVoteRequest,
  ): Promise<IncidentResponse> {
    return { incident: await this.incidents.voteOnIncident(user, id, vote) };
  }
}
