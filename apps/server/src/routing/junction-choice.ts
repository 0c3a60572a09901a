import type { ManeuverType } from '@virage/contracts';

import type { RoadGraph } from '../road-graph/road-graph.ts';
import { getRoadClassRank, type GraphEdge } from '../road-graph/tiles/graph-edge.ts';
import { type Branch, isSlipRoad, type Junction } from './junctions.ts';

/** A driver follows a bend of up to this angle without being told. */
export const MAX_STRAIGHT_ANGLE_DEG = 25;
/** A branch at a wider angle cannot be mistaken for the road ahead. */
const MAX_FORK_ANGLE_DEG = 50;
export const MIN_FULL_TURN_ANGLE_DEG = 60;
const ANGLE_TOLERANCE_DEG = 10;
/** A driver stays on the bigger road even if it bends by this much more than the lesser one. */
const MAIN_ROAD_ANGLE_MARGIN_DEG = 35;

export function isLesserRoad(branch: GraphEdge, exit: GraphEdge): boolean {
  // Valhalla gives a slip road the class of a road that it connects, which says nothing of its size.
  if (isSlipRoad(exit)) return branch.roadClass === 'service' && !isSlipRoad(branch);
  return isSlipRoad(branch) || getRoadClassRank(branch) > getRoadClassRank(exit);
}

function listForkBranches({ otherBranches }: Junction): Branch[] {
  return otherBranches.filter(({ angleDeg }) => Math.abs(angleDeg) <= MAX_FORK_ANGLE_DEG);
}

/** Returns whether a driver who hears nothing takes the exit, where Valhalla has a manoeuvre. */
export function isExitObvious(
  graph: RoadGraph,
  junction: Junction,
  hasLeavingLane: boolean,
): boolean {
  const { entry, exit, otherBranches } = junction;
  if (otherBranches.length === 0) return true;
  if (Math.abs(exit.angleDeg) > MAX_STRAIGHT_ANGLE_DEG) return false;
  // A missed fork costs most on a motorway, so none is left unannounced there.
  const isForkCritical = entry.roadClass === 'motorway' || hasLeavingLane;
  return listForkBranches(junction).every(
    (branch) =>
      !isForkCritical &&
      Math.abs(exit.angleDeg) <= Math.abs(branch.angleDeg) + ANGLE_TOLERANCE_DEG &&
      isSideRoad(graph, junction, branch),
  );
}

/** Returns whether a driver may well take another branch, where Valhalla has no manoeuvre. */
export function hasMisleadingBranch(graph: RoadGraph, junction: Junction): boolean {
  const { entry, exit } = junction;
  return junction.otherBranches.some((branch) => {
    const marginDeg = isLesserRoad(exit.edge, branch.edge)
      ? MAIN_ROAD_ANGLE_MARGIN_DEG
      : MAX_STRAIGHT_ANGLE_DEG;
    return (
      Math.abs(branch.angleDeg) < Math.abs(exit.angleDeg) + marginDeg &&
      !isSideRoad(graph, junction, branch) &&
      (!branch.edge.isDestinationOnly || exit.edge.isDestinationOnly) &&
      graph.reader.getNextEdges(entry).some(({ id }) => id === branch.edge.id)
    );
  });
}

function isSideRoad(
  { roadDetails }: RoadGraph,
  { entry, exit }: Junction,
  branch: Branch,
): boolean {
  if (isLesserRoad(branch.edge, exit.edge)) return true;
  if (isSlipRoad(exit.edge) || Math.abs(exit.angleDeg) > MAX_STRAIGHT_ANGLE_DEG) return false;
  const isRoundedCorner =
    Math.abs(exit.angleDeg) <= Math.abs(branch.angleDeg) &&
    Math.abs(exit.farAngleDeg) <= MAX_STRAIGHT_ANGLE_DEG &&
    Math.abs(branch.farAngleDeg) >= MIN_FULL_TURN_ANGLE_DEG;
  if (isRoundedCorner && !isLesserRoad(exit.edge, branch.edge)) return true;
  const [entryName, exitName, branchName] = [entry, exit.edge, branch.edge].map(
    ({ wayId }) => roadDetails.getRoadName(wayId).name,
  );
  const isStraighter = Math.abs(exit.angleDeg) + ANGLE_TOLERANCE_DEG < Math.abs(branch.angleDeg);
  return isStraighter && exitName === entryName && branchName !== entryName;
}

export function getTurnType({ exit: { angleDeg } }: Junction): ManeuverType {
  const side = angleDeg > 0 ? 'right' : 'left';
  return Math.abs(angleDeg) > MAX_FORK_ANGLE_DEG ? side : `slight_${side}`;
}

/** Returns undefined unless the road forks and the exit is one of the branches ahead. */
export function getForkType(junction: Junction): ManeuverType | undefined {
  const { angleDeg } = junction.exit;
  const branches = listForkBranches(junction);
  if (Math.abs(angleDeg) > MAX_FORK_ANGLE_DEG || branches.length === 0) return undefined;
  if (branches.every((branch) => branch.angleDeg > angleDeg)) return 'keep_left';
  return branches.every((branch) => branch.angleDeg < angleDeg) ? 'keep_right' : 'keep_straight';
}
