import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server.ts';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const waitForDisconnection = (socket) =>
  new Promise((resolve) => socket.once('disconnect', resolve));

test('acknowledges a result, an invalid payload and a missing token', async () => {
  const socket = await server.client.connectSocket();
  expect(await socket.emitWithAck('incident:subscribe-viewport', { bbox: null })).toMatchObject({
    ok: true,
  });
  expect(await socket.emitWithAck('incident:subscribe-viewport', 'text')).toEqual({
    ok: false,
    reason: 'VALIDATION_FAILED',
  });
  expect(await socket.emitWithAck('join', { channelId: 'any' })).toEqual({
    ok: false,
    reason: 'UNAUTHORIZED',
  });
});

test('refuses the joins past 100 in a burst, and disconnects a socket that continues', async () => {
  const socket = await server.client.connectSocket();
  const acknowledgements = await Promise.all(
    Array.from({ length: 150 }, () => socket.emitWithAck('join', { channelId: 'any' })),
  );
  expect(
    acknowledgements.filter(
      ({ reason, retryAfterS }) => reason === 'RATE_LIMITED' && retryAfterS > 0,
    ),
  ).toHaveLength(50);

  for (let eventIndex = 0; eventIndex < 1000; eventIndex++)
    socket.emit('join', { channelId: 'any' });
  expect(await waitForDisconnection(socket)).toBe('io server disconnect');
});

test('disconnects a socket that sends an event over 256 KB', async () => {
  const socket = await server.client.connectSocket();
  socket.emit('message:send', { text: 'x'.repeat(300_000) });
  expect(await waitForDisconnection(socket)).toBe('transport close');
});
