import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { AuthModule } from '../auth/auth.module.ts';
import { ChatModule } from '../chat/chat.module.ts';
import { EntrancesModule } from '../entrances/entrances.module.ts';
import { IncidentsModule } from '../incidents/incidents.module.ts';
import { CaseService } from './case.service.ts';
import { FlagEntity } from './flag.entity.ts';
import { FlagsController } from './flags.controller.ts';
import { ModerationActionService } from './moderation-action.service.ts';
import { ModerationCaseEntity } from './moderation-case.entity.ts';
import { ModerationLogEntryEntity } from './moderation-log-entry.entity.ts';
import { ModerationController } from './moderation.controller.ts';
import { QueueService } from './queue.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([FlagEntity, ModerationCaseEntity, ModerationLogEntryEntity]),
    AuthModule,
    ChatModule,
    EntrancesModule,
    IncidentsModule,
  ],
  controllers: [FlagsController, ModerationController],
  providers: [CaseService, ModerationActionService, QueueService],
})
export class ModerationModule {}
