import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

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

export function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const address =
    process.env.LAN_ADDRESS ||
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address)
    throw new OperatorError(
      'This computer has no network address: join the network of the phone, or set LAN_ADDRESS.',
    );
  return address;
}
