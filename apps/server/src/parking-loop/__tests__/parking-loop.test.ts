import { parkingLoopResponseSchema } from '@virage/contracts';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server.ts';
import {
  createMapCollection,
  formatPath,
  listManeuvers,
} from '../../routing/__tests__/route-helpers.ts';

const { builders, addMap } = createMapCollection();
const CAR_PARK = { amenity: 'parking', name: 'Parking' };

// In each map the car is at 1, heading east, and the destination is at 2.
function addTwoBlockMap(options = {}) {
  return addMap(
    `
          P
    e-----------f
    |           |
    |           |
    a--1----2---b
    |           |
    c-----------d`,
    { ways: { ab: {}, bd: {}, dca: {}, bfea: {} }, cellSizeM: 25, ...options },
  );
}
const plainMap = addTwoBlockMap();
const carParkMap = addTwoBlockMap({ nodes: { P: CAR_PARK } });
const streetParkingMap = addTwoBlockMap({
  ways: { ab: {}, bdca: {}, bfea: { 'parking:both': 'lane' } },
});
const blockedCases = [
  ['a one-way street', { ways: { ab: {}, acdb: { oneway: 'yes' }, bfea: {} } }],
  [
    'a turn restriction',
    { restrictions: [{ from: 'ab', via: 'b', to: 'bd', restriction: 'no_right_turn' }] },
  ],
  ['a bollard', { nodes: { c: { barrier: 'bollard' } } }],
].map(([description, options]) => ({ description, map: addTwoBlockMap(options) }));
const oneWayApproachMap = addMap(
  `
  z--1--a---2---b
        |       |
        c-------d`,
  { ways: { za: { oneway: 'yes' }, ab: {}, bdca: {} }, cellSizeM: 25 },
);
const deadEndMap = addMap(
  `
  a--1----2---b-z
  |           |
  c-----------d`,
  { ways: { ab: {}, bz: {}, bdca: {} } },
);
// The only loop without a U-turn crosses private land, which costs more than the U-turn at z.
const privateBlockMap = addMap(
  `
  a--1----2---b-z
  |           |
  c-----------d`,
  { ways: { ab: {}, bz: {}, bdca: { access: 'destination' } } },
);
// A second pass of the destination would exceed 2 km, and the one-way street leads nowhere back.
const longApproachMap = addMap(
  `
  z-1--a-e-----------2-b
       c---------------d`,
  { ways: { za: { oneway: 'yes' }, ae: { oneway: 'yes' }, ebdca: { oneway: 'yes' } } },
);
const viaWayRestrictionMap = addTwoBlockMap();
viaWayRestrictionMap.builder.addRelation(
  Object.entries({ from: 'ab', via: 'bd', to: 'dca' }).map(([role, letters]) => ({
    type: 'way',
    role,
    ref: viaWayRestrictionMap.wayIds[letters],
  })),
  { type: 'restriction', restriction: 'no_u_turn' },
);
const singleStreetMap = addMap('a--1----2---b', { ways: { ab: {} }, cellSizeM: 25 });
const openMap = addMap(
  `
          P
       e-----f
  z-1--a-----b--2--y`,
  {
    ways: {
      za: { oneway: 'yes' },
      ab: { oneway: 'yes' },
      aefb: { oneway: 'yes' },
      by: { oneway: 'yes' },
    },
    nodes: { P: CAR_PARK },
    cellSizeM: 25,
  },
);
const largeBlockMap = addMap(
  `
  a--1-2------------------b
  c-----------------------d`,
  { ways: { ab: { oneway: 'yes' }, bdca: { oneway: 'yes' } } },
);

let server;

beforeAll(async () => {
  server = await startTestServer({ mapFiles: builders });
});
afterAll(() => server.stop());

async function fetchLoop({ points }, fields = {}) {
  const body = { origin: { ...points[1], heading: 90 }, destination: points[2], ...fields };
  const response = await server.client.fetchBody('POST', '/routes/parking-loop', { body });
  return parkingLoopResponseSchema.parse(response).route;
}

async function fetchLoopPath(map, fields) {
  return formatPath(map, await fetchLoop(map, fields));
}

test('passes the destination and closes at its start, round the smaller block', async () => {
  const route = await fetchLoop(plainMap);
  expect([route.kind, formatPath(plainMap, route)]).toEqual(['parking_loop', '1bdca1']);
  expect(listManeuvers(route)).not.toContain('waypoint');
});

test("starts in the car's direction", async () => {
  const origin = { ...plainMap.points[1], heading: 270 };
  expect(await fetchLoopPath(plainMap, { origin })).toBe('1acdb1');
});

test('makes a whole loop from the destination itself', async () => {
  const origin = { ...plainMap.points[2], heading: 90 };
  expect(await fetchLoopPath(plainMap, { origin })).toBe('2bdca2');
});

test('prefers the streets with a car park or with street parking', async () => {
  expect(await fetchLoopPath(carParkMap)).toBe('1bfea1');
  expect(await fetchLoopPath(streetParkingMap)).toBe('1bfea1');
});

test('does not lead to a rejected spot again', async () => {
  const { parkingSpots } = await server.client.fetchBody('GET', '/parking-spots', {
    query: carParkMap.points[2],
  });
  const excludedPlaceIds = [parkingSpots[0].placeId];
  expect(await fetchLoopPath(carParkMap, { excludedPlaceIds })).toBe('1bdca1');
});

test.each([
  { description: 'no parking', map: plainMap, expectedPath: '1bfea1' },
  { description: 'parking', map: streetParkingMap, expectedPath: '1bdca1' },
])(
  'a second loop tries other streets than a first with $description',
  async ({ map, expectedPath }) => {
    const visitedEdgeIds = (await fetchLoop(map)).edges.ids;
    expect(await fetchLoopPath(map, { visitedEdgeIds })).toBe(expectedPath);
  },
);

test.each(blockedCases)('goes round $description', async ({ map }) => {
  expect(await fetchLoopPath(map)).toBe('1bfea1');
});

test('closes at the destination where it cannot return to its start', async () => {
  expect(await fetchLoopPath(oneWayApproachMap)).toMatch(/^1a2?bdca2$/);
});

test('prefers a longer loop to a U-turn', async () => {
  expect(await fetchLoopPath(deadEndMap)).toBe('1bdca1');
});

test('prefers a loop through a private street to a U-turn', async () => {
  expect(await fetchLoopPath(privateBlockMap)).toBe('1bdca1');
});

test('closes on its approach where it can return to neither its start nor the destination', async () => {
  expect(await fetchLoopPath(longApproachMap)).toBe('1aebdca');
});

test('plans again round a restriction that spans several ways', async () => {
  expect(await fetchLoopPath(viaWayRestrictionMap)).toBe('1bfea1');
});

test('turns round at a dead end where there is no other loop', async () => {
  expect(await fetchLoopPath(singleStreetMap)).toBe('1b1');
});

test('leads past other parking to the destination where no closed loop exists', async () => {
  expect(await fetchLoopPath(openMap)).toBe('1aefb2');
});

test('refuses a loop of more than 2 km, and a destination outside the coverage', async () => {
  await expect(fetchLoop(largeBlockMap)).rejects.toThrow('ROUTE_NOT_FOUND');
  const destination = { lat: 52.52, lng: 13.4 };
  await expect(fetchLoop(plainMap, { destination })).rejects.toThrow('OUTSIDE_COVERAGE');
});
