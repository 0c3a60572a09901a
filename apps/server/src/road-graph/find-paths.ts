import { Logger } from '@nestjs/common';
import { compact, sortBy, sum } from 'es-toolkit';

import { createDrivingPath, type DrivingPath } from './driving-path.ts';
import { addLocalDetours } from './local-detours.ts';
import type { RoadGraph } from './road-graph.ts';
import {
  createRouteQuery,
  MINOR_STREET_RANGE_M,
  type PathQuery,
  type SearchAttempt,
} from './valhalla/route-query.ts';
import { parseRouteResponse, type PathLeg } from './valhalla/route-response.ts';
import type { SearchPriority } from './valhalla/valhalla-client.ts';
import { ValhallaError } from './valhalla/valhalla-process.ts';

const MIN_AVOIDABLE_DELAY_S = 90;
/** No other corridor can beat by much a detour that lengthens the trip this little. */
const MAX_LOCAL_DETOUR_RATIO = 1.03;
/** Splicing redistributes junction times, so a single search may time the same path this much slower. */
const SPLICE_TOLERANCE_S = 15;

const logger = new Logger('findPaths');

/** Returns the paths fastest first, or none where the locations are not connected. */
export async function findPaths(
  graph: RoadGraph,
  query: PathQuery,
  priority: SearchPriority,
): Promise<DrivingPath[]> {
  const attempts = listAttempts(query);
  const strictAttempt = attempts[0]!;
  const narrowAttempt = { ...strictAttempt, isNarrow: true };
  // Ignoring closures shows whether one is in the way, and only then is a detour worth a wide search.
  const idealAttempt = { ...narrowAttempt, ignoreClosures: true };
  // The reachability check takes a fifth of a search in a city, and few locations are cut off.
  const uncheckedPaths = await searchPaths(
    graph,
    query,
    { ...idealAttempt, skipReachabilityCheck: true },
    priority,
  );
  const isConnected = uncheckedPaths.length > 0;
  const idealPaths = isConnected
    ? uncheckedPaths
    : await searchPaths(graph, query, idealAttempt, priority);
  const isOpen = ({ edges }: DrivingPath) =>
    query.ignoreTraffic || !edges.some(({ id }) => graph.liveSpeeds.isClosed(id));
  const [idealPath] = idealPaths;
  let paths = idealPaths.filter(isOpen);
  let maxDurationS = paths[0]?.durationS ?? Infinity;
  if (idealPath && isOpen(idealPath)) {
    const isFastEnough = idealPath.durationS <= (query.maxDurationS ?? 0);
    if (query.isSinglePass || isFastEnough || !hasDelayNearEnds(idealPath)) return paths;
    strictAttempt.skipReachabilityCheck = isConnected;
  } else if (idealPath) {
    const detour = await addLocalDetours(graph, idealPath, query.locations, async (locations) => {
      const sectionQuery = { ...query, locations, maxPathCount: 1 };
      return (await searchPaths(graph, sectionQuery, narrowAttempt, priority))[0];
    });
    if (detour && detour.durationS <= idealPath.durationS * MAX_LOCAL_DETOUR_RATIO)
      return sortBy([detour, ...paths], ['durationS']);
    // A longer detour may double back, so it is offered only if no other path is faster.
    if (detour && detour.durationS + SPLICE_TOLERANCE_S < maxDurationS) {
      paths = [detour, ...paths];
      maxDurationS = detour.durationS + SPLICE_TOLERANCE_S;
      const isFastest =
        !hasDelayNearEnds(detour) &&
        maxDurationS < (await searchDurationS(graph, query, narrowAttempt, priority));
      if (isFastest) return paths;
    }
  }

  for (const attempt of paths.length > 0 ? [strictAttempt] : attempts) {
    const widePaths = await searchPaths(graph, query, attempt, priority);
    if (widePaths[0] && widePaths[0].durationS <= maxDurationS) return widePaths;
  }
  return paths;
}

/** From the strictest on: a route with a toll or gravel is better than no route. */
function listAttempts({ avoidTolls, avoidUnpaved }: PathQuery): SearchAttempt[] {
  const listValues = (isAvoided: boolean) => (isAvoided ? [true, false] : [false]);
  const attempts = listValues(avoidUnpaved).flatMap((excludeUnpaved) =>
    listValues(avoidTolls).map((excludeTolls) => ({
      excludeTolls,
      excludeUnpaved,
    })),
  );
  return [...attempts, { ...attempts.at(-1)!, isDestinationRelaxed: true }];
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
  const paths = (await searchLegs(graph, query, attempt, priority)).map((legs) =>
    createDrivingPath(graph, legs, query),
  );
  if (paths.includes(undefined))
    logger.warn("Dropped a path that does not follow the graph's edges");
  // Valhalla orders by a cost that is not time, so one of its alternatives may be the fastest.
  return sortBy(compact(paths), ['durationS']);
}

/** Returns Infinity if there is no path. It skips alternatives and tracing, most of a long search's time. */
async function searchDurationS(
  graph: RoadGraph,
  query: PathQuery,
  attempt: SearchAttempt,
  priority: SearchPriority,
): Promise<number> {
  const [legs] = await searchLegs(graph, { ...query, maxPathCount: 1 }, attempt, priority);
  if (!legs) return Infinity;
  return sum(legs.flatMap(({ maneuvers }) => maneuvers.map(({ durationS }) => durationS)));
}

/** Returns the legs of each path. */
async function searchLegs(
  { valhalla }: RoadGraph,
  query: PathQuery,
  attempt: SearchAttempt,
  priority: SearchPriority,
): Promise<PathLeg[][]> {
  try {
    const response = await valhalla.requestRoute(createRouteQuery(query, attempt), priority);
    return parseRouteResponse(response, query);
  } catch (error) {
    if (error instanceof ValhallaError && error.isPathMissing) return [];
    throw error;
  }
}
