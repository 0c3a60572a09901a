import { join } from 'node:path';

import type { NestExpressApplication } from '@nestjs/platform-express';

const EDITOR_BUILD_DIRECTORY = join(import.meta.dirname, '../../../entrance-editor/dist');

export function serveEntranceEditor(application: NestExpressApplication): void {
  application.getHttpAdapter().get('/', (_request, response) => response.redirect('/editor/'));
  // Vite puts a content hash in the name of every asset.
  application.useStaticAssets(join(EDITOR_BUILD_DIRECTORY, 'assets'), {
    prefix: '/editor/assets',
    immutable: true,
    maxAge: '1y',
  });
  application.useStaticAssets(EDITOR_BUILD_DIRECTORY, { prefix: '/editor' });
}
