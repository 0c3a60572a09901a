import { Logger } from '@nestjs/common';
import type { RequestHandler } from 'express';
import { Histogram, type Registry } from 'prom-client';

/** Logs and times each request by its route pattern. The URL may hold a query or a position. */
export function createRequestObserver(registry: Registry): RequestHandler {
  const logger = new Logger('Request');
  const durations = new Histogram({
    name: 'virage_http_request_duration_seconds',
    help: 'Duration of HTTP requests.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  return (request, response, next) => {
    const stopTimer = durations.startTimer();
    response.once('finish', () => {
      const route = (request.route as { path: string } | undefined)?.path ?? 'other';
      const labels = { method: request.method, route, status: response.statusCode };
      logger.log({ durationMs: Math.round(stopTimer(labels) * 1000), ...labels });
    });
    next();
  };
}
