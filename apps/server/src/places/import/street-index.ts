import type { BoundingBox, Point } from '@virage/contracts';
import { doBoundingBoxesIntersect, expandBoundingBox, getDistanceM } from '@virage/geo';
import { groupBy, memoize, minBy } from 'es-toolkit';

import { BoxIndex, clampToBox, getPointBox } from '../geometry/box-index.ts';
import { type DecodedShape, decodeShape, getDistanceToLinesM } from '../geometry/shapes.ts';
import type { Names } from '../place-names.ts';
import { splitWords } from '../text/words.ts';
import type { AddressRecord, StreetPieceRecord } from './extract-addresses.ts';
import type { LocalityIndex } from './locality-index.ts';

/** Ways of one name with a longer gap between them are different streets. */
export const MAX_STREET_GAP_M = 500;
const MAX_HOUSE_TO_STREET_DISTANCE_M = 1000;

type StreetPiece = StreetPieceRecord & DecodedShape;

/** The part of a street that lies in one partition. A search merges the adjoining parts. */
export interface Street {
  names: Names;
  aliases: string[];
  box: BoundingBox;
  pieces: StreetPiece[];
  addresses: AddressRecord[];
  /** Its houses are numbered within a village or an estate, which is a place of its own. */
  isLocality?: boolean;
}

/** Joins the ways of one partition into streets, and finds the street of an address. */
export class StreetIndex {
  readonly streets: Street[] = [];
  private readonly streetsByKey = new Map<string, Street[]>();
  private readonly pieceIndex: BoxIndex<{ piece: StreetPiece; street: Street }>;
  private readonly getMatchKeys = memoize(getMatchKeys);

  constructor(
    records: StreetPieceRecord[],
    private readonly localities: LocalityIndex,
  ) {
    const groups = groupBy(
      records.map(decodeShape),
      (piece) =>
        `${this.getMatchKeys(piece.names.local)[0]}|${localities.findTownArea(piece)?.names.local}`,
    );
    for (const { box, pieces } of Object.values(groups).flatMap(clusterPieces)) {
      this.addStreet({
        names: Object.assign({}, ...pieces.map(({ names }) => names)) as Names,
        aliases: [...new Set(pieces.flatMap(({ aliases }) => aliases))],
        box,
        pieces,
        addresses: [],
      });
    }
    this.pieceIndex = new BoxIndex(
      this.streets.flatMap((street) => street.pieces.map((piece) => ({ piece, street }))),
      ({ piece }) => piece.box,
    );
  }

  findStreetByName(name: string, point: Point): Street | undefined {
    const getDistanceToStreetM = ({ box }: Street) => getDistanceM(point, clampToBox(point, box));
    const sameNameStreets = this.streetsByKey.get(this.getMatchKeys(name)[0]!) ?? [];
    const street = minBy(sameNameStreets, getDistanceToStreetM);
    const isNear = street && getDistanceToStreetM(street) <= MAX_HOUSE_TO_STREET_DISTANCE_M;
    return isNear ? street : undefined;
  }

  findNearestStreet(point: Point, maxDistanceM: number): Street | undefined {
    return this.pieceIndex.findNearest(point, maxDistanceM, ({ piece }) =>
      getDistanceToLinesM(piece, point),
    )?.street;
  }

  /** A name that no way nearby has becomes a street of its own. */
  addAddress(address: AddressRecord): void {
    const name = address.street ?? address.place;
    if (!name) return;
    const street = this.findStreetByName(name, address) ?? this.createStreet(name, address);
    street.addresses.push(address);
    if (street.pieces.length === 0) street.box = mergeBoxes(street.box, getPointBox(address));
  }

  private createStreet(name: string, address: AddressRecord): Street {
    const locality = this.localities.findLocality(name);
    const names = locality?.names ?? { local: name };
    return this.addStreet({
      names,
      aliases: [name, ...Object.values(names)],
      box: getPointBox(address),
      pieces: [],
      addresses: [],
      isLocality: locality !== undefined,
    });
  }

  private addStreet(street: Street): Street {
    this.streets.push(street);
    for (const key of new Set(street.aliases.flatMap((alias) => this.getMatchKeys(alias)))) {
      this.streetsByKey.set(key, [...(this.streetsByKey.get(key) ?? []), street]);
    }
    return street;
  }
}

/** Returns the key of a name in any word order, and its key for an address that omits the street type. */
function getMatchKeys(name: string): string[] {
  const words = splitWords(name).filter(({ role }) => role !== 'stop');
  return [words, words.filter(({ role }) => role !== 'streetType')].map((keyWords) =>
    keyWords
      .map(({ key, classKeys }) => classKeys[0] ?? key)
      .sort()
      .join(' '),
  );
}

function mergeBoxes(first: BoundingBox, second: BoundingBox): BoundingBox {
  return {
    west: Math.min(first.west, second.west),
    south: Math.min(first.south, second.south),
    east: Math.max(first.east, second.east),
    north: Math.max(first.north, second.north),
  };
}

function clusterPieces(pieces: StreetPiece[]): Pick<Street, 'box' | 'pieces'>[] {
  let clusters: Pick<Street, 'box' | 'pieces'>[] = [];
  for (const piece of pieces) {
    const reach = expandBoundingBox(piece.box, MAX_STREET_GAP_M);
    const nearby = clusters.filter(({ box }) => doBoundingBoxesIntersect(box, reach));
    clusters = clusters.filter((cluster) => !nearby.includes(cluster));
    clusters.push({
      box: nearby.map(({ box }) => box).reduce(mergeBoxes, piece.box),
      pieces: [...nearby.flatMap((cluster) => cluster.pieces), piece],
    });
  }
  return clusters;
}
