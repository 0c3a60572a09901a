import { Injectable } from '@nestjs/common';
import type { Point } from '@virage/contracts';
import { expandBoundingBox, getBoundingBoxAround, getDistanceM } from '@virage/geo';
import { minBy, sortBy } from 'es-toolkit';

import type { Dataset } from '../datasets/dataset.ts';
import { BuildingRepository } from '../entrances/building.repository.ts';
import { getPointBox } from './geometry/box-index.ts';
import { getDistanceToLinesM, isPointInRings } from './geometry/shapes.ts';
import { PlaceRepository } from './place.repository.ts';
import type { StoredPlace } from './stored-place.ts';

const MAX_DISTANCE_M = 100;
/** An address this near outranks a nearer street. */
const ADJACENT_ADDRESS_DISTANCE_M = 50;

@Injectable()
export class ReverseGeocoder {
  constructor(
    private readonly places: PlaceRepository,
    private readonly buildings: BuildingRepository,
  ) {}

  /** Returns the address or the name of the building at `point`, or else the nearest address or street. */
  async findPlaceAt(dataset: Dataset, point: Point): Promise<StoredPlace | undefined> {
    const pointBox = getPointBox(point);
    const building = (await this.buildings.findInBox(dataset, pointBox)).find(({ lines }) =>
      isPointInRings(point, lines),
    );
    const box = expandBoundingBox(building?.box ?? pointBox, MAX_DISTANCE_M);
    const addresses = sortBy(await this.places.findAddresses(dataset, box), [
      (address) => getDistanceM(address, point),
    ]);
    const buildingPlace =
      building &&
      (addresses.find(({ siteId }) => siteId === building.id) ??
        (await this.places.findByProviderId(dataset, building.id)));
    if (buildingPlace) return buildingPlace;

    const [address] = addresses;
    const addressDistanceM = address ? getDistanceM(address, point) : Infinity;
    if (addressDistanceM <= ADJACENT_ADDRESS_DISTANCE_M) return address;
    const street = minBy(
      await this.places.findStreetShapes(dataset, getBoundingBoxAround(point, MAX_DISTANCE_M)),
      (shape) => getDistanceToLinesM(shape, point),
    );
    const streetDistanceM = street ? getDistanceToLinesM(street, point) : Infinity;
    if (Math.min(addressDistanceM, streetDistanceM) > MAX_DISTANCE_M) return undefined;
    if (addressDistanceM <= streetDistanceM) return address;
    return (await this.places.findByIds(dataset, [street!.streetId]))[0];
  }
}
