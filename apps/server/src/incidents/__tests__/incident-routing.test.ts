import { interpolatePoint, movePoint } from '@virage/geo';
import { DataSource } from 'typeorm';
import { expect, test } from 'vitest';

import {
  createMapCollection,
  fetchRoutes,
  formatPath,
} from '../../routing/__tests__/route-helpers.ts';
import {
  addBypassMap,
  fetchTraffic,
  listLevels,
  refreshRoute,
} from '../../traffic/__tests__/traffic-helpers.ts';
import { ActiveIncidentService } from '../active-incident.service.ts';
import { IncidentEntity } from '../incident.entity.ts';
import { IncidentService } from '../incident.service.ts';
import { setUpIncidentTests } from './incident-fixture.ts';

const maps = createMapCollection();
const town = addBypassMap(maps);
const avenue = maps.addMap(
  `
            N
    P-------|-----------Q
    A-------|-----------B
    D-------|-----------C
            S
  `,
  {
    cellSizeM: 25,
    ways: {
      ABCDA: { highway: 'primary', oneway: 'yes' },
      APQB: {},
      NS: { highway: 'primary', bridge: 'yes', layer: '1' },
    },
  },
);
const { A, C, D, F } = town.points;

const fixture = setUpIncidentTests(maps.builders, { ...interpolatePoint(C, D, 0.5), heading: 90 });
const { users, advanceTime, createIncident, sendVote } = fixture;

async function fetchRoute(origin = A, destination = F) {
  return (await fetchRoutes(fixture.server, origin, destination))[0];
}

async function fetchPath(origin, destination) {
  return formatPath(town, await fetchRoute(origin, destination));
}

test('a route carries the incidents that it passes in their direction', async () => {
  const earlierRoute = await fetchRoute();
  const incident = await createIncident(users[0], { type: 'police' });
  const route = await fetchRoute();
  expect(route.incidentIds).toEqual([incident.id]);
  expect(route.incidents).toEqual([{ ...incident, offsetM: expect.closeTo(1500, -1) }]);
  expect(route.edges.ids).toContain(incident.edge.id);
  expect(route.durationS).toBe(earlierRoute.durationS);

  expect((await fetchRoute(F, A)).incidentIds).toEqual([]);
  expect((await fetchRoute(interpolatePoint(C, D, 0.6), F)).incidentIds).toEqual([]);
  expect((await refreshRoute(fixture.server, earlierRoute, 0)).current.incidents).toEqual([
    incident,
  ]);
  expect((await refreshRoute(fixture.server, earlierRoute, 1900)).current.incidents).toEqual([]);
});

test('not those on the opposite carriageway, a parallel street or a bridge above', async () => {
  const { points } = avenue;
  const underBridge = { lat: points.A.lat, lng: points.N.lng };
  const onRoute = movePoint(underBridge, 90, 200);
  const reports = [
    { ...movePoint(onRoute, 180, 10), heading: 90 },
    { ...movePoint(onRoute, 180, 10), heading: 270 },
    { ...movePoint(onRoute, 0, 22), heading: 90, type: 'hazard' },
    { ...underBridge, heading: 180 },
  ];
  const incidents = await Promise.all(
    reports.map((fields, index) => createIncident(users[index], { type: 'police', ...fields })),
  );
  expect(new Set(incidents.map(({ edge }) => edge.id)).size).toBe(4);
  const route = await fetchRoute(movePoint(points.A, 90, 50), movePoint(points.B, 270, 30));
  expect(route.incidentIds).toEqual([incidents[0].id]);
});

