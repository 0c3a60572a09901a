import { interpolatePoint, toCoordinate } from '@virage/geo';
import { Registry } from 'prom-client';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';

import { SimulatedTrip } from '../../../../../dev/simulated-drivers/simulated-trip.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { ApiException } from '../../common/api-exception.ts';
import { RoadGraphService } from '../../road-graph/road-graph.service.ts';
import {
  createMapCollection,
  fetchRoutes,
  formatPath,
} from '../../routing/__tests__/route-helpers.ts';
import {
  addBypassMap,
  getPolyline,
  listLevels,
  refreshRoute,
  sendFeed,
  TRAFFIC_VARIABLES,
} from '../../traffic/__tests__/traffic-helpers.ts';
import { TrafficService } from '../../traffic/traffic.service.ts';

const maps = createMapCollection();
const town = addBypassMap(maps);
const tolledTown = addBypassMap(maps, { bypassTags: { toll: 'yes' } });
const distantTown = addBypassMap(maps, { origin: { lat: 48, lng: 2 } });
const slowBypassTown = addBypassMap(maps, { bypassTags: { maxspeed: '20' } });
const oneWayRoad = maps.addMap('A-----B-----F', {
  cellSizeM: 100,
  ways: { ABF: { highway: 'primary', oneway: 'yes' } },
});
const MAIN_ROAD_TAGS = { highway: 'primary', maxspeed: '70' };
const LOCAL_ACCESS_TAGS = { highway: 'residential', access: 'destination' };
const localAccessArea = maps.addMap(
  `
  A-----B-----C-----D-----E
        |                 e--F
        |                 |
        |                 |
        G-----------------H
  `,
  {
    cellSizeM: 100,
    ways: {
      ABCDE: MAIN_ROAD_TAGS,
      BGH: MAIN_ROAD_TAGS,
      EeH: LOCAL_ACCESS_TAGS,
      eF: LOCAL_ACCESS_TAGS,
    },
  },
);
const lateRejoinTown = maps.addMap(
  `
  A-----B-----C-----D-----EF                  P
        |               x-X
        G-----------------H
  `,
  { cellSizeM: 100, ways: { ABCDEF: MAIN_ROAD_TAGS, BGHXE: MAIN_ROAD_TAGS, Xx: {} } },
);

let server;
beforeAll(async () => {
  server = await startTestServer({ mapFiles: maps.builders, variables: TRAFFIC_VARIABLES });
});
afterAll(() => server?.stop());
beforeEach(() => {
  server.clock.advanceSeconds(86_400);
  server.application.get(TrafficService).expireSpeeds();
  getSearchCounter().reset();
});

function getSearchCounter() {
  return server.application.get(Registry).getSingleMetric('virage_refresh_searches_total');
}

async function countSearches() {
  const { values } = await getSearchCounter().get();
  return Object.fromEntries(values.map(({ labels, value }) => [labels.kind, value]));
}

async function fetchRoute({ points }, options) {
  return (await fetchRoutes(server, points.A, points.F, options))[0];
}

function setSpeed(map, letters, speedKmh) {
  return sendFeed(server, { polyline: getPolyline(map, letters), speedKmh });
}

function closeRoad(map, letters) {
  return sendFeed(server, { polyline: getPolyline(map, letters), closed: true });
}

test('re-times the rest of the route without a search while traffic is unchanged', async () => {
  const route = await fetchRoute(town);
  const atStart = await refreshRoute(server, route, 0);
  expect(atStart.current).toMatchObject({
    remainingDurationS: route.durationS,
    durationsS: route.edges.durationsS,
    trafficSegments: route.trafficSegments,
  });
  const halfWay = await refreshRoute(server, route, 1500);
  expect(halfWay.current.remainingDurationS / route.durationS).toBeCloseTo(0.5, 1);
  expect(halfWay.current.durationsS).toEqual(route.edges.durationsS.slice(2));
  expect(await countSearches()).toEqual({});
});

test('a saving under 3 minutes updates the colours and the duration, and keeps the route', async () => {
  const route = await fetchRoute(town);
  await setSpeed(town, 'CD', 10);
  const { current, replacement } = await refreshRoute(server, route, 0);
  const bypass = await fetchRoute(town);
  expect(formatPath(town, bypass)).toBe('ABGHEF');
  expect(current.remainingDurationS - bypass.durationS).toBeGreaterThan(30);
  expect(listLevels(current.trafficSegments)).toEqual(['free', 'jam', 'free']);
  expect(replacement).toBeUndefined();
});

