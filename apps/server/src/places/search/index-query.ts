import { sortBy, sumBy, uniqBy } from 'es-toolkit';

import type { Clause } from '../index/index-reader.ts';
import { getNamePrefixLookup, getTypeTerm, PREFIX_WILDCARD, TERM_KIND } from '../index/terms.ts';
import { findKeywordTypeIds, isQualifier, rankTypeIds } from '../text/category-keywords.ts';
import { ORDINAL_WORDS } from '../text/word-classes.ts';
import { getWholeNameKey, splitWords, type Word } from '../text/words.ts';

/** No name and address together have more words. */
export const MAX_QUERY_WORD_COUNT = 16;

/** The ways in which a search loosens its match when a stricter one finds nothing. */
export interface Relaxation {
  /** Leaves out street types and initials, which people often get wrong. */
  ignoresMinorWords?: boolean;
  /** The last word may also be the start of a town, a street or a number. */
  completesLastWord?: boolean;
  correctionKeysByKey?: Map<string, string[]>;
}

export interface IndexQuery {
  /** Each word is in the name or the location, and a significant one is in the name. */
  clauses: Clause[];
  /** Each word is in the name. A keyword of the place's category counts as part of it. */
  nameClauses: Clause[];
  /** The words are the whole name. */
  wholeNameClauses: Clause[];
  /** The main type of place that the words name, and its qualifiers. Empty if they name no type. */
  typeClauses: Clause[];
  /** As `typeClauses`, for a landmark: "station" is for fuel, but "near the station" for trains. */
  landmarkTypeClauses: Clause[];
  /** The words that `typeClauses` leave out. */
  textWithoutType: string;
  hasOnlyKeywords: boolean;
  /** It has a street type or a postcode. */
  isLikeAddress: boolean;
}

/** Up to two letters start so many names that they say little about the place. */
export function isTooShort(words: Word[]): boolean {
  return sumBy(words, ({ key }) => key.length) <= 2;
}

function selectWords(allWords: Word[], { ignoresMinorWords }: Relaxation): Word[] {
  const contentWords = allWords.filter(({ role }) => role !== 'stop');
  // In "La Pa", the article is what narrows the search.
  const words = isTooShort(contentWords) ? allWords : contentWords;
  if (!ignoresMinorWords) return words;
  const majorWords = words.filter(
    ({ role, text }) => role === 'number' || (role === 'name' && text.length > 1),
  );
  const isUseful = majorWords.length < words.length && words.some(({ role }) => role === 'name');
  return isUseful ? majorWords : [];
}

/** Returns, for each word, its terms for `typeId` and for qualifiers. */
function selectTypeTerms(typeIdsByWord: string[][], typeId: string | undefined): string[][] {
  return typeIdsByWord.map((ids) =>
    typeId ? ids.filter((id) => id === typeId || isQualifier(id)).map(getTypeTerm) : [],
  );
}

/** Returns undefined if the text has no usable words, or the relaxation has none to leave out. */
export function createIndexQuery(text: string, relaxation: Relaxation): IndexQuery | undefined {
  const words = selectWords(splitWords(text), relaxation);
  if (words.length === 0 || words.length > MAX_QUERY_WORD_COUNT) return undefined;
  const correctionKeys = words.map(({ key }) => relaxation.correctionKeysByKey?.get(key) ?? []);
  const typeIds = findKeywordTypeIds(words, correctionKeys);

  const lookups = words.map(({ text: wordText, key, classKeys, role }, index) => {
    const isIncomplete = relaxation.completesLastWord && index === words.length - 1;
    const ownKey = isIncomplete ? key + PREFIX_WILDCARD : key;
    const ordinal = ORDINAL_WORDS.findIndex((pattern) => pattern.test(wordText)) + 1;
    const otherKeys = [...classKeys, ...correctionKeys[index]!, ...(ordinal ? [ordinal] : [])];
    return {
      key,
      role,
      name: [
        role === 'number' ? TERM_KIND.name + ownKey : getNamePrefixLookup(key),
        ...otherKeys.map((otherKey) => TERM_KIND.name + otherKey),
        ...typeIds[index]!.map(getTypeTerm),
      ],
      location: [ownKey, ...otherKeys].map((locationKey) => TERM_KIND.location + locationKey),
    };
  });
  // A long word is the best guess at a rare one, which rules out most segments.
  const orderedLookups = sortBy(
    uniqBy(lookups.toReversed(), ({ key }) => key),
    [({ role }) => role !== 'name', ({ key }) => -key.length],
  );
  const nameWordLookups = orderedLookups.filter(({ role }) => role === 'name');
  const anchors = nameWordLookups.length > 0 ? nameWordLookups : orderedLookups;
  const nameClauses = orderedLookups.map(({ name }) => name);
  const rankedTypeIds = rankTypeIds(typeIds.flat());
  const mainTypeTerms = selectTypeTerms(typeIds, rankedTypeIds[0]);
  return {
    clauses: [
      ...orderedLookups.map((lookup) =>
        anchors.length === 1 && anchors[0] === lookup
          ? lookup.name
          : [...lookup.name, ...lookup.location],
      ),
      anchors.flatMap(({ name }) => name),
    ],
    nameClauses,
    wholeNameClauses: [[TERM_KIND.wholeName + getWholeNameKey(words)], ...nameClauses],
    typeClauses: mainTypeTerms.filter((terms) => terms.length > 0),
    landmarkTypeClauses: selectTypeTerms(typeIds, rankedTypeIds.at(-1)).filter(
      (terms) => terms.length > 0,
    ),
    textWithoutType: words
      .filter((_, index) => mainTypeTerms[index]!.length === 0)
      .map((word) => word.text)
      .join(' '),
    hasOnlyKeywords: typeIds.every((ids) => ids.length > 0),
    isLikeAddress: words.some(({ role, key }) => role === 'streetType' || /^\d{5}/.test(key)),
  };
}
