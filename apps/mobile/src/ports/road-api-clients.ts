import type {
  Incident,
  IncidentReport,
  IncidentVote,
  ProbeBatch,
  TrafficLayerSegment,
  TrafficQuery,
} from '@virage/contracts';

export interface TrafficApi {
  findSegments(query: TrafficQuery, signal?: AbortSignal): Promise<TrafficLayerSegment[]>;
  sendProbes(batch: ProbeBatch): Promise<void>;
}

export interface IncidentApi {
  /** Returns another driver's incident when the report counts as a confirmation of it. */
  sendReport(report: IncidentReport): Promise<Incident>;
  sendVote(incidentId: string, vote: IncidentVote): Promise<Incident>;
}

export interface RoadApiClients {
  traffic: TrafficApi;
  incidents: IncidentApi;
}
