import type { ManeuverType } from '@virage/contracts';
import {
  getBearingDeg,
  getPositionAtOffset,
  getTurnAngleDeg,
  measurePolyline,
  toPoint,
} from '@virage/geo';

import type { DrivingPath } from '../road-graph/driving-path.ts';
import type { RoadGraph } from '../road-graph/road-graph.ts';
import { getRoadClassRank, type GraphEdge } from '../road-graph/tiles/graph-edge.ts';
import type { PathManeuver } from '../road-graph/valhalla/route-response.ts';
import { FAR_DISTANCE_M, getOverallTurnAngleDeg } from './turn-angle.ts';

const BEARING_LENGTH_M = 25;
/** A driver follows a bend of up to this angle without being told. */
const MAX_STRAIGHT_ANGLE_DEG = 25;
/** A branch at a wider angle cannot be mistaken for the road ahead. */
const MAX_FORK_ANGLE_DEG = 50;
const MIN_FULL_TURN_ANGLE_DEG = 65;
const ANGLE_TOLERANCE_DEG = 10;
/** Valhalla folds the nodes of one large junction into a single manoeuvre. */
const JUNCTION_LENGTH_M = 50;
/** Two manoeuvres to the same side within this distance are one movement of the wheel. */
const MAX_MERGE_DISTANCE_M = 20;

const OPTIONAL_TYPE_PATTERN = /^(continue|keep|slight|ramp|exit)/;

interface Branch {
  edge: GraphEdge;
  angleDeg: number;
}

interface Junction {
  entry: GraphEdge;
  exit: Branch;
  otherBranches: Branch[];
}

export function isSlipRoad({ use }: GraphEdge): boolean {
  return use === 'ramp' || use === 'turn_channel';
}

/** Returns the manoeuvres that a driver needs to hear. Valhalla also reports obvious continuations. */
export function selectManeuvers(graph: RoadGraph, path: DrivingPath): PathManeuver[] {
  const { edges, line } = path;
  const selected: PathManeuver[] = [];
  let edgeIndex = 0;
  for (const maneuver of path.maneuvers) {
    const offsetM = line.offsetsM[maneuver.polylineIndex]!;
    while (edgeIndex < edges.length && edges[edgeIndex]!.fromIdx < maneuver.polylineIndex)
      edgeIndex++;
    if (!maneuver.type) continue;
    const previous = selected.at(-1)!;
    if (maneuver.type === 'roundabout_exit' && isOpenArc(graph, path, previous, offsetM)) {
      selected.pop();
      const angleDeg = getOverallTurnAngleDeg(
        line,
        line.offsetsM[previous.polylineIndex]!,
        offsetM,
      );
      if (Math.abs(angleDeg) <= MAX_STRAIGHT_ANGLE_DEG) continue;
      selected.push({ ...previous, roundaboutExitNumber: undefined });
    }
    if (!OPTIONAL_TYPE_PATTERN.test(maneuver.type)) {
      selected.push(maneuver);
      continue;
    }
    const junctions = listJunctions(graph, path, edgeIndex, offsetM + JUNCTION_LENGTH_M);
    const decision = junctions.find((junction) => !isExitObvious(graph, junction, maneuver));
    if (!decision) continue;
    const type = correctType(maneuver.type, decision);
    const isSameMovement =
      offsetM - line.offsetsM[previous.polylineIndex]! <= MAX_MERGE_DISTANCE_M &&
      ['left', 'right'].some((side) => type.endsWith(side) && previous.type!.endsWith(side));
    if (isSameMovement) selected[selected.length - 1] = mergeManeuvers(previous, maneuver);
    else selected.push({ ...maneuver, type });
  }
  return selected.map((_, index) => promoteRoundedTurn(path, selected, index));
}

/**
 * Returns whether `entry` starts a roundabout without any branch, not even the rest of its ring. It
 * is either a mistagged bend or an incompletely mapped roundabout, so its exit count is unreliable.
 */
function isOpenArc(
  graph: RoadGraph,
  path: DrivingPath,
  entry: PathManeuver,
  exitOffsetM: number,
): boolean {
  if (entry.type !== 'roundabout' || entry.roundaboutExitNumber !== 1) return false;
  const firstEdgeIndex = path.edges.findIndex(({ fromIdx }) => fromIdx >= entry.polylineIndex);
  return listJunctions(graph, path, firstEdgeIndex, exitOffsetM).every(
    ({ otherBranches }) => otherBranches.length === 0,
  );
}

