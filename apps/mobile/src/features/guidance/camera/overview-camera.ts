import type { BoundingBox } from '@virage/contracts';
import { RADIANS_PER_DEGREE } from '@virage/geo';
import { SPACING, TOUCH_TARGET } from '@virage/theme';

import { getCameraForBounds, type MapLayout, projectPoint } from '../../../lib/map-camera.ts';

const CONTROLS_WIDTH = TOUCH_TARGET.driving + SPACING.sm;
const CONTROLS_HEIGHT = TOUCH_TARGET.driving + SPACING.xl;

/** Extends `bounds` sideways and to the south, so that once fitted they lie clear of the buttons and the speedometer. */
export function addControlsMargin(
  bounds: BoundingBox,
  { width, height, padding }: MapLayout,
  hasParkingButton: boolean,
): BoundingBox {
  const leftMargin = hasParkingButton ? CONTROLS_WIDTH : 0;
  const { center, zoom } = getCameraForBounds(bounds, {
    width: width - leftMargin - CONTROLS_WIDTH,
    height: height - CONTROLS_HEIGHT,
    padding,
  });
  const lngPerDp = 1 / projectPoint({ lat: 0, lng: 1 }, zoom).x;
  const latPerDp = lngPerDp * Math.cos(center.lat * RADIANS_PER_DEGREE);
  return {
    west: bounds.west - leftMargin * lngPerDp,
    south: bounds.south - CONTROLS_HEIGHT * latPerDp,
    east: bounds.east + CONTROLS_WIDTH * lngPerDp,
    north: bounds.north,
  };
}
