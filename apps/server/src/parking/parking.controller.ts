import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  type ParkingSpotsQuery,
  parkingSpotsQuerySchema,
  type ParkingSpotsResponse,
  parkingSpotsResponseSchema,
} from '@virage/contracts';

import { Public } from '../common/public.decorator.ts';
import { ParkingService } from './parking.service.ts';

@Controller('parking-spots')
export class ParkingController {
  constructor(private readonly parking: ParkingService) {}

  @Get()
  @Public()
  @ApiOkResponse({ standardSchema: parkingSpotsResponseSchema })
  async listParkingSpots(
    @Query({ schema: parkingSpotsQuerySchema }) { language, ...destination }: ParkingSpotsQuery,
  ): Promise<ParkingSpotsResponse> {
    return { parkingSpots: await this.parking.listParkingSpots(destination, language) };
  }
}
