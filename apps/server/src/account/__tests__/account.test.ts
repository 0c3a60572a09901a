import { execa } from 'execa';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server.ts';
import { BanService } from '../../auth/ban.service.ts';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const callAccount = (method, { token }, body) =>
  server.client.sendRequest(method, '/account', { token, body });

test('accepts a nickname of 3 to 20 characters in any alphabet, without links', async () => {
  const session = await server.signIn('alphabets@example.com');
  for (const nickname of ['Әлия', 'Çağrı 34', 'Zoé', 'ї'.repeat(20)]) {
    await callAccount('PATCH', session, { nickname: ` ${nickname} ` });
    const { body } = await callAccount('GET', session);
    expect(body.user).toMatchObject({ nickname, hasChosenNickname: true });
  }
  for (const nickname of [
    'ab',
    'a\u200B\u200Bb',
    'a'.repeat(21),
    't.me/x',
    'me@example.com',
    '\u3164'.repeat(4),
  ]) {
    expect((await callAccount('PATCH', session, { nickname })).body.code).toBe('VALIDATION_FAILED');
  }
});

test('refuses a nickname that looks like another account’s', async () => {
  const owner = await server.signIn('owner@example.com', 'Maxim');
  const homoglyphUser = await server.signIn('homoglyph@example.com');
  for (const nickname of ['Maxim', 'MAXİM', 'Маxim', 'Max\u200Bim']) {
    expect((await callAccount('PATCH', homoglyphUser, { nickname })).body.code).toBe(
      'NICKNAME_TAKEN',
    );
  }
  expect((await callAccount('PATCH', owner, { nickname: 'maxim' })).status).toBe(200);
});

test('a user cannot set their own role', async () => {
  const session = await server.signIn('role@example.com');
  await callAccount('PATCH', session, { nickname: 'Promoted', role: 'moderator' });
  expect((await callAccount('GET', session)).body.user.role).toBe('driver');
});

test('deletion ends the tokens and closes the sockets, also after a new sign-up', async () => {
  const session = await server.signIn('deleted@example.com');
  const socket = await server.client.connectSocket(session);
  expect((await callAccount('DELETE', session)).status).toBe(204);
  await expect.poll(() => socket.connected, { timeout: 20_000 }).toBe(false);
  await server.signIn('deleted@example.com');
  expect((await callAccount('GET', session)).status).toBe(401);
});

test('a ban blocks a rename, outlasts the account, and ends at its time', async () => {
  const session = await server.signIn('banned@example.com');
  const bannedUntil = new Date(server.clock.getTimeMs() + 3_600_000);
  await server.application.get(BanService).banUser(session.user.id, bannedUntil);
  expect((await callAccount('PATCH', session, { nickname: 'Insult' })).body.code).toBe(
    'USER_BANNED',
  );
  await callAccount('DELETE', session);
  const newSession = await server.signIn('banned@example.com');
  expect(newSession.user.bannedUntil).toBe(bannedUntil.toISOString());
  server.clock.advanceSeconds(3601);
  expect((await callAccount('GET', newSession)).body.user.bannedUntil).toBeUndefined();
});

test('user:set-role changes the role of existing tokens, and names an unknown address', async () => {
  const setRole = (...commandArguments) =>
    execa(
      'tsx',
      ['--conditions=source', 'apps/server/src/commands/set-user-role.ts', ...commandArguments],
      {
        env: server.environment.variables,
        preferLocal: true,
        reject: false,
      },
    );
  const session = await server.signIn('moderator@example.com');
  expect((await setRole('Moderator@Example.com', 'moderator')).exitCode).toBe(0);
  expect((await callAccount('GET', session)).body.user.role).toBe('moderator');
  expect(await setRole('nobody@example.com', 'moderator')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('No account has the address nobody@example.com'),
  });
});
