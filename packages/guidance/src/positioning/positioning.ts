import type { Point } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';

import { isFixWeak, type PositionFix } from '../position-fix.ts';
import { filterDrift } from './drift-filter.ts';
import { isFixReachable, type PositionJump, updatePositionJump } from './position-jump.ts';
import {
  getHeadingDeg,
  getSpeedKmh,
  KMH_PER_MPS,
  STANDSTILL_SPEED_KMH,
  WEAK_VELOCITY_WINDOW_MS,
} from './velocity.ts';

/** Over a shorter interval, speed measures distance better than two noisy positions do. */
const MAX_INTEGRATED_INTERVAL_MS = 5000;

/** Further from the last fix, beyond the errors of both, the car may have turned unobserved. */
const MAX_HEADING_DISTANCE_M = 50;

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
  recentFixes: readonly PositionFix[];
  jump?: PositionJump;
  /** The last fix was inaccurate or not trusted. */
  isSignalWeak: boolean;
  /** The app was not listening after the last fix, so a gap is no sign of jamming. */
  wasReceiverOff?: boolean;
}

export const INITIAL_POSITIONING: Positioning = {
  movedDistanceM: 0,
  recentFixes: [],
  isSignalWeak: false,
};

export function isVehicleMoving(vehicle: VehiclePosition): boolean {
  return vehicle.speedKmh >= STANDSTILL_SPEED_KMH;
}

export function getLastTrustedFix({ recentFixes }: Positioning): PositionFix | undefined {
  return recentFixes[recentFixes.length - 1];
}

/** Returns the accuracy of the last trusted fix if it is weak, and otherwise 0. */
export function getWeakFixErrorM(positioning: Positioning): number {
  const fix = getLastTrustedFix(positioning);
  return fix && isFixWeak(fix) ? fix.accuracyM! : 0;
}

/**
 * With `isFixExpected`, a jump leaves `vehicle` unchanged until later fixes confirm it. Without, it
 * is accepted at once: the fix before it may have been cached.
 */
export function updatePositioning(
  positioning: Positioning,
  fix: PositionFix,
  isFixExpected?: () => boolean,
): Positioning {
  const lastFix = getLastTrustedFix(positioning);
  const isReachable = lastFix !== undefined && isFixReachable(lastFix, fix);
  if (lastFix && isFixExpected && !(isReachable && positioning.wasReceiverOff)) {
    const jump = updatePositionJump(positioning.jump, lastFix, fix, isFixExpected);
    if (jump) return { ...positioning, jump, isSignalWeak: true, wasReceiverOff: false };
  }

  const windowStartMs = fix.timestampMs - WEAK_VELOCITY_WINDOW_MS;
  const recentFixes = isReachable
    ? positioning.recentFixes.filter(({ timestampMs }) => timestampMs >= windowStartMs)
    : [];
  recentFixes.push(fix);

  const speedKmh = getSpeedKmh(recentFixes);
  const lastHeadingDeg =
    isReachable && isNearFix(lastFix, fix) ? positioning.vehicle?.headingDeg : undefined;
  const headingDeg = speedKmh >= STANDSTILL_SPEED_KMH ? getHeadingDeg(recentFixes) : undefined;
  const { lat, lng } = isReachable ? filterDrift(positioning.vehicle!, lastFix, fix) : fix;
  return {
    vehicle: { lat, lng, speedKmh, headingDeg: headingDeg ?? lastHeadingDeg },
    movedDistanceM: isReachable ? getMovedDistanceM(lastFix, fix, speedKmh) : 0,
    recentFixes,
    isSignalWeak: isFixWeak(fix),
  };
}

function isNearFix(from: PositionFix, to: PositionFix): boolean {
  const errorM = (from.accuracyM ?? 0) + (to.accuracyM ?? 0);
  return getDistanceM(from, to) <= MAX_HEADING_DISTANCE_M + errorM;
}

function getMovedDistanceM(from: PositionFix, to: PositionFix, speedKmh: number): number {
  const intervalMs = to.timestampMs - from.timestampMs;
  if (intervalMs > MAX_INTEGRATED_INTERVAL_MS) return getDistanceM(from, to);
  return (speedKmh / KMH_PER_MPS) * (intervalMs / 1000);
}
