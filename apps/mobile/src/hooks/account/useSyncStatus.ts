import { useTranslation } from 'react-i18next';

import { AGE_REFRESH_INTERVAL_MS, formatShortAge } from '../../lib/format-short-age.ts';
import { selectSyncState } from '../../store/sync-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';
import { useCurrentTimeMs } from '../app/useCurrentTimeMs.ts';
import { useIsOnline } from '../app/useIsOnline.ts';
import { useCurrentUser, useExpiredUser } from './useCurrentUser.ts';

interface SyncStatus {
  text: string;
  tone: 'neutral' | 'success' | 'warning';
}

export function useSyncStatus(): SyncStatus {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const expiredUser = useExpiredUser();
  const isOnline = useIsOnline();
  const nowMs = useCurrentTimeMs(AGE_REFRESH_INTERVAL_MS);
  const { pendingChanges, syncedAtMs, hasFailed } = useAppSelector(selectSyncState);
  const count = pendingChanges.length;

  if (expiredUser) return { text: t('account.sync.expired'), tone: 'warning' };
  if (!user) return { text: t('account.sync.local'), tone: 'neutral' };
  if (count > 0 && (hasFailed || !isOnline))
    return { text: t('account.sync.waiting', { count }), tone: 'warning' };
  if (hasFailed) return { text: t('account.sync.failed'), tone: 'warning' };
  if (count > 0 || syncedAtMs === undefined)
    return { text: t('account.sync.syncing'), tone: 'neutral' };
  const text =
    nowMs - syncedAtMs < 60_000
      ? t('account.sync.justNow')
      : t('account.sync.earlier', { age: formatShortAge(syncedAtMs, nowMs, t) });
  return { text, tone: 'success' };
}

export function useHasUnsyncedChanges(): boolean {
  return useAppSelector((state) => selectSyncState(state).pendingChanges.length > 0);
}
