import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import type { Language, RoadName, Route } from '@virage/contracts';
import { toPoint } from '@virage/geo';

import { DangerZoneService } from '../danger-zones/danger-zone.service.ts';
import { ActiveIncidentService } from '../incidents/active-incident.service.ts';
import type { DrivingPath } from '../road-graph/driving-path.ts';
import type { RoadGraph } from '../road-graph/road-graph.ts';
import { getEdgeRanges, getSpeedLimitRanges } from '../road-graph/road-path.ts';
import { TrafficService } from '../traffic/traffic.service.ts';
import { CountryBorders } from './country-borders.ts';
import { createSteps } from './route-steps.ts';
import type { ResolvedTarget } from './target-resolver.ts';

export interface RouteDescription {
  kind: Route['kind'];
  /** The stops, then the destination. */
  targets: ResolvedTarget[];
  mainRoad: RoadName;
  language: Language;
}

/** Adds to a path all that the phone needs to guide along it. It uses no database. */
@Injectable()
export class RouteAssembler {
  constructor(
    private readonly traffic: TrafficService,
    private readonly incidents: ActiveIncidentService,
    private readonly dangerZones: DangerZoneService,
    private readonly borders: CountryBorders,
  ) {}

  assembleRoute(
    graph: RoadGraph,
    path: DrivingPath,
    { kind, targets, mainRoad, language }: RouteDescription,
  ): Route {
    const { line, edges } = path;
    const destination = targets.at(-1)!;
    const isLoop = kind === 'parking_loop';
    // A loop passes the destination, and ends at a point of the road itself.
    const targetPoints = isLoop
      ? [toPoint(line.polyline.at(-1)!)]
      : targets.map(({ point }) => point);
    const steps = createSteps(graph, path, targetPoints, language, {
      arrivalTarget: isLoop ? 'parking_loop_end' : undefined,
      entranceLabel: destination.entrance?.label,
    });
    const incidents = this.incidents.findPathIncidents(graph, path);
    return {
      id: randomUUID(),
      kind,
      polyline: [...line.polyline],
      distanceM: Math.round(line.lengthM),
      durationS: path.durationS,
      steps,
      edges: {
        datasetId: path.datasetId,
        ids: edges.map(({ id }) => id),
        endIndexes: edges.map(({ toIdx }) => toIdx),
        durationsS: path.durationsS,
        freeFlowDurationsS: path.freeFlowDurationsS,
      },
      ...this.traffic.getPathTraffic(graph, edges),
      incidentIds: incidents.map(({ id }) => id),
      incidents,
      dangerZones: this.dangerZones.findPathZones(path),
      speedLimits: getSpeedLimitRanges(graph.roadDetails, path),
      tunnels: getEdgeRanges(edges, ({ isTunnel }) => isTunnel),
      ferries: getEdgeRanges(edges, ({ use }) => use === 'ferry'),
      hasToll: edges.some(({ isToll }) => isToll),
      hasUnpaved: edges.some(({ isUnpaved, use }) => isUnpaved && use !== 'ferry'),
      borderCrossings: this.borders.findCrossings(line),
      mainRoad,
      destination: destination.point,
      entrance: destination.entrance,
      arrivalSide: steps.at(-1)!.arrivalSide!,
    };
  }
}