test('offers a route that saves 3 minutes, again if the answer was lost, and does not flip back', async () => {
  const route = await fetchRoute(town);
  await setSpeed(town, 'CD', 4);
  await refreshRoute(server, route, 100);
  const { current, replacement } = await refreshRoute(server, route, 100);
  expect(formatPath(town, replacement.route)).toBe('BGHEF');
  expect(replacement).toMatchObject({
    reason: 'faster',
    savingS: current.remainingDurationS - replacement.route.durationS,
  });
  expect(replacement.savingS).toBeGreaterThanOrEqual(180);

  for (const speedKmh of [70, 4, 70]) {
    await setSpeed(town, 'CD', speedKmh);
    expect((await refreshRoute(server, replacement.route, 100)).replacement).toBeUndefined();
  }
});

test('returns to the main road when its jam clears, although the detour is not delayed', async () => {
  await setSpeed(slowBypassTown, 'BCDE', 2);
  const detour = await fetchRoute(slowBypassTown);
  expect(formatPath(slowBypassTown, detour)).toBe('ABGHEF');
  await setSpeed(slowBypassTown, 'BCDE', 70);
  const { replacement } = await refreshRoute(server, detour, 100);
  expect(formatPath(slowBypassTown, replacement.route)).toBe('BCDEF');
});

test('rules out a way round an unavoidable jam without Valhalla, and once', async () => {
  const route = await fetchRoute(town);
  await setSpeed(town, 'EF', 4);
  const { reader } = server.application.get(RoadGraphService).getGraph();
  const getNodeBlock = vi.spyOn(reader, 'getNodeBlock');
  onTestFinished(() => getNodeBlock.mockRestore());
  await refreshRoute(server, route, 100);
  expect(getNodeBlock).toHaveBeenCalled();

  getNodeBlock.mockClear();
  await refreshRoute(server, route, 200);
  expect(getNodeBlock).not.toHaveBeenCalled();
  expect(await countSearches()).toEqual({});
});

test('offers the bypass when a jam that it could not beat by 3 minutes grows', async () => {
  const route = await fetchRoute(town);
  await setSpeed(town, 'CD', 10);
  expect((await refreshRoute(server, route, 100)).replacement).toBeUndefined();
  expect(await countSearches()).toEqual({});
  await setSpeed(town, 'CD', 6);
  expect(formatPath(town, (await refreshRoute(server, route, 100)).replacement.route)).toBe(
    'BGHEF',
  );
});

test.each([
  { direction: 'into', from: 'A', to: 'F', jam: 'CD', expectedPath: 'BGHeF' },
  { direction: 'out of', from: 'F', to: 'A', jam: 'DC', expectedPath: 'eHGBA' },
])(
  'offers the other way $direction an area that is for local access only',
  async ({ from, to, jam, expectedPath }) => {
    const { points } = localAccessArea;
    const [route] = await fetchRoutes(server, points[from], points[to]);
    await setSpeed(localAccessArea, jam, 4);
    const { replacement } = await refreshRoute(server, route, 100);
    expect(replacement?.reason).toBe('faster');
    expect(formatPath(localAccessArea, replacement.route)).toBe(expectedPath);
  },
);

test('offers a saving of just over 3 minutes to a destination far from the road', async () => {
  const [route] = await fetchRoutes(server, lateRejoinTown.points.A, lateRejoinTown.points.P);
  await setSpeed(lateRejoinTown, 'CD', 8);
  const { replacement } = await refreshRoute(server, route, 100);
  expect(replacement?.reason).toBe('faster');
  expect(replacement.savingS).toBeLessThan(210);
});

describe('a trip with a stop', () => {
  const stops = { waypoints: [town.points.d] };

  test('searches once for an unavoidable jam, whatever changes in another region', async () => {
    const route = await fetchRoute(town, stops);
    await setSpeed(town, 'EF', 4);
    for (const speedKmh of [2, 70, 2, 70]) {
      await setSpeed(distantTown, 'BCDE', speedKmh);
      expect((await refreshRoute(server, route, 100, stops)).replacement).toBeUndefined();
    }
    expect(await countSearches()).toEqual({ live: 1, live_alternatives: 1 });
  });

  test('compares an undelayed route with free flow once, however traffic changes nearby', async () => {
    await setSpeed(town, 'EF', 20);
    const route = await fetchRoute(town, stops);
    for (const speedKmh of [2, 70, 2, 70]) {
      await setSpeed(town, 'GH', speedKmh);
      await refreshRoute(server, route, 0, stops);
    }
    expect(await countSearches()).toEqual({ free_flow: 1 });
  });

  test('calls Valhalla once when a road nearby clears and the jam on the route is unchanged', async () => {
    await setSpeed(town, 'EF', 4);
    await setSpeed(town, 'GH', 2);
    const route = await fetchRoute(town, stops);
    await setSpeed(town, 'GH', 70);
    const { valhalla } = server.application.get(RoadGraphService).getGraph();
    const requestRoute = vi.spyOn(valhalla, 'requestRoute');
    onTestFinished(() => requestRoute.mockRestore());
    await refreshRoute(server, route, 100, stops);
    expect(requestRoute).toHaveBeenCalledOnce();
  });
});

