import { getDistanceM, movePoint, toPoint } from '@virage/geo';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server.ts';
import {
  closeEdge,
  createMapCollection,
  fetchRoutes,
  formatPath,
  listManeuvers,
} from './route-helpers.ts';

const { builders, addMap } = createMapCollection();

const DETOUR_DRAWING = `
  a-1-b-------c-2-d
      |       |
      |       |
      e-------f`;

function addDetourMap(directTags, options = {}) {
  return addMap(DETOUR_DRAWING, { ways: { ab: {}, bc: directTags, cd: {}, befc: {} }, ...options });
}

/** Returns a rule that closes a road from `fromHours` to `toHours` after the present local hour. */
function createClosureTags(timeZone, fromHours, toHours) {
  const hour = Number(
    new Date().toLocaleString('en', { timeZone, hour: 'numeric', hourCycle: 'h23' }),
  );
  const formatTime = (hours) => `${String((hour + hours + 24) % 24).padStart(2, '0')}:15`;
  return { 'motor_vehicle:conditional': `no @ (${formatTime(fromHours)}-${formatTime(toHours)})` };
}

const oneWayMap = addDetourMap({ oneway: 'yes' });
const restrictionMap = addDetourMap(
  {},
  { restrictions: [{ from: 'ab', via: 'b', to: 'bc', restriction: 'no_straight_on' }] },
);
const closedWayMaps = [
  { highway: 'footway' },
  { access: 'no' },
  { access: 'private' },
  { highway: 'construction' },
].map((tags) => ({ tags, map: addDetourMap(tags) }));
const avoidCases = [
  { option: 'avoidTolls', flag: 'hasToll', tags: { highway: 'primary', toll: 'yes' } },
  { option: 'avoidUnpaved', flag: 'hasUnpaved', tags: { surface: 'compacted' } },
].map((avoidCase) => ({
  ...avoidCase,
  detourMap: addDetourMap(avoidCase.tags),
  singleRoadMap: addMap('a-1-b--c--d--e--f-2-g', {
    ways: { ab: {}, bc: { name: 'B' }, cd: avoidCase.tags, def: { name: 'D' }, fg: {} },
  }),
}));
const blockMap = addMap(
  `
  a---b-2---1-c---d
      |       |
      e-------f`,
  { ways: { abcd: {}, befc: {} } },
);
const dualCarriagewayMap = addMap(
  `
  a-------------------2-------------------b
  |                   1                   |
  |                                       |
  c---------------------------------------d`,
  { ways: { ba: { oneway: 'yes' }, cd: { oneway: 'yes' }, ac: {}, db: {} }, cellSizeM: 5 },
);
const sideMap = addMap(
  `
        L
  a-1-------b  A
        R`,
  { ways: { ab: {} }, cellSizeM: 70 },
);
const threeRoadMap = addMap(
  `
         e--------------------f
  a-1-b-g----------------------h-c-2-d
        |                      |
         i--------------------j`,
  {
    ways: {
      abg: { highway: 'secondary' },
      gh: { highway: 'secondary', name: 'Middle Road' },
      gefh: { highway: 'secondary', name: 'North Road' },
      gijh: { highway: 'secondary', name: 'South Road' },
      hcd: { highway: 'secondary' },
    },
    nodes: { b: { highway: 'traffic_signals' } },
    cellSizeM: 100,
  },
);
const timeZoneCases = [
  { timeZone: 'Europe/Moscow', origin: { lat: 55.7, lng: 37.6 } },
  { timeZone: 'Asia/Vladivostok', origin: { lat: 43.8, lng: 131.9 } },
].map(({ timeZone, origin }) => ({
  timeZone,
  closedMap: addDetourMap(createClosureTags(timeZone, -1, 1), { origin }),
  openMap: addDetourMap(createClosureTags(timeZone, 2, 22), { origin: movePoint(origin, 0, 5000) }),
}));
const closedQuarterMap = addMap('a-1------b-c-d-e2f', {
  ways: {
    ab: {},
    bc: { name: 'B' },
    cd: createClosureTags('Europe/Paris', -1, 1),
    de: {},
    ef: { name: 'E' },
  },
  cellSizeM: 20,
});

let server;

beforeAll(async () => {
  server = await startTestServer({ mapFiles: builders });
});
afterAll(() => server.stop());

async function fetchMainRoute({ points }, from, to, options) {
  return (await fetchRoutes(server, points[from], points[to], options))[0];
}

async function fetchPath(map, from, to, options) {
  return formatPath(map, await fetchMainRoute(map, from, to, options));
}

