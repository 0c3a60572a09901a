import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { containsLink } from './link-detection.ts';

/** The longest emoji sequences take 15 UTF-16 code units. Stacked accents can take any number. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/** Control characters, unpaired surrogates, and the overrides that reverse the text after them. */
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
/** Zero-width and blank characters, without the joiners that emoji and some scripts need. */
const PADDING_CHARACTERS =
  /[\u00AD\u115F\u1160\u180E\u200B\u200E\u200F\u2060-\u2064\u2800\u3164\uFFA0]/g;
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}]/u;

interface TextLimits {
  /** 1 by default. */
  minLength?: number;
  maxLength: number;
}

/** `TEXT_EMPTY` stands for any text under `minLength`. */
type TextViolation = 'TEXT_EMPTY' | 'TEXT_TOO_LONG' | 'LINK_BLOCKED';

/** Returns the text as one trimmed line, or an empty string if none of it is visible. */
export function normalizeUserText(text: string): string {
  const line = text
    .replace(/\s/g, ' ')
    .replace(UNSAFE_CHARACTERS, '')
    .replace(PADDING_CHARACTERS, '')
    .replace(/ {2,}/g, ' ')
    .trim()
    .normalize('NFC');
  return VISIBLE_CHARACTER.test(line) ? line : '';
}

/** Counts grapheme clusters, so that a flag or an accented letter is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(normalizeUserText(text));
}

/** Checks text that other users will read. Forms and the server both call it. */
export function findTextViolation(
  text: string,
  { minLength = 1, maxLength }: TextLimits,
): TextViolation | undefined {
  if (text.length > maxLength * MAX_CODE_UNITS_PER_CHARACTER) return 'TEXT_TOO_LONG';
  const line = normalizeUserText(text);
  const characterCount = countGraphemes(line);
  if (characterCount < minLength) return 'TEXT_EMPTY';
  if (characterCount > maxLength) return 'TEXT_TOO_LONG';
  return containsLink(line) ? 'LINK_BLOCKED' : undefined;
}

/** Validates with `findTextViolation`, and outputs the normalised text. */
export function createUserTextSchema(limits: TextLimits) {
  return z
    .string()
    .refine(
      (text) => findTextViolation(text, limits) === undefined,
      `expected ${limits.minLength ?? 1} to ${limits.maxLength} visible characters and no link`,
    )
    .overwrite(normalizeUserText);
}
