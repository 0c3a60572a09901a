import type { Point } from '@virage/contracts';

/** One position from the phone. A field that the phone does not know is undefined. */
export interface LocationFix extends Point {
  timestampMs: number;
  accuracyM?: number;
  speedKmh?: number;
  headingDeg?: number;
}
