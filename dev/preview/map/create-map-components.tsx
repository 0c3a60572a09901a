import type { MapComponents, MapViewProps } from '@virage/mobile/src/ports/map.ts';
import { FONT_FAMILIES } from '@virage/theme';
import { createMapStyle, updateMapStyle } from '@virage/web-map';
import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useSyncExternalStore,
} from 'react';

import type { Observable } from '../simulator/observable.ts';
import { listenToGestures } from './map-gestures.ts';
import { MapLibreMarker } from './MapLibreMarker.tsx';
import { MapLibrePolyline } from './MapLibrePolyline.tsx';
import { type MountedMap, MountedMapContext, toCameraOptions } from './mounted-map.ts';
import { PolylineLayer } from './polyline-layer.ts';

setWorkerUrl('/maplibre/maplibre-gl-worker.mjs');

/** Implements the map port with MapLibre, on the server's tiles. It publishes the map in `mountedMap`. */
export function createMapComponents(
  serverUrl: string,
  mountedMap: Observable<MountedMap | undefined>,
  isFailing: Observable<boolean>,
): MapComponents {
  const styleOptions = { serverUrl, fontFamily: FONT_FAMILIES.regular };

  function MapLibreView(props: MapViewProps) {
    const { ref, padding, theme, language, accessibilityLabel, children } = props;
    const containerRef = useRef<HTMLDivElement>(null);
    const mounted = useSyncExternalStore(mountedMap.subscribe, mountedMap.getValue);
    const getProps = useEffectEvent(() => props);

    useLayoutEffect(() => {
      const map = new MapLibreMap({
        container: containerRef.current!,
        style: createMapStyle({ ...getProps(), ...styleOptions }),
        attributionControl: false,
        fadeDuration: 0,
        ...toCameraOptions(getProps().initialCamera),
      });
      const createdMap = {
        map,
        styleLoad: Promise.resolve(map.once('style.load')),
        polylineLayer: new PolylineLayer(map),
      };
      listenToGestures(createdMap, () => getProps());
      // The browser already reports each tile that fails to load.
      map.on('error', () => {});
      mountedMap.setValue(createdMap);
      return () => {
        mountedMap.setValue(undefined);
        map.remove();
      };
    }, []);

    useImperativeHandle(
      ref,
      () => ({
        moveCamera: (camera, durationMs) =>
          void mountedMap.getValue()?.map.easeTo({
            ...toCameraOptions(camera),
            padding,
            duration: durationMs,
            easing: (progress) => progress,
          }),
      }),
      [padding],
    );

    useLayoutEffect(() => {
      const map = mounted?.map;
      const applyPadding = () => void map?.setPadding(padding);
      if (!map?.isMoving()) return applyPadding();
      // `setPadding` would cancel the camera's animation.
      void map.once('idle', applyPadding);
      return () => void map.off('idle', applyPadding);
    }, [mounted, padding]);

    useEffect(() => {
      void mounted?.styleLoad.then(() =>
        updateMapStyle(mounted.map, { ...styleOptions, theme, language }),
      );
    }, [mounted, theme, language]);

    useEffect(
      () => mounted?.map.getCanvas().setAttribute('aria-label', accessibilityLabel),
      [mounted, accessibilityLabel],
    );

    if (useSyncExternalStore(isFailing.subscribe, isFailing.getValue))
      throw new Error('The map view failed, as setMapFailing(true) requested.');

    return (
      <div style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}>
        <div ref={containerRef} style={{ height: '100%' }} />
        {mounted && <MountedMapContext value={mounted}>{children}</MountedMapContext>}
      </div>
    );
  }

  return { MapView: MapLibreView, MapPolyline: MapLibrePolyline, MapMarker: MapLibreMarker };
}
