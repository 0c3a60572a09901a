import { formatBoundingBox } from '@virage/contracts';
import { getBoundingBoxAround, toPoint } from '@virage/geo';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createSampleMap } from '../../../../../dev/sample-map/index.ts';
import { getPlanPoint, SAMPLE_LOCATIONS } from '../../../../../dev/sample-map/town-plan.ts';
import { connectChatDriver, findRegionChannelId } from '../../../test/chat-driver.ts';
import { startTestServer } from '../../../test/test-server.ts';

let server;
let channelId;
let moderator;
let flaggers;
const connectDriver = (role) => connectChatDriver(server, channelId, role);

beforeAll(async () => {
  server = await startTestServer({ mapFiles: [createSampleMap()] });
  channelId = await findRegionChannelId(server, SAMPLE_LOCATIONS.townHall);
  moderator = await connectDriver('moderator');
  flaggers = await Promise.all([connectDriver(), connectDriver(), connectDriver()]);
});
afterAll(() => server.stop());

const toTarget = ({ id, text }) => ({ kind: text ? 'message' : 'incident', id });
const flagContent = (drivers, content) =>
  Promise.all(drivers.map((driver) => driver.sendRequest('POST', '/flags', toTarget(content))));
const readModeration = async (path) =>
  (await moderator.sendRequest('GET', `/moderation/${path}`)).body;
const performAction = (body) =>
  server.client.fetchBody('POST', '/moderation/actions', { token: moderator.token, body });
const findCase = async (content) =>
  (await readModeration('queue')).cases.find(({ id }) => id === content.id);
const isVisible = async (message) =>
  (await moderator.getPage()).messages.some(({ id }) => id === message.id);
const reportAccident = async (driver) =>
  (
    await driver.sendRequest('POST', '/incidents', {
      type: 'accident',
      ...getPlanPoint([0, -560]),
      heading: 0,
    })
  ).body.incident;

async function findRoute(token) {
  const body = { origin: SAMPLE_LOCATIONS.southApproach, destination: getPlanPoint([0, -520]) };
  return (await server.client.fetchBody('POST', '/routes', { token, body })).routes[0];
}

test('checks the role on every call, also for a former moderator', async () => {
  const demoted = await connectDriver('moderator');
  expect((await demoted.sendRequest('GET', '/moderation/queue')).status).toBe(200);
  await server.dataSource.query("UPDATE users SET role = 'driver' WHERE id = ?", [demoted.user.id]);
  for (const [method, path] of [
    ['GET', 'queue'],
    ['GET', 'bans'],
    ['GET', 'actions'],
    ['POST', 'actions'],
  ]) {
    expect((await demoted.sendRequest(method, `/moderation/${path}`)).status).toBe(403);
    expect((await server.client.sendRequest(method, `/moderation/${path}`)).status).toBe(401);
  }
});

test('only flags from three different users hide a message', async () => {
  const author = await connectDriver();
  const message = await author.postMessage('Insult');
  const [first, second, third] = flaggers;
  await flagContent([first, first, first, second, author], message);
  expect(await isVisible(message)).toBe(true);
  await flagContent([third], message);
  expect(await isVisible(message)).toBe(false);
  expect(await author.getPayloads('message:hidden')).toEqual([
    { channelId, messageId: message.id },
  ]);
});

test('recreating an account gives no second flag', async () => {
  const message = await flaggers[0].postMessage('Harmless');
  const flagger = await connectDriver();
  await flagContent([flagger], message);
  await flagger.sendRequest('DELETE', '/account');
  const { token } = await server.signIn(flagger.user.email);
  await server.client.fetchBody('POST', '/flags', { token, body: toTarget(message) });
  expect((await findCase(message)).flagCount).toBe(1);
});

test('the same flags cannot hide a restored message again, but new ones can', async () => {
  const author = await connectDriver();
  const message = await author.postMessage('Harmless');
  await flagContent(flaggers, message);
  await performAction({ type: 'restore', target: toTarget(message) });
  await flagContent(flaggers, message);
  expect(await isVisible(message)).toBe(true);
  expect(await findCase(message)).toMatchObject({ status: 'restored', flagCount: 0 });
  expect(await author.getPayloads('message:new')).toEqual([message, message]);

  await flagContent([moderator, await connectDriver(), await connectDriver()], message);
  expect(await isVisible(message)).toBe(false);
});

