import type { AvoidOptions } from '@virage/contracts';
import { sortBy } from 'es-toolkit';

import type { RoadGraph } from '../road-graph/road-graph.ts';
import { searchEdges } from '../road-graph/search-edges.ts';
import type { EdgeProjection } from '../road-graph/tiles/find-edges-near.ts';
import {
  getRoadClassRank,
  getTravelTimeS,
  type GraphEdge,
  isUTurn,
  type RoadClass,
} from '../road-graph/tiles/graph-edge.ts';
import { getTurnTimeS } from '../road-graph/tiles/turn-time.ts';
import type { RouteProgress, RouteTimeline } from './route-timeline.ts';

/** Of the way from the route to the stop, and of the way back. */
const MAX_LEG_DURATION_S = 900;
const MAX_SETTLED_EDGE_COUNT = 3000;
/** The first junction with the route may not be the best one, so the search runs on for this long. */
const MAX_EXTRA_SEARCH_DURATION_S = 45;
/** A minute of detour weighs as much as ten minutes of driving toward the stop. */
const DRIVING_TIME_WEIGHT = 0.1;
/** This far from the stop, a search no longer turns off a larger road into one of these. */
const MAX_ENTRY_COST_BY_ROAD_CLASS: Partial<Record<RoadClass, number>> = {
  service: 75,
  residential: 150,
};
const U_TURN_DURATION_S = 20;

export interface Detour {
  detourS: number;
  /** From the car to the stop. */
  distanceM: number;
  /** Lower is better. */
  score: number;
}

/** The way between the route and the stop, with the progress at the stop. */
interface Leg extends RouteProgress {
  durationS: number;
}

interface Turn {
  edge: GraphEdge;
  durationS: number;
  maxCost: number;
}

/** The search reaches `edge` at `fraction` of its length, `cost` seconds from the stop. */
interface Label {
  edge: GraphEdge;
  fraction: number;
  cost: number;
  distanceM: number;
}

/**
 * Measures a detour with two small searches from the stop: one against the traffic to where the car
 * leaves the route, and one with it to where the car rejoins. Their cost is independent of the route's length.
 */
export class DetourSearch {
  /** The searches of neighbouring stops cover the same roads. */
  private readonly forwardTurnsByEdgeId = new Map<number, Turn[]>();
  private readonly backwardTurnsByEdgeId = new Map<number, Turn[]>();

  constructor(
    private readonly graph: RoadGraph,
    private readonly timeline: RouteTimeline,
    private readonly avoidOptions: AvoidOptions,
  ) {}

  /**
   * Returns undefined if the stop is out of reach of the route ahead, or clearly beyond `maxDetourS`.
   * As in routing, the car may arrive in either direction, and leaves without turning round.
   */
  measureDetour({ edge, fraction }: EdgeProjection, maxDetourS: number): Detour | undefined {
    const { reader, liveSpeeds } = this.graph;
    const stops = [
      { edge, fraction, cost: 0, distanceM: 0 },
      { edge: reader.getOpposingEdge(edge), fraction: 1 - fraction, cost: 0, distanceM: 0 },
    ].filter((stop) => stop.edge.isDrivable && !liveSpeeds.isClosed(stop.edge.id));
    let best: Detour | undefined;
    let maxLegDurationS = Math.min(MAX_LEG_DURATION_S, maxDetourS + MAX_EXTRA_SEARCH_DURATION_S);
    for (const stop of sortBy(stops, [(label) => !this.findJunction(label, false)])) {
      const arrival = this.findBestLeg(stop, false, maxLegDurationS);
      const departure = arrival && this.findBestLeg(stop, true, maxLegDurationS);
      if (!departure) continue;
      const detourS = Math.max(0, arrival.timeS - departure.timeS);
      const score = detourS + DRIVING_TIME_WEIGHT * arrival.timeS;
      if (!best || score < best.score) best = { detourS, distanceM: arrival.distanceM, score };
      maxLegDurationS = arrival.durationS + departure.durationS;
    }
    return best;
  }

