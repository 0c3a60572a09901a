import { Injectable } from '@nestjs/common';
import type { RouteDangerZone } from '@virage/contracts';

import { ServerConfig } from '../config/server-config.ts';
import { type DatasetResource, DatasetService } from '../datasets/dataset.service.ts';
import { RecordFileReader } from '../datasets/record-file.ts';
import { RoadGraphService } from '../road-graph/road-graph.service.ts';
import type { RoadPath } from '../road-graph/road-path.ts';
import { getHazardsPath, type WayHazards } from './hazard.ts';
import { findPathZones } from './path-zones.ts';

@Injectable()
export class DangerZoneService {
  private readonly hazardFile: DatasetResource<RecordFileReader<WayHazards>>;

  constructor(
    private readonly config: ServerConfig,
    private readonly roadGraphs: RoadGraphService,
    datasets: DatasetService,
  ) {
    this.hazardFile = datasets.registerResource({
      openResource: (dataset) =>
        new RecordFileReader<WayHazards>(getHazardsPath(dataset), { hazards: [] }),
      closeResource: (reader) => reader.close(),
    });
  }

  /** Needs no database. Hazards are keyed by way id, so a path from a replaced dataset works too. */
  findPathZones(path: RoadPath): RouteDangerZone[] {
    const hazardFile = this.hazardFile.getValue();
    const { roadDetails } = this.roadGraphs.getGraph();
    return findPathZones(path, {
      getWayHazards: (wayId) => this.removeDisabledCameras(hazardFile.getRecord(wayId)),
      getSpeedLimit: (edge) => roadDetails.getSpeedLimit(edge),
    });
  }

  private removeDisabledCameras(record: WayHazards): WayHazards {
    const { countryCode, hazards } = record;
    const hasCamera = hazards.some(({ kind }) => kind === 'camera');
    if (!hasCamera || !this.config.isFeatureDisabled('camera', countryCode)) return record;
    return { countryCode, hazards: hazards.filter(({ kind }) => kind !== 'camera') };
  }
}
