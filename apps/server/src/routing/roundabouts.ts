import { sumBy } from 'es-toolkit';

import type { GraphEdge } from '../road-graph/tiles/graph-edge.ts';
import type { PathManeuver } from '../road-graph/valhalla/route-response.ts';
import { MAX_STRAIGHT_ANGLE_DEG } from './junction-choice.ts';
import { isArrival, listSideBranches, type PathJunctions } from './junctions.ts';
import { getOverallTurnAngleDeg } from './turn-angle.ts';

function isPropertyAccess({ use }: GraphEdge): boolean {
  return use === 'driveway' || use === 'parking_aisle';
}

/**
 * Returns a roundabout's manoeuvres with its overall angle and the exit number that a driver counts,
 * or none for a bend. `exit` is the manoeuvre after `reportedEntry`.
 */
export function correctRoundabout(
  junctions: PathJunctions,
  reportedEntry: PathManeuver,
  exit: PathManeuver,
): PathManeuver[] {
  // The stop or destination is on the ring, so there is neither an exit nor a direction to name.
  if (isArrival(exit)) {
    return [{ ...reportedEntry, roundaboutExitNumber: undefined, turnAngleDeg: 0 }, exit];
  }

  const { line } = junctions.path;
  const entryOffsetM = line.offsetsM[reportedEntry.polylineIndex]!;
  const exitOffsetM = line.offsetsM[exit.polylineIndex]!;
  const turnAngleDeg = getOverallTurnAngleDeg(line, entryOffsetM, exitOffsetM);
  const entry = { ...reportedEntry, turnAngleDeg };
  const ringJunctions = junctions.listJunctions(entryOffsetM, exitOffsetM + 1);
  // An arc without any branch, not even the rest of its ring, is either a mistagged bend or an
  // incompletely mapped roundabout, so its exit count is unreliable.
  if (ringJunctions.length === 0 || !entry.roundaboutExitNumber) {
    const isStraight = Math.abs(turnAngleDeg) <= MAX_STRAIGHT_ANGLE_DEG;
    return isStraight ? [] : [{ ...entry, roundaboutExitNumber: undefined }, exit];
  }

  // Valhalla counts driveways as exits, which only a driver who is looking for one does.
  if (isPropertyAccess(ringJunctions.at(-1)!.exit.edge)) return [entry, exit];
  const accessCount = sumBy(
    ringJunctions.filter(({ offsetM }) => offsetM > entryOffsetM && offsetM < exitOffsetM),
    (junction) =>
      listSideBranches(junction, 'right').filter(({ edge }) => isPropertyAccess(edge)).length,
  );
  const roundaboutExitNumber = Math.max(1, entry.roundaboutExitNumber - accessCount);
  return [{ ...entry, roundaboutExitNumber }, exit];
}
