import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  type ParsedRouteRequest,
  routeRequestSchema,
  type RoutesResponse,
  routesResponseSchema,
} from '@virage/contracts';

import { Public } from '../common/public.decorator.ts';
import { RoutingService } from './routing.service.ts';

@Controller('routes')
export class RoutingController {
  constructor(private readonly routing: RoutingService) {}

  @Post()
  @Public()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: routesResponseSchema })
  async findRoutes(
    @Body({ schema: routeRequestSchema }) request: ParsedRouteRequest,
  ): Promise<RoutesResponse> {
    return { routes: await this.routing.findRoutes(request) };
  }
}
