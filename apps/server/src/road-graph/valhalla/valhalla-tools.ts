import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import { execa } from 'execa';

import { OperatorError } from '../../common/operator-error.ts';

const LOG_LINE_COUNT = 5;

export const VALHALLA_PACKAGE_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('@valhallajs/valhallajs'),
);

export type ValhallaConfig = Record<string, Record<string, unknown>>;

/** Runs the script itself, because the package's `getConfig` passes it an option that it rejects. */
export async function readDefaultConfig(): Promise<ValhallaConfig> {
  const scriptPath = join(VALHALLA_PACKAGE_DIRECTORY, 'valhalla_build_config');
  const result = await execa('python3', [scriptPath], { reject: false });
  if (result.failed) {
    throw new OperatorError(`Valhalla needs Python 3 on the PATH. ${result.shortMessage}`);
  }
  return JSON.parse(result.stdout) as ValhallaConfig;
}

/** Runs the binary itself, because the package's command exits with 0 when the binary aborts. */
export async function buildTiles(config: ValhallaConfig, mapFile: string): Promise<void> {
  const result = await execa(
    join(VALHALLA_PACKAGE_DIRECTORY, process.platform, process.arch, 'valhalla_build_tiles'),
    ['--inline-config', JSON.stringify(config), mapFile],
    { reject: false, all: true, lines: true },
  );
  if (result.failed) {
    const status = result.signal ?? result.exitCode ?? result.code;
    const log = result.all.slice(-LOG_LINE_COUNT).join('\n');
    throw new OperatorError(`valhalla_build_tiles failed with status ${status}:\n${log}`);
  }
}
