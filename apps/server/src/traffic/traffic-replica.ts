import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { type Polyline, PROBE_LIFETIME_MS } from '@virage/contracts';
import { memoize, round } from 'es-toolkit';

import type { Clock } from '../common/clock.ts';
import type { RoadGraph } from '../road-graph/road-graph.ts';
import type { GraphEdge } from '../road-graph/tiles/graph-edge.ts';
import { matchPolyline } from '../road-graph/tiles/match-polyline.ts';
import { ChangePoller } from './change-poller.ts';
import {
  createEdgeAnchor,
  type FeedContent,
  resolveEdgeAnchor,
  type StoredProbe,
  type StoredStretch,
  type TrafficRecord,
} from './traffic-record.ts';
import type { TrafficRecordRepository } from './traffic-record.repository.ts';
import type { TrafficState } from './traffic-state.ts';

/** Keeps one record well under MySQL's packet limit. */
const MAX_UNSAVED_PROBE_COUNT = 50_000;

interface UnsavedProbe {
  edge: GraphEdge;
  sourceKey: string;
  speedKmh: number;
}

type PendingRecord = Omit<TrafficRecord, 'updatedAt'>;

/** Keeps the traffic of one graph on this instance in step with the records in MySQL. */
export class TrafficReplica {
  readonly poller: ChangePoller;
  /** Each graph has its own, so that a new graph also reads what this instance wrote for the old one. */
  private readonly writerId = randomUUID();
  private readonly unsavedProbes: UnsavedProbe[] = [];
  private pendingRecord?: PendingRecord;
  /** A record takes its oldest probe's time, so that probes queued during an outage do not count as new. */
  private firstUnsavedTimeMs = 0;

  constructor(
    readonly graph: RoadGraph,
    readonly state: TrafficState,
    private readonly repository: TrafficRecordRepository,
    private readonly clock: Clock,
  ) {
    this.poller = new ChangePoller(clock, (since) => this.loadRecords(since));
  }

  /** Takes effect in `state.applyChanges`, and reaches MySQL in `saveProbes`. */
  addProbe(edge: GraphEdge, sourceKey: string, speedKmh: number): void {
    const nowMs = this.clock.getTimeMs();
    const isAccepted = this.addProbeObservation(edge, sourceKey, speedKmh, nowMs);
    if (nowMs - this.firstUnsavedTimeMs >= PROBE_LIFETIME_MS) this.unsavedProbes.length = 0;
    if (!isAccepted || this.unsavedProbes.length >= MAX_UNSAVED_PROBE_COUNT) return;
    if (this.unsavedProbes.length === 0) this.firstUnsavedTimeMs = nowMs;
    this.unsavedProbes.push({ edge, sourceKey, speedKmh });
  }

  /** A failed write is repeated by the next call, with the same key and expiry. */
  async saveProbes(): Promise<void> {
    await this.savePendingRecord();
    this.pendingRecord ??= this.takeProbeRecord();
    await this.savePendingRecord();
  }

  /** Yields to the event loop first, so that a feed of thousands of segments delays no other request. */
  async matchFeedPolyline(polyline: Polyline): Promise<StoredStretch[]> {
    await setImmediate();
    return matchPolyline(this.graph.reader, polyline).map(({ edge, fromFraction, toFraction }) => [
      edge.id,
      round(fromFraction, 4),
      round(toFraction, 4),
    ]);
  }

  /** Resolves once the records are durable and routes reflect them. */
  async saveFeedRecords(records: TrafficRecord<FeedContent>[]): Promise<void> {
    await this.repository.saveRecords(records, this.writerId);
    for (const record of records) this.addFeedObservations(record, record.content);
    this.state.applyChanges(this.clock.getTimeMs());
  }

  /** A record has one time and is ordered by edge, so it does not show which probes came together. */
  private takeProbeRecord(): PendingRecord | undefined {
    const getAnchor = memoize((edge: GraphEdge) => createEdgeAnchor(this.graph.reader, edge));
    const probes = this.unsavedProbes
      .splice(0)
      .sort((first, second) => first.edge.id - second.edge.id)
      .map(({ edge, sourceKey, speedKmh }): StoredProbe => [
        edge.id,
        sourceKey,
        round(speedKmh, 1),
        getAnchor(edge),
      ]);
    if (probes.length === 0) return undefined;
    return {
      key: randomUUID(),
      datasetId: this.graph.datasetId,
      content: { kind: 'probes', probes },
      expiresAt: new Date(this.firstUnsavedTimeMs + PROBE_LIFETIME_MS),
    };
  }

  private async savePendingRecord(): Promise<void> {
    const record = this.pendingRecord;
    if (!record) return;
    // Other instances poll by `updatedAt`, so each attempt needs a new one.
    await this.repository.saveRecords(
      [{ ...record, updatedAt: this.clock.getDate() }],
      this.writerId,
    );
    if (this.pendingRecord === record) this.pendingRecord = undefined;
  }

  private async loadRecords(since = new Date(0)): Promise<void> {
    const resolvedEdges = new Map<string, GraphEdge | undefined>();
    for await (const record of this.repository.readRecords(
      since,
      this.clock.getDate(),
      this.writerId,
    )) {
      const { content } = record;
      if (content.kind === 'probes') {
        await this.loadProbes(record, content.probes, resolvedEdges);
      } else if (record.datasetId === this.graph.datasetId) {
        this.addFeedObservations(record, content);
      } else {
        const stretches = await this.matchFeedPolyline(content.polyline);
        this.addFeedObservations(record, { ...content, stretches });
      }
    }
    this.state.applyChanges(this.clock.getTimeMs());
  }

  /** `resolvedEdges` caches this graph's equivalents of other datasets' edges. */
  private async loadProbes(
    { datasetId, expiresAt }: TrafficRecord,
    probes: StoredProbe[],
    resolvedEdges: Map<string, GraphEdge | undefined>,
  ): Promise<void> {
    const { reader } = this.graph;
    const observedAtMs = expiresAt.getTime() - PROBE_LIFETIME_MS;
    for (const [edgeId, sourceKey, speedKmh, anchor] of probes) {
      let edge: GraphEdge | undefined;
      if (datasetId === this.graph.datasetId) {
        edge = reader.getEdge(edgeId);
      } else {
        const key = `${datasetId}:${edgeId}`;
        if (!resolvedEdges.has(key)) {
          await setImmediate();
          resolvedEdges.set(key, resolveEdgeAnchor(reader, anchor));
        }
        edge = resolvedEdges.get(key);
      }
      if (edge) this.addProbeObservation(edge, sourceKey, speedKmh, observedAtMs);
    }
  }

  private addProbeObservation(
    edge: GraphEdge,
    sourceKey: string,
    speedKmh: number,
    observedAtMs: number,
  ): boolean {
    const expiresAtMs = observedAtMs + PROBE_LIFETIME_MS;
    return this.state.addObservation(edge, {
      kind: 'probe',
      sourceKey,
      speedKmh,
      observedAtMs,
      expiresAtMs,
    });
  }

  private addFeedObservations(
    { key, updatedAt, expiresAt }: TrafficRecord,
    { speedKmh, stretches }: FeedContent,
  ): void {
    for (const [edgeId, ...extent] of stretches) {
      this.state.addObservation(this.graph.reader.getEdge(edgeId), {
        kind: 'feed',
        sourceKey: key,
        speedKmh,
        observedAtMs: updatedAt.getTime(),
        expiresAtMs: expiresAt.getTime(),
        extent,
      });
    }
  }
}
