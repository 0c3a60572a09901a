import { Injectable } from '@nestjs/common';
import type { BoundingBox, Point } from '@virage/contracts';
import { expandBoundingBox, getBoundingBoxAround, getDistanceM } from '@virage/geo';
import { minBy, sortBy } from 'es-toolkit';

import type { Dataset } from '../datasets/dataset.ts';
import { BuildingRepository, type StoredBuilding } from '../entrances/building.repository.ts';
import { getPointBox } from './geometry/box-index.ts';
import { getDistanceToLinesM, getInteriorPoint, isPointInRings } from './geometry/shapes.ts';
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

  /** Returns the building at `point`, or else the nearest address or street. */
  async findPlaceAt(
    dataset: Dataset,
    point: Point,
  ): Promise<{ place?: StoredPlace; containsPoint?: boolean }> {
    const buildings = await this.buildings.findInBox(dataset, getPointBox(point));
    const building = buildings.find(({ lines }) => isPointInRings(point, lines));
    if (building) {
      return { place: await this.getBuildingPlace(dataset, building, point), containsPoint: true };
    }
    const [address] = await this.findAddresses(dataset, getPointBox(point), point);
    return { place: await this.selectAddressOrStreet(dataset, point, address) };
  }

  async findBuildingPlace(dataset: Dataset, buildingId: string): Promise<StoredPlace | undefined> {
    const building = await this.buildings.findById(dataset, buildingId);
    return building && this.getBuildingPlace(dataset, building, getInteriorPoint(building.lines));
  }

  /** A building with no address or name takes the nearest address, and keeps its own entrances. */
  private async getBuildingPlace(
    dataset: Dataset,
    { id: siteId, box }: StoredBuilding,
    point: Point,
  ): Promise<StoredPlace> {
    const addresses = await this.findAddresses(dataset, box, point);
    const ownPlace =
      addresses.find((address) => address.siteId === siteId) ??
      (await this.places.findByProviderId(dataset, siteId));
    if (ownPlace) return ownPlace;
    const neighbour = await this.selectAddressOrStreet(dataset, point, addresses[0]);
    const streetDetails = neighbour?.streetDetails ?? neighbour?.details;
    const details = { houseNumber: neighbour?.details.houseNumber };
    const category = neighbour ? 'address' : 'other';
    return { providerId: siteId, siteId, category, details, streetDetails, ...point };
  }

  /** Returns the addresses in and around `box`, nearest to `point` first. */
  private async findAddresses(dataset: Dataset, box: BoundingBox, point: Point) {
    const addresses = await this.places.findAddresses(
      dataset,
      expandBoundingBox(box, MAX_DISTANCE_M),
    );
    return sortBy(addresses, [(address) => getDistanceM(address, point)]);
  }

  private async selectAddressOrStreet(
    dataset: Dataset,
    point: Point,
    address: StoredPlace | undefined,
  ): Promise<StoredPlace | undefined> {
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
