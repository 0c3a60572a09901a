import { Injectable } from '@nestjs/common';
import { Gauge, Registry } from 'prom-client';

import type { Dataset } from '../datasets/dataset.ts';
import { type DatasetResource, DatasetService } from '../datasets/dataset.service.ts';
import { HealthService } from '../observability/health.service.ts';
import { RoadGraph } from './road-graph.ts';

type GraphInitializer = (graph: RoadGraph) => void | Promise<void>;

/** Holds the road graph of the active dataset. */
@Injectable()
export class RoadGraphService {
  private readonly initializers: GraphInitializer[] = [];
  private readonly graphs: DatasetResource<RoadGraph>;

  constructor(
    private readonly datasets: DatasetService,
    health: HealthService,
    registry: Registry,
  ) {
    this.graphs = datasets.registerResource({
      openResource: (dataset) => this.openGraph(dataset),
      closeResource: (graph) => graph.close(),
    });
    health.addReadinessCheck(
      'road graph',
      () => this.findGraph()?.valhalla.checkReadiness() ?? true,
    );
    const queueGauge: Gauge = new Gauge({
      name: 'virage_route_queue_length',
      help: 'Route searches that wait for a Valhalla thread.',
      registers: [registry],
      collect: () => queueGauge.set(this.findGraph()?.valhalla.queueLength ?? 0),
    });
  }

  /**
   * Throws `MAP_DATA_MISSING` if no map is imported. A replaced graph stays open until the requests
   * that hold it have finished.
   */
  getGraph(): RoadGraph {
    return this.graphs.getValue();
  }

  findGraph(): RoadGraph | undefined {
    return this.datasets.findActiveDataset() && this.getGraph();
  }

  /** Call it from a constructor. `initializeGraph` finishes before each graph serves a request. */
  addGraphInitializer(initializeGraph: GraphInitializer): void {
    this.initializers.push(initializeGraph);
  }

  private async openGraph(dataset: Dataset): Promise<RoadGraph> {
    const graph = await RoadGraph.open(dataset);
    try {
      await graph.valhalla.ensureProcess();
      for (const initializeGraph of this.initializers) await initializeGraph(graph);
    } catch (error) {
      await graph.close();
      throw error;
    }
    return graph;
  }
}