test('does not search for a jam on the edge under the car, which every route shares', async () => {
  const route = await fetchRoute(town);
  await setSpeed(town, 'AB', 2);
  const { current } = await refreshRoute(server, route, 100);
  expect(current.remainingDurationS - route.durationS).toBeGreaterThan(600);
  expect(await countSearches()).toEqual({});
});

test('ignores a jam behind the car', async () => {
  const route = await fetchRoute(town);
  await setSpeed(town, 'AB', 2);
  const { current } = await refreshRoute(server, route, 700);
  expect(current).toMatchObject({ hasLiveTraffic: false, trafficSegments: route.trafficSegments });
});

test('keeps the avoid options', async () => {
  const route = await fetchRoute(tolledTown);
  const tollFreeRoute = await fetchRoute(tolledTown, { avoidTolls: true });
  await setSpeed(tolledTown, 'CD', 2);
  expect((await refreshRoute(server, route, 100)).replacement.route.hasToll).toBe(true);
  expect(
    (await refreshRoute(server, tollFreeRoute, 100, { avoidTolls: true })).replacement,
  ).toBeUndefined();
});

test('keeps the stops', async () => {
  const waypoints = [town.points.d];
  const route = await fetchRoute(town, { waypoints });
  await setSpeed(town, 'BC', 2);
  const { replacement } = await refreshRoute(server, route, 100, { waypoints });
  expect(formatPath(town, replacement.route)).toBe('BGHEDdDEF');
});

test('a closure ahead reroutes although the new route is slower', async () => {
  const route = await fetchRoute(slowBypassTown);
  await closeRoad(slowBypassTown, 'CD');
  const { current, replacement } = await refreshRoute(server, route, 100);
  expect(current.hasClosureAhead).toBe(true);
  expect(replacement.reason).toBe('closure');
  expect(formatPath(slowBypassTown, replacement.route)).toBe('BGHEF');
});

test('a new closure is announced once, to the sockets whose route is near', async () => {
  const routes = [await fetchRoute(town), await fetchRoute(distantTown)];
  const subscribers = [];
  for (const { polyline } of routes) {
    const socket = await server.client.connectSocket();
    const events = [];
    socket.on('route:closures', (event) => events.push(event));
    const subscribeToRoute = () => socket.emitWithAck('incident:subscribe-route', { polyline });
    await subscribeToRoute();
    subscribers.push({ events, subscribeToRoute });
  }
  await setSpeed(town, 'BC', 2);
  await closeRoad(town, 'CD');
  await closeRoad(town, 'CD');
  // The server answers in order, so every event precedes this acknowledgement.
  for (const { subscribeToRoute } of subscribers) await subscribeToRoute();
  expect(subscribers.map(({ events }) => events)).toEqual([
    [{ edgeIds: [routes[0].edges.ids[2]] }],
    [],
  ]);
});

test('a refused search fails the refresh only if the route is closed ahead', async () => {
  const route = await fetchRoute(town);
  const { valhalla } = server.application.get(RoadGraphService).getGraph();
  const requestRoute = vi
    .spyOn(valhalla, 'requestRoute')
    .mockRejectedValue(new ApiException('SERVICE_UNAVAILABLE', 'The route queue is full.'));
  onTestFinished(() => requestRoute.mockRestore());
  const body = new SimulatedTrip(route).createRefreshRequest(100);
  const fetchStatus = async () =>
    (await server.client.sendRequest('POST', '/routes/refresh', { body })).status;

  await setSpeed(town, 'CD', 2);
  expect(await fetchStatus()).toBe(200);
  expect(requestRoute).toHaveBeenCalled();
  await closeRoad(town, 'CD');
  expect(await fetchStatus()).toBe(503);
  requestRoute.mockRestore();
  expect((await refreshRoute(server, route, 100)).replacement.reason).toBe('closure');
});

