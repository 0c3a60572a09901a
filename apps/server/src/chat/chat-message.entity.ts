import type { ChatMessage } from '@virage/contracts';
import { Column, Entity, JoinColumn, ManyToOne, PrimaryGeneratedColumn } from 'typeorm';

import { UserEntity } from '../auth/user.entity.ts';
import { ChatChannelEntity } from './chat-channel.entity.ts';

@Entity('chat_messages')
export class ChatMessageEntity {
  @PrimaryGeneratedColumn()
  id!: number;

  @Column('varchar', { name: 'channel_id' })
  channelId!: string;

  @ManyToOne(() => ChatChannelEntity)
  @JoinColumn({ name: 'channel_id' })
  channel!: ChatChannelEntity;

  @Column('char', { name: 'author_id' })
  authorId!: string;

  @ManyToOne(() => UserEntity, { eager: true })
  @JoinColumn({ name: 'author_id' })
  author!: UserEntity;

  @Column('char', { name: 'client_message_id', nullable: true })
  clientMessageId!: string | null;

  @Column('mediumtext')
  text!: string;

  @Column('datetime', { name: 'created_at', precision: 3 })
  createdAt!: Date;

  @Column('boolean')
  hidden!: boolean;

  @Column('int', { name: 'flag_count' })
  flagCount!: number;
}

export function toChatMessage(entity: ChatMessageEntity): ChatMessage {
  const { channelId, authorId, text, hidden, flagCount } = entity;
  return {
    id: String(entity.id),
    channelId,
    authorId,
    authorNickname: entity.author.nickname,
    text,
    createdAt: entity.createdAt.toISOString(),
    hidden,
    flagCount,
    clientMessageId: entity.clientMessageId ?? undefined,
  };
}
