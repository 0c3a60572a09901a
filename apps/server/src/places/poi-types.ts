import type { PoiCategory } from '@virage/contracts';

import type { OsmTags } from '../map-import/map-importer.ts';

/** A kind of point of interest, finer than its category, so that "car wash" lists no tyre shops. */
interface PoiType {
  id: string;
  category: PoiCategory;
}

const LIGHT_RAIL_KINDS = ['light_rail', 'monorail', 'funicular', 'miniature'];
const URBAN_STATION_KINDS = ['subway', ...LIGHT_RAIL_KINDS];

/** Tag selectors by type id, by category. The first match in this order gives a place its category. */
const SELECTORS: [PoiCategory, Record<string, string>][] = [
  ['fuel', { fuel: 'amenity=fuel' }],
  ['charging_station', { charging_station: 'amenity=charging_station' }],
  ['pharmacy', { pharmacy: 'amenity=pharmacy healthcare=pharmacy' }],
  ['parking', { parking: 'amenity=parking', rest_area: 'highway=rest_area|services' }],
  [
    'hotel',
    {
      hotel: 'tourism=hotel|motel|hostel|guest_house|apartment|chalet',
      camp_site: 'tourism=camp_site|caravan_site',
    },
  ],
  [
    'food',
    {
      restaurant: 'amenity=restaurant|food_court',
      cafe: 'amenity=cafe|ice_cream',
      fast_food: 'amenity=fast_food',
      bar: 'amenity=bar|pub|biergarten',
    },
  ],
  [
    'car_service',
    {
      car_service: 'shop=car_repair amenity=vehicle_inspection',
      car_parts: 'shop=car_parts',
      tyres: 'shop=tyres service=tyres service:tyres=yes service:vehicle:tyres=yes',
      car_wash: 'amenity=car_wash',
    },
  ],
  ['airport', { airport: 'aeroway=aerodrome|terminal' }],
  [
    'station',
    {
      surface_station:
        'railway=station|halt amenity=bus_station|ferry_terminal building=train_station',
      subway: 'station=subway',
      light_rail: `station=${LIGHT_RAIL_KINDS.join('|')}`,
    },
  ],
  ['supermarket', { supermarket: 'shop=supermarket|convenience|grocery|greengrocer' }],
  ['bank', { bank_branch: 'amenity=bank|bureau_de_change', atm: 'amenity=atm|bank' }],
  [
    'health',
    {
      hospital: 'amenity=hospital',
      clinic: 'amenity=clinic|doctors',
      dentist: 'amenity=dentist',
      veterinary: 'amenity=veterinary',
      health: 'healthcare=*',
    },
  ],
  [
    'education',
    {
      school: 'amenity=school',
      university: 'amenity=university|college',
      education: 'amenity=kindergarten|library|driving_school|language_school|music_school',
    },
  ],
  ['police', { police: 'amenity=police' }],
  ['post_office', { post_office: 'amenity=post_office' }],
  ['toilets', { toilets: 'amenity=toilets' }],
  ['worship', { worship: 'amenity=place_of_worship|monastery' }],
  ['shop', { bakery: 'shop=bakery|pastry', mall: 'shop=mall', shop: 'shop=* amenity=marketplace' }],
  ['park', { park: 'leisure=park|garden|nature_reserve' }],
  [
    'attraction',
    {
      museum: 'tourism=museum|gallery',
      attraction: 'tourism=attraction|viewpoint|zoo|theme_park|aquarium|artwork historic=*',
    },
  ],
  [
    'leisure',
    {
      cinema: 'amenity=cinema',
      theatre: 'amenity=theatre',
      leisure: 'leisure=* amenity=nightclub|arts_centre|community_centre natural=beach',
    },
  ],
  [
    'office',
    {
      town_hall: 'amenity=townhall',
      office: 'office=* craft=* amenity=courthouse information=office',
    },
  ],
  [
    'other',
    {
      other:
        'amenity=* building=* place=square|island|locality|isolated_dwelling|farm barrier=border_control mountain_pass=yes landuse=cemetery|industrial|retail|commercial',
    },
  ],
];

const TYPES: PoiType[] = [];
const TYPE_INDEXES_BY_TAG = new Map<string, Map<string, number[]>>();
for (const [category, selectorsById] of SELECTORS) {
  for (const [id, selectors] of Object.entries(selectorsById)) {
    for (const selector of selectors.split(' ')) {
      const [key, values] = selector.split('=') as [string, string];
      const indexesByValue = TYPE_INDEXES_BY_TAG.get(key) ?? new Map<string, number[]>();
      TYPE_INDEXES_BY_TAG.set(key, indexesByValue);
      for (const value of values.split('|')) {
        indexesByValue.set(value, [...(indexesByValue.get(value) ?? []), TYPES.length]);
      }
    }
    TYPES.push({ id, category });
  }
}

/** Returns the types that `tags` describe, the main one first. */
export function getPoiTypes(tags: OsmTags): PoiType[] {
  const typeIndexes: number[] = [];
  for (const key in tags) {
    const value = tags[key]!;
    const indexesByValue = TYPE_INDEXES_BY_TAG.get(key);
    if (!indexesByValue || value === 'no' || value === 'vacant') continue;
    typeIndexes.push(...(indexesByValue.get(value) ?? indexesByValue.get('*') ?? []));
  }
  return typeIndexes
    .sort((first, second) => first - second)
    .map((index) => TYPES[index]!)
    .filter(
      ({ id }) => id !== 'surface_station' || !URBAN_STATION_KINDS.includes(tags.station ?? ''),
    );
}
