import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Query,
  Req,
  UseGuards,
} from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  type ProbeBatch,
  probeBatchSchema,
  type TrafficFeed,
  type TrafficFeedResponse,
  trafficFeedResponseSchema,
  trafficFeedSchema,
  type TrafficQuery,
  trafficQuerySchema,
  type TrafficResponse,
  trafficResponseSchema,
} from '@virage/contracts';
import type { Request } from 'express';

import { Public } from '../common/public.decorator.ts';
import { ClientKeyService } from '../rate-limit/client-key.service.ts';
import { IpRateLimit } from '../rate-limit/ip-rate-limit.guard.ts';
import { FeedService } from './feed.service.ts';
import { FeedTokenGuard } from './feed-token.guard.ts';
import { ProbeService } from './probe.service.ts';
import { TrafficService } from './traffic.service.ts';

@Controller('traffic')
export class TrafficController {
  constructor(
    private readonly traffic: TrafficService,
    private readonly probes: ProbeService,
    private readonly feed: FeedService,
    private readonly clientKeys: ClientKeyService,
  ) {}

  @Get()
  @Public()
  @IpRateLimit({ maxCount: 1200, windowS: 60 })
  @ApiOkResponse({ standardSchema: trafficResponseSchema })
  getTraffic(@Query({ schema: trafficQuerySchema }) query: TrafficQuery): TrafficResponse {
    return { segments: this.traffic.getLayerSegments(query) };
  }

  @Post('probes')
  @Public()
  @HttpCode(HttpStatus.ACCEPTED)
  addProbes(@Body({ schema: probeBatchSchema }) batch: ProbeBatch, @Req() request: Request): void {
    this.probes.addProbes(batch, this.clientKeys.getClientKey(request));
  }

  @Post('feed')
  @Public()
  @UseGuards(FeedTokenGuard)
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: trafficFeedResponseSchema })
  applyFeed(
    @Body({ schema: trafficFeedSchema }) { segments }: TrafficFeed,
  ): Promise<TrafficFeedResponse> {
    return this.feed.applyFeed(segments);
  }
}
