import { type Point, WEAK_GPS_ACCURACY_M } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';

import type { LocationFix } from '../location-fix.ts';
import { filterDrift } from './drift-filter.ts';
import { isFixReachable, type PositionJump, updatePositionJump } from './position-jump.ts';
import { getHeadingDeg, getSpeedKmh, KMH_PER_MPS, STANDSTILL_SPEED_KMH } from './velocity.ts';

const VELOCITY_WINDOW_MS = 5000;

/** After a longer interval, the previous fix says nothing about the present velocity. */
const MAX_FIX_INTERVAL_MS = 20_000;

/** A fix that is older than the last one by more than this follows a correction of the clock. */
const MAX_REORDERING_MS = 600_000;

export interface VehiclePosition extends Point {
  /** Keeps its last value at a standstill. Absent until the car has moved. */
  headingDeg?: number;
  speedKmh: number;
}

export interface Positioning {
  /** From the last trusted fix. */
  vehicle?: VehiclePosition;
  /** The distance driven between the last two trusted fixes. */
  movedDistanceM: number;
  /** The trusted fixes from which velocity is derived, the newest last. */
  recentFixes: readonly LocationFix[];
  jump?: PositionJump;
  /** The last fix was inaccurate or not trusted. */
  isSignalWeak: boolean;
}

export const INITIAL_POSITIONING: Positioning = {
  movedDistanceM: 0,
  recentFixes: [],
  isSignalWeak: false,
};

export function isVehicleMoving(vehicle: VehiclePosition): boolean {
  return vehicle.speedKmh >= STANDSTILL_SPEED_KMH;
}

/** Rejects malformed fixes, duplicates, and fixes that arrive after a later one. */
export function isFixUsable({ recentFixes }: Positioning, fix: LocationFix): boolean {
  if (!(Math.abs(fix.lat) <= 90 && Math.abs(fix.lng) <= 180)) return false;
  const ageMs = (recentFixes[recentFixes.length - 1]?.timestampMs ?? -Infinity) - fix.timestampMs;
  return ageMs < 0 || ageMs > MAX_REORDERING_MS;
}

/**
 * With `shouldConfirmJumps`, a fix that the car cannot have reached leaves `vehicle` unchanged until
 * later fixes confirm it. Without, it is accepted at once: the fix before it may have been cached.
 */
export function updatePositioning(
  positioning: Positioning,
  fix: LocationFix,
  shouldConfirmJumps: boolean,
): Positioning {
  const lastFix = positioning.recentFixes[positioning.recentFixes.length - 1];
  if (lastFix && shouldConfirmJumps) {
    const jump = updatePositionJump(positioning.jump, lastFix, fix);
    if (jump) return { ...positioning, jump, isSignalWeak: true };
  }

  const intervalMs = lastFix ? fix.timestampMs - lastFix.timestampMs : 0;
  const isReachable = lastFix !== undefined && intervalMs > 0 && isFixReachable(lastFix, fix);
  const recentFixes =
    isReachable && intervalMs <= MAX_FIX_INTERVAL_MS
      ? positioning.recentFixes.filter(
          (recentFix) =>
            recentFix === lastFix || fix.timestampMs - recentFix.timestampMs <= VELOCITY_WINDOW_MS,
        )
      : [];
  recentFixes.push(fix);

  const speedKmh = getSpeedKmh(recentFixes);
  const lastHeadingDeg = isReachable ? positioning.vehicle?.headingDeg : undefined;
  const headingDeg = speedKmh >= STANDSTILL_SPEED_KMH ? getHeadingDeg(recentFixes) : undefined;
  const { lat, lng } = isReachable ? filterDrift(positioning.vehicle!, lastFix, fix) : fix;
  return {
    vehicle: { lat, lng, speedKmh, headingDeg: headingDeg ?? lastHeadingDeg },
    movedDistanceM: isReachable ? getMovedDistanceM(lastFix, fix, speedKmh) : 0,
    recentFixes,
    isSignalWeak: (fix.accuracyM ?? 0) > WEAK_GPS_ACCURACY_M,
  };
}

/** Over a short interval, speed measures distance better than two noisy positions do. */
function getMovedDistanceM(from: LocationFix, to: LocationFix, speedKmh: number): number {
  const intervalMs = to.timestampMs - from.timestampMs;
  if (intervalMs > VELOCITY_WINDOW_MS) return getDistanceM(from, to);
  return (speedKmh / KMH_PER_MPS) * (intervalMs / 1000);
}
