import type { Point } from '@virage/contracts';
import { getBoundingBoxAround, getCountryCode } from '@virage/geo';

import { encodeLines } from '../geometry/shapes.ts';
import { getNames, getRegionalNames, type Names } from '../place-names.ts';
import type { Feature } from './feature.ts';
import type { RecordSink } from './partition-sorter.ts';

/** How far a `place` node's name applies, where the map has no boundary for it. */
export const SETTLEMENT_RADII_M = new Map([
  ['city', 15_000],
  ['town', 6000],
  ['village', 3000],
  ['hamlet', 1000],
]);
export const DISTRICT_RADII_M = new Map([
  ['borough', 3000],
  ['suburb', 2000],
  ['quarter', 1000],
  ['neighbourhood', 600],
  ['allotments', 600],
]);
const METROPOLIS_POPULATION = 1_000_000;
const METROPOLIS_RADIUS_M = 30_000;

const REGION_ADMIN_LEVEL = '4';
/** Levels 5 and 7 are left out: they are named after one town, and hold many others. */
const ADDRESS_ADMIN_LEVELS = [REGION_ADMIN_LEVEL, '6', '8', '9', '10'];
/** The French commune and the Turkish district are the town in an address. */
const TOWN_COUNTRY_BY_ADMIN_LEVEL: Record<string, string> = { 6: 'TR', 8: 'FR' };

export interface Locality {
  names: Names;
  /** Its names and postcodes, by which a query can say where a place is. */
  locationNames: string[];
  isTown: boolean;
  isRegion?: boolean;
}

export interface LocalityRecords {
  localityNode: Locality & Point & { radiusM: number };
  localityArea: Locality & { shape: string };
}

export function extractLocality(feature: Feature, sink: RecordSink<LocalityRecords>): void {
  const { tags, point, rings } = feature;
  const { place = '', admin_level: adminLevel = '' } = tags;
  const isAdminArea =
    tags.boundary === 'administrative' && ADDRESS_ADMIN_LEVELS.includes(adminLevel);
  const radiusM = SETTLEMENT_RADII_M.get(place) ?? DISTRICT_RADII_M.get(place);
  const names = (isAdminArea || radiusM !== undefined) && getNames(tags);
  if (!names) return;
  const postcodes = (tags.postal_code ?? tags['addr:postcode'])?.split(';') ?? [];
  const locationNames = [...getRegionalNames(tags), ...postcodes];
  const isSettlement = SETTLEMENT_RADII_M.has(place);

  if (rings) {
    const townCountry = TOWN_COUNTRY_BY_ADMIN_LEVEL[adminLevel];
    const isTown = isSettlement || (!!townCountry && townCountry === getCountryCode(point));
    const isRegion = adminLevel === REGION_ADMIN_LEVEL;
    const area = { names, locationNames, isTown, isRegion, shape: encodeLines(rings) };
    sink.addRecord('localityArea', area, feature.box);
  } else if (radiusM !== undefined) {
    const isMetropolis = place === 'city' && Number(tags.population) >= METROPOLIS_POPULATION;
    const node = {
      ...point,
      names,
      locationNames,
      isTown: isSettlement,
      radiusM: isMetropolis ? METROPOLIS_RADIUS_M : radiusM,
    };
    sink.addRecord('localityNode', node, getBoundingBoxAround(point, node.radiusM));
  }
}
