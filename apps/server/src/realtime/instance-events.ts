import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { Injectable, Logger } from '@nestjs/common';

import { RedisService } from '../redis/redis.service.ts';

const REDIS_CHANNEL = 'virage:instance-events';

interface Envelope {
  senderId: string;
  topic: string;
  payload: unknown;
}

/**
 * Tells the other instances that shared state in MySQL has changed. Events are lost while Redis is
 * down, so a subscriber must also poll MySQL.
 */
@Injectable()
export class InstanceEvents {
  private readonly instanceId = randomUUID();
  private readonly emitter = new EventEmitter();
  private readonly logger = new Logger(InstanceEvents.name);

  constructor(private readonly redis: RedisService) {
    redis.subscriber?.subscribe(REDIS_CHANNEL).catch((error) => this.logger.warn(error));
    redis.subscriber?.on('message', (channel, text) => {
      if (channel !== REDIS_CHANNEL) return;
      const { senderId, topic, payload } = JSON.parse(text) as Envelope;
      if (senderId !== this.instanceId) this.emitter.emit(topic, payload);
    });
  }

  /** Sends `payload` as JSON to every instance except this one. */
  publishEvent(topic: string, payload?: unknown): void {
    const envelope: Envelope = { senderId: this.instanceId, topic, payload };
    this.redis.client
      ?.publish(REDIS_CHANNEL, JSON.stringify(envelope))
      .catch((error) => this.logger.debug(error));
  }

  addListener<Payload>(topic: string, listener: (payload: Payload) => void | Promise<void>): void {
    this.emitter.on(topic, (payload: Payload) => {
      Promise.resolve(payload)
        .then(listener)
        .catch((error) => this.logger.error(error));
    });
  }
}
