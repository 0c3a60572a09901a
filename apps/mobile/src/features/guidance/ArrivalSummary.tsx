import { convertSpeed } from '@virage/i18n';
import { SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useTripSummary } from '../../hooks/guidance/useTripSummary.ts';
import { useDistanceFormatter } from '../../hooks/settings/useDistanceFormatter.ts';
import { useSetting } from '../../hooks/settings/useSettings.ts';
import { formatDuration } from '../../lib/format-time.ts';
import { BottomPanel } from './BottomPanel.tsx';
import { TripFigure } from './TripFigure.tsx';

interface ArrivalSummaryProps {
  onOpenParking: () => void;
  onDone: () => void;
}

export function ArrivalSummary({ onOpenParking, onDone }: ArrivalSummaryProps) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormatter();
  const units = useSetting('units');
  const summary = useTripSummary();
  if (!summary) return null;

  const { destination, distanceM, durationS } = summary;
  const averageSpeedKmh = distanceM / 1000 / (Math.max(1, durationS) / 3600);

  return (
    <BottomPanel>
      <Typography role="heading" variant="subtitle" numberOfLines={2}>
        {destination.name}
      </Typography>
      <View style={styles.figures}>
        <TripFigure value={formatDistance(distanceM)} caption={t('guidance.arrival.distance')} />
        <TripFigure value={formatDuration(durationS, t)} caption={t('guidance.arrival.duration')} />
        <TripFigure
          value={`${convertSpeed(averageSpeedKmh, units)} ${t(`guidance.speed.unit.${units}`)}`}
          caption={t('guidance.arrival.averageSpeed')}
        />
      </View>
      <View style={styles.actions}>
        <Button
          label={t('parking.open')}
          icon="parking"
          variant="secondary"
          onPress={onOpenParking}
          style={styles.action}
        />
        <Button label={t('common.done')} onPress={onDone} style={styles.action} />
      </View>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  action: { flexGrow: 1 },
});
