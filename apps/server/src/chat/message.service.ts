import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { MessagePage, MessageRemoval, MessagesQuery } from '@virage/contracts';
import { In, Repository } from 'typeorm';

import { RealtimeService } from '../realtime/realtime.service.ts';
import { RetentionService } from '../retention/retention.service.ts';
import { getChannelRoom } from './channel-rooms.ts';
import { ChatMessageEntity, toChatMessage } from './chat-message.entity.ts';

export const MESSAGE_RETENTION_S = 30 * 86_400;

/** Reads messages, and tells the channels when their visibility changes. */
@Injectable()
export class MessageService {
  constructor(
    @InjectRepository(ChatMessageEntity) private readonly messages: Repository<ChatMessageEntity>,
    private readonly realtime: RealtimeService,
    retention: RetentionService,
  ) {
    retention.addRule({
      table: 'chat_messages',
      column: 'created_at',
      retentionS: MESSAGE_RETENTION_S,
    });
  }

  async findPage(channelId: string, { before, limit }: MessagesQuery): Promise<MessagePage> {
    const entities = await this.messages
      .createQueryBuilder('message')
      .leftJoinAndSelect('message.author', 'author')
      .where({ channelId, hidden: false })
      .andWhere('message.id < :before', { before: Number(before ?? Number.MAX_SAFE_INTEGER) })
      .orderBy('message.id', 'DESC')
      .limit(limit + 1)
      .getMany();
    return {
      messages: entities.slice(0, limit).reverse().map(toChatMessage),
      hasOlderMessages: entities.length > limit,
    };
  }

  /** Includes hidden messages, and loads each one's channel. */
  findMessages(messageIds: string[]): Promise<ChatMessageEntity[]> {
    return this.messages.find({
      where: { id: In(messageIds.map(Number)) },
      relations: { channel: true },
    });
  }

  /** Broadcasts the message's stored state: a removal if it is hidden, otherwise the message. */
  async publishVisibility(messageId: string): Promise<void> {
    const entity = await this.messages.findOneBy({ id: Number(messageId) });
    if (!entity) return;
    const { channelId } = entity;
    if (entity.hidden) this.publishRemoval({ channelId, messageId });
    else
      this.realtime.server.to(getChannelRoom(channelId)).emit('message:new', toChatMessage(entity));
  }

  hideAuthorMessages(authorId: string): Promise<void> {
    return this.removeAuthorMessages(authorId, () =>
      this.messages.update({ authorId }, { hidden: true, flagCount: 0 }),
    );
  }

  /** Runs `removeRows`, and then removes the author's messages from the channels' clients. */
  async removeAuthorMessages(authorId: string, removeRows: () => Promise<unknown>): Promise<void> {
    const channels = await this.messages.query<{ channelId: string }[]>(
      'SELECT DISTINCT channel_id AS channelId FROM chat_messages WHERE author_id = ?',
      [authorId],
    );
    await removeRows();
    for (const { channelId } of channels) this.publishRemoval({ channelId, authorId });
  }

  private publishRemoval(removal: MessageRemoval): void {
    this.realtime.server.to(getChannelRoom(removal.channelId)).emit('message:hidden', removal);
  }
}
