import type { MapPolylineProps } from '@virage/mobile/src/ports/map.ts';
import type { FeatureCollection } from 'geojson';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';

const LAYER_ID = 'app-polylines';
const PRESS_TOLERANCE_PX = 12;

/** Draws every mounted `MapPolyline` from one GeoJSON source. */
export class PolylineLayer {
  readonly polylineById = new Map<string, MapPolylineProps>();
  private isUpdateScheduled = false;

  constructor(private readonly map: MapLibreMap) {
    map.on('style.load', () => {
      if (map.getSource(LAYER_ID)) return;
      map.addSource(LAYER_ID, { type: 'geojson', data: this.createFeatures() });
      map.addLayer({
        id: LAYER_ID,
        source: LAYER_ID,
        type: 'line',
        layout: { 'line-cap': 'round', 'line-join': 'round', 'line-sort-key': ['get', 'zIndex'] },
        paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] },
      });
    });
  }

  setPolyline(id: string, polyline: MapPolylineProps | undefined): void {
    if (polyline) this.polylineById.set(id, polyline);
    else this.polylineById.delete(id);
    if (this.isUpdateScheduled) return;
    this.isUpdateScheduled = true;
    queueMicrotask(() => {
      this.isUpdateScheduled = false;
      void this.map.getSource<GeoJSONSource>(LAYER_ID)?.setData(this.createFeatures());
    });
  }

  findPressHandler({ x, y }: { x: number; y: number }): (() => void) | undefined {
    if (!this.map.getLayer(LAYER_ID)) return undefined;
    return this.map
      .queryRenderedFeatures(
        [
          [x - PRESS_TOLERANCE_PX, y - PRESS_TOLERANCE_PX],
          [x + PRESS_TOLERANCE_PX, y + PRESS_TOLERANCE_PX],
        ],
        { layers: [LAYER_ID] },
      )
      .map(({ properties }) => this.polylineById.get(String(properties.id))?.onPress)
      .find(Boolean);
  }

  private createFeatures(): FeatureCollection {
    return {
      type: 'FeatureCollection',
      features: [...this.polylineById].map(([id, { polyline, color, width, zIndex }]) => ({
        type: 'Feature',
        properties: { id, color, width, zIndex },
        geometry: { type: 'LineString', coordinates: polyline.map(([lat, lng]) => [lng, lat]) },
      })),
    };
  }
}
