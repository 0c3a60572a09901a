import { MAX_TILE_ZOOM, TILE_PATH_TEMPLATE } from '@virage/contracts';
import { MAP_COLORS, type ThemeName } from '@virage/theme';
import type { Map as MapLibreMap, StyleSpecification } from 'maplibre-gl';

import { BASEMAP_SOURCE_ID } from './basemap-layer.ts';
import { createGeometryLayers } from './geometry-layers.ts';
import { createLabelLayers, type LabelOptions } from './label-layers.ts';

export interface MapStyleOptions extends LabelOptions {
  /** The absolute address of the Virage server. */
  serverUrl: string;
  theme: ThemeName;
}

export function createMapStyle(options: MapStyleOptions): StyleSpecification {
  const colors = MAP_COLORS[options.theme];
  return {
    version: 8,
    // A theme change recolours the map at once, with the rest of the page.
    transition: { duration: 0 },
    sources: {
      [BASEMAP_SOURCE_ID]: {
        type: 'vector',
        tiles: [options.serverUrl.replace(/\/$/, '') + TILE_PATH_TEMPLATE],
        maxzoom: MAX_TILE_ZOOM,
        attribution:
          '<a href="https://www.openstreetmap.org/copyright" target="_blank">© OpenStreetMap</a>',
      },
    },
    layers: [...createGeometryLayers(colors), ...createLabelLayers(colors, options)],
  };
}

/** Changes the theme or language of a loaded map, and keeps the sources and layers that the page added. */
export function updateMapStyle(map: MapLibreMap, options: MapStyleOptions): void {
  const { sources, layers } = map.getStyle();
  const style = createMapStyle(options);
  map.setStyle({
    ...style,
    sources,
    layers: layers.map((layer) => style.layers.find(({ id }) => id === layer.id) ?? layer),
  });
}
