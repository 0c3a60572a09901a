import { Module } from '@nestjs/common';

import { AuthModule } from '../auth/auth.module.ts';
import { ChatModule } from '../chat/chat.module.ts';
import { IncidentsModule } from '../incidents/incidents.module.ts';
import { AccountController } from './account.controller.ts';
import { AccountService } from './account.service.ts';

@Module({
  imports: [AuthModule, ChatModule, IncidentsModule],
  controllers: [AccountController],
  providers: [AccountService],
})
export class AccountModule {}
