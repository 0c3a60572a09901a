import { SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/ui/Chip.tsx';
import { Typography } from '../../../components/ui/Typography.tsx';
import { useChangeSettings, useSettings } from '../../../hooks/settings/useSettings.ts';

export function VoiceModeSelector() {
  const { t } = useTranslation();
  const { voiceOn, alertsOnly } = useSettings();
  const changeSettings = useChangeSettings();

  return (
    <>
      <Typography role="heading" weight="medium">
        {t('guidance.menu.voice')}
      </Typography>
      <View role="radiogroup" aria-label={t('guidance.menu.voice')} style={styles.modes}>
        <Chip
          role="radio"
          label={t('guidance.menu.voiceModes.on')}
          isSelected={voiceOn && !alertsOnly}
          onPress={() => changeSettings({ voiceOn: true, alertsOnly: false })}
        />
        <Chip
          role="radio"
          label={t('guidance.menu.voiceModes.alertsOnly')}
          isSelected={voiceOn && alertsOnly}
          onPress={() => changeSettings({ voiceOn: true, alertsOnly: true })}
        />
        <Chip
          role="radio"
          label={t('guidance.menu.voiceModes.off')}
          isSelected={!voiceOn}
          onPress={() => changeSettings({ voiceOn: false })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
