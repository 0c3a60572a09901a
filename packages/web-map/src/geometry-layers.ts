import type { TileRoadClass } from '@virage/contracts';
import type { MapColors } from '@virage/theme';
import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';

import { interpolateByZoom, matchClasses, selectTileLayer } from './basemap-layer.ts';

interface RoadStyle {
  roadClass: TileRoadClass;
  color: keyof MapColors;
  widthsByZoom: Record<number, number>;
}

/** In drawing order. */
const ROAD_STYLES: RoadStyle[] = [
  { roadClass: 'service', color: 'road', widthsByZoom: { 13: 0.5, 16: 3.5, 20: 32 } },
  { roadClass: 'minor', color: 'road', widthsByZoom: { 12: 0.7, 14: 2.5, 16: 8, 20: 72 } },
  { roadClass: 'link', color: 'majorRoad', widthsByZoom: { 11: 0.7, 14: 2.5, 16: 8, 20: 72 } },
  {
    roadClass: 'secondary',
    color: 'majorRoad',
    widthsByZoom: { 9: 0.6, 14: 4.5, 16: 12, 20: 100 },
  },
  {
    roadClass: 'primary',
    color: 'majorRoad',
    widthsByZoom: { 7: 0.7, 11: 2, 14: 6, 16: 15, 20: 120 },
  },
  {
    roadClass: 'motorway',
    color: 'majorRoad',
    widthsByZoom: { 4: 0.8, 9: 2, 14: 7, 16: 17, 20: 140 },
  },
];

const IS_TUNNEL: ExpressionSpecification = ['has', 'tunnel'];
const OUTLINE_WIDTH_PX = 0.75;

export function createGeometryLayers(colors: MapColors): LayerSpecification[] {
  return [
    { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
    {
      id: 'parks',
      type: 'fill',
      ...selectTileLayer('parks'),
      paint: { 'fill-color': colors.park },
    },
    {
      id: 'water',
      type: 'fill',
      ...selectTileLayer('water'),
      paint: { 'fill-color': colors.water },
    },
    createWaterwayLayer('streams', '==', colors.water, { 13: 0.7, 20: 16 }),
    createWaterwayLayer('rivers', '!=', colors.water, { 9: 1.2, 12: 3, 14: 6, 20: 120 }),
    {
      id: 'buildings',
      type: 'fill',
      ...selectTileLayer('buildings'),
      paint: {
        'fill-color': colors.building,
        'fill-outline-color': [
          'interpolate',
          ['linear'],
          ['zoom'],
          16,
          colors.building,
          18,
          colors.buildingOutline,
        ],
      },
    },
    createDashedLayer('path', colors.path, [2, 2]),
    createDashedLayer('rail', colors.path, [6, 2]),
    createDashedLayer('ferry', colors.waterLabel, [3, 4]),
    ...ROAD_STYLES.map(({ roadClass, color, widthsByZoom }) =>
      createRoadLayer(`${roadClass}-outlines`, roadClass, {
        // A thin white line needs a darker edge to stand out from the land.
        'line-color':
          color === 'majorRoad'
            ? ['interpolate', ['linear'], ['zoom'], 11, colors.path, 14, colors.roadOutline]
            : colors.roadOutline,
        'line-gap-width': interpolateByZoom(widthsByZoom),
        'line-width': OUTLINE_WIDTH_PX,
      }),
    ),
    ...ROAD_STYLES.map(({ roadClass, color, widthsByZoom }) =>
      createRoadLayer(`${roadClass}-roads`, roadClass, {
        'line-color': colors[color],
        'line-opacity': ['case', IS_TUNNEL, 0.4, 1],
        'line-width': interpolateByZoom(widthsByZoom),
      }),
    ),
  ];
}

function createRoadLayer(
  id: string,
  roadClass: TileRoadClass,
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    ...selectTileLayer('roads'),
    filter: matchClasses(roadClass),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint,
  };
}

function createDashedLayer(
  roadClass: TileRoadClass,
  color: string,
  dashes: number[],
): LineLayerSpecification {
  return createRoadLayer(`${roadClass}-lines`, roadClass, {
    'line-color': color,
    'line-dasharray': dashes,
    'line-width': interpolateByZoom({ 10: 0.5, 16: 1.2, 20: 4 }),
  });
}

function createWaterwayLayer(
  id: string,
  streamOperator: '==' | '!=',
  color: string,
  widthsByZoom: Record<number, number>,
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    ...selectTileLayer('waterways'),
    filter: [streamOperator, ['get', 'class'], 'stream'],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': interpolateByZoom(widthsByZoom) },
  };
}
