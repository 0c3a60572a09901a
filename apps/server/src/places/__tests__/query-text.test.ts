import { GRID_CATEGORIES, LANGUAGES } from '@virage/contracts';
import { createTranslator } from '@virage/i18n';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getTypeTerm } from '../index/terms.ts';
import { createIndexQuery } from '../search/index-query.ts';
import { removeAddressExtras } from '../text/address-extras.ts';
import { parseCoordinates } from '../text/coordinates.ts';
import { findHouseNumberCandidates, normalizeHouseNumber } from '../text/house-number.ts';
import { foldWord, normalizeText } from '../text/words.ts';

describe('coordinates', () => {
  test.each([
    '48.11, -1.68',
    '48.11,-1.68',
    '48.11 −1.68',
    '48,11 -1,68',
    '48,11, -1,68',
    '48,11; -1,68',
    '48.11° N, 1.68° W',
    "48°6.6'N 1°40.8'W",
    '48°06′36″N 1°40′48″O',
    'N 48 06.600 W 001 40.800',
    "48°6.6', -1°40.8'",
    '48°06′36″ с. ш. 1°40′48″ з. д.',
    'geo:48.11,-1.68',
    'https://www.google.com/maps/@48.11,-1.68,17z',
    'https://yandex.ru/maps/?rtext=~48.11,-1.68',
    'https://yandex.ru/maps/?pt=-1.68,48.11&z=17',
    'https://yandex.com.tr/harita/?ll=-1.7,48.1&whatshere[point]=-1.68,48.11',
    'https://2gis.kz/geo/-1.68,48.11',
    'Pharmacie\n12 Rue de Paris, 35000 Rennes\n48.110000, -1.680000',
  ])('%j is a point', (text) => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(48.11, 6),
      lng: expect.closeTo(-1.68, 6),
    });
  });

  test('whole degrees are a point', () => {
    expect(parseCoordinates('48, -2')).toEqual({ lat: 48, lng: -2 });
  });

  test.each(['36,6', 'Самал 2, 10', '95.5, 10.5', '48.1, 200.1', "48°61'N 1°40'W", 'N 12'])(
    '%j is not',
    (text) => {
      expect(parseCoordinates(text)).toBeUndefined();
    },
  );
});

test.each([
  ['29k2', ['29к2', '29 корпус 2', 'д. 29, корп. 2', '29 к. 2', '29 K2']],
  ['29s2', ['29с2', '29 стр. 2', 'дом 29, строение 2', '29c2']],
  ['29k2s1', ['29 к2 с1', 'д.29 корп.2 стр.1']],
  ['12a', ['12А', '12-А', '12 a', '12/A', '12 лит. А']],
  ['12ak1', ['12А к1', '12-А корпус 1', '12ак1']],
  ['12/1', ['12/1', '12 / 1', '12\\1']],
  ['11bis', ['11bis', '11 Bis', '11-bis']],
  ['28', ['No:28', 'no. 28', '№ 28', 'n°28']],
])('house number %s has one key, on the map and in a query', (expectedKey, spellings) => {
  for (const spelling of spellings) {
    expect(normalizeHouseNumber(spelling)).toBe(expectedKey);
    const candidates = findHouseNumberCandidates(normalizeText(`Тверская ${spelling}`));
    expect(candidates.map(({ key }) => key)).toEqual([expectedKey]);
  }
});

test.each(['8 495 123-45-67', '(044) 123 45 67', '+33 2 99 12 34 56', '0216 123 45 67'])(
  'the phone number %s is removed without the house number or the postcode before it',
  (phoneNumber) => {
    for (const address of ['хрещатик 8', 'хрещатик 8 01001']) {
      expect(removeAddressExtras(`${address} ${phoneNumber}`).text).toBe(address);
    }
  },
);

test('the key of the start of a word is the start of its key', () => {
  const unit = fc.constantFrom(...'abiyhkéışğœабеёийхщъыьюяіїєўәқң');
  fc.assert(
    fc.property(fc.string({ unit }), fc.string({ unit }), (start, end) =>
      foldWord(start + end).startsWith(foldWord(start)),
    ),
    { seed: 4 },
  );
});

test.each(LANGUAGES)('the name of each grid category in "%s" is a keyword for it', (language) => {
  for (const category of GRID_CATEGORIES) {
    const name = createTranslator(language)(`search.categories.${category}`);
    const { typeClauses, hasOnlyKeywords } = createIndexQuery(name, {});
    expect(hasOnlyKeywords, name).toBe(true);
    expect(typeClauses.flat(), name).toContain(getTypeTerm(category));
  }
});
