import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useThrottledCallback } from 'use-debounce';

import type { MapCamera, MapViewProps } from '../../ports/map.ts';
import { fromLatLng, toBoundingBox, toGoogleCamera } from './conversions.ts';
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
  const pendingCameraRef = useRef<MapCamera>(initialCamera);
  const [initialGoogleCamera] = useState(() => toGoogleCamera(initialCamera));

  function moveCamera(camera: MapCamera, durationMs: number) {
    // On Android, a camera command before `onMapReady` dereferences a null map.
    if (!isReadyRef.current) pendingCameraRef.current = camera;
    else if (durationMs === 0) nativeMapRef.current?.setCamera(toGoogleCamera(camera));
    else nativeMapRef.current?.animateCamera(toGoogleCamera(camera), { duration: durationMs });
  }
  useImperativeHandle(ref, () => ({ moveCamera }), []);

  const reportViewport = useThrottledCallback((region: Region) => {
    nativeMapRef.current?.getCamera().then(({ center, zoom = initialCamera.zoom }) => {
      onViewportChange({ center: fromLatLng(center), zoom, bounds: toBoundingBox(region) });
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
      onMapReady={() => {
        if (isReadyRef.current) return;
        isReadyRef.current = true;
        moveCamera(pendingCameraRef.current, 0);
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress(fromLatLng(nativeEvent.coordinate));
      }}
      onLongPress={({ nativeEvent }) => onLongPress(fromLatLng(nativeEvent.coordinate))}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) onGestureStart();
      }}
      // A drag that begins while the camera is moving does not always start a new region change.
      onPanDrag={() => onGestureStart()}
      onRegionChangeComplete={(region) => reportViewport(region)}
    >
      {children}
    </NativeMapView>
  );
}
