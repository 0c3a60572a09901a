import type { Incident, RoadAhead } from '@virage/contracts';

import type { GuidanceEffect } from './guidance-events.ts';
import type { FreeDrive, GuidanceState } from './guidance-state.ts';
import { isVehicleMoving } from './positioning/positioning.ts';
import { measurePath } from './route/measured-route.ts';
import { mergeIncidents } from './route/route-incidents.ts';
import { locateOnRoute } from './route/route-matching.ts';
import { clearWarnings, updateWarnings } from './warnings/warnings.ts';

/** Faster than anyone walks or jogs with the map open. */
const START_SPEED_KMH = 15;

/** Longer than a red light, so that the screen does not change at every junction. */
const STANDSTILL_TIMEOUT_MS = 120_000;

const MAX_ROAD_DISTANCE_M = 30;
const REQUEST_INTERVAL_MS = 5000;

/** More than the distance of an incident warning, so that the next road arrives in time for one. */
const MIN_ROAD_AHEAD_M = 1200;

/** A road that ends at a junction comes back just as short until the car has passed the junction. */
const MIN_ADVANCE_BETWEEN_REQUESTS_M = 300;

function matchToRoad({ positioning }: GuidanceState, freeDrive: FreeDrive): number | undefined {
  const { vehicle } = positioning;
  if (!freeDrive.path || !vehicle || positioning.isSignalWeak) return undefined;
  if (!isVehicleMoving(vehicle) && freeDrive.offsetM !== undefined) return freeDrive.offsetM;
  return locateOnRoute(freeDrive.path.line, vehicle, {
    lastOffsetM: freeDrive.offsetM ?? 0,
    maxDistanceM: MAX_ROAD_DISTANCE_M,
  })?.offsetM;
}

function requestRoadIfDue(
  { positioning, conditions, timeMs }: GuidanceState,
  freeDrive: FreeDrive,
  effects: GuidanceEffect[],
): FreeDrive {
  const { vehicle } = positioning;
  const { path, offsetM } = freeDrive;
  const isRoadAheadSufficient =
    path &&
    offsetM !== undefined &&
    (path.line.lengthM - offsetM >= MIN_ROAD_AHEAD_M || offsetM < MIN_ADVANCE_BETWEEN_REQUESTS_M);
  if (isRoadAheadSufficient || timeMs < freeDrive.nextRequestAtMs) return freeDrive;
  if (!conditions.isOnline || positioning.isSignalWeak) return freeDrive;
  if (vehicle?.headingDeg === undefined || !isVehicleMoving(vehicle)) return freeDrive;

  const request = { lat: vehicle.lat, lng: vehicle.lng, heading: vehicle.headingDeg };
  effects.push({ type: 'request_road_ahead', request });
  return { ...freeDrive, nextRequestAtMs: timeMs + REQUEST_INTERVAL_MS };
}

function followRoad(
  state: GuidanceState,
  lastFreeDrive: FreeDrive,
  effects: GuidanceEffect[],
): GuidanceState {
  const offsetM = matchToRoad(state, lastFreeDrive);
  const freeDrive = requestRoadIfDue(state, { ...lastFreeDrive, offsetM }, effects);
  return freeDrive.path && offsetM !== undefined
    ? updateWarnings({ ...state, freeDrive }, freeDrive.path, offsetM, effects)
    : clearWarnings({ ...state, freeDrive });
}

/** Ends free driving once it is not allowed, or the car has been parked. */
export function expireFreeDrive(state: GuidanceState): GuidanceState {
  const { freeDrive, conditions, timeMs } = state;
  if (!freeDrive) return state;
  const isParked = timeMs - freeDrive.lastMovedAtMs > STANDSTILL_TIMEOUT_MS;
  if (conditions.isFreeDriveAllowed && !isParked) return state;
  return clearWarnings({ ...state, freeDrive: undefined });
}

/** Starts or continues free driving after a fix. */
export function updateFreeDrive(state: GuidanceState, effects: GuidanceEffect[]): GuidanceState {
  const { freeDrive, timeMs } = state;
  const { vehicle } = state.positioning;
  if (!vehicle || state.drive || !state.conditions.isFreeDriveAllowed) return state;
  if (!freeDrive && vehicle.speedKmh < START_SPEED_KMH) return state;

  const lastMovedAtMs = freeDrive && !isVehicleMoving(vehicle) ? freeDrive.lastMovedAtMs : timeMs;
  return expireFreeDrive(
    followRoad(state, { nextRequestAtMs: timeMs, ...freeDrive, lastMovedAtMs }, effects),
  );
}

export function applyRoadAhead(
  state: GuidanceState,
  roadAhead: RoadAhead,
  effects: GuidanceEffect[],
): GuidanceState {
  if (!state.freeDrive) return state;
  const path = measurePath(roadAhead);
  return followRoad(state, { ...state.freeDrive, path, offsetM: undefined }, effects);
}

export function applyRoadAheadIncidents(
  state: GuidanceState,
  updates: readonly Incident[],
): GuidanceState {
  const { freeDrive } = state;
  if (!freeDrive?.path) return state;
  const { path, offsetM = 0 } = freeDrive;
  const route = { ...path.route, incidents: mergeIncidents(path, updates, offsetM) };
  return { ...state, freeDrive: { ...freeDrive, path: { ...path, route } } };
}
