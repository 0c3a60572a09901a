import { MAX_TRAFFIC_SEGMENT_COUNT } from '@virage/contracts';
import { getDistanceM, interpolatePoint, movePoint, toCoordinate, toPoint } from '@virage/geo';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { GuidanceReplay } from '../../../../../dev/drive-simulator/guidance-replay.ts';
import { OsmBuilder } from '../../../../../dev/osm/osm-builder.ts';
import { SimulatedTrip } from '../../../../../dev/simulated-drivers/simulated-trip.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { RetentionService } from '../../retention/retention.service.ts';
import {
  createMapCollection,
  fetchRoutes,
  formatPath,
} from '../../routing/__tests__/route-helpers.ts';
import { TrafficService } from '../traffic.service.ts';
import {
  addBypassMap,
  fetchTraffic,
  getPolyline,
  listLevels,
  sendFeed,
  TRAFFIC_VARIABLES,
} from './traffic-helpers.ts';

const maps = createMapCollection();
const town = addBypassMap(maps);
const { A, C, D, F } = town.points;

const STREETS_CENTER = { lat: 45, lng: 2 };
const streetPolylines = Array.from({ length: 400 }, (_, index) => {
  const start = movePoint(STREETS_CENTER, 0, 100 * (index - 200));
  return [start, movePoint(start, 90, 200)].map(toCoordinate);
});

let server;
let mainTrip;

beforeAll(async () => {
  const streets = new OsmBuilder(100_000);
  for (const polyline of streetPolylines) {
    streets.addWay(
      polyline.map((coordinate) => streets.addNode(toPoint(coordinate))),
      { highway: 'residential' },
    );
  }
  server = await startTestServer({
    mapFiles: [...maps.builders, streets],
    variables: TRAFFIC_VARIABLES,
  });
  // A periodic save that is still in flight could insert a record again after its deletion.
  server.cancelIntervals();
  mainTrip = new SimulatedTrip(await fetchRoute(A, F));
});
afterAll(() => server?.stop());
beforeEach(() => advanceTime(3600));

function advanceTime(seconds) {
  server.clock.advanceSeconds(seconds);
  server.application.get(TrafficService).expireSpeeds();
}

async function fetchRoute(origin, destination) {
  return (await fetchRoutes(server, origin, destination))[0];
}

async function fetchPath(origin = A, destination = F) {
  return formatPath(town, await fetchRoute(origin, destination));
}

/** Reports a crawl from C to D. */
function sendProbes(clientAddress, fields = {}) {
  const body = { ...mainTrip.createProbeBatch(1250, 1790, () => 4), ...fields };
  return server.client.sendRequest('POST', '/traffic/probes', { body, clientAddress });
}

test('without data, a route is free and says so, and the layer is empty', async () => {
  const route = await fetchRoute(A, F);
  expect(route.hasLiveTraffic).toBe(false);
  expect(route.trafficSegments).toEqual([
    { fromIdx: 0, toIdx: route.polyline.length - 1, level: 'free' },
  ]);
  expect(await fetchTraffic(server, C)).toEqual([]);
});

