import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A ban belongs to the email address, so that it outlives the account. */
@Entity('bans')
export class BanEntity {
  @PrimaryColumn('char', { name: 'email_hash' })
  emailHash!: string;

  /** The account that was banned, which may since have been deleted. */
  @Column('char', { name: 'user_id' })
  userId!: string;

  @Column('datetime', { name: 'banned_until', precision: 3 })
  bannedUntil!: Date;
}