  /**
   * Searching backward, returns the earliest arrival at the stop. Searching forward, returns the
   * latest departure from it that would keep the route's schedule.
   */
  private findBestLeg(stop: Label, isForward: boolean, maxDurationS: number): Leg | undefined {
    const sign = isForward ? -1 : 1;
    let best: Leg | undefined;
    let maxCost = maxDurationS;
    let settledCount = 0;
    for (const label of searchEdges([stop], (settled) => this.expandLabel(settled, isForward))) {
      if (label.cost > maxCost || ++settledCount > MAX_SETTLED_EDGE_COUNT) break;
      const junction = this.findJunction(label, isForward);
      if (!junction) continue;
      maxCost = Math.min(maxCost, label.cost + Math.min(label.cost, MAX_EXTRA_SEARCH_DURATION_S));
      const timeS = junction.timeS + sign * label.cost;
      if (best && sign * timeS >= sign * best.timeS) continue;
      best = {
        timeS,
        distanceM: junction.distanceM + sign * label.distanceM,
        durationS: label.cost,
      };
    }
    return best;
  }

  /** The car cannot leave the route at a point that it has passed. */
  private findJunction({ edge, fraction }: Label, isForward: boolean): RouteProgress | undefined {
    const progress = this.timeline.findProgress(edge.id, fraction);
    return progress && (isForward || progress.distanceM >= 0) ? progress : undefined;
  }

  private expandLabel(label: Label, isForward: boolean): Label[] {
    if (this.findJunction(label, isForward)) return [];
    const { edge, fraction } = label;
    const drivenM = edge.lengthM * (isForward ? 1 - fraction : fraction);
    const delayS = this.graph.liveSpeeds.getDelayS(edge, drivenM);
    const cost = label.cost + getTravelTimeS(drivenM, edge.speedKmh) + delayS;
    return this.getTurns(edge, isForward)
      .filter((turn) => cost <= turn.maxCost)
      .map((turn) => ({
        edge: turn.edge,
        fraction: isForward ? 0 : 1,
        cost: cost + turn.durationS,
        distanceM: label.distanceM + drivenM,
      }));
  }

  private getTurns(edge: GraphEdge, isForward: boolean): Turn[] {
    const turnsByEdgeId = isForward ? this.forwardTurnsByEdgeId : this.backwardTurnsByEdgeId;
    if (!turnsByEdgeId.has(edge.id)) turnsByEdgeId.set(edge.id, this.listTurns(edge, isForward));
    return turnsByEdgeId.get(edge.id)!;
  }

  private listTurns(edge: GraphEdge, isForward: boolean): Turn[] {
    const { reader } = this.graph;
    const neighbours = isForward ? reader.getNextEdges(edge) : reader.getPreviousEdges(edge);
    // As in Valhalla, a car turns round only at a dead end.
    const isDeadEnd = neighbours.every((neighbour) => isUTurn(edge, neighbour));
    return neighbours.flatMap((neighbour) => {
      const isOnRoute = this.timeline.findProgress(neighbour.id, 0) !== undefined;
      if (!isDeadEnd && isUTurn(edge, neighbour)) return [];
      if (!isOnRoute && this.isAvoided(neighbour)) return [];
      const isDescent = !isOnRoute && getRoadClassRank(neighbour) > getRoadClassRank(edge);
      const [fromEdge, toEdge] = isForward ? [edge, neighbour] : [neighbour, edge];
      return {
        edge: neighbour,
        durationS: isDeadEnd ? U_TURN_DURATION_S : getTurnTimeS(reader, fromEdge, toEdge),
        maxCost:
          (isDescent ? MAX_ENTRY_COST_BY_ROAD_CLASS[neighbour.roadClass] : undefined) ?? Infinity,
      };
    });
  }

  private isAvoided({ id, isToll, isUnpaved }: GraphEdge): boolean {
    const { avoidTolls, avoidUnpaved } = this.avoidOptions;
    return (
      (avoidTolls && isToll) || (avoidUnpaved && isUnpaved) || this.graph.liveSpeeds.isClosed(id)
    );
  }
}
