import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/ui/Chip.tsx';
import { ScrollingRow } from '../../components/ui/ScrollingRow.tsx';
import { useChangeSettings, useSettings } from '../../hooks/settings/useSettings.ts';

export function AvoidOptions() {
  const { t } = useTranslation();
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  return (
    <ScrollingRow>
      {(['avoidTolls', 'avoidUnpaved'] as const).map((option) => (
        <Chip
          key={option}
          label={t(`routePreview.${option}`)}
          isSelected={settings[option]}
          onPress={() => changeSettings({ [option]: !settings[option] })}
        />
      ))}
    </ScrollingRow>
  );
}
