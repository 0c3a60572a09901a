import type { Point } from '@virage/contracts';
import { movePoint } from '@virage/geo';

import type { ServerClient } from '../server-client.ts';
import { planTrip } from './plan-trip.ts';
import type { SimulatedTrip } from './simulated-trip.ts';
import { jamRouteAhead, type TrafficJam } from './traffic-jam.ts';

export const STEP_DURATION_S = 5;
const STEP_DISTANCE_M = 70;
const TRIP_RADIUS_M = 1500;
const TRIP_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
const DRIVERS_PER_TRIP = 2;

// The jam's cycle, in steps: it grows, stands, and then the road is clear until the cycle restarts.
const JAM_GROWTH_STEP_COUNT = 6;
const JAM_CLEARING_STEP = 48;
const JAM_CYCLE_STEP_COUNT = 60;

interface Driver {
  clientAddress: string;
  trip: SimulatedTrip;
  offsetM: number;
}

/** Drivers who cross the area around a point, and a recurring jam on a way out of it. */
export class TrafficSimulation {
  private stepIndex = 0;

  private constructor(
    private readonly client: ServerClient,
    private readonly drivers: Driver[],
    private readonly jam?: TrafficJam,
  ) {}

  static async create(client: ServerClient, origin: Point): Promise<TrafficSimulation> {
    const trips: SimulatedTrip[] = [];
    let jam: TrafficJam | undefined;
    for (const bearingDeg of TRIP_BEARINGS_DEG) {
      const destination = movePoint(origin, bearingDeg, TRIP_RADIUS_M);
      const outboundTrip = await planTrip(client, origin, destination);
      const crossingTrip = await planTrip(
        client,
        destination,
        movePoint(origin, bearingDeg + 135, TRIP_RADIUS_M),
      );
      for (const trip of [outboundTrip, crossingTrip]) {
        if (trip && trip.line.lengthM > TRIP_RADIUS_M / 2) trips.push(trip);
      }
    }
    for (const trip of trips) jam ??= await jamRouteAhead(client, trip.route, 0);
    await jam?.reportFreeFlow();

    const drivers = trips.flatMap((trip, tripIndex) =>
      Array.from({ length: DRIVERS_PER_TRIP }, (_, index) => ({
        clientAddress: `198.51.100.${1 + tripIndex * DRIVERS_PER_TRIP + index}`,
        trip,
        offsetM: (trip.line.lengthM * index) / DRIVERS_PER_TRIP,
      })),
    );
    return new TrafficSimulation(client, drivers, jam);
  }

  async runStep(): Promise<void> {
    const cycleStep = this.stepIndex++ % JAM_CYCLE_STEP_COUNT;
    if (cycleStep < JAM_CLEARING_STEP) {
      await this.jam?.reportQueue(Math.min(1, (cycleStep + 1) / JAM_GROWTH_STEP_COUNT));
    } else if (cycleStep === JAM_CLEARING_STEP) {
      await this.jam?.reportFreeFlow();
    }
    for (const driver of this.drivers) await this.advanceDriver(driver);
  }

  /** The jam's own drivers report its edges, so the others leave them out. */
  private async advanceDriver(driver: Driver): Promise<void> {
    const { clientAddress, trip, offsetM } = driver;
    const { datasetId, samples } = trip.createProbeBatch(offsetM, offsetM + STEP_DISTANCE_M);
    driver.offsetM = (offsetM + STEP_DISTANCE_M) % trip.line.lengthM;
    const body = {
      datasetId,
      samples: samples.filter(({ edgeId }) => !this.jam?.edgeIds.has(edgeId)),
    };
    if (body.samples.length > 0)
      await this.client.fetchBody('POST', '/traffic/probes', { body, clientAddress });
  }
}
