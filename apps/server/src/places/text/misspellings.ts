import layouts from 'convert-layout';

import { toKey, transliterateText, type Word } from './words.ts';

const MIN_TYPO_WORD_LENGTH = 4;
const MAX_TYPO_WORD_LENGTH = 24;

const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxz'];
const CYRILLIC_LETTERS = [...'абвгдежзиклмнопрстуфхцчшщюя'].map(transliterateText);

/** How other romanisation systems write what the index holds. */
const RESPELLINGS: [RegExp, string][] = [
  [/j/g, 'i'],
  [/[iy][eo]/g, 'e'],
  [/(?<![zkcs])h/g, 'g'],
  [/(?<![zkcs])h|x/g, 'kh'],
  [/c(?!h)|tz/g, 'ts'],
  [/x/g, 'ks'],
  [/w/g, 'v'],
  [/ou/g, 'u'],
];

/** Returns the keys of the words that one typo, or another romanisation, turns into `word`. */
export function getCorrectionKeys({ text, key, role }: Word): string[] {
  if (role !== 'name' || text.length < MIN_TYPO_WORD_LENGTH || text.length > MAX_TYPO_WORD_LENGTH) {
    return [];
  }
  const isCyrillic = /\p{Script=Cyrillic}/u.test(text);
  // Edits apply to the typed letters, since one Cyrillic letter can be four Latin ones.
  const letters = [...text].map(transliterateText);
  const spellings = isCyrillic
    ? listSingleEdits(letters, CYRILLIC_LETTERS)
    : [...listSingleEdits(letters, LATIN_LETTERS), ...listRespellings(key)];
  return [...new Set(spellings.map(toKey))].filter((correctionKey) => correctionKey !== key);
}

function listSingleEdits(letters: string[], alphabet: string[]): string[] {
  const edits: string[] = [];
  for (let index = 0; index <= letters.length; index++) {
    const head = letters.slice(0, index).join('');
    const [current = '', next = ''] = letters.slice(index);
    const tail = letters.slice(index + 2).join('');
    edits.push(head + next + tail, head + next + current + tail);
    for (const letter of alphabet) {
      edits.push(head + letter + current + next + tail, head + letter + next + tail);
    }
  }
  return edits;
}

function listRespellings(key: string): Set<string> {
  const spellings = new Set([key]);
  for (const [pattern, replacement] of RESPELLINGS) {
    for (const spelling of [...spellings]) spellings.add(spelling.replace(pattern, replacement));
  }
  return spellings;
}

/** Returns what the same keys type on the other of the Russian and English keyboard layouts. */
export function switchKeyboardLayout(text: string): string {
  return /\p{Script=Cyrillic}/u.test(text) ? layouts.ru.toEn(text) : layouts.ru.fromEn(text);
}
