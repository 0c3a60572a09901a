import type { ModerationAction } from '@virage/contracts';
import { Column, Entity, JoinColumn, ManyToOne, PrimaryGeneratedColumn } from 'typeorm';

import { UserEntity } from '../auth/user.entity.ts';

/** The user columns have no foreign key: an entry outlives both accounts. */
@Entity('moderation_log')
export class ModerationLogEntryEntity {
  @PrimaryGeneratedColumn()
  id!: number;

  @Column('char', { name: 'moderator_id' })
  moderatorId!: string;

  @ManyToOne(() => UserEntity, { eager: true })
  @JoinColumn({ name: 'moderator_id' })
  moderator!: UserEntity | null;

  @Column('char', { name: 'author_id', nullable: true })
  authorId!: string | null;

  @ManyToOne(() => UserEntity, { eager: true })
  @JoinColumn({ name: 'author_id' })
  author!: UserEntity | null;

  @Column('varchar')
  type!: ModerationAction['type'];

  @Column('simple-json', { name: 'action_json' })
  action!: ModerationAction;

  @Column('datetime', { name: 'created_at', precision: 3 })
  createdAt!: Date;
}
