import type { BoundingBox, Language, Point } from '@virage/contracts';
import { createMapStyle, type MapStyleOptions, updateMapStyle } from '@virage/web-map';
import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SERVER_URL } from '../../api/http-client.ts';
import { IconButton } from '../../components/IconButton.tsx';
import { useThemeName } from './useThemeName.ts';

setWorkerUrl(workerUrl);

const INITIAL_ZOOM = 15;

export interface Viewport {
  center: Point;
  zoom: number;
  bounds: BoundingBox;
}

interface MapCanvasProps {
  defaultCenter?: Point;
  onLoad: (map: MapLibreMap) => void;
  onViewportChange: (viewport: Viewport) => void;
}

/** The URL's fragment holds the view. Without one, the map opens on `defaultCenter`. */
export function MapCanvas({ defaultCenter, onLoad, onViewportChange }: MapCanvasProps) {
  const { t, i18n } = useTranslation();
  const theme = useThemeName();
  const container = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap>();
  const styleOptions = useMemo<MapStyleOptions>(
    () => ({
      serverUrl: SERVER_URL,
      theme,
      language: i18n.language as Language,
      fontFamily: 'Inter',
      showsBusinesses: true,
    }),
    [theme, i18n.language],
  );

  const createMap = useEffectEvent(() => {
    const map = new MapLibreMap({
      container: container.current!,
      style: createMapStyle(styleOptions),
      hash: 'map',
      ...(defaultCenter && { center: defaultCenter, zoom: INITIAL_ZOOM }),
      maxZoom: 21,
      maxPitch: 0,
      dragRotate: false,
      renderWorldCopies: false,
      attributionControl: { compact: false },
    });
    map.keyboard.disableRotation();
    map.touchZoomRotate.disableRotation();
    map.on('dataloading', () => (map.getContainer().ariaBusy = 'true'));
    map.on('idle', () => (map.getContainer().ariaBusy = 'false'));
    map.on('moveend', () => onViewportChange(getViewport(map)));
    void map.once('style.load', () => {
      setLoadedMap(map);
      onLoad(map);
      onViewportChange(getViewport(map));
    });
    return map;
  });

  useEffect(() => {
    const map = createMap();
    return () => map.remove();
  }, []);

  useEffect(() => {
    if (!loadedMap) return;
    updateMapStyle(loadedMap, styleOptions);
    loadedMap.getCanvas().setAttribute('aria-label', t('editor.map.label'));
  }, [loadedMap, styleOptions, t]);

  return (
    <>
      <div ref={container} className="map-canvas" aria-busy />
      <div className="zoom-buttons">
        <IconButton icon="add" label={t('editor.map.zoomIn')} onClick={() => loadedMap?.zoomIn()} />
        <IconButton
          icon="minus"
          label={t('editor.map.zoomOut')}
          onClick={() => loadedMap?.zoomOut()}
        />
      </div>
    </>
  );
}

function getViewport(map: MapLibreMap): Viewport {
  const { lat, lng } = map.getCenter();
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return { center: { lat, lng }, zoom: map.getZoom(), bounds: { west, south, east, north } };
}
