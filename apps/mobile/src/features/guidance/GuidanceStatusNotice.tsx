import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui/Notice.tsx';
import { useIsOnline } from '../../hooks/app/useIsOnline.ts';
import { useDrivingStatus } from '../../hooks/guidance/useDrivingStatus.ts';
import { useGuidanceActions } from '../../hooks/guidance/useGuidanceActions.ts';
import { useGuidanceNotices } from '../../hooks/guidance/useGuidanceNotices.ts';
import { useSessionState } from '../../hooks/guidance/useSessionState.ts';

const NOTICE_STYLES = {
  voice_missing: { icon: 'volume-mute-outline', tone: 'warning' },
  background_paused: { icon: 'pause-circle-outline', tone: 'accent' },
  faster_route: { icon: 'flash-outline', tone: 'success' },
  closure_ahead: { icon: 'remove-circle-outline', tone: 'error' },
  reroute_failed: { icon: 'alert-circle-outline', tone: 'warning' },
} as const;

/** Shows one line about the state of guidance itself. The faults that affect it most come first. */
export function GuidanceStatusNotice() {
  const { t } = useTranslation();
  const signal = useDrivingStatus()?.signal;
  const sessionState = useSessionState();
  const isOnline = useIsOnline();
  // Offline, the missing connection is the reason that a reroute fails, and is shown instead.
  const notice = useGuidanceNotices().findLast((name) => isOnline || name !== 'reroute_failed');
  const { dismissNotice } = useGuidanceActions();

  if (sessionState === 'arrived') return null;
  if (signal === 'weak')
    return <Notice icon="locate-outline" message={t('guidance.status.weakSignal')} />;
  if (signal === 'estimated') {
    return (
      <Notice
        icon="locate-outline"
        tone="accent"
        message={t('guidance.status.estimatedPosition')}
      />
    );
  }
  if (notice) {
    return (
      <Notice
        {...NOTICE_STYLES[notice]}
        message={t(`guidance.notices.${notice}`)}
        actionLabel={t('guidance.dismiss')}
        onAction={() => dismissNotice(notice)}
      />
    );
  }
  if (!isOnline)
    return <Notice icon="cloud-offline-outline" message={t('guidance.status.offline')} />;
  if (sessionState === 'rerouting') {
    return <Notice icon="sync-outline" tone="accent" message={t('guidance.status.rerouting')} />;
  }
  return null;
}
