import { Entity, JoinColumn, ManyToOne, PrimaryColumn } from 'typeorm';

import { UserEntity } from '../auth/user.entity.ts';

@Entity('user_blocks')
export class UserBlockEntity {
  @PrimaryColumn('char', { name: 'user_id' })
  userId!: string;

  @PrimaryColumn('char', { name: 'blocked_user_id' })
  blockedUserId!: string;

  @ManyToOne(() => UserEntity, { eager: true })
  @JoinColumn({ name: 'blocked_user_id' })
  blockedUser!: UserEntity;
}
