import { type Announcement, ARRIVAL_RADIUS_M, type Point } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';

import { createSpeakEffect, type GuidanceEffect } from '../guidance-events.ts';
import { type DriveState, updateDrive } from '../guidance-state.ts';
import { isVehicleMoving } from '../positioning/positioning.ts';
import { findNextStepIndex } from '../route/measured-route.ts';
import { findChainedStep } from './chained-step.ts';
import { getCurrentLeg } from './current-leg.ts';
import { isArrivalSideAnnounced } from './prompts.ts';

/** A stop further behind the car than this was bypassed, not reached. */
const MAX_STOP_OVERSHOOT_M = 100;

/** The size of a forecourt or a shop's car park. */
const STOP_SITE_RADIUS_M = 75;

/** A car that drives through a stop's site at `MIN_DEPARTURE_SPEED_KMH` takes less time. */
const MIN_STOP_DURATION_MS = 50_000;

/** Faster than a driver who walks with the phone. */
const MIN_DEPARTURE_SPEED_KMH = 8;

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

/** Before the last manoeuvre of the leg, the stop's side is wrong, so only standing reaches the stop. */
function isAtLegEnd({ drive, positioning: { vehicle, isSignalWeak } }: DriveState): boolean {
  const { offsetM } = drive.tracking;
  const { endOffsetM, endStepIndex } = getCurrentLeg(drive);
  if (endOffsetM - offsetM > ARRIVAL_RADIUS_M) return false;
  const isStanding = vehicle !== undefined && !isSignalWeak && !isVehicleMoving(vehicle);
  return isStanding || findNextStepIndex(drive.path, offsetM) >= endStepIndex;
}

/** Announces the next stop once the car reaches it, and removes it from the trip. */
export function updateStops(state: DriveState, effects: GuidanceEffect[]): DriveState {
  const { trip, tracking, path } = state.drive;
  if (trip.stops.length === 0) return state;
  const { endOffsetM, endStepIndex } = getCurrentLeg(state.drive);
  const endStep = path.route.steps[endStepIndex]!;
  if (endStep.maneuver !== 'waypoint') return state;
  const isParked = [trip.stops[0]!, endStep].some((point) =>
    isParkedNear(state, point, STOP_SITE_RADIUS_M),
  );
  if (!isParked && !isAtLegEnd(state)) return state;

  const isBypassed = tracking.offsetM - endOffsetM > MAX_STOP_OVERSHOOT_M;
  return {
    ...updateDrive(isBypassed ? state : announceStop(state, endStepIndex, isParked, effects), {
      trip: { ...trip, stops: trip.stops.slice(1) },
      tracking: isParked ? { ...tracking, offsetM: endOffsetM } : tracking,
    }),
    // A route that is being computed leads back to this stop.
    routeRevision: state.routeRevision + 1,
  };
}

function announceStop(
  state: DriveState,
  stepIndex: number,
  isParked: boolean,
  effects: GuidanceEffect[],
): DriveState {
  const { timeMs } = state;
  const { steps } = state.drive.path.route;
  const step = steps[stepIndex]!;
  // Off the route the car may face any way, so neither the route's side nor its next turn applies.
  const isSideOmitted = isParked || isArrivalSideAnnounced(state, stepIndex);
  const chained = isParked ? undefined : findChainedStep(steps, stepIndex);
  const announcement: Announcement = {
    kind: 'maneuver',
    step: isSideOmitted ? { ...step, arrivalSide: undefined } : step,
    followingStep: chained?.step,
    followingDistanceM: chained?.spokenDistanceM,
  };
  effects.push(createSpeakEffect(announcement, timeMs));
  return updateDrive(state, {
    prompts: {
      stepIndex,
      stage: 'final',
      timeMs,
      distanceM: 0,
      isEstimated: false,
      announcedStepIndex: chained?.stepIndex ?? stepIndex,
    },
  });
}

/** True if the car drives away from a stop at which the driver has had time to forget the last prompt. */
export function isDepartingFromStop({ drive, positioning, timeMs }: DriveState): boolean {
  const { prompts, tracking } = drive;
  if (!prompts || timeMs - prompts.timeMs < MIN_STOP_DURATION_MS) return false;
  const { startStepIndex, startOffsetM } = getCurrentLeg(drive);
  return (
    startStepIndex > 0 &&
    tracking.offsetM - startOffsetM <= STOP_SITE_RADIUS_M &&
    (positioning.vehicle?.speedKmh ?? 0) >= MIN_DEPARTURE_SPEED_KMH
  );
}
