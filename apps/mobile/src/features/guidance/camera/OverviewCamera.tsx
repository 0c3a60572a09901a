import { getBoundingBox, slicePolyline, toCoordinate } from '@virage/geo';
import { useMemo } from 'react';

import { useRouteLine, useRoundedRouteOffsetM } from '../../../hooks/driving/useRouteLine.ts';
import { useTrip } from '../../../hooks/guidance/useTrip.ts';
import { useCameraFit } from '../../../hooks/map/useCameraFit.ts';
import { useParkingSpots } from '../../../hooks/parking/useParkingSpots.ts';

/** The view closes in this many times over a whole route. */
const REFIT_COUNT = 32;

/** While mounted, shows the rest of the route north-up, with the destination and any listed parking. */
export function OverviewCamera({ hasArrived }: { hasArrived: boolean }) {
  const line = useRouteLine();
  const destination = useTrip()?.destination;
  const offsetM = useRoundedRouteOffsetM(Math.max(1, (line?.lengthM ?? 0) / REFIT_COUNT));
  const { data: parkingSpots } = useParkingSpots();

  useCameraFit(
    useMemo(() => {
      if (!line || !destination) return undefined;
      const remainder = slicePolyline(line, hasArrived ? line.lengthM : offsetM, line.lengthM);
      return getBoundingBox(
        remainder.concat([destination, ...(parkingSpots ?? [])].map(toCoordinate)),
      );
    }, [line, destination, hasArrived, offsetM, parkingSpots]),
  );
  return null;
}
