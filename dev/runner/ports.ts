import { once } from 'node:events';
import { createServer } from 'node:net';

import { OperatorError } from '../../apps/server/src/common/operator-error.ts';

/** Returns the port that the environment variable names, after checking that it is free on `host`. */
export async function getFreePort(
  variableName: string,
  defaultPort: number,
  host: string,
): Promise<string> {
  const port = process.env[variableName] || String(defaultPort);
  try {
    const server = createServer().listen(Number(port), host);
    await once(server, 'listening');
    await once(server.close(), 'close');
    return port;
  } catch {
    throw new OperatorError(
      `Port ${port} is not available: stop the program that uses it, or set ${variableName} to a free port.`,
    );
  }
}
