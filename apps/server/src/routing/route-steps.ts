import type { Lane, Language, Point, RoadName, Step } from '@virage/contracts';
import { toPoint } from '@virage/geo';
import { formatInstruction } from '@virage/i18n';
import { sum, sumBy } from 'es-toolkit';

import type { RoadDetails } from '../road-graph/details/road-details.ts';
import type { DrivingPath } from '../road-graph/driving-path.ts';
import type { RoadGraph } from '../road-graph/road-graph.ts';
import type { PathEdge } from '../road-graph/road-path.ts';
import type { PathManeuver } from '../road-graph/valhalla/route-response.ts';
import { getArrivalSide } from './arrival-side.ts';
import { isArrival, isSlipRoad, PathJunctions } from './junctions.ts';
import { selectManeuvers } from './select-maneuvers.ts';
import { findSideRoadDistanceM } from './side-roads.ts';

const MIN_EXPRESSWAY_SPEED_KMH = 69;

/** A manoeuvre, with the edges and the time up to the next one. */
interface Stretch {
  maneuver: PathManeuver;
  edges: PathEdge[];
  durationS: number;
}

/** `targets` holds the point of each stop, then that of the destination. */
export function createSteps(
  graph: RoadGraph,
  path: DrivingPath,
  targets: Point[],
  language: Language,
  arrivalDetails: Parameters<typeof formatInstruction>[2],
): Step[] {
  const { line } = path;
  const junctions = new PathJunctions(graph, path);
  const stretches = splitStretches(path, selectManeuvers(junctions, path.maneuvers));
  const roads = selectRoads(graph.roadDetails, stretches);
  const remainingTargets = [...targets];
  return stretches.map(({ maneuver, edges, durationS }, index) => {
    const { polylineIndex, lanes } = maneuver;
    const previousManeuver = stretches[index - 1]?.maneuver ?? maneuver;
    const nextManeuver = stretches[index + 1]?.maneuver ?? maneuver;
    const offsetM = line.offsetsM[polylineIndex]!;
    const nextOffsetM = line.offsetsM[nextManeuver.polylineIndex]!;
    const step: Step = {
      instruction: '',
      maneuver: maneuver.type!,
      ...toPoint(line.polyline[polylineIndex]!),
      distanceM: Math.round(nextOffsetM) - Math.round(offsetM),
      durationS,
      polylineIndex,
      road: roads[index]!,
      turnAngleDeg: maneuver.turnAngleDeg,
      isMotorway: sumBy(edges, (edge) => (isMotorway(edge) ? edge.lengthM : -edge.lengthM)) > 0,
      lanes,
      lane: lanes?.map(formatLane).join('|'),
      roundaboutExitNumber: maneuver.roundaboutExitNumber,
      exitNumber: maneuver.exitNumber,
      signDestinations: maneuver.signDestinations,
      sideRoadDistanceM:
        edges[0] && findSideRoadDistanceM(junctions, previousManeuver, maneuver, edges[0]),
    };
    if (isArrival(maneuver)) {
      step.arrivalSide = getArrivalSide(line, remainingTargets.shift()!, offsetM);
    }
    step.instruction = formatInstruction(step, language, arrivalDetails);
    return step;
  });
}

/** Rounds the elapsed time at each manoeuvre, so that the stretches add up to the path's duration. */
function splitStretches({ edges, durationsS }: DrivingPath, maneuvers: PathManeuver[]): Stretch[] {
  let endIndex = 0;
  let elapsedS = 0;
  return maneuvers.map((maneuver, index) => {
    const startIndex = endIndex;
    const startS = elapsedS;
    const stretchEndIdx = maneuvers[index + 1]?.polylineIndex ?? Infinity;
    while (endIndex < edges.length && edges[endIndex]!.fromIdx < stretchEndIdx) endIndex++;
    elapsedS += sum(durationsS.slice(startIndex, endIndex));
    const durationS = Math.round(elapsedS) - Math.round(startS);
    return { maneuver, edges: edges.slice(startIndex, endIndex), durationS };
  });
}

/** A roundabout and an unnamed slip road take the name of the road that they lead to. */
function selectRoads(roadDetails: RoadDetails, stretches: Stretch[]): RoadName[] {
  const lastEdge = stretches.findLast(({ edges }) => edges.length > 0)!.edges.at(-1)!;
  let road = roadDetails.getRoadName(lastEdge.wayId);
  const roads: RoadName[] = [];
  for (const { maneuver, edges } of stretches.toReversed()) {
    if (maneuver.type !== 'roundabout') {
      road = findStretchRoad(roadDetails, maneuver, edges) ?? (edges.every(isSlipRoad) ? road : {});
    }
    roads.push(road);
  }
  return roads.reverse();
}

/** A stretch may start inside the junction, on an edge that still has the previous road's name. */
function findStretchRoad(
  roadDetails: RoadDetails,
  { streetNames }: PathManeuver,
  edges: PathEdge[],
): RoadName | undefined {
  for (const { wayId } of edges) {
    const road = roadDetails.getRoadName(wayId);
    const names = [road.name, ...(road.numbers ?? [])];
    if (streetNames.some((streetName) => names.some((name) => name?.includes(streetName))))
      return road;
  }
  // Valhalla leaves a stretch unnamed when it starts on a ramp, also if it goes on along a road.
  const firstRoadEdge = edges.find((edge) => !isSlipRoad(edge));
  return firstRoadEdge && isSlipRoad(edges[0]!)
    ? roadDetails.getRoadName(firstRoadEdge.wayId)
    : undefined;
}

function isMotorway({ roadClass, use, speedKmh }: PathEdge): boolean {
  const isExpressway = roadClass === 'trunk' && speedKmh >= MIN_EXPRESSWAY_SPEED_KMH;
  return use === 'road' && (roadClass === 'motorway' || isExpressway);
}

function formatLane({ directions, activeDirection }: Lane): string {
  return directions
    .map((direction) => (direction === activeDirection ? `${direction}*` : direction))
    .join(';');
}
