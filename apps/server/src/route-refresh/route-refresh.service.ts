import { Injectable } from '@nestjs/common';
import {
  FASTER_ROUTE_MIN_SAVING_S,
  type ParsedRouteRefreshRequest,
  type Route,
  type RouteRefreshResponse,
  type RouteTiming,
} from '@virage/contracts';

import { ApiException } from '../common/api-exception.ts';
import { ActiveIncidentService } from '../incidents/active-incident.service.ts';
import { RoadGraphService } from '../road-graph/road-graph.service.ts';
import { RoutingService } from '../routing/routing.service.ts';
import { TrafficService } from '../traffic/traffic.service.ts';
import { KnownRouteCache } from './known-route-cache.ts';
import { type Refresh, ReplacementFinder } from './replacement-finder.ts';
import { retimeRoute } from './retime-route.ts';
import { createSearchSnapshot } from './saving-bounds.ts';

/** Stands for the part of a route that is behind the car. No edge has this id, so it is `free`. */
const DRIVEN_PART_ID = -1;

@Injectable()
export class RouteRefreshService {
  constructor(
    private readonly roadGraphs: RoadGraphService,
    private readonly knownRoutes: KnownRouteCache,
    private readonly replacementFinder: ReplacementFinder,
    private readonly traffic: TrafficService,
    private readonly incidents: ActiveIncidentService,
    routing: RoutingService,
  ) {
    routing.addRoutesListener((routes) => this.cacheRoutes(routes));
  }

  async refreshRoute(request: ParsedRouteRefreshRequest): Promise<RouteRefreshResponse> {
    const { routeId, edges, edgeIndex } = request;
    const graph = this.roadGraphs.getGraph();
    if (edges && edges.datasetId !== graph.datasetId) {
      return { replacement: await this.replacementFinder.findEquivalentRoute(request) };
    }
    const route =
      this.knownRoutes.findRoute(graph, routeId) ??
      (edges && this.knownRoutes.addRoute(graph, routeId, edges));
    if (!route) {
      throw new ApiException(
        'NOT_FOUND',
        'routeId is unknown here; repeat the request with edges.',
      );
    }
    if (edgeIndex >= route.edgeIds.length) {
      throw new ApiException(
        'VALIDATION_FAILED',
        `edgeIndex: expected less than ${route.edgeIds.length}, got ${edgeIndex}`,
      );
    }
    const refresh = { graph, request, route, remaining: retimeRoute(graph, route, request) };
    return {
      current: this.describeTiming(refresh),
      replacement: await this.replacementFinder.findReplacement(refresh),
    };
  }

  private describeTiming({
    graph,
    request: { edgeIndex },
    route,
    remaining,
  }: Refresh): RouteTiming {
    const edges = [{ id: DRIVEN_PART_ID, fromIdx: 0, toIdx: route.endIndexes[edgeIndex - 1] ?? 0 }];
    for (let index = edgeIndex; index < route.edgeIds.length; index++) {
      edges.push({
        id: route.edgeIds[index]!,
        fromIdx: edges.at(-1)!.toIdx,
        toIdx: route.endIndexes[index]!,
      });
    }
    return {
      remainingDurationS: Math.round(remaining.durationS),
      durationsS: remaining.durationsS,
      incidents: this.incidents.findEdgeIncidents(graph, route.edgeIds.subarray(edgeIndex)),
      hasClosureAhead: remaining.closedEdgeCount > 0,
      ...this.traffic.getPathTraffic(graph, edges),
    };
  }

  /** Planning counts as a route's first search. */
  private cacheRoutes(routes: Route[]): void {
    const graph = this.roadGraphs.getGraph();
    const { state } = this.traffic.getReplica(graph);
    const fastestS = Math.min(...routes.map(({ durationS }) => durationS));
    for (const { id, edges, steps, destination, distanceM, durationS } of routes) {
      if (edges.datasetId !== graph.datasetId) continue;
      const route = this.knownRoutes.addRoute(graph, id, edges);
      const progress = { edgeIndex: 0, edgeFraction: 0, origin: steps[0]!, destination };
      const remaining = retimeRoute(graph, route, progress);
      // A driver who picks a slower route has declined the faster one, until traffic changes.
      const savingS = Math.min(durationS - fastestS, FASTER_ROUTE_MIN_SAVING_S - 1);
      route.lastSearch = {
        savingS,
        ...createSearchSnapshot(state, remaining, { points: steps, distanceM }),
      };
    }
  }
}
