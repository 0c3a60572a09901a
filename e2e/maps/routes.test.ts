import { routesResponseSchema } from '@virage/contracts';
import { getDistanceM, isPointCovered, toPoint } from '@virage/geo';
import { groupBy, median, sumBy } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { readReferenceCases, startReferenceServer } from '../../dev/reference-data.ts';

const tripsByMap = groupBy(readReferenceCases('routes'), (trip) => trip.map);

describe.each(Object.entries(tripsByMap))('routes in %s', (mapName, trips) => {
  const results = [];

  beforeAll(async () => {
    const server = await startReferenceServer(mapName);
    try {
      for (const trip of trips) {
        const { origin, destination } = trip;
        const body = await server.client.fetchBody('POST', '/routes', {
          body: { origin, destination },
        });
        results.push({ ...trip, routes: routesResponseSchema.parse(body).routes });
      }
    } finally {
      await server.stop();
    }
  });

  test('every route starts and ends within 50 m of its points', () => {
    const failedTrips = results.filter(({ origin, destination, routes }) =>
      routes.some(
        ({ polyline }) =>
          getDistanceM(origin, toPoint(polyline[0])) > 50 ||
          getDistanceM(destination, toPoint(polyline.at(-1))) > 50,
      ),
    );
    expect(failedTrips.map(({ origin, destination }) => ({ origin, destination }))).toEqual([]);
  });

  test('85% of main routes are within 25% of the reference distance', () => {
    const share =
      results.filter(
        ({ routes, reference }) => Math.abs(routes[0].distanceM / reference.distanceM - 1) <= 0.25,
      ).length / results.length;
    console.log(`${mapName}: ${(100 * share).toFixed(1)}% within 25% of the reference distance`);
    expect(share).toBeGreaterThanOrEqual(0.85);
  });

  test('the median duration is 0.9 to 1.4 of the reference', () => {
    const ratio = median(
      results.map(({ routes, reference }) => routes[0].durationS / reference.durationS),
    );
    console.log(`${mapName}: median duration ${ratio.toFixed(2)} of the reference`);
    expect(ratio).toBeGreaterThanOrEqual(0.9);
    expect(ratio).toBeLessThanOrEqual(1.4);
  });

  test('the steps, edges and traffic segments of each route add up to it', () => {
    for (const route of results.flatMap(({ routes }) => routes)) {
      const lastIndex = route.polyline.length - 1;
      expect(sumBy(route.steps, (step) => step.distanceM)).toBe(route.distanceM);
      expect(
        Math.abs(sumBy(route.steps, (step) => step.durationS) - route.durationS),
      ).toBeLessThanOrEqual(1);
      expect(route.steps.at(-1).polylineIndex).toBe(lastIndex);
      expect(route.edges.endIndexes.at(-1)).toBe(lastIndex);
      expect(route.trafficSegments.at(-1).toIdx).toBe(lastIndex);
    }
  });
});

describe('coverage', () => {
  let server;

  beforeAll(async () => {
    server = await startReferenceServer('by-minsk');
  });
  afterAll(() => server.stop());

  test.each(readReferenceCases('coverage'))('$label', async ({ lat, lng, expectedCovered }) => {
    const point = { lat, lng };
    const { body } = await server.client.sendRequest('POST', '/routes', {
      body: { origin: point, destination: point },
    });
    expect(isPointCovered(point)).toBe(expectedCovered);
    expect(body.code !== 'OUTSIDE_COVERAGE').toBe(expectedCovered);
  });
});
