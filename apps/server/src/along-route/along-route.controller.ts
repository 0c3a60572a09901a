import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  alongRouteRequestSchema,
  type AlongRouteResponse,
  alongRouteResponseSchema,
  type ParsedAlongRouteRequest,
} from '@virage/contracts';

import { Public } from '../common/public.decorator.ts';
import { IpRateLimit } from '../rate-limit/ip-rate-limit.guard.ts';
import { AlongRouteService } from './along-route.service.ts';

@Controller('places/along-route')
export class AlongRouteController {
  constructor(private readonly alongRoute: AlongRouteService) {}

  @Post()
  @HttpCode(200)
  @Public()
  @IpRateLimit({ maxCount: 300, windowS: 60 })
  @ApiOkResponse({ standardSchema: alongRouteResponseSchema })
  async findPlacesAhead(
    @Body({ schema: alongRouteRequestSchema }) request: ParsedAlongRouteRequest,
  ): Promise<AlongRouteResponse> {
    return { places: await this.alongRoute.findPlacesAhead(request) };
  }
}
