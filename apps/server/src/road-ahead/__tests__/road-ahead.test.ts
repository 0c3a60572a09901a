import { roadAheadResponseSchema } from '@virage/contracts';
import { interpolatePoint, measurePolyline, movePoint } from '@virage/geo';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server.ts';
import { createMapCollection, formatPath } from '../../routing/__tests__/route-helpers.ts';

const maps = createMapCollection();
const town = maps.addMap(
  `
        b         G
        |         |
    A---B--K-C--c |
              \\   |
               D--E
                  |
                  H
  `,
  {
    cellSizeM: 100,
    ways: {
      ABKC: { highway: 'primary', name: 'Grande Rue', maxspeed: '70' },
      CDE: { highway: 'primary', name: 'Grande Rue', maxspeed: '50' },
      GEH: { highway: 'primary', name: 'Boulevard' },
      Bb: {},
      Cc: {},
    },
    nodes: { K: { highway: 'speed_camera', maxspeed: '70' } },
  },
);
const motorway = maps.addMap(
  `
    A---B-------C-------D-------E---F
             b       c       d
  `,
  {
    cellSizeM: 200,
    ways: {
      ABCDEF: { highway: 'motorway', oneway: 'yes', ref: 'A 1' },
      ...Object.fromEntries(['Bb', 'Cc', 'Dd'].map((key) => [key, { highway: 'motorway_link' }])),
    },
  },
);
const blockedStreets = maps.addMap(
  `
    A---B---C---D---E
            |
            F
  `,
  {
    ways: { ABC: {}, CDE: {}, CF: {} },
    nodes: { D: { barrier: 'bollard' } },
    restrictions: [{ from: 'CF', via: 'C', to: 'CDE', restriction: 'no_right_turn' }],
  },
);

let server;
beforeAll(async () => {
  server = await startTestServer({ mapFiles: maps.builders });
});
afterAll(() => server?.stop());

async function fetchRoadAhead(point, heading) {
  const body = await server.client.fetchBody('POST', '/road-ahead', {
    body: { ...point, heading },
  });
  return roadAheadResponseSchema.parse(body).roadAhead;
}

test('follows the main road round a bend, and ends at a T-junction', async () => {
  const roadAhead = await fetchRoadAhead(movePoint(town.points.A, 85, 100), 95);
  expect(formatPath(town, roadAhead)).toBe('BKCDE');
  expect(roadAhead.road.name).toBe('Grande Rue');
  expect(roadAhead.speedLimits.map(({ speedLimitKmh }) => speedLimitKmh)).toEqual([70, 50]);
});

test('lists the zones and incidents ahead, and none behind or in the other direction', async () => {
  const { A, B } = town.points;
  const { token } = await server.signIn('driver@example.com');
  const { incident } = await server.client.fetchBody('POST', '/incidents', {
    token,
    body: { type: 'hazard', ...interpolatePoint(A, B, 0.75), heading: 90 },
  });
  const eastbound = await fetchRoadAhead(interpolatePoint(A, B, 0.25), 90);
  expect(eastbound.incidents).toEqual([{ ...incident, offsetM: expect.closeTo(200, -1) }]);
  expect(eastbound.dangerZones).toContainEqual(expect.objectContaining({ kind: 'camera' }));
  expect(await fetchRoadAhead(B, 270)).toMatchObject({ incidents: [], dangerZones: [] });
});

test('stays on a motorway past its exits, for about 3 km', async () => {
  const roadAhead = await fetchRoadAhead(motorway.points.A, 90);
  expect(formatPath(motorway, roadAhead)).toBe('ABCD');
  expect(measurePolyline(roadAhead.polyline).lengthM).toBeGreaterThan(3000);
});

test('ends at a bollard, and takes no forbidden turn', async () => {
  const { A, F } = blockedStreets.points;
  expect(formatPath(blockedStreets, await fetchRoadAhead(A, 90))).toBe('ABCD');
  expect(formatPath(blockedStreets, await fetchRoadAhead(F, 0))).toBe('FCBA');
});

test('finds nothing off the road, or against a one-way road', async () => {
  expect(await fetchRoadAhead(movePoint(town.points.A, 180, 200), 90)).toBeNull();
  expect(await fetchRoadAhead(motorway.points.E, 270)).toBeNull();
});
