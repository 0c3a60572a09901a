import { SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/ui/Chip.tsx';
import { useChangeSettings, useSettings } from '../../hooks/settings/useSettings.ts';

export function AvoidOptions() {
  const { t } = useTranslation();
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  return (
    <View style={styles.row}>
      {(['avoidTolls', 'avoidUnpaved'] as const).map((option) => (
        <Chip
          key={option}
          label={t(`routePreview.${option}`)}
          isSelected={settings[option]}
          onPress={() => changeSettings({ [option]: !settings[option] })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
