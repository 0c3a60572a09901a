import type { Point } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';
import { compact, minBy } from 'es-toolkit';

import { BoxIndex, getPointBox } from '../geometry/box-index.ts';
import { getBoxCenter, getShapeColumnValues } from '../geometry/spatial-key.ts';
import { type AddressRecord, SOURCE_RANK } from './extract-addresses.ts';
import type { LocalityIndex } from './locality-index.ts';
import type { Partition } from './partition-sorter.ts';
import type { PlaceWriter } from './place-writer.ts';
import type { Street } from './street-index.ts';

/** Most houses have no postcode or town tag, so a street takes them from a house this near. */
const MAX_TAG_SOURCE_DISTANCE_M = 700;

interface WrittenStreet {
  id: number;
  city?: string;
  /** The words by which a query can name the location of a place on this street. */
  locationNames: string[];
}

/** Writes the streets that have a way or a house in the partition. */
export function writeStreets(
  streets: Street[],
  partition: Partition<object>,
  localities: LocalityIndex,
  writer: PlaceWriter,
): Map<Street, WrittenStreet> {
  const addresses = streets.flatMap((street) => street.addresses);
  const findPostcodes = createTagLookup(addresses, 'postcode');
  const findCities = createTagLookup(addresses, 'city');
  const writtenStreets = new Map<Street, WrittenStreet>();

  for (const street of streets) {
    const { names, aliases, box } = street;
    const pieces = street.pieces.filter((piece) => partition.containsPoint(piece));
    const center = getBoxCenter(box);
    const getCenterDistanceM = (point: Point) => getDistanceM(point, center);
    const drivablePieces = pieces.filter(({ isDrivable }) => isDrivable);
    const point =
      minBy(drivablePieces, getCenterDistanceM) ??
      minBy(pieces, getCenterDistanceM) ??
      minBy(street.addresses, getCenterDistanceM);
    if (!point) continue;

    const [city] = findCities(street, point);
    const { town, countryCode, locationNames } = localities.describeLocation(point, city);
    const postalNames = [
      ...findPostcodes(street, point),
      ...new Set(street.addresses.flatMap((house) => compact([house.city, ...house.areaNames]))),
    ];
    const radiusM = Math.round(
      getCenterDistanceM(point) + getCenterDistanceM({ lat: box.north, lng: box.east }),
    );
    const sourceId = pieces.map(({ id }) => id).sort()[0] ?? street.addresses[0]!.providerId;
    const id = writer.addPlace(
      {
        providerId: `s${sourceId}`,
        category: 'street',
        lat: point.lat,
        lng: point.lng,
        details: { names, town, countryCode, radiusM, isUnlisted: isUnlisted(street) || undefined },
      },
      { aliases, locationNames: [...locationNames, ...postalNames] },
    );
    for (const piece of pieces) {
      const row = [...getShapeColumnValues(piece.box), piece.id, id, piece.shape];
      writer.tables.addRow('street_shapes', row);
    }
    writtenStreets.set(street, {
      id,
      city,
      locationNames: [...Object.values(names), ...postalNames],
    });
  }
  return writtenStreets;
}

/** A street that only the addresses of businesses name is usually a misspelling. */
function isUnlisted({ isLocality, pieces, addresses }: Street): boolean {
  const isBusiness = ({ sourceRank }: AddressRecord) => sourceRank === SOURCE_RANK.business;
  return isLocality || (pieces.length === 0 && addresses.every(isBusiness));
}

function createTagLookup(addresses: AddressRecord[], tag: 'postcode' | 'city') {
  const index = new BoxIndex(
    addresses.filter((address) => address[tag]),
    getPointBox,
  );
  return (street: Street, point: Point): string[] => {
    const values = compact(street.addresses.map((address) => address[tag]));
    if (values.length > 0) return [...new Set(values)];
    return compact([index.findNearest(point, MAX_TAG_SOURCE_DISTANCE_M, getDistanceM)?.[tag]]);
  };
}
