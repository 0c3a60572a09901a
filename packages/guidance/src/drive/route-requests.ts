import {
  MAX_REACTION_DISTANCE_M,
  type ParkingLoopRequest,
  type RouteOrigin,
  toRouteTarget,
} from '@virage/contracts';

import type { GuidanceState } from '../guidance-state.ts';
import { KMH_PER_MPS } from '../positioning/velocity.ts';
import type { Trip } from '../trip.ts';
import { getDisplayedVehicle } from '../views/driving-status.ts';

/** From the request for a route until the driver has heard its first prompt and slowed down. */
const REACTION_TIME_S = 5;

/** On the route the matched position is used, since the raw one may be nearer to another road. */
function getRouteOrigin(state: GuidanceState, trip: Trip): RouteOrigin {
  const vehicle = getDisplayedVehicle(state);
  return vehicle
    ? { lat: vehicle.lat, lng: vehicle.lng, heading: vehicle.headingDeg }
    : trip.origin;
}

function createCommonRequest(state: GuidanceState, trip: Trip) {
  return {
    origin: getRouteOrigin(state, trip),
    avoidTolls: trip.avoidTolls,
    avoidUnpaved: trip.avoidUnpaved,
    language: state.conditions.language,
  };
}

/** Describes the rest of `trip` from the car's position. */
export function createTripRequest(state: GuidanceState, trip: Trip) {
  return {
    ...createCommonRequest(state, trip),
    destination: toRouteTarget(trip.parkingTarget ?? trip.destination),
    waypoints: trip.stops.map(toRouteTarget),
  };
}

export function getReactionDistanceM({ positioning }: GuidanceState): number {
  const speedMps = (positioning.vehicle?.speedKmh ?? 0) / KMH_PER_MPS;
  return Math.min(MAX_REACTION_DISTANCE_M, Math.round(REACTION_TIME_S * speedMps));
}

export function createRouteRequest(state: GuidanceState, trip: Trip) {
  return {
    ...createTripRequest(state, trip),
    maxRouteCount: 1,
    purpose: 'reroute' as const,
    reactionDistanceM: getReactionDistanceM(state),
  };
}

export function createParkingLoopRequest(state: GuidanceState, trip: Trip): ParkingLoopRequest {
  return {
    ...createCommonRequest(state, trip),
    destination: toRouteTarget(trip.destination),
    excludedPlaceIds: trip.rejectedParkingIds,
    visitedEdgeIds: trip.parkingLoopEdgeIds,
  };
}
