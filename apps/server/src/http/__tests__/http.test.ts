import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server.ts';

const ALLOWED_ORIGIN = 'https://allowed.virage.test';

let server;
beforeAll(async () => {
  server = await startTestServer({ variables: { CORS_ORIGINS: `${ALLOWED_ORIGIN}/` } });
});
afterAll(() => server.stop());

test.each([
  ['malformed JSON', '/routes', '{"origin":', 400, 'VALIDATION_FAILED'],
  ['NaN', '/routes', '{"origin":{"lat":NaN,"lng":1}}', 400, 'VALIDATION_FAILED'],
  ['an infinite number', '/routes', '{"origin":{"lat":1e999,"lng":1}}', 400, 'VALIDATION_FAILED'],
  ['no body', '/routes', undefined, 400, 'VALIDATION_FAILED'],
  [
    '30,000 nested arrays',
    '/routes',
    '['.repeat(30_000) + ']'.repeat(30_000),
    400,
    'VALIDATION_FAILED',
  ],
  ['a body over 64 KB', '/routes', `["${'x'.repeat(66_000)}"]`, 413, 'PAYLOAD_TOO_LARGE'],
  ['a body over 4 MB', '/routes/refresh', `["${'x'.repeat(4_300_000)}"]`, 413, 'PAYLOAD_TOO_LARGE'],
  ['an unknown path', '/unknown', '{}', 404, 'NOT_FOUND'],
])('refuses %s', async (_description, path, body, expectedStatus, expectedCode) => {
  const response = await fetch(server.client.url + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  });
  expect(await response.json()).toEqual({ code: expectedCode, message: expect.any(String) });
  expect(response.status).toBe(expectedStatus);
});

test('names the invalid field', async () => {
  const { body } = await server.client.sendRequest('POST', '/routes', {
    body: { origin: { lat: 91, lng: 1 }, destination: { lat: 47, lng: 1 } },
  });
  expect(body.message).toMatch(/^origin\.lat: /);
});

test('sends security headers, and CORS headers to listed origins only', async () => {
  const getHeaders = async (origin) =>
    (await fetch(`${server.client.url}/health`, { headers: { origin } })).headers;
  const headers = await getHeaders(ALLOWED_ORIGIN);
  expect(headers.get('Access-Control-Allow-Origin')).toBe(ALLOWED_ORIGIN);
  expect(headers.get('Content-Security-Policy')).toContain("script-src 'self'");
  expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
  expect(
    (await getHeaders('https://other.virage.test')).get('Access-Control-Allow-Origin'),
  ).toBeNull();
});

test('describes requests and responses in OpenAPI', async () => {
  const { paths, security } = await server.client.fetchBody('GET', '/openapi.json');
  expect(paths['/routes'].post.security).toEqual([{}]);
  expect(paths['/account'].get.security ?? security).toEqual([{ bearer: [] }]);
  const { requestBody, responses } = paths['/routes'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual([
    'origin',
    'destination',
  ]);
  expect(responses[200].content['application/json'].schema.required).toEqual(['routes']);
  expect(responses.default.content['application/json'].schema.required).toEqual([
    'code',
    'message',
  ]);
});

test('stops start-up with advice when the port is busy', async () => {
  const { port } = new URL(server.client.url);
  await expect(startTestServer({ variables: { PORT: port } })).rejects.toThrow(
    `Cannot listen on 127.0.0.1:${port} (EADDRINUSE)`,
  );
});
