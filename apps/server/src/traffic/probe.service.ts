import { hash } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import type { ProbeBatch } from '@virage/contracts';

import { Clock } from '../common/clock.ts';
import { getProbeSpeedKmh } from './probe-speed.ts';
import { TrafficService } from './traffic.service.ts';

/** Enough to tell the few cars on one road apart, and too short to single out an address. */
const SOURCE_KEY_LENGTH = 3;

@Injectable()
export class ProbeService {
  constructor(
    private readonly traffic: TrafficService,
    private readonly clock: Clock,
  ) {}

  /** Drops samples that are no evidence, and batches for another map, without telling the client. */
  addProbes({ datasetId, samples }: ProbeBatch, clientKey: string): void {
    const replica = this.traffic.findReplica();
    if (replica?.graph.datasetId !== datasetId) return;
    for (const sample of samples) {
      const edge = replica.graph.reader.findEdge(sample.edgeId);
      const speedKmh = edge && getProbeSpeedKmh(edge, sample);
      if (!edge || speedKmh === undefined) continue;
      // The key differs on every way, so that stored probes cannot be joined into a trip.
      const sourceKey = hash('sha256', `${clientKey}:${edge.wayId}`, 'base64url');
      replica.addProbe(edge, sourceKey.slice(0, SOURCE_KEY_LENGTH), speedKmh);
    }
    replica.state.applyChanges(this.clock.getTimeMs());
  }
}
