import { Injectable } from '@nestjs/common';
import type { PlaceSearchQuery, Point, SearchResult } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';
import { sortBy, uniqBy } from 'es-toolkit';

import { MAX_STREET_GAP_M } from '../import/street-index.ts';
import { SearchIndexService } from '../index/search-index.service.ts';
import { getTypeTerm } from '../index/terms.ts';
import { PlaceRepository } from '../place.repository.ts';
import { PlaceService } from '../place.service.ts';
import type { StoredPlace } from '../stored-place.ts';
import { parseCoordinates } from '../text/coordinates.ts';
import { normalizeHouseNumber } from '../text/house-number.ts';
import { type Match, toMatch } from './place-matcher.ts';
import { searchText } from './search-text.ts';

/** Makes up for the parts of streets that are merged into one result. */
const MATCH_COUNT_FACTOR = 1.3;

@Injectable()
export class PlaceSearchService {
  constructor(
    private readonly searchIndex: SearchIndexService,
    private readonly repository: PlaceRepository,
    private readonly places: PlaceService,
  ) {}

  /** Decides which places match, and then orders them by distance. */
  async searchPlaces(request: PlaceSearchQuery): Promise<SearchResult[]> {
    const { lat, lng, query = '', category, language, limit } = request;
    const origin = { lat, lng };
    const measureDistanceM = (point: Point) => Math.round(getDistanceM(origin, point));
    const coordinates = parseCoordinates(query);
    if (coordinates) {
      const place = await this.places.describeCoordinates(coordinates, language);
      return [{ ...place, distanceM: measureDistanceM(place) }];
    }

    const index = this.searchIndex.createReader();
    const filterClauses = category ? [[getTypeTerm(category)]] : [];
    let matches: Match[];
    let entranceLabel: string | undefined;
    if (category && query.trim() === '') {
      const entries = await index.findNearest(filterClauses, origin, limit);
      matches = entries.map((entry) => toMatch(entry, origin));
    } else {
      const count = Math.ceil(limit * MATCH_COUNT_FACTOR);
      ({ matches, entranceLabel } = await searchText(
        index,
        { origin, count, filterClauses },
        query,
      ));
      matches = selectBestMatches(matches, count);
    }

    const matchById = new Map(matches.map((match) => [match.id, match]));
    const storedPlaces = mergeStreetParts(
      (await this.repository.findByIds(index.dataset, [...matchById.keys()])).filter(
        ({ id, details }) => !details.isUnlisted || matchById.get(id)!.isApproximate,
      ),
    ).slice(0, limit);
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

/** Featured matches keep their order, in which cities come first. */
function selectBestMatches(matches: Match[], count: number): Match[] {
  return sortBy(
    uniqBy(matches, ({ id }) => id),
    [
      ({ isFeatured, isReserved }) => !isFeatured && !isReserved,
      ({ isFeatured, distanceM }) => (isFeatured ? -1 : distanceM),
    ],
  ).slice(0, count);
}

/** Keeps the first of the connected parts of each street. */
function mergeStreetParts(places: StoredPlace[]): StoredPlace[] {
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
