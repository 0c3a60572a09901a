import type { ClientToServerEvents, ServerToClientEvents } from '@virage/contracts';
import type { Socket } from 'socket.io-client';

export type RealtimeSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

/** Returns a socket that is not yet connected. It calls `getToken` for every handshake. */
export type SocketFactory = (getToken: () => string | undefined) => RealtimeSocket;
