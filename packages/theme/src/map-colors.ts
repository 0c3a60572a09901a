import type { ThemeName } from './colors.ts';

const DAY_MAP_COLORS = {
  land: '#EDF1F7',
  building: '#DDE3EE',
  buildingOutline: '#C9D2E3',
  park: '#D5EBD7',
  water: '#B9D7F5',
  road: '#FFFFFF',
  majorRoad: '#FFFFFF',
  roadOutline: '#D3DBE9',
  path: '#C3CCDD',
  placeLabel: '#172033',
  waterLabel: '#2F5F96',
  label: '#5B6577',
  labelHalo: '#FFFFFF',
};

export type MapColors = typeof DAY_MAP_COLORS;

/** The basemap's colours, for both the Google map and MapLibre. */
export const MAP_COLORS: Record<ThemeName, MapColors> = {
  day: DAY_MAP_COLORS,
  night: {
    land: '#0E1422',
    building: '#182136',
    buildingOutline: '#232F47',
    park: '#11281E',
    water: '#12294A',
    road: '#2A3650',
    majorRoad: '#3A4A6B',
    roadOutline: '#0E1422',
    path: '#2A3650',
    placeLabel: '#F2F5FB',
    waterLabel: '#86AEE3',
    label: '#A3AFC6',
    labelHalo: '#0E1422',
  },
};
