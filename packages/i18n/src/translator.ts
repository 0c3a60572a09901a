import type { Language } from '@virage/contracts';
import { createInstance, type i18n, type TFunction } from 'i18next';

import { resources } from './resources.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

/** Interpolated values are not escaped: React and plain-text email both treat them as text. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

export function createTranslator(language: Language): TFunction {
  return createI18n(language).t;
}
