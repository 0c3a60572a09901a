import { expect, jest, test } from '@jest/globals';
import { createI18n } from '@virage/i18n';
import axios from 'axios';
import { z } from 'zod';

import { formatErrorMessage } from '../../../lib/api-error.ts';
import { createApiClients } from '../create-api-clients.ts';
import { createTransport } from '../transport.ts';

const BASE_URL = 'http://127.0.0.1';

/** Replaces the network with these `[status, body]` responses, after which every request fails. */
function stubResponses(...responses) {
  axios.defaults.adapter = jest.fn(async () => {
    if (responses.length === 0) throw new Error('Network Error');
    const [status, data] = responses.shift();
    return { status, data };
  });
  return axios.defaults.adapter.mock.calls;
}

test.each([
  ['no response', [], 'No connection'],
  ["a proxy's error page", [[502, '<h1>Bad Gateway</h1>']], /^Virage is unavailable/],
  ['a body that fails its schema', [[200, { count: 'one' }]], 'Something went wrong'],
  ["a newer server's code", [[422, { code: 'NEW_CODE', message: 'raw' }]], 'Something went wrong'],
  [
    'a rate limit',
    [[429, { code: 'RATE_LIMITED', message: '', retryAfterS: 41.2 }]],
    /^Wait 42\ss/,
  ],
  [
    'a ban',
    [[403, { code: 'USER_BANNED', message: '', bannedUntil: '2027-03-15T12:00:00Z' }]],
    /until .*March.* 2027/,
  ],
])('%s becomes a message for the user', async (_name, responses, expectedMessage) => {
  stubResponses(...responses);
  const error = await createTransport(BASE_URL, () => undefined)
    .fetchValidated(z.object({ count: z.number() }), { url: '/count' })
    .catch((reason) => reason);
  expect(formatErrorMessage(error, createI18n('en'))).toMatch(expectedMessage);
});

test('the token is sent, except with probes, searches and routes', async () => {
  const calls = stubResponses();
  const api = createApiClients(BASE_URL, () => 'token');
  await Promise.allSettled([
    api.account.deleteAccount(),
    api.traffic.sendProbes({}),
    api.search.searchPlaces({}),
    api.routing.findRoutes({}),
  ]);
  expect(calls.map(([{ url, headers }]) => [url, headers.Authorization])).toEqual([
    ['/account', 'Bearer token'],
    ['/traffic/probes', undefined],
    ['/places', undefined],
    ['/routes', undefined],
  ]);
});

test('a refresh sends its edges only to a server that does not know the route', async () => {
  const calls = stubResponses([404, { code: 'NOT_FOUND', message: '' }], [200, {}]);
  const request = { routeId: 'route', edges: { ids: [7] } };
  await createApiClients(BASE_URL, () => undefined).routing.refreshRoute(request);
  expect(calls.map(([{ data }]) => JSON.parse(data))).toEqual([{ routeId: 'route' }, request]);
});
