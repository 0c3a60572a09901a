import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui/Notice.tsx';
import { useBanEndMs } from '../../hooks/account/useBanEndMs.ts';
import { formatDateTime } from '../../lib/format-time.ts';

/** Draws nothing unless the user is banned. */
export function BanNotice() {
  const { t, i18n } = useTranslation();
  const banEndMs = useBanEndMs();
  if (banEndMs === undefined) return null;
  return (
    <Notice
      icon="ban-outline"
      tone="error"
      message={t('account.banned', { date: formatDateTime(banEndMs, i18n.language) })}
    />
  );
}
