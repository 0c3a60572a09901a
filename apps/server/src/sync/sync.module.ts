import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { AuthModule } from '../auth/auth.module.ts';
import { SyncDeviceEntity } from './sync-device.entity.ts';
import { SyncRecordEntity } from './sync-record.entity.ts';
import { SyncController } from './sync.controller.ts';
import { SyncService } from './sync.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([SyncRecordEntity, SyncDeviceEntity]), AuthModule],
  controllers: [SyncController],
  providers: [SyncService],
})
export class SyncModule {}
