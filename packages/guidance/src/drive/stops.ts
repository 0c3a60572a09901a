import { ARRIVAL_RADIUS_M, type Point } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';

import { createSpeakEffect, type GuidanceEffect } from '../guidance-events.ts';
import { type Drive, type DriveState, updateDrive } from '../guidance-state.ts';
import { isVehicleMoving } from '../positioning/positioning.ts';
import { getStepOffsetM } from '../route/measured-route.ts';

/** A stop further behind the car than this was bypassed, not reached. */
const MAX_STOP_OVERSHOOT_M = 100;

/** The size of a forecourt or a shop's car park. */
const STOP_SITE_RADIUS_M = 75;

/** True if the car has left the route and stands within `radiusM` of `point`. */
export function isParkedNear(
  { drive, positioning }: DriveState,
  point: Point,
  radiusM: number,
): boolean {
  const { vehicle, isSignalWeak } = positioning;
  if (!vehicle || isSignalWeak || drive.tracking.status !== 'unmatched') return false;
  // A trip may start in the yard next to its stop.
  if (drive.drivenDistanceM <= radiusM) return false;
  return !isVehicleMoving(vehicle) && getDistanceM(vehicle, point) <= radiusM;
}

/** Returns the part of the route from the last stop reached to the next stop or the destination. */
export function getCurrentLeg({ path, trip }: Drive) {
  const reachedStopCount = path.waypointStepIndexes.length - trip.stops.length;
  const startStepIndex = path.waypointStepIndexes[reachedStopCount - 1] ?? 0;
  const endStepIndex = path.waypointStepIndexes[reachedStopCount] ?? path.route.steps.length - 1;
  return {
    startOffsetM: getStepOffsetM(path, startStepIndex),
    endOffsetM: getStepOffsetM(path, endStepIndex),
    endStep: path.route.steps[endStepIndex]!,
  };
}

/** Announces the next stop once the car reaches it, and removes it from the trip. */
export function updateStops(state: DriveState, effects: GuidanceEffect[]): DriveState {
  const { trip, tracking } = state.drive;
  if (trip.stops.length === 0) return state;
  const { endOffsetM, endStep } = getCurrentLeg(state.drive);
  if (endStep.maneuver !== 'waypoint') return state;
  const distanceM = endOffsetM - tracking.offsetM;
  const isParked = [trip.stops[0]!, endStep].some((point) =>
    isParkedNear(state, point, STOP_SITE_RADIUS_M),
  );
  if (distanceM > ARRIVAL_RADIUS_M && !isParked) return state;

  if (distanceM >= -MAX_STOP_OVERSHOOT_M) {
    // Off the route the car may face any way, so the route's side does not apply.
    const step = isParked ? { ...endStep, arrivalSide: undefined } : endStep;
    effects.push(createSpeakEffect({ kind: 'maneuver', step }, state.timeMs));
  }
  return {
    ...updateDrive(state, {
      trip: { ...trip, stops: trip.stops.slice(1) },
      tracking: isParked ? { ...tracking, offsetM: endOffsetM } : tracking,
    }),
    // A route that is being computed leads back to this stop.
    routeRevision: state.routeRevision + 1,
  };
}
