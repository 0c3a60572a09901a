import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server.ts';

const METRICS_TOKEN = 'metrics-token';
const logLines = [];

let server;
beforeAll(async () => {
  server = await startTestServer({
    variables: { METRICS_TOKEN, LOG_LEVEL: 'debug' },
    logDestination: { write: (line) => logLines.push(line) },
  });
});
afterAll(() => server.stop());

test('serves metrics to the holder of METRICS_TOKEN only', async () => {
  const { token } = await server.signIn('metrics@virage.test');
  expect((await server.client.sendRequest('GET', '/metrics')).status).toBe(401);
  expect((await server.client.sendRequest('GET', '/metrics', { token })).status).toBe(401);

  await server.client.connectSocket();
  const response = await fetch(`${server.client.url}/metrics`, {
    headers: { Authorization: `Bearer ${METRICS_TOKEN}` },
  });
  const metrics = await response.text();
  expect(metrics).toContain(
    'virage_http_request_duration_seconds_count{method="POST",route="/auth/code",status="204"} 1',
  );
  expect(metrics).toContain('virage_connected_sockets 1');
});

test('logs requests and failures as JSON, without personal data', async () => {
  const email = 'private.address@virage.test';
  const { token } = await server.signIn(email);
  const code = server.environment.mailServer.getSignInCode(email);
  await server.client.sendRequest('GET', '/places', {
    token,
    query: { lat: 47.123456, lng: 1.654321, query: 'clinic' },
  });
  await server.dataSource.query("ALTER TABLE users ADD CHECK (nickname <> 'private_nickname')");
  const failure = await server.client.sendRequest('PATCH', '/account', {
    token,
    body: { nickname: 'private_nickname' },
  });

  expect(failure).toMatchObject({
    status: 500,
    body: { code: 'INTERNAL_ERROR', message: 'Internal server error.' },
  });
  const entries = logLines.map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({ level: 'info', route: '/auth/verify', status: 200 }),
  );
  expect(entries).toContainEqual(
    expect.objectContaining({
      level: 'error',
      error: expect.objectContaining({ type: 'QueryFailedError' }),
    }),
  );
  for (const privateText of [
    email,
    token,
    `"${code}"`,
    '47.123',
    '1.654',
    'clinic',
    'private_nickname',
  ]) {
    expect(JSON.stringify(entries.map(({ time, ...fields }) => fields))).not.toContain(privateText);
  }
});
