import { setTimeout } from 'node:timers/promises';

import { OperatorError } from '../../apps/server/src/common/operator-error.ts';
import { runExpo } from '../expo.ts';

const POLL_INTERVAL_MS = 250;

/** Starts a project's Metro server, which ends with this process, and resolves once it answers. */
export async function startExpoServer(
  projectDirectory: string,
  port: string,
  expoArguments: string[],
  variables: Record<string, string>,
): Promise<{ exit: Promise<unknown> }> {
  const subprocess = runExpo(
    projectDirectory,
    ['start', '--port', port, ...expoArguments],
    variables,
  );
  subprocess.stderr.pipe(process.stderr);
  const exit = subprocess.catch(() => {});
  while (!(await fetch(`http://127.0.0.1:${port}/status`).catch(() => undefined))?.ok) {
    if (subprocess.exitCode !== null)
      throw new OperatorError(`Expo could not start in ${projectDirectory}.`);
    await setTimeout(POLL_INTERVAL_MS);
  }
  return { exit };
}
