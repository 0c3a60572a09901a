import { formatBoundingBox } from '@virage/contracts';
import { getBoundingBoxAround, interpolatePoint } from '@virage/geo';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { ServerClient } from '../../../../../dev/server-client.ts';
import { SimulatedTrip } from '../../../../../dev/simulated-drivers/simulated-trip.ts';
import { importTestMap, startTestServer } from '../../../test/test-server.ts';
import { ServerConfig } from '../../config/server-config.ts';
import { DatasetService } from '../../datasets/dataset.service.ts';
import {
  createMapCollection,
  fetchRoutes,
  formatPath,
} from '../../routing/__tests__/route-helpers.ts';
import { startServer } from '../../start-server.ts';
import { TrafficService } from '../traffic.service.ts';
import {
  addBypassMap,
  fetchTraffic,
  getPolyline,
  refreshRoute,
  sendFeed,
  TRAFFIC_VARIABLES,
} from './traffic-helpers.ts';

const MAIN_PATH = 'ABCDEF';
const BYPASS_PATH = 'ABGHEF';

const maps = createMapCollection();
const towns = [addBypassMap(maps), addBypassMap(maps), addBypassMap(maps)];
const [probeTown, feedTown, incidentTown] = towns;
const quietTown = addBypassMap(maps);

let server;
beforeAll(async () => {
  server = await startTestServer({ mapFiles: maps.builders, variables: TRAFFIC_VARIABLES });
});
afterAll(() => server?.stop());

async function sendJamProbes() {
  const [route] = await fetchRoutes(
    server,
    probeTown.points.C,
    interpolatePoint(probeTown.points.C, probeTown.points.D, 0.3),
  );
  const body = new SimulatedTrip(route).createProbeBatch(10, 170, () => 3);
  for (const clientAddress of ['192.0.2.1', '192.0.2.2']) {
    await server.client.fetchBody('POST', '/traffic/probes', { body, clientAddress });
  }
}

/** Blocks C to D in each town, through a different source. */
async function blockMainRoads() {
  server.clock.advanceSeconds(86_400);
  await sendJamProbes();
  const position = {
    ...interpolatePoint(incidentTown.points.C, incidentTown.points.D, 0.5),
    heading: 90,
  };
  for (const index of [1, 2]) {
    const { token } = await server.signIn(`driver${index}@example.com`);
    await server.client.fetchBody('POST', '/incidents', {
      token,
      body: { type: 'closed', ...position },
    });
  }
  await sendFeed(server, { polyline: getPolyline(feedTown, 'CD'), speedKmh: 3, ttlS: 1800 });
}

function fetchPaths(instance = server) {
  return Promise.all(
    towns.map(async (town) =>
      formatPath(town, (await fetchRoutes(instance, town.points.A, town.points.F))[0]),
    ),
  );
}

test('a second instance learns of probes, the feed and incidents through MySQL alone', async () => {
  const config = new ServerConfig({ ...server.environment.variables, LOG_LEVEL: 'error' });
  const application = await startServer(config, { clock: server.clock });
  onTestFinished(() => application.close());
  const client = new ServerClient(await application.getUrl());
  await blockMainRoads();
  await expect
    .poll(() => fetchPaths({ client }), { interval: 500, timeout: 30_000 })
    .toEqual([BYPASS_PATH, BYPASS_PATH, BYPASS_PATH]);
});

test('speeds and closures outlast a restart, until they expire', async () => {
  await blockMainRoads();
  await server.restart();
  expect(await fetchPaths()).toEqual([BYPASS_PATH, BYPASS_PATH, BYPASS_PATH]);
  server.clock.advanceSeconds(16 * 60);
  await expect.poll(fetchPaths, { timeout: 30_000 }).toEqual([MAIN_PATH, BYPASS_PATH, BYPASS_PATH]);
});

test('probes whose first write failed are saved by the next one', async () => {
  const renameTable = (from, to) => server.dataSource.query(`RENAME TABLE ${from} TO ${to}`);
  await renameTable('traffic_records', 'unavailable_records');
  try {
    server.clock.advanceSeconds(86_400);
    await sendJamProbes();
    const replica = server.application.get(TrafficService).getReplica();
    await expect(replica.saveProbes()).rejects.toThrow('traffic_records');
  } finally {
    await renameTable('unavailable_records', 'traffic_records');
  }
  await server.restart();
  expect(await fetchPaths()).toEqual([BYPASS_PATH, MAIN_PATH, MAIN_PATH]);
});

test('a map update that renumbers the edges keeps traffic, incidents and the route that a driver chose', async () => {
  // The probes are then still unsaved when the new graph opens.
  server.cancelIntervals();
  await blockMainRoads();
  const fetchIncidentEdge = async () => {
    const query = { bbox: formatBoundingBox(getBoundingBoxAround(incidentTown.points.C, 1000)) };
    return (await server.client.fetchBody('GET', '/incidents', { query })).incidents[0].edge;
  };
  const oldEdge = await fetchIncidentEdge();
  await sendFeed(server, { polyline: getPolyline(quietTown, 'CD'), speedKmh: 26 });
  const [, chosenRoute] = await fetchRoutes(server, quietTown.points.A, quietTown.points.F);

  const newMaps = createMapCollection();
  for (let index = 0; index < 4; index++)
    addBypassMap(newMaps, { sideRoadTags: { highway: 'primary' } });
  await importTestMap(server.environment, newMaps.builders);
  await server.application.get(DatasetService).refreshDataset();

  expect(await fetchPaths()).toEqual([BYPASS_PATH, BYPASS_PATH, BYPASS_PATH]);
  const newEdge = await fetchIncidentEdge();
  expect(newEdge.id).not.toBe(oldEdge.id);
  const { current, replacement } = await refreshRoute(server, chosenRoute, 0, {
    edges: chosenRoute.edges,
  });
  expect([current, replacement.reason]).toEqual([undefined, 'map_update']);
  expect(replacement.route.edges.datasetId).toBe(newEdge.datasetId);
  expect(formatPath(quietTown, replacement.route)).toBe(BYPASS_PATH);
});

test('where traffic is turned off, speeds are neither drawn nor used, and closures still hold', async () => {
  await server.restart({ DISABLED_FEATURES_BY_COUNTRY: 'UA:traffic' });
  await blockMainRoads();
  expect(await fetchTraffic(server, feedTown.points.C, { radiusM: 30_000 })).toHaveLength(2);

  await server.restart({ DISABLED_FEATURES_BY_COUNTRY: 'FR:traffic' });
  await sendFeed(server, { polyline: getPolyline(quietTown, 'CD'), closed: true });
  expect(await fetchPaths()).toEqual([MAIN_PATH, MAIN_PATH, BYPASS_PATH]);
  expect(await fetchTraffic(server, feedTown.points.C, { radiusM: 30_000 })).toEqual([]);
});
