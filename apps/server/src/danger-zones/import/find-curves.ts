import {
  getBearingDeg,
  getPositionAtOffset,
  getTurnAngleDeg,
  measurePolyline,
  RADIANS_PER_DEGREE,
  toPoint,
} from '@virage/geo';

import type { MapWay } from '../../map-import/map-importer.ts';
import { parseSpeedLimit } from '../../road-graph/details/speed-limits.ts';
import type { Hazard } from '../hazard.ts';

/** The speed assumed where no limit is tagged. On other roads and on ramps, drivers expect bends. */
const APPROACH_SPEEDS_KMH = new Map<string | undefined, number>([
  ['motorway', 110],
  ['trunk', 90],
  ['primary', 90],
  ['secondary', 80],
  ['tertiary', 70],
]);

/** Curvature is measured between chords of this length, which evens out how densely a road is drawn. */
const CHORD_LENGTH_M = 40;
const MAX_LATERAL_ACCELERATION_MPS2 = 3;
const MIN_SPEED_REDUCTION_KMH = 30;
const MIN_ADVISED_SPEED_KMH = 30;

/** Returns the points of the bends for which traffic must slow down by 30 km/h or more. */
export function findCurves({ tags, nodeIds, coordinates }: MapWay): Hazard[] {
  const classSpeedKmh = APPROACH_SPEEDS_KMH.get(tags.highway);
  if (!classSpeedKmh || tags.junction) return [];
  const approachSpeedKmh = parseSpeedLimit(tags)?.speedLimitKmh ?? classSpeedKmh;
  const signedAdviceKmh = Number(tags['maxspeed:advisory']);
  const line = measurePolyline(coordinates);
  const hazards: Hazard[] = [];

  for (let index = 1; index < coordinates.length - 1; index++) {
    const point = toPoint(coordinates[index]!);
    const before = getPositionAtOffset(line, line.offsetsM[index]! - CHORD_LENGTH_M).point;
    const after = getPositionAtOffset(line, line.offsetsM[index]! + CHORD_LENGTH_M).point;
    const turnDeg = getTurnAngleDeg(getBearingDeg(before, point), getBearingDeg(point, after));
    const radiusM = CHORD_LENGTH_M / Math.abs(turnDeg * RADIANS_PER_DEGREE);
    const safeSpeedKmh = Math.max(
      MIN_ADVISED_SPEED_KMH,
      3.6 * Math.sqrt(MAX_LATERAL_ACCELERATION_MPS2 * radiusM),
    );
    if (safeSpeedKmh > approachSpeedKmh - MIN_SPEED_REDUCTION_KMH) continue;
    const advisedSpeedKmh =
      Math.ceil((signedAdviceKmh > 0 ? signedAdviceKmh : safeSpeedKmh) / 10) * 10;
    hazards.push({ id: `curve-n${nodeIds[index]}`, kind: 'curve', ...point, advisedSpeedKmh });
  }
  return hazards;
}
