import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';

import { createSignedInDevice, USER } from '../../../../test/account-fixtures.ts';
import { createFakeDependencies } from '../../../../test/fake-dependencies.ts';
import { createAppRuntime } from '../../../app/create-app-runtime.ts';
import { selectAuthToken } from '../../../store/auth-session-slice.ts';
import { BLOCKED_USERS_QUERY } from '../../chat/chat-queries.ts';

/** Also covers the throttle of the query cache's writes. */
const runPendingWork = () => jest.advanceTimersByTimeAsync(5000);

async function startRuntime(device) {
  const runtime = createAppRuntime(device.dependencies);
  await runtime.ready;
  await runPendingWork();
  return runtime;
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

/** The socket connects with the stored token, which is then renewed. Only `validToken` can send. */
async function startRenewedSession(validToken) {
  const refreshSession = async () => ({ token: 'renewed-token', user: USER });
  const device = createSignedInDevice({ api: { account: { refreshSession } } });
  device.socket.setHandler('message:send', (draft) =>
    device.socket.handshakeTokens.at(-1) === validToken
      ? { ok: true, message: { ...draft, id: '1' } }
      : { ok: false, reason: 'UNAUTHORIZED' },
  );
  const { store, services } = await startRuntime(device);
  return {
    getToken: () => selectAuthToken(store.getState()),
    async sendMessage() {
      const error = await services.chat.sendMessage('region-1', 'Hello').catch((cause) => cause);
      await runPendingWork();
      return error?.code;
    },
  };
}

test("the expiry of the socket's token reconnects, and keeps a session that was renewed", async () => {
  const { sendMessage, getToken } = await startRenewedSession('renewed-token');
  expect([await sendMessage(), await sendMessage()]).toEqual(['NO_CONNECTION', undefined]);
  expect(getToken()).toBe('renewed-token');
});

test('a refusal of the current token over the socket ends the session', async () => {
  const { sendMessage, getToken } = await startRenewedSession('other-token');
  await sendMessage();
  expect(await sendMessage()).toBe('UNAUTHORIZED');
  expect(getToken()).toBeUndefined();
});

test.each([
  ['sign-out', (auth) => auth.signOut()],
  ["another account's sign-in", (auth) => auth.verifyCode({})],
])('after a start without the token, %s removes the cached chats', async (_name, endSession) => {
  const { dependencies, storageEntries } = createSignedInDevice();
  const { queryClient } = await startRuntime({ dependencies });
  await queryClient.prefetchQuery({
    ...BLOCKED_USERS_QUERY,
    queryFn: () => [{ id: 'user-2', nickname: 'blocked_driver' }],
  });
  await runPendingWork();
  expect(storageEntries.get('query-cache')).toContain('blocked_driver');

  storageEntries.delete('token');
  const verifyCode = async () => ({ token: 'token', user: { ...USER, id: 'user-3' } });
  const { services } = await startRuntime(
    createFakeDependencies({ storageEntries, api: { account: { verifyCode } } }),
  );
  await endSession(services.auth);
  await runPendingWork();
  expect(storageEntries.get('query-cache')).not.toContain('blocked_driver');
});
