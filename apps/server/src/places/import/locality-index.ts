import type { BoundingBox, CountryCode, Point, Polyline } from '@virage/contracts';
import { getBoundingBox, getCountryCode, getDistanceM, isPointInBoundingBox } from '@virage/geo';
import { minBy, windowed } from 'es-toolkit';

import { BoxIndex, getPointBox } from '../geometry/box-index.ts';
import { decodeShape, isPointInRings } from '../geometry/shapes.ts';
import type { Names } from '../place-names.ts';
import type { Locality, LocalityRecords } from './extract-localities.ts';
import type { Partition } from './partition-sorter.ts';

const BOUNDARY_PART_SEGMENT_COUNT = 32;

/** A boundary in parts, so that a containment test reads only those that its ray crosses. */
interface IndexedArea extends Locality {
  box: BoundingBox;
  parts: BoxIndex<Polyline>;
}

interface LocationDescription {
  town?: Names;
  /** The first-level administrative area. */
  region?: Names;
  countryCode?: CountryCode;
  locationNames: string[];
}

/** A region's record is shared by thousands of consecutive partitions. */
const indexedAreaByRecord = new WeakMap<Locality, IndexedArea>();

function getIndexedArea(record: LocalityRecords['localityArea']): IndexedArea {
  if (!indexedAreaByRecord.has(record)) {
    const { lines, ...area } = decodeShape(record);
    const parts = lines.flatMap((ring) =>
      windowed(ring, BOUNDARY_PART_SEGMENT_COUNT + 1, BOUNDARY_PART_SEGMENT_COUNT, {
        partialWindows: true,
      }),
    );
    indexedAreaByRecord.set(record, { ...area, parts: new BoxIndex(parts, getBoundingBox) });
  }
  return indexedAreaByRecord.get(record)!;
}

/** Tells which town, districts and region a point of one partition lies in. */
export class LocalityIndex {
  private readonly areas: IndexedArea[];
  private readonly nodes: LocalityRecords['localityNode'][];
  /** It selects only the address format, so one lookup serves the partition. */
  private country?: { code?: CountryCode };

  constructor(partition: Partition<LocalityRecords>) {
    const getSize = ({ box }: IndexedArea) => (box.east - box.west) * (box.north - box.south);
    this.areas = partition
      .getRecords('localityArea')
      .map(getIndexedArea)
      .sort((first, second) => getSize(first) - getSize(second));
    this.nodes = partition.getRecords('localityNode');
  }

  findLocality(name: string): Locality | undefined {
    const hasName = ({ locationNames }: Locality) => locationNames.includes(name);
    return this.nodes.find(hasName) ?? this.areas.find(hasName);
  }

  /** Returns the town whose mapped boundary holds the point. */
  findTownArea(point: Point): Locality | undefined {
    return this.areas.find((area) => area.isTown && containsPoint(area, point));
  }

  /** A boundary outranks the `addr:city` tag, which outranks the nearest settlement. */
  describeLocation(point: Point, cityName?: string): LocationDescription {
    const areas = this.areas.filter((area) => containsPoint(area, point));
    const getRelativeDistance = (node: LocalityRecords['localityNode']) =>
      getDistanceM(node, point) / node.radiusM;
    const nodes = this.nodes.filter((node) => getRelativeDistance(node) <= 1);
    const townNodes = nodes.filter(({ isTown }) => isTown);
    const taggedTown = cityName ? (this.findLocality(cityName) ?? createTown(cityName)) : undefined;
    const town =
      areas.find(({ isTown }) => isTown) ??
      (taggedTown?.isTown ? taggedTown : undefined) ??
      townNodes.find(({ names }) => areas.some((area) => area.names.local === names.local)) ??
      minBy(townNodes, getRelativeDistance) ??
      taggedTown;
    const district = minBy(
      nodes.filter(({ isTown }) => !isTown),
      getRelativeDistance,
    );
    // A town's node often has translations that its boundary lacks.
    const townNode = this.nodes.find(({ names }) => names.local === town?.names.local);
    this.country ??= { code: getCountryCode(point) };
    return {
      town: town && Object.assign({}, townNode?.names, town.names),
      region: areas.findLast(({ isRegion }) => isRegion)?.names,
      countryCode: this.country.code,
      locationNames: [...new Set([...areas, town, townNode, district])].flatMap(
        (locality) => locality?.locationNames ?? [],
      ),
    };
  }
}

function containsPoint({ box, parts }: IndexedArea, point: Point): boolean {
  return (
    isPointInBoundingBox(point, box) &&
    isPointInRings(point, parts.findInBox({ ...getPointBox(point), north: box.north }))
  );
}

function createTown(name: string): Locality {
  return { names: { local: name }, locationNames: [name], isTown: true };
}
