import { normalizeText, transliterateText } from './words.ts';

const MAX_HOUSE_NUMBER_KEY_LENGTH = 24;

const HOUSE_WORD = String.raw`(?:дом|будинок|буд|д|владение|вл|dom|numara|no|n°|#)[ .:]*`;
const BLOCK_WORD = 'корпус|корп|кор|блок|korpus|korp|blok';
const STRUCTURE_WORD = 'строение|стр|stroyeniye|stroenie|str';
const LETTER_WORD = 'литера|литер|літера|лит|літ';
const ANY_PART_WORD = `${BLOCK_WORD}|${STRUCTURE_WORD}|${LETTER_WORD}`;

/** "й" and "я" are left out: they end ordinals, as in "2-я Тверская-Ямская". */
const LETTER = String.raw`(?![йя])\p{L}(?![\p{L}'])`;

const NUMBER_PARTS = [
  String.raw` ?[/\\] ?\d+`,
  String.raw`-\d+`,
  String.raw`[ ,]*(?:${ANY_PART_WORD}|[ксkcs])[ .]*\d+`,
  String.raw`[ ,]*(?:(?:${ANY_PART_WORD})[ .]+|[кс]\.?)${LETTER}`,
  String.raw`[ -]?(?:bis|ter|quater|quinquies)(?!\p{L})`,
  String.raw`[-/]?(?:${LETTER}|\p{L}(?=[ксkcs]\d))`,
  // These letters belong to a name that follows: "12 r de Paris", "12 г. Москва".
  String.raw` (?![ràгм][ .]+\p{L})${LETTER}`,
];

const HOUSE_NUMBER = new RegExp(
  String.raw`(?<![\p{L}\d])(?:${HOUSE_WORD})?\d{1,4}(?:${NUMBER_PARTS.join('|')}){0,6}(?![\p{L}\d]|-\p{L})`,
  'gu',
);

const LEADING_HOUSE_WORD = new RegExp(`^${HOUSE_WORD}(?=\\d)`, 'u');
const BLOCK_MARKER = new RegExp(BLOCK_WORD, 'gu');
/** A Latin "c" before a digit is typed for the Cyrillic "с" that it looks like. */
const STRUCTURE_MARKER = new RegExp(`${STRUCTURE_WORD}|c(?=[ .]*\\d)`, 'gu');
const LETTER_MARKER = new RegExp(LETTER_WORD, 'gu');

/** Returns one key for all spellings of a number: `29k2` for "29к2" and "д. 29, корп. 2". */
export function normalizeHouseNumber(text: string): string {
  const parts = normalizeText(text)
    .trim()
    .replace(LEADING_HOUSE_WORD, '')
    .replace(BLOCK_MARKER, 'k')
    .replace(STRUCTURE_MARKER, 's')
    .replace(LETTER_MARKER, '')
    .replaceAll('\\', '/')
    // A separator counts only between digits: 12/1 is not 121, but 12-А is 12А.
    .split(/(?<=\d) ?([-/ ]) ?(?=\d)/);
  return parts
    .map((part, index) => (index % 2 === 0 ? transliterateText(part) : part))
    .join('')
    .slice(0, MAX_HOUSE_NUMBER_KEY_LENGTH)
    .trimEnd();
}

/** Returns the keys of an `addr:housenumber` value, which may list several numbers. */
export function getHouseNumberKeys(tagValue: string): string[] {
  if (/^\d{1,4}$/.test(tagValue)) return [tagValue];
  return [...new Set(tagValue.split(/[;,] ?(?=\d)/).map(normalizeHouseNumber))].filter(Boolean);
}

export interface HouseNumberCandidate {
  key: string;
  /** The text without the number. */
  remainingText: string;
}

/** Lists each way to read a part of normalised text as a house number. */
export function findHouseNumberCandidates(text: string): HouseNumberCandidate[] {
  return [...text.matchAll(HOUSE_NUMBER)].map(({ 0: numberText, index }) => ({
    key: normalizeHouseNumber(numberText),
    remainingText: `${text.slice(0, index)} ${text.slice(index + numberText.length)}`,
  }));
}

/** Returns the leading digits of a key: `29` for `29k2`. */
export function getBaseNumber(key: string): string {
  return key.replace(/\D.*/, '');
}

/**
 * Returns whether `mapKey` is a building or the corner number of `queryKey` (5 к2 or 5/1 for 5), or
 * the main building that `queryKey` numbers as the first (6 for 6 с1).
 */
export function isSameProperty(queryKey: string, mapKey: string): boolean {
  return mapKey.startsWith(queryKey)
    ? /^[/ks]\d/.test(mapKey.slice(queryKey.length))
    : queryKey.replace(/[ks]1$/, '') === mapKey;
}
