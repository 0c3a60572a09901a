import { createConnection } from 'mysql2/promise';
import pidtree from 'pidtree';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createDriverOptions } from '../../apps/server/src/database/driver-options.ts';
import { createSampleMap } from '../../dev/sample-map/index.ts';
import { startServerProcess } from '../../dev/server-process.ts';
import { startTcpRelay } from '../../dev/tcp-relay.ts';
import { createTemporaryEnvironment } from '../../dev/temporary-environment.ts';
import { importMapFiles } from '../../dev/temporary-server.ts';
import {
  fetchSampleRoute,
  joinTownChannel,
  SAMPLE_TRIP,
  searchPharmacies,
} from '../support/api-steps.ts';

const UNAVAILABLE = {
  status: 503,
  body: { code: 'SERVICE_UNAVAILABLE', retryAfterS: expect.any(Number) },
};

let environment, databaseRelay, smtpRelay, server, client;

const signIn = (nickname) =>
  client.signIn(environment.mailServer, `${nickname}@virage.test`, nickname);
const openConnection = () =>
  createConnection(createDriverOptions(environment.variables.DATABASE_URL));
const getHealthStatus = async () => (await client.sendRequest('GET', '/health')).status;

beforeAll(async () => {
  environment = await createTemporaryEnvironment();
  await importMapFiles(environment, [createSampleMap()]);
  databaseRelay = await startTcpRelay(environment.variables.DATABASE_URL, 3306);
  smtpRelay = await startTcpRelay(environment.variables.SMTP_URL);
  server = await startServerProcess({
    ...environment.variables,
    DATABASE_URL: databaseRelay.url,
    SMTP_URL: smtpRelay.url,
    IP_RATE_LIMIT_MULTIPLIER: '1000',
  });
  client = server.client;
});

afterAll(async () => {
  await server.stop();
  await Promise.all([databaseRelay.stop(), smtpRelay.stop(), environment.dispose()]);
});

test('without MySQL, routes are served and other calls get 503, until it returns', async () => {
  const { token } = await signIn('database_outage');
  const chat = await joinTownChannel(client, token);
  const [{ lat, lng, providerId }] = (await searchPharmacies(client)).body.places;
  await databaseRelay.stop();

  expect((await fetchSampleRoute(client)).distanceM).toBeGreaterThan(1000);
  const placeTrip = { ...SAMPLE_TRIP, destination: { lat, lng, placeId: providerId } };
  expect((await client.sendRequest('POST', '/routes', { body: placeTrip })).status).toBe(200);
  expect(await searchPharmacies(client)).toMatchObject(UNAVAILABLE);
  expect(await client.sendRequest('GET', '/account', { token })).toMatchObject(UNAVAILABLE);
  expect(await chat.sendMessage('Lost?')).toMatchObject({
    ok: false,
    reason: 'SERVICE_UNAVAILABLE',
  });
  expect(await getHealthStatus()).toBe(503);

  await databaseRelay.restart();
  await expect.poll(getHealthStatus).toBe(200);
  expect((await searchPharmacies(client)).status).toBe(200);
  expect(await chat.sendMessage('Back')).toMatchObject({ ok: true });
});

test('a request that MySQL does not answer gets 503 at its deadline', async () => {
  const { token } = await signIn('database_stall');
  const connection = await openConnection();
  await connection.query('LOCK TABLES users WRITE');
  const response = await client.sendRequest('GET', '/account', { token });
  await connection.end();

  expect(response).toMatchObject(UNAVAILABLE);
  expect((await client.sendRequest('GET', '/account', { token })).status).toBe(200);
});

test('a killed Valhalla process is restarted, while chat and search carry on', async () => {
  const chat = await joinTownChannel(client, (await signIn('valhalla_crash')).token);
  const childPids = await pidtree(server.pid);
  expect(childPids).not.toHaveLength(0);
  for (const pid of childPids) process.kill(pid, 'SIGKILL');

  expect((await searchPharmacies(client)).status).toBe(200);
  expect(await chat.sendMessage('Still here')).toMatchObject({ ok: true });
  await expect.poll(async () => (await fetchSampleRoute(client)).distanceM).toBeGreaterThan(1000);
  await expect.poll(getHealthStatus).toBe(200);
});

test('without SMTP, only sign-in fails', async () => {
  const { token } = await signIn('mail_outage');
  await smtpRelay.stop();
  expect(
    await client.sendRequest('POST', '/auth/code', { body: { email: 'late@virage.test' } }),
  ).toMatchObject(UNAVAILABLE);
  expect((await client.sendRequest('GET', '/account', { token })).status).toBe(200);
  expect(await getHealthStatus()).toBe(200);

  await smtpRelay.restart();
  expect((await signIn('late')).user.nickname).toBe('late');
});

test('SIGTERM closes the port, and lets a request in flight finish', async () => {
  const { token, user } = await signIn('before_shutdown');
  const connection = await openConnection();
  await connection.beginTransaction();
  await connection.query('SELECT id FROM users WHERE id = ? FOR UPDATE', [user.id]);
  const blockedRequest = client.sendRequest('PATCH', '/account', {
    token,
    body: { nickname: 'during_shutdown' },
  });
  await expect
    .poll(
      async () =>
        (
          await connection.query(
            "SELECT id FROM information_schema.processlist WHERE db = DATABASE() AND info LIKE 'UPDATE%users%'",
          )
        )[0],
    )
    .toHaveLength(1);

  process.kill(server.pid, 'SIGTERM');
  await expect.poll(() => getHealthStatus().catch(() => 'closed')).toBe('closed');
  await connection.end();

  expect(await blockedRequest).toMatchObject({
    status: 200,
    body: { user: { nickname: 'during_shutdown' } },
  });
  await expect.poll(() => Promise.race([server.exit, 'running'])).not.toBe('running');
});
