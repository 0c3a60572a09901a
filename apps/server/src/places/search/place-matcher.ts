import type { Point } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';
import { differenceBy, uniqBy } from 'es-toolkit';

import type { Clause, IndexEntry, IndexReader } from '../index/index-reader.ts';
import { getTypeTerm, MARKER_TERMS, TERM_KIND } from '../index/terms.ts';
import {
  findHouseNumberCandidates,
  getBaseNumber,
  type HouseNumberCandidate,
  isSameProperty,
} from '../text/house-number.ts';
import { createIndexQuery, type IndexQuery, type Relaxation } from './index-query.ts';

/** About a large city with its suburbs. */
export const LOCAL_RADIUS_M = 50_000;
/** A house this much farther than a street that lacks it is in another town. */
const SAME_TOWN_DISTANCE_M = 20_000;
const MAX_HOUSE_NUMBER_CANDIDATE_COUNT = 3;
const MAX_STREET_COUNT = 100;
const MAX_FEATURED_COUNT_PER_KIND = 2;

const STREET_CLAUSE = [getTypeTerm('street')];

/** A house has the position and the distance of its street. */
export interface Match extends IndexEntry {
  distanceM: number;
  isNameMatch?: boolean;
  isWholeName?: boolean;
  isReserved?: boolean;
  isFeatured?: boolean;
  isApproximate?: boolean;
}

export interface SearchScope {
  origin: Point;
  count: number;
  /** How many of the better local matches stay in the results, however many nearer ones there are. */
  reservedCount: number;
  radiusM: number;
  /** Every match satisfies these too. */
  filterClauses: Clause[];
}

export function toMatch(entry: IndexEntry, origin: Point): Match {
  return { ...entry, distanceM: getDistanceM(origin, entry) };
}

export function isLocal({ distanceM }: Match): boolean {
  return distanceM <= LOCAL_RADIUS_M;
}

/** Finds the places that one spelling of a query describes, as a name and as an address. */
export class PlaceMatcher {
  constructor(
    private readonly index: IndexReader,
    private readonly scope: SearchScope,
    private readonly relaxation: Relaxation,
  ) {}

  /** A place can occur more than once. Its first occurrence describes it best. */
  async findMatches(text: string): Promise<Match[]> {
    const query = createIndexQuery(text, this.relaxation);
    const places = query ? await this.findPlaces(query, [], this.scope.count) : [];
    const featuredPlaces = query && places.length > 0 ? await this.findFeaturedPlaces(query) : [];
    const addresses: Match[] = [];
    const candidates = findHouseNumberCandidates(text).slice(0, MAX_HOUSE_NUMBER_CANDIDATE_COUNT);
    for (const candidate of candidates) addresses.push(...(await this.findAddresses(candidate)));
    if (addresses.length === 0 && !featuredPlaces.some(isLocal)) {
      return [...featuredPlaces, ...places];
    }

    const namedPlaces = places.filter(({ isNameMatch }) => isNameMatch);
    // "School 57" is a name, and not a missing house on every street whose name starts like it.
    const isPlausible = ({ isApproximate, isWholeName }: Match) =>
      !isApproximate || isWholeName || !namedPlaces.some(isLocal);
    return [...featuredPlaces, ...addresses.filter(isPlausible), ...namedPlaces];
  }

  private async findNearest(
    clauses: Clause[],
    count: number,
    flags?: Partial<Match>,
  ): Promise<Match[]> {
    const { origin, radiusM, filterClauses } = this.scope;
    const allClauses = [...clauses, ...filterClauses];
    const entries = await this.index.findNearest(allClauses, origin, count, radiusM);
    return entries.map((entry) => Object.assign(toMatch(entry, origin), flags));
  }

  private async findPlaces(query: IndexQuery, filter: Clause[], count: number): Promise<Match[]> {
    if (query.hasOnlyKeywords) return this.findNearest([...query.nameClauses, ...filter], count);
    let matches = await this.findNearest([...query.clauses, ...filter], count);
    if (matches.length === 0) return matches;
    if (query.isLikeAddress && filter.length === 0) {
      // "Rue de Paris, Rennes" is the street, and not a shop on it that is named after Paris.
      const streets = await this.findNearest([...query.clauses, STREET_CLAUSE], count);
      if (streets.length > 0) matches = streets;
    }
    const nameMatches = await this.findNearest([...query.nameClauses, ...filter], count, {
      isNameMatch: true,
    });
    if (nameMatches.length === 0) return matches;
    const wholeNameMatches = await this.findNearest([...query.wholeNameClauses, ...filter], count, {
      isNameMatch: true,
      isWholeName: true,
    });
    const reservedMatches = [wholeNameMatches, nameMatches].flatMap((list) =>
      list
        .slice(0, this.scope.reservedCount)
        .filter(isLocal)
        .map((match) => ({ ...match, isReserved: true })),
    );
    // Where a place nearby has exactly this name, none of the words was meant as a location.
    const isName = wholeNameMatches.some(isLocal) && query.typeClauses.length === 0;
    return uniqBy(
      [...reservedMatches, ...wholeNameMatches, ...nameMatches, ...(isName ? [] : matches)],
      ({ id }) => id,
    );
  }

  /** Cities and towns are looked up separately, so that nearer villages of that name hide none. */
  private async findFeaturedPlaces({ wholeNameClauses }: IndexQuery): Promise<Match[]> {
    if (this.relaxation.ignoresMinorWords) return [];
    const matches: Match[] = [];
    for (const marker of [MARKER_TERMS.town, MARKER_TERMS.featured]) {
      const clauses = [...wholeNameClauses, [marker]];
      const flags = { isFeatured: true, isWholeName: true };
      matches.push(...(await this.findNearest(clauses, MAX_FEATURED_COUNT_PER_KIND, flags)));
    }
    return matches;
  }

  /** Returns, for each town, the house with this number, or else its buildings, or else its street. */
  private async findAddresses({ key, remainingText }: HouseNumberCandidate): Promise<Match[]> {
    const query = createIndexQuery(remainingText, this.relaxation);
    if (!query) return [];
    let streets = await this.findPlaces(query, [STREET_CLAUSE], MAX_STREET_COUNT);
    const numberTerm = TERM_KIND.name + key;
    if (streets.length > 0 && !query.clauses.flat().includes(numberTerm)) {
      // The number in "улица 8 Марта" is no house number, unless the query repeats it.
      const clauses = [...query.clauses, STREET_CLAUSE, [numberTerm]];
      const numberedStreets = await this.findNearest(clauses, MAX_STREET_COUNT);
      streets = differenceBy(streets, numberedStreets, ({ id }) => id);
    }

    const streetById = new Map(streets.map((street) => [street.id, street]));
    const rows = await this.index.findHouses([...streetById.keys()], getBaseNumber(key));
    const listHouses = (isMatch: (numberKey: string) => boolean) =>
      rows
        .filter(({ numberKey }) => isMatch(numberKey))
        .map(({ id, streetId }) => ({ ...streetById.get(streetId)!, id }));
    return [
      listHouses((numberKey) => numberKey === key),
      listHouses((numberKey) => isSameProperty(key, numberKey)),
      streets.map((street) => ({ ...street, isApproximate: true })),
    ].reduce((houses, substitutes) => [
      ...houses,
      ...substitutes.filter((substitute) => !houses.some((house) => supersedes(house, substitute))),
    ]);
  }
}

function supersedes(house: Match, substitute: Match): boolean {
  return (
    house.distanceM < substitute.distanceM + SAME_TOWN_DISTANCE_M &&
    (house.isWholeName || !substitute.isWholeName || !isLocal(substitute))
  );
}
