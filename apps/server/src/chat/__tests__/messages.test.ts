import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { connectChatDriver, findRegionChannelId } from '../../../test/chat-driver.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { BanService } from '../../auth/ban.service.ts';

let server;
let channelId;
let reader;
const connectDriver = () => connectChatDriver(server, channelId);

beforeAll(async () => {
  server = await startTestServer();
  // Time stands still, so that a slow machine cannot outlast the 5 s limit.
  const startMs = Date.now();
  server.clock.getTimeMs = () => startMs + server.clock.offsetMs;
  channelId = await findRegionChannelId(server, { lat: 47.2, lng: 1.4 });
  reader = await connectDriver();
});
afterAll(() => server.stop());

test('delivers a message to the channel’s sockets until they leave', async () => {
  const [author, leaver] = [await connectDriver(), await connectDriver()];
  await leaver.socket.emitWithAck('leave', { channelId });
  const message = await author.postMessage(' <b>ул.Ленина</b>\nстоит ');
  expect(message).toMatchObject({
    channelId,
    authorId: author.user.id,
    authorNickname: author.user.nickname,
    text: '<b>ул.Ленина</b> стоит',
    hidden: false,
    flagCount: 0,
  });
  expect(await reader.getPayloads('message:new')).toContainEqual(message);
  expect((await reader.getPage()).messages).toContainEqual(message);
  expect(await leaver.getPayloads('message:new')).toEqual([]);
});

test.each([
  [['leave', 'join', 'leave'], 0],
  [['join', 'leave', 'join'], 1],
])('applies %j in order when the client awaits none', async (eventNames, expectedCount) => {
  const driver = await connectDriver();
  await Promise.all(eventNames.map((name) => driver.socket.emitWithAck(name, { channelId })));
  await reader.postMessage('Hello');
  expect(await driver.getPayloads('message:new')).toHaveLength(expectedCount);
});

test('refuses a signed-out driver, also with an invalid token', async () => {
  for (const token of [undefined, 'invalid']) {
    const socket = await server.client.connectSocket({ token });
    for (const event of ['join', 'message:send']) {
      expect(await socket.emitWithAck(event, { channelId, text: 'Hello' })).toEqual({
        ok: false,
        reason: 'UNAUTHORIZED',
      });
    }
    expect(
      (await server.client.sendRequest('GET', `/chat/channels/${channelId}/messages`, { token }))
        .status,
    ).toBe(401);
  }
});

test('gives the reason for refused text, and does not count it against the limit', async () => {
  const author = await connectDriver();
  for (const [text, reason] of [
    ['', 'TEXT_EMPTY'],
    [' \u200B\n', 'TEXT_EMPTY'],
    ['🇫🇷'.repeat(501), 'TEXT_TOO_LONG'],
    ['ПРИМЕР.РФ', 'LINK_BLOCKED'],
    [42, 'VALIDATION_FAILED'],
  ]) {
    expect(await author.sendMessage(text)).toEqual({ ok: false, reason });
  }
  expect((await author.sendMessage('Hello', { channelId: 'missing' })).reason).toBe('NOT_FOUND');
  expect((await author.socket.emitWithAck('join', { channelId: 'missing' })).reason).toBe(
    'NOT_FOUND',
  );
  const longestText = '👨‍👩‍👧‍👦'.repeat(500);
  await author.sendMessage(longestText);
  expect((await reader.getPage()).messages.at(-1).text).toBe(longestText);
});

test('a resend posts once, whether it comes at once or after the wait', async () => {
  const author = await connectDriver();
  const fields = { clientMessageId: randomUUID() };
  const answers = await Promise.all([
    author.sendMessage('Once', fields),
    author.sendMessage('Once', fields),
  ]);
  server.clock.advanceSeconds(60);
  answers.push(await author.sendMessage('Once', fields));
  const deliveries = (await reader.getPayloads('message:new')).filter(
    ({ text }) => text === 'Once',
  );
  expect(deliveries).toHaveLength(1);
  expect(answers).toEqual(Array(3).fill({ ok: true, message: deliveries[0] }));
});

