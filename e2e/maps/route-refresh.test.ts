import { FASTER_ROUTE_MIN_SAVING_S } from '@virage/contracts';
import { sumBy } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { fetchRoutes } from '../../apps/server/src/routing/__tests__/route-helpers.ts';
import {
  refreshRoute,
  TRAFFIC_VARIABLES,
} from '../../apps/server/src/traffic/__tests__/traffic-helpers.ts';
import { getReferenceMapFile, readReferenceTrips } from '../../dev/reference-data.ts';
import { planTrip } from '../../dev/simulated-drivers/plan-trip.ts';
import { RandomJams } from '../../dev/simulated-drivers/random-jams.ts';
import { SimulatedTrip } from '../../dev/simulated-drivers/simulated-trip.ts';
import { startTemporaryServer } from '../../dev/temporary-server.ts';

const MAP_NAME = 'ua-kyiv';
const METRICS_TOKEN = 'metrics-token-for-tests';
/** For each round of 100 refreshes. Few jams put the bounds to the test, and many make savings. */
const JAMMED_FRACTIONS = [0.01, 0.03, 0.1, 0.01, 0.02, 0.05, 0.005, 0.1, 0.02, 0.03];
const ADVANCE_FRACTION = 0.08;

let server;
beforeAll(async () => {
  server = await startTemporaryServer({
    mapFiles: [getReferenceMapFile(MAP_NAME)],
    variables: { ...TRAFFIC_VARIABLES, METRICS_TOKEN },
  });
});
afterAll(() => server?.stop());

async function fetchSearchCount() {
  const response = await fetch(new URL('/metrics', server.url), {
    headers: { Authorization: `Bearer ${METRICS_TOKEN}` },
  });
  const matches = (await response.text()).matchAll(/^virage_refresh_searches_total\{.*\} (\d+)/gm);
  return sumBy([...matches], ([, count]) => Number(count));
}

test('over 1,000 refreshes under random jams, at most 1% of the 3-minute savings are missed', async () => {
  const drivers = [];
  for (const { origin, destination } of readReferenceTrips(MAP_NAME)) {
    drivers.push({ trip: await planTrip(server.client, origin, destination), offsetM: 0 });
  }
  const jams = new RandomJams(
    server.client,
    TRAFFIC_VARIABLES.TRAFFIC_FEED_TOKEN,
    drivers.map(({ trip }) => trip),
  );

  const counts = { refreshCount: 0, savingCount: 0, missCount: 0 };
  for (const jammedFraction of JAMMED_FRACTIONS) {
    expect((await jams.changeJams(jammedFraction, 0.9)).unmatchedCount).toBe(0);
    for (const driver of drivers) {
      driver.offsetM += ADVANCE_FRACTION * (driver.trip.line.lengthM - driver.offsetM);
      const { trip, offsetM } = driver;
      const [{ current, replacement }, [fastestRoute]] = await Promise.all([
        refreshRoute(server, trip.route, offsetM),
        fetchRoutes(server, trip.getPosition(offsetM), trip.route.destination),
      ]);
      counts.refreshCount++;
      if (current.remainingDurationS - fastestRoute.durationS >= FASTER_ROUTE_MIN_SAVING_S) {
        counts.savingCount++;
        if (!replacement) counts.missCount++;
      }
      if (replacement)
        Object.assign(driver, { trip: new SimulatedTrip(replacement.route), offsetM: 0 });
    }
  }

  const searchCount = await fetchSearchCount();
  console.info({ ...counts, searchCount });
  expect(counts.refreshCount).toBe(1000);
  expect(searchCount).toBeLessThan(1.5 * counts.savingCount);
  expect(counts.savingCount).toBeGreaterThanOrEqual(100);
  expect(counts.missCount).toBeLessThanOrEqual(0.01 * counts.savingCount);
});
