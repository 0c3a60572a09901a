import { setImmediate } from 'node:timers/promises';

import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import type { BoundingBox, Incident, IncidentType, Point, RouteIncident } from '@virage/contracts';
import { getBoundingBoxAround, projectOntoPolyline } from '@virage/geo';
import { LRUCache } from 'lru-cache';
import { Subject } from 'rxjs';

import { Clock } from '../common/clock.ts';
import { ServerConfig } from '../config/server-config.ts';
import { InstanceEvents } from '../realtime/instance-events.ts';
import type { RoadGraph } from '../road-graph/road-graph.ts';
import { RoadGraphService } from '../road-graph/road-graph.service.ts';
import type { RoadPath } from '../road-graph/road-path.ts';
import { ChangePoller } from '../traffic/change-poller.ts';
import { createFeatureDisabledTest } from '../traffic/country-switches.ts';
import { GridIndex } from '../traffic/grid-index.ts';
import { TrafficService } from '../traffic/traffic.service.ts';
import type { IncidentEntity } from './incident.entity.ts';
import { IncidentRepository } from './incident.repository.ts';
import { IncidentEdgeIndex } from './incident-edge-index.ts';
import { getIncidentStatus } from './incident-rules.ts';

const CHANGE_TOPIC = 'incidents';
const POLL_INTERVAL_MS = 3000;
const EXPIRY_INTERVAL_MS = 1000;
const MAX_LISTED_INCIDENT_COUNT = 500;
const MAX_ENDED_INCIDENT_COUNT = 10_000;
/** A path may cover only part of an edge, and an incident on the rest of it is not on the path. */
const ON_PATH_TOLERANCE_M = 5;

interface IndexedIncident {
  incident: IncidentEntity;
  readonly box: BoundingBox;
}

/**
 * This instance's copy of the active incidents, indexed by position and by graph edge. It follows
 * MySQL, and serves every read from memory.
 */
@Injectable()
export class ActiveIncidentService implements OnModuleInit {
  readonly changes = new Subject<{ incident: Incident; isNew: boolean }>();
  private readonly entryById = new Map<string, IndexedIncident>();
  private readonly spatialIndex = new GridIndex<IndexedIncident>();
  /** Stops a read that raced with a write from reactivating an ended incident. */
  private readonly endedVersionById = new LRUCache<string, number>({
    max: MAX_ENDED_INCIDENT_COUNT,
  });
  private readonly edgeIndexByGraph = new WeakMap<RoadGraph, IncidentEdgeIndex>();
  private readonly poller: ChangePoller;
  private readonly isPoliceDisabledAt: (point: Point) => boolean;
  private syncedEdgeIndex?: IncidentEdgeIndex;

  constructor(
    private readonly roadGraphs: RoadGraphService,
    private readonly instanceEvents: InstanceEvents,
    private readonly clock: Clock,
    repository: IncidentRepository,
    traffic: TrafficService,
    config: ServerConfig,
  ) {
    this.isPoliceDisabledAt = createFeatureDisabledTest(config, 'police');
    this.poller = new ChangePoller(clock, async (since) => {
      this.applyChanges(
        await (since ? repository.findUpdatedSince(since) : repository.findUnexpired()),
      );
    });
    instanceEvents.addListener(CHANGE_TOPIC, () => this.pollIncidents());
    roadGraphs.addGraphInitializer(async (graph) => {
      const edgeIndex = new IncidentEdgeIndex(graph, traffic.getReplica(graph).state);
      for (const { incident } of this.entryById.values()) {
        edgeIndex.setIncident(incident);
        await setImmediate();
      }
      edgeIndex.traffic.applyChanges(clock.getTimeMs());
      this.edgeIndexByGraph.set(graph, edgeIndex);
    });
  }

  async onModuleInit(): Promise<void> {
    await this.pollIncidents();
  }

  isTypeDisabled(report: Point & { type: IncidentType }): boolean {
    return report.type === 'police' && this.isPoliceDisabledAt(report);
  }

  findIncidentsInBoxes(boxes: BoundingBox[]): Incident[] {
    const entries = new Set<IndexedIncident>();
    for (const box of boxes) {
      const maxCount = MAX_LISTED_INCIDENT_COUNT - entries.size;
      for (const entry of this.spatialIndex.findItems(box, maxCount)) entries.add(entry);
    }
    return Array.from(entries, ({ incident }) => this.toIncident(incident)).filter(isActive);
  }

  findEdgeIncidents(graph: RoadGraph, edgeIds: Iterable<number>): Incident[] {
    const edgeIndex = this.edgeIndexByGraph.get(graph)!;
    const incidents = new Set<IncidentEntity>();
    for (const edgeId of edgeIds) {
      for (const { incident } of edgeIndex.getMatches(edgeId)) incidents.add(incident);
    }
    return Array.from(incidents, (incident) => this.toIncident(incident, graph)).filter(isActive);
  }

