import { selectContinuation } from '../road-ahead/predict-path.ts';
import type { DrivingPath } from '../road-graph/driving-path.ts';
import type { RoadGraph } from '../road-graph/road-graph.ts';
import type { GraphEdge } from '../road-graph/tiles/graph-edge.ts';
import type { PathQuery } from '../road-graph/valhalla/route-query.ts';
import { createViaLocation } from '../road-graph/via-locations.ts';

/** A turn that saves more time is worth announcing late. */
const MAX_DETOUR_S = 60;

export interface PathSearch {
  query: PathQuery;
  /** Fastest first, and not empty. */
  paths: DrivingPath[];
}

/** Returns the edge that leads straight on where the path turns off within `reactionDistanceM`. */
function findEdgePastImminentTurn(
  graph: RoadGraph,
  { edges, line }: DrivingPath,
  reactionDistanceM: number,
): GraphEdge | undefined {
  for (let index = 1; index < edges.length; index++) {
    const edge = edges[index]!;
    if (line.offsetsM[edge.fromIdx]! > reactionDistanceM) break;
    const continuation = selectContinuation(graph, edges[index - 1]!);
    if (continuation?.id !== edge.id) return continuation;
  }
  return undefined;
}

/** Replaces a path whose first turn the driver would miss with one that passes that junction. */
export async function avoidImminentTurn(
  graph: RoadGraph,
  search: PathSearch,
  reactionDistanceM: number,
  findPaths: (query: PathQuery) => Promise<DrivingPath[]>,
): Promise<PathSearch> {
  const fastestPath = search.paths[0]!;
  const viaEdge = findEdgePastImminentTurn(graph, fastestPath, reactionDistanceM);
  if (!viaEdge) return search;

  const locations = search.query.locations.toSpliced(
    1,
    0,
    createViaLocation(graph.reader, viaEdge),
  );
  const query = { ...search.query, locations };
  const paths = await findPaths(query);
  const [path] = paths;
  if (!path || path.durationS - fastestPath.durationS > MAX_DETOUR_S) return search;
  const includesEdge = (edge: GraphEdge) => path.edges.some(({ id }) => id === edge.id);
  // Turning round in the street is worse than a late turn.
  if (includesEdge(graph.reader.getOpposingEdge(viaEdge))) return search;
  // A search that finds no path relaxes the avoid options and moves its locations.
  const isRelaxed =
    path.edges.at(-1)!.wayId !== fastestPath.edges.at(-1)!.wayId ||
    !includesEdge(viaEdge) ||
    path.edges.some(
      ({ isToll, isUnpaved }) => (isToll && query.avoidTolls) || (isUnpaved && query.avoidUnpaved),
    );
  return isRelaxed ? search : { query, paths };
}
