import { memo, useMemo } from 'react';
import { Polyline } from 'react-native-maps';

import type { MapPolylineProps } from '../../ports/map.ts';

export const GoogleMapPolyline = memo(function GoogleMapPolyline({
  polyline,
  color,
  width,
  zIndex,
  onPress,
}: MapPolylineProps) {
  const coordinates = useMemo(
    () => polyline.map(([latitude, longitude]) => ({ latitude, longitude })),
    [polyline],
  );
  return (
    <Polyline
      // A new `zIndex` reorders the map's children, and Android redraws a moved polyline with its first props.
      key={zIndex}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
      tappable={onPress !== undefined}
      onPress={onPress}
    />
  );
});