  /** Ordered by `offsetM`. */
  findPathIncidents(graph: RoadGraph, { line, edges }: RoadPath): RouteIncident[] {
    const edgeIndex = this.edgeIndexByGraph.get(graph)!;
    const incidents: RouteIncident[] = [];
    for (const { id, fromIdx, toIdx } of edges) {
      for (const { incident, point } of edgeIndex.getMatches(id)) {
        const { offsetM, distanceM } = projectOntoPolyline(
          line,
          point,
          line.offsetsM[fromIdx],
          line.offsetsM[toIdx],
        );
        if (distanceM <= ON_PATH_TOLERANCE_M)
          incidents.push({ ...this.toIncident(incident, graph), offsetM });
      }
    }
    return incidents.filter(isActive).sort((first, second) => first.offsetM - second.offsetM);
  }

  toIncident(entity: IncidentEntity, graph = this.roadGraphs.findGraph()): Incident {
    const { id, type, lat, lng, heading, confirmations, dismissals } = entity;
    const [edgeId, oppositeId] = graph ? this.edgeIndexByGraph.get(graph)!.getEdgeIds(id) : [];
    return {
      id,
      type,
      lat,
      lng,
      heading,
      isHeadingUnknown: entity.isHeadingUnknown || undefined,
      comment: entity.comment ?? undefined,
      authorId: entity.authorId ?? '',
      createdAt: entity.createdAt.toISOString(),
      expiresAt: entity.expiresAt.toISOString(),
      confirmations,
      dismissals,
      status: getIncidentStatus(entity, this.clock.getTimeMs()),
      edge:
        graph && edgeId !== undefined
          ? { datasetId: graph.datasetId, id: edgeId, oppositeId }
          : undefined,
    };
  }

  /** Applies rows that this instance has written, and tells the other instances to read them. */
  publishChanges(incidents: IncidentEntity[]): void {
    this.applyChanges(incidents);
    this.instanceEvents.publishEvent(CHANGE_TOPIC);
  }

  @Interval(POLL_INTERVAL_MS)
  pollIncidents(): Promise<void> {
    return this.poller.pollChanges();
  }

  @Interval(EXPIRY_INTERVAL_MS)
  expireIncidents(): void {
    const nowMs = this.clock.getTimeMs();
    const edgeIndex = this.syncEdgeIndex();
    for (const { incident } of this.entryById.values()) {
      if (getIncidentStatus(incident, nowMs) !== 'active') this.endIncident(incident, edgeIndex);
    }
    edgeIndex?.traffic.applyChanges(nowMs);
  }

  private applyChanges(incidents: IncidentEntity[]): void {
    const nowMs = this.clock.getTimeMs();
    const edgeIndex = this.syncEdgeIndex();
    for (const incident of incidents) {
      const knownVersion =
        this.entryById.get(incident.id)?.incident.version ?? this.endedVersionById.get(incident.id);
      if (incident.version <= (knownVersion ?? 0) || this.isTypeDisabled(incident)) continue;
      if (getIncidentStatus(incident, nowMs) === 'active') this.setIncident(incident, edgeIndex);
      else this.endIncident(incident, edgeIndex);
    }
    edgeIndex?.traffic.applyChanges(nowMs);
  }

  private setIncident(incident: IncidentEntity, edgeIndex?: IncidentEdgeIndex): void {
    const knownEntry = this.entryById.get(incident.id);
    if (knownEntry) {
      knownEntry.incident = incident;
    } else {
      const entry = { incident, box: getBoundingBoxAround(incident, 0) };
      this.entryById.set(incident.id, entry);
      this.spatialIndex.addItem(entry);
    }
    edgeIndex?.setIncident(incident);
    const isNew = !knownEntry && !this.endedVersionById.has(incident.id);
    this.changes.next({ incident: this.toIncident(incident), isNew });
  }

  private endIncident(incident: IncidentEntity, edgeIndex?: IncidentEdgeIndex): void {
    this.endedVersionById.set(incident.id, incident.version);
    const entry = this.entryById.get(incident.id);
    if (!entry) return;
    this.entryById.delete(incident.id);
    this.spatialIndex.deleteItem(entry);
    edgeIndex?.deleteIncident(incident.id);
    // The comment may be the reason why a moderator hid the incident.
    this.changes.next({ incident: this.toIncident({ ...incident, comment: null }), isNew: false });
  }

  /** Returns the active graph's index. A new graph first gets the changes made while it was opening. */
  private syncEdgeIndex(): IncidentEdgeIndex | undefined {
    const graph = this.roadGraphs.findGraph();
    const edgeIndex = graph && this.edgeIndexByGraph.get(graph);
    if (edgeIndex !== this.syncedEdgeIndex) {
      edgeIndex?.replaceIncidents(Array.from(this.entryById.values(), ({ incident }) => incident));
      this.syncedEdgeIndex = edgeIndex;
    }
    return edgeIndex;
  }
}

function isActive({ status }: Incident): boolean {
  return status === 'active';
}
