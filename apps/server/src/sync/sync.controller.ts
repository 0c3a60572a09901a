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
import { SyncService } from './sync.service.ts';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Post()
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: syncResponseSchema })
  exchangeChanges(
    @CurrentUser() user: User,
    @Body({ schema: syncRequestSchema }) request: SyncRequest,
  ): Promise<SyncResponse> {
    return this.sync.exchangeChanges(user.id, request);
  }
}
