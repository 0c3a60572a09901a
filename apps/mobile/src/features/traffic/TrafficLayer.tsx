import { trafficLevelSchema } from '@virage/contracts';
import { DRIVING_LINE_WIDTH, TRAFFIC_COLORS } from '@virage/theme';

import { useDependencies } from '../../hooks/app/useRuntime.ts';
import { useTheme } from '../../hooks/theme/useTheme.ts';
import { useTrafficSegments } from '../../hooks/traffic/useTrafficLayer.ts';
import { MAP_Z_INDEX } from '../map/map-z-index.ts';

export function TrafficLayer() {
  const { MapPolyline } = useDependencies().map;
  const { colors } = useTheme();
  const segments = useTrafficSegments();

  return segments.map(({ id, polyline, level }) => (
    <MapPolyline
      key={id}
      polyline={polyline}
      color={colors[TRAFFIC_COLORS[level]]}
      width={DRIVING_LINE_WIDTH.traffic}
      zIndex={MAP_Z_INDEX.traffic + trafficLevelSchema.options.indexOf(level)}
    />
  ));
}
