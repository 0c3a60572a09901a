import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  CHAT_MESSAGE_INTERVAL_S,
  type ChatMessage,
  type MessageDraft,
  type User,
} from '@virage/contracts';
import { Repository } from 'typeorm';

import { ApiException } from '../common/api-exception.ts';
import { Clock } from '../common/clock.ts';
import { getDriverErrorCode, isDuplicateKeyError } from '../database/database-errors.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { getChannelRoom } from './channel-rooms.ts';
import { ChatMessageEntity, toChatMessage } from './chat-message.entity.ts';

/**
 * Posts messages without a transaction or a lock. Each message takes the number after its author's
 * previous one, and a unique index admits only one of the parallel sends that read the same number.
 */
@Injectable()
export class MessageSender {
  constructor(
    @InjectRepository(ChatMessageEntity) private readonly messages: Repository<ChatMessageEntity>,
    private readonly realtime: RealtimeService,
    private readonly clock: Clock,
  ) {}

  async sendMessage(author: User, draft: MessageDraft): Promise<ChatMessage> {
    const [previous] = await this.messages.query<{ sequence: number; createdAt: Date }[]>(
      `SELECT author_sequence AS sequence, created_at AS createdAt FROM chat_messages
       WHERE author_id = ? ORDER BY author_sequence DESC LIMIT 1`,
      [author.id],
    );
    const elapsedS = previous
      ? (this.clock.getTimeMs() - previous.createdAt.getTime()) / 1000
      : Infinity;
    const waitS = CHAT_MESSAGE_INTERVAL_S - elapsedS;
    const message =
      waitS <= 0 && (await this.insertMessage(author, draft, (previous?.sequence ?? 0) + 1));
    if (message) {
      this.realtime.server.to(getChannelRoom(draft.channelId)).emit('message:new', message);
      return message;
    }

    const { clientMessageId } = draft;
    const original =
      clientMessageId && (await this.messages.findOneBy({ authorId: author.id, clientMessageId }));
    if (original) return toChatMessage(original);
    const retryAfterS = waitS > 0 ? Math.ceil(waitS) : CHAT_MESSAGE_INTERVAL_S;
    throw new ApiException('RATE_LIMITED', `Send the next message in ${retryAfterS} s.`, {
      retryAfterS,
    });
  }

  /** Returns undefined if `sequence` or the draft's `clientMessageId` is already taken. */
  private async insertMessage(
    author: User,
    draft: MessageDraft,
    sequence: number,
  ): Promise<ChatMessage | undefined> {
    const createdAt = this.clock.getDate();
    try {
      const { insertId } = await this.messages.query<{ insertId: number }>(
        `INSERT INTO chat_messages (channel_id, author_id, author_sequence, client_message_id, text, created_at)
         VALUES (?, ?, ?, ?, ?, ?)`,
        [
          draft.channelId,
          author.id,
          sequence,
          draft.clientMessageId ?? null,
          draft.text,
          createdAt,
        ],
      );
      return {
        ...draft,
        id: String(insertId),
        authorId: author.id,
        authorNickname: author.nickname,
        createdAt: createdAt.toISOString(),
        hidden: false,
        flagCount: 0,
      };
    } catch (error) {
      if (isDuplicateKeyError(error)) return undefined;
      if (!getDriverErrorCode(error)?.startsWith('ER_NO_REFERENCED_ROW')) throw error;
      throw new ApiException('NOT_FOUND', `Channel ${draft.channelId} does not exist.`);
    }
  }
}
