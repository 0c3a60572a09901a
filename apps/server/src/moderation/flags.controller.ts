import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import { type ModerationTarget, moderationTargetSchema, type User } from '@virage/contracts';

import { CurrentUser, RejectBannedUsers } from '../auth/access.decorators.ts';
import { CaseService } from './case.service.ts';

@Controller('flags')
export class FlagsController {
  constructor(private readonly cases: CaseService) {}

  @Post()
  @RejectBannedUsers()
  @HttpCode(204)
  @ApiNoContentResponse()
  flagTarget(
    @CurrentUser() user: User,
    @Body({ schema: moderationTargetSchema }) target: ModerationTarget,
  ): Promise<void> {
    return this.cases.flagTarget(user, target);
  }
}
