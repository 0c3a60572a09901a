import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The last change that the server applied from one device. */
@Entity('sync_devices')
export class SyncDeviceEntity {
  @PrimaryColumn('char', { name: 'user_id' })
  userId!: string;

  @PrimaryColumn('char', { name: 'device_id' })
  deviceId!: string;

  @Column('bigint', { name: 'last_sequence' })
  lastSequence!: number;

  @Column('bigint', { name: 'last_change_at_ms' })
  lastChangeAtMs!: number;

  @Column('datetime', { name: 'synced_at', precision: 3 })
  syncedAt!: Date;
}
