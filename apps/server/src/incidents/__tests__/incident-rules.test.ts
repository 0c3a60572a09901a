import { randomUUID } from 'node:crypto';

import { getBoundingBoxAround, movePoint, toCoordinate } from '@virage/geo';
import { describe, expect, test } from 'vitest';

import { BanService } from '../../auth/ban.service.ts';
import { IncidentService } from '../incident.service.ts';
import { setUpIncidentTests } from './incident-fixture.ts';

const HOUR_MS = 3_600_000;
const POSITION = { lat: 47, lng: 2, heading: 90 };

const fixture = setUpIncidentTests([], POSITION);
const { users, advanceTime, sendReport, createIncident, sendVote, listIncidents } = fixture;

const getEastPoint = (distanceM) => movePoint(POSITION, 90, distanceM);
const getLifetimeMs = ({ createdAt, expiresAt }) => Date.parse(expiresAt) - Date.parse(createdAt);
const getTimestamp = (ageS) =>
  new Date(fixture.server.clock.getTimeMs() - ageS * 1000).toISOString();
const listStatuses = (responses) => responses.map(({ status }) => status).sort();

describe('reports', () => {
  test('a report is public for 2 hours', async () => {
    const incident = await createIncident(users[0], { comment: '  Left lane <b>blocked</b> 🚧 ' });
    expect(incident).toMatchObject({
      ...POSITION,
      comment: 'Left lane <b>blocked</b> 🚧',
      authorId: users[0].user.id,
      confirmations: 0,
      dismissals: 0,
      status: 'active',
    });
    expect(await listIncidents(getEastPoint(10_000))).toEqual([]);
    advanceTime(7100);
    expect(await listIncidents()).toEqual([incident]);
    advanceTime(100);
    expect(await listIncidents()).toEqual([]);
    expect((await sendVote(users[1], incident, 'confirm')).status).toBe(404);
  });

  test.each([
    ['an unknown type', { type: 'flood' }],
    ['a heading over 360', { heading: 361 }],
    ['a comment of 141 characters', { comment: 'я'.repeat(141) }],
    ['a link', { comment: 'see example.com' }],
  ])('refuses %s', async (_name, fields) => {
    expect((await sendReport(users[0], fields)).body.code).toBe('VALIDATION_FAILED');
    expect((await sendReport(users[0], { comment: 'я'.repeat(140) })).status).toBe(200);
  });

  test('reports and votes need a token and no ban', async () => {
    const incident = await createIncident(users[0]);
    const banned = await fixture.server.signIn('banned@example.com');
    await fixture.server.application
      .get(BanService)
      .banUser(banned.user.id, new Date(getTimestamp(-3600)));
    for (const [user, expectedCode] of [
      [{}, 'UNAUTHORIZED'],
      [banned, 'USER_BANNED'],
    ]) {
      expect((await sendReport(user)).body.code).toBe(expectedCode);
      expect((await sendVote(user, incident, 'dismiss')).body.code).toBe(expectedCode);
    }
  });

  test('one of many parallel reports passes, and the limit outlasts a restart', async () => {
    const types = ['accident', 'construction', 'closed', 'hazard', 'police', 'other'];
    const responses = await Promise.all(types.map((type) => sendReport(users[0], { type })));
    expect(listStatuses(responses)).toEqual([200, 429, 429, 429, 429, 429]);

    await fixture.server.restart();
    const { body } = await sendReport(users[0]);
    expect(body.code).toBe('RATE_LIMITED');
    expect(await listIncidents()).toHaveLength(1);
    advanceTime(body.retryAfterS);
    expect((await sendReport(users[0], getEastPoint(500))).status).toBe(200);
  });

  test('a user files at most 20 reports a day', async () => {
    for (let index = 0; index < 20; index++) {
      await createIncident(users[0], getEastPoint(150 * index));
      advanceTime(60);
    }
    const { body } = await sendReport(users[0], { type: 'hazard' });
    expect(body.code).toBe('RATE_LIMITED');
    expect(body.retryAfterS).toBeGreaterThan(23 * 3600);
  });

  test('a repeated id is idempotent, also in parallel and where the report was a confirmation', async () => {
    for (const [confirmations, user] of users.slice(0, 2).entries()) {
      const fields = { id: randomUUID() };
      const responses = await Promise.all([1, 2, 3].map(() => sendReport(user, fields)));
      expect(listStatuses(responses)).toEqual([200, 200, 200]);
      expect(await listIncidents()).toMatchObject([{ confirmations }]);
      expect((await sendReport(users[2], fields)).body.code).toBe('CONFLICT');
    }
  });

  test('a queued report keeps its time for 10 minutes, and a future time gains nothing', async () => {
    expect((await sendReport(users[0], { createdAt: getTimestamp(610) })).body.code).toBe(
      'REPORT_EXPIRED',
    );
    const createdAt = getTimestamp(500);
    const queued = await createIncident(users[0], { createdAt });
    expect([queued.createdAt, getLifetimeMs(queued)]).toEqual([createdAt, 2 * HOUR_MS]);
    const early = await createIncident(users[1], {
      type: 'hazard',
      createdAt: getTimestamp(-86_400),
    });
    expect(Date.parse(early.createdAt)).toBeLessThanOrEqual(fixture.server.clock.getTimeMs());
  });

  test.each([3600, -3600])(
    'a queued report keeps its age from a clock that is %i s slow',
    async (skewS) => {
      const getTimes = (ageS) => {
        const sentAt = getTimestamp(skewS);
        return { sentAt, createdAt: new Date(Date.parse(sentAt) - ageS * 1000).toISOString() };
      };
      expect((await sendReport(users[0], getTimes(610))).body.code).toBe('REPORT_EXPIRED');
      const earliestTimeMs = Date.parse(getTimestamp(500));
      const createdAtMs = Date.parse((await createIncident(users[0], getTimes(500))).createdAt);
      expect(createdAtMs).toBeGreaterThanOrEqual(earliestTimeMs);
      expect(createdAtMs).toBeLessThanOrEqual(Date.parse(getTimestamp(500)));
    },
  );

  test.each([
    ['the same type and direction 90 m away', { ...getEastPoint(90), heading: 110 }, 1],
    ['the same type and direction 110 m away', getEastPoint(110), 2],
    ['the opposite direction', { heading: 270 }, 2],
    ['another type', { type: 'hazard' }, 2],
  ])('a second report of %s', async (_name, fields, expectedCount) => {
    await createIncident(users[0]);
    const { confirmations } = await createIncident(users[1], fields);
    expect(await listIncidents()).toHaveLength(expectedCount);
    expect(confirmations).toBe(2 - expectedCount);
  });

  test('simultaneous reports of one event make one incident', async () => {
    await Promise.all(users.map((user) => createIncident(user)));
    expect(await listIncidents()).toMatchObject([{ confirmations: users.length - 1 }]);
  });

  test('deleting an account detaches its reports', async () => {
    const author = await fixture.server.signIn('leaving@example.com');
    const incident = await createIncident(author);
    await fixture.server.client.fetchBody('DELETE', '/account', { token: author.token });
    expect(await listIncidents()).toEqual([{ ...incident, authorId: '' }]);
  });
});

