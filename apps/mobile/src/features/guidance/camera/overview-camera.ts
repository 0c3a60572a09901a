import type { BoundingBox } from '@virage/contracts';
import { SPACING, TOUCH_TARGET } from '@virage/theme';

import type { MapLayout } from '../../../lib/map-camera.ts';

const CONTROLS_WIDTH = TOUCH_TARGET.driving;
const CONTROLS_HEIGHT = TOUCH_TARGET.driving + SPACING.xl;

/** Extends `bounds` to the east and south, so that once fitted they lie clear of the buttons and the speedometer. */
export function addControlsMargin(
  { west, south, east, north }: BoundingBox,
  { width, height, padding }: MapLayout,
): BoundingBox {
  const getRatio = (marginDp: number, sizeDp: number) =>
    marginDp / Math.max(marginDp, sizeDp - 2 * marginDp);
  return {
    west,
    north,
    east: east + (east - west) * getRatio(CONTROLS_WIDTH, width - padding.left - padding.right),
    south:
      south - (north - south) * getRatio(CONTROLS_HEIGHT, height - padding.top - padding.bottom),
  };
}
