import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  type SyncRequest,
  syncRequestSchema,
  type SyncResponse,
  syncResponseSchema,
  type User,
} from '@virage/contracts';

import { CurrentUser } from '../auth/access.decorators.ts';
import { UserSocketsGateway } from '../auth/user-sockets.gateway.ts';
import { ActionRateLimiter } from '../rate-limit/action-rate-limiter.ts';
import { SyncService } from './sync.service.ts';

/** Each upload can leave tombstones, which are kept for a year. */
const UPLOAD_LIMITS = [{ maxCount: 300, windowS: 3600 }];

@Controller('sync')
export class SyncController {
  constructor(
    private readonly sync: SyncService,
    private readonly userSockets: UserSocketsGateway,
    private readonly rateLimiter: ActionRateLimiter,
  ) {}

  @Post()
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: syncResponseSchema })
  async exchangeChanges(
    @CurrentUser() user: User,
    @Body({ schema: syncRequestSchema }) request: SyncRequest,
  ): Promise<SyncResponse> {
    const isUpload = request.changes.length > 0;
    if (isUpload) await this.rateLimiter.recordAction(`sync:${user.id}`, UPLOAD_LIMITS);
    const response = await this.sync.exchangeChanges(user.id, request);
    if (isUpload) this.userSockets.publishSyncChange(user.id, request.deviceId);
    return response;
  }
}
