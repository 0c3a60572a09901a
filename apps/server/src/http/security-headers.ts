import type { NestExpressApplication } from '@nestjs/platform-express';
import helmet from 'helmet';

export function installSecurityHeaders(
  application: NestExpressApplication,
  corsOrigins: string[],
): void {
  application.use(
    helmet({
      contentSecurityPolicy: {
        directives: {
          // The entrance editor's map decodes images and starts its worker from blobs.
          imgSrc: ["'self'", 'data:', 'blob:'],
          workerSrc: ["'self'", 'blob:'],
          // Every resource is same-origin, and TLS ends at the operator's proxy.
          upgradeInsecureRequests: null,
        },
      },
    }),
  );
  application.enableCors({ origin: corsOrigins, maxAge: 7200 });
}
