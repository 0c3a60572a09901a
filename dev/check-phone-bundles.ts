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

async function checkBundle(outputDirectory: string, platform: string): Promise<void> {
  const [bytecodeFile] = await glob(`**/${platform}/*.hbc`, {
    cwd: outputDirectory,
    absolute: true,
  });
  const sizeMb = (await stat(bytecodeFile!)).size / 1e6;
  const { sources } = JSON.parse(await readFile(`${bytecodeFile}.map`, 'utf8')) as {
    sources: string[];
  };
  console.log(`${platform}: ${sources.length} modules, ${sizeMb.toFixed(2)} MB of bytecode`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (!sources.includes(ENTRY_SOURCE))
    throw new OperatorError(`The ${platform} source map does not list ${ENTRY_SOURCE}.`);
  if (developmentSources.length > 0)
    throw new OperatorError(
      `The ${platform} bundle holds development code: ${developmentSources.join(', ')}`,
    );
  if (sizeMb > MAX_BYTECODE_MB)
    throw new OperatorError(`The ${platform} bytecode exceeds ${MAX_BYTECODE_MB} MB.`);
}

await runCommand(async () => {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'virage-bundles-'));
  try {
    const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    await runExpo(
      MOBILE_DIRECTORY,
      ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
      {
        EXPO_PUBLIC_API_URL: 'https://api.virage.test',
        GOOGLE_MAPS_IOS_API_KEY: 'placeholder',
        GOOGLE_MAPS_ANDROID_API_KEY: 'placeholder',
      },
    );
    for (const platform of PLATFORMS) await checkBundle(outputDirectory, platform);
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
});