describe('traffic rules', () => {
  test('drives a one-way street only in its direction', async () => {
    expect(await fetchPath(oneWayMap, 1, 2)).toBe('1bc2');
    expect(await fetchPath(oneWayMap, 2, 1)).toBe('2cfeb1');
  });

  test('obeys a turn restriction', async () => {
    expect(await fetchPath(restrictionMap, 1, 2)).toBe('1befc2');
    expect(await fetchPath(restrictionMap, 2, 1)).toBe('2cb1');
  });

  test.each(closedWayMaps)('does not pass through a way tagged $tags', async ({ map }) => {
    expect(await fetchPath(map, 1, 2)).toBe('1befc2');
  });

  test.each(timeZoneCases)(
    'applies a time-conditional closure in the local time of $timeZone',
    async ({ closedMap, openMap }) => {
      expect(await fetchPath(closedMap, 1, 2)).toBe('1befc2');
      expect(await fetchPath(openMap, 1, 2)).toBe('1bc2');
    },
  );

  test('stops short of a destination that a closure cuts off', async () => {
    expect(await fetchPath(closedQuarterMap, 1, 2)).toMatch(/^1bc?$/);
  });

  test('assumes right-hand traffic, in which a left turn takes longer than a right turn', async () => {
    const { points } = blockMap;
    const sideStreet = movePoint(points.b, 180, 50);
    const [rightTurn] = await fetchRoutes(server, points.a, sideStreet);
    const [leftTurn] = await fetchRoutes(server, sideStreet, points.a);
    expect(listManeuvers(rightTurn)).toEqual(['depart', 'right', 'arrive']);
    expect(listManeuvers(leftTurn)).toEqual(['depart', 'left', 'arrive']);
    expect(leftTurn.durationS).toBeGreaterThan(rightTurn.durationS);
  });
});

describe.each(avoidCases)('$option', ({ option, flag, detourMap, singleRoadMap }) => {
  test('is off by default', async () => {
    const route = await fetchMainRoute(detourMap, 1, 2);
    expect([formatPath(detourMap, route), route[flag]]).toEqual(['1bc2', true]);
  });

  test('keeps every route off the road', async () => {
    const { points } = detourMap;
    const routes = await fetchRoutes(server, points[1], points[2], { [option]: true });
    expect(routes.map((route) => [formatPath(detourMap, route), route[flag]])).toEqual([
      ['1befc2', false],
    ]);
  });

  test('uses the road and says so where there is no other', async () => {
    const route = await fetchMainRoute(singleRoadMap, 1, 2, { [option]: true });
    expect(route[flag]).toBe(true);
  });
});

describe('heading', () => {
  test.each([
    { heading: undefined, expectedPath: '12' },
    { heading: 270, expectedPath: '12' },
    { heading: 90, expectedPath: '1cfeb2' },
    { heading: 150, expectedPath: '1cfeb2' },
  ])('continues forward with heading $heading', async ({ heading, expectedPath }) => {
    const { points } = blockMap;
    const [route] = await fetchRoutes(server, { ...points[1], heading }, points[2]);
    expect(formatPath(blockMap, route)).toBe(expectedPath);
  });

  test('turns round at the end of a dead end', async () => {
    const { points } = sideMap;
    const [route] = await fetchRoutes(server, { ...points[1], heading: 270 }, points.b);
    expect(formatPath(sideMap, route)).toBe('1ab');
    expect(listManeuvers(route)).toEqual(['depart', 'uturn', 'arrive']);
  });

  test('starts on its own carriageway when the fix is nearer to the opposite one', async () => {
    const { points } = dualCarriagewayMap;
    const [route] = await fetchRoutes(server, { ...points[1], heading: 90 }, points[2]);
    expect(formatPath(dualCarriagewayMap, route)).toBe('db2');
  });
});

describe('a street that is closed in one direction', () => {
  test.each([
    { description: 'ahead', extent: [0.8, 0.9], expectedPath: '2befcd' },
    { description: 'behind', extent: [0.1, 0.2], expectedPath: '2cd' },
  ])('is left away from a blockage $description', async ({ extent, expectedPath }) => {
    const { points } = blockMap;
    closeEdge(server, (await fetchMainRoute(blockMap, 2, 1)).edges.ids[0], extent);
    const [route] = await fetchRoutes(server, { ...points[2], heading: 90 }, points.d);
    expect(formatPath(blockMap, route)).toBe(expectedPath);
  });

  test.each([
    { description: 'a destination', from: 'a', to: 1, stops: [], expectedPath: 'abefc1' },
    { description: 'a stop', from: 'a', to: 'a', stops: [1], expectedPath: 'abefc1ba' },
    { description: 'an origin', from: 2, to: 'd', stops: [], expectedPath: '2befcd' },
  ])(
    'is driven the other way for $description on it',
    async ({ from, to, stops, expectedPath }) => {
      closeEdge(server, (await fetchMainRoute(blockMap, 2, 1)).edges.ids[0]);
      const waypoints = stops.map((letter) => blockMap.points[letter]);
      expect(await fetchPath(blockMap, from, to, { waypoints })).toBe(expectedPath);
    },
  );
});

