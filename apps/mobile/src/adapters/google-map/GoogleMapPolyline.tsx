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
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
      tappable={onPress !== undefined}
      onPress={onPress}
    />
  );
});
