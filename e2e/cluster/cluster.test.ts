import { join } from 'node:path';

import { formatBoundingBox } from '@virage/contracts';
import {
  getBoundingBoxAround,
  measurePolyline,
  projectOntoPolyline,
  toCoordinate,
} from '@virage/geo';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createSampleMap, getPlanPoint, SAMPLE_LOCATIONS } from '../../dev/sample-map/index.ts';
import { runServerCommand, startServerProcess } from '../../dev/server-process.ts';
import { SimulatedTrip } from '../../dev/simulated-drivers/simulated-trip.ts';
import { createTemporaryEnvironment } from '../../dev/temporary-environment.ts';
import { importMapFiles } from '../../dev/temporary-server.ts';
import { fetchSampleRoute, joinTownChannel, searchPharmacies } from '../support/api-steps.ts';
import { startRedisServer } from './redis-server.ts';

const TOWN_BOUNDS = getBoundingBoxAround(SAMPLE_LOCATIONS.centralBridge, 3000);

let environment, redis, first, second, moderator;

const startInstance = (name) =>
  startServerProcess({
    ...environment.variables,
    REDIS_URL: redis.url,
    MAP_DATA_DIRECTORY: join(environment.temporaryDirectory, name),
  });
const signIn = (nickname) =>
  second.client.signIn(environment.mailServer, `${nickname}@virage.test`, nickname);
const reportHazard = ({ client }, token, point) =>
  client.sendRequest('POST', '/incidents', {
    token,
    body: { type: 'hazard', ...point, heading: 0 },
  });
const banUser = (userId) =>
  second.client.fetchBody('POST', '/moderation/actions', {
    token: moderator.token,
    body: { type: 'ban', userId, durationS: 3600 },
  });

async function listIncidentIds({ client }) {
  const { incidents } = await client.fetchBody('GET', '/incidents', {
    query: { bbox: formatBoundingBox(TOWN_BOUNDS) },
  });
  return incidents.map(({ id }) => id);
}

async function isCentralBridgeUsed({ client }) {
  const { polyline } = await fetchSampleRoute(client);
  return (
    projectOntoPolyline(measurePolyline(polyline), SAMPLE_LOCATIONS.centralBridge).distanceM < 20
  );
}

beforeAll(async () => {
  environment = await createTemporaryEnvironment();
  redis = await startRedisServer();
  await importMapFiles(environment, [createSampleMap()]);
  [first, second] = await Promise.all([startInstance('first'), startInstance('second')]);
  moderator = await signIn('on_duty');
  await runServerCommand(
    'set-user-role',
    ['on_duty@virage.test', 'moderator'],
    environment.variables,
  );
});

afterAll(async () => {
  await Promise.all([first.stop(), second.stop()]);
  await Promise.all([redis.stop(), environment.dispose()]);
});

test('a chat message, its rate limit and a ban cross instances', async () => {
  const { token, user } = await signIn('chat_author');
  const [firstChat, secondChat] = await Promise.all(
    [first, second].map(({ client }) => joinTownChannel(client, token)),
  );
  const acknowledgements = await Promise.all([
    firstChat.sendMessage('Ice on the bridge'),
    secondChat.sendMessage('Ice on the bridge'),
  ]);
  expect(acknowledgements.map(({ reason }) => reason).filter(Boolean)).toEqual(['RATE_LIMITED']);
  await expect
    .poll(() => [firstChat.receivedTexts, secondChat.receivedTexts])
    .toEqual([['Ice on the bridge'], ['Ice on the bridge']]);

  await banUser(user.id);
  expect(await firstChat.sendMessage('Again')).toMatchObject({ ok: false, reason: 'USER_BANNED' });
});

test('an incident and the report limit cross instances', async () => {
  const { token } = await signIn('reporter');
  const socket = await second.client.connectSocket();
  const receivedIds = [];
  socket.on('incident:new', ({ id }) => receivedIds.push(id));
  await socket.emitWithAck('incident:subscribe-viewport', { bbox: TOWN_BOUNDS });

  const { body } = await reportHazard(first, token, SAMPLE_LOCATIONS.tunnelApproach);
  await expect.poll(() => receivedIds).toEqual([body.incident.id]);
  expect((await reportHazard(second, token, SAMPLE_LOCATIONS.farm)).body.code).toBe('RATE_LIMITED');
});