test('the queue shows the context and the author’s earlier offences, until the author leaves', async () => {
  const author = await connectDriver();
  await performAction({ type: 'hide', target: toTarget(await author.postMessage('First insult')) });
  await performAction({ type: 'ban', userId: author.user.id, durationS: 1 });
  const question = await flaggers[0].postMessage('Is the bridge open?');
  const message = await author.postMessage('Second insult');
  await flagContent(flaggers, message);

  const moderationCase = await findCase(message);
  expect(moderationCase).toMatchObject({
    status: 'open',
    flagCount: 3,
    channelName: 'Belrive',
    message: { text: 'Second insult', hidden: true },
    author: { nickname: author.user.nickname, hiddenCount: 1, banCount: 1 },
  });
  expect(moderationCase.precedingMessages.at(-1)).toEqual(question);
  await author.sendRequest('DELETE', '/account');
  expect(await findCase(message)).toBeUndefined();
});

test('hiding a flagged incident removes its effect on routes, and restoring brings it back', async () => {
  const clearRoute = await findRoute();
  const incident = await reportAccident(await connectDriver());
  const delayedRoute = await findRoute();
  expect(delayedRoute.durationS).toBeGreaterThan(clearRoute.durationS);
  await flagContent([flaggers[0]], incident);
  expect(await findCase(incident)).toMatchObject({ kind: 'incident', status: 'open', incident });

  await performAction({ type: 'hide', target: toTarget(incident) });
  expect(await findRoute()).toMatchObject({ durationS: clearRoute.durationS, incidentIds: [] });
  await performAction({ type: 'restore', target: toTarget(incident) });
  expect(await findRoute()).toMatchObject({
    durationS: delayedRoute.durationS,
    incidentIds: [incident.id],
  });
  await performAction({ type: 'hide', target: toTarget(incident) });
});

test('hides all of an author’s messages and incidents', async () => {
  const author = await connectDriver();
  const messages = [
    await author.postMessage('Spam'),
    await flaggers[0].postMessage('Stop'),
    await author.postMessage('More spam'),
  ];
  await reportAccident(author);
  await performAction({ type: 'hide_all', userId: author.user.id });
  expect(await Promise.all(messages.map(isVisible))).toEqual([false, true, false]);
  expect(await author.getPayloads('message:hidden')).toEqual([
    { channelId, authorId: author.user.id },
  ]);
  expect((await findRoute()).incidentIds).toEqual([]);
});

test('lists entrance edits, and reverts one or all of an author’s', async () => {
  const author = await connectDriver();
  const bbox = formatBoundingBox(getBoundingBoxAround(SAMPLE_LOCATIONS.marketHall, 5));
  const getBuilding = async () =>
    (await server.client.fetchBody('GET', '/buildings', { query: { bbox } })).buildings[0];
  const building = await getBuilding();
  for (const corner of building.outline[0].slice(0, 3)) {
    await author.sendRequest('POST', '/entrances', { buildingId: building.id, ...toPoint(corner) });
  }
  const { entranceEdits } = await readModeration('queue');
  expect(entranceEdits).toMatchObject(
    Array(3).fill({ action: 'add', author: { nickname: author.user.nickname } }),
  );
  await performAction({ type: 'revert_edit', editId: entranceEdits[0].id });
  expect((await getBuilding()).entrances).toHaveLength(building.entrances.length + 2);
  await performAction({ type: 'revert_all', userId: author.user.id });
  expect(await getBuilding()).toEqual(building);
});

test('a ban stops posting but not navigation, can be lifted, and is recorded', async () => {
  const driver = await connectDriver();
  const { id: userId, nickname } = driver.user;
  await performAction({ type: 'ban', userId, durationS: 3600 });
  const { reason, bannedUntil } = await driver.sendMessage('Hello');
  expect(reason).toBe('USER_BANNED');
  expect((await flagContent([driver], { id: '1', text: 'Insult' }))[0].body.code).toBe(
    'USER_BANNED',
  );
  expect((await findRoute(driver.token)).distanceM).toBeGreaterThan(0);
  expect((await readModeration('bans')).bans).toEqual([{ userId, nickname, bannedUntil }]);

  await performAction({ type: 'lift_ban', userId });
  expect((await driver.sendMessage('Hello')).ok).toBe(true);
  const names = { moderatorNickname: moderator.user.nickname, authorNickname: nickname };
  expect((await readModeration('actions')).entries.slice(0, 2)).toMatchObject([
    { ...names, action: { type: 'lift_ban' } },
    { ...names, action: { type: 'ban', durationS: 3600 } },
  ]);
});
