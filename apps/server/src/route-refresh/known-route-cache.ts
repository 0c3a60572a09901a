import { Injectable } from '@nestjs/common';
import type { RefreshEdges } from '@virage/contracts';
import { LRUCache } from 'lru-cache';

import type { RoadGraph } from '../road-graph/road-graph.ts';
import type { KnownRoute } from './known-route.ts';

/** Holds about 15,000 city routes. A client whose route was evicted sends its edges again. */
const MAX_CACHE_BYTES = 64 * 2 ** 20;
const ROUTE_OVERHEAD_BYTES = 1500;
const BYTES_PER_EDGE = 20;
const IDLE_LIFETIME_MS = 30 * 60_000;

/** The routes that this instance has recently planned or refreshed, for each graph. */
@Injectable()
export class KnownRouteCache {
  private readonly routesByGraph = new WeakMap<RoadGraph, LRUCache<string, KnownRoute>>();

  findRoute(graph: RoadGraph, routeId: string): KnownRoute | undefined {
    return this.routesByGraph.get(graph)?.get(routeId);
  }

  addRoute(graph: RoadGraph, routeId: string, edges: RefreshEdges): KnownRoute {
    let routes = this.routesByGraph.get(graph);
    if (!routes) {
      routes = new LRUCache({
        maxSize: MAX_CACHE_BYTES,
        ttl: IDLE_LIFETIME_MS,
        ttlAutopurge: true,
        updateAgeOnGet: true,
        sizeCalculation: ({ edgeIds }) => ROUTE_OVERHEAD_BYTES + edgeIds.length * BYTES_PER_EDGE,
      });
      this.routesByGraph.set(graph, routes);
    }
    const route = {
      edgeIds: new Float64Array(edges.ids),
      endIndexes: new Uint32Array(edges.endIndexes),
      freeFlowDurationsS: new Float32Array(edges.freeFlowDurationsS),
    };
    routes.set(routeId, route);
    return route;
  }
}
