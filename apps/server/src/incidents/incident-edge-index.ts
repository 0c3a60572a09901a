import type { RoadGraph } from '../road-graph/road-graph.ts';
import type { EdgeProjection } from '../road-graph/tiles/find-edges-near.ts';
import { matchPosition } from '../road-graph/tiles/match-position.ts';
import type { TrafficState } from '../traffic/traffic-state.ts';
import type { IncidentEntity } from './incident.entity.ts';
import { getIncidentSpeedKmh } from './incident-rules.ts';

export interface MatchedIncident extends EdgeProjection {
  incident: IncidentEntity;
}

/** The active incidents on the edges of one graph. Their effects on speed await `traffic.applyChanges`. */
export class IncidentEdgeIndex {
  private readonly matchByIncidentId = new Map<string, MatchedIncident>();
  private readonly matchesByEdgeId = new Map<number, Set<MatchedIncident>>();

  constructor(
    private readonly graph: RoadGraph,
    readonly traffic: TrafficState,
  ) {}

  getEdgeId(incidentId: string): number | undefined {
    return this.matchByIncidentId.get(incidentId)?.edge.id;
  }

  getMatches(edgeId: number): Iterable<MatchedIncident> {
    return this.matchesByEdgeId.get(edgeId) ?? [];
  }

  setIncident(incident: IncidentEntity): void {
    let match = this.matchByIncidentId.get(incident.id);
    if (match?.incident === incident) return;
    if (!match) {
      const projection = matchPosition(this.graph.reader, incident);
      if (!projection) return;
      match = { ...projection, incident };
      this.matchByIncidentId.set(incident.id, match);
      this.matchesByEdgeId.set(match.edge.id, new Set(this.getMatches(match.edge.id)).add(match));
    }
    match.incident = incident;

    const speedKmh = getIncidentSpeedKmh(incident, match.edge);
    if (speedKmh === undefined) return;
    this.traffic.addObservation(match.edge, {
      kind: 'incident',
      sourceKey: incident.id,
      speedKmh,
      observedAtMs: incident.createdAt.getTime(),
      expiresAtMs: incident.expiresAt.getTime(),
      extent: [match.fraction, match.fraction],
    });
  }

  deleteIncident(incidentId: string): void {
    const match = this.matchByIncidentId.get(incidentId);
    if (!match) return;
    this.matchByIncidentId.delete(incidentId);
    const edgeMatches = this.matchesByEdgeId.get(match.edge.id)!;
    edgeMatches.delete(match);
    if (edgeMatches.size === 0) this.matchesByEdgeId.delete(match.edge.id);
    this.traffic.removeObservation(match.edge.id, 'incident', incidentId);
  }

  replaceIncidents(incidents: IncidentEntity[]): void {
    const incidentIds = new Set(incidents.map(({ id }) => id));
    for (const id of this.matchByIncidentId.keys())
      if (!incidentIds.has(id)) this.deleteIncident(id);
    for (const incident of incidents) this.setIncident(incident);
  }
}
