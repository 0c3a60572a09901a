import {
  getRecordKey,
  HISTORY_LIMITS,
  type HistoryCollection,
  historyCollectionSchema,
  type SyncCollection,
} from '@virage/contracts';
import { In, IsNull, MoreThan, type Repository } from 'typeorm';

import { ApiException } from '../common/api-exception.ts';
import type { TimedRecord } from './correct-clock-skew.ts';
import type { SyncRecordEntity } from './sync-record.entity.ts';

/** Four times what the app lets a driver save, so that devices that were offline can still merge. */
const MAX_FAVORITE_COUNT = 2000;

/** One account's records, inside a transaction that holds the account's lock. */
export class AccountRecords {
  constructor(
    private readonly repository: Repository<SyncRecordEntity>,
    private readonly userId: string,
    private readonly version: number,
    private readonly now: Date,
  ) {}

  /**
   * Keeps the later of each change and its stored record. A stored record that wins is written
   * again under this version, so that the device whose change lost receives it.
   */
  async mergeChanges(changes: TimedRecord[], isFirstUpload: boolean): Promise<void> {
    if (changes.length === 0) return;
    const storedRecords = await this.repository.findBy({
      userId: this.userId,
      id: In([...changes.map(({ id }) => id), ...historyCollectionSchema.options]),
    });
    const recordByKey = new Map<string, TimedRecord>(
      storedRecords.map((record) => [getRecordKey(record), record]),
    );
    const getTimeMs = (collection: SyncCollection, id: string) =>
      recordByKey.get(getRecordKey({ collection, id }))?.updatedAtMs ?? -1;

    for (const change of changes) {
      if (change.updatedAtMs < getTimeMs(change.collection, change.id)) continue;
      // History from before sign-in was not the account's yet, so an earlier clear does not apply to it.
      const isCleared =
        !isFirstUpload && change.updatedAtMs < getTimeMs('historyClears', change.collection);
      recordByKey.set(getRecordKey(change), isCleared ? { ...change, value: null } : change);
    }
    const changedKeys = new Set(changes.map(getRecordKey));
    await this.writeRecords([...changedKeys].map((key) => recordByKey.get(key)!));

    const changedCollections = new Set(changes.map(({ collection }) => collection));
    for (const history of historyCollectionSchema.options) {
      if (changedKeys.has(getRecordKey({ collection: 'historyClears', id: history }))) {
        await this.trimHistory(history, getTimeMs('historyClears', history));
      } else if (changedCollections.has(history)) {
        await this.trimHistory(history, 0);
      }
    }
    if (
      changedCollections.has('favorites') &&
      (await this.countLiveRecords(['favorites'])) > MAX_FAVORITE_COUNT
    ) {
      throw new ApiException(
        'PAYLOAD_TOO_LARGE',
        `An account holds at most ${MAX_FAVORITE_COUNT} favorites.`,
      );
    }
  }

  findLiveRecords(): Promise<TimedRecord[]> {
    return this.repository.findBy({ userId: this.userId, deletedAt: IsNull() });
  }

  findRecordsAfter(cursor: number, limit: number): Promise<TimedRecord[]> {
    return this.repository.find({
      where: { userId: this.userId, version: MoreThan(cursor) },
      take: limit,
    });
  }

  countLiveRecords(collections: SyncCollection[]): Promise<number> {
    return this.repository.countBy({
      userId: this.userId,
      collection: In(collections),
      deletedAt: IsNull(),
    });
  }

  /** A tombstone keeps its item's time, so that a later repeat of the search still wins. */
  private async trimHistory(collection: HistoryCollection, clearedAtMs: number): Promise<void> {
    const items = await this.repository.find({
      select: { userId: true, collection: true, id: true, updatedAtMs: true },
      where: { userId: this.userId, collection, deletedAt: IsNull() },
      order: { updatedAtMs: 'DESC', id: 'DESC' },
    });
    await this.writeRecords(
      items
        .filter(
          (item, index) => index >= HISTORY_LIMITS[collection] || item.updatedAtMs < clearedAtMs,
        )
        .map((item) => ({ ...item, value: null })),
    );
  }

  private async writeRecords(records: TimedRecord[]): Promise<void> {
    const { userId, version, now } = this;
    await this.repository.upsert(
      records.map((record) => ({
        ...record,
        userId,
        version,
        deletedAt: record.value ? null : now,
      })),
      ['userId', 'collection', 'id'],
    );
  }
}