/** Valhalla measures at the node, where a rounded corner looks like a slight turn. */
function promoteRoundedTurn(
  { line }: DrivingPath,
  maneuvers: PathManeuver[],
  index: number,
): PathManeuver {
  const maneuver = maneuvers[index]!;
  if (maneuver.type !== 'slight_left' && maneuver.type !== 'slight_right') return maneuver;
  const offsetM = line.offsetsM[maneuver.polylineIndex]!;
  const isIsolated = [maneuvers[index - 1]!, maneuvers[index + 1]!].every(
    ({ polylineIndex }) => Math.abs(line.offsetsM[polylineIndex]! - offsetM) >= FAR_DISTANCE_M,
  );
  const turnAngleDeg = getOverallTurnAngleDeg(line, offsetM, offsetM);
  const side = turnAngleDeg > 0 ? 'right' : 'left';
  const isFullTurn =
    Math.abs(turnAngleDeg) >= MIN_FULL_TURN_ANGLE_DEG && maneuver.type.endsWith(side);
  return isIsolated && isFullTurn ? { ...maneuver, type: side, turnAngleDeg } : maneuver;
}

function listJunctions(
  { reader }: RoadGraph,
  { edges, line }: DrivingPath,
  firstExitIndex: number,
  maxOffsetM: number,
): Junction[] {
  const getStartBearingDeg = (edge: GraphEdge) => {
    const shape = measurePolyline(reader.getShape(edge));
    return getBearingDeg(
      toPoint(shape.polyline[0]!),
      getPositionAtOffset(shape, BEARING_LENGTH_M).point,
    );
  };
  const junctions: Junction[] = [];
  for (let index = Math.max(1, firstExitIndex); index < edges.length; index++) {
    const [entry, exit] = [edges[index - 1]!, edges[index]!];
    if (line.offsetsM[exit.fromIdx]! > maxOffsetM) break;
    const reverse = reader.getOpposingEdge(entry);
    const entryBearingDeg = getStartBearingDeg(reverse) + 180;
    const createBranch = (edge: GraphEdge) => ({
      edge,
      angleDeg: getTurnAngleDeg(entryBearingDeg, getStartBearingDeg(edge)),
    });
    const otherBranches = reader
      .getConnectedEdges(entry)
      .filter(({ id }) => id !== exit.id && id !== reverse.id)
      .map(createBranch);
    junctions.push({ entry, exit: createBranch(exit), otherBranches });
  }
  return junctions;
}

function listForkBranches({ otherBranches }: Junction): Branch[] {
  return otherBranches.filter(({ angleDeg }) => Math.abs(angleDeg) <= MAX_FORK_ANGLE_DEG);
}

/** Returns whether a driver who hears nothing takes the junction's exit. */
function isExitObvious(graph: RoadGraph, junction: Junction, maneuver: PathManeuver): boolean {
  const { entry, exit, otherBranches } = junction;
  if (otherBranches.length === 0) return true;
  if (Math.abs(exit.angleDeg) > MAX_STRAIGHT_ANGLE_DEG) return false;
  if (isSlipRoad(exit.edge) && !isSlipRoad(entry)) return false;
  const hasLeavingLane = maneuver.lanes?.some(({ activeDirection }) => !activeDirection);
  // A missed fork costs most on a motorway, so none is left unannounced there.
  const isForkCritical = entry.roadClass === 'motorway' || hasLeavingLane;
  return listForkBranches(junction).every(
    (branch) =>
      !isForkCritical &&
      Math.abs(exit.angleDeg) <= Math.abs(branch.angleDeg) + ANGLE_TOLERANCE_DEG &&
      isSideRoad(graph, junction, branch),
  );
}

function isSideRoad(
  { roadDetails }: RoadGraph,
  { entry, exit }: Junction,
  branch: Branch,
): boolean {
  if (isSlipRoad(exit.edge)) return false;
  if (isSlipRoad(branch.edge) || getRoadClassRank(branch.edge) > getRoadClassRank(exit.edge))
    return true;
  const [entryName, exitName, branchName] = [entry, exit.edge, branch.edge].map(
    ({ wayId }) => roadDetails.getRoadName(wayId).name,
  );
  const isStraighter = Math.abs(exit.angleDeg) + ANGLE_TOLERANCE_DEG < Math.abs(branch.angleDeg);
  return isStraighter && exitName === entryName && branchName !== entryName;
}

/** Where the road goes straight on and forks, "keep left" describes it and "turn slightly" does not. */
function correctType(type: ManeuverType, junction: Junction): ManeuverType {
  const { angleDeg } = junction.exit;
  const branches = listForkBranches(junction);
  const isStraightFork = Math.abs(angleDeg) <= MAX_STRAIGHT_ANGLE_DEG && branches.length > 0;
  if (!isStraightFork || !(type === 'continue' || type.startsWith('slight'))) return type;
  if (branches.every((branch) => branch.angleDeg > angleDeg)) return 'keep_left';
  return branches.every((branch) => branch.angleDeg < angleDeg) ? 'keep_right' : 'keep_straight';
}

function mergeManeuvers(first: PathManeuver, second: PathManeuver): PathManeuver {
  return {
    ...first,
    streetNames: second.streetNames,
    exitNumber: first.exitNumber ?? second.exitNumber,
    signDestinations: second.signDestinations ?? first.signDestinations,
  };
}
