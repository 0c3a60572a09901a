import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { execa, parseCommandString } from 'execa';

import { OperatorError } from '../apps/server/src/common/operator-error.ts';
import packageManifest from '../package.json' with { type: 'json' };
import { ServerClient } from './server-client.ts';

export const REPOSITORY_DIRECTORY = join(import.meta.dirname, '..');
const SERVER_BUILD_DIRECTORY = join(REPOSITORY_DIRECTORY, 'apps/server/dist');

export interface ServerProcess {
  url: string;
  pid: number;
  client: ServerClient;
  /** Resolves when the process has exited, for any reason. */
  exit: Promise<unknown>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export async function buildServer(): Promise<void> {
  await execa('tsc', ['-b', 'apps/server'], {
    cwd: REPOSITORY_DIRECTORY,
    preferLocal: true,
    stdio: 'inherit',
  });
}

export async function buildEntranceEditor(): Promise<void> {
  await execa('vite', ['build'], {
    cwd: join(REPOSITORY_DIRECTORY, 'apps/entrance-editor'),
    preferLocal: true,
    env: { NODE_ENV: 'production' },
  });
}

/** Runs a built script from apps/server/src/commands. Returns its output, or throws its error output. */
export async function runServerCommand(
  commandName: string,
  commandArguments: string[],
  variables: Record<string, string>,
  stdout: 'pipe' | 'inherit' = 'pipe',
): Promise<string> {
  const script = join(SERVER_BUILD_DIRECTORY, 'commands', `${commandName}.js`);
  const result = await execa(process.execPath, [script, ...commandArguments], {
    env: variables,
    stdout,
    reject: false,
  });
  if (result.failed) throw new OperatorError(result.stderr || result.shortMessage);
  return result.stdout ?? '';
}

/** Starts the built server as `npm start` does, and prints its warnings and errors. */
export async function startServerProcess(
  variables: Record<string, string>,
): Promise<ServerProcess> {
  const [, ...startArguments] = parseCommandString(packageManifest.scripts.start);
  const subprocess = execa(process.execPath, ['--enable-source-maps', ...startArguments], {
    cwd: REPOSITORY_DIRECTORY,
    env: variables,
    stdin: 'ignore',
    stderr: 'inherit',
    buffer: false,
    reject: false,
    forceKillAfterDelay: 30_000,
  });
  const exit = subprocess.then(() => undefined);
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(subprocess.stdout).on('line', (line) => {
      if (line.includes('"msg":"Listening"')) resolve((JSON.parse(line) as { url: string }).url);
      else if (!line.includes('"level":"info"')) console.error(line);
    });
    void exit.then(() => reject(new OperatorError('The server exited during start-up.')));
  });
  const client = new ServerClient(url);
  return {
    url,
    pid: subprocess.pid!,
    client,
    exit,
    async stop(signal) {
      client.closeSockets();
      subprocess.kill(signal);
      await exit;
    },
  };
}
