import {
  type NamedTarget,
  STORED_TEXT_MAX_LENGTH,
  type SyncRecord,
  syncRecordSchema,
} from '@virage/contracts';

import type { AppState } from '../../store/create-store.ts';
import { selectFavorites } from '../../store/favorites-slice.ts';
import { selectRouteHistory, selectSearches } from '../../store/history-slice.ts';
import { editRecords } from '../../store/user-data-actions.ts';
import type { ServiceContext } from '../service-context.ts';

type RecordEdit<Record = SyncRecord> = Record extends SyncRecord
  ? Omit<Record, 'updatedAt'>
  : never;

/** Applies edits at the current time. Parsing keeps a record that the server would refuse out of the queue. */
export function commitEdits({ store, dependencies }: ServiceContext, edits: RecordEdit[]): void {
  const updatedAt = new Date(dependencies.clock.getTimeMs()).toISOString();
  store.dispatch(editRecords(edits.map((edit) => syncRecordSchema.parse({ ...edit, updatedAt }))));
}

export function toStoredText(text: string): string {
  return text.replace(/\s+/g, ' ').trim().slice(0, STORED_TEXT_MAX_LENGTH);
}

export function toStoredTarget({ name, address, ...target }: NamedTarget): NamedTarget {
  return { ...target, name: toStoredText(name), address: address && toStoredText(address) };
}

/** Returns the favorites and the history as records, each list from its oldest item. */
export function collectItemRecords(state: AppState): SyncRecord[] {
  const records: SyncRecord[] = [];
  for (const { id, updatedAt, userId, ...value } of selectFavorites(state)) {
    records.unshift({ collection: 'favorites', id, updatedAt, value });
  }
  for (const { id, createdAt, ...value } of selectSearches(state)) {
    records.unshift({ collection: 'searches', id, updatedAt: createdAt, value });
  }
  for (const { id, updatedAt, ...value } of selectRouteHistory(state)) {
    records.unshift({ collection: 'routes', id, updatedAt, value });
  }
  return records;
}
