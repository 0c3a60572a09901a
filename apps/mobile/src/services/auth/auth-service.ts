import { type User, userSchema, type VerifyRequest } from '@virage/contracts';

import {
  endSession,
  selectAuthToken,
  selectCurrentUserId,
  selectSessionUser,
  updateSession,
} from '../../store/auth-session-slice.ts';
import { observeState } from '../../store/observe-state.ts';
import { selectLanguage } from '../../store/settings-slice.ts';
import { selectSyncState } from '../../store/sync-slice.ts';
import type { ServiceContext } from '../service-context.ts';
import type { SocketService } from '../socket/socket-service.ts';
import { persistState } from '../storage/persist-state.ts';
import type { SyncService } from '../sync/sync-service.ts';
import { runAuthorized } from './run-authorized.ts';

export function createAuthService(
  context: ServiceContext,
  socket: SocketService,
  sync: SyncService,
) {
  const { store, api, dependencies, i18n, showToast } = context;
  const { tokenStorage, isInForeground } = dependencies;

  function receiveUser(user: User): void {
    if (user.id === selectCurrentUserId(store.getState())) store.dispatch(updateSession({ user }));
  }

  /** Renews the token, and picks up a role or a ban that changed while the socket was closed. */
  async function refreshSession(): Promise<void> {
    const token = selectAuthToken(store.getState());
    if (!token) return;
    const session = await runAuthorized(context, () => api.account.refreshSession()).catch(
      () => undefined,
    );
    if (session && token === selectAuthToken(store.getState()))
      store.dispatch(updateSession(session));
  }

  /** Discards the changes that have not synced. */
  function signOut(): void {
    store.dispatch(endSession());
    sync.removeAccountData();
  }

  async function restoreSession(): Promise<void> {
    await persistState(context, {
      key: 'user',
      version: 1,
      schema: userSchema.optional(),
      select: selectSessionUser,
      restore: (user) => updateSession({ user }),
    });
    // iOS keeps the keychain of a deleted app, so a token without a user is from an earlier install.
    if (selectSessionUser(store.getState())) {
      store.dispatch(
        updateSession({ token: await tokenStorage.readToken().catch(() => undefined) }),
      );
    }
    let lastWrite = Promise.resolve();
    observeState(store, selectAuthToken, (token) => {
      lastWrite = lastWrite
        .then(() => (token ? tokenStorage.writeToken(token) : tokenStorage.deleteToken()))
        .catch(() => showToast(i18n.t('common.saveFailed'), 'error'));
    });
  }

  return {
    signOut,

    requestCode: (email: string): Promise<void> =>
      api.account.requestCode({ email, language: selectLanguage(store.getState()) }),

    verifyCode: async (request: VerifyRequest): Promise<void> => {
      const session = await api.account.verifyCode(request);
      const previousUser = selectSessionUser(store.getState());
      // The sync state also records who owns the data. Either record is enough if the other is damaged.
      if (previousUser && previousUser.id !== session.user.id) sync.removeAccountData();
      store.dispatch(updateSession(session));
    },

    setNickname: async (nickname: string): Promise<void> => {
      receiveUser(await runAuthorized(context, () => api.account.updateAccount({ nickname })));
    },

    /** Syncs, and then signs out unless that would lose changes. Returns whether it signed out. */
    signOutIfSynced: async (): Promise<boolean> => {
      await sync.syncNow();
      const isSynced = selectSyncState(store.getState()).pendingChanges.length === 0;
      if (isSynced) signOut();
      return isSynced;
    },

    deleteAccount: async (): Promise<void> => {
      await runAuthorized(context, () => api.account.deleteAccount());
      signOut();
    },

    async startSession(): Promise<void> {
      await restoreSession();
      socket.subscribe('account:update', receiveUser);
      socket.subscribeToConnect(() => void refreshSession());
      socket.subscribeToServerDisconnect(() => void refreshSession());
      isInForeground.subscribe(() => {
        if (isInForeground.getValue()) void refreshSession();
      });
    },
  };
}
