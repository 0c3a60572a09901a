import which from 'which';

import { OperatorError } from '../apps/server/src/common/operator-error.ts';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findExecutable(commands: string[], remedy: string): string {
  const path = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) throw new OperatorError(remedy);
  return path;
}

export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  return findExecutable(
    CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_COMMANDS,
    'Chromium was not found: install it, or set CHROMIUM_PATH to its executable.',
  );
}

export function assertPythonInstalled(): void {
  findExecutable(['python3'], 'Python 3 was not found: install it, and put python3 on PATH.');
}
