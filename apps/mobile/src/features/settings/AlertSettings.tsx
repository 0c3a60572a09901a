import { INCIDENT_TYPES, type IncidentType, MAX_SPEED_TOLERANCE_KMH } from '@virage/contracts';
import { convertSpeed } from '@virage/i18n';
import { SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/ui/Chip.tsx';
import { Section } from '../../components/ui/Section.tsx';
import { Stepper } from '../../components/ui/Stepper.tsx';
import { useChangeSettings, useSettings } from '../../hooks/settings/useSettings.ts';
import { SettingField } from './SettingField.tsx';

const TOLERANCES_KMH = Array.from({ length: MAX_SPEED_TOLERANCE_KMH + 1 }, (_, index) => index);

export function AlertSettings() {
  const { t } = useTranslation();
  const { speedToleranceKmh, units, warnTypes } = useSettings();
  const changeSettings = useChangeSettings();
  const tolerance = convertSpeed(speedToleranceKmh, units);

  /** `speed` is in the driver's units, and the setting in whole km/h. */
  function setTolerance(speed: number) {
    changeSettings({
      speedToleranceKmh: TOLERANCES_KMH.findIndex(
        (speedKmh) => convertSpeed(speedKmh, units) >= speed,
      ),
    });
  }

  function toggleWarning(toggledType: IncidentType) {
    changeSettings({
      warnTypes: INCIDENT_TYPES.filter(
        (type) => warnTypes.includes(type) !== (type === toggledType),
      ),
    });
  }

  return (
    <Section title={t('menu.settings.sections.alerts')}>
      <SettingField icon="speedometer-outline" title={t('menu.settings.speedTolerance')}>
        <Stepper
          label={t('menu.settings.speedTolerance')}
          value={tolerance}
          valueText={t(`menu.settings.toleranceValue.${units}`, { speed: tolerance })}
          maxValue={convertSpeed(MAX_SPEED_TOLERANCE_KMH, units)}
          step={1}
          onChange={setTolerance}
        />
      </SettingField>
      <SettingField icon="warning-outline" title={t('menu.settings.warnTypes')}>
        <View role="group" aria-label={t('menu.settings.warnTypes')} style={styles.chips}>
          {INCIDENT_TYPES.map((type) => (
            <Chip
              key={type}
              label={t(`incidents.types.${type}`)}
              isSelected={warnTypes.includes(type)}
              onPress={() => toggleWarning(type)}
            />
          ))}
        </View>
      </SettingField>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
