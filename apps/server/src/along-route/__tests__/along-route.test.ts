import { alongRouteResponseSchema, getRouteAhead } from '@virage/contracts';
import { measurePolyline, projectOntoPolyline, toCoordinate } from '@virage/geo';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createAsciiMap } from '../../../test/ascii-map.ts';
import { startTestServer } from '../../../test/test-server.ts';

const MOTORWAY = { highway: 'motorway', oneway: 'yes' };
const RAMP = { highway: 'motorway_link', oneway: 'yes' };
const SERVICE_ROAD = { highway: 'service', oneway: 'yes' };
const createStation = (name) => ({ amenity: 'fuel', name });

// The route runs east along the lower carriageway, and the car is at X.
const { builder, points } = createAsciiMap(
  `
                   m-2-l
  d---------------c-----b----------------------------------------------a
                                                                        u
  A--B-----C--X------------D-----E-------F-----G------------------------H-----Z
      e-1-f                 g-3-h         i-j-k

                                            4
                                            t
                                            v
                                            5
  `,
  {
    cellSizeM: 60,
    ways: {
      ABCXDEFGHZ: MOTORWAY,
      abcd: MOTORWAY,
      Hua: RAMP,
      dA: RAMP,
      Be1fC: SERVICE_ROAD,
      bl2mc: SERVICE_ROAD,
      Dg3hE: SERVICE_ROAD,
      FijkG: RAMP,
      j4t: { highway: 'tertiary' },
      tv: { highway: 'tertiary', surface: 'gravel' },
      v5: { highway: 'tertiary' },
    },
    nodes: {
      1: createStation('Behind'),
      2: createStation('Across'),
      3: createStation('Ahead'),
      4: createStation('Village'),
      5: { amenity: 'restaurant', name: 'Auberge' },
    },
  },
);

// The nearest road to hotel 1 is across the canal, and the one to hotel 2 connects to nothing.
const canalTown = createAsciiMap(
  `
    P---------------------------------------Q-----------R
       w-------------------x                |
             1                              |     2
                                            |    y-z

    T---------------------------------------S
  `,
  {
    origin: { lat: 46.5, lng: 2.5 },
    firstId: 1000,
    cellSizeM: 15,
    ways: {
      PQR: { highway: 'primary' },
      QST: {},
      yz: { highway: 'service' },
      wx: { waterway: 'canal' },
    },
    nodes: { 1: { tourism: 'hotel', name: 'Canal' }, 2: { tourism: 'hotel', name: 'Courtyard' } },
  },
);

let server;
let route;

async function planRoute(request) {
  const body = { origin: points.A, destination: points.Z, ...request };
  return (await server.client.fetchBody('POST', '/routes', { body })).routes[0];
}

function createRequest(overrides) {
  const { segmentIndex } = projectOntoPolyline(measurePolyline(route.polyline), points.X);
  const routeAhead = getRouteAhead(route, segmentIndex);
  return { category: 'fuel', position: points.X, route: routeAhead, ...overrides };
}

async function searchAhead(overrides) {
  const body = createRequest(overrides);
  const response = await server.client.fetchBody('POST', '/places/along-route', { body });
  return alongRouteResponseSchema.parse(response).places;
}

beforeAll(async () => {
  server = await startTestServer({ mapFiles: [builder, canalTown.builder] });
  route = await planRoute();
});
afterAll(() => server.stop());

test('leaves out a station behind the car, and ranks one across the barrier last', async () => {
  const places = await searchAhead();
  expect(places.map(({ name }) => name).toSorted()).toEqual(['Across', 'Ahead', 'Village']);
  expect(places.at(-1)).toMatchObject({ name: 'Across' });
  expect(places.at(-1).distanceM).toBeGreaterThan(6000);
});

test('each detour and distance is what adding the stop to the route gives', async () => {
  const directRoute = await planRoute({ origin: points.X });
  for (const { lat, lng, providerId: placeId, detourS, distanceM } of await searchAhead()) {
    const stop = { lat, lng, placeId };
    const { durationS } = await planRoute({ origin: points.X, waypoints: [stop] });
    const routeToStop = await planRoute({ origin: points.X, destination: stop });
    expect(Math.abs(detourS - (durationS - directRoute.durationS))).toBeLessThan(30);
    expect(Math.abs(distanceM - routeToStop.distanceM)).toBeLessThan(20);
  }
});

test('a stop is on the road that routing uses: not across water, and not cut off', async () => {
  const { P, R } = canalTown.points;
  const routeAhead = getRouteAhead(await planRoute({ origin: P, destination: R }), 0);
  const places = await searchAhead({ category: 'hotel', position: P, route: routeAhead });
  expect(places.map(({ name }) => name)).toEqual(['Courtyard', 'Canal']);
  for (const { lat, lng, providerId: placeId, distanceM } of places) {
    const routeToStop = await planRoute({ origin: P, destination: { lat, lng, placeId } });
    expect(Math.abs(distanceM - routeToStop.distanceM)).toBeLessThan(20);
  }
});

test('lists only the requested category', async () => {
  expect(await searchAhead({ category: 'food' })).toMatchObject([{ name: 'Auberge' }]);
  expect(await searchAhead({ category: 'hotel' })).toEqual([]);
});

test('a detour honours the avoid options', async () => {
  expect(await searchAhead({ category: 'food', avoidUnpaved: true })).toEqual([]);
});

test('a route from the previous map is matched by its geometry', async () => {
  const { polyline, edges } = createRequest().route;
  const staleRoute = {
    polyline,
    edges: { ...edges, datasetId: 'old', ids: edges.ids.map(() => 0) },
  };
  const getNames = (places) => places.map(({ name }) => name);
  expect(getNames(await searchAhead({ route: staleRoute }))).toEqual(getNames(await searchAhead()));
});

test('refuses edges that do not cover the polyline', async () => {
  const { polyline, edges } = createRequest().route;
  const body = createRequest({ route: { polyline: polyline.slice(1), edges } });
  const { status } = await server.client.sendRequest('POST', '/places/along-route', { body });
  expect(status).toBe(400);
});

test('a station whose access road is closed is left out', async () => {
  const polyline = [points.D, points.g, points[3], points.h, points.E].map(toCoordinate);
  await server.client.fetchBody('POST', '/traffic/feed', {
    token: server.environment.variables.TRAFFIC_FEED_TOKEN,
    body: { segments: [{ polyline, closed: true, ttlS: 600 }] },
  });
  expect((await searchAhead()).map(({ name }) => name)).toEqual(['Village', 'Across']);
});
