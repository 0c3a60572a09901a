import { getRouteAhead } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';
import { groupBy, median, percentile } from 'es-toolkit';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import {
  readReferenceCases,
  readReferenceTrips,
  startReferenceServer,
} from '../../dev/reference-data.ts';

const getPassRate = (list) => list.filter(({ isFound }) => isFound).length / list.length;

const results = [];

// A map's first use imports it, so each map has a hook, and a timeout, of its own.
const casesByMap = groupBy(readReferenceCases('search'), ({ map }) => map);
for (const [mapName, cases] of Object.entries(casesByMap)) {
  beforeAll(async () => {
    const server = await startReferenceServer(mapName);
    try {
      for (const { kind, query, position, expected } of cases) {
        const { places } = await server.client.fetchBody('GET', '/places', {
          query: { ...position, query },
        });
        const isFound = places.slice(0, 5).some((place) => getDistanceM(place, expected) <= 80);
        if (!isFound) console.log(`${mapName}, ${kind}: "${query}" is not found`);
        results.push({ kind, isFound });
      }
    } finally {
      await server.stop();
    }
  });
}

test('97% of the search cases pass, and 90% of each kind', () => {
  console.log(`${(100 * getPassRate(results)).toFixed(1)}% of ${results.length} search cases pass`);
  expect(getPassRate(results)).toBeGreaterThanOrEqual(0.97);
  for (const [kind, kindResults] of Object.entries(groupBy(results, (result) => result.kind))) {
    expect(getPassRate(kindResults), kind).toBeGreaterThanOrEqual(0.9);
  }
});

test('detours in Kyiv agree with the routes that add the stop', async () => {
  const server = await startReferenceServer('ua-kyiv');
  onTestFinished(() => server.stop());
  const trips = readReferenceTrips('ua-kyiv');
  const errorsS = [];
  for (const [index, { origin, destination }] of trips.slice(0, 16).entries()) {
    const route = await server.client.fetchMainRoute({ origin, destination });
    const category = index % 2 === 0 ? 'fuel' : 'food';
    const { places } = await server.client.fetchBody('POST', '/places/along-route', {
      body: { category, position: origin, route: getRouteAhead(route, 0) },
    });
    for (const { lat, lng, providerId: placeId, detourS } of places) {
      const waypoints = [{ lat, lng, placeId }];
      const { durationS } = await server.client.fetchMainRoute({ origin, destination, waypoints });
      errorsS.push(Math.abs(Math.max(0, durationS - route.durationS) - detourS));
    }
  }
  console.log(
    `${errorsS.length} detours: median error ${median(errorsS)} s, p90 ${percentile(errorsS, 90)} s`,
  );
  expect(errorsS.length).toBeGreaterThan(100);
  expect(median(errorsS)).toBeLessThanOrEqual(30);
  expect(percentile(errorsS, 90)).toBeLessThanOrEqual(120);
});
