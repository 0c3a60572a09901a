import type { IndexReader } from '../index/index-reader.ts';
import {
  extractStreetAndNumber,
  removeAddressExtras,
  removePostalAreas,
} from '../text/address-extras.ts';
import { KEYWORD_KEYS } from '../text/category-keywords.ts';
import { getCorrectionKeys, switchKeyboardLayout } from '../text/misspellings.ts';
import { expandMetroAbbreviation, removeCaseEndings } from '../text/query-phrases.ts';
import { getClassKeys, normalizeText, splitWords } from '../text/words.ts';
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
} from './place-matcher.ts';

const SPLIT_WORD = /^\p{L}+ \p{L}+$/u;

export type UnboundedScope = Omit<SearchScope, 'radiusM'>;

/** Tries the readings of normalised text from the strictest to the loosest, until one finds places. */
export async function matchReadings(
  index: IndexReader,
  scope: UnboundedScope,
  text: string,
  typedText = text,
): Promise<Match[]> {
  const matches: Match[] = [];
  const textWithoutAreas = removePostalAreas(text);
  const indexQuery = createIndexQuery(text, {}) ?? createIndexQuery(textWithoutAreas, {});
  if (!indexQuery) return matches;
  const hasSufficientMatch = () => matches.some((match) => isLocal(match) || match.isFeatured);

  /** Once there are distant matches, a looser reading may add only local ones. */
  async function addMatches(reading: string, relaxation: Relaxation = {}): Promise<void> {
    for (const ignoresMinorWords of [false, true]) {
      if (hasSufficientMatch()) return;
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

  const metroText = expandMetroAbbreviation(text);
  if (metroText) {
    const matcher = new PlaceMatcher(index, { ...scope, radiusM: LOCAL_RADIUS_M }, {});
    matches.push(...(await matcher.findMatches(metroText)).filter(({ isFeatured }) => isFeatured));
  }
  await addMatches(text);
  if (SPLIT_WORD.test(text)) await addMatches(text.replace(' ', ''));
  if (matches.length === 0) await addMatches(text, { completesLastWord: true });
  await addFallbackMatches(textWithoutAreas);
  const switchedText = removeAddressExtras(normalizeText(switchKeyboardLayout(typedText))).text;
  if (!isTooShort(splitWords(switchedText))) await addFallbackMatches(switchedText);

  // In six countries, a typo is often the start of some distant name. That is no match for it.
  const hasNoTypo =
    hasSufficientMatch() ||
    matches.some(({ isWholeName }) => isWholeName) ||
    indexQuery.hasOnlyKeywords;
  if (!hasNoTypo) {
    const correctionKeysByKey = await findCorrections(index, text);
    if (correctionKeysByKey.size > 0) {
      await addMatches(text, { correctionKeysByKey });
      await addFallbackMatches(textWithoutAreas, { correctionKeysByKey });
    }
    const stemText = removeCaseEndings(text);
    if (stemText !== text) await addMatches(stemText);
  }
  await addFallbackMatches(extractStreetAndNumber(textWithoutAreas));
  return matches;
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
