import type { Route } from '@virage/contracts';

import type { ServerClient } from '../server-client.ts';
import { planTrip } from './plan-trip.ts';
import { SimulatedTrip, type TripEdge } from './simulated-trip.ts';

const JAM_SPEED_KMH = 2;
const JAM_LENGTH_M = 300;
/** Where a jam may end, as parts of the distance left, in order of preference. */
const JAM_POSITIONS = [0.6, 0.75, 0.45, 0.9, 0.3];
/** From a range reserved for documentation. They only appear in `X-Forwarded-For`. */
const DRIVER_ADDRESSES = ['203.0.113.1', '203.0.113.2', '203.0.113.3'];

/** A few drivers in a queue on one stretch of road. The server hears of it only through their probes. */
export class TrafficJam {
  readonly edgeIds: Set<number>;
  private readonly startOffsetM: number;

  constructor(
    private readonly client: ServerClient,
    private readonly trip: SimulatedTrip,
    private readonly endOffsetM: number,
  ) {
    this.startOffsetM = endOffsetM - JAM_LENGTH_M;
    this.edgeIds = new Set(trip.getEdges(this.startOffsetM, endOffsetM).map(({ id }) => id));
  }

  /** `lengthFraction` is how far back the queue has grown. */
  reportQueue(lengthFraction = 1): Promise<void> {
    return this.sendProbes(this.endOffsetM - lengthFraction * JAM_LENGTH_M, () => JAM_SPEED_KMH);
  }

  reportFreeFlow(): Promise<void> {
    return this.sendProbes(this.startOffsetM);
  }

  private async sendProbes(
    fromOffsetM: number,
    getSpeedKmh?: (edge: TripEdge) => number,
  ): Promise<void> {
    const body = this.trip.createProbeBatch(fromOffsetM, this.endOffsetM, getSpeedKmh);
    for (const clientAddress of DRIVER_ADDRESSES) {
      await this.client.fetchBody('POST', '/traffic/probes', { body, clientAddress });
    }
  }
}

/**
 * Jams a stretch of `route` that a car at `offsetM` can still avoid, so that its next refresh finds a
 * faster route. Returns undefined, and leaves no jam, if the rest of the route has no way round.
 */
export async function jamRouteAhead(
  client: ServerClient,
  route: Route,
  offsetM: number,
): Promise<TrafficJam | undefined> {
  const trip = new SimulatedTrip(route);
  for (const fraction of JAM_POSITIONS) {
    const targetOffsetM = offsetM + fraction * (trip.line.lengthM - offsetM);
    const lastEdge = trip.edges.find(({ toOffsetM }) => toOffsetM >= targetOffsetM)!;
    const jam = new TrafficJam(client, trip, lastEdge.toOffsetM);
    await jam.reportQueue();
    const detour = await planTrip(client, trip.getPosition(offsetM), route.destination);
    if (detour?.edges.every(({ id }) => !jam.edgeIds.has(id))) return jam;
    await jam.reportFreeFlow();
  }
  return undefined;
}
