import { type Language, languageSchema, storedSettingsSchema } from '@virage/contracts';
import { z } from 'zod';

import { observeState } from '../../store/observe-state.ts';
import {
  restoreSettings,
  selectLanguage,
  selectSettings,
  setSystemLanguage,
} from '../../store/settings-slice.ts';
import {
  restoreSpeedSharingAnswered,
  selectIsSpeedSharingAnswered,
} from '../../store/traffic-slice.ts';
import type { ServiceContext } from '../service-context.ts';
import { persistState } from '../storage/persist-state.ts';

/** Returns the first of the phone's languages that the app has, or else English. */
function findSupportedLanguage(languageTags: string[]): Language {
  const languages = languageTags.map((tag) => languageSchema.safeParse(tag.split('-')[0]).data);
  return languages.find(Boolean) ?? 'en';
}

/** Restores and stores the settings, and keeps the translations in the chosen language. */
export async function startSettingsService(context: ServiceContext): Promise<void> {
  const { dependencies, store, i18n } = context;
  const updateSystemLanguage = () => {
    store.dispatch(setSystemLanguage(findSupportedLanguage(dependencies.getLanguageTags())));
  };

  observeState(store, selectLanguage, (language) => void i18n.changeLanguage(language));
  updateSystemLanguage();
  // Android does not restart the app when the phone's language changes.
  dependencies.isInForeground.subscribe(updateSystemLanguage);

  await persistState(context, {
    key: 'settings',
    version: 1,
    schema: storedSettingsSchema,
    select: selectSettings,
    restore: restoreSettings,
  });
  await persistState(context, {
    key: 'speed-sharing-answered',
    version: 1,
    schema: z.boolean(),
    select: selectIsSpeedSharingAnswered,
    restore: restoreSpeedSharingAnswered,
  });
}
