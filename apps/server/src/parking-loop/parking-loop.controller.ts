import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  parkingLoopRequestSchema,
  type ParkingLoopResponse,
  parkingLoopResponseSchema,
  type ParsedParkingLoopRequest,
} from '@virage/contracts';

import { Public } from '../common/public.decorator.ts';
import { IpRateLimit } from '../rate-limit/ip-rate-limit.guard.ts';
import { ParkingLoopService } from './parking-loop.service.ts';

@Controller('routes/parking-loop')
export class ParkingLoopController {
  constructor(private readonly parkingLoops: ParkingLoopService) {}

  @Post()
  @Public()
  @IpRateLimit({ maxCount: 600, windowS: 60 })
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: parkingLoopResponseSchema })
  async findLoop(
    @Body({ schema: parkingLoopRequestSchema }) request: ParsedParkingLoopRequest,
  ): Promise<ParkingLoopResponse> {
    return { route: await this.parkingLoops.findLoop(request) };
  }
}
