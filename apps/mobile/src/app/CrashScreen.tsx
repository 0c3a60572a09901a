import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyListPlaceholder } from '../components/ui/EmptyListPlaceholder.tsx';
import { createStylesHook } from '../hooks/theme/useTheme.ts';

/** Replaces the views after a render error. The services, and so spoken guidance, keep running. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyListPlaceholder
        icon="alert-circle-outline"
        tone="error"
        message={t('common.errors.INTERNAL_ERROR')}
        actionLabel={t('common.retry')}
        onAction={() => resetErrorBoundary()}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.screenBackground },
}));
