import { useTranslation } from 'react-i18next';

import { Section } from '../../components/ui/Section.tsx';
import { Stepper } from '../../components/ui/Stepper.tsx';
import { useChangeSettings, useSettings } from '../../hooks/settings/useSettings.ts';
import { SettingField } from './SettingField.tsx';
import { SettingSwitch } from './SettingSwitch.tsx';

export function VoiceSettings() {
  const { t } = useTranslation();
  const { voiceOn, volume } = useSettings();
  const changeSettings = useChangeSettings();
  const volumePercent = Math.round(volume * 100);

  return (
    <Section title={t('menu.settings.sections.voice')}>
      <SettingSwitch setting="voiceOn" icon="megaphone-outline" />
      {voiceOn && (
        <SettingSwitch
          setting="alertsOnly"
          icon="notifications-outline"
          subtitle={t('menu.settings.alertsOnlyNote')}
        />
      )}
      {voiceOn && (
        <SettingField icon="volume-medium-outline" title={t('menu.settings.volume')}>
          <Stepper
            label={t('menu.settings.volume')}
            value={volumePercent}
            valueText={t('menu.settings.percent', { value: volumePercent })}
            maxValue={100}
            step={10}
            onChange={(percent) => changeSettings({ volume: percent / 100 })}
          />
        </SettingField>
      )}
    </Section>
  );
}
