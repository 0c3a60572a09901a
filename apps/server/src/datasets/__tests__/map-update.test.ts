import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { formatBoundingBox } from '@virage/contracts';
import { getBoundingBoxAround, toCoordinate } from '@virage/geo';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createAsciiMap } from '../../../test/ascii-map.ts';
import { importTestMap, startTestServer } from '../../../test/test-server.ts';
import { rollBackMap } from '../../map-import/import-map.ts';
import { fetchRoutes, formatPath } from '../../routing/__tests__/route-helpers.ts';
import { DatasetService } from '../dataset.service.ts';

// The tests of this file are the steps of one deployment's life, and run in order.

const DRAWING = `
  a-------b       e-------f
   1-2    |       |
   4-3    c-------d`;
const WAYS = { abcdef: { name: 'Rue Haute' }, 12341: { building: 'yes' } };
const oldMap = createAsciiMap(DRAWING, { ways: WAYS });
const newMap = createAsciiMap(DRAWING, { ways: { ...WAYS, be: { name: 'Pont Neuf' } } });
const { points } = oldMap;
const bbox = formatBoundingBox(getBoundingBoxAround(points.b, 600));
let server;

beforeAll(async () => {
  server = await startTestServer({ variables: { IP_RATE_LIMIT_MULTIPLIER: '1000' } });
});
afterAll(() => server?.stop());

const getDatasets = () => server.application.get(DatasetService);
const fetchBody = (path, query) => server.client.fetchBody('GET', path, { query });
const fetchPath = async () =>
  formatPath(oldMap, (await fetchRoutes(server, points.a, points.f))[0]);
const rollBack = () =>
  rollBackMap({
    dataSource: server.dataSource,
    mapDataDirectory: server.environment.variables.MAP_DATA_DIRECTORY,
  });

async function fetchUserData() {
  const { incidents } = await fetchBody('/incidents', { bbox });
  const { buildings } = await fetchBody('/buildings', { bbox });
  const [route] = await fetchRoutes(server, points.a, points.b);
  return {
    incidentIds: incidents.map(({ id }) => id),
    routeIncidentIds: route.incidentIds,
    entranceLabels: buildings[0].entrances.map(({ label }) => label),
    hasJam: route.trafficSegments.some(({ level }) => level === 'jam'),
  };
}

test('a server without a map says so, and starts serving the first import by itself', async () => {
  expect((await server.client.sendRequest('GET', '/tiles/0/0/0.mvt')).body.code).toBe(
    'MAP_DATA_MISSING',
  );
  await importTestMap(server.environment, [oldMap.builder]);
  await expect.poll(fetchPath, { timeout: 30_000 }).toBe('abcdef');
  await expect(rollBack()).rejects.toThrow('no previous map data');
});

test('an update and its rollback fail no request, and keep traffic, incidents and entrances', async () => {
  const { token } = await server.signIn('driver@example.com');
  const sendPost = (path, body, bearer = token) =>
    server.client.fetchBody('POST', path, { token: bearer, body });
  const { buildings } = await fetchBody('/buildings', { bbox });
  await sendPost('/entrances', { buildingId: buildings[0].id, ...points[1], label: 'A' });
  const { incident } = await sendPost('/incidents', {
    type: 'police',
    lat: points.a.lat,
    lng: points[2].lng,
    heading: 90,
  });
  const segments = [
    {
      polyline: [...'abcdef'].map((letter) => toCoordinate(points[letter])),
      speedKmh: 4,
      ttlS: 900,
    },
  ];
  await sendPost('/traffic/feed', { segments }, server.environment.variables.TRAFFIC_FEED_TOKEN);
  const expectedUserData = {
    incidentIds: [incident.id],
    routeIncidentIds: [incident.id],
    entranceLabels: ['A'],
    hasJam: true,
  };

  const failures = [];
  let isUnderLoad = true;
  const clients = [
    fetchPath,
    () => fetchBody('/places', { ...points.a, query: 'haute' }),
    () => fetchBody('/tiles/14/8283/5762.mvt'),
  ].map(async (sendRequest) => {
    while (isUnderLoad) await sendRequest().catch((error) => failures.push(error));
  });
  try {
    await importTestMap(server.environment, [newMap.builder]);
    await getDatasets().refreshDataset();
    expect(await fetchPath()).toBe('abef');
    expect(await fetchUserData()).toEqual(expectedUserData);

    await rollBack();
    await getDatasets().refreshDataset();
    expect(await fetchPath()).toBe('abcdef');
    expect(await fetchUserData()).toEqual(expectedUserData);
  } finally {
    isUnderLoad = false;
    await Promise.all(clients);
  }
  expect(failures).toEqual([]);
});

test('an instance with an empty map directory downloads the dataset', async () => {
  const MAP_DATA_DIRECTORY = join(server.environment.temporaryDirectory, 'second-instance');
  await server.restart({ MAP_DATA_DIRECTORY });
  expect(await fetchPath()).toBe('abcdef');
  expect(await readdir(MAP_DATA_DIRECTORY)).toEqual([getDatasets().getActiveDataset().id]);
});

test('an instance that cannot open new datasets keeps its own, which is deleted once unused', async () => {
  // A periodic maintenance run that spans `advanceSeconds` would find its own lease expired.
  server.cancelIntervals();
  const { id } = getDatasets().getActiveDataset();
  const countTables = async () =>
    (await server.dataSource.query('SHOW TABLES LIKE ?', [`%${id}%`])).length;
  const expectedTableCount = await countTables();
  getDatasets().registerResource({
    openResource: () => Promise.reject(new Error('Out of disk space')),
  });
  await importTestMap(server.environment, [newMap.builder]);
  await importTestMap(server.environment, [newMap.builder]);

  await expect(getDatasets().refreshDataset()).rejects.toThrow('Out of disk space');
  server.clock.advanceSeconds(600);
  await getDatasets().maintainDatasets();
  expect(await fetchPath()).toBe('abcdef');
  expect(await countTables()).toBe(expectedTableCount);

  await server.restart();
  server.clock.advanceSeconds(600);
  await getDatasets().maintainDatasets();
  expect(await fetchPath()).toBe('abef');
  expect(await countTables()).toBe(0);
  expect(await readdir(server.environment.variables.MAP_DATA_DIRECTORY)).toHaveLength(2);
});
