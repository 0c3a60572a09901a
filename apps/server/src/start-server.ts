import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { DestinationStream } from 'pino';
import { Registry } from 'prom-client';

import { AppModule } from './app.module.ts';
import { ApiExceptionFilter } from './common/api-exception.filter.ts';
import { Clock } from './common/clock.ts';
import { OperatorError } from './common/operator-error.ts';
import { validationPipe } from './common/validation.pipe.ts';
import type { ServerConfig } from './config/server-config.ts';
import { installBodyParser } from './http/body-parser.ts';
import { serveEntranceEditor } from './http/entrance-editor.ts';
import { serveOpenApiDocument } from './http/open-api.ts';
import { enforceResponseDeadline } from './http/response-deadline.ts';
import { installSecurityHeaders } from './http/security-headers.ts';
import { createRequestObserver } from './observability/request-observer.ts';
import { StructuredLogger } from './observability/structured-logger.ts';
import { RealtimeAdapter } from './realtime/realtime.adapter.ts';

/** Longer than a proxy's usual 60 s, so that the proxy never reuses a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export interface ServerDependencies {
  clock?: Clock;
  logDestination?: DestinationStream;
}

export async function startServer(
  config: ServerConfig,
  { clock = new Clock(), logDestination }: ServerDependencies = {},
): Promise<NestExpressApplication> {
  const { CORS_ORIGINS, HOST, LOG_LEVEL, PORT } = config.settings;
  const application = await NestFactory.create<NestExpressApplication>(
    AppModule.forRoot(config, clock),
    {
      logger: false,
      abortOnError: false,
      bodyParser: false,
    },
  );
  application.useLogger(new StructuredLogger(LOG_LEVEL, logDestination));
  application.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  application.set('etag', false);
  application.use(createRequestObserver(application.get(Registry)));
  installSecurityHeaders(application, CORS_ORIGINS);
  installBodyParser(application);
  serveOpenApiDocument(application);
  serveEntranceEditor(application);
  application.use(enforceResponseDeadline);
  application.useGlobalPipes(validationPipe);
  application.useGlobalFilters(new ApiExceptionFilter());
  application.useWebSocketAdapter(new RealtimeAdapter(application));

  await application.init();
  await application.listen(PORT, HOST).catch(async ({ code }: NodeJS.ErrnoException) => {
    await application.close();
    throw new OperatorError(
      `Cannot listen on ${HOST}:${PORT} (${code}): free the port, or set HOST and PORT.`,
    );
  });
  return application;
}
