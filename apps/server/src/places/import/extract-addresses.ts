import type { Coordinate, Point } from '@virage/contracts';
import { expandBoundingBox, getBoundingBox } from '@virage/geo';
import { compact } from 'es-toolkit';

import type { ImportContext, MapRelation } from '../../map-import/map-importer.ts';
import { getPointBox } from '../geometry/box-index.ts';
import { encodeLines } from '../geometry/shapes.ts';
import { getAliases, getNames, type Names } from '../place-names.ts';
import { type Feature, formatOsmId, getMidpoint, splitLine } from './feature.ts';
import type { RecordSink } from './partition-sorter.ts';

const MAX_STREET_PIECE_LENGTH_M = 1000;
/** How far from its street a house can stand, in the next partition, and still find it. */
const STREET_MARGIN_M = 400;

const DRIVABLE_HIGHWAY =
  /^(?:(?:motorway|trunk|primary|secondary|tertiary)(?:_link)?|unclassified|residential|living_street|service|road|track)$/;
const WALKABLE_HIGHWAY = /^(?:pedestrian|footway|steps|path)$/;

/** A corner house has a second address, for which there are two tagging schemes. */
const ADDRESS_SCHEMES = [
  { idPrefix: 'a', numberKey: 'addr:housenumber', streetKey: 'addr:street' },
  { idPrefix: 'b', numberKey: 'addr:housenumber2', streetKey: 'addr:street2' },
  { idPrefix: 'c', numberKey: 'addr2:housenumber', streetKey: 'addr2:street' },
  { idPrefix: 'd', numberKey: 'contact:housenumber', streetKey: 'contact:street' },
];
const AREA_KEYS = ['place', 'neighbourhood', 'suburb', 'district', 'province'].map(
  (name) => `addr:${name}`,
);

export interface AddressRecord extends Point {
  providerId: string;
  featureId: string;
  houseNumber: string;
  street?: string;
  /** `addr:place`: the village or estate within which the houses are numbered. */
  place?: string;
  postcode?: string;
  city?: string;
  areaNames: string[];
  /** What carries the address. Of duplicates, the lowest rank is kept. */
  sourceRank: (typeof SOURCE_RANK)[keyof typeof SOURCE_RANK];
}

export const SOURCE_RANK = { building: 0, addressPoint: 1, business: 2 } as const;

/** `lat` and `lng` are its midpoint. */
export interface StreetPieceRecord extends Point {
  id: string;
  names: Names;
  aliases: string[];
  isDrivable: boolean;
  shape: string;
}

export interface AddressRecords {
  address: AddressRecord;
  streetPiece: StreetPieceRecord;
  associatedStreet: Pick<AddressRecord, 'street' | 'postcode' | 'city'> & { memberIds: string[] };
}

export function extractAddresses({ id, tags, point }: Feature, sink: RecordSink<AddressRecords>) {
  for (const { idPrefix, numberKey, streetKey } of ADDRESS_SCHEMES) {
    const houseNumber = tags[numberKey];
    if (!houseNumber || !/\d/.test(houseNumber)) continue;
    const pointRank = tags.name ? SOURCE_RANK.business : SOURCE_RANK.addressPoint;
    const address: AddressRecord = {
      lat: point.lat,
      lng: point.lng,
      providerId: idPrefix + id,
      featureId: id,
      houseNumber,
      street: tags[streetKey],
      place: tags['addr:place'],
      postcode: tags['addr:postcode'],
      city: tags['addr:city'],
      areaNames: compact(AREA_KEYS.map((key) => tags[key])),
      sourceRank: tags.building ? SOURCE_RANK.building : pointRank,
    };
    sink.addRecord('address', address, getPointBox(point));
  }
}

export function extractStreet({ id, tags, line }: Feature, sink: RecordSink<AddressRecords>) {
  if (!line || !tags.highway) return;
  const isDrivable = DRIVABLE_HIGHWAY.test(tags.highway);
  if (!isDrivable && !WALKABLE_HIGHWAY.test(tags.highway)) return;
  const nameTags = !tags.name && tags.ref && isDrivable ? { name: tags.ref.split(';')[0]! } : tags;
  const names = getNames(nameTags);
  if (!names) return;
  const aliases = getAliases(nameTags);
  for (const piece of splitLine(id, line, MAX_STREET_PIECE_LENGTH_M)) {
    const shape = encodeLines([piece.line]);
    sink.addRecord(
      'streetPiece',
      { id: piece.id, names, aliases, isDrivable, shape, ...getMidpoint(piece.line) },
      expandBoundingBox(getBoundingBox(piece.line), STREET_MARGIN_M),
    );
  }
}

export function extractAssociatedStreet(
  { tags, members }: MapRelation,
  context: ImportContext,
  sink: RecordSink<AddressRecords>,
): void {
  if (tags.type !== 'associatedStreet' && tags.type !== 'street') return;
  const coordinates = members.flatMap(({ type, id }): Coordinate[] => {
    if (type === 'node') return compact([context.getNodeCoordinate(id)]);
    return (type === 'way' && context.getWayGeometry(id)?.coordinates) || [];
  });
  if (coordinates.length === 0) return;
  sink.addRecord(
    'associatedStreet',
    {
      street: tags.name ?? tags['addr:street'],
      postcode: tags['addr:postcode'],
      city: tags['addr:city'],
      memberIds: members.map(formatOsmId),
    },
    // The margin reaches the members that are multipolygons, whose location is not known here.
    expandBoundingBox(getBoundingBox(coordinates), STREET_MARGIN_M),
  );
}
