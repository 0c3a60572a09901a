import { createAction } from '@reduxjs/toolkit';
import type { SyncChange, SyncRecord, SyncResponse } from '@virage/contracts';

/** Edits made on this device. Each slice applies its own records, and the sync slice queues them. */
export const editRecords = createAction<SyncRecord[]>('userData/editRecords');

export interface SyncResult extends SyncResponse {
  userId: string;
  /** The edits that the server has not seen. They apply after `records`. */
  pendingChanges: SyncChange[];
  receivedAtMs: number;
}

export const applySyncResult = createAction<SyncResult>('userData/applySyncResult');

/** Removes an account's data from the device. */
export const clearUserData = createAction('userData/clearUserData');
