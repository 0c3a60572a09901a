import { movePoint, toCoordinate } from '@virage/geo';
import { DRIVING_LINE_WIDTH } from '@virage/theme';

import { useDependencies } from '../../../hooks/app/useRuntime.ts';
import { useDrivingStatus } from '../../../hooks/guidance/useDrivingStatus.ts';
import { useRouteProgress } from '../../../hooks/guidance/useRouteProgress.ts';
import { useTheme } from '../../../hooks/theme/useTheme.ts';
import { GUIDANCE_Z_INDEX } from './guidance-z-index.ts';

/** A straight line from the car: back to the route when off it, and to the door after arrival. */
export function DirectPathLayer() {
  const { MapPolyline } = useDependencies().map;
  const { colors } = useTheme();
  const vehicle = useDrivingStatus()?.vehicle;
  const progress = useRouteProgress();
  const path = progress?.pathToDestination ?? progress?.pathToRoute;
  if (!vehicle || !path) return null;

  return (
    <MapPolyline
      polyline={[vehicle, movePoint(vehicle, path.bearingDeg, path.distanceM)].map(toCoordinate)}
      color={colors.actionBackground}
      width={DRIVING_LINE_WIDTH.directPath}
      zIndex={GUIDANCE_Z_INDEX.directPath}
    />
  );
}
