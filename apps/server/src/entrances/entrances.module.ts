import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { PlaceStorageModule } from '../places/place-storage.module.ts';
import { BuildingRepository } from './building.repository.ts';
import { EntranceService } from './entrance.service.ts';
import { EntranceEditEntity } from './entrance-edit.entity.ts';
import { EntranceEditService } from './entrance-edit.service.ts';
import { EntrancesController } from './entrances.controller.ts';

@Module({
  imports: [TypeOrmModule.forFeature([EntranceEditEntity]), PlaceStorageModule],
  controllers: [EntrancesController],
  providers: [BuildingRepository, EntranceService, EntranceEditService],
  exports: [BuildingRepository, EntranceService, EntranceEditService],
})
export class EntrancesModule {}
