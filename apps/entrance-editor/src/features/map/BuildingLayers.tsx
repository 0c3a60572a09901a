import type { Building } from '@virage/contracts';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect } from 'react';

import { findBuildingAt } from '../../lib/outline.ts';
import {
  BUILDING_SOURCE_ID,
  createBuildingFeatures,
  createBuildingLayers,
} from './building-style.ts';
import { useMapEvent } from './useMapEvent.ts';
import { useThemeName } from './useThemeName.ts';

interface BuildingLayersProps {
  map: MapLibreMap;
  buildings: Building[];
  selectedId?: string;
}

/** Draws outlines and entrances over the basemap. */
export function BuildingLayers({ map, buildings, selectedId }: BuildingLayersProps) {
  const theme = useThemeName();

  useEffect(() => {
    const layers = createBuildingLayers(theme);
    map.addSource(BUILDING_SOURCE_ID, {
      type: 'geojson',
      data: createBuildingFeatures([], undefined),
      tolerance: 0,
    });
    for (const layer of layers) map.addLayer(layer);
    return () => {
      for (const { id } of layers) map.removeLayer(id);
      map.removeSource(BUILDING_SOURCE_ID);
    };
  }, [map, theme]);

  useEffect(() => {
    void map
      .getSource<GeoJSONSource>(BUILDING_SOURCE_ID)!
      .setData(createBuildingFeatures(buildings, selectedId));
  }, [map, theme, buildings, selectedId]);

  useMapEvent(map, 'mousemove', (point) => {
    map.getCanvas().style.setProperty('cursor', findBuildingAt(buildings, point) ? 'pointer' : '');
  });

  return null;
}
