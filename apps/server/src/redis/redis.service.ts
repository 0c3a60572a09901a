import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { Redis } from 'ioredis';

import { ServerConfig } from '../config/server-config.ts';

/** Socket.IO's adapter drops the promises of its commands, whose rejection would end the process. */
class RedisConnection extends Redis {
  override sendCommand(...parameters: Parameters<Redis['sendCommand']>): unknown {
    parameters[0].promise.catch(() => {});
    return super.sendCommand(...parameters);
  }
}

/** The connections to Redis. Both are undefined on a single instance, which needs none. */
@Injectable()
export class RedisService implements OnApplicationShutdown {
  readonly client?: Redis;
  readonly subscriber?: Redis;
  private readonly logger = new Logger(RedisService.name);
  private isOutageLogged = false;

  constructor({ settings }: ServerConfig) {
    if (settings.REDIS_URL === undefined) return;
    // While Redis is down, commands fail at once and subscriptions wait for the reconnection.
    this.client = new RedisConnection(settings.REDIS_URL, {
      enableOfflineQueue: false,
      commandTimeout: 1000,
    });
    this.subscriber = new RedisConnection(settings.REDIS_URL, { maxRetriesPerRequest: null });
    for (const connection of [this.client, this.subscriber]) {
      connection.on('ready', () => (this.isOutageLogged = false));
      connection.on('error', (error) => {
        if (!this.isOutageLogged) this.logger.warn(`Redis is unavailable: ${error.message}`);
        this.isOutageLogged = true;
      });
    }
  }

  onApplicationShutdown(): void {
    this.client?.disconnect();
    this.subscriber?.disconnect();
  }
}
