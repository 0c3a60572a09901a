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
import { HttpAdapter } from './http/http-adapter.ts';
import { serveOpenApiDocument } from './http/open-api.ts';
import { enforceResponseDeadline } from './http/response-deadline.ts';
import { installSecurityHeaders } from './http/security-headers.ts';
import { createRequestObserver } from './observability/request-observer.ts';
import { StructuredLogger } from './observability/structured-logger.ts';
import { RealtimeAdapter } from './realtime/realtime.adapter.ts';

interface ServerDependencies {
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
    new HttpAdapter(),
    {
      logger: false,
      abortOnError: false,
      bodyParser: false,
    },
  );
  application.useLogger(new StructuredLogger(LOG_LEVEL, logDestination));
  application.disable('etag').disable('x-powered-by');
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
