import { Injectable } from '@nestjs/common';
import {
  FASTER_ROUTE_MIN_SAVING_S,
  MAX_ROUTE_COUNT,
  type ParsedRouteRefreshRequest,
  type RouteReplacement,
} from '@virage/contracts';
import { minBy } from 'es-toolkit';
import { Counter, Registry } from 'prom-client';

import { ApiException } from '../common/api-exception.ts';
import type { RoadGraph } from '../road-graph/road-graph.ts';
import {
  type RoutePlan,
  type RouteSearchOptions,
  RoutingService,
} from '../routing/routing.service.ts';
import { TrafficService } from '../traffic/traffic.service.ts';
import { CLOSURE_DELAY_S } from '../traffic/traffic-state.ts';
import { entersClosure } from './closures-ahead.ts';
import type { KnownRoute } from './known-route.ts';
import type { RemainingRoute } from './retime-route.ts';
import {
  compareWithFreeFlowPath,
  createSearchSnapshot,
  getLostTimeS,
  getMaxSavingOverFreeFlowS,
  getMaxSavingSinceSearchS,
  hasLiveSaving,
  LOCAL_SEARCH_MIN_SAVING_S,
} from './saving-bounds.ts';

type SearchKind = 'live' | 'live_alternatives' | 'free_flow' | 'map_update';

const SEARCH_OPTIONS_BY_KIND: Record<SearchKind, RouteSearchOptions & { maxRouteCount: number }> = {
  live: { maxRouteCount: 1, isSinglePass: true },
  live_alternatives: { maxRouteCount: MAX_ROUTE_COUNT },
  free_flow: { maxRouteCount: 1, ignoreTraffic: true },
  map_update: { maxRouteCount: MAX_ROUTE_COUNT },
};

/** Where the single-pass search saves this much, the full search may reach the threshold. */
const FULL_SEARCH_MIN_SAVING_S = 90;
/** Two searches in the same traffic differ by less than this, through rounding and turn times. */
const SAVING_TOLERANCE_S = 5;

export interface Refresh {
  graph: RoadGraph;
  request: ParsedRouteRefreshRequest;
  route: KnownRoute;
  remaining: RemainingRoute;
}

/** Returns whether traffic has changed so that the full search may succeed where the single pass did not. */
function isFullSearchNeeded({ route, remaining }: Refresh, singlePassSavingS: number): boolean {
  if (singlePassSavingS >= FASTER_ROUTE_MIN_SAVING_S) return false;
  const lastSavingS = route.lastSearch?.savingS ?? 0;
  return (
    singlePassSavingS >= Math.max(FULL_SEARCH_MIN_SAVING_S, lastSavingS + SAVING_TOLERANCE_S) ||
    lastSavingS + getLostTimeS(remaining, route.lastSearch) >= FASTER_ROUTE_MIN_SAVING_S
  );
}

/** Looks for a route that should replace the current one, and searches only when one can exist. */
@Injectable()
export class ReplacementFinder {
  private readonly searchCounter: Counter<'kind'>;

  constructor(
    private readonly routing: RoutingService,
    private readonly traffic: TrafficService,
    registry: Registry,
  ) {
    this.searchCounter = new Counter({
      name: 'virage_refresh_searches_total',
      help: 'Route searches that refreshes could not skip.',
      labelNames: ['kind'],
      registers: [registry],
    });
  }

  /** If the search is refused, as under overload, the route stays, and the next refresh tries again. */
  async findReplacement(refresh: Refresh): Promise<RouteReplacement | undefined> {
    try {
      const kind = await this.selectSearch(refresh);
      return kind && (await this.searchReplacement(refresh, kind));
    } catch (error) {
      if (!(error instanceof ApiException)) throw error;
      // A closure without a replacement would tell the driver that there is no way around it.
      if (error.code === 'SERVICE_UNAVAILABLE' && refresh.remaining.closedEdgeCount > 0)
        throw error;
      return undefined;
    }
  }

  /** The route of the most similar length is the one that the driver chose on the old map. */
  async findEquivalentRoute(request: ParsedRouteRefreshRequest): Promise<RouteReplacement> {
    const plans = await this.planRoutes(request, 'map_update');
    const plan = minBy(plans, ({ path }) =>
      Math.abs(path.line.lengthM - request.remainingDistanceM),
    );
    return this.offerReplacement(plan!, 'map_update');
  }

