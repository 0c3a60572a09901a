import { Module } from '@nestjs/common';

import { ParkingController } from './parking.controller.ts';
import { ParkingService } from './parking.service.ts';

@Module({
  controllers: [ParkingController],
  providers: [ParkingService],
  exports: [ParkingService],
})
export class ParkingModule {}
