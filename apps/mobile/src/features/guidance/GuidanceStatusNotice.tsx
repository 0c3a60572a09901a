import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/app/useIsOnline.ts';
import { useDependencies } from '../../hooks/app/useRuntime.ts';
import { useDrivingStatus } from '../../hooks/guidance/useDrivingStatus.ts';
import { useGuidanceActions } from '../../hooks/guidance/useGuidanceActions.ts';
import { useGuidanceNotices } from '../../hooks/guidance/useGuidanceNotices.ts';
import { useSessionState } from '../../hooks/guidance/useSessionState.ts';
import { useIsMoving } from '../../hooks/location/useIsMoving.ts';
import { WarningBanner } from './WarningBanner.tsx';

const STATUS_STYLES = {
  weak_signal: { icon: 'locate-outline', tone: 'warning' },
  estimated_position: { icon: 'locate-outline', tone: 'accent' },
  reroute_failed: { icon: 'alert-circle-outline', tone: 'warning' },
  rerouting: { icon: 'sync-outline', tone: 'accent' },
  closure_ahead: { icon: 'remove-circle-outline', tone: 'error', isMinor: false },
  faster_route: { icon: 'flash-outline', tone: 'success' },
  background_paused: { icon: 'pause-circle-outline', tone: 'accent' },
  voice_missing: { icon: 'volume-mute-outline', tone: 'warning' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
} as const;

/** These stay in the store until they have been shown. The others end with their cause. */
const ONE_TIME_NOTICES = ['background_paused', 'voice_missing'] as const;
const ONE_TIME_NOTICE_DURATION_MS = 15_000;

function useGuidanceStatus(): keyof typeof STATUS_STYLES | undefined {
  const signal = useDrivingStatus()?.signal;
  const isRerouting = useSessionState() === 'rerouting';
  const isOnline = useIsOnline();
  const notices = useGuidanceNotices();

  if (signal === 'weak') return 'weak_signal';
  if (signal === 'estimated') return 'estimated_position';
  // Offline, the missing connection is the reason that a reroute fails, and is shown instead.
  if (isRerouting && !isOnline) return 'offline';
  if (isRerouting) return notices.includes('reroute_failed') ? 'reroute_failed' : 'rerouting';
  const notice = notices.findLast((name) => name !== 'reroute_failed');
  return notice ?? (isOnline ? undefined : 'offline');
}

/** Shows one notice about the state of guidance itself. None needs a tap. */
export function GuidanceStatusNotice() {
  const { t } = useTranslation();
  const { clock, isInForeground } = useDependencies();
  const isVisible = useSyncExternalStore(isInForeground.subscribe, isInForeground.getValue);
  const { dismissNotice } = useGuidanceActions();
  // Before the car moves, the questions of a first drive may cover the notice.
  const isMoving = useIsMoving();
  const status = useGuidanceStatus();

  useEffect(() => {
    const notice = ONE_TIME_NOTICES.find((name) => name === status);
    if (!notice || !isVisible || !isMoving) return;
    return clock.startTimeout(() => dismissNotice(notice), ONE_TIME_NOTICE_DURATION_MS);
  }, [clock, dismissNotice, isVisible, isMoving, status]);

  if (!status) return null;
  return (
    <WarningBanner isMinor {...STATUS_STYLES[status]} message={t(`guidance.status.${status}`)} />
  );
}