  /** Returns undefined where an upper bound rules out a saving. The cheapest bound comes first. */
  private async selectSearch(refresh: Refresh): Promise<SearchKind | undefined> {
    const { graph, request, route, remaining } = refresh;
    if (!route.lastSearch) return 'live';
    const { state } = this.traffic.getReplica(graph);
    const maxSavingS = getMaxSavingSinceSearchS(state, remaining, route.lastSearch);
    if (maxSavingS < FASTER_ROUTE_MIN_SAVING_S) return undefined;
    if (remaining.closedEdgeCount > 0) return 'live';
    if (remaining.durationS < FASTER_ROUTE_MIN_SAVING_S) return undefined;

    const hasSaving = hasLiveSaving(graph, request, route, remaining);
    if (hasSaving) return 'live_alternatives';
    if (hasSaving === undefined)
      return (await this.isSlowerThanFreeFlow(refresh)) ? 'live' : undefined;
    route.lastSearch = { savingS: LOCAL_SEARCH_MIN_SAVING_S, ...this.createSnapshot(refresh) };
    return undefined;
  }

  private async isSlowerThanFreeFlow({ request, route, remaining }: Refresh): Promise<boolean> {
    const isBoundReached = () =>
      getMaxSavingOverFreeFlowS(remaining, request, route.freeFlowComparison) >=
      FASTER_ROUTE_MIN_SAVING_S;
    if (!isBoundReached() && !route.freeFlowComparison) {
      const [fastestPlan] = await this.planRoutes(request, 'free_flow');
      route.freeFlowComparison = compareWithFreeFlowPath(route, request, fastestPlan!.path);
    }
    return isBoundReached();
  }

  private createSnapshot({ graph, request, remaining }: Refresh) {
    const { origin, waypoints, destination, remainingDistanceM } = request;
    return createSearchSnapshot(this.traffic.getReplica(graph).state, remaining, {
      points: [origin, ...waypoints, destination],
      distanceM: remainingDistanceM,
    });
  }

  private async searchReplacement(
    refresh: Refresh,
    kind: SearchKind,
  ): Promise<RouteReplacement | undefined> {
    // Taken before the search, so that a change during it counts toward the next one.
    const snapshot = this.createSnapshot(refresh);
    let best = await this.findBestPlan(refresh, kind);
    if (kind === 'live' && isFullSearchNeeded(refresh, best.savingS)) {
      best = await this.findBestPlan(refresh, 'live_alternatives');
    }
    const { plan, savingS, avoidsClosure } = best;
    if (avoidsClosure) return this.offerReplacement(plan, 'closure');
    if (savingS >= FASTER_ROUTE_MIN_SAVING_S) return this.offerReplacement(plan, 'faster', savingS);
    refresh.route.lastSearch = { savingS: Math.max(0, savingS), ...snapshot };
    return undefined;
  }

  /** A trip that starts or ends inside a closure cannot avoid all of it, so closed edges are counted. */
  private async findBestPlan({ graph, request, remaining }: Refresh, kind: SearchKind) {
    const maxDurationS =
      remaining.closedEdgeCount > 0
        ? undefined
        : Math.round(remaining.durationS) - FASTER_ROUTE_MIN_SAVING_S;
    const plan = (await this.planRoutes(request, kind, maxDurationS))[0]!;
    const edgeIds = plan.path.edges.map(({ id }) => id);
    const pathAhead = { edgeIds, origin: request.origin, destination: request.destination };
    const closedEdges = edgeIds.filter((_id, index) => entersClosure(graph, pathAhead, index));
    const avoidedEdgeCount = remaining.closedEdgeCount - closedEdges.length;
    const savingS =
      Math.round(remaining.durationS) - plan.path.durationS + avoidedEdgeCount * CLOSURE_DELAY_S;
    return { plan, savingS, avoidsClosure: avoidedEdgeCount > 0 };
  }

  private planRoutes(
    request: ParsedRouteRefreshRequest,
    kind: SearchKind,
    maxDurationS?: number,
  ): Promise<RoutePlan[]> {
    this.searchCounter.inc({ kind });
    const { maxRouteCount, ...options } = SEARCH_OPTIONS_BY_KIND[kind];
    return this.routing.planRoutes(
      { ...request, maxRouteCount, purpose: 'reroute' },
      { ...options, maxDurationS, priority: 'refresh' },
    );
  }

  private offerReplacement(
    plan: RoutePlan,
    reason: RouteReplacement['reason'],
    savingS = 0,
  ): RouteReplacement {
    return { route: this.routing.offerRoutes([plan])[0]!, reason, savingS };
  }
}
