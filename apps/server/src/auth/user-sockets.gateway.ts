import { type OnGatewayConnection, WebSocketGateway } from '@nestjs/websockets';
import type { User } from '@virage/contracts';

import { RealtimeService } from '../realtime/realtime.service.ts';
import type { RealtimeSocket } from '../realtime/socket-types.ts';
import { TokenService } from './token.service.ts';

const getUserRoom = (userId: string) => `user:${userId}`;

/** Addresses all the sockets of one user. A socket without a valid token connects as signed out. */
@WebSocketGateway()
export class UserSocketsGateway implements OnGatewayConnection {
  constructor(
    private readonly tokens: TokenService,
    private readonly realtime: RealtimeService,
  ) {}

  handleConnection(socket: RealtimeSocket): void {
    const userId = this.tokens.getUserId(socket.handshake.auth.token);
    if (userId) void socket.join(getUserRoom(userId));
  }

  publishUser(user: User): void {
    this.realtime.server.to(getUserRoom(user.id)).emit('account:update', user);
  }

  publishSyncChange(userId: string, deviceId: string): void {
    this.realtime.server.to(getUserRoom(userId)).emit('sync:changed', { deviceId });
  }

  closeSockets(userId: string): void {
    const sockets = this.realtime.server.in(getUserRoom(userId));
    // The Redis adapter sends even local disconnections through Redis, which may be down.
    sockets.local.disconnectSockets();
    sockets.disconnectSockets();
  }
}