test('a report without a heading warns both directions, and slows or closes neither', async () => {
  const earlierRoutes = [await fetchRoute(), await fetchRoute(F, A)];
  const report = { type: 'closed', heading: undefined };
  await createIncident(users[0], report);
  const incident = await createIncident(users[1], report);
  expect(incident).toMatchObject({ heading: 0, isHeadingUnknown: true, confirmations: 1 });
  await fixture.server.restart();
  const routes = [await fetchRoute(), await fetchRoute(F, A)];
  expect(routes).toMatchObject(
    earlierRoutes.map(({ durationS }) => ({ durationS, incidentIds: [incident.id] })),
  );
  expect(routes.flatMap(({ edges }) => edges.ids)).toEqual(
    expect.arrayContaining([incident.edge.id, incident.edge.oppositeId]),
  );

  expect((await createIncident(users[2], { type: 'closed' })).id).not.toBe(incident.id);
  advanceTime(4 * 3600);
  expect((await fetchRoute(F, A)).incidentIds).toEqual([]);
});

test('a 1.0.0 instance can read and write incidents through the columns that it knows', async () => {
  const { id } = await createIncident(users[0], { heading: undefined });
  const dataSource = fixture.server.application.get(DataSource);
  const columns = `type, lat, lng, heading, comment, author_id, confirmations, dismissals,
    is_hidden, version, created_at, updated_at, expires_at`;
  await dataSource.query(
    `INSERT INTO incidents (id, ${columns}) SELECT 'copy', ${columns} FROM incidents WHERE id = ?`,
    [id],
  );
  expect(await dataSource.manager.findOneBy(IncidentEntity, { id: 'copy' })).toMatchObject({
    heading: 0,
    isHeadingUnknown: false,
  });
});

test('a report without a heading between two carriageways warns both, and not a parallel street', async () => {
  const { points } = avenue;
  const { id } = await createIncident(users[0], {
    ...movePoint(movePoint(points.A, 90, 350), 180, 10),
    heading: undefined,
  });
  const listIncidentIds = async (from, to) =>
    (await fetchRoute(interpolatePoint(from, to, 0.1), interpolatePoint(from, to, 0.9)))
      .incidentIds;
  expect(await listIncidentIds(points.A, points.B)).toEqual([id]);
  expect(await listIncidentIds(points.C, points.D)).toEqual([id]);
  expect(await listIncidentIds(points.P, points.Q)).toEqual([]);
});

test.each(['accident', 'construction', 'hazard'])(
  'one report of type %s slows its direction, and jams nothing',
  async (type) => {
    const [forward, backward] = [await fetchRoute(), await fetchRoute(F, A)];
    await createIncident(users[0], { type });
    const { current } = await refreshRoute(fixture.server, forward, 0);
    expect(current.remainingDurationS).toBeGreaterThan(forward.durationS + 20);
    expect(listLevels(current.trafficSegments)).toEqual(['free', 'slow', 'free']);
    expect((await fetchRoute(F, A)).durationS).toBe(backward.durationS);
    expect(await fetchTraffic(fixture.server, C)).toEqual([]);
  },
);

test('a confirmed accident diverts routes until a moderator hides it', async () => {
  const incident = await createIncident(users[0]);
  await sendVote(users[1], incident, 'confirm');
  expect(await fetchPath()).toBe('ABGHEF');
  await fixture.server.application.get(IncidentService).hideIncident(incident.id);
  expect(await fetchPath()).toBe('ABCDEF');
});

test('a closure blocks its direction once a second driver confirms it, and until it expires', async () => {
  await createIncident(users[0], { type: 'closed' });
  const route = await fetchRoute();
  expect(formatPath(town, route)).toBe('ABCDEF');

  await createIncident(users[1], { type: 'closed' });
  const routes = await fetchRoutes(fixture.server, A, F);
  expect(routes.map((route) => formatPath(town, route))).toEqual(['ABGHEF']);
  expect(await fetchPath(F, A)).toBe('FEDCBA');
  expect((await refreshRoute(fixture.server, route, 100)).replacement.reason).toBe('closure');

  advanceTime(2.5 * 3600);
  expect(await fetchPath()).toBe('ABGHEF');
  advanceTime(1800);
  expect(await fetchPath()).toBe('ABCDEF');
});

test('a timer that fires after shutdown does not fail on the closed dataset', async () => {
  const activeIncidents = fixture.server.application.get(ActiveIncidentService);
  await fixture.server.restart();
  expect(() => activeIncidents.expireIncidents()).not.toThrow();
});