describe('probes', () => {
  test('two sources jam one direction, for 15 minutes', async () => {
    expect((await sendProbes('192.0.2.1')).status).toBe(202);
    expect(await fetchPath()).toBe('ABCDEF');

    await sendProbes('192.0.2.2');
    expect(await fetchPath()).toBe('ABGHEF');
    expect(await fetchPath(F, A)).toBe('FEDCBA');
    const [segment, ...otherSegments] = await fetchTraffic(server, C);
    expect([segment.level, otherSegments]).toEqual(['jam', []]);
    expect(getDistanceM(toPoint(segment.polyline[0]), C)).toBeLessThan(1);
    expect(getDistanceM(toPoint(segment.polyline.at(-1)), D)).toBeLessThan(1);

    advanceTime(14 * 60);
    expect(await fetchPath()).toBe('ABGHEF');
    advanceTime(60);
    expect(await fetchPath()).toBe('ABCDEF');
    expect(server.application.get(TrafficService).getReplica().state.getEdgeCount()).toBe(0);
  });

  test('two guided cars that stand in a queue jam the road behind them', async () => {
    for (const [index, toOffsetM] of [1940, 2000].entries()) {
      const replay = new GuidanceReplay();
      replay.sendEvent({ type: 'conditions_changed', conditions: { shareSpeeds: true } });
      replay.startDrive(await fetchRoute(A, F)).driveRoute({ toOffsetM, speedKmh: 72 });
      const { vehicle } = replay.state.positioning;
      for (let second = 0; second < 150; second++) replay.sendFix({ ...vehicle, speedKmh: 0 });
      for (const { batch } of replay.getEffects('send_probes'))
        await sendProbes(`192.0.2.${index + 1}`, batch);
    }
    expect(listLevels(await fetchTraffic(server, C))).toEqual(['free', 'jam']);
    expect(await fetchPath()).toBe('ABGHEF');
  });

  test('one client is one source, whatever identities it claims', async () => {
    const { samples } = mainTrip.createProbeBatch(1250, 1790, () => 4);
    for (let index = 1; index <= 6; index++) {
      const fields = { samples: [...samples, ...samples], deviceId: `device-${index}` };
      await sendProbes(`192.0.2.${index}, 2001:db8::${index}`, fields);
    }
    expect(await fetchTraffic(server, C)).toEqual([]);
  });

  test.each([
    ['another map', { datasetId: 'another' }],
    ['an unknown edge', { samples: [{ edgeId: 2 ** 45, distanceM: 50, durationS: 90 }] }],
  ])('probes for %s are accepted and ignored', async (_name, fields) => {
    expect((await sendProbes('192.0.2.1', fields)).status).toBe(202);
    await sendProbes('192.0.2.2', fields);
    expect(await fetchTraffic(server, C)).toEqual([]);
  });

  test('stored probes hold no address, and are deleted after they expire', async () => {
    const readRows = () => server.dataSource.query('SELECT * FROM traffic_records');
    await sendProbes('192.0.2.77');
    await server.application.get(TrafficService).syncSpeeds();
    expect(await readRows()).not.toEqual([]);
    expect(JSON.stringify(await readRows())).not.toContain('192.0.2.77');

    advanceTime(15 * 60 + 1);
    await server.application.get(RetentionService).deleteExpiredRows();
    expect(await readRows()).toEqual([]);
  });
});

