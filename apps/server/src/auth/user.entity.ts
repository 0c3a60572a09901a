import type { UserRole } from '@virage/contracts';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('users')
export class UserEntity {
  @PrimaryColumn('char')
  id!: string;

  @Column('varchar')
  email!: string;

  @Column('char', { name: 'email_hash' })
  emailHash!: string;

  @Column('varchar')
  nickname!: string;

  @Column('char', { name: 'nickname_key' })
  nicknameKey!: string;

  @Column('boolean', { name: 'has_chosen_nickname' })
  hasChosenNickname!: boolean;

  @Column('varchar')
  role!: UserRole;

  @Column('datetime', { name: 'created_at', precision: 3 })
  createdAt!: Date;
}
