import { Controller, Get, Header, Headers } from '@nestjs/common';
import { collectDefaultMetrics, Gauge, Registry } from 'prom-client';

import { assertOperatorToken } from '../common/bearer-token.ts';
import { Public } from '../common/public.decorator.ts';
import { ServerConfig } from '../config/server-config.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';

@Controller('metrics')
export class MetricsController {
  constructor(
    private readonly config: ServerConfig,
    private readonly registry: Registry,
    realtime: RealtimeService,
  ) {
    if (config.settings.METRICS_TOKEN !== undefined) collectDefaultMetrics({ register: registry });
    new Gauge({
      name: 'virage_connected_sockets',
      help: 'Sockets connected to this instance.',
      registers: [registry],
      collect() {
        this.set(realtime.server.engine.clientsCount);
      },
    });
  }

  /** Takes the operator's `METRICS_TOKEN` in place of an account's token. */
  @Public()
  @Get()
  @Header('Content-Type', Registry.PROMETHEUS_CONTENT_TYPE)
  getMetrics(@Headers('authorization') authorization?: string): Promise<string> {
    assertOperatorToken(authorization, this.config.settings.METRICS_TOKEN);
    return this.registry.metrics();
  }
}