test('checks the ban on a socket that was opened before it, and tells the user until when', async () => {
  const author = await connectDriver();
  const banEnd = new Date(server.clock.getTimeMs() + 60_000);
  const bannedUntil = banEnd.toISOString();
  await server.application.get(BanService).banUser(author.user.id, banEnd);
  expect(await author.sendMessage('Hello')).toEqual({
    ok: false,
    reason: 'USER_BANNED',
    bannedUntil,
  });
  expect(await author.getPayloads('account:update')).toMatchObject([{ bannedUntil }]);
  server.clock.advanceSeconds(60);
  expect((await author.sendMessage('Hello')).ok).toBe(true);
});

test('pages through the history without a gap or an overlap', async () => {
  const author = await connectDriver();
  for (const text of ['one', 'two', 'three', 'four', 'five']) await author.postMessage(text);
  let page = await reader.getPage({ limit: 2 });
  const messages = [...page.messages];
  expect(messages.map(({ text }) => text)).toEqual(['four', 'five']);
  while (page.hasOlderMessages) {
    page = await reader.getPage({ limit: 2, before: messages[0].id });
    messages.unshift(...page.messages);
  }
  expect(messages).toEqual((await reader.getPage()).messages);
});

test('keeps a block list for each user', async () => {
  const blocker = await connectDriver();
  const path = `/chat/blocks/${reader.user.id}`;
  const getBlocks = async (driver) => (await driver.sendRequest('GET', '/chat/blocks')).body.users;
  await blocker.sendRequest('PUT', path);
  expect((await blocker.sendRequest('PUT', path)).status).toBe(204);
  expect(await getBlocks(blocker)).toEqual([
    { id: reader.user.id, nickname: reader.user.nickname },
  ]);
  expect(await getBlocks(reader)).toEqual([]);
  await blocker.sendRequest('DELETE', path);
  expect(await getBlocks(blocker)).toEqual([]);
});

test('deleting an account removes its messages, also from open channels', async () => {
  const author = await connectDriver();
  const message = await author.postMessage('Goodbye');
  await author.sendRequest('DELETE', '/account');
  expect(await reader.getPayloads('message:hidden')).toContainEqual({
    channelId,
    authorId: author.user.id,
  });
  expect(
    await server.dataSource.query('SELECT id FROM chat_messages WHERE id = ?', [message.id]),
  ).toEqual([]);
});

test('parallel sends from several authors each post one message, without a deadlock', async () => {
  const authors = await Promise.all(Array.from({ length: 5 }, connectDriver));
  for (let roundIndex = 0; roundIndex < 20; roundIndex++) {
    server.clock.advanceSeconds(5);
    const answers = await Promise.all(
      authors.flatMap((author) =>
        Array.from({ length: 4 }, () =>
          author.sendMessage('Hello', { clientMessageId: randomUUID() }),
        ),
      ),
    );
    expect(answers.flatMap(({ reason }) => reason ?? [])).toEqual(Array(15).fill('RATE_LIMITED'));
  }
});

test('allows one message in 5 s across sockets, parallel sends and a restart', async () => {
  const { token } = await connectDriver();
  const connectSocket = () => server.client.connectSocket({ token });
  const sendMessage = (socket) => socket.emitWithAck('message:send', { channelId, text: 'Hello' });
  const sockets = await Promise.all(Array.from({ length: 8 }, connectSocket));
  const answers = await Promise.all(sockets.map(sendMessage));
  expect(answers.filter(({ ok }) => !ok)).toEqual(
    Array(7).fill({ ok: false, reason: 'RATE_LIMITED', retryAfterS: 5 }),
  );

  await server.restart();
  server.clock.advanceSeconds(4);
  const socket = await connectSocket();
  expect(await sendMessage(socket)).toEqual({ ok: false, reason: 'RATE_LIMITED', retryAfterS: 1 });
  server.clock.advanceSeconds(1);
  expect((await sendMessage(socket)).ok).toBe(true);
});
