import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';

import { ApiException } from '../common/api-exception.ts';
import { parseBearerToken } from '../common/bearer-token.ts';
import { Public } from '../common/public.decorator.ts';
import type { RealtimeSocket } from '../realtime/socket-types.ts';
import { type AuthenticatedClient, RejectBannedUsers, RequireRole } from './access.decorators.ts';
import { TokenService } from './token.service.ts';
import { UserService } from './user.service.ts';

function getToken(context: ExecutionContext): unknown {
  return context.getType() === 'ws'
    ? context.switchToWs().getClient<RealtimeSocket>().handshake.auth.token
    : parseBearerToken(context.switchToHttp().getRequest<Request>().headers.authorization);
}

/**
 * Guards every endpoint and socket event that is not `@Public()`. It reads the user each time, so
 * that a deletion, a ban or a change of role applies at once, on every instance and open socket.
 */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly tokens: TokenService,
    private readonly users: UserService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride(Public, targets)) return true;

    const userId = this.tokens.getUserId(getToken(context));
    const user = userId && (await this.users.findUser(userId));
    if (!user) throw new ApiException('UNAUTHORIZED', 'The token is missing, invalid or expired.');

    const requiredRole = this.reflector.getAllAndOverride(RequireRole, targets);
    if (requiredRole && user.role !== requiredRole) {
      throw new ApiException('FORBIDDEN', `This call requires the ${requiredRole} role.`);
    }
    const { bannedUntil } = user;
    if (bannedUntil && this.reflector.getAllAndOverride(RejectBannedUsers, targets)) {
      throw new ApiException('USER_BANNED', `The user is banned until ${bannedUntil}.`, {
        bannedUntil,
      });
    }
    context.getArgByIndex<AuthenticatedClient>(0).user = user;
    return true;
  }
}
