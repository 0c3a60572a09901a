import { OFF_ROUTE_DISTANCE_M } from '@virage/contracts';
import { getBearingDeg, getDistanceM, getPositionAtOffset, getTurnAngleDeg } from '@virage/geo';

import { createSpeakEffect, type GuidanceEffect } from '../guidance-events.ts';
import type { Drive, DriveState } from '../guidance-state.ts';
import type { VehiclePosition } from '../positioning/positioning.ts';

const MAX_HEADING_ERROR_DEG = 45;

/** Reroutes come every 10 s, and each may return such a route again. */
const ANNOUNCEMENT_INTERVAL_MS = 30_000;

/** True if the car points against the route, at its offset or after driving away from there. */
export function isFacingAway({ path, tracking }: Drive, vehicle: VehiclePosition): boolean {
  const { point, bearingDeg } = getPositionAtOffset(path.line, tracking.offsetM);
  const isReversed = (directionDeg: number) =>
    Math.abs(getTurnAngleDeg(bearingDeg, directionDeg)) >= 180 - MAX_HEADING_ERROR_DEG;
  if (vehicle.headingDeg === undefined || !isReversed(vehicle.headingDeg)) return false;
  return (
    getDistanceM(point, vehicle) <= OFF_ROUTE_DISTANCE_M ||
    isReversed(getBearingDeg(point, vehicle))
  );
}

/** Keeps the car off `newDrive`'s route until it has turned, since the route's turns are behind it. */
export function requireTurnAround(
  { drive, timeMs }: DriveState,
  newDrive: Drive,
  effects: GuidanceEffect[],
): Drive {
  const { turnAroundAnnouncedAtMs = -Infinity } = drive;
  const isDue = timeMs - turnAroundAnnouncedAtMs >= ANNOUNCEMENT_INTERVAL_MS;
  if (isDue) effects.push(createSpeakEffect({ kind: 'status', status: 'turn_around' }, timeMs));
  return {
    ...newDrive,
    tracking: { ...newDrive.tracking, status: 'unmatched' },
    hasJoinedRoute: false,
    turnAroundAnnouncedAtMs: isDue ? timeMs : turnAroundAnnouncedAtMs,
  };
}

export function isTurnAroundPending(drive: Drive, vehicle: VehiclePosition): boolean {
  return (
    drive.turnAroundAnnouncedAtMs !== undefined &&
    !drive.hasJoinedRoute &&
    isFacingAway(drive, vehicle)
  );
}
