import { getBoundingBox, slicePolyline, toCoordinate } from '@virage/geo';
import { SPACING, TOUCH_TARGET } from '@virage/theme';
import { useEffect } from 'react';

import { useRoundedRouteOffsetM, useRouteLine } from '../../../hooks/driving/useRouteLine.ts';
import { useTrip } from '../../../hooks/guidance/useTrip.ts';
import { useMapCamera } from '../../../hooks/map/useMapCamera.ts';
import { useMapLayout } from '../../../hooks/map/useMapLayout.ts';
import { useParkingSpots } from '../../../hooks/parking/useParkingSpots.ts';
import { getCameraForBounds } from '../../../lib/map-camera.ts';

/** The view closes in this many times over a whole route. */
const REFIT_COUNT = 32;

/** Keeps the route from lying under the speedometer and the buttons. */
const CONTROLS_MARGIN = { right: TOUCH_TARGET.driving, bottom: TOUCH_TARGET.driving + SPACING.xl };
const NO_MARGIN = { right: 0, bottom: 0 };

/** While mounted, shows the rest of the route north-up, with the destination and any listed parking. */
export function OverviewCamera({ hasArrived }: { hasArrived: boolean }) {
  const { moveCamera } = useMapCamera();
  const layout = useMapLayout();
  const line = useRouteLine();
  const destination = useTrip()?.destination;
  const offsetM = useRoundedRouteOffsetM(Math.max(1, (line?.lengthM ?? 0) / REFIT_COUNT));
  const { data: parkingSpots } = useParkingSpots();

  useEffect(() => {
    if (!line || !destination) return;
    const remainder = slicePolyline(line, hasArrived ? line.lengthM : offsetM, line.lengthM);
    const pins = [destination, ...(parkingSpots ?? [])].map(toCoordinate);
    const margin = hasArrived ? NO_MARGIN : CONTROLS_MARGIN;
    const { right, bottom } = layout.padding;
    const padding = {
      ...layout.padding,
      right: right + margin.right,
      bottom: bottom + margin.bottom,
    };
    moveCamera(getCameraForBounds(getBoundingBox(remainder.concat(pins)), { ...layout, padding }));
  }, [moveCamera, layout, line, destination, hasArrived, offsetM, parkingSpots]);

  return null;
}
