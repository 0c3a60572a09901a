import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server.ts';
import { RetentionService } from '../../retention/retention.service.ts';
import { ActionRateLimiter } from '../action-rate-limiter.ts';

const LIMITS = [
  { maxCount: 1, windowS: 60 },
  { maxCount: 3, windowS: 3600 },
];

let server;
const getLimiter = () => server.application.get(ActionRateLimiter);
const recordAction = (actionKey) => getLimiter().runAction(actionKey, LIMITS, async () => {});

beforeAll(async () => {
  server = await startTestServer({ variables: { IP_RATE_LIMIT_MULTIPLIER: '0.001' } });
});
afterAll(() => server.stop());

test('admits one of many parallel actions, and remembers it across a restart', async () => {
  const results = await Promise.allSettled(
    Array.from({ length: 15 }, () => recordAction('parallel')),
  );
  expect(results.map(({ reason }) => reason?.code).filter(Boolean)).toEqual(
    Array(14).fill('RATE_LIMITED'),
  );
  await server.restart();
  await expect(recordAction('parallel')).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});

test('reports the wait of the longest exceeded window', async () => {
  for (let actionIndex = 0; actionIndex < 3; actionIndex++) {
    await recordAction('hourly');
    server.clock.advanceSeconds(100);
  }
  const { details } = await recordAction('hourly').catch((error) => error);
  expect(details.retryAfterS).toBeGreaterThan(3200);
  server.clock.advanceSeconds(details.retryAfterS);
  await expect(recordAction('hourly')).resolves.toBeUndefined();
});

test('discards the action of a transaction that rolls back', async () => {
  const failedTransaction = server.dataSource.transaction(async (manager) => {
    await getLimiter().recordAction('rollback', LIMITS, manager);
    throw new Error('rollback');
  });
  await expect(failedTransaction).rejects.toThrow('rollback');
  await expect(recordAction('rollback')).resolves.toBeUndefined();
});

test('deletes a log once its longest window has passed', async () => {
  await recordAction('expired');
  server.clock.advanceSeconds(3601);
  await recordAction('recent');
  await server.application.get(RetentionService).deleteExpiredRows();
  expect(await server.dataSource.query('SELECT action_key FROM action_logs')).toEqual([
    { action_key: 'recent' },
  ]);
});

test('limits requests by IPv4 address and by IPv6 network', async () => {
  const requestHealth = (clientAddress) =>
    server.client.sendRequest('GET', '/health', { clientAddress });
  for (const suffix of [1, 2, 3]) await requestHealth(`2001:db8:0:1::${suffix}`);
  const refusal = await requestHealth('2001:db8:0:1::4');
  expect(refusal).toMatchObject({ status: 429, body: { code: 'RATE_LIMITED' } });
  expect(refusal.headers.get('Retry-After')).toBe(String(refusal.body.retryAfterS));
  expect((await requestHealth('2001:db8:0:2::1')).status).not.toBe(429);
  expect((await requestHealth('192.0.2.1')).status).not.toBe(429);
});
