import type { Language, TileLayerName, TilePlaceClass } from '@virage/contracts';
import type { MapColors } from '@virage/theme';
import type { SymbolLayerSpecification } from 'maplibre-gl';

import { interpolateByZoom, matchClasses, selectTileLayer } from './basemap-layer.ts';

export interface LabelOptions {
  language: Language;
  /** A CSS font family that the page has loaded. Labels are drawn locally, with no glyph server. */
  fontFamily: string;
  /** The app leaves this off, because it draws businesses as markers of its own. */
  showsBusinesses?: boolean;
}

/** Where labels collide, the later layer wins. */
export function createLabelLayers(
  colors: MapColors,
  { language, fontFamily, showsBusinesses }: LabelOptions,
): SymbolLayerSpecification[] {
  function createLayer(
    id: string,
    tileLayer: TileLayerName,
    { layout, paint, ...layer }: Partial<SymbolLayerSpecification>,
  ): SymbolLayerSpecification {
    return {
      id,
      type: 'symbol',
      ...selectTileLayer(tileLayer),
      ...layer,
      layout: {
        'text-field': ['coalesce', ['get', `name:${language}`], ['get', 'name'], ['get', 'ref']],
        'text-font': [fontFamily],
        'text-size': 11,
        'text-max-width': 8,
        ...layout,
      },
      paint: {
        'text-color': colors.label,
        'text-halo-color': colors.labelHalo,
        'text-halo-width': 1.2,
        ...paint,
      },
    };
  }

  function createPlaceLayer(
    placeClass: TilePlaceClass,
    maxzoom: number,
    textSize: number,
    color = colors.placeLabel,
  ) {
    return createLayer(`${placeClass}-labels`, 'places', {
      maxzoom,
      filter: matchClasses(placeClass),
      layout: {
        'text-size': textSize,
        'text-padding': 10,
        'symbol-sort-key': ['-', ['get', 'population']],
      },
      paint: { 'text-color': color },
    });
  }

  const roadLayout = {
    'symbol-placement': 'line',
    'symbol-spacing': 320,
    'text-max-angle': 30,
    'text-size': interpolateByZoom({ 13: 10, 16: 11.5, 19: 14 }),
  } as const;

  return [
    createLayer('one-way-arrows', 'roads', {
      minzoom: 16,
      filter: ['all', ['has', 'oneway'], ['!', matchClasses('service', 'path')]],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 160,
        'text-field': ['case', ['==', ['get', 'oneway'], 1], '›', '‹'],
        'text-keep-upright': false,
        'text-offset': [0, -0.08],
        'text-size': 18,
      },
      paint: { 'text-opacity': 0.5, 'text-halo-width': 0 },
    }),
    createLayer('business-labels', 'pois', {
      minzoom: 17.5,
      layout: { visibility: showsBusinesses ? 'visible' : 'none', 'text-padding': 6 },
    }),
    createLayer('house-numbers', 'house_numbers', {
      minzoom: 16.8,
      layout: {
        'text-field': ['get', 'number'],
        'text-size': interpolateByZoom({ 17: 10, 20: 13 }),
      },
      paint: { 'text-halo-width': 0 },
    }),
    createLayer('waterway-labels', 'waterways', {
      layout: { 'symbol-placement': 'line', 'symbol-spacing': 480, 'text-letter-spacing': 0.08 },
      paint: { 'text-color': colors.waterLabel, 'text-halo-color': colors.water },
    }),
    createLayer('minor-road-labels', 'roads', {
      minzoom: 15,
      filter: matchClasses('minor', 'service', 'path'),
      layout: roadLayout,
    }),
    createPlaceLayer('landmark', 24, 11, colors.label),
    createLayer('major-road-labels', 'roads', {
      filter: matchClasses('motorway', 'primary', 'secondary'),
      layout: roadLayout,
    }),
    createPlaceLayer('district', 15, 12, colors.label),
    createPlaceLayer('village', 16, 12),
    createPlaceLayer('town', 15, 14),
    createPlaceLayer('city', 13, 16),
  ];
}
