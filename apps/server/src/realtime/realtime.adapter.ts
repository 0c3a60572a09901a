import type { INestApplication } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import type { MessageMappingProperties } from '@nestjs/websockets';
import { createAdapter } from '@socket.io/redis-adapter';
import type { Refusal } from '@virage/contracts';
import PQueue from 'p-queue';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { lastValueFrom, type Observable } from 'rxjs';
import type { ServerOptions } from 'socket.io';

import { ServerConfig } from '../config/server-config.ts';
import { ClientKeyService } from '../rate-limit/client-key.service.ts';
import { IpRateLimiter } from '../rate-limit/ip-rate-limiter.ts';
import { RedisService } from '../redis/redis.service.ts';
import type { RealtimeServer, RealtimeSocket } from './socket-types.ts';

const MAX_EVENT_BYTES = 256 * 1024;
const CONNECTION_LIMIT = { maxCount: 3000, windowS: 60 };
const EVENT_LIMIT = { points: 100, duration: 10 };
/** A socket that has sent this many events in one window is disconnected. */
const FLOOD_EVENT_COUNT = 1000;

/** Creates the Socket.IO server with its limits, and connects it to the other instances. */
export class RealtimeAdapter extends IoAdapter {
  private readonly eventLimiter = new RateLimiterMemory(EVENT_LIMIT);

  constructor(private readonly application: INestApplication) {
    super(application);
  }

  override createIOServer(port: number): RealtimeServer {
    const { client, subscriber } = this.application.get(RedisService);
    const clientKeys = this.application.get(ClientKeyService);
    const ipRateLimiter = this.application.get(IpRateLimiter);
    const options: Partial<ServerOptions> = {
      serveClient: false,
      maxHttpBufferSize: MAX_EVENT_BYTES,
      cors: { origin: this.application.get(ServerConfig).settings.CORS_ORIGINS },
      allowRequest(request, callback) {
        ipRateLimiter
          .recordRequest('socket', clientKeys.getClientKey(request), CONNECTION_LIMIT)
          .then(
            () => callback(null, true),
            () => callback('RATE_LIMITED', false),
          );
      },
      ...(client && { adapter: createAdapter(client, subscriber) }),
    };
    const server = super.createIOServer(port, options as ServerOptions) as RealtimeServer;
    server.on('connection', (socket) => this.limitEventRate(socket));
    return server;
  }

  /** Runs a socket's events for one gateway in order. Nest would let a `leave` overtake a `join`. */
  override bindMessageHandlers(
    socket: RealtimeSocket,
    handlers: MessageMappingProperties[],
    transform: (result: unknown) => Observable<unknown>,
  ): void {
    const queue = new PQueue({ concurrency: 1 });
    const queuedHandlers = handlers.map((handler) => ({
      ...handler,
      callback: (...parameters: unknown[]) =>
        queue.add(() =>
          lastValueFrom(transform(handler.callback(...parameters)), { defaultValue: undefined }),
        ),
    }));
    super.bindMessageHandlers(socket, queuedHandlers, transform);
  }

  private limitEventRate(socket: RealtimeSocket): void {
    socket.use((event, next) => {
      this.eventLimiter.consume(socket.id).then(
        () => next(),
        ({ consumedPoints, msBeforeNext }: RateLimiterRes) => {
          const refusal: Refusal = {
            ok: false,
            reason: 'RATE_LIMITED',
            retryAfterS: Math.ceil(msBeforeNext / 1000),
          };
          const acknowledge: unknown = event.at(-1);
          if (typeof acknowledge === 'function')
            (acknowledge as (refusal: Refusal) => void)(refusal);
          if (consumedPoints >= FLOOD_EVENT_COUNT) socket.disconnect(true);
        },
      );
    });
  }
}
