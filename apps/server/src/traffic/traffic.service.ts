import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import type {
  PolylineRange,
  Route,
  TrafficLayerSegment,
  TrafficQuery,
  TrafficSegment,
} from '@virage/contracts';
import { Gauge, Registry } from 'prom-client';
import { Subject } from 'rxjs';

import { Clock } from '../common/clock.ts';
import { ServerConfig } from '../config/server-config.ts';
import type { RoadGraph } from '../road-graph/road-graph.ts';
import { RoadGraphService } from '../road-graph/road-graph.service.ts';
import { createFeatureDisabledTest } from './country-switches.ts';
import type { EdgeTraffic } from './edge-traffic.ts';
import { buildTrafficLayer } from './traffic-layer.ts';
import { TrafficRecordRepository } from './traffic-record.repository.ts';
import { TrafficReplica } from './traffic-replica.ts';
import { TrafficState } from './traffic-state.ts';

const EXPIRY_INTERVAL_MS = 250;
const SYNC_INTERVAL_MS = 3000;

/** Holds the live traffic of each open graph. Reads come from memory, and work without MySQL. */
@Injectable()
export class TrafficService implements OnModuleDestroy {
  /** The edges that have just closed, without the feed's closures that a new graph loads. */
  readonly closures = new Subject<EdgeTraffic[]>();
  private readonly logger = new Logger(TrafficService.name);
  private readonly replicaByGraph = new WeakMap<RoadGraph, TrafficReplica>();
  private syncedReplica?: TrafficReplica;

  constructor(
    private readonly roadGraphs: RoadGraphService,
    private readonly clock: Clock,
    repository: TrafficRecordRepository,
    config: ServerConfig,
    registry: Registry,
  ) {
    const isTrafficDisabledAt = createFeatureDisabledTest(config, 'traffic');
    roadGraphs.addGraphInitializer(async (graph) => {
      const state = new TrafficState(graph.reader, graph.liveSpeeds, isTrafficDisabledAt);
      const replica = new TrafficReplica(graph, state, repository, clock);
      // The new graph loads from MySQL, which lacks the serving graph's latest probes.
      await this.saveProbes();
      await replica.poller.pollChanges();
      this.replicaByGraph.set(graph, replica);
      state.closures.subscribe(this.closures);
    });
    const edgeGauge: Gauge = new Gauge({
      name: 'virage_traffic_edge_count',
      help: 'Directed edges with a live observation.',
      registers: [registry],
      collect: () => edgeGauge.set(this.findReplica()?.state.getEdgeCount() ?? 0),
    });
  }

  getReplica(graph = this.roadGraphs.getGraph()): TrafficReplica {
    return this.replicaByGraph.get(graph)!;
  }

  /** Returns undefined while no map is imported. */
  findReplica(): TrafficReplica | undefined {
    return this.roadGraphs.findGraph() && this.getReplica();
  }

  getPathTraffic(
    graph: RoadGraph,
    edges: Iterable<PolylineRange & { id: number }>,
  ): Pick<Route, 'trafficSegments' | 'hasLiveTraffic'> {
    const { state } = this.getReplica(graph);
    const trafficSegments: TrafficSegment[] = [];
    let hasLiveTraffic = false;
    for (const { id, fromIdx, toIdx } of edges) {
      if (toIdx === fromIdx) continue;
      const estimate = state.getEstimate(id);
      const level = estimate?.level ?? 'free';
      hasLiveTraffic ||= estimate !== undefined;
      const previous = trafficSegments.at(-1);
      if (previous?.level === level) previous.toIdx = toIdx;
      else trafficSegments.push({ fromIdx, toIdx, level });
    }
    return { trafficSegments, hasLiveTraffic };
  }

  getLayerSegments(query: TrafficQuery): TrafficLayerSegment[] {
    const replica = this.findReplica();
    return replica ? buildTrafficLayer(replica.graph.reader, replica.state, query) : [];
  }

  @Interval(EXPIRY_INTERVAL_MS)
  expireSpeeds(): void {
    this.findReplica()?.state.applyChanges(this.clock.getTimeMs());
  }

  /** Saves this instance's new probes, and reads what the other instances have saved. */
  @Interval(SYNC_INTERVAL_MS)
  async syncSpeeds(): Promise<void> {
    await this.saveProbes();
    await this.findReplica()?.poller.pollChanges();
  }

  async onModuleDestroy(): Promise<void> {
    await this.saveProbes().catch((error) => this.logger.warn(error));
  }

  /** After a map update, the replaced graph may still hold unsaved probes. */
  private async saveProbes(): Promise<void> {
    const replicas = new Set([this.syncedReplica, this.findReplica()]);
    this.syncedReplica = this.findReplica();
    for (const replica of replicas) await replica?.saveProbes();
  }
}
