import { getDistanceM } from '@virage/geo';

import type { LocationFix } from '../location-fix.ts';

const MAX_SPEED_MPS = 70;
const JUMP_TOLERANCE_M = 150;

/** Reflections displace a fix by less than this for seconds. Spoofing displaces it much further. */
const MAX_LOCAL_JUMP_M = 3000;
const LOCAL_JUMP_CONFIRMATION_MS = 5000;
const DISTANT_JUMP_CONFIRMATION_MS = 75_000;

const MIN_PLAUSIBLE_DISPLACEMENT_M = 200;
const MAX_PLAUSIBLE_SPEED_MPS = 50;
const MIN_PLAUSIBLE_STRAIGHTNESS = 0.5;

/** Consecutive fixes that agree with each other, but not with the last trusted fix. */
export interface PositionJump {
  firstFix: LocationFix;
  lastFix: LocationFix;
  pathLengthM: number;
}

export function isFixReachable(from: LocationFix, to: LocationFix): boolean {
  const elapsedS = Math.max(0, to.timestampMs - from.timestampMs) / 1000;
  const toleranceM = JUMP_TOLERANCE_M + (from.accuracyM ?? 0) + (to.accuracyM ?? 0);
  return getDistanceM(from, to) <= MAX_SPEED_MPS * elapsedS + toleranceM;
}

/** A spoofed position stands still, circles, or moves at the speed of an aircraft. */
function isMovementPlausible({ firstFix, lastFix, pathLengthM }: PositionJump): boolean {
  const displacementM = getDistanceM(firstFix, lastFix);
  const durationS = (lastFix.timestampMs - firstFix.timestampMs) / 1000;
  return (
    displacementM >= MIN_PLAUSIBLE_DISPLACEMENT_M &&
    displacementM >= MIN_PLAUSIBLE_STRAIGHTNESS * pathLengthM &&
    pathLengthM <= MAX_PLAUSIBLE_SPEED_MPS * durationS
  );
}

/** Returns the unconfirmed jump that `fix` belongs to, or undefined when `fix` can be trusted. */
export function updatePositionJump(
  jump: PositionJump | undefined,
  trustedFix: LocationFix,
  fix: LocationFix,
): PositionJump | undefined {
  const newJump = { firstFix: fix, lastFix: fix, pathLengthM: 0 };
  // Continuity with the jump is tested first: given enough time, any position becomes reachable.
  if (!jump || !isFixReachable(jump.lastFix, fix)) {
    return isFixReachable(trustedFix, fix) ? undefined : newJump;
  }

  const extendedJump = {
    firstFix: jump.firstFix,
    lastFix: fix,
    pathLengthM: jump.pathLengthM + getDistanceM(jump.lastFix, fix),
  };
  const durationMs = fix.timestampMs - jump.firstFix.timestampMs;
  if (getDistanceM(trustedFix, fix) <= MAX_LOCAL_JUMP_M) {
    return durationMs >= LOCAL_JUMP_CONFIRMATION_MS ? undefined : extendedJump;
  }
  if (durationMs < DISTANT_JUMP_CONFIRMATION_MS) return extendedJump;
  return isMovementPlausible(extendedJump) ? undefined : newJump;
}
