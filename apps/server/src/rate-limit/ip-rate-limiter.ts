import { Injectable } from '@nestjs/common';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterRedis,
  RateLimiterRes,
} from 'rate-limiter-flexible';

import { ApiException } from '../common/api-exception.ts';
import { ServerConfig } from '../config/server-config.ts';
import { RedisService } from '../redis/redis.service.ts';
import type { ActionLimit } from './action-rate-limiter.ts';

/** Fixed-window limits by client address: shared through Redis while it is up, otherwise per instance. */
@Injectable()
export class IpRateLimiter {
  private readonly limiterByScope = new Map<string, RateLimiterAbstract>();

  constructor(
    private readonly config: ServerConfig,
    private readonly redis: RedisService,
  ) {}

  /** Counts one request, or throws `RATE_LIMITED`. A `scope` must always come with the same `limit`. */
  async recordRequest(scope: string, clientKey: string, limit: ActionLimit): Promise<void> {
    const limiter = this.limiterByScope.get(scope) ?? this.createLimiter(scope, limit);
    try {
      await limiter.consume(clientKey);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const retryAfterS = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
      throw new ApiException(
        'RATE_LIMITED',
        `Too many requests from this address; retry in ${retryAfterS} s.`,
        { retryAfterS },
      );
    }
  }

  private createLimiter(scope: string, { maxCount, windowS }: ActionLimit): RateLimiterAbstract {
    const options = {
      keyPrefix: `virage:rate-limit:${scope}`,
      points: Math.ceil(maxCount * this.config.settings.IP_RATE_LIMIT_MULTIPLIER),
      duration: windowS,
    };
    const memoryLimiter = new RateLimiterMemory(options);
    const limiter = this.redis.client
      ? new RateLimiterRedis({
          ...options,
          storeClient: this.redis.client,
          rejectIfRedisNotReady: true,
          insuranceLimiter: memoryLimiter,
        })
      : memoryLimiter;
    this.limiterByScope.set(scope, limiter);
    return limiter;
  }
}
