import { type Announcement, ARRIVAL_RADIUS_M, type Point } from '@virage/contracts';
import { getDistanceM, toPoint } from '@virage/geo';

import { createSpeakEffect, type GuidanceEffect } from '../guidance-events.ts';
import { type DriveState, isOnRoute, updateDrive } from '../guidance-state.ts';
import {
  getLastTrustedFix,
  getWeakFixErrorM,
  isVehicleMoving,
  type Positioning,
  type VehiclePosition,
} from '../positioning/positioning.ts';
import { findNextStepIndex } from '../route/measured-route.ts';
import { summarizeTrip } from '../trip.ts';
import { clearWarnings } from '../warnings/warnings.ts';
import { getArrivalDetails, isArrivalSideAnnounced } from './prompts.ts';
import { isParkedNear } from './stops.ts';

/** With more route left, the car is on an overpass or a loop that only passes the destination. */
const MAX_REMAINING_DISTANCE_M = 100;

/** About the time in which a car in town covers the error of a weak fix. */
const WEAK_ARRIVAL_CONFIRMATION_MS = 15_000;

/** A weak fix may lie far ahead of the car, so an earlier one must have been near `endPoint` too. */
function isWeakArrivalConfirmed(positioning: Positioning, endPoint: Point): boolean {
  const { recentFixes } = positioning;
  const radiusM = ARRIVAL_RADIUS_M + getWeakFixErrorM(positioning);
  const latestMs = getLastTrustedFix(positioning)!.timestampMs - WEAK_ARRIVAL_CONFIRMATION_MS;
  const earlierFixes = recentFixes.filter(({ timestampMs }) => timestampMs <= latestMs);
  // With sparse fixes, the next one would come too late.
  const isSparse = earlierFixes.length === recentFixes.length - 1;
  return isSparse || earlierFixes.some((fix) => getDistanceM(fix, endPoint) <= radiusM);
}

function isNearRouteEnd({ drive, positioning }: DriveState, vehicle: VehiclePosition): boolean {
  const { polyline, lengthM } = drive.path.line;
  const endPoint = toPoint(polyline[polyline.length - 1]!);
  const isAtEnd = (point: Point) => getDistanceM(point, endPoint) <= ARRIVAL_RADIUS_M;
  const isProgressAtEnd =
    lengthM - drive.tracking.offsetM <= ARRIVAL_RADIUS_M && isOnRoute(drive.tracking);
  const isStanding = !isVehicleMoving(vehicle);
  if (getWeakFixErrorM(positioning) === 0) {
    return isProgressAtEnd || (isAtEnd(vehicle) && (isStanding || !positioning.isSignalWeak));
  }
  return (
    (isProgressAtEnd || (isStanding && positioning.recentFixes.some(isAtEnd))) &&
    isWeakArrivalConfirmed(positioning, endPoint)
  );
}

function hasReachedRouteEnd(state: DriveState): boolean {
  const { drive, positioning } = state;
  const { path, tracking, prompts } = drive;
  const { vehicle, isSignalWeak } = positioning;
  const remainingDistanceM = path.line.lengthM - tracking.offsetM;
  const isRerouting = drive.phase === 'rerouting';
  if (!vehicle) return false;
  if (remainingDistanceM > MAX_REMAINING_DISTANCE_M && !isRerouting) return false;
  if (!isNearRouteEnd(state, vehicle)) return false;
  // Weak fixes cannot tell a slow car from a standing one.
  if (!isVehicleMoving(vehicle) && !isSignalWeak) return true;
  // Off the route, only stopping tells the destination from a road above it.
  if (remainingDistanceM > MAX_REMAINING_DISTANCE_M) return false;

  // Arrival ends the prompts, so the driver must first have been told every remaining turn, and the
  // side after it. Progress on weak fixes may never reach the prompt that names the side.
  const lastAllowedTurnIndex = (prompts?.announcedStepIndex ?? 0) - (isSignalWeak ? 0 : 1);
  const nextStepIndex = findNextStepIndex(path, tracking.offsetM);
  return path.route.steps
    .slice(nextStepIndex, -1)
    .every(
      ({ maneuver }, index) =>
        maneuver === 'roundabout_exit' ||
        (maneuver !== 'uturn' && nextStepIndex + index <= lastAllowedTurnIndex),
    );
}

export function updateArrival(state: DriveState, effects: GuidanceEffect[]): DriveState {
  const { drive, timeMs } = state;
  if (drive.trip.stops.length > 0) return state;
  const { kind, destination, steps } = drive.path.route;
  // A parking loop may start from a spot right at the destination.
  const isParked = kind !== 'parking_loop' && isParkedNear(state, destination, ARRIVAL_RADIUS_M);
  if (!isParked && !hasReachedRouteEnd(state)) return state;
  const step = steps[steps.length - 1]!;
  const announcement: Announcement = { kind: 'maneuver', step, ...getArrivalDetails(drive) };
  const isSideAnnounced = isArrivalSideAnnounced(state, steps.length - 1);
  // A car that came by its own way may face the other way, so the route's side does not apply.
  if (isSideAnnounced || isParked || drive.phase === 'rerouting') {
    announcement.step = { ...step, arrivalSide: undefined };
    announcement.entranceLabel = undefined;
  }
  effects.push(createSpeakEffect(announcement, timeMs));
  return {
    ...updateDrive(clearWarnings(state), {
      phase: 'arrived',
      tracking: { offsetM: drive.path.line.lengthM, status: 'unknown', updatedAtMs: timeMs },
      hasRerouteFailed: false,
      probes: undefined,
    }),
    routeRevision: state.routeRevision + 1,
    tripSummary: summarizeTrip(drive, timeMs, true),
  };
}