describe('votes', () => {
  test('the author can neither vote nor confirm with a second report', async () => {
    const incident = await createIncident(users[0]);
    expect((await sendVote(users[0], incident, 'confirm')).body.code).toBe('FORBIDDEN');
    advanceTime(60);
    expect(await createIncident(users[0])).toEqual(incident);
  });

  test('signing up again gives no second report within the limit, and no second vote', async () => {
    const emails = ['author@example.com', 'voter@example.com'];
    const signInUsers = () => Promise.all(emails.map((email) => fixture.server.signIn(email)));
    const [author, voter] = await signInUsers();
    advanceTime(600);
    const incident = await createIncident(author, { type: 'closed' });
    await sendVote(voter, incident, 'dismiss');
    for (const { token } of [author, voter]) {
      await fixture.server.client.fetchBody('DELETE', '/account', { token });
    }

    const [newAuthor, newVoter] = await signInUsers();
    expect((await sendReport(newAuthor, { type: 'closed' })).body.code).toBe('RATE_LIMITED');
    advanceTime(60);
    await createIncident(newAuthor, { type: 'closed' });
    await sendVote(newAuthor, incident, 'confirm');
    await sendVote(newVoter, incident, 'dismiss');
    expect(await listIncidents()).toMatchObject([{ confirmations: 0, dismissals: 1 }]);
  });

  test('each user confirms once, for one more hour, under parallel requests', async () => {
    const incident = await createIncident(users[0]);
    const voters = [1, 1, 1, 2, 2, 2].map((index) => users[index]);
    await Promise.all(voters.map((user) => sendVote(user, incident, 'confirm')));
    const { body } = await sendVote(users[1], incident, 'dismiss');
    expect(body.incident).toMatchObject({ confirmations: 2, dismissals: 0 });
    expect(getLifetimeMs(body.incident)).toBe(4 * HOUR_MS);
  });

  test('three net dismissals end an incident', async () => {
    const incident = await createIncident(users[0]);
    await sendVote(users[1], incident, 'confirm');
    const statuses = [];
    for (const user of users.slice(2))
      statuses.push((await sendVote(user, incident, 'dismiss')).body.incident.status);
    expect(statuses).toEqual(['active', 'active', 'active', 'expired']);
    expect(await listIncidents()).toEqual([]);
  });
});

