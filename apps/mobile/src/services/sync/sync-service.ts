import { DEFAULT_SETTINGS, MAX_SYNC_CHANGE_COUNT, type Settings } from '@virage/contracts';

import { selectCurrentUserId } from '../../store/auth-session-slice.ts';
import { observeState } from '../../store/observe-state.ts';
import { changeSettings, restoreSettings } from '../../store/settings-slice.ts';
import {
  linkAccount,
  reportSyncFailure,
  requestSnapshot,
  selectSyncState,
} from '../../store/sync-slice.ts';
import { applySyncResult, clearUserData, editRecords } from '../../store/user-data-actions.ts';
import { runAuthorized } from '../auth/run-authorized.ts';
import type { ServiceContext } from '../service-context.ts';
import type { SocketService } from '../socket/socket-service.ts';
import { persistUserData } from './persist-user-data.ts';
import { collectItemRecords, commitEdits } from './records.ts';

const EDIT_DEBOUNCE_MS = 1000;
const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Keeps favorites, history and settings in step with the signed-in account. */
export function createSyncService(context: ServiceContext, socket: SocketService) {
  const { store, api, dependencies } = context;
  const { clock } = dependencies;
  const getSyncState = () => selectSyncState(store.getState());
  let runningSync: Promise<void> | undefined;
  let isExchangeNeeded = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let cancelScheduledSync = () => {};

  /** Queues all of the device's items for upload, under a new `deviceId`. */
  function linkDevice(userId: string): void {
    const records = collectItemRecords(store.getState());
    store.dispatch(linkAccount({ link: { userId, deviceId: dependencies.createUuid() }, records }));
  }

  /** Runs one request, and returns whether another is needed. */
  async function exchangeChanges(): Promise<boolean> {
    const { link, cursor, pendingChanges: queuedChanges } = getSyncState();
    if (!link || link.userId !== selectCurrentUserId(store.getState())) return false;
    const changes = queuedChanges.slice(0, MAX_SYNC_CHANGE_COUNT);
    const sentAt = new Date(clock.getTimeMs()).toISOString();
    const response = await runAuthorized(context, () =>
      api.account.exchangeChanges({ deviceId: link.deviceId, sentAt, cursor, changes }),
    );
    // The account left this device while the request was in flight.
    if (getSyncState().link !== link) return false;
    // The server's database was restored from a backup, and lacks this device's later records.
    if (cursor !== undefined && response.cursor <= cursor) {
      linkDevice(link.userId);
      return true;
    }

    const lastSentSequence = changes.at(-1)?.sequence ?? 0;
    const pendingChanges = getSyncState().pendingChanges.filter(
      ({ sequence }) => sequence > lastSentSequence,
    );
    const settings: Partial<Settings> = {};
    for (const record of [...response.records, ...pendingChanges.map(({ record }) => record)]) {
      if (record.collection === 'settings') Object.assign(settings, record.value);
    }
    store.dispatch(restoreSettings(settings));
    store.dispatch(
      applySyncResult({
        ...response,
        userId: link.userId,
        pendingChanges,
        receivedAtMs: clock.getTimeMs(),
      }),
    );
    if (pendingChanges.length > 0) return true;

    // The device lacks an item that was damaged in storage, or evicted in favour of one since deleted.
    const isIncomplete =
      !response.isSnapshot && collectItemRecords(store.getState()).length !== response.itemCount;
    if (isIncomplete) store.dispatch(requestSnapshot());
    return isIncomplete;
  }

  async function runExchanges(): Promise<void> {
    try {
      while (isExchangeNeeded) {
        isExchangeNeeded = false;
        if (await exchangeChanges()) isExchangeNeeded = true;
      }
      retryDelayMs = MIN_RETRY_DELAY_MS;
    } catch {
      store.dispatch(reportSyncFailure());
      scheduleSync(retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    } finally {
      runningSync = undefined;
    }
  }

  /** Never rejects: a failed sync keeps its changes and is retried. One request runs at a time. */
  function syncNow(): Promise<void> {
    cancelScheduledSync();
    isExchangeNeeded = true;
    return (runningSync ??= runExchanges());
  }

  function scheduleSync(delayMs: number): void {
    cancelScheduledSync();
    if (!selectCurrentUserId(store.getState())) return;
    cancelScheduledSync = clock.startTimeout(() => void syncNow(), delayMs);
  }

  function removeAccountData(): void {
    cancelScheduledSync();
    store.dispatch(restoreSettings(DEFAULT_SETTINGS));
    store.dispatch(clearUserData());
  }

  /** Data without an owner joins the account. Another account's data leaves the device. */
  function attachUser(userId: string | undefined): void {
    if (!userId) return;
    const { link } = getSyncState();
    if (link?.userId !== userId) {
      if (link) removeAccountData();
      linkDevice(userId);
    }
    void syncNow();
  }

  function recordSettingChanges(settings: Partial<Settings>): void {
    const keys = Object.keys(settings) as (keyof Settings)[];
    commitEdits(
      context,
      keys.map((id) => ({ collection: 'settings', id, value: { [id]: settings[id] } })),
    );
  }

  /** Must run before the session is restored. */
  async function startSync(): Promise<void> {
    await persistUserData(context);
    context.startListening({
      actionCreator: changeSettings,
      effect: ({ payload }) => recordSettingChanges(payload),
    });
    context.startListening({
      actionCreator: editRecords,
      effect: () => scheduleSync(EDIT_DEBOUNCE_MS),
    });
    observeState(store, selectCurrentUserId, attachUser);
    // Also on leaving the foreground, where the debounce timer may never fire.
    dependencies.isInForeground.subscribe(() => void syncNow());
    socket.subscribeToConnect(() => void syncNow());
    socket.subscribe('sync:changed', ({ deviceId }) => {
      if (deviceId !== getSyncState().link?.deviceId) void syncNow();
    });
  }

  return { syncNow, removeAccountData, startSync };
}

export type SyncService = ReturnType<typeof createSyncService>;
