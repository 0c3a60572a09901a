import type { Route } from '@virage/contracts';
import { findSegmentIndex, type MeasuredPolyline } from '@virage/geo';

const ACCELERATION_MPS2 = 1.5;
const DECELERATION_MPS2 = 1.5;
const TURN_SPEED_MPS = 5;
const MIN_BRAKING_TURN_ANGLE_DEG = 45;

/** A route's durations include waits at junctions, so a moving car is faster than they imply. */
const CRUISING_SPEED_FACTOR = 1.3;
const MAX_CRUISING_SPEED_MPS = 36;

/** Returns the speed after one more second, for a car that cruises and brakes for each turn. */
export function getNextSpeedMps(
  { steps }: Route,
  line: MeasuredPolyline,
  offsetM: number,
  speedMps: number,
): number {
  const segmentIndex = findSegmentIndex(line, offsetM);
  const stepIndex = steps.findIndex((step) => step.polylineIndex > segmentIndex);
  const { distanceM, durationS } = steps[stepIndex - 1]!;
  const { maneuver, turnAngleDeg, polylineIndex } = steps[stepIndex]!;
  const needsBraking =
    Math.abs(turnAngleDeg) >= MIN_BRAKING_TURN_ANGLE_DEG ||
    ['roundabout', 'roundabout_exit', 'waypoint', 'arrive'].includes(maneuver);
  const brakingDistanceM = needsBraking ? line.offsetsM[polylineIndex]! - offsetM : Infinity;
  return Math.min(
    speedMps + ACCELERATION_MPS2,
    Math.max(TURN_SPEED_MPS, (CRUISING_SPEED_FACTOR * distanceM) / Math.max(1, durationS)),
    Math.sqrt(TURN_SPEED_MPS ** 2 + 2 * DECELERATION_MPS2 * brakingDistanceM),
    MAX_CRUISING_SPEED_MPS,
  );
}
