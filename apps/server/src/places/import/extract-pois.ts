import { GRID_CATEGORIES, type PlaceCategory, type Point } from '@virage/contracts';
import { compact } from 'es-toolkit';

import type { OsmTags } from '../../map-import/map-importer.ts';
import { isPublicParking } from '../../parking/import/parking-tags.ts';
import { getPointBox } from '../geometry/box-index.ts';
import { getTypeTerm, MARKER_TERMS } from '../index/terms.ts';
import { getAliases, getNames, type Names } from '../place-names.ts';
import { getPoiAttributeIds } from '../poi-attributes.ts';
import { getPoiTypes } from '../poi-types.ts';
import { DISTRICT_RADII_M, SETTLEMENT_RADII_M } from './extract-localities.ts';
import type { Feature } from './feature.ts';
import type { RecordSink } from './partition-sorter.ts';

/** Drivers look for these by category: one needs no name, but must be open to the public. */
const FACILITY_CATEGORIES: PlaceCategory[] = [
  ...GRID_CATEGORIES,
  'charging_station',
  'supermarket',
  'bank',
  'police',
  'post_office',
  'toilets',
];
const FEATURED_CATEGORIES: PlaceCategory[] = ['settlement', 'airport', 'station'];
const UNDRAWN_CATEGORIES: PlaceCategory[] = ['settlement', 'district', 'other'];

/** A business, a landmark, a settlement or a district. */
export interface PoiRecord extends Point {
  id: string;
  category: PlaceCategory;
  typeTerms: string[];
  names?: Names;
  aliases: string[];
  hours?: string;
  street?: string;
  city?: string;
}

export interface PoiRecords {
  poi: PoiRecord;
}

export function extractPoi({ id, tags, point }: Feature, sink: RecordSink<PoiRecords>): void {
  const types = getPoiTypes(tags);
  const category = getLocalityCategory(tags) ?? types[0]?.category;
  if (!category || (tags.amenity === 'parking' && !isPublicParking(tags))) return;
  const isFacility = FACILITY_CATEGORIES.includes(category);
  if (isFacility && (tags.access === 'private' || tags.access === 'no')) return;
  const operator = isFacility && category !== 'parking' ? tags.operator : undefined;
  const names = getNames(tags) ?? (operator ? { local: operator } : undefined);
  if (!names && !isFacility) return;

  const isDrawn = !UNDRAWN_CATEGORIES.includes(category) && (names || category === 'fuel');
  const typeTerms = compact([
    ...types.flatMap((type) => [type.id, type.category].map(getTypeTerm)),
    ...getPoiAttributeIds(tags).map(getTypeTerm),
    ...(tags.cuisine?.match(/[a-z_]{1,32}/g) ?? []).map((name) => getTypeTerm(`cuisine:${name}`)),
    FEATURED_CATEGORIES.includes(category) && MARKER_TERMS.featured,
    (tags.place === 'city' || tags.place === 'town') && MARKER_TERMS.town,
    isDrawn && MARKER_TERMS.local,
  ]);
  const poi: PoiRecord = {
    lat: point.lat,
    lng: point.lng,
    id,
    category,
    typeTerms: [...new Set(typeTerms)],
    names,
    aliases: [...new Set(compact([names?.local, ...getAliases(tags)]))],
    hours: tags.opening_hours,
    street: tags['addr:street'],
    city: tags['addr:city'],
  };
  sink.addRecord('poi', poi, getPointBox(point));
}

function getLocalityCategory({ place = '' }: OsmTags): PlaceCategory | undefined {
  if (SETTLEMENT_RADII_M.has(place)) return 'settlement';
  return DISTRICT_RADII_M.has(place) ? 'district' : undefined;
}
