import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import {
  type CodeRequest,
  codeRequestSchema,
  type SessionResponse,
  sessionResponseSchema,
  type User,
  type VerifyRequest,
  verifyRequestSchema,
} from '@virage/contracts';

import { Public } from '../common/public.decorator.ts';
import { IpRateLimit } from '../rate-limit/ip-rate-limit.guard.ts';
import { CurrentUser } from './access.decorators.ts';
import { SignInCodeService } from './sign-in-code.service.ts';
import { TokenService } from './token.service.ts';
import { UserService } from './user.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly codes: SignInCodeService,
    private readonly users: UserService,
    private readonly tokens: TokenService,
  ) {}

  @Post('code')
  @Public()
  @IpRateLimit({ maxCount: 120, windowS: 600 })
  @HttpCode(204)
  @ApiNoContentResponse()
  sendCode(@Body({ schema: codeRequestSchema }) request: CodeRequest): Promise<void> {
    return this.codes.sendCode(request);
  }

  @Post('verify')
  @Public()
  @IpRateLimit({ maxCount: 300, windowS: 600 })
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: sessionResponseSchema })
  async verifyCode(
    @Body({ schema: verifyRequestSchema }) request: VerifyRequest,
  ): Promise<SessionResponse> {
    await this.codes.consumeCode(request);
    return this.issueSession(await this.users.findOrCreateUser(request.email));
  }

  @Post('refresh')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: sessionResponseSchema })
  issueSession(@CurrentUser() user: User): SessionResponse {
    return { token: this.tokens.issueToken(user.id), user };
  }
}
