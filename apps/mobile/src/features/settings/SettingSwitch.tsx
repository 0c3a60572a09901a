import type { Settings } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/ui/Icon.tsx';
import { SwitchRow } from '../../components/ui/SwitchRow.tsx';
import { useChangeSettings, useSetting } from '../../hooks/settings/useSettings.ts';

type BooleanSetting = {
  [Key in keyof Settings]: Settings[Key] extends boolean ? Key : never;
}[keyof Settings];

interface SettingSwitchProps {
  setting: BooleanSetting;
  icon: IconName;
  subtitle?: string;
  note?: string;
}

export function SettingSwitch({ setting, ...rowProps }: SettingSwitchProps) {
  const { t } = useTranslation();
  const isOn = useSetting(setting);
  const changeSettings = useChangeSettings();
  return (
    <SwitchRow
      {...rowProps}
      title={t(`menu.settings.${setting}`)}
      isOn={isOn}
      onChange={(value) => changeSettings({ [setting]: value })}
    />
  );
}
