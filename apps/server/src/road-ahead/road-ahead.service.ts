import { Injectable } from '@nestjs/common';
import type { RoadAhead, RoadAheadRequest } from '@virage/contracts';

import { DangerZoneService } from '../danger-zones/danger-zone.service.ts';
import { ActiveIncidentService } from '../incidents/active-incident.service.ts';
import { RoadGraphService } from '../road-graph/road-graph.service.ts';
import { getSpeedLimitRanges } from '../road-graph/road-path.ts';
import { matchPosition } from '../road-graph/tiles/match-position.ts';
import { predictPath } from './predict-path.ts';

@Injectable()
export class RoadAheadService {
  constructor(
    private readonly roadGraphs: RoadGraphService,
    private readonly dangerZones: DangerZoneService,
    private readonly incidents: ActiveIncidentService,
  ) {}

  findRoadAhead(position: RoadAheadRequest): RoadAhead | null {
    const graph = this.roadGraphs.findGraph();
    const start = graph && matchPosition(graph.reader, position);
    if (!graph || !start) return null;
    const path = predictPath(graph, start);
    return {
      polyline: [...path.line.polyline],
      edges: {
        datasetId: path.datasetId,
        ids: path.edges.map(({ id }) => id),
        endIndexes: path.edges.map(({ toIdx }) => toIdx),
      },
      road: graph.roadDetails.getRoadName(start.edge.wayId),
      speedLimits: getSpeedLimitRanges(graph.roadDetails, path),
      dangerZones: this.dangerZones.findPathZones(path),
      incidents: this.incidents.findPathIncidents(graph, path),
    };
  }
}
