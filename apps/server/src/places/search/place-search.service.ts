import { setImmediate } from 'node:timers/promises';

import { Injectable } from '@nestjs/common';
import type { PlaceSearchQuery, Point, SearchResult } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';
import { chunk, sortBy, uniqBy } from 'es-toolkit';

import { Clock } from '../../common/clock.ts';
import { MAX_STREET_GAP_M } from '../import/street-index.ts';
import type { IndexReader } from '../index/index-reader.ts';
import { SearchIndexService } from '../index/search-index.service.ts';
import { getTypeTerm } from '../index/terms.ts';
import { isClosedAt } from '../opening-hours.ts';
import { PlaceRepository, type PlaceWithId } from '../place.repository.ts';
import { PlaceService } from '../place.service.ts';
import type { StoredPlace } from '../stored-place.ts';
import { parseCoordinates } from '../text/coordinates.ts';
import { normalizeHouseNumber } from '../text/house-number.ts';
import { isLocal, type Match, toMatch } from './place-matcher.ts';
import { searchText, type TextMatches } from './search-text.ts';

/** Makes up for the parts of streets that are merged into one result. */
const MATCH_COUNT_FACTOR = 4;
const RESERVED_FRACTION = 0.15;
const OPEN_CANDIDATE_BATCH_SIZE = 100;
/** Parsing hours is synchronous, so other requests run after this many places. */
const EVALUATIONS_PER_TICK = 10;

@Injectable()
export class PlaceSearchService {
  constructor(
    private readonly searchIndex: SearchIndexService,
    private readonly repository: PlaceRepository,
    private readonly places: PlaceService,
    private readonly clock: Clock,
  ) {}

  /** Decides which places match, and then orders them by distance. */
  async searchPlaces(request: PlaceSearchQuery): Promise<SearchResult[]> {
    const { lat, lng, query = '', language } = request;
    const origin = { lat, lng };
    const measureDistanceM = (point: Point) => Math.round(getDistanceM(origin, point));
    const coordinates = parseCoordinates(query);
    if (coordinates) {
      const place = await this.places.describeCoordinates(coordinates, language);
      return [{ ...place, distanceM: measureDistanceM(place) }];
    }

    const index = this.searchIndex.createReader();
    const { matches, entranceLabel, excludesClosed, maxResultCount } = await findMatches(
      index,
      request,
    );
    const limit = Math.min(request.limit, maxResultCount ?? Infinity);
    const matchById = new Map(matches.map((match) => [match.id, match]));
    const loadPlaces = async (batch: Match[]) => {
      const ids = batch.map(({ id }) => id);
      const places = await this.repository.findByIds(index.dataset, ids);
      return mergeStreetParts(
        places.filter(({ id, details }) => !details.isUnlisted || matchById.get(id)!.isApproximate),
      );
    };
    let storedPlaces: PlaceWithId[] = [];
    if (excludesClosed) {
      const now = this.clock.getDate();
      for (const batch of chunk(matches, OPEN_CANDIDATE_BATCH_SIZE)) {
        const missingCount = limit - storedPlaces.length;
        if (missingCount === 0) break;
        storedPlaces.push(...(await selectOpenPlaces(await loadPlaces(batch), missingCount, now)));
      }
    } else {
      storedPlaces = await loadPlaces(matches.slice(0, limit));
      if (storedPlaces.length < limit && matches.length > limit) {
        storedPlaces = await loadPlaces(matches.slice(0, limit * MATCH_COUNT_FACTOR));
        storedPlaces.splice(limit);
      }
    }
    const places = await this.places.describePlaces(index.dataset, storedPlaces, language);
    const results = places.map((place, placeIndex): SearchResult => {
      const { isApproximate, isFeatured } = matchById.get(storedPlaces[placeIndex]!.id)!;
      const selectedEntranceId = place.entrances.find(
        ({ label }) => label && entranceLabel && hasEntranceNumber(label, entranceLabel),
      )?.id;
      const distanceM = measureDistanceM(place);
      return { ...place, distanceM, isApproximate, isFeatured, selectedEntranceId };
    });
    return sortBy(results, ['distanceM']);
  }
}

/** Returns the matches in order of their priority for the limited result list. */
async function findMatches(
  index: IndexReader,
  { lat, lng, query = '', category, limit }: PlaceSearchQuery,
): Promise<TextMatches> {
  const origin = { lat, lng };
  const filterClauses = category ? [[getTypeTerm(category)]] : [];
  if (category && query.trim() === '') {
    const entries = await index.findNearest(filterClauses, origin, limit);
    return { matches: entries.map((entry) => toMatch(entry, origin)) };
  }
  const scope = {
    origin,
    filterClauses,
    count: limit * MATCH_COUNT_FACTOR,
    reservedCount: Math.floor(limit * RESERVED_FRACTION),
  };
  const { matches, ...queryDetails } = await searchText(index, scope, query);
  // Featured matches keep their order, in which cities come first.
  const orderedMatches = sortBy(featureUniqueName(uniqBy(matches, ({ id }) => id)), [
    ({ isFeatured, isReserved }) => !isFeatured && !isReserved,
    ({ isFeatured, distanceM }) => (isFeatured ? -1 : distanceM),
  ]);
  return { matches: orderedMatches, ...queryDetails };
}

/** Features the only local place with exactly the typed name, which nearer partial matches would hide. */
function featureUniqueName(matches: Match[]): Match[] {
  const exactMatches = matches.filter((match) => match.isWholeName && isLocal(match));
  if (matches.length === 1 || exactMatches.length > 1) return matches;
  return matches.map((match) =>
    match === exactMatches[0] && !match.isApproximate ? { ...match, isFeatured: true } : match,
  );
}

/** A place with missing or malformed hours counts as open, because the map lacks them for many. */
async function selectOpenPlaces<Item extends StoredPlace>(
  places: Item[],
  limit: number,
  now: Date,
): Promise<Item[]> {
  const openPlaces: Item[] = [];
  for (const [index, place] of places.entries()) {
    if (index % EVALUATIONS_PER_TICK === 0) await setImmediate();
    const { hours } = place.details;
    if (hours && isClosedAt(hours, place, now)) continue;
    if (openPlaces.push(place) === limit) break;
  }
  return openPlaces;
}

/** Keeps the first of the connected parts of each street. */
function mergeStreetParts<Item extends StoredPlace>(places: Item[]): Item[] {
  const remainingPlaces = new Set(places);
  for (const place of remainingPlaces) {
    const parts = [place];
    for (const part of parts) {
      for (const other of remainingPlaces) {
        if (other === place || !areAdjoiningStreetParts(part, other)) continue;
        parts.push(other);
        remainingPlaces.delete(other);
      }
    }
  }
  return [...remainingPlaces];
}

function areAdjoiningStreetParts(first: StoredPlace, second: StoredPlace): boolean {
  if (first.category !== 'street' || second.category !== 'street') return false;
  const reachM = first.details.radiusM! + second.details.radiusM! + MAX_STREET_GAP_M;
  return (
    first.details.names?.local === second.details.names?.local &&
    first.details.town?.local === second.details.town?.local &&
    getDistanceM(first, second) <= reachM
  );
}

/** A label is a bare number, or text such as "Подъезд 3". */
function hasEntranceNumber(label: string, number: string): boolean {
  return label.split(/[ №]/).map(normalizeHouseNumber).includes(normalizeHouseNumber(number));
}
