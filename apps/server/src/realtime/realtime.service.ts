import { WebSocketGateway, WebSocketServer } from '@nestjs/websockets';

import type { RealtimeServer } from './socket-types.ts';

/** Gives services the Socket.IO server. Its broadcasts reach the sockets of every instance. */
@WebSocketGateway()
export class RealtimeService {
  @WebSocketServer()
  readonly server!: RealtimeServer;
}
