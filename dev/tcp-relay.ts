import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

interface TcpRelay {
  /** `targetUrl` with the relay's address. */
  url: string;
  /** Drops every connection and refuses new ones, as a stopped service does. */
  stop(): Promise<void>;
  restart(): Promise<void>;
}

/** Forwards a loopback port to a service, so that a test can cut off one server without stopping the service. */
export async function startTcpRelay(targetUrl: string, defaultPort?: number): Promise<TcpRelay> {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (incoming) => {
    const outgoing = connect({
      host: target.hostname,
      port: Number(target.port || defaultPort),
      noDelay: true,
    });
    for (const [socket, peer] of [
      [incoming, outgoing],
      [outgoing, incoming],
    ] as const) {
      sockets.add(socket);
      socket.pipe(peer);
      socket.on('error', () => peer.destroy()).on('close', () => sockets.delete(socket));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${port}` }).href,
    async stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
      await once(server, 'close');
    },
    async restart() {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
