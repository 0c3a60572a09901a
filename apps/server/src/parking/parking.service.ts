import { Injectable } from '@nestjs/common';
import { type Language, PARKING_RADIUS_M, type ParkingSpot, type Point } from '@virage/contracts';
import { getBoundingBoxAround, getDistanceM } from '@virage/geo';
import { minBy, omit, partition, sortBy, uniqWith } from 'es-toolkit';
import { DataSource } from 'typeorm';

import { DatasetService } from '../datasets/dataset.service.ts';
import { createShapeCondition } from '../places/geometry/spatial-key.ts';
import { selectName } from '../places/place-names.ts';
import type { StoredParking } from './stored-parking.ts';

/** Applies to car parks and to streets separately, so that many kerbside bays hide no garage. */
const MAX_LISTED_SPOT_COUNT = 10;
/** Bays on one street are often mapped one by one. The list shows one for each such distance. */
const MIN_STREET_SPOT_SPACING_M = 200;

interface NearbyParking extends ParkingSpot {
  /** The ways that it lies along, or is entered from. */
  wayIds: number[];
}

@Injectable()
export class ParkingService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly datasets: DatasetService,
  ) {}

  /** Returns all public parking within `radiusM`, nearest first, each at its nearest access point. */
  async findParkingNear(
    point: Point,
    radiusM: number,
    language?: Language,
  ): Promise<NearbyParking[]> {
    const rows = await this.dataSource.query<{ placeId: string; details: string }[]>(
      `SELECT place_id AS placeId, details
      FROM ${this.datasets.getActiveDataset().getTableName('parking_spots')}
      WHERE ${createShapeCondition(getBoundingBoxAround(point, radiusM))}`,
    );
    const spots = rows.map(({ placeId, details }): NearbyParking => {
      const { accessPoints, names, ...attributes } = JSON.parse(details) as StoredParking;
      const accessPoint = minBy(accessPoints, (candidate) => getDistanceM(candidate, point))!;
      const distanceM = Math.round(getDistanceM(accessPoint, point));
      const name = names && selectName(names, language);
      return { placeId, ...accessPoint, distanceM, name, ...attributes };
    });
    return sortBy(
      spots.filter(({ distanceM }) => distanceM <= radiusM),
      ['distanceM'],
    );
  }

  /** Returns the short list that a driver chooses from. */
  async listParkingSpots(destination: Point, language?: Language): Promise<ParkingSpot[]> {
    const spots = await this.findParkingNear(destination, PARKING_RADIUS_M, language);
    const [streetSpots, carParks] = partition(spots, ({ kind }) => kind === 'street');
    const listedSpots = [uniqWith(streetSpots, areOnSameStretch), carParks].flatMap((list) =>
      list.slice(0, MAX_LISTED_SPOT_COUNT),
    );
    return sortBy(listedSpots, ['distanceM']).map((spot) => omit(spot, ['wayIds']));
  }
}

function areOnSameStretch(first: NearbyParking, second: NearbyParking): boolean {
  return (
    (first.name ?? first.wayIds[0]) === (second.name ?? second.wayIds[0]) &&
    getDistanceM(first, second) < MIN_STREET_SPOT_SPACING_M
  );
}
