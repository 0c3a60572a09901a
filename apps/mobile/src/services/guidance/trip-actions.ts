import {
  type AvoidOptions,
  MAX_WAYPOINT_COUNT,
  type NamedTarget,
  type Route,
} from '@virage/contracts';
import { isPointCovered, toPoint } from '@virage/geo';
import { createParkingLoopRequest, createRouteRequest, type Trip } from '@virage/guidance';

import { ApiError } from '../../lib/api-error.ts';
import type { ServiceContext } from '../service-context.ts';
import type { GuidanceEngine } from './guidance-engine.ts';

interface GuidancePlan extends AvoidOptions {
  route: Route;
  /** The routes that the driver saw in the preview and did not choose. */
  alternatives: readonly Route[];
  destination: NamedTarget;
  stops: NamedTarget[];
}

const NO_PARKING = { parkingTarget: undefined, rejectedParkingIds: [], parkingLoopEdgeIds: [] };

/** The driver's commands. A change that needs a route rejects, and changes nothing, without one. */
export function createTripActions({ api, dependencies }: ServiceContext, engine: GuidanceEngine) {
  let changeCount = 0;

  function startGuidance(plan: GuidancePlan): void {
    const { route, alternatives, destination, stops, avoidTolls, avoidUnpaved } = plan;
    const trip = {
      ...NO_PARKING,
      id: dependencies.createUuid(),
      startedAtMs: dependencies.clock.getTimeMs(),
      origin: toPoint(route.polyline[0]!),
      destination,
      stops,
      avoidTolls,
      avoidUnpaved,
    };
    engine.sendEvent({ type: 'drive_started', trip, route, alternatives });
  }

  async function findTripRoute(trip: Trip): Promise<Route> {
    const request = createRouteRequest(engine.getState(), trip);
    if (trip.stops.length > MAX_WAYPOINT_COUNT) throw new ApiError('VALIDATION_FAILED');
    if (![request.origin, ...request.waypoints, request.destination].every(isPointCovered)) {
      throw new ApiError('OUTSIDE_COVERAGE');
    }
    const [route] = await api.routing.findRoutes(request);
    return route!;
  }

  function findLoopRoute(trip: Trip): Promise<Route> {
    return api.routing.findParkingLoop(createParkingLoopRequest(engine.getState(), trip));
  }

  /** Resolves to false when a later change, or the end of the drive, has superseded this one. */
  async function changeTrip(
    getChanges: (trip: Trip) => Partial<Trip>,
    findRoute = findTripRoute,
  ): Promise<boolean> {
    const originalTrip = engine.getState().drive?.trip;
    if (!originalTrip) return false;
    const changeNumber = ++changeCount;
    const trip = { ...originalTrip, ...getChanges(originalTrip) };
    const route = await findRoute(trip);

    const { drive } = engine.getState();
    if (changeNumber !== changeCount || drive?.trip.id !== trip.id) return false;
    // The car has reached a stop in the meantime, and `route` leads back to it.
    if (drive.trip.stops !== originalTrip.stops) return changeTrip(getChanges, findRoute);
    if (drive.phase === 'arrived' && trip.destination !== originalTrip.destination) {
      // Under the same trip id, this drive would replace the completed one in the history.
      startGuidance({ ...trip, route, alternatives: [] });
    } else {
      engine.sendEvent({ type: 'trip_changed', trip, route });
    }
    return true;
  }

  return {
    startGuidance,

    endGuidance: () => engine.sendEvent({ type: 'drive_ended' }),

    /** `target` becomes the next stop. */
    addStop: (target: NamedTarget) => changeTrip(({ stops }) => ({ stops: [target, ...stops] })),

    /** Index 0 skips the next stop. */
    removeStop: (index: number) => {
      const removedStop = engine.getState().drive?.trip.stops[index];
      return changeTrip(({ stops }) => ({ stops: stops.filter((stop) => stop !== removedStop) }));
    },

    replaceDestination: (destination: NamedTarget) =>
      changeTrip(() => ({ ...NO_PARKING, destination })),

    driveToParking: (parkingTarget: NamedTarget) =>
      changeTrip(() => ({ parkingTarget, stops: [] })),

    /** Rejects the current parking target, if there is one. */
    startParkingLoop: () => {
      engine.sendEvent({ type: 'parking_rejected' });
      return changeTrip(() => ({ parkingTarget: undefined, stops: [] }), findLoopRoute);
    },
  };
}
