import { io } from 'socket.io-client';

import type { SocketFactory } from '../../ports/socket.ts';

export function createSocketFactory(baseUrl: string): SocketFactory {
  return (getToken) =>
    io(baseUrl, {
      autoConnect: false,
      // Long polling would need sticky sessions in front of several server instances.
      transports: ['websocket'],
      // The delay doubles from 1 s, with jitter, so that a restarted server is not met by every driver at once.
      reconnectionDelay: 1000,
      reconnectionDelayMax: 30_000,
      auth: (sendCredentials) => sendCredentials({ token: getToken() }),
    });
}
