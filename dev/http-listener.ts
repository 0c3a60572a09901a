import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

interface HttpListener {
  url: string;
  stop(): void;
}

/** Serves on loopback; on any free port by default. */
export async function startHttpListener(
  handleRequest: RequestListener,
  port = 0,
): Promise<HttpListener> {
  const server = createServer(handleRequest).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
