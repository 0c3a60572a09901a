import { LRUCache } from 'lru-cache';

import { getCompoundKeys, getWholeNameKey, splitWords } from '../text/words.ts';

/** The first character of an index term. */
export const TERM_KIND = {
  /** A word of one of the place's names. */
  name: 'n',
  /** The start of such a word, where a range scan over the words would read too many rows. */
  shortPrefix: 'p',
  wholeName: 'w',
  /** A word of its street, house number, postcode, district, town or region. */
  location: 'l',
  /** A category, a type id, or one of `MARKER_TERMS`. */
  type: 't',
} as const;

const MAX_SHORT_PREFIX_LENGTH = 2;

/** Ends a lookup that matches every term with this start. */
export const PREFIX_WILDCARD = '%';

export function getTypeTerm(typeId: string): string {
  return TERM_KIND.type + typeId;
}

export const MARKER_TERMS = {
  /** A city or a town. */
  town: getTypeTerm(':town'),
  /** A settlement, an airport or a station. */
  featured: getTypeTerm(':featured'),
  /** A point of interest that the app draws on the map. */
  local: getTypeTerm(':local'),
};

export function getNamePrefixLookup(key: string): string {
  return key.length <= MAX_SHORT_PREFIX_LENGTH
    ? TERM_KIND.shortPrefix + key
    : TERM_KIND.name + key + PREFIX_WILDCARD;
}

function listNameTerms(name: string): string[] {
  const words = splitWords(name);
  const wholeNameKey = getWholeNameKey(words);
  const terms = wholeNameKey ? [TERM_KIND.wholeName + wholeNameKey] : [];
  for (const key of [...words.map((word) => word.key), ...getCompoundKeys(name)]) {
    terms.push(TERM_KIND.name + key);
    for (let length = 1; length <= MAX_SHORT_PREFIX_LENGTH; length++) {
      terms.push(TERM_KIND.shortPrefix + key.slice(0, length));
    }
  }
  for (const { classKeys } of words) terms.push(...classKeys.map((key) => TERM_KIND.name + key));
  return terms;
}

function listLocationTerms(name: string): string[] {
  return splitWords(name)
    .filter(({ role }) => role !== 'stop')
    .flatMap(({ key, classKeys }) => [key, ...classKeys])
    .map((key) => TERM_KIND.location + key);
}

/** Towns, streets and chains repeat their names for thousands of places. */
function memoizeTerms(listTerms: (name: string) => string[]): (name: string) => string[] {
  const cache = new LRUCache<string, string[]>({ max: 20_000, memoMethod: listTerms });
  return (name) => cache.memo(name);
}

export const getNameTerms = memoizeTerms(listNameTerms);
export const getLocationTerms = memoizeTerms(listLocationTerms);
