import type { ArrivalSide, Point } from '@virage/contracts';
import {
  getBearingDeg,
  getDistanceM,
  getPositionAtOffset,
  getTurnAngleDeg,
  type MeasuredPolyline,
} from '@virage/geo';

/** A target this near the road's centre line, or this near the direction of travel, has no side. */
const MIN_SIDE_DISTANCE_M = 1;
const MIN_SIDE_ANGLE_DEG = 20;
/** Long enough that the rounding of coordinates does not turn the bearing. */
const APPROACH_LENGTH_M = 2;

/** Returns the side on which a driver at `offsetM` along `line` sees `target`. */
export function getArrivalSide(
  line: MeasuredPolyline,
  target: Point,
  offsetM = line.lengthM,
): ArrivalSide {
  const { point } = getPositionAtOffset(line, offsetM);
  if (offsetM === 0 || getDistanceM(point, target) < MIN_SIDE_DISTANCE_M) return 'ahead';
  const approachPoint = getPositionAtOffset(line, offsetM - APPROACH_LENGTH_M).point;
  const angleDeg = getTurnAngleDeg(
    getBearingDeg(approachPoint, point),
    getBearingDeg(point, target),
  );
  if (Math.abs(angleDeg) < MIN_SIDE_ANGLE_DEG) return 'ahead';
  return angleDeg > 0 ? 'right' : 'left';
}
