import type { Polyline, Route } from '@virage/contracts';
import {
  getPositionAtOffset,
  measurePolyline,
  movePoint,
  projectOntoPolyline,
  slicePolyline,
  toCoordinate,
  toPoint,
} from '@virage/geo';
import type { RoutingApi } from '@virage/mobile/src/ports/routing-api.ts';

const APPROACH_DISTANCE_M = 25;
const WRONG_ROAD_DISTANCE_M = 300;
const MIN_DEVIATION_M = 120;

/** Returns a path that follows `route` from `offsetM`, and leaves it by a real road at its next turn. */
export async function planMissedTurn(
  route: Route,
  offsetM: number,
  routingApi: RoutingApi,
): Promise<Polyline | undefined> {
  const line = measurePolyline(route.polyline);
  const turn = route.steps.find(
    ({ maneuver, polylineIndex }) =>
      /left|right/.test(maneuver) && line.offsetsM[polylineIndex]! > offsetM + APPROACH_DISTANCE_M,
  );
  if (!turn) return undefined;

  const approach = getPositionAtOffset(
    line,
    line.offsetsM[turn.polylineIndex]! - APPROACH_DISTANCE_M,
  );
  const approachPath = slicePolyline(line, offsetM, approach.offsetM);
  const getWrongTarget = (turnAngleDeg: number) =>
    movePoint(turn, approach.bearingDeg + turnAngleDeg, WRONG_ROAD_DISTANCE_M);

  for (const turnAngleDeg of [0, -turn.turnAngleDeg]) {
    const [wrongRoute] = await routingApi
      .findRoutes({
        origin: { ...approach.point, heading: approach.bearingDeg },
        destination: getWrongTarget(turnAngleDeg),
        maxRouteCount: 1,
      })
      .catch(() => []);
    if (
      wrongRoute &&
      projectOntoPolyline(line, toPoint(wrongRoute.polyline.at(-1)!)).distanceM > MIN_DEVIATION_M
    ) {
      return [...approachPath, ...wrongRoute.polyline.slice(1)];
    }
  }
  return [...approachPath, toCoordinate(getWrongTarget(0))];
}
