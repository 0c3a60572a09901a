import { type ArrivalDetails, PARKING_RADIUS_M, type Point, type Step } from '@virage/contracts';
import { getBearingDeg, getDistanceM } from '@virage/geo';

import { findChainedStep } from '../drive/chained-step.ts';
import { getCurrentLeg } from '../drive/current-leg.ts';
import { getArrivalDetails } from '../drive/prompts.ts';
import { type Drive, type DriveState, isAwayFromStart } from '../guidance-state.ts';
import {
  findNextStepIndex,
  getRemainingDurationS,
  getStepOffsetM,
} from '../route/measured-route.ts';
import { findNearbyPosition } from '../route/route-matching.ts';

/** With more route left than this, the car only passes the destination's neighbourhood. */
const MAX_PARKING_ROUTE_DISTANCE_M = 2000;

/** This near the route, the direction to it is noise, and the driver needs the one along it. */
const ON_ROUTE_DISTANCE_M = 15;

/** A straight line from the car. */
export interface DirectPath {
  distanceM: number;
  bearingDeg: number;
}

export interface RouteProgress {
  offsetM: number;
  nextStep: Step;
  distanceToStepM: number;
  /** The manoeuvre after `nextStep`, when it is close. */
  followingStep?: Step;
  /** For the text of an `arrive` step. */
  arrivalDetails: ArrivalDetails;
  remainingDistanceM: number;
  remainingDurationS: number;
  arrivalTimeMs: number;
  isParkingAvailable: boolean;
  /** While the car is off the route. */
  pathToRoute?: DirectPath;
  /** After arrival: to the door, also from a car park. */
  pathToDestination?: DirectPath;
}

function getDirectPath(from: Point, to: Point): DirectPath {
  return { distanceM: getDistanceM(from, to), bearingDeg: getBearingDeg(from, to) };
}

/** Points at the nearest part of the current leg that the car has not driven yet. */
function getPathToRoute(drive: Drive, vehicle: Point): DirectPath {
  const { endOffsetM } = getCurrentLeg(drive);
  const position = findNearbyPosition(drive.path.line, vehicle, drive.tracking.offsetM, endOffsetM);
  const path = getDirectPath(vehicle, position.point);
  return path.distanceM > ON_ROUTE_DISTANCE_M ? path : { ...path, bearingDeg: position.bearingDeg };
}

function isParkingAvailable(drive: Drive, remainingDistanceM: number, vehicle?: Point): boolean {
  const { trip, phase, path } = drive;
  if (phase === 'arrived' || trip.parkingTarget || path.route.kind === 'parking_loop') return true;
  if (remainingDistanceM <= PARKING_RADIUS_M) return true;
  return (
    vehicle !== undefined &&
    trip.stops.length === 0 &&
    (phase === 'rerouting' || remainingDistanceM <= MAX_PARKING_ROUTE_DISTANCE_M) &&
    getDistanceM(vehicle, trip.destination) <= PARKING_RADIUS_M
  );
}

export function getRouteProgress(state: DriveState): RouteProgress {
  const { drive } = state;
  const { path, phase, trip } = drive;
  const { offsetM } = drive.tracking;
  const { vehicle } = state.positioning;
  const { steps } = path.route;
  const stepIndex = findNextStepIndex(path, offsetM);
  const remainingDistanceM = path.line.lengthM - offsetM;
  const remainingDurationS = getRemainingDurationS(path, offsetM);
  const isOffRoute = phase === 'rerouting' || isAwayFromStart(state);
  const door = trip.parkingTarget ? trip.destination : path.route.destination;
  return {
    offsetM,
    nextStep: steps[stepIndex]!,
    distanceToStepM: getStepOffsetM(path, stepIndex) - offsetM,
    followingStep: findChainedStep(steps, stepIndex)?.step,
    arrivalDetails: getArrivalDetails(drive),
    remainingDistanceM,
    remainingDurationS,
    arrivalTimeMs: state.timeMs + remainingDurationS * 1000,
    isParkingAvailable: isParkingAvailable(drive, remainingDistanceM, vehicle),
    pathToRoute: vehicle && isOffRoute ? getPathToRoute(drive, vehicle) : undefined,
    pathToDestination: vehicle && phase === 'arrived' ? getDirectPath(vehicle, door) : undefined,
  };
}
