import type { Language } from '@virage/contracts';
import { createI18n } from '@virage/i18n';
import axe from 'axe-core';
import { flattenObject, memoize, uniq } from 'es-toolkit';
import type { Page } from 'playwright-core';

declare const window: { axe?: typeof axe };

function getMessages(language: Language): object {
  return createI18n(language).getResourceBundle(language, 'translation') as object;
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/\p{L}+/gu) ?? [];
}

const UNTRANSLATED_PATTERN = new RegExp(
  `\\b(${Object.keys(getMessages('en')).join('|')})\\.[a-z]\\w+|\\{\\{|\\bundefined\\b|\\bNaN\\b`,
);

/** Returns the lower-case words of all messages in `language`. */
export const getAppWords = memoize((language: Language): string[] => {
  const text = Object.values(flattenObject(getMessages(language))).join(' ');
  return uniq(splitWords(text));
});

/** Finds the texts and accessibility labels that hold a message key or an unfilled value. */
export async function findUntranslatedTexts(page: Page): Promise<string[]> {
  const lines = (await page.locator('body').ariaSnapshot()).split('\n');
  return lines
    .filter((line) => UNTRANSLATED_PATTERN.test(line))
    .map((line) => `untranslated ${line.trim()}`);
}

/** Finds axe's serious and critical violations of all its rules, or of those in `ruleIds`. */
export async function findAxeViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  if (!(await page.evaluate(() => !!window.axe))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async (runOnly) => {
    const results = await window.axe!.run({
      runOnly,
      resultTypes: ['violations'],
      elementRef: true,
      selectors: false,
      preload: false,
    });
    return results.violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, element }) => ({
          id,
          html,
          label: element!.ariaLabel ?? '',
          text: element!.innerText,
        })),
      );
  }, ruleIds);
  // Of a row that is half scrolled out, axe compares only the visible lines with the label.
  return violations
    .filter(
      ({ id, label, text }) =>
        id !== 'label-content-name-mismatch' ||
        !splitWords(label).join().includes(splitWords(text).join()),
    )
    .map(({ id, html }) => `axe ${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`);
}
