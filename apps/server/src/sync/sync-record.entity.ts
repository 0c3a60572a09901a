import type { SyncCollection, SyncRecord } from '@virage/contracts';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The key starts with the user, so one account's ids cannot address another's records. */
@Entity('sync_records')
export class SyncRecordEntity {
  @PrimaryColumn('char', { name: 'user_id' })
  userId!: string;

  @PrimaryColumn('varchar')
  collection!: SyncCollection;

  @PrimaryColumn('varchar')
  id!: string;

  /** Null in a tombstone. */
  @Column('simple-json', { name: 'value_json', nullable: true })
  value!: SyncRecord['value'];

  /** On the server's clock. */
  @Column('bigint', { name: 'updated_at_ms' })
  updatedAtMs!: number;

  /** The account's version when the row was written. Cursors refer to it. */
  @Column('bigint')
  version!: number;

  @Column('datetime', { name: 'deleted_at', precision: 3, nullable: true })
  deletedAt!: Date | null;
}
