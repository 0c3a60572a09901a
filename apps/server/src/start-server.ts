import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { DestinationStream } from 'pino';

import { AppModule } from './app.module.ts';
import { ApiExceptionFilter } from './common/api-exception.filter.ts';
import { Clock } from './common/clock.ts';
import { validationPipe } from './common/validation.pipe.ts';
import type { ServerConfig } from './config/server-config.ts';
import { StructuredLogger } from './observability/structured-logger.ts';
import { RealtimeAdapter } from './realtime/realtime.adapter.ts';

export interface ServerDependencies {
  clock?: Clock;
  logDestination?: DestinationStream;
}

export async function startServer(
  config: ServerConfig,
  { clock = new Clock(), logDestination }: ServerDependencies = {},
): Promise<NestExpressApplication> {
  const { settings } = config;
  const application = await NestFactory.create<NestExpressApplication>(
    AppModule.forRoot(config, clock),
    {
      logger: new StructuredLogger(settings.LOG_LEVEL, logDestination),
      abortOnError: false,
      bodyParser: false,
    },
  );
  application.enableCors({ origin: settings.CORS_ORIGINS, maxAge: 7200 });
  application.useBodyParser('json', { limit: '2mb' });
  application.useGlobalPipes(validationPipe);
  application.useGlobalFilters(new ApiExceptionFilter());
  application.useWebSocketAdapter(new RealtimeAdapter(application));
  await application.listen(settings.PORT, settings.HOST);
  return application;
}
