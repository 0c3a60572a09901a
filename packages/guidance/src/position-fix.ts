import { type Point, WEAK_GPS_ACCURACY_M } from '@virage/contracts';

/** One position from the phone. A field that the phone does not know is undefined. */
export interface PositionFix extends Point {
  timestampMs: number;
  accuracyM?: number;
  speedKmh?: number;
  headingDeg?: number;
}

export function isFixWeak({ accuracyM = 0 }: PositionFix): boolean {
  return accuracyM > WEAK_GPS_ACCURACY_M;
}
