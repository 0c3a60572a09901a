/** Exports the iOS and Android bundles, and fails if one holds development code or is too large. */
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { glob } from 'tinyglobby';

import { OperatorError } from '../apps/server/src/common/operator-error.ts';
import { runCommand } from '../apps/server/src/common/run-command.ts';
import { MOBILE_DIRECTORY, runExpo } from './expo.ts';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_MB = 7;
const ENTRY_SOURCE = '/apps/mobile/index.ts';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|bench|apps\/mobile\/(test|__integration__))\/|^\/(apps|packages)\/.*\/__tests__\//;
const RELEASE_VARIABLES = {
  EXPO_PUBLIC_API_URL: 'https://api.virage.test',
  GOOGLE_MAPS_IOS_API_KEY: 'placeholder',
  GOOGLE_MAPS_ANDROID_API_KEY: 'placeholder',
};

async function checkSources(platform: string, sourceMapFile: string): Promise<void> {
  const { sources } = JSON.parse(await readFile(sourceMapFile, 'utf8')) as { sources: string[] };
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (!sources.includes(ENTRY_SOURCE))
    throw new OperatorError(`The ${platform} source map does not list ${ENTRY_SOURCE}.`);
  if (developmentSources.length > 0)
    throw new OperatorError(
      `The ${platform} bundle holds development code: ${developmentSources.join(', ')}`,
    );
  console.log(`${platform}: ${sources.length} modules, none of them development code`);
}

async function checkSize(platform: string, bytecodeFile: string): Promise<void> {
  const sizeMb = (await stat(bytecodeFile)).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of bytecode`);
  if (sizeMb > MAX_BYTECODE_MB)
    throw new OperatorError(`The ${platform} bytecode exceeds ${MAX_BYTECODE_MB} MB.`);
}

async function checkExport(
  exportOptions: string[],
  fileExtension: string,
  checkFile: (platform: string, filePath: string) => Promise<void>,
): Promise<void> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'virage-bundles-'));
  try {
    const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    await runExpo(
      MOBILE_DIRECTORY,
      ['export', ...platformOptions, ...exportOptions, '--output-dir', outputDirectory],
      RELEASE_VARIABLES,
    );
    for (const platform of PLATFORMS) {
      const [filePath] = await glob(`**/${platform}/*${fileExtension}`, {
        cwd: outputDirectory,
        absolute: true,
      });
      await checkFile(platform, filePath!);
    }
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

await runCommand(async () => {
  await checkExport(['--source-maps', '--no-bytecode'], '.map', checkSources);
  // Without a source map the bytecode keeps its debug information, and is at its largest.
  await checkExport([], '.hbc', checkSize);
});