describe('feed', () => {
  const polyline = getPolyline(town, 'CD');

  test('a speed changes the colours and the duration of a route, until its ttlS ends', async () => {
    await sendFeed(server, { polyline, speedKmh: 26, ttlS: 120 });
    const route = await fetchRoute(A, F);
    expect(route.hasLiveTraffic).toBe(true);
    expect(listLevels(route.trafficSegments)).toEqual(['free', 'slow', 'free']);
    const { fromIdx, toIdx } = route.trafficSegments[1];
    expect(formatPath(town, { polyline: route.polyline.slice(fromIdx, toIdx + 1) })).toBe('CD');
    const expectedDelayS = (600 * 3.6) / 26 - mainTrip.route.edges.durationsS[2];
    expect(Math.abs(route.durationS - mainTrip.route.durationS - expectedDelayS)).toBeLessThan(8);

    advanceTime(120);
    expect((await fetchRoute(A, F)).durationS).toBe(mainTrip.route.durationS);
  });

  test('a speed above free flow is drawn as free, and shortens no route', async () => {
    await sendFeed(server, { polyline, speedKmh: 200 });
    expect(listLevels(await fetchTraffic(server, C))).toEqual(['free']);
    expect((await fetchRoute(A, F)).durationS).toBe(mainTrip.route.durationS);
  });

  test.each([0, 1])('%d km/h does not close a road', async (speedKmh) => {
    const only = { polyline: getPolyline(town, 'BCDE'), speedKmh };
    await sendFeed(server, only, { polyline: getPolyline(town, 'BGHE'), closed: true });
    const route = await fetchRoute(A, F);
    expect(formatPath(town, route)).toBe('ABCDEF');
    expect(listLevels(route.trafficSegments)).toEqual(['free', 'jam', 'free']);
  });

  test('a segment that covers part of an edge delays only that part', async () => {
    const { B } = town.points;
    const part = [0.25, 0.5].map((fraction) => toCoordinate(interpolatePoint(A, B, fraction)));
    await sendFeed(server, { polyline: part, speedKmh: 10 });
    const delayS = (await fetchRoute(A, F)).durationS - mainTrip.route.durationS;
    expect(delayS).toBeGreaterThan(30);
    expect(delayS).toBeLessThan(55);
  });

  test('a later segment reopens a closure, and within one request the closure wins', async () => {
    const wholeRoad = { polyline: getPolyline(town, 'AF'), speedKmh: 70 };
    await sendFeed(server, { polyline, closed: true }, wholeRoad);
    expect(await fetchPath()).toBe('ABGHEF');
    await sendFeed(server, wholeRoad);
    expect(await fetchPath()).toBe('ABCDEF');
  });

  test('counts segments that follow no road', async () => {
    const shiftPolyline = (distanceM) =>
      [C, D].map((point) => toCoordinate(movePoint(point, 0, distanceM)));
    const polylines = [
      shiftPolyline(15),
      shiftPolyline(300),
      getPolyline(town, 'cd'),
      getPolyline(town, 'CC'),
    ];
    const result = await sendFeed(
      server,
      ...polylines.map((polyline) => ({ polyline, speedKmh: 5 })),
    );
    expect(result).toEqual({ matchedCount: 1, unmatchedCount: 3 });
    expect(await fetchPath()).toBe('ABGHEF');
  });

  test.each([
    ['no token', undefined, { speedKmh: 5 }, 401],
    ['a wrong token', 'wrong', { speedKmh: 5 }, 401],
    ['neither a speed nor a closure', TRAFFIC_VARIABLES.TRAFFIC_FEED_TOKEN, {}, 400],
    ['a negative speed', TRAFFIC_VARIABLES.TRAFFIC_FEED_TOKEN, { speedKmh: -1 }, 400],
  ])('refuses %s', async (_name, token, fields, expectedStatus) => {
    const body = { segments: [{ polyline, ttlS: 60, ...fields }] };
    const { status } = await server.client.sendRequest('POST', '/traffic/feed', { token, body });
    expect(status).toBe(expectedStatus);
    expect(await fetchTraffic(server, C)).toEqual([]);
  });
});

describe('layer', () => {
  test('joins edges of one level, draws jams last, and drops minor roads at a low zoom', async () => {
    await sendFeed(
      server,
      { polyline: getPolyline(town, 'cC'), speedKmh: 2 },
      { polyline: getPolyline(town, 'ABCDEF'), speedKmh: 70 },
    );
    const segments = await fetchTraffic(server, C);
    expect(listLevels(segments)).toEqual(['free', 'jam']);
    expect(formatPath(town, segments[0])).toBe('AF');
    expect(listLevels(await fetchTraffic(server, C, { zoom: 9 }))).toEqual(['free']);
    expect(await fetchTraffic(server, movePoint(C, 0, 6000))).toEqual([]);
  });

  test('keeps the jams when a viewport has too many measured roads', async () => {
    await sendFeed(
      server,
      ...streetPolylines.map((polyline, index) => ({ polyline, speedKmh: index % 10 ? 50 : 2 })),
    );
    const levels = listLevels(await fetchTraffic(server, STREETS_CENTER, { radiusM: 25_000 }));
    expect(levels).toHaveLength(MAX_TRAFFIC_SEGMENT_COUNT);
    expect(levels.filter((level) => level === 'jam')).toHaveLength(40);
  });

  test.each(['-180,-90,180,90', '2,46,1,47', '1,2,3', 'NaN,1,2,3'])(
    'refuses the bbox %s',
    async (bbox) => {
      const { status, body } = await server.client.sendRequest('GET', '/traffic', {
        query: { bbox, zoom: 12 },
      });
      expect([status, body.code]).toEqual([400, 'VALIDATION_FAILED']);
    },
  );
});
