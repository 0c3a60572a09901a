import { Body, Controller, Delete, Get, HttpCode, Patch } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import {
  type AccountResponse,
  accountResponseSchema,
  type AccountUpdate,
  accountUpdateSchema,
  type User,
} from '@virage/contracts';

import { CurrentUser, RejectBannedUsers } from '../auth/access.decorators.ts';
import { AccountService } from './account.service.ts';

@Controller('account')
export class AccountController {
  constructor(private readonly accounts: AccountService) {}

  @Get()
  @ApiOkResponse({ standardSchema: accountResponseSchema })
  getAccount(@CurrentUser() user: User): AccountResponse {
    return { user };
  }

  /** A nickname appears on the user's earlier messages, so changing it would publish text. */
  @Patch()
  @RejectBannedUsers()
  @ApiOkResponse({ standardSchema: accountResponseSchema })
  async updateAccount(
    @CurrentUser() user: User,
    @Body({ schema: accountUpdateSchema }) { nickname }: AccountUpdate,
  ): Promise<AccountResponse> {
    return { user: await this.accounts.setNickname(user, nickname) };
  }

  @Delete()
  @HttpCode(204)
  @ApiNoContentResponse()
  deleteAccount(@CurrentUser() user: User): Promise<void> {
    return this.accounts.deleteAccount(user.id);
  }
}
