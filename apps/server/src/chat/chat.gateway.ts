import { ConnectedSocket, MessageBody, SubscribeMessage } from '@nestjs/websockets';
import {
  type ChannelReference,
  channelReferenceSchema,
  type ChatMessage,
  type MessageDraft,
  messageDraftSchema,
  type User,
} from '@virage/contracts';

import { CurrentUser, RejectBannedUsers } from '../auth/access.decorators.ts';
import { ApiException } from '../common/api-exception.ts';
import { Public } from '../common/public.decorator.ts';
import { RealtimeGateway } from '../realtime/realtime-gateway.decorator.ts';
import type { RealtimeSocket } from '../realtime/socket-types.ts';
import { getChannelRoom, isChannelRoom } from './channel-rooms.ts';
import { ChannelService } from './channel.service.ts';
import { MessageSender } from './message-sender.ts';

const MAX_CHANNELS_PER_SOCKET = 20;

@RealtimeGateway()
export class ChatGateway {
  constructor(
    private readonly channels: ChannelService,
    private readonly sender: MessageSender,
  ) {}

  @SubscribeMessage('join')
  async joinChannel(
    @ConnectedSocket() socket: RealtimeSocket,
    @MessageBody({ schema: channelReferenceSchema }) { channelId }: ChannelReference,
  ): Promise<void> {
    const room = getChannelRoom(channelId);
    if (socket.rooms.has(room)) return;
    await this.channels.assertChannelExists(channelId);
    if ([...socket.rooms].filter(isChannelRoom).length >= MAX_CHANNELS_PER_SOCKET) {
      throw new ApiException(
        'FORBIDDEN',
        `A socket joins at most ${MAX_CHANNELS_PER_SOCKET} channels.`,
      );
    }
    await socket.join(room);
  }

  @SubscribeMessage('leave')
  @Public()
  async leaveChannel(
    @ConnectedSocket() socket: RealtimeSocket,
    @MessageBody({ schema: channelReferenceSchema }) { channelId }: ChannelReference,
  ): Promise<void> {
    await socket.leave(getChannelRoom(channelId));
  }

  @SubscribeMessage('message:send')
  @RejectBannedUsers()
  async sendMessage(
    @CurrentUser() user: User,
    @MessageBody({ schema: messageDraftSchema }) draft: MessageDraft,
  ): Promise<{ message: ChatMessage }> {
    return { message: await this.sender.sendMessage(user, draft) };
  }
}
