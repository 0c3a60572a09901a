import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createUserTextSchema, findTextViolation, normalizeUserText } from '../user-text.ts';

const findViolation = (text) => findTextViolation(text, { maxLength: 500 });

test.each([
  't.me/x',
  'ПРИМЕР.РФ',
  'www.example.com',
  'see https://example.org/a?b',
  'tg://resolve?domain=x',
  'example.de',
  'bit.ly/abc',
  'vk.com',
  'site.blog',
  'taxi.moscow',
  'a1.by',
  'example.no',
  'example.top deal',
  'Example.Ru',
  'сайт.укр',
  'casino.xyz',
  'offer.guru/cheap',
  'name@example.com',
  '192.0.2.7/admin',
  'пиши:t.me/x',
  '👉t.me/x',
  'look...example.com',
  '(example.com)',
  '-example.com',
  'example\u200B.com',
  'ｅｘａｍｐｌｅ．ｃｏｍ',
  'example。com',
  'av.de/promo',
  'Example.Com',
])('blocks the link in %j', (text) => {
  expect(findViolation(text)).toBe('LINK_BLOCKED');
});

test.each([
  'ул.Ленина',
  'г.Москва',
  'av.de Paris',
  'Cad.No 5',
  '3.5 km',
  'д.5, корп.2',
  'т.е. стоим',
  'Bağdat Cd.No:28',
  'Moda Mah.Şair Sk.No 3',
  'otoyolun 15.km',
  'Gros bouchon.Il faut sortir',
  'Lane closed.It is slow',
  'bd.de la Liberté',
  'St.Malo',
  'dir.Paris/Lyon bouché',
  'sortie 12.Nantes/Rennes',
  'TEM.de kaza',
  'E-5.de trafik',
  'kaza var.ve yol kapalı',
  'bouchon.il y a un accident',
  'ACCIDENT.IL FAUT SORTIR',
  'slow here.no police',
  'Gal.de Gaulle',
  'travaux.Top départ',
  'Jean.Li',
  'до 18.30',
  '07.01.2027',
  'max.90 km/h',
  'A84/N136',
  'Attention...de la neige',
])('accepts %j', (text) => {
  expect(findViolation(text)).toBeUndefined();
});

test.each(['', ' \n\t', '\u200B\u200D', '\u3164', '\u2800 \u00AD', '\uFE0F\u0301', '\u0000'])(
  'treats %j as empty',
  (text) => {
    expect(findViolation(text)).toBe('TEXT_EMPTY');
  },
);

test.each(['я', 'e\u0301', '🇫🇷', '👨‍👩‍👧‍👦', '👍🏽'])('counts %s as one character', (character) => {
  expect(findViolation(character.repeat(500))).toBeUndefined();
  expect(findViolation(character.repeat(501))).toBe('TEXT_TOO_LONG');
});

test('refuses one letter under thousands of accents', () => {
  expect(findViolation(`a${'\u0301'.repeat(9000)}`)).toBe('TEXT_TOO_LONG');
});

test('outputs one line without direction overrides, and an empty string for blank optional text', () => {
  const schema = createUserTextSchema({ minLength: 0, maxLength: 20 });
  expect(schema.parse('  left\n\n\u202Elane <b> ')).toBe('left lane <b>');
  expect(schema.parse(' \u200B ')).toBe('');
});

test('normalisation is idempotent', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const line = normalizeUserText(text);
      expect(normalizeUserText(line)).toBe(line);
    }),
    { seed: 1 },
  );
});
