import type { RoadGraph } from '../road-graph/road-graph.ts';
import type { EdgeProjection } from '../road-graph/tiles/find-edges-near.ts';
import type { TrafficState } from '../traffic/traffic-state.ts';
import type { IncidentEntity } from './incident.entity.ts';
import { getIncidentSpeedKmh } from './incident-rules.ts';
import { matchIncident } from './match-incident.ts';

interface MatchedIncident extends EdgeProjection {
  incident: IncidentEntity;
}

/** The active incidents on the edges of one graph. Their effects on speed await `traffic.applyChanges`. */
export class IncidentEdgeIndex {
  private readonly matchesByIncidentId = new Map<string, MatchedIncident[]>();
  private readonly matchesByEdgeId = new Map<number, Set<MatchedIncident>>();

  constructor(
    private readonly graph: RoadGraph,
    readonly traffic: TrafficState,
  ) {}

  getEdgeIds(incidentId: string): number[] {
    return this.matchesByIncidentId.get(incidentId)?.map(({ edge }) => edge.id) ?? [];
  }

  getMatches(edgeId: number): Iterable<MatchedIncident> {
    return this.matchesByEdgeId.get(edgeId) ?? [];
  }

  setIncident(incident: IncidentEntity): void {
    const knownMatches = this.matchesByIncidentId.get(incident.id);
    if (knownMatches?.[0]?.incident === incident) return;
    for (const match of knownMatches ?? this.addMatches(incident)) {
      match.incident = incident;
      const speedKmh = getIncidentSpeedKmh(incident, match.edge);
      if (speedKmh === undefined) continue;
      this.traffic.addObservation(match.edge, {
        kind: 'incident',
        sourceKey: incident.id,
        speedKmh,
        observedAtMs: incident.createdAt.getTime(),
        expiresAtMs: incident.expiresAt.getTime(),
        extent: [match.fraction, match.fraction],
      });
    }
  }

  deleteIncident(incidentId: string): void {
    for (const match of this.matchesByIncidentId.get(incidentId) ?? []) {
      const edgeMatches = this.matchesByEdgeId.get(match.edge.id)!;
      edgeMatches.delete(match);
      if (edgeMatches.size === 0) this.matchesByEdgeId.delete(match.edge.id);
      this.traffic.removeObservation(match.edge.id, 'incident', incidentId);
    }
    this.matchesByIncidentId.delete(incidentId);
  }

  replaceIncidents(incidents: IncidentEntity[]): void {
    const incidentIds = new Set(incidents.map(({ id }) => id));
    for (const id of this.matchesByIncidentId.keys())
      if (!incidentIds.has(id)) this.deleteIncident(id);
    for (const incident of incidents) this.setIncident(incident);
  }

  private addMatches(incident: IncidentEntity): MatchedIncident[] {
    const matches = matchIncident(this.graph.reader, incident).map((projection) => ({
      ...projection,
      incident,
    }));
    this.matchesByIncidentId.set(incident.id, matches);
    for (const match of matches) {
      this.matchesByEdgeId.set(match.edge.id, new Set(this.getMatches(match.edge.id)).add(match));
    }
    return matches;
  }
}