describe('sockets', () => {
  const NEAR_VIEWPORT = { bbox: getBoundingBoxAround(POSITION, 1000) };
  const createRoute = (...points) => ({ polyline: points.map(toCoordinate) });

  async function subscribeSocket(kind, subscription) {
    const socket = await fixture.server.client.connectSocket();
    const events = [];
    socket.onAny((name, incident) => events.push({ name, ...incident }));
    const sendSubscription = (payload) => socket.emitWithAck(`incident:subscribe-${kind}`, payload);
    const acknowledgement = await sendSubscription(subscription);
    /** The server answers in order, so every earlier event has arrived when the refusal does. */
    const readEvents = () => sendSubscription({}).then(() => events);
    return { acknowledgement, sendSubscription, readEvents };
  }

  test('events reach signed-out sockets whose viewport or route is near, and no others', async () => {
    const corner = movePoint(getEastPoint(-5000), 0, 5000);
    const unsubscribed = await subscribeSocket('viewport', NEAR_VIEWPORT);
    await unsubscribed.sendSubscription({ bbox: null });
    const subscribers = [
      await subscribeSocket('viewport', NEAR_VIEWPORT),
      await subscribeSocket('route', createRoute(getEastPoint(-30_000), getEastPoint(100))),
      await subscribeSocket('viewport', { bbox: getBoundingBoxAround(getEastPoint(5000), 1000) }),
      await subscribeSocket(
        'route',
        createRoute(movePoint(corner, 180, 9000), corner, movePoint(corner, 90, 9000)),
      ),
      unsubscribed,
    ];
    await sendVote(users[1], await createIncident(users[0]), 'confirm');

    const expectedEvents = [
      { name: 'incident:new', confirmations: 0 },
      { name: 'incident:update', confirmations: 1 },
    ];
    const events = await Promise.all(subscribers.map(({ readEvents }) => readEvents()));
    expect(events).toMatchObject([expectedEvents, expectedEvents, [], [], []]);
  });

  test('a subscription returns what was missed, and then hears of hiding, restoring and expiry', async () => {
    const incident = await createIncident(users[0], { comment: 'Abusive text' });
    const { acknowledgement, readEvents } = await subscribeSocket('viewport', NEAR_VIEWPORT);
    expect(acknowledgement).toEqual({ ok: true, incidents: [incident] });

    const incidents = fixture.server.application.get(IncidentService);
    await incidents.hideIncident(incident.id);
    expect(await listIncidents()).toEqual([]);
    await incidents.restoreIncident(incident.id);
    advanceTime(7200);
    expect(
      (await readEvents()).map(({ name, status, comment }) => [name, status, comment]),
    ).toEqual([
      ['incident:update', 'hidden', undefined],
      ['incident:update', 'active', 'Abusive text'],
      ['incident:update', 'expired', undefined],
    ]);
  });

  test('a world-size viewport is refused', async () => {
    const { acknowledgement } = await subscribeSocket('viewport', {
      bbox: { west: -180, south: -90, east: 180, north: 90 },
    });
    expect(acknowledgement).toEqual({ ok: false, reason: 'VALIDATION_FAILED' });
    const response = await fixture.server.client.sendRequest('GET', '/incidents', {
      query: { bbox: '-180,-90,180,90' },
    });
    expect(response.status).toBe(400);
  });
});

test('police reports can be turned off for one country', async () => {
  await createIncident(users[0], { type: 'police' });
  await fixture.server.restart({ DISABLED_FEATURES_BY_COUNTRY: 'FR:police' });
  expect(await listIncidents()).toEqual([]);
  expect((await sendReport(users[1], { type: 'police' })).body.code).toBe('FEATURE_DISABLED');
  expect((await sendReport(users[1], { type: 'hazard' })).status).toBe(200);
  expect((await sendReport(users[2], { type: 'police', lat: 55.75, lng: 37.62 })).status).toBe(200);
});
