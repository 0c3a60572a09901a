import { sum, sumBy } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server.ts';
import { createMapCollection, fetchRoutes, formatPath, listManeuvers } from './route-helpers.ts';

const { builders, addMap } = createMapCollection();

const junctionMap = addMap(
  `
          n
          |
  w-------x-------e
          |
          s`,
  {
    ways: {
      wx: {
        highway: 'primary',
        name: 'Моховая улица',
        oneway: 'yes',
        lanes: '3',
        'turn:lanes': 'left|through|through;right',
      },
      xe: { highway: 'primary', name: 'Охотный Ряд', oneway: 'yes' },
      nxs: {
        highway: 'primary',
        name: 'Тверская улица',
        'name:en': 'Tverskaya Street',
        ref: 'М-10;E 105',
      },
    },
  },
);
const roundaboutMap = addMap(
  `
              n
              |
              |
              |
              |
              |
             h5g
            a   f
  w---------1   3---------e
            b   4
             c2d
              |
              |
              |
              |
              |
              s`,
  {
    ways: {
      '1bc2d43fg5ha1': { highway: 'secondary', junction: 'roundabout' },
      w1: { highway: 'secondary', name: 'West Road' },
      s2: { highway: 'secondary', name: 'South Road' },
      e3: { highway: 'secondary', name: 'East Road' },
      n5: { highway: 'secondary', name: 'North Road' },
    },
    cellSizeM: 10,
  },
);

function addTwoArmRoundaboutMap(ringNodes, exitNodes) {
  const road = { highway: 'primary', oneway: 'yes' };
  return addMap(
    `
                n
                |
                |
                |
                |
                d
    w---------a   c---------e
                b`,
    {
      ways: { wa: road, [ringNodes]: { ...road, junction: 'roundabout' }, [exitNodes]: road },
      cellSizeM: 10,
    },
  );
}
const straightArcMap = addTwoArmRoundaboutMap('abc', 'ce');
const turningArcMap = addTwoArmRoundaboutMap('abcd', 'dn');
const closedRingMap = addTwoArmRoundaboutMap('abcda', 'ce');
const motorwayMap = addMap(
  `
  a-------------------x-------------------b
                              r-----j-----------t`,
  {
    ways: {
      axb: { highway: 'motorway', oneway: 'yes', ref: 'A 84', maxspeed: '130' },
      xrj: { highway: 'motorway_link', oneway: 'yes', destination: 'Fougères;Vitré' },
      jt: { highway: 'secondary', ref: 'D 812' },
    },
    nodes: { x: { highway: 'motorway_junction', ref: '29a' } },
  },
);
const limitMap = addMap('a---b---c---d---e---f', {
  ways: {
    ab: { highway: 'primary', maxspeed: 'RU:urban' },
    bc: { highway: 'primary', maxspeed: 'RU:urban', tunnel: 'yes' },
    cd: { highway: 'primary', 'maxspeed:forward': '40', 'maxspeed:backward': '70', tunnel: 'yes' },
    de: { highway: 'primary' },
    ef: { highway: 'primary', maxspeed: '90' },
  },
});
const ferryMap = addMap('a---b~~~~~~~~c---d', {
  ways: {
    ab: { highway: 'primary' },
    bc: { route: 'ferry', motorcar: 'yes', name: 'Bac de Loire', duration: '00:10' },
    cd: { highway: 'primary' },
  },
});

function addForkMap(branchTags) {
  const road = { highway: 'primary', oneway: 'yes', name: 'Main Road' };
  return addMap(
    `
    a---------x---------b
                        c`,
    { ways: { ax: road, xb: road, xc: { oneway: 'yes', ...branchTags } } },
  );
}
const forkCases = [
  { description: 'a slip road', map: addForkMap({ highway: 'primary_link' }), expected: [] },
  { description: 'a lesser road', map: addForkMap({ highway: 'secondary' }), expected: [] },
  {
    description: 'an equal road',
    map: addForkMap({ highway: 'primary' }),
    expected: ['keep_left'],
  },
];
const roundedCornerMap = addMap(
  `
  a-----------x-----------b

                 r
                 |
                 |
                 |
                 |
                 |
                 c`,
  { ways: { axb: { name: 'Main Street' }, xrc: { name: 'Side Street' } }, cellSizeM: 5 },
);

let server;

beforeAll(async () => {
  server = await startTestServer({ mapFiles: builders });
});
afterAll(() => server.stop());

async function fetchMainRoute({ points }, from, to, options) {
  return (await fetchRoutes(server, points[from], points[to], options))[0];
}

function formatRange(map, route, { fromIdx, toIdx }) {
  return formatPath(map, { polyline: route.polyline.slice(fromIdx, toIdx + 1) });
}

test('a turn has the name, translations and numbers of the next road', async () => {
  const { steps } = await fetchMainRoute(junctionMap, 'w', 's');
  expect(steps[1]).toMatchObject({
    maneuver: 'right',
    turnAngleDeg: 90,
    distanceM: 100,
    road: {
      name: 'Тверская улица',
      localizedNames: { en: 'Tverskaya Street' },
      numbers: ['М-10', 'E 105'],
    },
  });
});

test.each([
  [undefined, /^Turn right .*Tverskaya Street/],
  ['ru', /направо .*Тверскую улицу/],
  ['fr', /à droite/],
  ['tr', /[Ss]ağa/],
])('the instruction follows language %s', async (language, expectedText) => {
  const { steps } = await fetchMainRoute(junctionMap, 'w', 's', { language });
  expect(steps[1].instruction).toMatch(expectedText);
});

