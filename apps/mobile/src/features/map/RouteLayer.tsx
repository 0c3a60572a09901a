import { ALTERNATIVE_TRAFFIC_COLORS, ROUTE_LINE_WIDTH, TRAFFIC_COLORS } from '@virage/theme';
import { memo, useMemo } from 'react';

import { useDependencies } from '../../hooks/app/useRuntime.ts';
import { useNearestPointIndex } from '../../hooks/map/useNearestPointIndex.ts';
import { useTheme } from '../../hooks/theme/useTheme.ts';
import { MAP_Z_INDEX } from './map-z-index.ts';
import {
  type DrawnRoute,
  EXACT_WINDOW_POINT_COUNT,
  getRouteLines,
  getShapeIndexes,
  isRouteSimplified,
} from './route-lines.ts';

interface RouteLayerProps {
  route: DrawnRoute;
  isAlternative?: boolean;
  zIndex?: number;
  onPress?: () => void;
}

export const RouteLayer = memo(function RouteLayer({
  route,
  isAlternative,
  zIndex = isAlternative ? MAP_Z_INDEX.alternativeRoute : MAP_Z_INDEX.route,
  onPress,
}: RouteLayerProps) {
  const { MapPolyline } = useDependencies().map;
  const { colors } = useTheme();
  const { polyline, trafficSegments } = route;
  const focusStride = isRouteSimplified(route) ? EXACT_WINDOW_POINT_COUNT / 2 : polyline.length;
  const focusIndex = useNearestPointIndex(polyline, focusStride);
  const shapeIndexes = useMemo(() => getShapeIndexes(polyline), [polyline]);
  const { outline, segments } = useMemo(
    () => getRouteLines({ polyline, trafficSegments }, shapeIndexes, focusIndex),
    [polyline, trafficSegments, shapeIndexes, focusIndex],
  );
  const widths = isAlternative ? ROUTE_LINE_WIDTH.alternative : ROUTE_LINE_WIDTH.selected;
  const levelColors = isAlternative ? ALTERNATIVE_TRAFFIC_COLORS : TRAFFIC_COLORS;

  return (
    <>
      <MapPolyline
        polyline={outline}
        color={isAlternative ? colors.alternativeRouteOutline : colors.routeOutline}
        width={widths.outline}
        zIndex={zIndex}
        onPress={onPress}
      />
      {segments.map((segment) => (
        <MapPolyline
          key={segment.key}
          polyline={segment.polyline}
          color={colors[levelColors[segment.level]]}
          width={widths.fill}
          zIndex={zIndex + (segment.level === 'free' ? 1 : 2)}
          onPress={onPress}
        />
      ))}
    </>
  );
});
