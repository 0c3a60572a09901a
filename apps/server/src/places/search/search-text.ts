import type { IndexReader } from '../index/index-reader.ts';
import {
  extractStreetAndNumber,
  removeAddressExtras,
  removePostalAreas,
} from '../text/address-extras.ts';
import { KEYWORD_KEYS } from '../text/category-keywords.ts';
import { getCorrectionKeys, switchKeyboardLayout } from '../text/misspellings.ts';
import { getClassKeys, normalizeText, splitWords } from '../text/words.ts';
import { findByTypeAlone, findInPostcode } from './fallback-queries.ts';
import {
  createIndexQuery,
  isTooShort,
  MAX_QUERY_WORD_COUNT,
  type Relaxation,
} from './index-query.ts';
import {
  isLocal,
  LOCAL_RADIUS_M,
  type Match,
  PlaceMatcher,
  type SearchScope,
  toMatch,
} from './place-matcher.ts';

const SPLIT_WORD = /^\p{L}+ \p{L}+$/u;
const POSTCODE = /^\d{5,6}$/;

export interface TextMatches {
  matches: Match[];
  /** The entrance that the query names. */
  entranceLabel?: string;
}

/** Tries the readings of a query from the strictest to the loosest, until one finds places. */
export async function searchText(
  index: IndexReader,
  scope: Omit<SearchScope, 'radiusM'>,
  query: string,
): Promise<TextMatches> {
  const { text, entranceLabel } = removeAddressExtras(normalizeText(query));
  const matches: Match[] = [];
  const textWithoutAreas = removePostalAreas(text);
  const indexQuery = createIndexQuery(text, {}) ?? createIndexQuery(textWithoutAreas, {});
  if (!indexQuery) return { matches };
  const isAnswered = () => matches.some((match) => isLocal(match) || match.isFeatured);

  /** Once there are distant matches, a looser reading may add only local ones. */
  async function addMatches(reading: string, relaxation: Relaxation = {}): Promise<void> {
    for (const ignoresMinorWords of [false, true]) {
      if (isAnswered()) return;
      const radiusM = matches.length > 0 ? LOCAL_RADIUS_M : Infinity;
      const matcher = new PlaceMatcher(
        index,
        { ...scope, radiusM },
        { ...relaxation, ignoresMinorWords },
      );
      matches.push(...(await matcher.findMatches(reading)));
    }
  }
  async function addFallbackMatches(reading: string, relaxation?: Relaxation): Promise<void> {
    if (matches.length === 0 && reading !== text) await addMatches(reading, relaxation);
  }

  await addMatches(text);
  if (SPLIT_WORD.test(text)) await addMatches(text.replace(' ', ''));
  if (matches.length === 0) await addMatches(text, { completesLastWord: true });
  await addFallbackMatches(textWithoutAreas);
  const switchedText = removeAddressExtras(normalizeText(switchKeyboardLayout(query))).text;
  if (!isTooShort(splitWords(switchedText))) await addFallbackMatches(switchedText);

  // In six countries, a typo is often the start of some distant name. That is no match for it.
  const isSpelledRight =
    isAnswered() ||
    matches.some(({ isWholeName }) => isWholeName) ||
    indexQuery.textWithoutKeywords === '';
  if (!isSpelledRight) {
    const correctionKeysByKey = await findCorrections(index, text);
    if (correctionKeysByKey.size > 0) {
      await addMatches(text, { correctionKeysByKey });
      await addFallbackMatches(textWithoutAreas, { correctionKeysByKey });
    }
  }
  await addFallbackMatches(extractStreetAndNumber(textWithoutAreas));
  if (matches.length > 0) return { matches, entranceLabel };
  const entries = POSTCODE.test(text)
    ? await findInPostcode(index, scope, text)
    : await findByTypeAlone(index, scope, indexQuery);
  return { matches: entries.map((entry) => toMatch(entry, scope.origin)) };
}

/** Returns, for the words of `text` that have any, the keys of known words that are one typo away. */
async function findCorrections(index: IndexReader, text: string): Promise<Map<string, string[]>> {
  const words = splitWords(text).slice(0, MAX_QUERY_WORD_COUNT);
  const candidateKeys = words.map(getCorrectionKeys);
  const knownKeys = await index.findKnownKeys(candidateKeys.flat());
  const correctionKeysByKey = new Map<string, string[]>();
  for (const [wordIndex, word] of words.entries()) {
    const keys = candidateKeys[wordIndex]!.filter(
      (key) => knownKeys.has(key) || KEYWORD_KEYS.has(key) || getClassKeys(key).length > 0,
    );
    if (keys.length > 0)
      correctionKeysByKey.set(word.key, [...keys, ...keys.flatMap(getClassKeys)]);
  }
  return correctionKeysByKey;
}
