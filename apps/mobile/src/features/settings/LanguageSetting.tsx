import { type Language, type Settings, settingsSchema } from '@virage/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '../../components/ui/BottomSheet.tsx';
import { DividedRows } from '../../components/ui/DividedRows.tsx';
import { Icon } from '../../components/ui/Icon.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';
import { Surface } from '../../components/ui/Surface.tsx';
import { Touchable } from '../../components/ui/Touchable.tsx';
import { useChangeSettings, useSetting } from '../../hooks/settings/useSettings.ts';

/** Each in its own language, so that a driver can find theirs in any. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ru: 'Русский',
  tr: 'Türkçe',
  fr: 'Français',
};

export function LanguageSetting() {
  const { t } = useTranslation();
  const selectedLanguage = useSetting('language');
  const changeSettings = useChangeSettings();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('menu.settings.language');
  const getName = (language: Settings['language']) =>
    language === 'system' ? t('menu.settings.systemLanguage') : LANGUAGE_NAMES[language];

  return (
    <>
      <Surface hasDividers>
        <ListItem
          icon="language-outline"
          title={title}
          subtitle={getName(selectedLanguage)}
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </Surface>
      {isOpen && (
        <BottomSheet isModal title={title} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            <DividedRows>
              {settingsSchema.shape.language.options.map((language) => (
                <Touchable
                  key={language}
                  role="radio"
                  aria-label={getName(language)}
                  aria-checked={language === selectedLanguage}
                  onPress={() => {
                    changeSettings({ language });
                    setIsOpen(false);
                  }}
                >
                  <ListItem
                    title={getName(language)}
                    accessory={
                      language === selectedLanguage && (
                        <Icon name="checkmark" size="large" color="selectionForeground" />
                      )
                    }
                  />
                </Touchable>
              ))}
            </DividedRows>
          </View>
        </BottomSheet>
      )}
    </>
  );
}
