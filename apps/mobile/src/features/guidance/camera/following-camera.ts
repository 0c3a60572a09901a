import type { Point } from '@virage/contracts';
import {
  getBearingDeg,
  getDistanceM,
  getPositionAtOffset,
  getTurnAngleDeg,
  interpolatePoint,
  type MeasuredPolyline,
  movePoint,
  normalizeBearingDeg,
} from '@virage/geo';
import { KMH_PER_MPS, type VehiclePosition } from '@virage/guidance';

import type { MapCamera } from '../../../ports/map.ts';

/** The time between two fixes, and so the duration of one camera movement. */
export const FIX_INTERVAL_MS = 1000;

const PITCH_DEG = 40;
const SLOW = { speedKmh: 30, zoom: 17.8 };
const FAST = { speedKmh: 110, zoom: 15.6 };
/** Within this time of a manoeuvre, the map is at least this large. */
const MANEUVER_APPROACH = { durationS: 15, minZoom: 16.8 };
/** Keeps the map from pulsing with every change of speed. */
const MAX_ZOOM_STEP = 0.25;
/** A car further than this from its position on the route is drawn where it is. */
const ON_ROUTE_TOLERANCE_M = 3;
/** A larger movement is a relocation, which is not animated. */
const MAX_ANIMATED_DISTANCE_M = 300;

interface RoutePosition {
  line: MeasuredPolyline;
  offsetM: number;
  distanceToStepM: number;
}

function getZoom(speedKmh: number, distanceToStepM = Infinity): number {
  const fraction = (speedKmh - SLOW.speedKmh) / (FAST.speedKmh - SLOW.speedKmh);
  const zoom = SLOW.zoom + (FAST.zoom - SLOW.zoom) * Math.min(1, Math.max(0, fraction));
  const isManeuverNear = distanceToStepM < (speedKmh / KMH_PER_MPS) * MANEUVER_APPROACH.durationS;
  return isManeuverNear ? Math.max(zoom, MANEUVER_APPROACH.minZoom) : zoom;
}

/**
 * Returns the camera for where the car will be at the next fix. Moving toward the last fix instead
 * would draw the car one second late, which is 30 m at 110 km/h.
 */
export function getFollowingCamera(
  vehicle: VehiclePosition,
  routePosition?: RoutePosition,
): MapCamera {
  const leadDistanceM = (vehicle.speedKmh / KMH_PER_MPS) * (FIX_INTERVAL_MS / 1000);
  const zoom = getZoom(vehicle.speedKmh, routePosition?.distanceToStepM);
  const createCamera = (center: Point, headingDeg = vehicle.headingDeg ?? 0): MapCamera => ({
    center,
    zoom,
    headingDeg,
    pitchDeg: PITCH_DEG,
  });

  if (routePosition) {
    const { line, offsetM } = routePosition;
    const current = getPositionAtOffset(line, offsetM);
    if (getDistanceM(vehicle, current.point) <= ON_ROUTE_TOLERANCE_M) {
      const { point } = getPositionAtOffset(line, offsetM + leadDistanceM);
      const chordEnd = getPositionAtOffset(line, offsetM + 2 * leadDistanceM).point;
      return getDistanceM(current.point, chordEnd) > ON_ROUTE_TOLERANCE_M
        ? createCamera(point, getBearingDeg(current.point, chordEnd))
        : createCamera(point, vehicle.headingDeg ?? current.bearingDeg);
    }
  }
  const { headingDeg } = vehicle;
  return createCamera(
    movePoint(vehicle, headingDeg ?? 0, headingDeg === undefined ? 0 : leadDistanceM),
  );
}

/** Returns the camera at `fraction` of one movement toward `target`, turning the shorter way. */
export function interpolateCamera(
  start: MapCamera,
  target: MapCamera,
  fraction: number,
): MapCamera {
  if (getDistanceM(start.center, target.center) > MAX_ANIMATED_DISTANCE_M) return target;
  const zoomStep = Math.min(MAX_ZOOM_STEP, Math.max(-MAX_ZOOM_STEP, target.zoom - start.zoom));
  const turnDeg = getTurnAngleDeg(start.headingDeg, target.headingDeg);
  return {
    center: interpolatePoint(start.center, target.center, fraction),
    zoom: start.zoom + zoomStep * fraction,
    headingDeg: normalizeBearingDeg(start.headingDeg + turnDeg * fraction),
    pitchDeg: target.pitchDeg,
  };
}
