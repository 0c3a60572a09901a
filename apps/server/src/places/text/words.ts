import anyAscii from 'any-ascii';

import { FACILITY_WORDS, STOP_WORDS, STREET_TYPE_WORDS, TITLE_WORDS } from './word-classes.ts';

const MAX_KEY_LENGTH = 48;

/** The letters that drivers romanise, or retype in Russian, differently from any-ascii. */
const LATIN_BY_LETTER = new Map(
  Object.entries({
    є: 'e',
    ї: 'i',
    ў: 'u',
    ә: 'a',
    ғ: 'g',
    қ: 'k',
    ң: 'n',
    һ: 'kh',
  }),
);

const APOSTROPHES = /[’ʼ`‘´ʹ]/g;
const FRENCH_ELISION = /(?<!\p{L})([ld])'/gu;
const INITIALS_WITH_AMPERSAND = /(?<!\p{L})(\p{L}) ?& ?(\p{L})(?!\p{L})/gu;
const HYPHENATED_ABBREVIATION = /(?<!\p{L})(пр|б|мкр)-(к?т|д|р|н)(?!\p{L})/gu;
const ORDINAL_SUFFIX =
  /(?<=\d)(?:-?(?:[ыиоі]?й|[аь]?я|о?го|[штгм]а|тя|[шн]?ші|ère|er|[èe]me|st|nd|rd|th)|-(?:о?е|[iy]?y|a?ya))(?![\p{L}\d])/gu;
const WORD = /\p{L}[\p{L}\p{M}]*|\d+/gu;

export interface Word {
  /** In lower case, in the original script. */
  text: string;
  key: string;
  /** Keys that it shares with its abbreviations and translations, such as `~street`. */
  classKeys: string[];
  role: 'name' | 'number' | 'streetType' | 'stop';
}

export function normalizeText(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .normalize('NFKC')
    .replaceAll('İ', 'i')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/\s+/g, ' ');
}

/** Maps each letter by itself, so that the result for a prefix is a prefix of the result. */
export function transliterateText(text: string): string {
  let latin = '';
  for (const letter of text) latin += LATIN_BY_LETTER.get(letter) ?? anyAscii(letter);
  return latin.toLowerCase().replace(/[^a-z\d]/g, '');
}

/** Merges `i`, `y` and their runs, which romanisations use interchangeably: Kurskaya, Kurskaia. */
export function toKey(transliteration: string): string {
  return transliteration.replace(/[iy]+/g, 'i').slice(0, MAX_KEY_LENGTH);
}

/** Returns the ASCII key that a lower-case word has in every script, with or without diacritics. */
export function foldWord(text: string): string {
  return toKey(transliterateText(text));
}

const CLASS_KEYS_BY_KEY = new Map<string, string[]>();
for (const [className, words] of Object.entries({ ...TITLE_WORDS, ...STREET_TYPE_WORDS })) {
  for (const key of new Set(words.split(' ').map(foldWord))) {
    CLASS_KEYS_BY_KEY.set(key, [...(CLASS_KEYS_BY_KEY.get(key) ?? []), `~${className}`]);
  }
}

export function getClassKeys(key: string): string[] {
  return CLASS_KEYS_BY_KEY.get(key) ?? [];
}

const FACILITY_KEYS = new Set(FACILITY_WORDS.split(' ').map(foldWord));

/** Splits a name or a query into words. The importer and the search must both use it. */
export function splitWords(text: string): Word[] {
  const texts =
    normalizeText(text)
      .replace(FRENCH_ELISION, '$1 ')
      .replaceAll("'", '')
      .replace(INITIALS_WITH_AMPERSAND, '$1$2')
      .replace(HYPHENATED_ABBREVIATION, '$1$2')
      .replace(ORDINAL_SUFFIX, '')
      .match(WORD) ?? [];
  return texts
    .map((wordText, index) => createWord(wordText, index === texts.length - 1))
    .filter(({ key }) => key !== '');
}

function createWord(text: string, isLast: boolean): Word {
  const key = foldWord(text);
  const classKeys = getClassKeys(key);
  // "St" is Saint before a name, and Street after it.
  const mainClassName = classKeys.at(isLast ? -1 : 0)?.slice(1) ?? '';
  let role: Word['role'] = 'name';
  if (STOP_WORDS.has(text)) role = 'stop';
  else if (/^\d/.test(text)) role = 'number';
  else if (mainClassName in STREET_TYPE_WORDS) role = 'streetType';
  return { text, key, classKeys, role };
}

/** Returns the keys of a name written with other word breaks: "Coca-Cola" joined, "Croq'sous" split. */
export function getCompoundKeys(name: string): string[] {
  if (!/[^\p{L}\s]/u.test(name)) return [];
  return normalizeText(name)
    .split(' ')
    .flatMap((chunk) => {
      const parts = chunk.match(/\p{L}+/gu) ?? [];
      return parts.length > 1 ? [...parts, parts.join('')].map(foldWord) : [];
    })
    .filter(Boolean);
}

/** Identifies a whole name, whatever its word order, articles and street type. */
export function getWholeNameKey(words: Word[]): string {
  return words
    .filter(({ role, key }) => (role === 'name' || role === 'number') && !FACILITY_KEYS.has(key))
    .map(({ key, classKeys }) => classKeys[0] ?? key)
    .sort()
    .join(' ')
    .slice(0, MAX_KEY_LENGTH)
    .trimEnd();
}
