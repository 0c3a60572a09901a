import { useTranslation } from 'react-i18next';

import { ConnectivityNotice } from '../../components/ui/ConnectivityNotice.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { useIsOnline } from '../../hooks/app/useIsOnline.ts';
import { useIsChatConnected } from '../../hooks/chat/useIsChatConnected.ts';

/** Draws nothing while the socket is connected. */
export function ChatConnectionNotice() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (useIsChatConnected()) return null;
  return isOnline ? (
    <Notice icon="sync-outline" message={t('chat.reconnecting')} />
  ) : (
    <ConnectivityNotice message={t('chat.offline')} />
  );
}
