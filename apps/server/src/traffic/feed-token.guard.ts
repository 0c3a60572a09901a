import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import type { Request } from 'express';

import { assertOperatorToken } from '../common/bearer-token.ts';
import { ServerConfig } from '../config/server-config.ts';

/** Guards run before pipes, so the server validates no large body from a client without the token. */
@Injectable()
export class FeedTokenGuard implements CanActivate {
  constructor(private readonly config: ServerConfig) {}

  canActivate(context: ExecutionContext): boolean {
    const { headers } = context.switchToHttp().getRequest<Request>();
    assertOperatorToken(headers.authorization, this.config.settings.TRAFFIC_FEED_TOKEN);
    return true;
  }
}
