import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  type RoadAheadRequest,
  roadAheadRequestSchema,
  type RoadAheadResponse,
  roadAheadResponseSchema,
} from '@virage/contracts';

import { Public } from '../common/public.decorator.ts';
import { RoadAheadService } from './road-ahead.service.ts';

@Controller('road-ahead')
export class RoadAheadController {
  constructor(private readonly roadAhead: RoadAheadService) {}

  /** A POST, so that the car's positions stay out of the access logs of proxies. */
  @Post()
  @Public()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: roadAheadResponseSchema })
  findRoadAhead(
    @Body({ schema: roadAheadRequestSchema }) position: RoadAheadRequest,
  ): RoadAheadResponse {
    return { roadAhead: this.roadAhead.findRoadAhead(position) };
  }
}
