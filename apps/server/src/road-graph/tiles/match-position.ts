import type { Point } from '@virage/contracts';
import {
  getPositionOnSegment,
  getTurnAngleDeg,
  measurePolyline,
  projectOntoSegment,
} from '@virage/geo';
import { minBy } from 'es-toolkit';

import { type EdgeProjection, findEdgesNear } from './find-edges-near.ts';
import { getRoadClassRank, type GraphEdge } from './graph-edge.ts';
import type { GraphReader } from './graph-reader.ts';

export const MATCH_RADIUS_M = 40;
const MAX_HEADING_ERROR_DEG = 60;
const PENALTY_M_PER_DEG = 0.3;
/** GPS error often puts a car on a main road nearer to the service road beside it. */
const PENALTY_M_PER_CLASS_RANK = 0.7;
/** At a junction, the edge that the car enters is preferred to the one that it leaves. */
const EDGE_END_PENALTY_M = 2;

interface DirectedPosition extends Point {
  heading: number;
}

function getHeadingErrorDeg({ heading }: DirectedPosition, bearingDeg: number): number {
  return Math.abs(getTurnAngleDeg(heading, bearingDeg));
}

/** Returns the nearby edges that run roughly in the direction of `position.heading`, nearest first. */
export function findAlignedEdges(
  reader: GraphReader,
  position: DirectedPosition,
): EdgeProjection[] {
  return findEdgesNear(reader, position, MATCH_RADIUS_M)
    .flatMap(({ edge }) => projectOntoAlignedSegment(reader, edge, position) ?? [])
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** At a sharp bend, the segment that a car is on need not be the edge's nearest one. */
function projectOntoAlignedSegment(
  reader: GraphReader,
  edge: GraphEdge,
  position: DirectedPosition,
): EdgeProjection | undefined {
  const line = measurePolyline(reader.getShape(edge));
  let nearest: EdgeProjection | undefined;
  for (let index = 0; index < line.polyline.length - 1; index++) {
    if (line.offsetsM[index] === line.offsetsM[index + 1]) continue;
    const { fraction, distanceM } = projectOntoSegment(
      position,
      line.polyline[index]!,
      line.polyline[index + 1]!,
    );
    if (distanceM > (nearest?.distanceM ?? MATCH_RADIUS_M)) continue;
    const { point, offsetM, bearingDeg } = getPositionOnSegment(line, index, fraction);
    if (getHeadingErrorDeg(position, bearingDeg) > MAX_HEADING_ERROR_DEG) continue;
    nearest = { edge, point, offsetM, fraction: offsetM / line.lengthM, bearingDeg, distanceM };
  }
  return nearest;
}

/** Returns the directed edge that a car at `position` most likely drives on. */
export function matchPosition(
  reader: GraphReader,
  position: DirectedPosition,
): EdgeProjection | undefined {
  return minBy(
    findAlignedEdges(reader, position),
    (projection) =>
      projection.distanceM +
      getHeadingErrorDeg(position, projection.bearingDeg) * PENALTY_M_PER_DEG +
      getRoadClassRank(projection.edge) * PENALTY_M_PER_CLASS_RANK +
      (projection.edge.lengthM - projection.offsetM < 1 ? EDGE_END_PENALTY_M : 0),
  );
}
