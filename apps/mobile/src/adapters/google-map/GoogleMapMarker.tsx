import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarkerProps } from '../../ports/map.ts';
import { toLatLng } from './conversions.ts';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Icons draw a few frames after mounting. Tracking for longer would redraw the bitmap on every frame. */
const VIEW_TRACKING_DURATION_MS = 500;

export function GoogleMapMarker({
  point,
  zIndex,
  accessibilityLabel,
  headingDeg,
  onPress,
  children,
}: MapMarkerProps) {
  const [isTrackingView, setIsTrackingView] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsTrackingView(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(point)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      flat={headingDeg !== undefined}
      rotation={headingDeg}
      tracksViewChanges={isTrackingView}
      accessibilityLabel={accessibilityLabel}
      tappable={onPress !== undefined}
      stopPropagation
      onPress={onPress}
    >
      {/* The marker's bitmap has the size of its first native child, which must not be flattened. */}
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}
