import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/app/useIsOnline.ts';
import { Notice } from './Notice.tsx';

/** Draws nothing while the phone is online. */
export function ConnectivityNotice({ message }: { message?: string }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Notice icon="cloud-offline-outline" message={message ?? t('common.noConnection')} />;
}
