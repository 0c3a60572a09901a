import { movePoint } from '@virage/geo';
import { describe, expect, test } from 'vitest';

import {
  createIncident,
  createRange,
  createRouteFromVehicle,
  createSyntheticRoute,
  createZone,
  getAnnouncements,
  getPoint,
  startDrive,
} from './fixtures.ts';

const createRoad = (fields) => createSyntheticRoute([{ distanceM: 5000 }], fields);
const createLimit = (speedLimitKmh, source = 'posted') => ({
  ...createRange(0, 5000),
  speedLimitKmh,
  source,
});

/** Returns what is spoken after the route's opening prompt. */
const getWarningTexts = (replay) => replay.getTranscript().slice(1);

describe('speed alerts', () => {
  test.each([
    [70, 10, ['Slow down. School zone. Speed limit 40']],
    [51, 10, ['Slow down. School zone. Speed limit 40']],
    [50, 10, []],
    [41, 0, ['Slow down. School zone. Speed limit 40']],
    [60, 20, []],
  ])(
    '%i km/h in a 40 km/h zone with a tolerance of %i',
    (speedKmh, speedToleranceKmh, expectedTexts) => {
      const route = createRoad({ dangerZones: [createZone(1000)] });
      const replay = startDrive(route, { conditions: { speedToleranceKmh } });
      expect(getWarningTexts(replay.driveRoute({ toOffsetM: 2000, speedKmh }))).toEqual(
        expectedTexts,
      );
    },
  );

  test('a zone and its limit are shown from its start to its end', () => {
    const zone = createZone(1000);
    const replay = startDrive(createRoad({ dangerZones: [zone], speedLimits: [createLimit(70)] }));
    const getStatusAt = (toOffsetM) => replay.driveRoute({ toOffsetM, speedKmh: 70 }).view.status;
    expect(getStatusAt(845)).toMatchObject({
      dangerZone: undefined,
      speedLimitKmh: 70,
      isSpeeding: false,
    });
    expect(getStatusAt(855)).toMatchObject({
      dangerZone: zone,
      speedLimitKmh: 40,
      isSpeeding: true,
    });
    expect(getStatusAt(1155)).toMatchObject({ dangerZone: undefined, speedLimitKmh: 70 });
  });

  test.each([
    ['one long zone', { dangerZones: [createZone(1000, { radiusM: 1000 })] }],
    ["the road's own limit", { speedLimits: [createLimit(50, 'implicit')] }],
    [
      'a crossing every 100 m',
      {
        dangerZones: Array.from({ length: 20 }, (_item, index) =>
          createZone(100 * index, { kind: 'crossing', radiusM: 40 }),
        ),
      },
    ],
  ])('%s alerts at most once in 30 s', (_name, fields) => {
    const replay = startDrive(createRoad(fields)).driveRoute({ toOffsetM: 1500, speedKmh: 70 });
    const [first, second, ...laterAlerts] = getAnnouncements(replay, 'speed_alert');
    expect(second.timeMs - first.timeMs).toBeGreaterThan(30_000);
    expect(laterAlerts.length).toBeLessThanOrEqual(1);
  });

  test("a school alerts even just after an alert for the road's limit", () => {
    const route = createRoad({ dangerZones: [createZone(400)], speedLimits: [createLimit(50)] });
    expect(getWarningTexts(startDrive(route).driveRoute({ toOffsetM: 500, speedKmh: 70 }))).toEqual(
      ['Slow down. Speed limit 50', 'Slow down. School zone. Speed limit 40'],
    );
  });

  test('a guessed limit is neither shown nor spoken, and alerts only in a zone', () => {
    const route = createRoad({
      dangerZones: [createZone(1000, { speedLimitSource: 'estimated' })],
      speedLimits: [createLimit(40, 'estimated')],
    });
    const replay = startDrive(route).driveRoute({ toOffsetM: 1000, speedKmh: 70 });
    expect(getWarningTexts(replay)).toEqual(['Slow down. School zone']);
    expect(replay.view.status.speedLimitKmh).toBeUndefined();
  });

  test.each([
    [false, 'Speed camera. Speed limit 40'],
    [true, 'Danger zone. Speed limit 40'],
  ])(
    'a camera with isKindConcealed %s is announced once at a legal speed',
    (isKindConcealed, text) => {
      const route = createRoad({
        dangerZones: [createZone(1000, { kind: 'camera', isKindConcealed })],
      });
      expect(
        getWarningTexts(startDrive(route).driveRoute({ toOffsetM: 2000, speedKmh: 40 })),
      ).toEqual([text]);
    },
  );
});

