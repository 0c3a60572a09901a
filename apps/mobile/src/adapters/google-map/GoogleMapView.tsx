import { Fragment, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useThrottledCallback } from 'use-debounce';

import type { MapCamera, MapViewProps } from '../../ports/map.ts';
import { fromLatLng, toGoogleCamera, toViewport } from './conversions.ts';
import { MAP_STYLES } from './map-styles.ts';

/** A camera that follows the car jumps on every frame, and each report costs a native call. */
const VIEWPORT_REPORT_INTERVAL_MS = 500;

export function GoogleMapView({
  ref,
  initialCamera,
  padding,
  theme,
  accessibilityLabel,
  onPress,
  onLongPress,
  onGestureStart,
  onViewportChange,
  children,
}: MapViewProps) {
  const nativeMapRef = useRef<NativeMapView>(null);
  const isReadyRef = useRef(false);
  // Undefined once the user has moved the map.
  const requestedCameraRef = useRef<MapCamera | undefined>(initialCamera);
  const [loadCount, setLoadCount] = useState(0);
  const [initialGoogleCamera] = useState(() => toGoogleCamera(initialCamera));

  function moveCamera(camera: MapCamera, durationMs: number) {
    requestedCameraRef.current = camera;
    if (!isReadyRef.current) return;
    if (durationMs === 0) nativeMapRef.current?.setCamera(toGoogleCamera(camera));
    else nativeMapRef.current?.animateCamera(toGoogleCamera(camera), { duration: durationMs });
  }
  useImperativeHandle(ref, () => ({ moveCamera }), []);

  /**
   * Android loads the map again after a screen has covered it. It then restores the camera from before
   * that screen, and each polyline with the coordinates of its first render.
   */
  function handleMapReady() {
    isReadyRef.current = true;
    setLoadCount((count) => count + 1);
    if (requestedCameraRef.current) moveCamera(requestedCameraRef.current, 0);
  }

  function handleGesture() {
    requestedCameraRef.current = undefined;
    onGestureStart();
  }

  const reportViewport = useThrottledCallback((region: Region) => {
    nativeMapRef.current?.getCamera().then((camera) => {
      onViewportChange(toViewport(camera, region, padding));
    }, console.warn);
  }, VIEWPORT_REPORT_INTERVAL_MS);

  return (
    <NativeMapView
      ref={nativeMapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      initialCamera={initialGoogleCamera}
      customMapStyle={MAP_STYLES[theme]}
      // The night theme is the custom style; the system's dark mode must not alter the day theme.
      userInterfaceStyle="light"
      mapPadding={padding}
      paddingAdjustmentBehavior="never"
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      onMapReady={handleMapReady}
      // A press on a polyline bubbles up to the map, and on iOS it has no `coordinate`.
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action === 'press') onPress(fromLatLng(nativeEvent.coordinate));
      }}
      onLongPress={({ nativeEvent }) => onLongPress(fromLatLng(nativeEvent.coordinate))}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) handleGesture();
      }}
      // A drag that begins while the camera is moving does not always start a new region change.
      onPanDrag={handleGesture}
      onRegionChangeComplete={(region) => reportViewport(region)}
    >
      <Fragment key={loadCount}>{loadCount > 0 && children}</Fragment>
    </NativeMapView>
  );
}
