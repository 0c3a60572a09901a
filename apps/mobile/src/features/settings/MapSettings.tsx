import { settingsSchema, unitsSchema } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { Section } from '../../components/ui/Section.tsx';
import { SegmentedControl } from '../../components/ui/SegmentedControl.tsx';
import { useChangeSettings, useSettings } from '../../hooks/settings/useSettings.ts';
import { SettingField } from './SettingField.tsx';
import { SettingSwitch } from './SettingSwitch.tsx';

export function MapSettings() {
  const { t } = useTranslation();
  const settings = useSettings();
  const changeSettings = useChangeSettings();

  return (
    <Section title={t('menu.settings.sections.map')}>
      <SettingField
        icon="contrast-outline"
        title={t('menu.settings.theme')}
        subtitle={t('menu.settings.themeNote')}
      >
        <SegmentedControl
          role="radio"
          label={t('menu.settings.theme')}
          options={settingsSchema.shape.theme.options}
          value={settings.theme}
          getOptionLabel={(theme) => t(`menu.settings.themes.${theme}`)}
          onChange={(theme) => changeSettings({ theme })}
        />
      </SettingField>
      <SettingField icon="resize-outline" title={t('menu.settings.units')}>
        <SegmentedControl
          role="radio"
          label={t('menu.settings.units')}
          options={unitsSchema.options}
          value={settings.units}
          getOptionLabel={(units) => t(`menu.settings.unitNames.${units}`)}
          onChange={(units) => changeSettings({ units })}
        />
      </SettingField>
      <SettingSwitch setting="trafficDefault" icon="layers-outline" />
    </Section>
  );
}
