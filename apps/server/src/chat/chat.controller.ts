import { Controller, Delete, Get, HttpCode, Param, Put, Query } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import {
  type BlockedUsersResponse,
  blockedUsersResponseSchema,
  channelIdSchema,
  type ChannelsQuery,
  channelsQuerySchema,
  type ChannelsResponse,
  channelsResponseSchema,
  type MessagePage,
  messagePageSchema,
  type MessagesQuery,
  messagesQuerySchema,
  type User,
} from '@virage/contracts';
import { z } from 'zod';

import { CurrentUser } from '../auth/access.decorators.ts';
import { BlockService } from './block.service.ts';
import { ChannelService } from './channel.service.ts';
import { MessageService } from './message.service.ts';

@Controller('chat')
export class ChatController {
  constructor(
    private readonly channels: ChannelService,
    private readonly messages: MessageService,
    private readonly blocks: BlockService,
  ) {}

  @Get('channels')
  @ApiOkResponse({ standardSchema: channelsResponseSchema })
  async listChannels(
    @Query({ schema: channelsQuerySchema }) query: ChannelsQuery,
  ): Promise<ChannelsResponse> {
    return { channels: await this.channels.findChannels(query) };
  }

  @Get('channels/:id/messages')
  @ApiOkResponse({ standardSchema: messagePageSchema })
  async listMessages(
    @Param('id', { schema: channelIdSchema }) channelId: string,
    @Query({ schema: messagesQuerySchema }) query: MessagesQuery,
  ): Promise<MessagePage> {
    const page = await this.messages.findPage(channelId, query);
    if (page.messages.length === 0) await this.channels.assertChannelExists(channelId);
    return page;
  }

  @Get('blocks')
  @ApiOkResponse({ standardSchema: blockedUsersResponseSchema })
  async listBlockedUsers(@CurrentUser() user: User): Promise<BlockedUsersResponse> {
    return { users: await this.blocks.findBlockedUsers(user.id) };
  }

  @Put('blocks/:userId')
  @HttpCode(204)
  @ApiNoContentResponse()
  blockUser(
    @CurrentUser() user: User,
    @Param('userId', { schema: z.uuid() }) blockedUserId: string,
  ): Promise<void> {
    return this.blocks.blockUser(user.id, blockedUserId);
  }

  @Delete('blocks/:userId')
  @HttpCode(204)
  @ApiNoContentResponse()
  unblockUser(
    @CurrentUser() user: User,
    @Param('userId', { schema: z.uuid() }) blockedUserId: string,
  ): Promise<void> {
    return this.blocks.unblockUser(user.id, blockedUserId);
  }
}
