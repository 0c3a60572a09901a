import type { Point } from '@virage/contracts';
import { measurePolyline, projectOntoPolyline } from '@virage/geo';

import type { RoadGraph } from '../road-graph.ts';
import { searchEdges } from '../search-edges.ts';
import { getTravelTimeS, type GraphEdge, isUTurn } from '../tiles/graph-edge.ts';
import { getTurnTimeS } from '../tiles/turn-time.ts';
import { NodeSearch } from './node-search.ts';

/** Bounds the time on the event loop. A search in a city takes a few hundred edges. */
const MAX_EDGE_COUNT = 3000;
/** Valhalla may snap a destination this near a node onto it. */
const MAX_NODE_DISTANCE_M = 5;

export interface TimedEdge {
  edge: GraphEdge;
  /** At the edge's end, or at the destination on the last edge. */
  arrivalS: number;
}

interface TimedPath {
  origin: Point;
  destination: Point;
  edges: TimedEdge[];
}

/**
 * Returns whether any path from the same first edge saves `minSavingS` at the live speeds, or undefined
 * if it cannot decide. It minimises time and ignores avoid options, so Valhalla may not find that
 * path, but it costs a fraction of Valhalla's search.
 */
export function hasFasterPath(
  graph: RoadGraph,
  { origin, destination, edges }: TimedPath,
  minSavingS: number,
): boolean | undefined {
  // `NodeSearch` omits destination-only edges, so it would miss another way into or out of their area.
  if (edges.some(({ edge }) => edge.isDestinationOnly)) return undefined;
  const last = edges.at(-1)!;
  const deadlineS = last.arrivalS - minSavingS;
  // `destination` may lie far from its road, and that distance is not driven.
  const end = projectOntoPolyline(measurePolyline(graph.reader.getShape(last.edge)), destination);
  const nodeSearch = new NodeSearch(graph, origin, end.point, deadlineS);
  let maxSavingS = 0;
  // A detour may leave and rejoin at any node, so the path itself leads through dead ends.
  for (const { edge, arrivalS } of edges) {
    nodeSearch.addSource(edge.endNodeId, arrivalS - maxSavingS);
    if (!nodeSearch.settleNodes(arrivalS - maxSavingS)) return undefined;
    maxSavingS = arrivalS - nodeSearch.getArrivalS(edge.endNodeId);
  }
  if (maxSavingS < minSavingS) return false;
  return nodeSearch.settleNodes(deadlineS)
    ? canArriveWithTurns(graph, edges, nodeSearch, deadlineS)
    : undefined;
}

/** A backward A* search over edges, with turn times and restrictions, whose heuristic is `nodeSearch`. */
function canArriveWithTurns(
  { reader, liveSpeeds }: RoadGraph,
  edges: TimedEdge[],
  nodeSearch: NodeSearch,
  deadlineS: number,
): boolean {
  const getDurationS = (edge: GraphEdge) =>
    getTravelTimeS(edge.lengthM, edge.speedKmh) + liveSpeeds.getDelayS(edge);
  /** `remainingS` is the time from the end of `edge` to the destination. */
  const createLabel = (edge: GraphEdge, remainingS: number) => ({
    edge,
    remainingS,
    cost: nodeSearch.getArrivalS(edge.endNodeId) + remainingS,
  });
  const isOpen = ({ id }: GraphEdge) => !liveSpeeds.isClosed(id);
  const getEntryEdges = (edge: GraphEdge) =>
    reader
      .getPreviousEdges(edge)
      .filter((previous) => isOpen(previous) && !isUTurn(previous, edge));

  const last = edges.at(-1)!;
  const innerEdges = edges.slice(0, -1);
  const seeds = innerEdges.map(({ edge, arrivalS }) => createLabel(edge, last.arrivalS - arrivalS));
  const addSeeds = (seedEdges: GraphEdge[], remainingS: number) =>
    seeds.push(...seedEdges.map((edge) => createLabel(edge, remainingS)));
  // The destination may be reached from either end of its edge.
  const approachS = last.arrivalS - innerEdges.at(-1)!.arrivalS;
  const beyondFraction = Math.max(0, 1 - approachS / getDurationS(last.edge));
  const opposingEdge = reader.getOpposingEdge(last.edge);
  addSeeds(getEntryEdges(last.edge), approachS);
  if (beyondFraction * last.edge.lengthM <= MAX_NODE_DISTANCE_M) {
    addSeeds(reader.getIncomingEdges(last.edge.endNodeId).filter(isOpen), 0);
  } else if (opposingEdge.isDrivable) {
    addSeeds(getEntryEdges(opposingEdge), beyondFraction * getDurationS(opposingEdge));
  }

  const arrivalSByEdgeId = new Map(innerEdges.map(({ edge, arrivalS }) => [edge.id, arrivalS]));
  const labels = searchEdges(seeds, ({ edge, remainingS }) =>
    getEntryEdges(edge).map((previous) =>
      createLabel(previous, remainingS + getDurationS(edge) + getTurnTimeS(reader, previous, edge)),
    ),
  );
  let edgeCount = 0;
  for (const { edge, remainingS, cost } of labels) {
    if (cost > deadlineS) return false;
    const arrivalS = (arrivalSByEdgeId.get(edge.id) ?? Infinity) + remainingS;
    if (arrivalS <= deadlineS || ++edgeCount > MAX_EDGE_COUNT) return true;
  }
  return false;
}
