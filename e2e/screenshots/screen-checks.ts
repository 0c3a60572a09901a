import { createI18n } from '@virage/i18n';
import type { Page } from 'playwright-core';

const AREA_NAMES = Object.keys(createI18n('en').getResourceBundle('en', 'translation') as object);
const UNTRANSLATED_PATTERN = new RegExp(
  `\\b(${AREA_NAMES.join('|')})\\.[a-z]\\w+|\\{\\{|\\bundefined\\b|\\bNaN\\b`,
);

/** Throws if a text or an accessibility label holds a message key or an unfilled value. */
export async function assertScreenTranslated(page: Page): Promise<void> {
  const lines = (await page.locator('body').ariaSnapshot()).split('\n');
  const line = lines.find((text) => UNTRANSLATED_PATTERN.test(text));
  if (line) throw new Error(`Untranslated text: ${line.trim()}`);
}
