import type { SyncCollection, SyncRecord } from '@virage/contracts';

import type { SyncResult } from './user-data-actions.ts';

/** Describes a list whose items are sync records. Lists are ordered newest first. */
export interface SyncedList<Item> {
  collection: SyncCollection;
  limit?: number;
  /** Returns null for a deletion. `userId` is given for a record that came from the server. */
  toItem: (record: SyncRecord, userId?: string) => Item | null;
  getTimestamp: (item: Item) => string;
}

function applyRecords<Item extends { id: string }>(
  { collection, toItem }: SyncedList<Item>,
  items: Item[],
  records: SyncRecord[],
  userId?: string,
): Item[] {
  return records.reduce((currentItems, record) => {
    if (record.collection === 'historyClears' && record.id === collection) return [];
    if (record.collection !== collection) return currentItems;
    const item = toItem(record, userId);
    const otherItems = currentItems.filter(({ id }) => id !== record.id);
    return item ? [item, ...otherItems] : otherItems;
  }, items);
}

/** Edits go first whatever their time, since this device's clock may differ from the server's. */
export function applyEdits<Item extends { id: string }>(
  list: SyncedList<Item>,
  items: Item[],
  records: SyncRecord[],
): Item[] {
  const editedItems = applyRecords(list, items, records);
  return editedItems.length > (list.limit ?? Infinity)
    ? editedItems.slice(0, list.limit)
    : editedItems;
}

export function mergeSyncResult<Item extends { id: string }>(
  list: SyncedList<Item>,
  items: Item[],
  { isSnapshot, records, userId, pendingChanges }: SyncResult,
): Item[] {
  const mergedItems = applyRecords(list, isSnapshot ? [] : items, records, userId);
  if (mergedItems === items) return items;
  const getSortKey = (item: Item) => list.getTimestamp(item) + item.id;
  mergedItems.sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
  return applyEdits(
    list,
    mergedItems,
    pendingChanges.map(({ record }) => record),
  );
}