describe('incident warnings', () => {
  const road = createRoad();
  const incident = createIncident(road, 2010);
  const route = createRoad({ incidents: [incident] });

  function receiveIncident(fields, conditions) {
    const replay = startDrive(road, { conditions }).driveRoute({ toOffsetM: 1700, speedKmh: 50 });
    replay.sendEvent({ type: 'incidents_received', incidents: [{ ...incident, ...fields }] });
    return replay;
  }

  test('come once, 800 m ahead, with a banner that counts down', () => {
    const replay = startDrive(route).driveRoute({ toOffsetM: 1200, speedKmh: 50 });
    expect(replay.view.status.incidentWarning).toBeUndefined();
    replay.driveRoute({ toOffsetM: 1710, speedKmh: 50 });
    expect(replay.view.status.incidentWarning.distanceM).toBeCloseTo(300, 0);
    replay.driveRoute({ toOffsetM: 3000, speedKmh: 50 });
    expect(getWarningTexts(replay)).toEqual(['Roadworks in 800 meters']);
  });

  test.each([
    ['on an edge of the route', {}],
    ['matched on another map', { edge: { datasetId: 'newer', id: 9999 } }],
  ])('come at once for a nearer incident %s', (_name, fields) => {
    const replay = receiveIncident(fields);
    expect(getWarningTexts(replay)).toEqual(['Roadworks in 300 meters']);
    expect(replay.view.route.incidentIds).toEqual([incident.id]);
  });

  test.each([
    ['on a bridge above', { edge: { datasetId: 'synthetic', id: 9999 } }],
    ['on the opposite carriageway', { edge: undefined, heading: 270 }],
    ['on a parallel street', { edge: undefined, ...movePoint(getPoint(road, 2010), 0, 35) }],
    ['behind the car', createIncident(road, 1650)],
    ['that is hidden', { status: 'hidden' }],
    ['of a type that is turned off', { type: 'police' }, { warnTypes: ['construction'] }],
    ['that expired while offline', { expiresAt: '2026-06-15T10:01:00Z' }, { isOnline: false }],
  ])('do not come for an incident %s', (_name, fields, conditions = {}) => {
    const replay = receiveIncident(fields, conditions).driveRoute({
      toOffsetM: 2100,
      speedKmh: 50,
    });
    expect(getWarningTexts(replay)).toEqual([]);
    expect(replay.view.status.passedIncident).toBeUndefined();
  });

  test('end when the incident does', () => {
    const replay = receiveIncident({});
    replay.sendEvent({
      type: 'incidents_received',
      incidents: [{ ...incident, status: 'expired' }],
    });
    expect(replay.view.status.incidentWarning).toBeUndefined();
  });

  test('are not repeated on a new route', () => {
    const replay = receiveIncident({});
    const newRoute = createRouteFromVehicle(replay, { incidents: [{ ...incident, offsetM: 310 }] });
    replay.sendEvent({ type: 'trip_changed', trip: replay.view.trip, route: newRoute });
    replay.driveRoute({ fromOffsetM: 0, toOffsetM: 100, speedKmh: 50 });
    expect(getAnnouncements(replay, 'incident')).toHaveLength(1);
    expect(replay.view.status.incidentWarning.distanceM).toBeCloseTo(210, 0);
  });

  test('are followed by "Still there?" for 20 s', () => {
    const replay = startDrive(route).driveRoute({ toOffsetM: 2030, speedKmh: 50 });
    expect(replay.view.status).toMatchObject({
      passedIncident: incident,
      incidentWarning: undefined,
    });
    replay.driveRoute({ toOffsetM: 2320, speedKmh: 50 });
    expect(replay.view.status.passedIncident).toBeUndefined();
  });
});
