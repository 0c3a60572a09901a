import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  type ParsedRouteRefreshRequest,
  routeRefreshRequestSchema,
  type RouteRefreshResponse,
  routeRefreshResponseSchema,
} from '@virage/contracts';

import { Public } from '../common/public.decorator.ts';
import { RouteRefreshService } from './route-refresh.service.ts';

@Controller('routes/refresh')
export class RouteRefreshController {
  constructor(private readonly routeRefresh: RouteRefreshService) {}

  @Post()
  @Public()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: routeRefreshResponseSchema })
  refreshRoute(
    @Body({ schema: routeRefreshRequestSchema }) request: ParsedRouteRefreshRequest,
  ): Promise<RouteRefreshResponse> {
    return this.routeRefresh.refreshRoute(request);
  }
}
