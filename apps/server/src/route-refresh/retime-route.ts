import type { ParsedRouteRefreshRequest } from '@virage/contracts';

import type { RoadGraph } from '../road-graph/road-graph.ts';
import { getTravelTimeS } from '../road-graph/tiles/graph-edge.ts';
import { CLOSURE_DELAY_S } from '../traffic/traffic-state.ts';
import { entersClosure } from './closures-ahead.ts';
import type { KnownRoute } from './known-route.ts';

export type RouteProgress = Pick<
  ParsedRouteRefreshRequest,
  'edgeIndex' | 'edgeFraction' | 'origin' | 'destination'
>;

export interface RemainingRoute {
  durationS: number;
  /** Of each whole edge from the car's edge on. */
  durationsS: number[];
  /**
   * By edge index, the delays that another route could avoid, which excludes a jam on the car's own
   * edge. A closure ahead counts as `CLOSURE_DELAY_S`.
   */
  delaysS: Float32Array;
  /** Without closures behind the car or beyond the destination. */
  closedEdgeCount: number;
}

/** Adds the present delays to the free-flow durations of the edges that are left. */
export function retimeRoute(
  graph: RoadGraph,
  { edgeIds, freeFlowDurationsS }: KnownRoute,
  { edgeIndex, edgeFraction, origin, destination }: RouteProgress,
): RemainingRoute {
  const { reader, liveSpeeds } = graph;
  const remaining: RemainingRoute = {
    durationS: 0,
    durationsS: [],
    delaysS: new Float32Array(edgeIds.length),
    closedEdgeCount: 0,
  };
  const pathAhead = { edgeIds: edgeIds.subarray(edgeIndex), origin, destination };
  for (let index = edgeIndex; index < edgeIds.length; index++) {
    const edgeId = edgeIds[index]!;
    const remainingFraction = index === edgeIndex ? 1 - edgeFraction : 1;
    let durationS = freeFlowDurationsS[index]!;
    if (entersClosure(graph, pathAhead, index - edgeIndex)) {
      remaining.closedEdgeCount++;
      remaining.delaysS[index] = CLOSURE_DELAY_S;
    } else if (liveSpeeds.getSpeedKmh(edgeId) !== undefined) {
      const edge = reader.getEdge(edgeId);
      // A leg covers only part of its first and last edge, which shows in their durations.
      const drivenFraction = Math.min(1, durationS / getTravelTimeS(edge.lengthM, edge.speedKmh));
      const delayS = liveSpeeds.getDelayS(edge) * drivenFraction;
      durationS += delayS;
      if (index > edgeIndex) remaining.delaysS[index] = delayS;
    }
    remaining.durationsS.push(Math.round(durationS * 100) / 100);
    remaining.durationS += durationS * remainingFraction;
  }
  return remaining;
}
