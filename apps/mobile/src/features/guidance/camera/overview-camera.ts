import type { BoundingBox } from '@virage/contracts';
import { SPACING, TOUCH_TARGET } from '@virage/theme';

import type { MapLayout } from '../../../lib/map-camera.ts';

const CONTROLS_WIDTH = TOUCH_TARGET.driving;
const CONTROLS_HEIGHT = TOUCH_TARGET.driving + SPACING.xl;

/** Extends `bounds` sideways and to the south, so that once fitted they lie clear of the buttons and the speedometer. */
export function addControlsMargin(
  { west, south, east, north }: BoundingBox,
  { width, height, padding }: MapLayout,
  hasParkingButton: boolean,
): BoundingBox {
  const getRatio = (marginDp: number, sizeDp: number) =>
    marginDp / Math.max(marginDp, sizeDp - 2 * marginDp);
  const sideMarginDeg =
    (east - west) *
    getRatio(
      CONTROLS_WIDTH,
      width - padding.left - padding.right - (hasParkingButton ? CONTROLS_WIDTH : 0),
    );
  return {
    west: hasParkingButton ? west - sideMarginDeg : west,
    north,
    east: east + sideMarginDeg,
    south:
      south - (north - south) * getRatio(CONTROLS_HEIGHT, height - padding.top - padding.bottom),
  };
}