test('a closure with no way round keeps the route, and says so', async () => {
  const route = await fetchRoute(town);
  await closeRoad(town, 'CD');
  await closeRoad(town, 'GH');
  const { current, replacement } = await refreshRoute(server, route, 100);
  expect([current.hasClosureAhead, replacement]).toEqual([true, undefined]);
});

describe('a closure on part of an edge', () => {
  function closePart(start, end) {
    const polyline = [0.6, 0.7].map((fraction) =>
      toCoordinate(interpolatePoint(start, end, fraction)),
    );
    return sendFeed(server, { polyline, closed: true });
  }

  test('turns round a car that is before it on that edge, once', async () => {
    const route = await fetchRoute(town);
    await closePart(town.points.C, town.points.D);
    const { current, replacement } = await refreshRoute(server, route, 1250);
    expect([current.hasClosureAhead, replacement.reason]).toEqual([true, 'closure']);
    expect(formatPath(town, replacement.route)).toBe('CBGHEF');

    const next = await refreshRoute(server, replacement.route, 10);
    expect([next.current.hasClosureAhead, next.replacement]).toEqual([false, undefined]);
  });

  test('is ahead only until the car reaches it, also on a route that starts within the edge', async () => {
    const { A, B, F } = oneWayRoad.points;
    const [route] = await fetchRoutes(server, B, F);
    await closePart(A, F);
    const before = await refreshRoute(server, route, 50);
    expect([before.current.hasClosureAhead, before.replacement]).toEqual([true, undefined]);
    expect((await refreshRoute(server, route, 300)).current.hasClosureAhead).toBe(false);
  });

  test('is not ahead when it lies beyond the destination', async () => {
    const { A, C, D } = town.points;
    const [route] = await fetchRoutes(server, A, interpolatePoint(C, D, 0.3));
    await closePart(C, D);
    const { current, replacement } = await refreshRoute(server, route, 100);
    expect([current.hasClosureAhead, replacement]).toEqual([false, undefined]);
  });

  test('lies at the position of a confirmed report', async () => {
    const { A, F } = oneWayRoad.points;
    const route = await fetchRoute(oneWayRoad);
    for (const email of ['first@example.com', 'second@example.com']) {
      const { token } = await server.signIn(email);
      const body = { type: 'closed', ...interpolatePoint(A, F, 0.5), heading: 90 };
      await server.client.fetchBody('POST', '/incidents', { token, body });
    }
    expect((await refreshRoute(server, route, 500)).current.hasClosureAhead).toBe(true);
    expect((await refreshRoute(server, route, 700)).current.hasClosureAhead).toBe(false);
  });
});

test('asks for the edges of an unknown route, searches in full, and then knows it', async () => {
  const route = { ...(await fetchRoute(town)), id: 'planned-on-another-instance' };
  await expect(refreshRoute(server, route, 0)).rejects.toThrow('NOT_FOUND');
  const { current } = await refreshRoute(server, route, 0, { edges: route.edges });
  expect(current.remainingDurationS).toBe(route.durationS);
  await refreshRoute(server, route, 100);
  expect(await countSearches()).toEqual({ live: 1 });
});

test.each([
  ['ids that the graph lacks', ({ ids }) => ({ ids: ids.with(2, 2 ** 45) })],
  ['durations of days', ({ ids }) => ({ freeFlowDurationsS: ids.map(() => 1e6) })],
])('answers for edges with %s', async (id, getFields) => {
  const route = { ...(await fetchRoute(town)), id };
  const edges = { ...route.edges, ...getFields(route.edges) };
  await refreshRoute(server, route, 0, { edges });
  await setSpeed(town, 'BC', 2);
  expect((await refreshRoute(server, route, 0)).replacement.reason).toBe('faster');
});

test.each([
  ['an edgeIndex beyond the route', () => ({ edgeIndex: 99 })],
  ['arrays of unequal length', ({ edges }) => ({ edges: { ...edges, endIndexes: [1] } })],
])('refuses %s', async (_name, getFields) => {
  const route = await fetchRoute(town);
  const { status, body } = await server.client.sendRequest('POST', '/routes/refresh', {
    body: { ...new SimulatedTrip(route).createRefreshRequest(0), ...getFields(route) },
  });
  expect([status, body.code]).toEqual([400, 'VALIDATION_FAILED']);
});
