import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui/Notice.tsx';
import { useLocationAccess } from '../../hooks/location/useLocationAccess.ts';

/** Explains the permission before the system asks for it, and each state that rules out guidance. */
export function LocationNotice() {
  const { t } = useTranslation();
  const { status, requestPermission, openSettings } = useLocationAccess();
  if (status === 'granted' || status === 'unknown') return null;
  const canRequest = status === 'undetermined';
  return (
    <Notice
      icon="location-outline"
      tone={canRequest ? 'accent' : 'warning'}
      message={t(`map.location.${status}`)}
      actionLabel={t(canRequest ? 'map.location.allow' : 'common.openSettings')}
      onAction={() => void (canRequest ? requestPermission() : openSettings())}
    />
  );
}
