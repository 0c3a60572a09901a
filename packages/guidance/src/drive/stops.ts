import { ARRIVAL_RADIUS_M } from '@virage/contracts';

import { createSpeakEffect, type GuidanceEffect } from '../guidance-events.ts';
import { type Drive, type DriveState, updateDrive } from '../guidance-state.ts';
import { getStepOffsetM } from '../route/measured-route.ts';

/** A stop further behind the car than this was bypassed, not reached. */
const MAX_STOP_OVERSHOOT_M = 100;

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
  const distanceM = endOffsetM - tracking.offsetM;
  if (endStep.maneuver !== 'waypoint' || distanceM > ARRIVAL_RADIUS_M) return state;

  if (distanceM >= -MAX_STOP_OVERSHOOT_M) {
    effects.push(createSpeakEffect({ kind: 'maneuver', step: endStep }, state.timeMs));
  }
  return {
    ...updateDrive(state, { trip: { ...trip, stops: trip.stops.slice(1) } }),
    // A route that is being computed leads back to this stop.
    routeRevision: state.routeRevision + 1,
  };
}
