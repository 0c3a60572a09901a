import { Injectable } from '@nestjs/common';
import {
  type BoundingBox,
  GRID_CATEGORIES,
  type Language,
  type Place,
  type Point,
} from '@virage/contracts';
import { doBoundingBoxesIntersect, isPointInBoundingBox } from '@virage/geo';
import { uniqBy } from 'es-toolkit';

import { ApiException } from '../common/api-exception.ts';
import { Clock } from '../common/clock.ts';
import type { Dataset } from '../datasets/dataset.ts';
import { DatasetService } from '../datasets/dataset.service.ts';
import { EntranceService } from '../entrances/entrance.service.ts';
import { formatPlace } from './format-place.ts';
import { getCell, getCoveringCells } from './geometry/quadtree.ts';
import type { Clause } from './index/index-reader.ts';
import { SearchIndexService } from './index/search-index.service.ts';
import { getTypeTerm, MARKER_TERMS } from './index/terms.ts';
import { evaluateOpeningHours } from './opening-hours.ts';
import { PlaceRepository } from './place.repository.ts';
import { ReverseGeocoder } from './reverse-geocoder.ts';
import type { StoredPlace } from './stored-place.ts';
import { parseCoordinates } from './text/coordinates.ts';

/** A viewport is divided into cells, and shows one place in each. */
const MAX_VIEWPORT_CELLS_PER_SIDE = 12;
const MAX_VIEWPORT_CELL_LEVEL = 22;
const MAX_LOCAL_PLACE_COUNT = 60;

@Injectable()
export class PlaceService {
  constructor(
    private readonly datasets: DatasetService,
    private readonly searchIndex: SearchIndexService,
    private readonly repository: PlaceRepository,
    private readonly reverseGeocoder: ReverseGeocoder,
    private readonly entrances: EntranceService,
    private readonly clock: Clock,
  ) {}

  async getPlace(providerId: string, language?: Language): Promise<Place> {
    const coordinates = parseCoordinates(providerId);
    if (coordinates) return this.describeCoordinates(coordinates, language);
    const dataset = this.datasets.getActiveDataset();
    const storedPlace =
      (await this.repository.findByProviderId(dataset, providerId)) ??
      (await this.reverseGeocoder.findBuildingPlace(dataset, providerId));
    if (!storedPlace) throw new ApiException('NOT_FOUND', 'No place has this providerId.');
    return this.describePlace(dataset, storedPlace, language);
  }

  async getPlaceAt(point: Point, language?: Language): Promise<Place> {
    const dataset = this.datasets.getActiveDataset();
    const { place, containsPoint } = await this.reverseGeocoder.findPlaceAt(dataset, point);
    if (!place) return createCoordinatesPlace(point);
    return { ...(await this.describePlace(dataset, place, language)), containsPoint };
  }

  /** Returns the point itself as a place, with the address that lies there. */
  async describeCoordinates(point: Point, language?: Language): Promise<Place> {
    const { category, name, address } = await this.getPlaceAt(point, language);
    const addressParts = category === 'street' ? [name, address] : [address];
    return { ...createCoordinatesPlace(point), address: addressParts.filter(Boolean).join(', ') };
  }

  /** The cells are fixed on the globe, so the same places stay in view while the map pans. */
  async findLocalPlaces(box: BoundingBox, language?: Language): Promise<Place[]> {
    const index = this.searchIndex.createReader();
    const findEntries = (...clauses: Clause[]) =>
      index.findInArea(
        [[MARKER_TERMS.local], ...clauses],
        (segmentBox) => doBoundingBoxesIntersect(segmentBox, box),
        (point) => isPointInBoundingBox(point, box),
      );
    const driverEntries = await findEntries(GRID_CATEGORIES.map(getTypeTerm));
    const { level } = getCoveringCells(box, MAX_VIEWPORT_CELL_LEVEL, MAX_VIEWPORT_CELLS_PER_SIDE);
    const ids = uniqBy([...driverEntries, ...(await findEntries())], (entry) =>
      getCell(entry, level),
    ).map(({ id }) => id);
    const places = await this.repository.findByIds(
      index.dataset,
      ids.slice(0, MAX_LOCAL_PLACE_COUNT),
    );
    return this.describePlaces(index.dataset, places, language);
  }

  /** Formats places for a list: with their entrances, and without evaluating their hours. */
  async describePlaces(
    dataset: Dataset,
    places: StoredPlace[],
    language?: Language,
  ): Promise<Place[]> {
    const entranceLists = await this.entrances.listEntrances(dataset, places);
    return places.map((place, index) => formatPlace(place, entranceLists[index]!, language));
  }

  private async describePlace(
    dataset: Dataset,
    storedPlace: StoredPlace,
    language?: Language,
  ): Promise<Place> {
    const place = (await this.describePlaces(dataset, [storedPlace], language))[0]!;
    if (!place.hours) return place;
    return {
      ...place,
      openingHours: evaluateOpeningHours(place.hours, place, this.clock.getDate()),
    };
  }
}

function createCoordinatesPlace({ lat, lng }: Point): Place {
  return {
    providerId: `${lat.toFixed(6)},${lng.toFixed(6)}`,
    name: `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    address: '',
    category: 'coordinates',
    lat,
    lng,
    entrances: [],
  };
}
