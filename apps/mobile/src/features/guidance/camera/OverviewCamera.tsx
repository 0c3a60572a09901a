import { getBoundingBox, slicePolyline, toCoordinate } from '@virage/geo';
import { useMemo } from 'react';

import { useRoundedRouteOffsetM, useRouteLine } from '../../../hooks/driving/useRouteLine.ts';
import { useIsParkingAvailable } from '../../../hooks/guidance/useIsParkingAvailable.ts';
import { useSessionState } from '../../../hooks/guidance/useSessionState.ts';
import { useTrip } from '../../../hooks/guidance/useTrip.ts';
import { useCoarsePosition } from '../../../hooks/location/useCoarsePosition.ts';
import { useCameraFit } from '../../../hooks/map/useCameraFit.ts';
import { useMapLayout } from '../../../hooks/map/useMapLayout.ts';
import { useParkingSpots } from '../../../hooks/parking/useParkingSpots.ts';
import { addControlsMargin } from './overview-camera.ts';

/** The view closes in this many times over a whole route. */
const REFIT_COUNT = 32;

interface OverviewCameraProps {
  hasArrived: boolean;
  /** The speedometer and the buttons cover the map's edges. */
  hasControls: boolean;
}

/** While mounted, shows the rest of the route north-up, with the destination and any listed parking. */
export function OverviewCamera({ hasArrived, hasControls }: OverviewCameraProps) {
  const layout = useMapLayout();
  const line = useRouteLine();
  const destination = useTrip()?.destination;
  const offsetM = useRoundedRouteOffsetM(Math.max(1, (line?.lengthM ?? 0) / REFIT_COUNT));
  const isParkingAvailable = useIsParkingAvailable();
  const { data: parkingSpots } = useParkingSpots();
  const position = useCoarsePosition();
  const offRoutePosition = useSessionState() === 'rerouting' ? position : undefined;

  const bounds = useMemo(() => {
    if (!line || !destination) return undefined;
    const remainder = slicePolyline(line, hasArrived ? line.lengthM : offsetM, line.lengthM);
    const points = [destination, offRoutePosition ?? destination, ...(parkingSpots ?? [])];
    return getBoundingBox(remainder.concat(points.map(toCoordinate)));
  }, [line, destination, hasArrived, offsetM, offRoutePosition, parkingSpots]);
  useCameraFit(
    bounds && hasControls ? addControlsMargin(bounds, layout, isParkingAvailable) : bounds,
  );

  return null;
}
