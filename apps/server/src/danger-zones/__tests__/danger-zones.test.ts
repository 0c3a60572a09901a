import { getDistanceM } from '@virage/geo';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server.ts';
import { createMapCollection, fetchRoutes } from '../../routing/__tests__/route-helpers.ts';

const maps = createMapCollection();
let server;

beforeAll(async () => {
  server = await startTestServer({
    mapFiles: maps.builders,
    variables: { DISABLED_FEATURES_BY_COUNTRY: 'TR:camera' },
  });
});
afterAll(() => server?.stop());

const CAMERA = { highway: 'speed_camera' };
const CROSSING = { highway: 'crossing' };
const MAIN_ROAD = { highway: 'primary', maxspeed: '90' };
const STRAIGHT_ROAD = 'a-------------------x---------b';

function addRussianMap(drawing, options) {
  return maps.addMap(drawing, {
    origin: { lat: 54 + 0.02 * maps.builders.length, lng: 40 },
    ...options,
  });
}

async function fetchZones({ points }, from, to) {
  const [route] = await fetchRoutes(server, points[from], points[to], { maxRouteCount: 1 });
  return route.dangerZones.map((zone) => ({
    ...zone,
    fromM: zone.offsetM - zone.radiusM,
    toM: zone.offsetM + zone.radiusM,
  }));
}

async function countZonesByDirection(map) {
  return [(await fetchZones(map, 'a', 'b')).length, (await fetchZones(map, 'b', 'a')).length];
}

describe('cameras', () => {
  const limited = addRussianMap(STRAIGHT_ROAD, {
    ways: { axb: { ...MAIN_ROAD, maxspeed: '110' } },
    nodes: { x: { ...CAMERA, maxspeed: '40' } },
  });

  test('a zone has the tagged limit, begins early enough to brake, and ends soon after', async () => {
    const [zone, ...others] = await fetchZones(limited, 'a', 'b');
    expect(others).toEqual([]);
    expect(zone).toMatchObject({
      kind: 'camera',
      speedLimitKmh: 40,
      speedLimitSource: 'posted',
      isKindConcealed: false,
    });
    expect(getDistanceM(zone, limited.points.x)).toBeLessThan(1);
    const reactionAndBrakingM = 3 * (110 / 3.6) + ((110 / 3.6) ** 2 - (40 / 3.6) ** 2) / (2 * 2);
    expect(1000 - zone.fromM).toBeGreaterThan(reactionAndBrakingM);
    expect(zone.toM).toBeGreaterThan(1000);
    expect(zone.toM).toBeLessThan(1050);
  });

  test.each(
    [
      ['forward', [1, 0]],
      ['backward', [0, 1]],
      ['both', [1, 1]],
      ['270', [1, 0]],
      ['-90', [1, 0]],
      ['E', [0, 1]],
      ['0', [1, 1]],
    ].map(([direction, expected]) => [
      direction,
      expected,
      addRussianMap(STRAIGHT_ROAD, {
        ways: { ax: MAIN_ROAD, xb: MAIN_ROAD },
        nodes: { x: { ...CAMERA, direction } },
      }),
    ]),
  )('direction=%s gives %j zones eastbound and westbound', async (_direction, expected, map) => {
    expect(await countZonesByDirection(map)).toEqual(expected);
  });

  const carriageways = addRussianMap(
    `
    e-----------------------------f
    d-----------------------------c
    a-----------------------------b
                        x`,
    {
      cellSizeM: 12,
      ways: {
        ab: { ...MAIN_ROAD, maxspeed: 'RU:urban', oneway: 'yes' },
        cd: { ...MAIN_ROAD, oneway: 'yes' },
        ef: {},
      },
      nodes: { x: CAMERA },
    },
  );

  test("a roadside camera takes its carriageway's limit, and spares the other roads", async () => {
    expect(await fetchZones(carriageways, 'a', 'b')).toMatchObject([
      { kind: 'camera', speedLimitKmh: 60, speedLimitSource: 'implicit' },
    ]);
    expect(await fetchZones(carriageways, 'c', 'd')).toEqual([]);
    expect(await fetchZones(carriageways, 'e', 'f')).toEqual([]);
  });

  const enforced = addRussianMap('a---------f---------x----t----b', {
    ways: { afxtb: MAIN_ROAD },
    nodes: { x: CAMERA },
  });
  enforced.builder.addRelation(
    Object.entries({ from: 'f', device: 'x', to: 't' }).map(([role, letter]) => ({
      type: 'node',
      ref: enforced.nodeIds[letter],
      role,
    })),
    { type: 'enforcement', enforcement: 'maxspeed', maxspeed: '70' },
  );

  test('an enforcement relation sets the direction and the limit of its device', async () => {
    expect(await fetchZones(enforced, 'a', 'b')).toMatchObject([{ speedLimitKmh: 70 }]);
    expect(await fetchZones(enforced, 'b', 'a')).toEqual([]);
  });

  test('a camera beyond the end of the route gives no zone', async () => {
    expect(await fetchZones(enforced, 'a', 'f')).toEqual([]);
  });

  const french = maps.addMap(STRAIGHT_ROAD, {
    ways: { axb: { ...MAIN_ROAD, maxspeed: '30' } },
    nodes: { x: CAMERA },
  });

  test('a French camera is concealed, and so is its position', async () => {
    const [zone] = await fetchZones(french, 'a', 'b');
    expect(zone.isKindConcealed).toBe(true);
    expect(2 * zone.radiusM).toBeGreaterThanOrEqual(300);
    expect(getDistanceM(zone, french.points.x)).toBeGreaterThan(50);
  });

  const turkish = maps.addMap('a---------c---------x---------b', {
    origin: { lat: 39, lng: 33 },
    ways: { acxb: MAIN_ROAD },
    nodes: { x: CAMERA, c: CROSSING },
  });

  test('the operator can turn off the cameras of one country', async () => {
    expect(await fetchZones(turkish, 'a', 'b')).toMatchObject([{ kind: 'crossing' }]);
  });
});

