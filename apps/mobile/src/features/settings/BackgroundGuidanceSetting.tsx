import { SPACING } from '@virage/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/ui/Notice.tsx';
import { SwitchRow } from '../../components/ui/SwitchRow.tsx';
import { useBackgroundGuidance } from '../../hooks/guidance/useBackgroundGuidance.ts';
import { useLocationAccess } from '../../hooks/location/useLocationAccess.ts';
import { useSetting } from '../../hooks/settings/useSettings.ts';

export function BackgroundGuidanceSetting() {
  const { t } = useTranslation();
  const isOn = useSetting('backgroundGuidance');
  const { setEnabled } = useBackgroundGuidance();
  const { isBackgroundGranted, openSettings } = useLocationAccess();
  const [isRefused, setIsRefused] = useState(false);

  async function changeSetting(isEnabled: boolean) {
    const isGranted = await setEnabled(isEnabled);
    setIsRefused(isEnabled && !isGranted);
  }

  return (
    <>
      <SwitchRow
        icon="battery-half-outline"
        title={t('menu.settings.backgroundGuidance')}
        note={t('menu.settings.backgroundGuidanceNote')}
        isOn={isOn}
        onChange={(isEnabled) => void changeSetting(isEnabled)}
      />
      {(isOn || isRefused) && !isBackgroundGranted && (
        <View style={styles.notice}>
          <Notice
            message={t('menu.settings.backgroundDenied')}
            actionLabel={t('common.openSettings')}
            onAction={() => void openSettings()}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: SPACING.sm } });