describe('a pin away from the road', () => {
  test.each([
    { from: 1, to: 'L', expectedSide: 'left' },
    { from: 1, to: 'R', expectedSide: 'right' },
    { from: 'b', to: 'R', expectedSide: 'left' },
    { from: 1, to: 'A', expectedSide: 'ahead' },
  ])('$to is $expectedSide when coming from $from', async ({ from, to, expectedSide }) => {
    const route = await fetchMainRoute(sideMap, from, to);
    expect([route.arrivalSide, route.steps.at(-1).arrivalSide]).toEqual([
      expectedSide,
      expectedSide,
    ]);
  });

  test('ends on the road 70 m from the pin', async () => {
    const route = await fetchMainRoute(sideMap, 1, 'R');
    expect(route.destination).toEqual(sideMap.points.R);
    expect(getDistanceM(toPoint(route.polyline.at(-1)), sideMap.points.R)).toBeCloseTo(70, 0);
  });
});

describe('alternatives', () => {
  test('offers three different roads, fastest first, each named by its own', async () => {
    const routes = await fetchRoutes(server, threeRoadMap.points[1], threeRoadMap.points[2]);
    expect(routes.map((route) => route.mainRoad.name)).toEqual([
      'Middle Road',
      'North Road',
      'South Road',
    ]);
    expect(new Set(routes.map((route) => route.id)).size).toBe(3);
  });

  test.each([1, 2])('honours maxRouteCount %i', async (maxRouteCount) => {
    const { points } = threeRoadMap;
    const routes = await fetchRoutes(server, points[1], points[2], { maxRouteCount });
    expect(routes).toHaveLength(maxRouteCount);
  });
});

describe('stops', () => {
  test('visits the stops in order, with a step for each and no U-turn at them', async () => {
    const { points } = blockMap;
    const southStop = movePoint(movePoint(points.e, 90, 200), 180, 20);
    const route = await fetchMainRoute(blockMap, 'a', 'a', { waypoints: [points[1], southStop] });
    expect(formatPath(blockMap, route)).toBe('ab1cfeba');
    const stops = route.steps.filter((step) => step.maneuver === 'waypoint');
    expect(stops.map((step) => step.arrivalSide)).toEqual(['ahead', 'left']);
    expect(getDistanceM(stops[1], southStop)).toBeCloseTo(20, 0);
  });

  test('accepts stops and a destination at the origin', async () => {
    const { points } = blockMap;
    const route = await fetchMainRoute(blockMap, 1, 1, { waypoints: [points[1], points[1]] });
    expect(listManeuvers(route)).toEqual(['depart', 'waypoint', 'waypoint', 'arrive']);
    expect(route.distanceM).toBe(0);
  });
});

describe('refusals', () => {
  const origin = oneWayMap.points[1];
  const destination = oneWayMap.points[2];
  const berlin = { lat: 52.52, lng: 13.4 };
  const beyondMap = movePoint(origin, 90, 20_000);

  test.each([
    ['a destination 20 km beyond the map', { destination: beyondMap }, 422, 'MAP_DATA_MISSING'],
    ['an origin 20 km beyond the map', { origin: beyondMap }, 422, 'MAP_DATA_MISSING'],
    ['a destination in Germany', { destination: berlin }, 422, 'OUTSIDE_COVERAGE'],
    ['an origin in Germany', { origin: berlin }, 422, 'OUTSIDE_COVERAGE'],
    ['a stop in Germany', { waypoints: [berlin] }, 422, 'OUTSIDE_COVERAGE'],
    ['an unconnected road', { destination: restrictionMap.points[1] }, 422, 'ROUTE_NOT_FOUND'],
    ['six stops', { waypoints: Array(6).fill(origin) }, 400, 'VALIDATION_FAILED'],
    ['a latitude of 91', { origin: { lat: 91, lng: 2 } }, 400, 'VALIDATION_FAILED'],
  ])('refuses %s', async (_description, fields, expectedStatus, expectedCode) => {
    const { status, body } = await server.client.sendRequest('POST', '/routes', {
      body: { origin, destination, ...fields },
    });
    expect([status, body.code]).toEqual([expectedStatus, expectedCode]);
  });
});
