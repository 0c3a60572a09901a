import { OFF_ROUTE_DISTANCE_M, OFF_ROUTE_MIN_SPEED_KMH } from '@virage/contracts';
import { getDistanceM, projectOntoPolyline, toPoint } from '@virage/geo';

import type { Drive, DriveState, RouteTracking } from '../guidance-state.ts';
import { isVehicleMoving, type VehiclePosition } from '../positioning/positioning.ts';
import { findRange } from '../route/measured-route.ts';
import { type DirectedPoint, locateOnRoute, matchFixToRoute } from '../route/route-matching.ts';
import { getCurrentLeg } from './stops.ts';

/** At a standstill, a match that is ahead by less than this is noise and not progress. */
const STANDSTILL_TOLERANCE_M = 45;

const WRONG_WAY_HEADING_ERROR_DEG = 120;
const WRONG_WAY_DISTANCE_M = 25;

/** Narrower than the off-route distance, so that a parallel street does not alternate the phases. */
const REJOIN_DISTANCE_M = 25;
const REJOIN_FIX_COUNT = 3;

const FERRY_BOARDING_DISTANCE_M = 100;
const FERRY_LANDING_DISTANCE_M = 150;
const MIN_FERRY_CORRIDOR_M = 450;

/** No car ferry is faster, so the car has landed somewhere else. */
const MAX_FERRY_SPEED_KMH = 75;

/** The heading of a standing car is an old one, and must not influence a match. */
export function toDirectedPoint(vehicle: VehiclePosition): DirectedPoint {
  return isVehicleMoving(vehicle) ? vehicle : { lat: vehicle.lat, lng: vehicle.lng };
}

function matchNearLastOffset(state: DriveState, vehicle: VehiclePosition): number | undefined {
  const { path, tracking } = state.drive;
  const { movedDistanceM, recentFixes, isSignalWeak } = state.positioning;
  const accuracyM = recentFixes[recentFixes.length - 1]?.accuracyM ?? 0;
  const match = matchFixToRoute(path.line, toDirectedPoint(vehicle), {
    lastOffsetM: tracking.offsetM,
    movedDistanceM,
    maxDistanceM: isSignalWeak ? accuracyM : OFF_ROUTE_DISTANCE_M,
  });
  if (!match) return undefined;

  const advanceM = match.offsetM - tracking.offsetM;
  const isReversed = match.headingErrorDeg > WRONG_WAY_HEADING_ERROR_DEG;
  if (isReversed && advanceM < -WRONG_WAY_DISTANCE_M) return undefined;
  // Progress cannot be taken back, so an inaccurate fix may not move it faster than the car.
  if (isSignalWeak) return tracking.offsetM + Math.max(0, Math.min(advanceM, 1.5 * movedDistanceM));
  const minAdvanceM = isVehicleMoving(vehicle) ? 0 : STANDSTILL_TOLERANCE_M;
  return advanceM > minAdvanceM ? match.offsetM : tracking.offsetM;
}

/** A ferry's line on the map is schematic, so the ship may stray from it by half its length. */
function matchOnFerry({ path, tracking }: Drive, vehicle: VehiclePosition): number | undefined {
  const { line, route } = path;
  const ferry = findRange(line, route.ferries, tracking.offsetM, FERRY_BOARDING_DISTANCE_M);
  if (!ferry || vehicle.speedKmh > MAX_FERRY_SPEED_KMH) return undefined;

  const endOffsetM = line.offsetsM[ferry.toIdx]!;
  const landingDistanceM = getDistanceM(vehicle, toPoint(line.polyline[ferry.toIdx]!));
  // Progress is never nearer to the landing than the car has been, so a car that has been at the
  // landing and is now far from it has left by another road.
  const hasLanded = endOffsetM - tracking.offsetM <= FERRY_LANDING_DISTANCE_M;
  if (hasLanded && landingDistanceM > MIN_FERRY_CORRIDOR_M) return undefined;

  const { offsetM, distanceM } = projectOntoPolyline(line, vehicle, tracking.offsetM, endOffsetM);
  const crossingLengthM = endOffsetM - line.offsetsM[ferry.fromIdx]!;
  if (distanceM > Math.max(MIN_FERRY_CORRIDOR_M, crossingLengthM / 2)) return undefined;
  return Math.max(tracking.offsetM, Math.min(offsetM, endOffsetM - landingDistanceM));
}

/** Searches past the next stop only when no new route can lead back to that stop. */
function locateVehicle(drive: Drive, vehicle: VehiclePosition, maxDistanceM: number) {
  const { startOffsetM, endOffsetM } = getCurrentLeg(drive);
  return locateOnRoute(drive.path.line, toDirectedPoint(vehicle), {
    lastOffsetM: drive.tracking.offsetM,
    maxDistanceM,
    fromOffsetM: startOffsetM,
    toOffsetM: drive.hasRerouteFailed ? undefined : endOffsetM,
  })?.offsetM;
}

/** Returns the tracking after a trusted fix. */
export function trackVehicle(state: DriveState, vehicle: VehiclePosition): RouteTracking {
  const { drive, timeMs, positioning } = state;
  const { tracking } = drive;

  if (drive.phase === 'guiding') {
    const isOffsetUncertain = tracking.status === 'estimated' || tracking.status === 'unknown';
    const offsetM = isOffsetUncertain
      ? locateVehicle(drive, vehicle, OFF_ROUTE_DISTANCE_M)
      : matchNearLastOffset(state, vehicle);
    if (offsetM !== undefined) return { offsetM, status: 'matched', updatedAtMs: timeMs };
  }

  const rejoinOffsetM = isVehicleMoving(vehicle)
    ? locateVehicle(drive, vehicle, REJOIN_DISTANCE_M)
    : undefined;
  const rejoinFixCount = rejoinOffsetM === undefined ? 0 : (tracking.rejoinFixCount ?? 0) + 1;
  if (rejoinOffsetM !== undefined && rejoinFixCount >= REJOIN_FIX_COUNT) {
    return { offsetM: rejoinOffsetM, status: 'matched', updatedAtMs: timeMs };
  }

  const ferryOffsetM = drive.phase === 'guiding' ? matchOnFerry(drive, vehicle) : undefined;
  if (ferryOffsetM !== undefined) {
    return { offsetM: ferryOffsetM, status: 'matched', updatedAtMs: timeMs, rejoinFixCount };
  }

  const isOffRouteTimed =
    drive.phase === 'rerouting' ||
    (vehicle.speedKmh > OFF_ROUTE_MIN_SPEED_KMH && !positioning.isSignalWeak);
  return {
    offsetM: tracking.offsetM,
    status: 'unmatched',
    updatedAtMs: timeMs,
    offRouteSinceMs: isOffRouteTimed ? (tracking.offRouteSinceMs ?? timeMs) : undefined,
    rejoinFixCount,
  };
}
