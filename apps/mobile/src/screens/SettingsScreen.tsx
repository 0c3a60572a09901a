import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '../components/ui/NavigationHeader.tsx';
import { ScreenLayout } from '../components/ui/ScreenLayout.tsx';
import { Section } from '../components/ui/Section.tsx';
import { AlertSettings } from '../features/settings/AlertSettings.tsx';
import { BackgroundGuidanceSetting } from '../features/settings/BackgroundGuidanceSetting.tsx';
import { LanguageSetting } from '../features/settings/LanguageSetting.tsx';
import { MapSettings } from '../features/settings/MapSettings.tsx';
import { SettingSwitch } from '../features/settings/SettingSwitch.tsx';
import { VoiceSettings } from '../features/settings/VoiceSettings.tsx';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLayout isScrollable header={<NavigationHeader title={t('menu.settings.title')} />}>
      <LanguageSetting />
      <VoiceSettings />
      <MapSettings />
      <AlertSettings />
      <Section title={t('menu.settings.sections.routes')}>
        <SettingSwitch setting="avoidTolls" icon="card-outline" />
        <SettingSwitch setting="avoidUnpaved" icon="trail-sign-outline" />
      </Section>
      <Section title={t('menu.settings.sections.privacy')}>
        <BackgroundGuidanceSetting />
        <SettingSwitch
          setting="shareSpeeds"
          icon="pulse-outline"
          note={t('menu.settings.shareSpeedsNote')}
        />
      </Section>
    </ScreenLayout>
  );
}
