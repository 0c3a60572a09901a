import type { Point } from '@virage/contracts';
import { getDistanceM, interpolatePoint, movePoint } from '@virage/geo';

import type { PositionFix } from '../position-fix.ts';
import { KMH_PER_MPS } from './velocity.ts';

/** A more accurate fix is used as it is. */
const MIN_FILTERED_ACCURACY_M = 10;
const MAX_FILTERED_INTERVAL_S = 2;
const TIME_CONSTANT_S = 15;

/**
 * Returns the car's position at `fix`, given its position `lastPoint` at `lastFix`. Between tall
 * buildings a receiver's position drifts by tens of metres, while its speed and heading, which come
 * from the Doppler shift, stay accurate. The result follows those, and the position only slowly.
 */
export function filterDrift(lastPoint: Point, lastFix: PositionFix, fix: PositionFix): Point {
  const { accuracyM = 0, speedKmh = 0, headingDeg = 0 } = fix;
  const intervalS = (fix.timestampMs - lastFix.timestampMs) / 1000;
  if (accuracyM <= MIN_FILTERED_ACCURACY_M || intervalS > MAX_FILTERED_INTERVAL_S) return fix;
  if (speedKmh <= 0 || headingDeg <= 0) return fix;

  const distanceM = (speedKmh / KMH_PER_MPS) * intervalS;
  // Drift is gradual, so a step is taken at once.
  if (getDistanceM(movePoint(lastFix, headingDeg, distanceM), fix) > accuracyM) return fix;

  const predictedPoint = movePoint(lastPoint, headingDeg, distanceM);
  const predictionWeight = Math.min(
    1 - intervalS / TIME_CONSTANT_S,
    accuracyM / getDistanceM(predictedPoint, fix),
  );
  return interpolatePoint(fix, predictedPoint, predictionWeight);
}
