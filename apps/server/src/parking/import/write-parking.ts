import type { Point } from '@virage/contracts';
import { getBoundingBox, getDistanceM, interpolatePoint, toCoordinate, toPoint } from '@virage/geo';
import { compact, uniqWith } from 'es-toolkit';

import { BoxIndex } from '../../places/geometry/box-index.ts';
import {
  type DecodedShape,
  decodeShape,
  getDistanceToAreaM,
  getDistanceToLinesM,
  roundPoint,
} from '../../places/geometry/shapes.ts';
import { getShapeColumnValues } from '../../places/geometry/spatial-key.ts';
import type { Partition } from '../../places/import/partition-sorter.ts';
import type { PlaceWriter } from '../../places/import/place-writer.ts';
import { getTypeTerm } from '../../places/index/terms.ts';
import { getParkingAttributeIds } from '../../places/poi-attributes.ts';
import type { StoredParking } from '../stored-parking.ts';
import type { AccessRoadRecord, ParkingRecords } from './extract-parking.ts';

/** The ramp of a garage can start a block away from where the garage is drawn. */
const MAX_GARAGE_ENTRANCE_DISTANCE_M = 80;
const MAX_SURFACE_ENTRANCE_DISTANCE_M = 10;
const MAX_ROAD_DISTANCE_M = 30;
const OUTLINE_TOLERANCE_M = 0.5;
const MIN_ENTRANCE_SPACING_M = 15;

type AccessRoad = AccessRoadRecord & DecodedShape;

/** Differs from the feature's id, since a multi-storey car park also has doors as a building. */
export function getCarParkSiteId(featureId: string): string {
  return `p${featureId}`;
}

/** Writes the public car parks of one partition with their vehicle entrances, and its street parking. */
export function writeParking(partition: Partition<ParkingRecords>, writer: PlaceWriter): void {
  const addSpot = (placeId: string, parking: StoredParking) => {
    const box = getBoundingBox(parking.accessPoints.map(toCoordinate));
    const row = [...getShapeColumnValues(box), placeId, JSON.stringify(parking)];
    writer.tables.addRow('parking_spots', row);
  };
  /** For a spot that is not a point of interest. */
  const addSpotAndPlace = ({ id, lat, lng }: Point & { id: string }, parking: StoredParking) => {
    addSpot(id, parking);
    const { kind, names } = parking;
    const typeTerms = getParkingAttributeIds(parking).map(getTypeTerm);
    writer.addPlace(
      { providerId: id, category: 'parking', lat, lng, details: { names } },
      kind === 'street'
        ? undefined
        : { aliases: Object.values(names ?? {}), locationNames: [], typeTerms },
    );
  };
  for (const spot of partition.getRecords('streetParking')) addSpotAndPlace(spot, spot.parking);

  const carParks = partition
    .getRecords('carPark')
    .map((record) => ({ ...decodeShape(record), entrances: [] as Point[] }));
  const vehicleEntrances = partition.getRecords('vehicleEntrance');
  if (carParks.length + vehicleEntrances.length === 0) return;
  const carParkIndex = new BoxIndex(carParks, ({ box }) => box);
  const roads = new BoxIndex(partition.getRecords('accessRoad').map(decodeShape), ({ box }) => box);
  const findRoads = (points: Point[]) =>
    compact(
      points.map((point) => roads.findNearest(point, MAX_ROAD_DISTANCE_M, getDistanceToLinesM)),
    );

  for (const entrance of vehicleEntrances) {
    const carPark = carParkIndex.findNearest(entrance, MAX_GARAGE_ENTRANCE_DISTANCE_M, (area) => {
      const distanceM = getDistanceToAreaM(area, entrance);
      const { kind } = area.attributes;
      const isTooFar = kind === 'surface' && distanceM > MAX_SURFACE_ENTRANCE_DISTANCE_M;
      return kind === 'street' || isTooFar ? Infinity : distanceM;
    });
    if (carPark) {
      carPark.entrances.push(roundPoint(entrance));
    } else if (entrance.attributes && partition.containsPoint(entrance)) {
      const accessPoints = [roundPoint(entrance)];
      const wayIds = findRoads(accessPoints).map(({ wayId }) => wayId);
      addSpotAndPlace(entrance, { ...entrance.attributes, accessPoints, wayIds });
    }
  }

  for (const carPark of carParks) {
    if (!carPark.isPublic || !partition.containsPoint(carPark)) continue;
    const { id, attributes } = carPark;
    const isOnStreet = attributes.kind === 'street';
    const entrances =
      carPark.entrances.length > 0 || isOnStreet
        ? carPark.entrances
        : findRoadEntries(carPark, roads.findInBox(carPark.box));
    const siteId = getCarParkSiteId(id);
    entrances.forEach(({ lat, lng }, index) =>
      writer.tables.addRow('entrances', [`${siteId}-${index}`, siteId, lat, lng, null]),
    );
    const accessPoints = entrances.length > 0 ? entrances : [roundPoint(carPark)];
    const accessRoads = findRoads(accessPoints);
    addSpot(id, {
      ...attributes,
      names: attributes.names ?? (isOnStreet ? accessRoads[0]?.names : undefined),
      accessPoints,
      wayIds: [...new Set(accessRoads.map(({ wayId }) => wayId))],
    });
  }
}

/** Returns where roads lead into an area. A one-way road that leaves it is an exit. */
function findRoadEntries(area: DecodedShape, roads: AccessRoad[]): Point[] {
  const isInside = (point: Point) => getDistanceToAreaM(area, point) <= OUTLINE_TOLERANCE_M;
  const findCrossing = (outside: Point, inside: Point): Point => {
    if (getDistanceM(outside, inside) <= OUTLINE_TOLERANCE_M) return roundPoint(inside);
    const middle = interpolatePoint(outside, inside, 0.5);
    return isInside(middle) ? findCrossing(outside, middle) : findCrossing(middle, inside);
  };
  const entries: Point[] = [];
  for (const { lines, isOneWay } of roads) {
    const points = lines[0]!.map(toPoint);
    const insideFlags = points.map(isInside);
    for (let index = 1; index < points.length; index++) {
      if (insideFlags[index - 1] === insideFlags[index]) continue;
      if (insideFlags[index]) entries.push(findCrossing(points[index - 1]!, points[index]!));
      else if (!isOneWay) entries.push(findCrossing(points[index]!, points[index - 1]!));
    }
  }
  return uniqWith(entries, (first, second) => getDistanceM(first, second) < MIN_ENTRANCE_SPACING_M);
}
