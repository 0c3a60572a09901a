import { getDistanceM } from '@virage/geo';

import type { PositionFix } from '../position-fix.ts';

const MAX_SPEED_MPS = 70;
const JUMP_TOLERANCE_M = 150;

/** Reflections displace a fix by less than this for seconds. Spoofing displaces it much further. */
export const MAX_LOCAL_JUMP_M = 3000;
const LOCAL_JUMP_CONFIRMATION_MS = 5000;
const DISTANT_JUMP_CONFIRMATION_MS = 75_000;

const MIN_PLAUSIBLE_DISPLACEMENT_M = 200;
export const MAX_PLAUSIBLE_SPEED_MPS = 50;
const MIN_PLAUSIBLE_STRAIGHTNESS = 0.5;

/** A position that the car can have reached in a gap is confirmed sooner, by a straighter path. */
const REACHABLE_JUMP_CONFIRMATION_MS = 20_000;
const MIN_REACHABLE_JUMP_STRAIGHTNESS = 0.9;

/** Consecutive fixes that agree with each other, but not with the last trusted fix. */
export interface PositionJump {
  firstFix: PositionFix;
  lastFix: PositionFix;
  pathLengthM: number;
  /** Both describe the jump's start, since any position becomes reachable in enough time. */
  isReachable: boolean;
  isExpected: boolean;
}

export function isFixReachable(from: PositionFix, to: PositionFix): boolean {
  const elapsedS = Math.max(0, to.timestampMs - from.timestampMs) / 1000;
  const toleranceM = JUMP_TOLERANCE_M + (from.accuracyM ?? 0) + (to.accuracyM ?? 0);
  return getDistanceM(from, to) <= MAX_SPEED_MPS * elapsedS + toleranceM;
}

/** After a gap the true position is reachable from a spoofed one, but it is not near it. */
function continuesJump({ lastFix }: PositionJump, fix: PositionFix): boolean {
  return isFixReachable(lastFix, fix) && getDistanceM(lastFix, fix) <= MAX_LOCAL_JUMP_M;
}

/** A spoofed position stands still, circles, or moves at the speed of an aircraft. */
function isMovementPlausible(
  { firstFix, lastFix, pathLengthM }: PositionJump,
  minStraightness: number,
): boolean {
  const displacementM = getDistanceM(firstFix, lastFix);
  const durationS = (lastFix.timestampMs - firstFix.timestampMs) / 1000;
  return (
    displacementM >= MIN_PLAUSIBLE_DISPLACEMENT_M &&
    displacementM >= minStraightness * pathLengthM &&
    pathLengthM <= MAX_PLAUSIBLE_SPEED_MPS * durationS
  );
}

/**
 * Returns the unconfirmed jump that `fix` belongs to, or undefined when `fix` can be trusted.
 * Spoofing often follows jamming, so a distant fix after a gap needs `isFixExpected` as well.
 */
export function updatePositionJump(
  jump: PositionJump | undefined,
  trustedFix: PositionFix,
  fix: PositionFix,
  isFixExpected: () => boolean,
): PositionJump | undefined {
  const isLocal = getDistanceM(trustedFix, fix) <= MAX_LOCAL_JUMP_M;
  const newPath = { firstFix: fix, lastFix: fix, pathLengthM: 0 };
  if (!jump || !continuesJump(jump, fix)) {
    const isReachable = isFixReachable(trustedFix, fix);
    const isExpected = isLocal || isFixExpected();
    return isReachable && isExpected ? undefined : { ...newPath, isReachable, isExpected };
  }

  const pathLengthM = jump.pathLengthM + getDistanceM(jump.lastFix, fix);
  const extendedJump = { ...jump, lastFix: fix, pathLengthM };
  const durationMs = fix.timestampMs - jump.firstFix.timestampMs;
  if (isLocal || jump.isExpected) {
    return durationMs >= LOCAL_JUMP_CONFIRMATION_MS ? undefined : extendedJump;
  }
  if (
    jump.isReachable &&
    durationMs >= REACHABLE_JUMP_CONFIRMATION_MS &&
    isMovementPlausible(extendedJump, MIN_REACHABLE_JUMP_STRAIGHTNESS)
  ) {
    return undefined;
  }
  if (durationMs < DISTANT_JUMP_CONFIRMATION_MS) return extendedJump;
  return isMovementPlausible(extendedJump, MIN_PLAUSIBLE_STRAIGHTNESS)
    ? undefined
    : { ...jump, ...newPath };
}