test('a per-address limit counts the requests to both instances', async () => {
  const requestCode = async ({ client }) =>
    (await client.sendRequest('POST', '/auth/code', { body: {}, clientAddress: '192.0.2.7' }))
      .status;
  await expect.poll(() => requestCode(first), { interval: 1 }).toBe(429);
  expect(await requestCode(second)).toBe(429);
});

test('deleting an account closes its socket on the other instance', async () => {
  const { token } = await signIn('leaving');
  const socket = await first.client.connectSocket({ token });
  await second.client.fetchBody('DELETE', '/account', { token });
  await expect.poll(() => socket.connected).toBe(false);
});

test('a closure crosses instances, and both keep it through a map update', async () => {
  expect(await isCentralBridgeUsed(second)).toBe(true);
  const polyline = [getPlanPoint([0, -55]), getPlanPoint([0, 55])].map(toCoordinate);
  await first.client.fetchBody('POST', '/traffic/feed', {
    token: environment.variables.TRAFFIC_FEED_TOKEN,
    body: { segments: [{ polyline, closed: true, ttlS: 3600 }] },
  });
  await expect.poll(() => isCentralBridgeUsed(second)).toBe(false);

  const getDatasetId = async ({ client }) => (await fetchSampleRoute(client)).edges.datasetId;
  const previousDatasetId = await getDatasetId(first);
  await importMapFiles(environment, [createSampleMap()]);
  for (const instance of [first, second]) {
    await expect.poll(() => getDatasetId(instance)).not.toBe(previousDatasetId);
    expect(await isCentralBridgeUsed(instance)).toBe(false);
  }
});

test('without Redis each instance keeps working, and events cross again when it returns', async () => {
  const [before, after, leaving] = [
    await signIn('before_return'),
    await signIn('after_return'),
    await signIn('leaving_in_outage'),
  ];
  const firstChat = await joinTownChannel(first.client, before.token);
  const secondChat = await joinTownChannel(second.client, after.token);
  const leavingSocket = await first.client.connectSocket(leaving);
  await redis.stop();

  expect((await fetchSampleRoute(first.client)).distanceM).toBeGreaterThan(1000);
  expect((await searchPharmacies(first.client)).status).toBe(200);
  expect(await firstChat.sendMessage('During the outage')).toMatchObject({ ok: true });
  await expect.poll(() => firstChat.receivedTexts).toEqual(['During the outage']);
  const { body } = await reportHazard(first, before.token, SAMPLE_LOCATIONS.westVillage);
  await expect.poll(() => listIncidentIds(second)).toContain(body.incident.id);
  await first.client.fetchBody('DELETE', '/account', leaving);
  await expect.poll(() => leavingSocket.connected).toBe(false);

  redis = await startRedisServer(redis.port);
  await expect
    .poll(
      async () => {
        await secondChat.sendMessage('After the outage');
        return firstChat.receivedTexts;
      },
      { interval: 500 },
    )
    .toContain('After the outage');
});

test('a drive continues on the other instance after one is killed, with every acknowledged write', async () => {
  const { token } = await signIn('mid_drive');
  const route = await fetchSampleRoute(first.client);
  const chat = await joinTownChannel(first.client, token);
  const [{ message }, report] = await Promise.all([
    chat.sendMessage('Just before the crash'),
    reportHazard(first, token, SAMPLE_LOCATIONS.eastVillage),
  ]);
  await first.stop('SIGKILL');

  const { messages } = await second.client.fetchBody(
    'GET',
    `/chat/channels/${chat.channelId}/messages`,
    { token },
  );
  expect(messages).toContainEqual(message);
  await expect.poll(() => listIncidentIds(second)).toContain(report.body.incident.id);
  const { current } = await second.client.fetchBody('POST', '/routes/refresh', {
    body: { ...new SimulatedTrip(route).createRefreshRequest(400), edges: route.edges },
  });
  expect(current.remainingDurationS).toBeGreaterThan(0);
  expect(current.remainingDurationS).toBeLessThan(route.durationS);
});
