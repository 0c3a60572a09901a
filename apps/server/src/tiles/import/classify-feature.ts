import {
  LANGUAGES,
  MAX_TILE_ZOOM,
  type TilePlaceClass,
  type TileRoadClass,
} from '@virage/contracts';

import type { OsmTags } from '../../map-import/map-importer.ts';
import type { LayerEntry, TileProperties } from './basemap-feature.ts';

const ROAD_STYLES = new Map<string | undefined, [TileRoadClass, minZoom: number]>([
  ['motorway', ['motorway', 4]],
  ['trunk', ['motorway', 5]],
  ['primary', ['primary', 7]],
  ['secondary', ['secondary', 9]],
  ['tertiary', ['secondary', 10]],
  ['motorway_link', ['link', 11]],
  ['trunk_link', ['link', 11]],
  ['primary_link', ['link', 12]],
  ['secondary_link', ['link', 12]],
  ['tertiary_link', ['link', 12]],
  ['unclassified', ['minor', 12]],
  ['residential', ['minor', 12]],
  ['living_street', ['minor', 12]],
  ['road', ['minor', 12]],
  ['pedestrian', ['service', 13]],
  ['busway', ['service', 13]],
  ['service', ['service', 14]],
  ['track', ['path', 13]],
  ['path', ['path', 14]],
]);

const WATERWAY_MIN_ZOOMS = new Map<string | undefined, number>([
  ['river', 9],
  ['canal', 11],
  ['stream', 13],
]);

const SETTLEMENT_STYLES = new Map<string | undefined, [TilePlaceClass, minZoom: number]>([
  ['city', ['city', 2]],
  ['town', ['town', 7]],
  ['village', ['village', 10]],
  ['hamlet', ['village', 12]],
  ['suburb', ['district', 11]],
  ['quarter', ['district', 13]],
  ['neighbourhood', ['district', 14]],
]);

const PARK_VALUES = [
  'park',
  'garden',
  'golf_course',
  'forest',
  'wood',
  'grass',
  'cemetery',
  'recreation_ground',
  'village_green',
];
const POI_KEYS = ['amenity', 'shop', 'tourism', 'leisure'];

export function classifyLine(tags: OsmTags): LayerEntry | undefined {
  const isTunnel = isSet(tags.tunnel) && tags.tunnel !== 'building_passage';
  const roadStyle = ROAD_STYLES.get(tags.highway);
  if (roadStyle && tags.area !== 'yes') {
    const [roadClass, minZoom] = roadStyle;
    const details = selectNames(tags);
    if (tags.ref) details.ref = tags.ref.split(';')[0]!;
    if (isTunnel) details.tunnel = true;
    if (tags.oneway === 'yes' || tags.oneway === '-1')
      details.oneway = tags.oneway === 'yes' ? 1 : -1;
    return {
      layer: 'roads',
      minZoom,
      properties: { class: roadClass },
      details,
      detailZoom: Math.max(11, Math.min(minZoom + 3, MAX_TILE_ZOOM)),
    };
  }
  if (isTunnel) return undefined;
  if (tags.railway === 'rail') {
    return { layer: 'roads', minZoom: tags.service ? 14 : 11, properties: { class: 'rail' } };
  }
  if (tags.route === 'ferry')
    return { layer: 'roads', minZoom: 10, properties: { class: 'ferry' } };
  const minZoom = WATERWAY_MIN_ZOOMS.get(tags.waterway);
  if (minZoom === undefined) return undefined;
  return {
    layer: 'waterways',
    minZoom,
    properties: { class: tags.waterway! },
    details: selectNames(tags),
    detailZoom: 12,
  };
}

export function classifyArea(tags: OsmTags): LayerEntry | undefined {
  if (tags.location === 'underground' || isSet(tags.tunnel)) return undefined;
  if (isSet(tags.building)) return { layer: 'buildings', minZoom: MAX_TILE_ZOOM };
  if (tags.natural === 'water' || tags.waterway === 'riverbank' || tags.landuse === 'reservoir') {
    return { layer: 'water', minZoom: 0 };
  }
  const isPark = [tags.leisure, tags.landuse, tags.natural].some(
    (value) => value && PARK_VALUES.includes(value),
  );
  return isPark ? { layer: 'parks', minZoom: 9 } : undefined;
}

/** Returns the labels that stand on a node, or in the middle of an area. */
export function classifyLabels(tags: OsmTags, isNode: boolean): LayerEntry[] {
  const isPoi = POI_KEYS.some((key) => key in tags);
  const houseNumber = tags['addr:housenumber'];
  // Each business in a building repeats its number.
  const labels: LayerEntry[] =
    houseNumber && !(isNode && (isPoi || tags.name))
      ? [{ layer: 'house_numbers', minZoom: MAX_TILE_ZOOM, properties: { number: houseNumber } }]
      : [];
  if (!tags.name) return labels;

  // A settlement that has a boundary also has a node at its centre.
  const settlementStyle = isNode ? SETTLEMENT_STYLES.get(tags.place) : undefined;
  if (settlementStyle) {
    const [placeClass, minZoom] = settlementStyle;
    const population = Number(tags.population?.replace(/\s/g, '')) || 0;
    labels.push({
      layer: 'places',
      minZoom,
      properties: { class: placeClass, population, ...selectNames(tags) },
    });
  } else if (tags.iata || tags.railway === 'station' || tags.leisure === 'park') {
    labels.push({
      layer: 'places',
      minZoom: tags.iata ? 10 : MAX_TILE_ZOOM,
      properties: { class: 'landmark', population: 0, ...selectNames(tags) },
    });
  } else if (isPoi) {
    labels.push({ layer: 'pois', minZoom: MAX_TILE_ZOOM, properties: selectNames(tags) });
  }
  return labels;
}

function isSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

function selectNames(tags: OsmTags): TileProperties {
  if (!tags.name) return {};
  const names: TileProperties = { name: tags.name };
  for (const language of LANGUAGES) {
    const name = tags[`name:${language}`];
    if (name && name !== tags.name) names[`name:${language}`] = name;
  }
  return names;
}
