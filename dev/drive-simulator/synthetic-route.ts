import type { ManeuverType, Point, Route, Step } from '@virage/contracts';
import { movePoint, toCoordinate } from '@virage/geo';
import { KMH_PER_MPS } from '@virage/guidance';

/** In Rennes. */
const SYNTHETIC_ORIGIN: Point = { lat: 48.11, lng: -1.68 };

/** Point `i` of a route whose legs are multiples of this length is at `i` times this offset. */
export const POINT_SPACING_M = 25;
const POINTS_PER_EDGE = 8;

const TURN_ANGLES_DEG: Partial<Record<ManeuverType, number>> = {
  left: -90,
  right: 90,
  uturn: -90,
  exit_right: 20,
  roundabout: 45,
  roundabout_exit: 45,
};

/** A manoeuvre and the straight stretch after it. Without `maneuver`, the previous step goes on. */
interface SyntheticLeg extends Partial<Step> {
  distanceM: number;
}

interface SyntheticRouteOptions extends Partial<Route> {
  origin?: Point;
  bearingDeg?: number;
  speedKmh?: number;
  firstEdgeId?: number;
  pointSpacingM?: number;
}

/** Builds a route without a map. It starts eastward unless `bearingDeg` is given. */
export function createSyntheticRoute(
  legs: SyntheticLeg[],
  options: SyntheticRouteOptions = {},
): Route {
  const {
    origin,
    bearingDeg: initialBearingDeg,
    speedKmh = 50,
    firstEdgeId = 1,
    pointSpacingM = POINT_SPACING_M,
    ...fields
  } = options;
  const getDurationS = (distanceM: number) => distanceM / (speedKmh / KMH_PER_MPS);
  let point = origin ?? SYNTHETIC_ORIGIN;
  let bearingDeg = initialBearingDeg ?? 90;
  const polyline = [toCoordinate(point)];
  const steps: Step[] = [];
  const endIndexes: number[] = [];
  const durationsS: number[] = [];

  const arrival: SyntheticLeg = { maneuver: 'arrive', arrivalSide: 'right', distanceM: 0 };
  for (const { distanceM, ...leg } of [...legs, arrival]) {
    const maneuver = steps.length === 0 ? 'depart' : leg.maneuver;
    const turnAngleDeg = leg.turnAngleDeg ?? (maneuver && TURN_ANGLES_DEG[maneuver]) ?? 0;
    bearingDeg += turnAngleDeg;
    if (maneuver) {
      steps.push({
        lat: point.lat,
        lng: point.lng,
        instruction: '',
        distanceM: 0,
        durationS: 0,
        polylineIndex: polyline.length - 1,
        road: {},
        isMotorway: false,
        ...leg,
        maneuver,
        turnAngleDeg,
      });
    }
    const step = steps[steps.length - 1]!;
    step.distanceM += distanceM;
    step.durationS = Math.round(getDurationS(step.distanceM));

    for (let index = 0; index * pointSpacingM < distanceM; index++) {
      const segmentLengthM = Math.min(pointSpacingM, distanceM - index * pointSpacingM);
      point = movePoint(point, bearingDeg, segmentLengthM);
      const edgeIndex = endIndexes.length - (index % POINTS_PER_EDGE === 0 ? 0 : 1);
      endIndexes[edgeIndex] = polyline.push(toCoordinate(point)) - 1;
      durationsS[edgeIndex] = (durationsS[edgeIndex] ?? 0) + getDurationS(segmentLengthM);
    }
  }

  const distanceM = legs.reduce((sumM, leg) => sumM + leg.distanceM, 0);
  const ids = endIndexes.map((_endIndex, index) => firstEdgeId + index);
  return {
    id: `route-${firstEdgeId}`,
    kind: 'trip',
    polyline,
    distanceM,
    durationS: Math.round(getDurationS(distanceM)),
    steps,
    edges: { datasetId: 'synthetic', ids, endIndexes, durationsS, freeFlowDurationsS: durationsS },
    trafficSegments: [{ fromIdx: 0, toIdx: polyline.length - 1, level: 'free' }],
    hasLiveTraffic: false,
    incidentIds: [],
    incidents: [],
    dangerZones: [],
    speedLimits: [],
    tunnels: [],
    ferries: [],
    hasToll: false,
    hasUnpaved: false,
    borderCrossings: [],
    mainRoad: {},
    destination: point,
    arrivalSide: 'right',
    ...fields,
  };
}

/** Builds a route of any length that turns right and left in turn, once every 2 km. */
export function createZigzagRoute(distanceKm: number, pointSpacingM = POINT_SPACING_M): Route {
  const legs = Array.from({ length: distanceKm / 2 }, (_item, index): SyntheticLeg => {
    const maneuver = index % 2 === 1 ? 'right' : 'left';
    return { maneuver, road: { name: `Road ${index}` }, distanceM: 2000 };
  });
  return createSyntheticRoute(legs, { bearingDeg: 45, speedKmh: 90, pointSpacingM });
}
