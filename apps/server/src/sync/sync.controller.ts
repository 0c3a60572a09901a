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
import { SyncService } from './sync.service.ts';

@Controller('sync')
export class SyncController {
  constructor(
    private readonly sync: SyncService,
    private readonly userSockets: UserSocketsGateway,
  ) {}

  @Post()
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: syncResponseSchema })
  async exchangeChanges(
    @CurrentUser() user: User,
    @Body({ schema: syncRequestSchema }) request: SyncRequest,
  ): Promise<SyncResponse> {
    const response = await this.sync.exchangeChanges(user.id, request);
    if (request.changes.length > 0) this.userSockets.publishSyncChange(user.id, request.deviceId);
    return response;
  }
}
