import { AGE_REFRESH_INTERVAL_MS } from '../../lib/format-short-age.ts';
import { useCurrentTimeMs } from '../app/useCurrentTimeMs.ts';
import { useCurrentUser } from './useCurrentUser.ts';

/** Returns when the current user's ban ends, or undefined if none is in force. */
export function useBanEndMs(): number | undefined {
  const bannedUntil = useCurrentUser()?.bannedUntil;
  const nowMs = useCurrentTimeMs(AGE_REFRESH_INTERVAL_MS);
  return bannedUntil && Date.parse(bannedUntil) > nowMs ? Date.parse(bannedUntil) : undefined;
}