describe('crossings', () => {
  const town = addRussianMap('a-----1-2-3-4-5-----------s---------6---b', {
    ways: { a12345s6b: {} },
    nodes: {
      ...Object.fromEntries([...'123456'].map((digit) => [digit, CROSSING])),
      s: { ...CROSSING, crossing: 'traffic_signals' },
    },
  });

  test('a crossing every 100 m is one zone, and a signalled crossing is none', async () => {
    const [row, single, ...others] = await fetchZones(town, 'a', 'b');
    expect(others).toEqual([]);
    expect(row.fromM).toBeLessThan(260);
    expect(row.toM).toBeCloseTo(720, -1);
    expect(getDistanceM(single, town.points[6])).toBeLessThan(1);
  });

  test('the limit of an untagged road is marked as estimated', async () => {
    const [zone] = await fetchZones(town, 'a', 'b');
    expect(zone).toMatchObject({ speedLimitKmh: 60, speedLimitSource: 'estimated' });
  });

  const overpass = addRussianMap(
    `
            c
    a-------x-------b
            d`,
    { ways: { ab: { ...MAIN_ROAD, bridge: 'yes' }, cxd: {} }, nodes: { x: CROSSING } },
  );

  test('a crossing under a bridge gives no zone on the bridge', async () => {
    expect(await fetchZones(overpass, 'a', 'b')).toEqual([]);
    expect(await fetchZones(overpass, 'c', 'd')).toHaveLength(1);
  });
});

describe('schools', () => {
  const map = addRussianMap(
    `
                        1---------2

                        4---------3
    a---------------------------------------------b
    c---------------------------------------------d`,
    { cellSizeM: 12, ways: { ab: { maxspeed: '40' }, cd: {}, 12341: { amenity: 'school' } } },
  );

  test('a school covers its frontage in both directions, and not the parallel street', async () => {
    const [zone] = await fetchZones(map, 'a', 'b');
    expect(zone).toMatchObject({ kind: 'school', speedLimitKmh: 40 });
    expect(zone.fromM).toBeLessThan(240 - 20);
    expect(zone.toM).toBeGreaterThan(360);
    expect(await countZonesByDirection(map)).toEqual([1, 1]);
    expect(await fetchZones(map, 'c', 'd')).toEqual([]);
  });
});

describe('curves', () => {
  const HAIRPIN = `
    a---------------1
                     2
    b---------------3`;
  const LARGE_RADIUS_CURVE = `
    a-------1
                    2
                            3-------b`;

  test.each(
    [
      [
        'a hairpin on a fast road',
        HAIRPIN,
        MAIN_ROAD,
        [{ kind: 'curve', speedLimitKmh: 90, speedLimitSource: 'posted' }],
      ],
      [
        'a hairpin without a limit',
        HAIRPIN,
        { highway: 'primary' },
        [{ kind: 'curve', speedLimitKmh: 40, speedLimitSource: 'estimated' }],
      ],
      ['a hairpin in town', HAIRPIN, { ...MAIN_ROAD, maxspeed: '50' }, []],
      ['a gentle bend', LARGE_RADIUS_CURVE, MAIN_ROAD, []],
    ].map(([name, drawing, tags, expected]) => [
      name,
      addRussianMap(drawing, { ways: { a123b: tags } }),
      expected,
    ]),
  )('%s', async (_name, map, expected) => {
    expect(await fetchZones(map, 'a', 'b')).toMatchObject(expected);
  });
});
