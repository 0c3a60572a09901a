import type { Point } from '@virage/contracts';
import { movePoint } from '@virage/geo';

import { sampleNormal } from '../seeded-random.ts';

/** A receiver's error drifts: it takes about this long to lose its correlation. */
const CORRELATION_TIME_S = 20;

/**
 * Returns a function that displaces one position a second by Gauss-Markov noise, with a standard
 * deviation of `sigmaM` on each axis.
 */
export function createPositionNoise(random: () => number, sigmaM: number): (point: Point) => Point {
  const correlation = Math.exp(-1 / CORRELATION_TIME_S);
  const innovationM = sigmaM * Math.sqrt(1 - correlation ** 2);
  let northM = sigmaM * sampleNormal(random);
  let eastM = sigmaM * sampleNormal(random);
  return (point) => {
    northM = correlation * northM + innovationM * sampleNormal(random);
    eastM = correlation * eastM + innovationM * sampleNormal(random);
    return movePoint(movePoint(point, 0, northM), 90, eastM);
  };
}
