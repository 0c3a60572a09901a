import type { IndexEntry, IndexReader } from '../index/index-reader.ts';
import { getTypeTerm, MARKER_TERMS, TERM_KIND } from '../index/terms.ts';
import { createIndexQuery, type IndexQuery } from './index-query.ts';
import { LOCAL_RADIUS_M, type SearchScope } from './place-matcher.ts';

const MAX_LANDMARK_MATCH_COUNT = 5;

type Scope = Omit<SearchScope, 'radiusM'>;

/** Returns the settlements that have the postcode, or else its streets. */
export async function findInPostcode(
  index: IndexReader,
  { origin, count, filterClauses }: Scope,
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

/**
 * Keeps only the category keywords of a query. The places are those around the landmark that the
 * other words name ("parking République"), or else around the driver ("parking gratuit").
 */
export async function findByTypeAlone(
  index: IndexReader,
  { origin, count, filterClauses }: Scope,
  { typeClause, textWithoutKeywords }: IndexQuery,
): Promise<IndexEntry[]> {
  const landmarkQuery = createIndexQuery(textWithoutKeywords, {});
  if (typeClause.length === 0 || !landmarkQuery) return [];
  const clauses = [typeClause, ...filterClauses];
  const { wholeNameClauses } = landmarkQuery;
  const landmark =
    (await index.findNearest(wholeNameClauses, origin, 1, LOCAL_RADIUS_M))[0] ??
    (await index.findNearest([...wholeNameClauses, [MARKER_TERMS.featured]], origin, 1))[0];
  if (landmark) return index.findNearest(clauses, landmark, MAX_LANDMARK_MATCH_COUNT);
  // "Rue de la Gare" asks for a street, even where the map has none.
  return landmarkQuery.isLikeAddress ? [] : index.findNearest(clauses, origin, count);
}
