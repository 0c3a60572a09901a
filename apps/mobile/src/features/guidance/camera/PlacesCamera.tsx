import type { Point } from '@virage/contracts';
import { expandBoundingBox, getBoundingBox, toCoordinate } from '@virage/geo';

import { usePlacesAlongRoute } from '../../../hooks/along-route/usePlacesAlongRoute.ts';
import { useCoarsePosition } from '../../../hooks/location/useCoarsePosition.ts';
import { useCameraFit } from '../../../hooks/map/useCameraFit.ts';

/** Further results would shrink the map until the nearest ones, which matter most, overlap. */
const FITTED_PLACE_COUNT = 4;

/** The most that the car is from its coarse position. */
const POSITION_MARGIN_M = 100;

/** While mounted, shows the car north-up with `selection`, or else with the places along the route. */
export function PlacesCamera({ selection }: { selection?: Point }) {
  const position = useCoarsePosition();
  const { data: places = [] } = usePlacesAlongRoute();
  const points: Point[] = selection ? [selection] : places.slice(0, FITTED_PLACE_COUNT);
  if (position) points.push(position);

  useCameraFit(
    points.length > 0
      ? expandBoundingBox(getBoundingBox(points.map(toCoordinate)), POSITION_MARGIN_M)
      : undefined,
  );
  return null;
}
