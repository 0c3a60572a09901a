import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { Redis } from 'ioredis';

import { ServerConfig } from '../config/server-config.ts';

/** The connections to Redis. Both are undefined on a single instance, which needs none. */
@Injectable()
export class RedisService implements OnApplicationShutdown {
  readonly client?: Redis;
  readonly subscriber?: Redis;
  private readonly logger = new Logger(RedisService.name);

  constructor({ settings }: ServerConfig) {
    if (settings.REDIS_URL === undefined) return;
    // While Redis is down, commands fail at once and subscriptions wait for the reconnection.
    this.client = new Redis(settings.REDIS_URL, {
      enableOfflineQueue: false,
      commandTimeout: 1000,
    });
    this.subscriber = new Redis(settings.REDIS_URL, { maxRetriesPerRequest: null });
    for (const connection of [this.client, this.subscriber]) {
      connection.on('error', (error) =>
        this.logger.warn(`Redis connection failed: ${error.message}`),
      );
    }
  }

  onApplicationShutdown(): void {
    this.client?.disconnect();
    this.subscriber?.disconnect();
  }
}
