import type { Point } from '@virage/contracts';
import { sortBy } from 'es-toolkit';

import type { Clause, IndexEntry, IndexReader } from '../index/index-reader.ts';
import { getTypeTerm, TERM_KIND } from '../index/terms.ts';
import { joinLines, removeAddressExtras } from '../text/address-extras.ts';
import {
  removeCaseEndings,
  removeOpenPhrase,
  removeRequestPhrases,
  splitAtNearPreposition,
} from '../text/query-phrases.ts';
import { normalizeText } from '../text/words.ts';
import { createIndexQuery, type IndexQuery } from './index-query.ts';
import { matchReadings, type UnboundedScope } from './match-readings.ts';
import { isLocal, LOCAL_RADIUS_M, type Match, PlaceMatcher, toMatch } from './place-matcher.ts';

const POSTCODE = /^\d{5,6}$/;
const MAX_LANDMARK_RESULT_COUNT = 5;
/** Bounds the cost of evaluating opening hours, which far exceeds that of finding a place. */
const MAX_OPEN_CANDIDATE_COUNT = 500;

export interface TextMatches {
  matches: Match[];
  /** The entrance that the query names. */
  entranceLabel?: string;
  /** The query asks for places that are open now. `matches` still has the closed ones. */
  excludesClosed?: boolean;
  /** Lowers the request's `limit`. */
  maxResultCount?: number;
}

/** Such as «аптека возле метро Сокол». */
interface NearQuery {
  placeQuery: IndexQuery;
  landmarkText: string;
}

/** Reads a query as a name or an address, or else as a postcode or a place near a landmark. */
export async function searchText(
  index: IndexReader,
  scope: UnboundedScope,
  query: string,
): Promise<TextMatches> {
  const normalizedText = normalizeText(joinLines(query));
  const { text, entranceLabel } = removeAddressExtras(removeRequestPhrases(normalizedText));
  const nearQuery = parseNearQuery(text);
  const matchStrictly = (radiusM: number) =>
    new PlaceMatcher(index, { ...scope, radiusM }, {}).findMatches(text);
  // A loose reading would take "parking près de la gare" for some misspelt name.
  const matches = nearQuery?.placeQuery.hasOnlyKeywords
    ? await matchStrictly(LOCAL_RADIUS_M)
    : await matchReadings(index, scope, text, query);
  const openPlaceText = removeOpenPhrase(text);
  if (openPlaceText && isOpenNowRequest(openPlaceText, matches)) {
    const openScope = { ...scope, count: MAX_OPEN_CANDIDATE_COUNT };
    return { ...(await searchText(index, openScope, openPlaceText)), excludesClosed: true };
  }
  if (matches.length > 0) return { matches, entranceLabel };

  if (POSTCODE.test(text)) return toMatches(await findInPostcode(index, scope, text), scope.origin);
  if (!nearQuery) return findByType(index, scope, text);
  const nearMatches = await findNearLandmark(index, scope, nearQuery);
  // «Театр на Таганке» is a name also for a driver in another city.
  return nearMatches.matches.length > 0 ? nearMatches : { matches: await matchStrictly(Infinity) };
}

function toMatches(entries: IndexEntry[], origin: Point): TextMatches {
  return { matches: entries.map((entry) => toMatch(entry, origin)) };
}

/**
 * Returns false if the word for "open" beside `placeText` belongs to a name or an address, judging
 * by `literalMatches` of the whole query. "Açık eczane" is not the start of "Açıkgöz Eczanesi".
 */
function isOpenNowRequest(placeText: string, literalMatches: Match[]): boolean {
  const placeQuery = createIndexQuery(placeText, {});
  if (!placeQuery || placeQuery.isLikeAddress) return false;
  return placeQuery.hasOnlyKeywords
    ? !literalMatches.some((match) => match.isWholeName && isLocal(match))
    : literalMatches.length === 0;
}

function parseNearQuery(text: string): NearQuery | undefined {
  const parts = splitAtNearPreposition(text);
  const placeQuery = parts && createIndexQuery(parts.placeText, {});
  return placeQuery && { placeQuery, landmarkText: parts.landmarkText };
}

/** Returns the settlements that have the postcode, or else its streets. */
async function findInPostcode(
  index: IndexReader,
  { origin, count, filterClauses }: UnboundedScope,
  postcode: string,
): Promise<IndexEntry[]> {
  const findEntries = (category: string) =>
    index.findNearest(
      [[TERM_KIND.location + postcode], [getTypeTerm(category)], ...filterClauses],
      origin,
      count,
    );
  const settlements = await findEntries('settlement');
  return settlements.length > 0 ? settlements : findEntries('street');
}

async function findNearLandmark(
  index: IndexReader,
  scope: UnboundedScope,
  { placeQuery, landmarkText }: NearQuery,
): Promise<TextMatches> {
  // «Біля вокзалу» means the nearest station, and not a place with that word in its name.
  const stemQuery = createIndexQuery(removeCaseEndings(landmarkText), {});
  const landmark = stemQuery?.hasOnlyKeywords
    ? (await index.findNearest(stemQuery.landmarkTypeClauses, scope.origin, 1, LOCAL_RADIUS_M))[0]
    : selectLandmark(await matchReadings(index, { ...scope, filterClauses: [] }, landmarkText));
  const clauses = placeQuery.hasOnlyKeywords ? placeQuery.typeClauses : placeQuery.nameClauses;
  return landmark ? findAround(index, scope, clauses, landmark) : { matches: [] };
}

/**
 * Keeps only the type that `text` names. The places are those around the landmark that the other
 * words name exactly ("parking République"), or else around the driver ("parking spacieux").
 */
async function findByType(
  index: IndexReader,
  scope: UnboundedScope,
  text: string,
): Promise<TextMatches> {
  const { typeClauses = [], textWithoutType = '' } = createIndexQuery(text, {}) ?? {};
  const landmarkQuery = createIndexQuery(textWithoutType, {});
  if (typeClauses.length === 0 || !landmarkQuery) return { matches: [] };
  const matcher = new PlaceMatcher(index, { ...scope, filterClauses: [], radiusM: Infinity }, {});
  const landmark = selectLandmark(
    (await matcher.findMatches(textWithoutType)).filter(
      ({ isWholeName }) => isWholeName || landmarkQuery.hasOnlyKeywords,
    ),
  );
  if (landmark) return findAround(index, scope, typeClauses, landmark);
  // "Rue de la Gare" asks for a street, even where the map has none.
  if (landmarkQuery.isLikeAddress) return { matches: [] };
  const { filterClauses, origin, count } = scope;
  return toMatches(
    await index.findNearest([...typeClauses, ...filterClauses], origin, count),
    origin,
  );
}

function selectLandmark(matches: Match[]): Match | undefined {
  return sortBy(
    matches.filter((match) => isLocal(match) || match.isFeatured),
    [
      (match) => !isLocal(match),
      ({ isFeatured }) => !isFeatured,
      ({ isWholeName }) => !isWholeName,
      ({ isNameMatch }) => !isNameMatch,
      'distanceM',
    ],
  )[0];
}

/** The matches have their distance from `landmark`, which decides the ones that are listed. */
async function findAround(
  index: IndexReader,
  { filterClauses, count }: UnboundedScope,
  clauses: Clause[],
  landmark: Point,
): Promise<TextMatches> {
  const entries = await index.findNearest([...clauses, ...filterClauses], landmark, count);
  return { ...toMatches(entries, landmark), maxResultCount: MAX_LANDMARK_RESULT_COUNT };
}
