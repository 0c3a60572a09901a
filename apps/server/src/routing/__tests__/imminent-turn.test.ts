import { movePoint } from '@virage/geo';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server.ts';
import { closeEdge, createMapCollection, fetchRoutes, formatPath } from './route-helpers.ts';

const { builders, addMap } = createMapCollection();

function addBlockMap(cellSizeM, secondStreetTags = {}) {
  return addMap(
    `
    a-------------------x----y------b
                        |    |
                        |    |
                        |    |
                        |    |
                        c----d
                        |
                        |
                        |
                        z`,
    { ways: { axyb: { name: 'Main Street' }, xcz: {}, ydc: secondStreetTags }, cellSizeM },
  );
}
const smallBlockMap = addBlockMap(10);
const largeBlockMap = addBlockMap(100);
const unpavedBlockMap = addBlockMap(5, { surface: 'gravel' });

let server;

beforeAll(async () => {
  server = await startTestServer({ mapFiles: builders });
});
afterAll(() => server.stop());

async function fetchReroute({ points }, junctionDistanceM, options = {}) {
  const origin = { ...movePoint(points.x, 270, junctionDistanceM), heading: 90 };
  const request = { purpose: 'reroute', maxRouteCount: 1, reactionDistanceM: 50, ...options };
  return (await fetchRoutes(server, origin, points.z, request))[0];
}

test.each([
  ['passes a junction 15 m ahead', smallBlockMap, 15, {}, 'xydcz'],
  ['turns at a junction 100 m ahead', smallBlockMap, 100, {}, 'xcz'],
  ['turns at once to save more than a minute', largeBlockMap, 15, {}, 'xcz'],
  ['turns at once to avoid gravel', unpavedBlockMap, 15, { avoidUnpaved: true }, 'xcz'],
])('a reroute %s', async (_, map, junctionDistanceM, options, expectedPath) => {
  expect(formatPath(map, await fetchReroute(map, junctionDistanceM, options))).toBe(expectedPath);
});

test('a reroute turns at once before a closure', async () => {
  closeEdge(server, (await fetchReroute(smallBlockMap, 15)).edges.ids[1]);
  expect(formatPath(smallBlockMap, await fetchReroute(smallBlockMap, 15))).toBe('xcz');
});

test('a reroute of a standing car turns at a junction 15 m ahead', async () => {
  const route = await fetchReroute(smallBlockMap, 15, { reactionDistanceM: 0 });
  expect(formatPath(smallBlockMap, route)).toBe('xcz');
});
