import { statSync } from 'node:fs';
import { join } from 'node:path';

import { glob } from 'tinyglobby';

import { copyMapLibreWorker, PREVIEW_DIRECTORY, runExpo } from '../../dev/expo.ts';
import { REPOSITORY_DIRECTORY } from '../../dev/server-process.ts';

export const PREVIEW_BUILD_DIRECTORY = join(PREVIEW_DIRECTORY, 'dist');

const SOURCE_PATTERNS = [
  'apps/mobile/{src,assets}/**',
  'packages/*/src/**',
  'dev/{preview,sample-map}/**',
  'package-lock.json',
];
const IGNORED_PATTERNS = ['**/{dist,public,node_modules,__tests__}/**'];

function getModificationTimeMs(path: string): number {
  return statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

/** Exports the preview as a static site, unless the last export is newer than all its sources. */
export async function buildPreview(): Promise<void> {
  const buildTimeMs = getModificationTimeMs(join(PREVIEW_BUILD_DIRECTORY, 'index.html'));
  const sourceFiles = await glob(SOURCE_PATTERNS, {
    cwd: REPOSITORY_DIRECTORY,
    ignore: IGNORED_PATTERNS,
    absolute: true,
  });
  if (sourceFiles.every((path) => getModificationTimeMs(path) < buildTimeMs)) return;
  await copyMapLibreWorker();
  await runExpo(PREVIEW_DIRECTORY, ['export', '--platform', 'web', '--no-minify']);
}
