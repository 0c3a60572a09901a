import { SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/ui/Badge.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { useQueuedReportCount, useReportSheet } from '../../hooks/incidents/useIncidentReport.ts';

export function ReportIncidentButton({ size }: { size?: 'standard' | 'driving' }) {
  const { t } = useTranslation();
  const { openSheet } = useReportSheet();
  const queuedCount = useQueuedReportCount();
  const title = t('incidents.report.title');
  const queuedText = t('incidents.report.queuedCount', { count: queuedCount });

  return (
    <View>
      <IconButton
        icon="warning-outline"
        color="warningForeground"
        label={queuedCount > 0 ? `${title}, ${queuedText}` : title}
        variant="floating"
        size={size}
        onPress={openSheet}
      />
      {queuedCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Badge label={String(queuedCount)} tone="warning" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -SPACING.xxs, right: -SPACING.xs, pointerEvents: 'none' },
});
