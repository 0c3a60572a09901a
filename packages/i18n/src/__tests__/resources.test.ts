import { describe, expect, test } from 'vitest';

import { resources } from '../resources.ts';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLURAL_CATEGORIES = {
  en: ['one', 'other'],
  ru: ['one', 'few', 'many', 'other'],
  tr: ['one', 'other'],
  fr: ['one', 'other'],
};

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    flattenMessages(resources[language].translation).map(([key, text]) => [
      key.replace(PLURAL_SUFFIX, ''),
      [...new Set(text.match(/\{\{(?!count\b)\w+/g))].sort(),
    ]),
  );
}

describe.each(['en', 'ru', 'tr', 'fr'])('%s', (language) => {
  test('has the keys and placeholders of the English text', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  test('has every plural form', () => {
    const keys = flattenMessages(resources[language].translation).map(([key]) => key);
    const expectedKeys = keys
      .filter((key) => key.endsWith('_one'))
      .flatMap((key) =>
        PLURAL_CATEGORIES[language].map((category) => key.replace(/one$/, category)),
      );
    expect(keys).toEqual(expect.arrayContaining(expectedKeys));
  });
});
