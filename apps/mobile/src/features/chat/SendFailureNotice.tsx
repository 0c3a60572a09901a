import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui/Notice.tsx';
import { useCurrentTimeMs } from '../../hooks/app/useCurrentTimeMs.ts';
import { useErrorMessage } from '../../hooks/app/useErrorMessage.ts';
import { ApiError } from '../../lib/api-error.ts';

/** Says why a message was not sent, and counts down the wait where there is one. */
export function SendFailureNotice({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const nowMs = useCurrentTimeMs(1000);
  const [failedAtMs] = useState(nowMs);

  function getReason(): string {
    if (!(error instanceof ApiError) || error.code !== 'RATE_LIMITED' || !error.retryAfterS)
      return getErrorMessage(error);
    const retryAfterS = error.retryAfterS - Math.round((nowMs - failedAtMs) / 1000);
    return retryAfterS > 0
      ? getErrorMessage(new ApiError(error.code, { retryAfterS }))
      : t('chat.canRetry');
  }

  return (
    <Notice
      icon="alert-circle-outline"
      tone="error"
      message={t('chat.notSent', { reason: getReason() })}
    />
  );
}
