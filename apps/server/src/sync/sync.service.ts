import { Injectable } from '@nestjs/common';
import type { SyncRecord, SyncRequest, SyncResponse } from '@virage/contracts';
import { DataSource, type EntityManager } from 'typeorm';

import { Clock } from '../common/clock.ts';
import { RetentionService } from '../retention/retention.service.ts';
import { AccountRecords } from './account-records.ts';
import { correctClockSkew, type TimedRecord } from './correct-clock-skew.ts';
import { SyncDeviceEntity } from './sync-device.entity.ts';
import { SyncRecordEntity } from './sync-record.entity.ts';

const TOMBSTONE_RETENTION_S = 365 * 86_400;
/** A device's row expires before any tombstone that it has missed. It then gets a snapshot. */
const DEVICE_RETENTION_S = TOMBSTONE_RETENTION_S - 86_400;
/** Past this many changed records, most are tombstones and a snapshot is smaller. */
const MAX_DELTA_RECORD_COUNT = 2500;

function toSyncRecord({ collection, id, value, updatedAtMs }: TimedRecord): SyncRecord {
  return { collection, id, value, updatedAt: new Date(updatedAtMs).toISOString() } as SyncRecord;
}

@Injectable()
export class SyncService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    retention: RetentionService,
  ) {
    retention.addRule({
      table: 'sync_records',
      column: 'deleted_at',
      retentionS: TOMBSTONE_RETENTION_S,
    });
    retention.addRule({
      table: 'sync_devices',
      column: 'synced_at',
      retentionS: DEVICE_RETENTION_S,
    });
  }

  /** Applies the device's changes, and returns what has changed since its cursor. */
  exchangeChanges(userId: string, request: SyncRequest): Promise<SyncResponse> {
    const { deviceId, cursor } = request;
    const now = this.clock.getDate();
    // READ COMMITTED takes no gap locks, through which two accounts could deadlock.
    return this.dataSource.transaction('READ COMMITTED', async (manager) => {
      const version = await this.lockAccount(manager, userId);
      const records = new AccountRecords(
        manager.getRepository(SyncRecordEntity),
        userId,
        version,
        now,
      );
      const devices = manager.getRepository(SyncDeviceEntity);
      const device = await devices.findOneBy({ userId, deviceId });
      const { lastSequence = 0, lastChangeAtMs = 0 } = device ?? {};

      const newChanges = request.changes
        .filter(({ sequence }) => sequence > lastSequence)
        .sort((first, second) => first.sequence - second.sequence);
      const timedRecords = correctClockSkew(
        newChanges.map(({ record }) => record),
        { sentAtMs: Date.parse(request.sentAt), receivedAtMs: now.getTime(), lastChangeAtMs },
      );
      await records.mergeChanges(timedRecords, !device && cursor === undefined);
      await devices.upsert(
        {
          userId,
          deviceId,
          lastSequence: newChanges.at(-1)?.sequence ?? lastSequence,
          lastChangeAtMs: timedRecords.at(-1)?.updatedAtMs ?? lastChangeAtMs,
          syncedAt: now,
        },
        ['userId', 'deviceId'],
      );

      // A cursor at or past this version comes from before the database was restored from a backup.
      const delta =
        device && cursor !== undefined && cursor < version
          ? await records.findRecordsAfter(cursor, MAX_DELTA_RECORD_COUNT)
          : undefined;
      const isSnapshot = !delta || delta.length === MAX_DELTA_RECORD_COUNT;
      return {
        cursor: version,
        isSnapshot,
        records: (isSnapshot ? await records.findLiveRecords() : delta).map(toSyncRecord),
        itemCount: await records.countLiveRecords(['favorites', 'searches', 'routes']),
      };
    });
  }

  /** Returns the account's next version. The row lock makes versions commit in order. */
  private async lockAccount(manager: EntityManager, userId: string): Promise<number> {
    await manager.query(
      'INSERT INTO sync_accounts VALUES (?, 1) ON DUPLICATE KEY UPDATE version = version + 1',
      [userId],
    );
    const [account] = await manager.query<[{ version: number }]>(
      'SELECT version FROM sync_accounts WHERE user_id = ?',
      [userId],
    );
    return account.version;
  }
}
