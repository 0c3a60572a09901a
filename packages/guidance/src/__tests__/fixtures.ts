import { getPositionAtOffset, measurePolyline, movePoint } from '@virage/geo';

import { GuidanceReplay } from '../../../../dev/drive-simulator/guidance-replay.ts';
import {
  createSyntheticRoute,
  POINT_SPACING_M,
} from '../../../../dev/drive-simulator/synthetic-route.ts';

export { createSyntheticRoute };

/** East for 1 km, south for 1 km, east for 600 m. */
export const TOWN_LEGS = [
  { road: { name: 'First Street' }, distanceM: 1000 },
  { maneuver: 'right', road: { name: 'Second Street' }, distanceM: 1000 },
  { maneuver: 'left', road: { name: 'Third Street' }, distanceM: 600 },
];
export const TOWN_ROUTE = createSyntheticRoute(TOWN_LEGS);
export const ARRIVAL_TEXT = 'You have arrived. Your destination is on your right';

/** A motorway with an exit after 5 km. */
export const MOTORWAY_ROUTE = createSyntheticRoute(
  [
    { distanceM: 5000, isMotorway: true },
    { maneuver: 'exit_right', exitNumber: '7', distanceM: 3000 },
  ],
  { speedKmh: 110 },
);
export const EXIT_TEXT = 'Take exit 7 on the right';

export function startDrive(route = TOWN_ROUTE, { conditions = {}, trip, alternatives } = {}) {
  const replay = new GuidanceReplay();
  replay.sendEvent({ type: 'conditions_changed', conditions });
  return replay.startDrive(route, trip, alternatives);
}

export function getPoint(route, offsetM) {
  return getPositionAtOffset(measurePolyline(route.polyline), offsetM).point;
}

export function createRange(fromOffsetM, toOffsetM) {
  return { fromIdx: fromOffsetM / POINT_SPACING_M, toIdx: toOffsetM / POINT_SPACING_M };
}

/** Returns a `changeFix` function that displaces every fix. */
export function displaceFixes(bearingDeg, distanceM, fields = {}) {
  return (fix) => ({ ...fix, ...movePoint(fix, bearingDeg, distanceM), ...fields });
}

/** Drives in a straight line from the last trusted position, whatever the route does. */
export function driveStraight(replay, { headingDeg, durationS, speedKmh = 50, from }) {
  const start = from ?? replay.state.positioning.vehicle;
  for (let second = 1; second <= durationS; second++) {
    const point = movePoint(start, headingDeg, (second * speedKmh) / 3.6);
    replay.sendFix({ ...point, headingDeg, speedKmh, accuracyM: 5 });
  }
}

/** Drives past the first turn of `TOWN_ROUTE` until guidance reroutes. */
export function missFirstTurn(replay) {
  replay.driveRoute({ toOffsetM: 1000, speedKmh: 50 });
  driveStraight(replay, { headingDeg: 90, durationS: 9 });
  return replay;
}

/** Returns a route from the car's position: east for 500 m, then south for 500 m. */
export function createRouteFromVehicle(replay, options = {}) {
  return createSyntheticRoute(
    [{ distanceM: 500 }, { maneuver: 'right', road: { name: 'New Street' }, distanceM: 500 }],
    { origin: replay.view.status.vehicle, firstEdgeId: 1000, ...options },
  );
}

export function createIncident(route, offsetM, fields = {}) {
  const edgeIndex = route.edges.endIndexes.findIndex((index) => index * POINT_SPACING_M > offsetM);
  return {
    ...getPoint(route, offsetM),
    id: `incident-${offsetM}`,
    type: 'construction',
    heading: 90,
    authorId: 'author',
    createdAt: '2026-06-15T10:00:00Z',
    expiresAt: '2026-06-15T12:00:00Z',
    confirmations: 0,
    dismissals: 0,
    status: 'active',
    edge: { datasetId: route.edges.datasetId, id: route.edges.ids[edgeIndex] },
    offsetM,
    ...fields,
  };
}

export function createZone(offsetM, fields = {}) {
  return {
    id: `zone-${offsetM}`,
    lat: 0,
    lng: 0,
    kind: 'school',
    radiusM: 150,
    speedLimitKmh: 40,
    speedLimitSource: 'posted',
    isKindConcealed: false,
    offsetM,
    ...fields,
  };
}

export function getAnnouncements(replay, kind) {
  return replay.getEffects('speak').filter(({ announcement }) => announcement.kind === kind);
}
