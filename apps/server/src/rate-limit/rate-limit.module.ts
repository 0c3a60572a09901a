import { Global, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';

import { ActionRateLimiter } from './action-rate-limiter.ts';
import { ClientKeyService } from './client-key.service.ts';
import { IpRateLimitGuard } from './ip-rate-limit.guard.ts';
import { IpRateLimiter } from './ip-rate-limiter.ts';

@Global()
@Module({
  providers: [
    ActionRateLimiter,
    ClientKeyService,
    IpRateLimiter,
    { provide: APP_GUARD, useClass: IpRateLimitGuard },
  ],
  exports: [ActionRateLimiter, ClientKeyService, IpRateLimiter],
})
export class RateLimitModule {}
