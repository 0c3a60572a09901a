import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import {
  type BansResponse,
  bansResponseSchema,
  type ModerationAction,
  moderationActionSchema,
  type ModerationLog,
  moderationLogSchema,
  type ModerationQueue,
  moderationQueueSchema,
  type User,
} from '@virage/contracts';

import { CurrentUser, RejectBannedUsers, RequireRole } from '../auth/access.decorators.ts';
import { BanService } from '../auth/ban.service.ts';
import { ModerationActionService } from './moderation-action.service.ts';
import { QueueService } from './queue.service.ts';

@Controller('moderation')
@RequireRole('moderator')
@RejectBannedUsers()
export class ModerationController {
  constructor(
    private readonly queue: QueueService,
    private readonly actions: ModerationActionService,
    private readonly bans: BanService,
  ) {}

  @Get('queue')
  @ApiOkResponse({ standardSchema: moderationQueueSchema })
  getQueue(): Promise<ModerationQueue> {
    return this.queue.getQueue();
  }

  @Get('bans')
  @ApiOkResponse({ standardSchema: bansResponseSchema })
  async listBans(): Promise<BansResponse> {
    return { bans: await this.bans.findActiveBans() };
  }

  @Get('actions')
  @ApiOkResponse({ standardSchema: moderationLogSchema })
  getLog(): Promise<ModerationLog> {
    return this.actions.getLog();
  }

  @Post('actions')
  @HttpCode(204)
  @ApiNoContentResponse()
  performAction(
    @CurrentUser() moderator: User,
    @Body({ schema: moderationActionSchema }) action: ModerationAction,
  ): Promise<void> {
    return this.actions.performAction(moderator.id, action);
  }
}
