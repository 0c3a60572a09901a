import { getBearingDeg, getDistanceM } from '@virage/geo';

import { isFixWeak, type PositionFix } from '../position-fix.ts';

export const KMH_PER_MPS = 3.6;

/** Under this speed, the change between two fixes is mostly noise. */
export const STANDSTILL_SPEED_KMH = 3;

const VELOCITY_WINDOW_MS = 5000;

/** A car in town needs this long to move further than the errors of two weak fixes. */
export const WEAK_VELOCITY_WINDOW_MS = 30_000;

const MIN_DISPLACEMENT_M = 12;

/** Displacement over path length. A right-angle turn gives 0.71, and noise around a point less. */
const MIN_STRAIGHTNESS = 0.7;

/** Android reports an unknown speed as 0, so clear movement overrides a reported 0. */
const MIN_SPEED_OVERRIDING_ZERO_KMH = 20;

function getAverageSpeedKmh(from: PositionFix, to: PositionFix): number {
  return (getDistanceM(from, to) / ((to.timestampMs - from.timestampMs) / 1000)) * KMH_PER_MPS;
}

/** Returns the fixes of the last `VELOCITY_WINDOW_MS`, and at least the last two. */
function selectVelocityWindow(fixes: readonly PositionFix[]): readonly PositionFix[] {
  const startMs = fixes[fixes.length - 1]!.timestampMs - VELOCITY_WINDOW_MS;
  let startIndex = Math.max(0, fixes.length - 2);
  while (startIndex > 0 && fixes[startIndex - 1]!.timestampMs >= startMs) startIndex--;
  return fixes.slice(startIndex);
}

/** Weak fixes scatter too widely to form a path, so only a displacement beyond both errors counts. */
function exceedsErrors(from: PositionFix, to: PositionFix): boolean {
  return (
    to.timestampMs - from.timestampMs >= VELOCITY_WINDOW_MS &&
    getDistanceM(from, to) > (from.accuracyM ?? 0) + (to.accuracyM ?? 0)
  );
}

function deriveSpeedKmh(fixes: readonly PositionFix[]): number {
  const first = fixes[0]!;
  const last = fixes[fixes.length - 1]!;
  const displacementM = getDistanceM(first, last);
  if (displacementM < Math.max(MIN_DISPLACEMENT_M, last.accuracyM ?? 0)) return 0;

  let pathLengthM = 0;
  for (let index = 1; index < fixes.length; index++) {
    pathLengthM += getDistanceM(fixes[index - 1]!, fixes[index]!);
  }
  if (displacementM < MIN_STRAIGHTNESS * pathLengthM) return 0;
  return getAverageSpeedKmh(first, last);
}

/** Returns the speed at the last of `recentFixes`: the reported one, or else one from the positions. */
export function getSpeedKmh(recentFixes: readonly PositionFix[]): number {
  const first = recentFixes[0]!;
  const last = recentFixes[recentFixes.length - 1]!;
  const { speedKmh } = last;
  if (speedKmh !== undefined && speedKmh > 0) return speedKmh;
  if (isFixWeak(last)) return exceedsErrors(first, last) ? getAverageSpeedKmh(first, last) : 0;

  const fixes = selectVelocityWindow(recentFixes);
  if (speedKmh !== 0) return deriveSpeedKmh(fixes);
  if (fixes.some((fix) => fix.speedKmh)) return 0;
  const derivedSpeedKmh = deriveSpeedKmh(fixes);
  return derivedSpeedKmh >= MIN_SPEED_OVERRIDING_ZERO_KMH ? derivedSpeedKmh : 0;
}

/** Returns the heading of a moving car at the last of `fixes`. A reported 0 may mean unknown. */
export function getHeadingDeg(fixes: readonly PositionFix[]): number | undefined {
  const last = fixes[fixes.length - 1]!;
  if (last.headingDeg !== undefined && last.headingDeg > 0) return last.headingDeg;
  for (let index = fixes.length - 2; index >= 0; index--) {
    const fix = fixes[index]!;
    const hasMoved = isFixWeak(last)
      ? exceedsErrors(fix, last)
      : getDistanceM(fix, last) >= MIN_DISPLACEMENT_M;
    if (hasMoved) return getBearingDeg(fix, last);
  }
  return last.headingDeg === 0 ? 0 : undefined;
}
