import {
  getBearingDeg,
  getPositionAtOffset,
  getTurnAngleDeg,
  type MeasuredPolyline,
} from '@virage/geo';

/** Roads bend into a junction, so their bearings are taken between these distances from it. */
const NEAR_DISTANCE_M = 15;
export const FAR_DISTANCE_M = 40;

/** Returns the change of direction from the road before a junction to the road after it. */
export function getOverallTurnAngleDeg(
  line: MeasuredPolyline,
  entryOffsetM: number,
  exitOffsetM: number,
): number {
  const getChordBearingDeg = (fromOffsetM: number, toOffsetM: number) =>
    getBearingDeg(
      getPositionAtOffset(line, Math.min(fromOffsetM, line.lengthM - 1)).point,
      getPositionAtOffset(line, Math.max(toOffsetM, 1)).point,
    );
  return Math.round(
    getTurnAngleDeg(
      getChordBearingDeg(entryOffsetM - FAR_DISTANCE_M, entryOffsetM - NEAR_DISTANCE_M),
      getChordBearingDeg(exitOffsetM + NEAR_DISTANCE_M, exitOffsetM + FAR_DISTANCE_M),
    ),
  );
}
