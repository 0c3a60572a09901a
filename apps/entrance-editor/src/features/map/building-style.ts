import { type Building, BUILDINGS_MIN_ZOOM } from '@virage/contracts';
import { COLORS, MAP_COLORS, type ThemeName } from '@virage/theme';
import type { Feature, FeatureCollection } from 'geojson';
import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';

export const BUILDING_SOURCE_ID = 'editable-buildings';

const IS_SELECTED: ExpressionSpecification = ['boolean', ['get', 'isSelected'], false];
const IS_POINT: ExpressionSpecification = ['==', ['geometry-type'], 'Point'];

/** The selected building's entrances are left out, because they are markers. */
export function createBuildingFeatures(
  buildings: Building[],
  selectedId: string | undefined,
): FeatureCollection {
  const features = buildings.flatMap(({ id, outline, entrances }): Feature[] => [
    {
      type: 'Feature',
      properties: { isSelected: id === selectedId },
      geometry: {
        type: 'Polygon',
        coordinates: outline.map((ring) => ring.map(([lat, lng]) => [lng, lat])),
      },
    },
    ...(id === selectedId ? [] : entrances).map(({ lat, lng, label = '' }): Feature => ({
      type: 'Feature',
      properties: { label },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  ]);
  return { type: 'FeatureCollection', features };
}

export function createBuildingLayers(theme: ThemeName): LayerSpecification[] {
  const colors = COLORS[theme];
  const common = { source: BUILDING_SOURCE_ID, minzoom: BUILDINGS_MIN_ZOOM - 1 };
  return [
    {
      ...common,
      id: 'selected-building',
      type: 'fill',
      filter: IS_SELECTED,
      paint: { 'fill-color': colors.actionBackground, 'fill-opacity': 0.14 },
    },
    {
      ...common,
      id: 'building-outlines',
      type: 'line',
      layout: { 'line-join': 'round', 'line-sort-key': ['case', IS_SELECTED, 1, 0] },
      paint: {
        'line-color': ['case', IS_SELECTED, colors.actionBackground, colors.supportingText],
        'line-opacity': ['case', IS_SELECTED, 1, 0.35],
        'line-width': ['case', IS_SELECTED, 3, 1],
      },
    },
    {
      ...common,
      id: 'entrances',
      type: 'circle',
      filter: IS_POINT,
      paint: {
        'circle-radius': 5,
        'circle-color': colors.actionBackground,
        'circle-stroke-width': 2,
        'circle-stroke-color': colors.cardBackground,
      },
    },
    {
      ...common,
      id: 'entrance-labels',
      type: 'symbol',
      filter: IS_POINT,
      layout: {
        'text-field': ['get', 'label'],
        'text-font': ['Inter'],
        'text-size': 12,
        'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
        'text-radial-offset': 0.8,
      },
      paint: {
        'text-color': colors.selectionForeground,
        'text-halo-color': MAP_COLORS[theme].labelHalo,
        'text-halo-width': 1.5,
      },
    },
  ];
}
