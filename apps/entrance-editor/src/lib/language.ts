import { type Language, languageSchema } from '@virage/contracts';

const STORAGE_KEY = 'virage.editor.language';

/** The language chosen on an earlier visit, or else the browser's first supported one. */
export function getInitialLanguage(): Language {
  const languageTags = [localStorage.getItem(STORAGE_KEY), ...navigator.languages];
  return (
    languageTags.map((tag) => languageSchema.safeParse(tag?.split('-')[0]).data).find(Boolean) ??
    'en'
  );
}

export function storeLanguage(language: string): void {
  localStorage.setItem(STORAGE_KEY, language);
}
