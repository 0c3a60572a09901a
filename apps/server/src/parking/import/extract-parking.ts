import type { Point } from '@virage/contracts';
import { expandBoundingBox } from '@virage/geo';

import { getPointBox } from '../../places/geometry/box-index.ts';
import { encodeLines } from '../../places/geometry/shapes.ts';
import { type Feature, getMidpoint, splitLine } from '../../places/import/feature.ts';
import type { RecordSink } from '../../places/import/partition-sorter.ts';
import { getNames, type Names } from '../../places/place-names.ts';
import type { ParkingAttributes, StoredParking } from '../stored-parking.ts';
import {
  getCarParkAttributes,
  getStreetParkingAttributes,
  isPublicParking,
} from './parking-tags.ts';

/** A car park sees roads and entrances this far into the next partition. */
const CAR_PARK_MARGIN_M = 300;
/** A long street is several spots, so that a driver can reject one stretch of it. */
const MAX_STREET_SPOT_LENGTH_M = 400;
const STREET_ACCESS_POINT_SPACING_M = 40;

const ACCESS_ROAD =
  /^(?:(?:trunk|primary|secondary|tertiary)(?:_link)?|unclassified|residential|living_street|service)$/;

interface CarParkRecord extends Point {
  id: string;
  isPublic: boolean;
  attributes: ParkingAttributes;
  /** A car park that is mapped as a node has a line of zero length. */
  shape: string;
}

export interface AccessRoadRecord {
  wayId: number;
  names?: Names;
  isOneWay: boolean;
  shape: string;
}

export interface ParkingRecords {
  carPark: CarParkRecord;
  /** `attributes` is set if the entrance may stand for an unmapped public garage. */
  vehicleEntrance: Point & { id: string; attributes?: ParkingAttributes };
  accessRoad: AccessRoadRecord;
  streetParking: Point & { id: string; parking: StoredParking };
}

export function extractParking(feature: Feature, sink: RecordSink<ParkingRecords>): void {
  const { id, tags, point, line, rings } = feature;
  const isAccessRoad = line && ACCESS_ROAD.test(tags.highway ?? '');
  if (!isAccessRoad && !tags.amenity) return;
  const reach = expandBoundingBox(feature.box, CAR_PARK_MARGIN_M);
  const isPublic = isPublicParking(tags);

  if (tags.amenity === 'parking') {
    const { lat, lng } = point;
    const shape = encodeLines(rings ?? [Array.from({ length: 2 }, () => [lat, lng])]);
    const attributes = getCarParkAttributes(tags);
    sink.addRecord('carPark', { lat, lng, id, isPublic, attributes, shape }, reach);
  } else if (tags.amenity === 'parking_entrance') {
    if (!isPublic || tags.entrance === 'exit') return;
    // Most entrances without these tags lead to the garage of an apartment block.
    const isKnownPublic = tags.access || tags.fee || tags.name;
    const attributes = isKnownPublic
      ? getCarParkAttributes({ parking: 'underground', ...tags })
      : undefined;
    sink.addRecord('vehicleEntrance', { ...point, id, attributes }, reach);
  } else if (isAccessRoad && isPublic) {
    const wayId = Number(id.slice(1));
    const names = tags.name ? getNames(tags) : undefined;
    const isOneWay = tags.oneway === 'yes';
    sink.addRecord('accessRoad', { wayId, names, isOneWay, shape: encodeLines([line]) }, reach);
    extractStreetParking(feature, wayId, sink);
  }
}

function extractStreetParking(
  { id, tags, line }: Feature,
  wayId: number,
  sink: RecordSink<ParkingRecords>,
): void {
  const attributes = getStreetParkingAttributes(tags);
  if (!attributes) return;
  const pieces = splitLine(id, line!, MAX_STREET_SPOT_LENGTH_M);
  const capacity = attributes.capacity && Math.ceil(attributes.capacity / pieces.length);
  for (const piece of pieces) {
    const accessPoints = splitLine(id, piece.line, STREET_ACCESS_POINT_SPACING_M).map((part) =>
      getMidpoint(part.line),
    );
    const point = getMidpoint(piece.line);
    const parking = { ...attributes, capacity, accessPoints, wayIds: [wayId] };
    sink.addRecord('streetParking', { ...point, id: `p${piece.id}`, parking }, getPointBox(point));
  }
}
