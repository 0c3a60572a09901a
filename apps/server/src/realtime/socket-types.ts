import type { ClientToServerEvents, ServerToClientEvents } from '@virage/contracts';
import type { Server, Socket } from 'socket.io';

export type RealtimeServer = Server<ClientToServerEvents, ServerToClientEvents>;
export type RealtimeSocket = Socket<ClientToServerEvents, ServerToClientEvents>;
