import { OFF_ROUTE_DISTANCE_M, OFF_ROUTE_MIN_SPEED_KMH } from '@virage/contracts';
import { getDistanceM, projectOntoPolyline, toPoint } from '@virage/geo';

import type { Drive, DriveState, RouteTracking } from '../guidance-state.ts';
import type { PositionFix } from '../position-fix.ts';
import { MAX_LOCAL_JUMP_M, MAX_PLAUSIBLE_SPEED_MPS } from '../positioning/position-jump.ts';
import {
  getLastTrustedFix,
  getWeakFixErrorM,
  isVehicleMoving,
  type Positioning,
  type VehiclePosition,
} from '../positioning/positioning.ts';
import { findRange } from '../route/measured-route.ts';
import { type DirectedPoint, locateOnRoute, matchFixToRoute } from '../route/route-matching.ts';
import { getCurrentLeg } from './current-leg.ts';
import { isTurnAroundPending } from './turn-around.ts';

/** At a standstill, a match that is ahead by less than this is noise and not progress. */
const STANDSTILL_TOLERANCE_M = 45;

const WRONG_WAY_HEADING_ERROR_DEG = 120;
const WRONG_WAY_DISTANCE_M = 25;

/** Narrower than the off-route distance, so that a parallel street does not alternate the phases. */
const REJOIN_DISTANCE_M = 25;

/** Three fixes at the usual rate, or two sparse ones. */
const REJOIN_DURATION_MS = 1500;

/** The first fix after a tunnel can be this much further from the road than its accuracy says. */
const REACQUISITION_ERROR_M = 150;

const FERRY_BOARDING_DISTANCE_M = 100;
const FERRY_LANDING_DISTANCE_M = 150;
const MIN_FERRY_CORRIDOR_M = 450;

/** No car ferry is faster, so the car has landed somewhere else. */
const MAX_FERRY_SPEED_KMH = 75;

/** The heading of a standing car is an old one, and must not influence a match. */
export function toDirectedPoint(vehicle: VehiclePosition): DirectedPoint {
  return isVehicleMoving(vehicle) ? vehicle : { lat: vehicle.lat, lng: vehicle.lng };
}

/** A third of all fixes lie outside their reported accuracy, and hardly any outside twice that. */
function getMatchRadiusM(positioning: Positioning): number {
  return Math.max(OFF_ROUTE_DISTANCE_M, 2 * getWeakFixErrorM(positioning));
}

function getMaxDrivenDistanceM(sinceMs: number, timeMs: number): number {
  return (MAX_PLAUSIBLE_SPEED_MPS * Math.max(0, timeMs - sinceMs)) / 1000;
}

/** True if `fix` is on a part of the route that the car can have reached since it was last on it. */
export function isOnReachableRoute({ drive, timeMs }: DriveState, fix: PositionFix): boolean {
  const { offsetM, offRouteSinceMs, unknownSinceMs, updatedAtMs } = drive.tracking;
  const matchedAtMs = offRouteSinceMs ?? unknownSinceMs ?? updatedAtMs;
  const rangeM = MAX_LOCAL_JUMP_M + getMaxDrivenDistanceM(matchedAtMs, timeMs);
  const point = { lat: fix.lat, lng: fix.lng };
  const match = locateOnRoute(drive.path.line, point, {
    lastOffsetM: offsetM,
    maxDistanceM: REACQUISITION_ERROR_M + (fix.accuracyM ?? 0),
    fromOffsetM: offsetM - MAX_LOCAL_JUMP_M,
    toOffsetM: offsetM + rangeM,
  });
  return match !== undefined;
}

