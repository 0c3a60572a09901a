import { readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { createAsciiMap } from '../../../test/ascii-map.ts';
import { importTestMap, startTestServer } from '../../../test/test-server.ts';
import { DatasetService } from '../../datasets/dataset.service.ts';
import { RoadGraphService } from '../../road-graph/road-graph.service.ts';
import { fetchRoutes } from './route-helpers.ts';

const POLL_OPTIONS = { timeout: 30_000 };
/** More than the queue of any machine holds. */
const FLOOD_REQUEST_COUNT = 300;

function createMap(name) {
  return createAsciiMap('a---b---c', { ways: { abc: { name } } });
}

const { builder, points } = createMap('Old Street');
const trip = { origin: points.a, destination: points.c };
let server;

beforeAll(async () => {
  server = await startTestServer({
    mapFiles: [builder],
    variables: { IP_RATE_LIMIT_MULTIPLIER: '1000' },
  });
});
afterAll(() => server.stop());

function getValhalla() {
  return server.application.get(RoadGraphService).getGraph().valhalla;
}

function requestRoutes(purpose) {
  return server.client.sendRequest('POST', '/routes', { body: { ...trip, purpose } });
}

test('a killed Valhalla process is restarted, and the requests that it held are answered', async () => {
  const { processId } = getValhalla();
  process.kill(processId, 'SIGSTOP');
  const responses = Array.from({ length: 12 }, () => requestRoutes());
  await expect.poll(() => getValhalla().queueLength, POLL_OPTIONS).toBeGreaterThan(0);
  process.kill(processId, 'SIGKILL');

  expect((await Promise.all(responses)).map(({ status }) => status)).toEqual(Array(12).fill(200));
  expect(getValhalla().processId).not.toBe(processId);
});

test('an idle Valhalla process is restarted without waiting for a request', async () => {
  const { processId } = getValhalla();
  process.kill(processId, 'SIGKILL');
  await expect.poll(() => getValhalla().processId ?? processId, POLL_OPTIONS).not.toBe(processId);
});

test('/health answers 503 while Valhalla cannot restart, and then restarts it', async () => {
  const { directory } = server.application.get(DatasetService).findActiveDataset();
  const fileNames = await readdir(directory, { recursive: true });
  const configPath = join(
    directory,
    fileNames.find((name) => name.endsWith('valhalla.json')),
  );
  const fetchHealthStatus = async () => (await server.client.sendRequest('GET', '/health')).status;

  await rename(configPath, `${configPath}.moved`);
  try {
    process.kill(getValhalla().processId, 'SIGKILL');
    await expect.poll(fetchHealthStatus, POLL_OPTIONS).toBe(503);
  } finally {
    await rename(`${configPath}.moved`, configPath);
  }

  await expect.poll(fetchHealthStatus, POLL_OPTIONS).toBe(200);
  expect((await requestRoutes()).status).toBe(200);
});

test('an overloaded server refuses previews at once, and puts a reroute ahead of the queue', async () => {
  const { processId } = getValhalla();
  process.kill(processId, 'SIGSTOP');
  onTestFinished(() => void process.kill(processId, 'SIGCONT'));
  const servedPurposes = [];
  const refusals = [];
  async function recordResponse(purpose) {
    const response = await requestRoutes(purpose);
    if (response.status === 200) servedPurposes.push(purpose);
    else refusals.push(response);
  }

  const requests = Array.from({ length: FLOOD_REQUEST_COUNT }, () => recordResponse('preview'));
  await expect.poll(() => refusals.length, POLL_OPTIONS).toBeGreaterThan(0);
  const fullQueueLength = getValhalla().queueLength;
  const requestRoute = vi.spyOn(getValhalla(), 'requestRoute');
  const callAction = vi.spyOn(await getValhalla().ensureProcess(), 'callAction');
  onTestFinished(() => vi.restoreAllMocks());
  requests.push(recordResponse('reroute'));
  await expect.poll(() => getValhalla().queueLength, POLL_OPTIONS).toBe(fullQueueLength + 1);
  expect((await server.client.sendRequest('GET', '/health')).status).toBe(200);
  process.kill(processId, 'SIGCONT');
  await Promise.all(requests);

  for (const { status, headers, body } of refusals) {
    expect([status, headers.get('Retry-After'), body.code]).toEqual([
      503,
      '2',
      'SERVICE_UNAVAILABLE',
    ]);
  }
  // Valhalla's threads finish in any order, so only the order of dispatch is defined.
  const [rerouteQuery] = requestRoute.mock.calls.find(([, priority]) => priority === 'reroute');
  expect(callAction.mock.calls.findIndex(([, query]) => query === rerouteQuery)).toBe(0);
  expect(servedPurposes).toContain('reroute');
});

test('a map update under load fails no request', async () => {
  const roadNames = new Set();
  const requestUntilSwitched = async () => {
    while (!roadNames.has('New Street')) {
      const [route] = await fetchRoutes(server, trip.origin, trip.destination);
      roadNames.add(route.mainRoad.name);
    }
  };
  const updateMap = async () => {
    await importTestMap(server.environment, [createMap('New Street').builder]);
    await server.application.get(DatasetService).refreshDataset();
  };
  await Promise.all([requestUntilSwitched(), requestUntilSwitched(), updateMap()]);
  expect([...roadNames]).toEqual(['Old Street', 'New Street']);
});

test('closing the server ends the Valhalla process', async () => {
  const { processId } = getValhalla();
  await server.restart();
  expect(() => process.kill(processId, 0)).toThrow('ESRCH');
});
