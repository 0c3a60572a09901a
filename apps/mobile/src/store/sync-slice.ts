import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { getRecordKey, HISTORY_LIMITS, type SyncChange, type SyncRecord } from '@virage/contracts';

import { applySyncResult, clearUserData, editRecords } from './user-data-actions.ts';

export interface SyncState {
  /** The account that owns the data on this device. It outlasts an expired token. */
  link?: { userId: string; deviceId: string };
  cursor?: number;
  lastSequence: number;
  /** At most one for each record, in the order of their sequence. */
  pendingChanges: SyncChange[];
  syncedAtMs?: number;
  hasFailed?: boolean;
}

const initialState: SyncState = { lastSequence: 0, pendingChanges: [] };

function isSuperseded(earlier: SyncRecord, later: SyncRecord): boolean {
  return (
    getRecordKey(earlier) === getRecordKey(later) ||
    (later.collection === 'historyClears' && later.id === earlier.collection)
  );
}

function enqueueRecords(state: SyncState, records: SyncRecord[]): SyncState {
  let { lastSequence, pendingChanges } = state;
  for (const record of records) {
    pendingChanges = pendingChanges.filter((change) => !isSuperseded(change.record, record));
    // A counter alone would repeat after a failed write to storage, and the server skips a repeat.
    lastSequence = Math.max(lastSequence + 1, Date.parse(record.updatedAt));
    pendingChanges.push({ sequence: lastSequence, record });
  }
  // Items that have already left the history need no upload, however long the device is offline.
  const evictedChanges = Object.entries(HISTORY_LIMITS).flatMap(([collection, limit]) =>
    pendingChanges
      .filter(({ record }) => record.collection === collection && record.value)
      .slice(0, -limit),
  );
  return {
    ...state,
    lastSequence,
    pendingChanges: pendingChanges.filter((change) => !evictedChanges.includes(change)),
  };
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    restoreSyncState: (_state, { payload }: PayloadAction<SyncState>) => payload,
    /** Queues the device's `records` and changed settings for their first upload, the oldest first. */
    linkAccount(
      state,
      { payload }: PayloadAction<Pick<SyncState, 'link'> & { records: SyncRecord[] }>,
    ) {
      const records = [
        ...payload.records,
        ...current(state).pendingChanges.map(({ record }) => record),
      ].sort((first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt));
      return enqueueRecords({ ...initialState, link: payload.link }, records);
    },
    requestSnapshot(state) {
      state.cursor = undefined;
    },
    reportSyncFailure(state) {
      state.hasFailed = true;
    },
  },
  extraReducers: (builder) =>
    builder
      // Before sign-in only the times of settings are kept: a deletion must not reach a later account.
      .addCase(editRecords, (state, { payload }) =>
        enqueueRecords(
          current(state),
          payload.filter(({ collection }) => state.link || collection === 'settings'),
        ),
      )
      .addCase(applySyncResult, (state, { payload: { cursor, pendingChanges, receivedAtMs } }) => ({
        ...state,
        cursor,
        pendingChanges,
        syncedAtMs: receivedAtMs,
        hasFailed: false,
      }))
      .addCase(clearUserData, () => initialState),
  selectors: { selectSyncState: (state) => state },
});

export const { restoreSyncState, linkAccount, requestSnapshot, reportSyncFailure } =
  syncSlice.actions;
export const { selectSyncState } = syncSlice.selectors;
