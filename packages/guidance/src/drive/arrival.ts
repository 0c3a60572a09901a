import { type Announcement, ARRIVAL_RADIUS_M } from '@virage/contracts';
import { getDistanceM, toPoint } from '@virage/geo';

import { createSpeakEffect, type GuidanceEffect } from '../guidance-events.ts';
import { type DriveState, isOnRoute, updateDrive } from '../guidance-state.ts';
import { isVehicleMoving } from '../positioning/positioning.ts';
import { findNextStepIndex } from '../route/measured-route.ts';
import { summarizeTrip } from '../trip.ts';
import { clearWarnings } from '../warnings/warnings.ts';
import { getArrivalDetails, isArrivalSideAnnounced } from './prompts.ts';
import { isParkedNear } from './stops.ts';

/** With more route left, the car is on an overpass or a loop that only passes the destination. */
const MAX_REMAINING_DISTANCE_M = 100;

function hasReachedRouteEnd({ drive, positioning }: DriveState): boolean {
  const { path, tracking, prompts } = drive;
  const { vehicle, isSignalWeak } = positioning;
  const remainingDistanceM = path.line.lengthM - tracking.offsetM;
  const isRerouting = drive.phase === 'rerouting';
  if (!vehicle) return false;
  if (remainingDistanceM > MAX_REMAINING_DISTANCE_M && !isRerouting) return false;

  const { polyline, steps } = path.route;
  const endDistanceM = getDistanceM(vehicle, toPoint(polyline[polyline.length - 1]!));
  const isStanding = !isVehicleMoving(vehicle);
  const isNearEnd =
    (endDistanceM <= ARRIVAL_RADIUS_M && (isStanding || !isSignalWeak)) ||
    (remainingDistanceM <= ARRIVAL_RADIUS_M && isOnRoute(tracking));
  if (!isNearEnd) return false;
  // Weak fixes cannot tell a slow car from a standing one.
  if (isStanding && !isSignalWeak) return true;
  // Off the route, only stopping tells the destination from a road above it.
  if (remainingDistanceM > MAX_REMAINING_DISTANCE_M) return false;

  // Arrival ends the prompts, so the driver must first have been told every remaining turn.
  const nextStepIndex = findNextStepIndex(path, tracking.offsetM);
  return steps
    .slice(nextStepIndex, -1)
    .every(
      ({ maneuver }, index) =>
        maneuver === 'roundabout_exit' ||
        (maneuver !== 'uturn' && nextStepIndex + index <= (prompts?.announcedStepIndex ?? 0)),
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
