import type { Route } from '@virage/contracts';
import { getPositionAtOffset, measurePolyline, normalizeBearingDeg } from '@virage/geo';
import { KMH_PER_MPS, type PositionFix } from '@virage/guidance';

import { createRandom, sampleNormal } from '../seeded-random.ts';
import { createPositionNoise } from './gps-noise.ts';
import { getNextSpeedMps } from './speed-profile.ts';

export interface DriveOptions {
  fromOffsetM?: number;
  toOffsetM?: number;
  /** A constant speed. Without it the car starts from rest, cruises, and brakes for turns. */
  speedKmh?: number;
  /** How long the car then stands at `toOffsetM`. */
  standstillDurationS?: number;
  noiseSigmaM?: number;
  seed?: number;
}

export type UntimedFix = Omit<PositionFix, 'timestampMs'>;

interface DriveSample {
  fix: UntimedFix;
  /** Where the car really is. */
  offsetM: number;
}

/** Yields the fix after each second of a drive along `route`. The last one is at `toOffsetM`. */
export function* simulateDrive(route: Route, options: DriveOptions = {}): Generator<DriveSample> {
  const line = measurePolyline(route.polyline);
  const {
    fromOffsetM = 0,
    toOffsetM = line.lengthM,
    speedKmh,
    noiseSigmaM = 0,
    seed = 1,
  } = options;
  const random = createRandom(seed);
  const addNoise = createPositionNoise(random, noiseSigmaM);
  // Phones report the radius that holds 68% of the fixes.
  const accuracyM = Math.max(5, 1.5 * noiseSigmaM);
  let speedMps = 0;
  for (let offsetM = fromOffsetM; offsetM < toOffsetM;) {
    speedMps = speedKmh ? speedKmh / KMH_PER_MPS : getNextSpeedMps(route, line, offsetM, speedMps);
    offsetM = Math.min(toOffsetM, offsetM + speedMps);
    const { point, bearingDeg } = getPositionAtOffset(line, offsetM);
    const fix = {
      ...addNoise(point),
      accuracyM,
      speedKmh: Math.max(0, speedMps * KMH_PER_MPS + 0.1 * noiseSigmaM * sampleNormal(random)),
      headingDeg: normalizeBearingDeg(bearingDeg + 0.5 * noiseSigmaM * sampleNormal(random)),
    };
    yield { fix, offsetM };
  }

  const endPoint = getPositionAtOffset(line, toOffsetM).point;
  for (let second = 0; second < (options.standstillDurationS ?? 0); second++) {
    yield { fix: { ...addNoise(endPoint), accuracyM, speedKmh: 0 }, offsetM: toOffsetM };
  }
}
