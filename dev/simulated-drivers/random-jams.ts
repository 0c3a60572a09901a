import type { Polyline, TrafficFeedResponse } from '@virage/contracts';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

import type { ServerClient } from '../server-client.ts';
import type { SimulatedTrip } from './simulated-trip.ts';

const STRETCH_LENGTH_M = 500;
const MIN_JAM_SPEED_KMH = 4;
const MAX_JAM_SPEED_KMH = 12;
const FREE_SPEED_KMH = 200;
const TTL_S = 3600;

/** An operator's feed that jams a seeded, changing selection of the roads that `trips` use. */
export class RandomJams {
  private readonly stretches: Polyline[] = [];
  /** Oldest first. */
  private readonly jammedStretches = new Set<Polyline>();
  private readonly generator = xoroshiro128plus(1);

  constructor(
    private readonly client: ServerClient,
    private readonly feedToken: string,
    trips: SimulatedTrip[],
  ) {
    const coveredEdgeIds = new Set<number>();
    for (const trip of trips) {
      let startOffsetM = 0;
      for (const { id, toOffsetM } of trip.edges) {
        if (coveredEdgeIds.has(id)) startOffsetM = toOffsetM;
        coveredEdgeIds.add(id);
        if (toOffsetM - startOffsetM < STRETCH_LENGTH_M) continue;
        this.stretches.push(trip.getPolyline(startOffsetM, toOffsetM));
        startOffsetM = toOffsetM;
      }
    }
  }

  /** Clears the oldest `clearedFraction` of the jams, then adds jams up to `jammedFraction` of the roads. */
  changeJams(jammedFraction: number, clearedFraction: number): Promise<TrafficFeedResponse> {
    const speedKmhByStretch = new Map<Polyline, number>();
    for (const stretch of [...this.jammedStretches].slice(
      0,
      Math.ceil(clearedFraction * this.jammedStretches.size),
    )) {
      this.jammedStretches.delete(stretch);
      speedKmhByStretch.set(stretch, FREE_SPEED_KMH);
    }
    while (this.jammedStretches.size < jammedFraction * this.stretches.length) {
      const stretch = this.stretches[this.drawInteger(0, this.stretches.length - 1)]!;
      this.jammedStretches.add(stretch);
      speedKmhByStretch.set(stretch, this.drawInteger(MIN_JAM_SPEED_KMH, MAX_JAM_SPEED_KMH));
    }
    const segments = Array.from(speedKmhByStretch, ([polyline, speedKmh]) => ({
      polyline,
      speedKmh,
      ttlS: TTL_S,
    }));
    return this.client.fetchBody('POST', '/traffic/feed', {
      token: this.feedToken,
      body: { segments },
    });
  }

  private drawInteger(min: number, max: number): number {
    return unsafeUniformIntDistribution(min, max, this.generator);
  }
}
