import { getDistanceM, toPoint } from '@virage/geo';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { startTestServer } from '../../../test/test-server.ts';
import { createMapCollection, fetchRoutes, formatPath } from './route-helpers.ts';

const { builders, addMap } = createMapCollection();
const BUILDING = { building: 'yes', amenity: 'pharmacy', name: 'Pharmacie' };
const DOOR = { entrance: 'yes' };

const twoDoorMap = addMap(
  `
  a-------------------1-------------------b
  |                                       |
  |                                       |
  |                 p-N-q                 |
  |                 |   |                 |
  |                 s-S-r                 |
  d-------------------2-------------------c`,
  {
    ways: { abcda: {}, pNqrSsp: BUILDING },
    nodes: { N: { ...DOOR, ref: '1' }, S: { ...DOOR, ref: '2' } },
    cellSizeM: 8,
  },
);

/** Coming from `a`, the door is on the left unless the car drives round the block. */
function addBlockMap(cellSizeM, streetTags = {}) {
  return addMap(
    `
            p-q
            sDr
    a----b---1---c
         |       |
         e-------f`,
    { ways: { ab: {}, bc: streetTags, befc: {}, pqrDsp: BUILDING }, nodes: { D: DOOR }, cellSizeM },
  );
}
const sideCases = [
  {
    description: 'drives round a small block',
    map: addBlockMap(15),
    path: 'abefc1',
    side: 'right',
  },
  { description: 'spends no more than 2 minutes', map: addBlockMap(90), path: 'ab1', side: 'left' },
  {
    description: 'accepts the left on a one-way street',
    map: addBlockMap(15, { oneway: 'yes' }),
    path: 'ab1',
    side: 'left',
  },
];

/** The road `ab` is nearer to the door than the street `dc`, and `uv` lies between it and the door. */
const unsuitableRoadCases = Object.entries({
  'a motorway': { ab: { highway: 'motorway' } },
  'a tunnel': { ab: { highway: 'primary', tunnel: 'yes' } },
  'a bridge': { ab: { highway: 'primary', bridge: 'yes' } },
  'a road across a river': { ab: {}, uv: { waterway: 'river' } },
}).map(([description, ways]) => ({
  description,
  map: addMap(
    `
    a---------1---------b
    |   u~~~~~~~~~~~v   |
    |       p-D-q       |
    |       s---r       |
    |                   |
    |                   |
    d---------2---------c`,
    { ways: { ...ways, bcda: {}, pDqrsp: BUILDING }, nodes: { D: DOOR }, cellSizeM: 12 },
  ),
}));
const drivewayCases = Object.entries({
  'the end of a driveway': { ways: { xuv: { highway: 'service' } } },
  'a courtyard behind a bollard': {
    ways: { xuvw: { highway: 'service' } },
    nodes: { u: { barrier: 'bollard' } },
  },
}).map(([description, { ways, nodes }]) => ({
  description,
  map: addMap(
    `
            p---q
            s-D-r
        u----v--w
    d---x-----2---c`,
    {
      ways: { ...ways, dxc: { highway: 'tertiary' }, pqrDsp: BUILDING },
      nodes: { ...nodes, D: DOOR },
      cellSizeM: 16,
    },
  ),
}));

let server;

beforeAll(async () => {
  server = await startTestServer({ mapFiles: builders });
});
afterAll(() => server.stop());

async function findTarget({ points }) {
  const query = { ...points.p, category: 'pharmacy' };
  const [{ lat, lng, providerId, entrances }] = (
    await server.client.fetchBody('GET', '/places', { query })
  ).places;
  return { target: { lat, lng, placeId: providerId }, entrances };
}

function getEndDistanceM({ polyline }, point) {
  return getDistanceM(toPoint(polyline.at(-1)), point);
}

test('targets the entrance that is nearest to a road', async () => {
  const { target } = await findTarget(twoDoorMap);
  const [route] = await fetchRoutes(server, twoDoorMap.points.a, target);
  expect(route.entrance.label).toBe('2');
  expect(getDistanceM(route.destination, twoDoorMap.points.S)).toBeLessThan(1);
  expect(getEndDistanceM(route, twoDoorMap.points[2])).toBeLessThan(1);
  expect(route.arrivalSide).toBe('right');
});

test('targets the entrance that the driver chose, also at a stop', async () => {
  const { points } = twoDoorMap;
  const { target, entrances } = await findTarget(twoDoorMap);
  const chosenTarget = { ...target, entranceId: entrances.find(({ label }) => label === '1').id };
  const [route] = await fetchRoutes(server, points.d, chosenTarget);
  expect(route.entrance.label).toBe('1');
  expect(getEndDistanceM(route, points[1])).toBeLessThan(1);

  const [{ steps }] = await fetchRoutes(server, points.d, points.c, { waypoints: [chosenTarget] });
  expect(
    getDistanceM(
      steps.find((step) => step.maneuver === 'waypoint'),
      points[1],
    ),
  ).toBeLessThan(1);
});

test('falls back from an unknown entrance to the nearest, and from an unknown place to the point', async () => {
  const { target } = await findTarget(twoDoorMap);
  const [doorRoute] = await fetchRoutes(server, twoDoorMap.points.a, {
    ...target,
    entranceId: 'x',
  });
  const [pointRoute] = await fetchRoutes(server, twoDoorMap.points.a, { ...target, placeId: 'x' });
  expect([doorRoute.entrance.label, pointRoute.entrance]).toEqual(['2', undefined]);
});

test.each(sideCases)('for the right side, it $description', async ({ map, path, side }) => {
  const [route] = await fetchRoutes(server, map.points.a, (await findTarget(map)).target);
  expect([formatPath(map, route), route.arrivalSide]).toEqual([path, side]);
});

test.each([...unsuitableRoadCases, ...drivewayCases])(
  'does not stop on $description',
  async ({ map }) => {
    const [route] = await fetchRoutes(server, map.points.d, (await findTarget(map)).target);
    expect(getEndDistanceM(route, map.points[2])).toBeLessThan(1);
  },
);

test('routes to the place itself while the database refuses connections', async () => {
  const { target } = await findTarget(twoDoorMap);
  const error = Object.assign(new Error('connect ECONNREFUSED'), { code: 'ECONNREFUSED' });
  const connect = vi
    .spyOn(server.dataSource.driver, 'obtainMasterConnection')
    .mockRejectedValue(error);
  onTestFinished(() => connect.mockRestore());
  const [route] = await fetchRoutes(server, twoDoorMap.points.a, target);
  expect(route.destination).toEqual({ lat: target.lat, lng: target.lng });
});
