import type { NestExpressApplication } from '@nestjs/platform-express';
import { json } from 'express';

/** These carry a whole route, an operator's feed or a device's records. */
const LARGE_BODY_PATHS = ['/routes/refresh', '/places/along-route', '/traffic/feed', '/sync'];

export function installBodyParser(application: NestExpressApplication): void {
  application.use(LARGE_BODY_PATHS, json({ limit: '4mb' }));
  application.use(json({ limit: '64kb' }));
}
