import type { ManeuverType, Route } from '@virage/contracts';
import { measurePolyline, toCoordinate, toPoint } from '@virage/geo';
import { formatInstruction } from '@virage/i18n';
import type { RoutingApi } from '@virage/mobile/src/ports/routing-api.ts';

import { getPlanPoint, type PlanPosition, SAMPLE_LOCATIONS } from '../../sample-map/town-plan.ts';

const SPEED_M_PER_S = 10;
const POINTS_PER_STEP = 20;

type StepRow = [maneuver: ManeuverType, position: PlanPosition, roadName: string];

function createRoute(id: string, kind: Route['kind'], rows: StepRow[]): Route {
  const polyline = rows.flatMap(([, [x, y]], index) => {
    const [nextX, nextY] = rows[index + 1]?.[1] ?? [x, y];
    return Array.from(
      { length: index + 1 < rows.length ? POINTS_PER_STEP : 1 },
      (_, pointIndex) => {
        const fraction = pointIndex / POINTS_PER_STEP;
        return toCoordinate(getPlanPoint([x + (nextX - x) * fraction, y + (nextY - y) * fraction]));
      },
    );
  });
  const { offsetsM, lengthM } = measurePolyline(polyline);
  const wholeRoute = { fromIdx: 0, toIdx: polyline.length - 1 };
  const durationS = Math.round(lengthM / SPEED_M_PER_S);
  const steps = rows.map(([maneuver, , name], index) => {
    const polylineIndex = index * POINTS_PER_STEP;
    const distanceM = Math.round(
      (offsetsM[polylineIndex + POINTS_PER_STEP] ?? lengthM) - offsetsM[polylineIndex]!,
    );
    const step = {
      ...toPoint(polyline[polylineIndex]!),
      maneuver,
      polylineIndex,
      distanceM,
      durationS: Math.round(distanceM / SPEED_M_PER_S),
      road: { name },
      turnAngleDeg: maneuver === 'left' ? -90 : maneuver === 'right' ? 90 : 0,
      isMotorway: false,
    };
    return { ...step, instruction: formatInstruction(step, 'en') };
  });
  return {
    id,
    kind,
    polyline,
    steps,
    durationS,
    distanceM: Math.round(lengthM),
    edges: {
      datasetId: 'fake',
      ids: [0],
      endIndexes: [wholeRoute.toIdx],
      durationsS: [durationS],
      freeFlowDurationsS: [durationS],
    },
    trafficSegments: [{ ...wholeRoute, level: 'free' }],
    speedLimits: [{ ...wholeRoute, speedLimitKmh: 50, source: 'posted' }],
    hasLiveTraffic: false,
    hasToll: false,
    hasUnpaved: false,
    incidentIds: [],
    incidents: [],
    dangerZones: [],
    tunnels: [],
    ferries: [],
    borderCrossings: [],
    mainRoad: steps[1]!.road,
    destination: SAMPLE_LOCATIONS.pharmacy,
    arrivalSide: 'ahead',
  };
}

const DEPARTURE: StepRow = ['depart', [0, -720], 'Avenue du Berry'];
const ARRIVAL: StepRow = ['arrive', [287, 420], 'Boulevard de la Liberté'];

const ROUTES = [
  createRoute('fake-main', 'trip', [
    DEPARTURE,
    ['right', [0, 420], 'Boulevard de la Liberté'],
    ARRIVAL,
  ]),
  createRoute('fake-alternative', 'trip', [
    DEPARTURE,
    ['right', [0, -60], 'Quai des Lavandières'],
    ['left', [400, -60], 'Pont Saint-Martin'],
    ['left', [400, 420], 'Boulevard de la Liberté'],
    ARRIVAL,
  ]),
];

const PARKING_LOOP = createRoute('fake-loop', 'parking_loop', [
  ['depart', [287, 420], 'Boulevard de la Liberté'],
  ['left', [400, 420], 'Rue Saint-Martin'],
  ['left', [400, 600], 'Rue des Remparts'],
  ['left', [200, 600], 'Rue Victor Hugo'],
  ['left', [200, 420], 'Boulevard de la Liberté'],
  ARRIVAL,
]);

/** Answers every request with the same routes, from the preview's start to the sample town's pharmacy. */
export const fakeRoutingApi: RoutingApi = {
  findRoutes: () => Promise.resolve(ROUTES),
  refreshRoute: () => Promise.resolve({}),
  findParkingLoop: () => Promise.resolve(PARKING_LOOP),
  getRoadAhead: () => Promise.resolve(null),
};
