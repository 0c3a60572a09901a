import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server.ts';
import { createMapCollection, fetchRoutes, listManeuvers } from './route-helpers.ts';

const { builders, addMap } = createMapCollection();

const MAIN_ROAD = { highway: 'primary', oneway: 'yes', name: 'Main Road' };
const MOTORWAY = { highway: 'motorway', oneway: 'yes' };
const RAMP = { highway: 'motorway_link', oneway: 'yes' };
const NAMED_RAMP = { ...RAMP, name: 'West Interchange' };

const sideLaneMap = addMap(
  `
                                c-------------------b
  a-------------------x-------------------z`,
  { ways: { axcb: MAIN_ROAD, xz: { ...MAIN_ROAD, highway: 'secondary' } }, cellSizeM: 10 },
);
const cornerMap = addMap(
  `
                                    c
                                    |
                                    |
                                    |
                                    |
                                    |
                                    |
                                    |
                                    |
                                    s

                                  r
  a-------------------------x-----------------------z`,
  {
    ways: { ax: MAIN_ROAD, xz: { ...MAIN_ROAD, name: 'Next Road' }, xrsc: MAIN_ROAD },
    cellSizeM: 5,
  },
);
const splitMap = addMap(
  `
                        z
                        |
                        |
                        |
                        |
                        |
                        c

  a------------------x

                        d
                        |
                        |
                        b`,
  { ways: { ax: MAIN_ROAD, xcz: MAIN_ROAD, xdb: MAIN_ROAD }, cellSizeM: 10 },
);
const doubledRampMap = addMap(
  `
  a-----x-------------------------b
            c---d---e---f---g
                                h-----z`,
  { ways: { axb: MOTORWAY, xcdefgh: NAMED_RAMP, def: NAMED_RAMP, hz: { highway: 'primary' } } },
);
const collectorMap = addMap(
  `
  a---------x-----------------------------------------------------b
                    c-------------------y-------------------d---------z
                                          e`,
  {
    ways: {
      axb: { ...MOTORWAY, highway: 'trunk' },
      xcy: { ...RAMP, highway: 'trunk_link' },
      yd: { ...RAMP, highway: 'trunk_link', destination: 'Laval' },
      ye: { oneway: 'yes' },
      dz: { highway: 'primary' },
    },
    cellSizeM: 20,
  },
);

function addRoundaboutMap(armTags) {
  return addMap(
    `
               h5g
              i   f
    a---------1   3---------z
              b   4
               c2d
                |
                |
                s`,
    {
      ways: {
        '1bc2d43fg5hi1': { highway: 'tertiary', junction: 'roundabout' },
        a1: { highway: 'tertiary' },
        z3: { highway: 'tertiary' },
        s2: armTags,
      },
      cellSizeM: 10,
    },
  );
}
const streetArmMap = addRoundaboutMap({});
const serviceArmMap = addRoundaboutMap({ highway: 'service' });
const drivewayArmMap = addRoundaboutMap({ highway: 'service', service: 'driveway' });

function addSideRoadMap(ways) {
  return addMap(
    `
                  n
    a-------------y--x------b
                  s  |
                     z`,
    { ways: { ayxb: { name: 'Main Street' }, xz: {}, ...ways }, cellSizeM: 20 },
  );
}
const sideRoadCases = [
  ['a street on the same side', addSideRoadMap({ ys: {} }), 60],
  ['a street on the other side', addSideRoadMap({ yn: {} }), undefined],
  ['a one-way street that joins', addSideRoadMap({ sy: { oneway: 'yes' } }), undefined],
  ['a service road', addSideRoadMap({ ys: { highway: 'service' } }), undefined],
];

let server;

beforeAll(async () => {
  server = await startTestServer({ mapFiles: builders });
});
afterAll(() => server.stop());

async function fetchMainRoute({ points }, to) {
  return (await fetchRoutes(server, points.a, points[to]))[0];
}

test.each([
  ['into a side lane of the same name', sideLaneMap, 'z', ['keep_right']],
  ['past a side lane', sideLaneMap, 'b', []],
  ['round a corner that starts as a fork', cornerMap, 'c', ['left']],
  ['straight past a corner that starts as a fork', cornerMap, 'z', []],
  ['through a rounded T-junction whose arms have one name', splitMap, 'z', ['left']],
  ['along a ramp that is mapped twice', doubledRampMap, 'z', ['exit_right']],
  ['straight on along a collector road', collectorMap, 'z', ['exit_right', 'keep_left']],
])('the steps of a drive %s', async (_, map, to, expectedManeuvers) => {
  expect(listManeuvers(await fetchMainRoute(map, to)).slice(1, -1)).toEqual(expectedManeuvers);
});

test.each([
  ['past a street', streetArmMap, 'z', 2],
  ['past a service road', serviceArmMap, 'z', 2],
  ['past a driveway', drivewayArmMap, 'z', 1],
  ['into a driveway', drivewayArmMap, 's', 1],
])("a roundabout's exit number %s", async (_, map, to, expectedNumber) => {
  const { steps } = await fetchMainRoute(map, to);
  expect(steps[1].roundaboutExitNumber).toBe(expectedNumber);
});

test.each(sideRoadCases)('the side road distance of a turn after %s', async (_, map, distanceM) => {
  const { steps } = await fetchMainRoute(map, 'z');
  expect(steps[1].maneuver).toBe('right');
  expect(steps[1].sideRoadDistanceM).toBe(distanceM);
});
