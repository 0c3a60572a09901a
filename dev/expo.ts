import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { execa } from 'execa';

import { REPOSITORY_DIRECTORY } from './server-process.ts';

export const PREVIEW_DIRECTORY = join(REPOSITORY_DIRECTORY, 'dev/preview');
export const MOBILE_DIRECTORY = join(REPOSITORY_DIRECTORY, 'apps/mobile');

/** Runs Expo's command line without network access, telemetry or prompts. */
export function runExpo(
  projectDirectory: string,
  expoArguments: string[],
  variables: Record<string, string> = {},
) {
  return execa('expo', expoArguments, {
    cwd: projectDirectory,
    preferLocal: true,
    stdin: 'ignore',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      BROWSER: 'none',
      NODE_ENV: undefined,
      ...variables,
    },
  });
}

/** MapLibre loads its worker by URL, so the preview serves it as a static file. */
export async function copyMapLibreWorker(): Promise<void> {
  for (const fileName of ['maplibre-gl-worker.mjs', 'maplibre-gl-shared.mjs']) {
    await cp(
      join(REPOSITORY_DIRECTORY, 'node_modules/maplibre-gl/dist', fileName),
      join(PREVIEW_DIRECTORY, 'public/maplibre', fileName),
    );
  }
}