function matchNearLastOffset(state: DriveState, vehicle: VehiclePosition): number | undefined {
  const { path, tracking } = state.drive;
  const { movedDistanceM, isSignalWeak } = state.positioning;
  const offsetErrorM = getWeakFixErrorM(state.positioning);
  const match = matchFixToRoute(path.line, toDirectedPoint(vehicle), {
    lastOffsetM: tracking.offsetM,
    movedDistanceM,
    maxDistanceM: getMatchRadiusM(state.positioning),
    offsetErrorM,
  });
  if (!match) return undefined;

  const advanceM = match.offsetM - tracking.offsetM;
  if (isSignalWeak) {
    // Progress cannot be taken back, so it outruns the car's speed only to stay within the accuracy.
    const limitedAdvanceM = Math.min(advanceM, 1.5 * movedDistanceM);
    return tracking.offsetM + Math.max(0, limitedAdvanceM, advanceM - offsetErrorM);
  }
  const isReversed = match.headingErrorDeg > WRONG_WAY_HEADING_ERROR_DEG;
  if (isReversed && advanceM < -WRONG_WAY_DISTANCE_M) return undefined;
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

/**
 * Searches the current leg first. The car is taken to be past the next stop only if it can have
 * driven there during a gap in the fixes, or if no new route can lead back to that stop.
 */
function locateVehicle(
  { drive, timeMs }: DriveState,
  vehicle: VehiclePosition,
  maxDistanceM: number,
) {
  const { offsetM: lastOffsetM, unknownSinceMs = timeMs } = drive.tracking;
  const { startOffsetM, endOffsetM } = getCurrentLeg(drive);
  const locateBetween = (fromOffsetM: number, toOffsetM: number) =>
    locateOnRoute(drive.path.line, toDirectedPoint(vehicle), {
      lastOffsetM,
      maxDistanceM,
      fromOffsetM,
      toOffsetM,
    })?.offsetM;
  const rangeM = drive.hasRerouteFailed ? Infinity : getMaxDrivenDistanceM(unknownSinceMs, timeMs);
  return locateBetween(startOffsetM, endOffsetM) ?? locateBetween(endOffsetM, lastOffsetM + rangeM);
}

/** True if the car would be at `offsetM` had it stayed on the route while its fixes left it. */
function continuesProgress({ drive, timeMs }: DriveState, offsetM: number): boolean {
  const { offsetM: lastOffsetM, offRouteSinceMs } = drive.tracking;
  if (drive.phase !== 'guiding' || offRouteSinceMs === undefined) return false;
  return (
    offsetM > lastOffsetM && offsetM - lastOffsetM <= getMaxDrivenDistanceM(offRouteSinceMs, timeMs)
  );
}

/** Matches `position` beyond the window of the last match, which the car leaves while its fixes drift. */
function matchAfterDrift(state: DriveState, position: VehiclePosition): number | undefined {
  if (!state.drive.hasJoinedRoute || state.drive.tracking.offRouteSinceMs === undefined) {
    return undefined;
  }
  const offsetM = locateVehicle(state, position, OFF_ROUTE_DISTANCE_M);
  return offsetM !== undefined && continuesProgress(state, offsetM) ? offsetM : undefined;
}

/** True if the last fix, as reported, is back on the route. The filtered position follows it late. */
export function isReportedPositionOnRoute(state: DriveState): boolean {
  const { lat, lng } = getLastTrustedFix(state.positioning)!;
  return matchAfterDrift(state, { ...state.positioning.vehicle!, lat, lng }) !== undefined;
}

/** Returns the tracking after a trusted fix. */
export function trackVehicle(state: DriveState, vehicle: VehiclePosition): RouteTracking {
  const { drive, timeMs, positioning } = state;
  const { tracking } = drive;
  const radiusM = getMatchRadiusM(positioning);

  if (drive.phase === 'guiding' && !isTurnAroundPending(drive, vehicle)) {
    const isOffsetUncertain = tracking.status === 'estimated' || tracking.status === 'unknown';
    const offsetM = isOffsetUncertain
      ? locateVehicle(state, vehicle, radiusM)
      : (matchNearLastOffset(state, vehicle) ?? matchAfterDrift(state, vehicle));
    if (offsetM !== undefined) return { offsetM, status: 'matched', updatedAtMs: timeMs };
  }

  // A car that is known to have left the route is not brought back by the width of a weak fix.
  const rejoinDistanceM =
    positioning.isSignalWeak && drive.phase === 'guiding' ? radiusM : REJOIN_DISTANCE_M;
  const rejoinOffsetM = isVehicleMoving(vehicle)
    ? locateVehicle(state, vehicle, rejoinDistanceM)
    : undefined;
  const rejoinSinceMs =
    rejoinOffsetM === undefined ? undefined : (tracking.rejoinSinceMs ?? timeMs);
  if (
    rejoinOffsetM !== undefined &&
    (timeMs - rejoinSinceMs! >= REJOIN_DURATION_MS || continuesProgress(state, rejoinOffsetM))
  ) {
    return { offsetM: rejoinOffsetM, status: 'matched', updatedAtMs: timeMs };
  }

  const ferryOffsetM = drive.phase === 'guiding' ? matchOnFerry(drive, vehicle) : undefined;
  if (ferryOffsetM !== undefined) {
    return { offsetM: ferryOffsetM, status: 'matched', updatedAtMs: timeMs, rejoinSinceMs };
  }

  const isOffRouteTimed =
    drive.phase === 'rerouting' ||
    (vehicle.speedKmh > OFF_ROUTE_MIN_SPEED_KMH && !positioning.isSignalWeak);
  return {
    offsetM: tracking.offsetM,
    status: 'unmatched',
    updatedAtMs: timeMs,
    offRouteSinceMs: isOffRouteTimed ? (tracking.offRouteSinceMs ?? timeMs) : undefined,
    rejoinSinceMs,
  };
}
