import type { Polyline } from '@virage/contracts';
import { measurePolyline } from '@virage/geo';
import { sum } from 'es-toolkit';

import type { RoadGraph } from './road-graph.ts';
import { getRangeLengthM, type PathEdge, type RoadPath } from './road-path.ts';
import { getTravelTimeS } from './tiles/graph-edge.ts';
import { tracePolyline } from './tiles/trace-polyline.ts';
import {
  createRouteQuery,
  MINOR_STREET_RANGE_M,
  type PathQuery,
  type SearchAttempt,
} from './valhalla/route-query.ts';
import { parseRouteResponse, type PathLeg, type PathManeuver } from './valhalla/route-response.ts';
import type { SearchPriority } from './valhalla/valhalla-client.ts';
import { ValhallaError } from './valhalla/valhalla-process.ts';

const MIN_AVOIDABLE_DELAY_S = 90;

interface ManeuverPath extends RoadPath {
  /** Starts with `depart`, has a `waypoint` between legs, and ends with `arrive`. */
  maneuvers: PathManeuver[];
}

/** The durations are parallel to `edges`, and include turn times. */
export interface DrivingPath extends ManeuverPath {
  freeFlowDurationsS: number[];
  durationsS: number[];
  durationS: number;
}

/** Returns the paths fastest first, or none where the locations are not connected. */
export async function findPaths(
  graph: RoadGraph,
  query: PathQuery,
  priority: SearchPriority,
): Promise<DrivingPath[]> {
  for (const attempt of listAttempts(query)) {
    const paths = await searchPaths(graph, query, attempt, priority);
    if (paths[0] && !(attempt.isNarrow && hasDelayNearEnds(paths[0]))) return paths;
  }
  return [];
}

/** From the quickest and strictest on: a route with a toll or gravel is better than no route. */
function listAttempts({ avoidTolls, avoidUnpaved }: PathQuery): SearchAttempt[] {
  const listValues = (isAvoided: boolean) => (isAvoided ? [true, false] : [false]);
  const attempts = listValues(avoidUnpaved).flatMap((excludeUnpaved) =>
    listValues(avoidTolls).map((excludeTolls) => ({
      excludeTolls,
      excludeUnpaved,
    })),
  );
  return [
    { ...attempts[0]!, isNarrow: true },
    ...attempts,
    { ...attempts.at(-1)!, isDestinationRelaxed: true },
  ];
}

/** Returns whether a search of more side streets could find a way round a jam. */
function hasDelayNearEnds({ line, edges, durationsS, freeFlowDurationsS }: DrivingPath): boolean {
  const delaysS = edges.map(({ fromIdx }, index) => {
    const offsetM = line.offsetsM[fromIdx]!;
    const isNearEnd = Math.min(offsetM, line.lengthM - offsetM) <= MINOR_STREET_RANGE_M;
    return isNearEnd ? durationsS[index]! - freeFlowDurationsS[index]! : 0;
  });
  return sum(delaysS) >= MIN_AVOIDABLE_DELAY_S;
}

async function searchPaths(
  graph: RoadGraph,
  query: PathQuery,
  attempt: SearchAttempt,
  priority: SearchPriority,
): Promise<DrivingPath[]> {
  try {
    const response = await graph.valhalla.requestRoute(createRouteQuery(query, attempt), priority);
    // Valhalla orders by a cost that is not time, so one of its alternatives may be the fastest.
    return parseRouteResponse(response, query)
      .map((legs) => addDurations(graph, joinLegs(graph, legs), query))
      .sort((first, second) => first.durationS - second.durationS);
  } catch (error) {
    if (error instanceof ValhallaError && error.isPathMissing) return [];
    throw error;
  }
}

function joinLegs({ reader, datasetId }: RoadGraph, legs: PathLeg[]): ManeuverPath {
  let polyline: Polyline = [];
  const edges: PathEdge[] = [];
  const maneuvers: PathManeuver[] = [];
  for (const [legIndex, leg] of legs.entries()) {
    // A leg's first point and manoeuvre replace the last ones of the leg before it.
    polyline.pop();
    maneuvers.pop();
    const startIdx = polyline.length;
    polyline = polyline.concat(leg.polyline);
    const tracedEdges = tracePolyline(reader, leg.polyline);
    if (!tracedEdges)
      throw new Error(`Leg ${legIndex} of a route does not follow the graph's edges.`);
    for (const { edge, fromIdx, toIdx } of tracedEdges) {
      edges.push({ fromIdx: startIdx + fromIdx, toIdx: startIdx + toIdx, ...edge });
    }
    for (const maneuver of leg.maneuvers) {
      const type = legIndex > 0 && maneuver.type === 'depart' ? 'waypoint' : maneuver.type;
      maneuvers.push({ ...maneuver, type, polylineIndex: startIdx + maneuver.polylineIndex });
    }
  }
  return { datasetId, line: measurePolyline(polyline), edges, maneuvers };
}

/**
 * Valhalla reports one time for each manoeuvre's stretch. What its edges' speeds do not explain is
 * time spent at junctions, which those edges share equally.
 */
function addDurations(graph: RoadGraph, path: ManeuverPath, query: PathQuery): DrivingPath {
  const { edges, line, maneuvers } = path;
  const freeFlowDurationsS: number[] = [];
  const durationsS: number[] = [];
  for (const edge of edges) {
    const drivenM = getRangeLengthM(line, edge);
    const travelTimeS = getTravelTimeS(drivenM, edge.speedKmh);
    const delayS = query.ignoreTraffic ? 0 : graph.liveSpeeds.getDelayS(edge, drivenM);
    freeFlowDurationsS.push(travelTimeS);
    durationsS.push(travelTimeS + delayS);
  }
  let endIndex = 0;
  for (const [maneuverIndex, { durationS }] of maneuvers.entries()) {
    const startIndex = endIndex;
    const stretchEndIdx = maneuvers[maneuverIndex + 1]?.polylineIndex ?? Infinity;
    while (endIndex < edges.length && edges[endIndex]!.fromIdx < stretchEndIdx) endIndex++;
    const junctionTimeS = Math.max(0, durationS - sum(durationsS.slice(startIndex, endIndex)));
    const shareS = junctionTimeS / (endIndex - startIndex);
    for (let index = startIndex; index < endIndex; index++) {
      freeFlowDurationsS[index] = roundDurationS(freeFlowDurationsS[index]! + shareS);
      durationsS[index] = roundDurationS(durationsS[index]! + shareS);
    }
  }
  return { ...path, freeFlowDurationsS, durationsS, durationS: Math.round(sum(durationsS)) };
}

function roundDurationS(durationS: number): number {
  return Math.round(durationS * 100) / 100;
}