test.each([
  ['n', 'left*|straight|straight;right'],
  ['s', 'left|straight|straight;right*'],
])('the turn to %s marks its lane', async (to, expectedLane) => {
  const { steps } = await fetchMainRoute(junctionMap, 'w', to);
  expect(steps[1].lane).toBe(expectedLane);
  expect(steps[1].lanes.filter((lane) => lane.activeDirection)).toHaveLength(1);
});

test('a change of name straight across a junction is no step', async () => {
  expect(listManeuvers(await fetchMainRoute(junctionMap, 'w', 'e'))).toEqual(['depart', 'arrive']);
});

test.each([
  { to: 's', roundaboutExitNumber: 1, turnAngleDeg: 90, name: 'South Road' },
  { to: 'e', roundaboutExitNumber: 2, turnAngleDeg: 0, name: 'East Road' },
  { to: 'n', roundaboutExitNumber: 3, turnAngleDeg: -90, name: 'North Road' },
])('a roundabout counts exit $roundaboutExitNumber', async ({ to, name, ...expectedFields }) => {
  const route = await fetchMainRoute(roundaboutMap, 'w', to);
  expect(listManeuvers(route)).toEqual(['depart', 'roundabout', 'roundabout_exit', 'arrive']);
  expect(route.steps[1]).toMatchObject({ ...expectedFields, road: { name } });
});

test('going straight along a roundabout arc without a branch is no step', async () => {
  const route = await fetchMainRoute(straightArcMap, 'w', 'e');
  expect(listManeuvers(route)).toEqual(['depart', 'arrive']);
});

test('turning along a roundabout arc without a branch names no exit number', async () => {
  const { steps } = await fetchMainRoute(turningArcMap, 'w', 'n');
  expect(steps[1]).toMatchObject({ maneuver: 'roundabout', turnAngleDeg: -90 });
  expect(steps[1].roundaboutExitNumber).toBeUndefined();
});

test('a closed ring with two arms keeps its exit number', async () => {
  const { steps } = await fetchMainRoute(closedRingMap, 'w', 'e');
  expect(steps[1]).toMatchObject({ maneuver: 'roundabout', roundaboutExitNumber: 1 });
});

test('a destination on the ring of a roundabout gets no exit and no direction', async () => {
  const { steps } = await fetchMainRoute(closedRingMap, 'w', 'd');
  expect(steps[1].instruction).toBe('Enter the roundabout');
});

test('a stop on the ring of a roundabout gets no exit and no direction', async () => {
  const { w, d, e } = closedRingMap.points;
  const [{ steps }] = await fetchRoutes(server, w, e, { waypoints: [d] });
  expect(steps.slice(1, 4)).toMatchObject([
    { instruction: 'Enter the roundabout' },
    { maneuver: 'waypoint' },
    { maneuver: 'roundabout_exit' },
  ]);
});

test.each(forkCases)(
  'passing the fork of $description needs $expected',
  async ({ map, expected }) => {
    expect(listManeuvers(await fetchMainRoute(map, 'a', 'b')).slice(1, -1)).toEqual(expected);
    expect(listManeuvers(await fetchMainRoute(map, 'a', 'c'))[1]).toMatch(/_right$/);
  },
);

test('a rounded corner is a turn, not a slight one', async () => {
  const route = await fetchMainRoute(roundedCornerMap, 'a', 'c');
  expect(listManeuvers(route)).toEqual(['depart', 'right', 'arrive']);
});

test('a motorway exit has its number, its signs and the road that it leads to', async () => {
  const route = await fetchMainRoute(motorwayMap, 'a', 't');
  expect(route.steps[0]).toMatchObject({ isMotorway: true, road: { numbers: ['A 84'] } });
  expect(route.steps[1]).toMatchObject({
    maneuver: 'exit_right',
    exitNumber: '29a',
    signDestinations: ['Fougères', 'Vitré'],
    road: { numbers: ['D 812'] },
    isMotorway: false,
  });
  expect(route.mainRoad).toEqual({ numbers: ['A 84'] });
});

test.each([
  ['a', 'f', ['abc 60 implicit', 'cd 40 posted', 'ef 90 posted']],
  ['f', 'a', ['fe 90 posted', 'dc 70 posted', 'cba 60 implicit']],
])('speed limits from %s to %s leave an untagged road out', async (from, to, expectedLimits) => {
  const route = await fetchMainRoute(limitMap, from, to);
  expect(
    route.speedLimits.map(
      (limit) => `${formatRange(limitMap, route, limit)} ${limit.speedLimitKmh} ${limit.source}`,
    ),
  ).toEqual(expectedLimits);
});

test('consecutive tunnel ways make one tunnel', async () => {
  const route = await fetchMainRoute(limitMap, 'a', 'f');
  expect(route.tunnels.map((range) => formatRange(limitMap, route, range))).toEqual(['bcd']);
});

test('a ferry has its range, its steps and its crossing time', async () => {
  const route = await fetchMainRoute(ferryMap, 'a', 'd');
  expect(route.ferries.map((range) => formatRange(ferryMap, route, range))).toEqual(['bc']);
  expect(listManeuvers(route)).toEqual(['depart', 'ferry', 'ferry_exit', 'arrive']);
  expect(route.steps[1].durationS).toBeGreaterThanOrEqual(600);
  expect(route.hasUnpaved).toBe(false);
});

test('steps and edges add up to the route', async () => {
  const { steps, edges, polyline, distanceM, durationS } = await fetchMainRoute(
    motorwayMap,
    'a',
    't',
  );
  expect(sumBy(steps, (step) => step.distanceM)).toBe(distanceM);
  expect(sumBy(steps, (step) => step.durationS)).toBe(durationS);
  expect(Math.round(sum(edges.durationsS))).toBe(durationS);
  expect(edges.freeFlowDurationsS).toEqual(edges.durationsS);
  expect(edges.endIndexes.at(-1)).toBe(polyline.length - 1);
});
