import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage } from '../../hooks/app/useErrorMessage.ts';
import { hasErrorCode } from '../../lib/api-error.ts';
import { EmptyListPlaceholder } from './EmptyListPlaceholder.tsx';

/** Takes the place of data that failed to load. */
export function ErrorMessage({ error, onRetry }: { error: unknown; onRetry?: () => unknown }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = hasErrorCode(error, 'NO_CONNECTION');
  return (
    <View role="alert" aria-live="polite">
      <EmptyListPlaceholder
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        tone={isOffline || !onRetry ? 'warning' : 'error'}
        message={getErrorMessage(error)}
        actionLabel={t('common.retry')}
        onAction={onRetry}
      />
    </View>
  );
}
