import type { Entrance } from '@virage/contracts';
import { SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/ui/Chip.tsx';
import { ScrollingRow } from '../../components/ui/ScrollingRow.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';

interface EntrancePickerProps {
  entrances: Required<Entrance>[];
  selectedId?: string;
}

export function EntrancePicker({ entrances, selectedId }: EntrancePickerProps) {
  const { t } = useTranslation();
  const { chooseEntrance } = useTripActions();
  return (
    <View style={styles.picker}>
      <Typography variant="detail" color="supportingText">
        {t('place.entrances')}
      </Typography>
      <View role="radiogroup" aria-label={t('place.entrances')}>
        <ScrollingRow>
          <Chip
            role="radio"
            label={t('place.nearestEntrance')}
            isSelected={!entrances.some(({ id }) => id === selectedId)}
            onPress={() => chooseEntrance(undefined)}
          />
          {entrances.map(({ id, label }) => (
            <Chip
              key={id}
              role="radio"
              label={label}
              accessibilityLabel={t('place.entrance', { label })}
              isSelected={id === selectedId}
              onPress={() => chooseEntrance(id)}
            />
          ))}
        </ScrollingRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs, paddingVertical: SPACING.xs },
});
