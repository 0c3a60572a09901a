import type { ManeuverType } from '@virage/contracts';

import type { PathManeuver } from '../road-graph/valhalla/route-response.ts';
import {
  getForkType,
  getTurnType,
  hasMisleadingBranch,
  isExitObvious,
  isLesserRoad,
  MAX_STRAIGHT_ANGLE_DEG,
  MIN_FULL_TURN_ANGLE_DEG,
} from './junction-choice.ts';
import {
  getManeuverSide,
  isSlipRoad,
  type Junction,
  listSideBranches,
  type PathJunctions,
} from './junctions.ts';
import { correctRoundabout } from './roundabouts.ts';
import { FAR_DISTANCE_M, getOverallTurnAngleDeg } from './turn-angle.ts';

/** Valhalla folds the nodes of one large junction into a single manoeuvre. */
const JUNCTION_LENGTH_M = 50;
/** Two manoeuvres to the same side within this distance are one movement of the wheel. */
const MAX_MERGE_DISTANCE_M = 25;

const OPTIONAL_TYPE_PATTERN = /^(continue|keep|slight|ramp|exit)/;

/** Returns the manoeuvres that a driver needs to hear, given those that Valhalla reports. */
export function selectManeuvers(
  junctions: PathJunctions,
  valhallaManeuvers: PathManeuver[],
): PathManeuver[] {
  const reported = removeObviousManeuvers(
    junctions,
    valhallaManeuvers.filter(({ type }) => type),
  );
  const maneuvers = mergeManeuvers(junctions, addMissingForks(junctions, reported));
  return maneuvers.map((_, index) => promoteRoundedTurn(junctions, maneuvers, index));
}

function removeObviousManeuvers(
  junctions: PathJunctions,
  maneuvers: PathManeuver[],
): PathManeuver[] {
  const selected: PathManeuver[] = [];
  for (const [index, maneuver] of maneuvers.entries()) {
    const type = maneuver.type!;
    if (selected.at(-1)?.type === 'roundabout') {
      selected.push(...correctRoundabout(junctions, selected.pop()!, maneuver));
    } else if (OPTIONAL_TYPE_PATTERN.test(type)) {
      const offsetM = junctions.getOffsetM(maneuver);
      const nextOffsetM = junctions.getOffsetM(maneuvers[index + 1]!);
      const hasLeavingLane = maneuver.lanes?.some((lane) => !lane.activeDirection) ?? false;
      const decision = junctions
        .listJunctions(offsetM, Math.min(offsetM + JUNCTION_LENGTH_M, nextOffsetM))
        .find((junction) => !isExitObvious(junctions.graph, junction, hasLeavingLane));
      if (decision) selected.push({ ...maneuver, type: correctType(type, decision) });
    } else {
      selected.push(maneuver);
    }
  }
  return selected;
}

/** Where the road goes straight on and forks, "keep left" describes it and "turn slightly" does not. */
function correctType(type: ManeuverType, junction: Junction): ManeuverType {
  // A car on a slip road cannot "take the ramp".
  const isFork =
    /^(continue|slight)/.test(type) || (type.startsWith('ramp') && isSlipRoad(junction.entry));
  const isStraight = Math.abs(junction.exit.angleDeg) <= MAX_STRAIGHT_ANGLE_DEG;
  return isFork && isStraight ? (getForkType(junction) ?? type) : type;
}

/** Valhalla reports no fork along which the street's name goes on, nor a turn at the end of a slip road. */
function addMissingForks(junctions: PathJunctions, maneuvers: PathManeuver[]): PathManeuver[] {
  const completed = maneuvers.slice(0, 1);
  for (const next of maneuvers.slice(1)) {
    const fromOffsetM = junctions.getOffsetM(completed.at(-1)!) + 1;
    const nextOffsetM = junctions.getOffsetM(next);
    for (const junction of junctions.listJunctions(
      fromOffsetM,
      nextOffsetM,
      (branch, exit) => !exit.isRoundabout && !isLesserRoad(branch, exit),
    )) {
      if (!hasMisleadingBranch(junctions.graph, junction)) continue;
      const fork = createFork(junctions, junction);
      const isImplied = [completed.at(-1)!, next].some(
        (neighbor) =>
          Math.abs(junctions.getOffsetM(neighbor) - junction.offsetM) <= JUNCTION_LENGTH_M &&
          getManeuverSide(neighbor) === getManeuverSide(fork),
      );
      if (!isImplied) completed.push(fork);
    }
    completed.push(next);
  }
  return completed;
}

function createFork({ graph }: PathJunctions, junction: Junction): PathManeuver {
  const { edge, angleDeg } = junction.exit;
  const { name, numbers = [] } = graph.roadDetails.getRoadName(edge.wayId);
  return {
    type: getForkType(junction) ?? getTurnType(junction),
    polylineIndex: junction.polylineIndex,
    turnAngleDeg: Math.round(angleDeg),
    durationS: 0,
    streetNames: name ? [name] : numbers,
  };
}

function mergeManeuvers(junctions: PathJunctions, maneuvers: PathManeuver[]): PathManeuver[] {
  const merged = maneuvers.slice(0, 1);
  for (const maneuver of maneuvers.slice(1)) {
    const previous = merged.at(-1)!;
    const side = getManeuverSide(maneuver);
    const isSameMovement =
      OPTIONAL_TYPE_PATTERN.test(maneuver.type!) &&
      side !== undefined &&
      previous.type!.endsWith(side) &&
      junctions.getOffsetM(maneuver) - junctions.getOffsetM(previous) <= MAX_MERGE_DISTANCE_M;
    if (!isSameMovement) {
      merged.push(maneuver);
      continue;
    }
    merged[merged.length - 1] = {
      ...previous,
      streetNames: maneuver.streetNames,
      exitNumber: previous.exitNumber ?? maneuver.exitNumber,
      signDestinations: maneuver.signDestinations ?? previous.signDestinations,
    };
  }
  return merged;
}

/** Valhalla measures at the node, where a rounded corner looks like a fork or a slight turn. */
function promoteRoundedTurn(
  junctions: PathJunctions,
  maneuvers: PathManeuver[],
  index: number,
): PathManeuver {
  const maneuver = maneuvers[index]!;
  const side = getManeuverSide(maneuver);
  if (!side || !/^(keep|slight)/.test(maneuver.type!)) return maneuver;
  const offsetM = junctions.getOffsetM(maneuver);
  const distanceBeforeM = offsetM - junctions.getOffsetM(maneuvers[index - 1]!);
  const distanceAfterM = junctions.getOffsetM(maneuvers[index + 1]!) - offsetM;
  if (Math.min(distanceBeforeM, distanceAfterM) < FAR_DISTANCE_M) return maneuver;

  // A ramp's loop is no corner, and "turn left" would mean any branch that is further left.
  const [junction] = junctions.listJunctions(offsetM, offsetM + 1);
  if (junction?.exit.edge.use === 'ramp') return maneuver;
  const sideBranches = junction ? listSideBranches(junction, side) : [];
  if (sideBranches.some(({ edge }) => edge.roadClass !== 'service')) return maneuver;

  const turnAngleDeg = [0, Math.min(FAR_DISTANCE_M, distanceAfterM - FAR_DISTANCE_M)]
    .map((lengthM) => getOverallTurnAngleDeg(junctions.path.line, offsetM, offsetM + lengthM))
    .find((angleDeg) => (side === 'right' ? angleDeg : -angleDeg) >= MIN_FULL_TURN_ANGLE_DEG);
  return turnAngleDeg ? { ...maneuver, type: side, turnAngleDeg } : maneuver;
}
