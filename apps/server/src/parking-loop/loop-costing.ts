import type { ParsedParkingLoopRequest } from '@virage/contracts';

import type { RoadGraph } from '../road-graph/road-graph.ts';
import type { GraphEdge } from '../road-graph/tiles/graph-edge.ts';
import { canCarStop } from '../routing/road-position.ts';
import type { LoopCosting } from './loop-leg-search.ts';

// The cost of a metre, where a metre of a street with known parking costs 1.
const STREET_COST_FACTOR = 2;
const UNPARKABLE_COST_FACTOR = 3;
const PRIVATE_COST_FACTOR = 12;
const VISITED_COST_MULTIPLIER = 4;
const U_TURN_COST = 5000;
const MEDIAN_U_TURN_COST = 1200;

export interface LoopCostings {
  /** Seeks streets with parking that the driver has not tried. */
  preferred: LoopCosting;
  /** For where the preferred loop is too long. */
  shortest: LoopCosting;
  /** For where every loop needs a U-turn. */
  shortestWithUTurns: LoopCosting;
  /** Returns whether an earlier loop used the edge's street, in either direction. */
  isVisited(edge: GraphEdge): boolean;
}

export function createLoopCostings(
  { reader, liveSpeeds }: RoadGraph,
  { avoidTolls, avoidUnpaved, visitedEdgeIds }: ParsedParkingLoopRequest,
  parkingWayIds: ReadonlySet<number>,
): LoopCostings {
  const visitedIds = new Set(visitedEdgeIds);

  const isForbidden = (edge: GraphEdge) =>
    edge.roadClass === 'motorway' ||
    edge.use === 'ferry' ||
    (avoidTolls && edge.isToll) ||
    (avoidUnpaved && edge.isUnpaved) ||
    liveSpeeds.isClosed(edge.id);

  const isVisited = (edge: GraphEdge) =>
    visitedIds.size > 0 &&
    (visitedIds.has(edge.id) || visitedIds.has(reader.getOpposingEdge(edge).id));

  const getUniformCostFactor = (edge: GraphEdge) => (isForbidden(edge) ? Infinity : 1);

  function getStreetCostFactor(edge: GraphEdge): number {
    if (parkingWayIds.has(edge.wayId)) return 1;
    if (edge.isDestinationOnly) return PRIVATE_COST_FACTOR;
    const isStreet = canCarStop(edge) && edge.roadClass !== 'trunk' && edge.roadClass !== 'service';
    return isStreet ? STREET_COST_FACTOR : UNPARKABLE_COST_FACTOR;
  }

  return {
    preferred: {
      getCostFactor: (edge) =>
        isForbidden(edge)
          ? Infinity
          : getStreetCostFactor(edge) * (isVisited(edge) ? VISITED_COST_MULTIPLIER : 1),
      uTurnCost: U_TURN_COST,
      medianUTurnCost: MEDIAN_U_TURN_COST,
    },
    shortest: {
      getCostFactor: getUniformCostFactor,
      uTurnCost: Infinity,
      medianUTurnCost: MEDIAN_U_TURN_COST / STREET_COST_FACTOR,
    },
    shortestWithUTurns: { getCostFactor: getUniformCostFactor, uTurnCost: 0, medianUTurnCost: 0 },
    isVisited,
  };
}
