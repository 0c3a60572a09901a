import type { ModerationTarget } from '@virage/contracts';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Keyed by the email address, so that deleting and recreating an account gives no second flag. */
@Entity('flags')
export class FlagEntity {
  @PrimaryColumn('varchar')
  kind!: ModerationTarget['kind'];

  @PrimaryColumn('varchar')
  id!: string;

  @PrimaryColumn('char', { name: 'email_hash' })
  emailHash!: string;

  @Column('datetime', { name: 'created_at', precision: 3 })
  createdAt!: Date;
}
