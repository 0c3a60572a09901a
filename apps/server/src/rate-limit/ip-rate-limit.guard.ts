import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';

import type { ActionLimit } from './action-rate-limiter.ts';
import { ClientKeyService } from './client-key.service.ts';
import { IpRateLimiter } from './ip-rate-limiter.ts';

/** A mobile carrier puts hundreds of drivers behind one address, and every limit allows for that. */
const DEFAULT_LIMIT: ActionLimit = { maxCount: 3000, windowS: 60 };

/** Replaces the default per-address limit of an endpoint. */
export const IpRateLimit = Reflector.createDecorator<ActionLimit>();

@Injectable()
export class IpRateLimitGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly limiter: IpRateLimiter,
    private readonly clientKeys: ClientKeyService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (context.getType() !== 'http') return true;
    const handler = context.getHandler();
    await this.limiter.recordRequest(
      `${context.getClass().name}.${handler.name}`,
      this.clientKeys.getClientKey(context.switchToHttp().getRequest<Request>()),
      this.reflector.get(IpRateLimit, handler) ?? DEFAULT_LIMIT,
    );
    return true;
  }
}
