import { movePoint } from '@virage/geo';
import { describe, expect, test } from 'vitest';

import { GuidanceReplay } from '../../../../dev/drive-simulator/guidance-replay.ts';
import {
  ARRIVAL_TEXT,
  createRouteFromVehicle,
  createSyntheticRoute,
  displaceFixes,
  driveStraight,
  EXIT_TEXT,
  getPoint,
  missFirstTurn,
  MOTORWAY_ROUTE,
  startDrive,
  TOWN_ROUTE,
} from './fixtures.ts';

function driveBesideRoute({ distanceM = 60, durationS = 30, speedKmh = 30, accuracyM = 5 }) {
  const replay = startDrive().driveRoute({ toOffsetM: 200, speedKmh: 30 });
  // The first displaced fix is at time 0, and the last one at `durationS`.
  const toOffsetM = 200 + ((durationS + 0.5) * speedKmh) / 3.6;
  return replay.driveRoute({ toOffsetM, speedKmh }, displaceFixes(0, distanceM, { accuracyM }));
}

function getRequestTimesS(replay) {
  const requests = replay.getEffects('request_route');
  return requests.map(({ timeMs }) => (timeMs - requests[0].timeMs) / 1000);
}

describe('off-route detection', () => {
  test.each([
    ['60 m for 6 s at 30 km/h', { durationS: 6 }, 'rerouting'],
    ['60 m for 5 s', { durationS: 5 }, 'guiding'],
    ['41 m', { distanceM: 41 }, 'rerouting'],
    [
      '41 m for 6 s with an accuracy of 20 m',
      { distanceM: 41, durationS: 6, accuracyM: 20 },
      'rerouting',
    ],
    ['39 m', { distanceM: 39 }, 'guiding'],
    ['60 m at 11 km/h', { speedKmh: 11 }, 'rerouting'],
    ['60 m at 9 km/h', { speedKmh: 9 }, 'guiding'],
    ['100 m with an accuracy of 50 m', { distanceM: 100, accuracyM: 50 }, 'rerouting'],
    ['100 m with an accuracy of 51 m', { distanceM: 100, accuracyM: 51 }, 'guiding'],
  ])('%s', (_name, deviation, expectedPhase) => {
    expect(driveBesideRoute(deviation).view.phase).toBe(expectedPhase);
  });

  test('an accuracy above 50 m is a weak signal, and prompts continue with the road name', () => {
    const replay = startDrive();
    replay.driveRoute({ toOffsetM: 950, speedKmh: 50 }, displaceFixes(0, 60, { accuracyM: 80 }));
    expect(replay.view.status.signal).toBe('weak');
    expect(replay.getTranscript().at(-1)).toBe('Turn right onto Second Street');
  });

  test('a position that drifts 46 m aside and back, against the heading, does not count', () => {
    const replay = startDrive();
    replay.driveRoute({ toOffsetM: 300, speedKmh: 36 }, (fix) =>
      displaceFixes(0, 46 * Math.sin((Math.PI * replay.offsetM) / 300), { accuracyM: 15 })(fix),
    );
    expect(replay.getEffects('request_route')).toEqual([]);
  });

  test('fixes that return gradually within 5 s do not count, although the filter trails them', () => {
    const replay = startDrive().driveRoute({ toOffsetM: 200, speedKmh: 36 });
    const distancesM = [55, 55, 45, 38];
    replay.driveRoute({ toOffsetM: 500, speedKmh: 36 }, (fix) =>
      displaceFixes(0, distancesM.shift() ?? 30, { accuracyM: 22 })(fix),
    );
    expect(replay.getEffects('request_route')).toEqual([]);
    expect(replay.view.progress.offsetM).toBeCloseTo(500, -1);
  });

  test('fixes that return to 35 m from the route after 5 s at 110 km/h do not count', () => {
    const replay = startDrive(MOTORWAY_ROUTE).driveRoute({ toOffsetM: 1000, speedKmh: 110 });
    replay.driveRoute({ toOffsetM: 1150, speedKmh: 110 }, displaceFixes(0, 45));
    replay.driveRoute({ toOffsetM: 1500, speedKmh: 110 }, displaceFixes(0, 35));
    expect(replay.getEffects('request_route')).toEqual([]);
    expect(replay.view.progress.offsetM).toBeCloseTo(1500, -1);
  });

  test('fixes that return after 5 s at 110 km/h are on the route at once', () => {
    const replay = startDrive(MOTORWAY_ROUTE).driveRoute({ toOffsetM: 4700, speedKmh: 110 });
    replay.effects = [];
    replay.driveRoute({ toOffsetM: 4850, speedKmh: 110 }, displaceFixes(0, 55));
    replay.driveRoute({ toOffsetM: 4880, speedKmh: 110 });
    expect(replay.getTranscript()).toEqual([EXIT_TEXT]);
  });

  test("setting the phone's clock back by an hour delays no reroute", () => {
    const replay = startDrive();
    replay.timeMs -= 3_600_000;
    expect(missFirstTurn(replay).getEffects('request_route')).toHaveLength(1);
  });

  test('driving backwards along the route reroutes', () => {
    const replay = startDrive().driveRoute({ toOffsetM: 600, speedKmh: 50 });
    driveStraight(replay, { headingDeg: 270, durationS: 10, speedKmh: 30 });
    expect(replay.getEffects('request_route')[0].request.origin.heading).toBe(270);
  });

  test('a shortcut that soon rejoins the route needs no request', () => {
    const replay = startDrive().driveRoute({ toOffsetM: 900, speedKmh: 50 });
    driveStraight(replay, { headingDeg: 135, durationS: 10 });
    replay.driveRoute({ fromOffsetM: 1100, toOffsetM: 1200, speedKmh: 50 });
    expect(replay.view.progress.offsetM).toBeCloseTo(1200, -1);
    expect(replay.getEffects('request_route')).toEqual([]);
  });
});

describe('after a missed turn', () => {
  test('the request has the heading, the distance of 5 s, the avoid options and the entrance', () => {
    const target = { ...TOWN_ROUTE.destination, placeId: 'w1', entranceId: 'n2' };
    const trip = { avoidTolls: true, destination: { ...target, name: 'Home' } };
    const replay = missFirstTurn(startDrive(TOWN_ROUTE, { trip }));
    const [{ request }] = replay.getEffects('request_route');
    expect(request).toMatchObject({
      origin: { heading: 90 },
      avoidTolls: true,
      purpose: 'reroute',
      reactionDistanceM: 69,
    });
    expect(request.destination).toEqual(target);
    expect(replay.getTranscript().slice(-2)).toEqual(['Turn right', 'Rerouting']);
  });

  test('the new route guides from where the car is when it arrives', () => {
    const replay = missFirstTurn(startDrive());
    const [{ routeRevision }] = replay.getEffects('request_route');
    const route = createRouteFromVehicle(replay);
    driveStraight(replay, { headingDeg: 90, durationS: 9 });
    replay.sendEvent({ type: 'reroute_succeeded', routeRevision, route });
    expect(replay.view).toMatchObject({ phase: 'guiding', route });
    expect(replay.view.progress.offsetM).toBeCloseTo(125, 0);
    replay.driveRoute({ fromOffsetM: 125, speedKmh: 50 });
    expect(replay.getTranscript().at(-1)).toBe(ARRIVAL_TEXT);
  });

  test('a response after End is ignored, also by the next drive', () => {
    const replay = missFirstTurn(startDrive());
    const [{ routeRevision }] = replay.getEffects('request_route');
    const response = {
      type: 'reroute_succeeded',
      routeRevision,
      route: createRouteFromVehicle(replay),
    };
    replay.sendEvent({ type: 'drive_ended' });
    replay.sendEvent(response);
    expect(replay.view.route).toBeUndefined();
    replay.startDrive(TOWN_ROUTE).sendEvent(response);
    expect(replay.view.route).toBe(TOWN_ROUTE);
  });

  test('a response after a newer one is ignored', () => {
    const replay = missFirstTurn(startDrive());
    const olderRoute = createRouteFromVehicle(replay, { id: 'older' });
    driveStraight(replay, { headingDeg: 90, durationS: 10 });
    const newerRoute = createRouteFromVehicle(replay, { id: 'newer' });
    const [older, newer] = replay.getEffects('request_route');
    replay.sendEvent({
      type: 'reroute_succeeded',
      routeRevision: newer.routeRevision,
      route: newerRoute,
    });
    replay.sendEvent({
      type: 'reroute_succeeded',
      routeRevision: older.routeRevision,
      route: olderRoute,
    });
    expect(replay.view.route.id).toBe('newer');
  });

  test('an unanswered request is repeated every 10 s, and counts as failed', () => {
    const replay = missFirstTurn(startDrive());
    expect(replay.state.drive.hasRerouteFailed).toBe(false);
    driveStraight(replay, { headingDeg: 90, durationS: 25 });
    expect(getRequestTimesS(replay)).toEqual([0, 10, 20]);
    expect(replay.state.drive.hasRerouteFailed).toBe(true);
    expect(replay.view.route).toBe(TOWN_ROUTE);
  });

  test("a refusal's retry time is respected", () => {
    const replay = missFirstTurn(startDrive());
    const [{ routeRevision }] = replay.getEffects('request_route');
    replay.sendEvent({ type: 'reroute_failed', routeRevision, retryAfterS: 18 });
    driveStraight(replay, { headingDeg: 90, durationS: 25 });
    expect(getRequestTimesS(replay)).toEqual([0, 18]);
  });
});

describe('offline', () => {
  const startOfflineDrive = () => startDrive(TOWN_ROUTE, { conditions: { isOnline: false } });

  test('the stored route guides to arrival with no request', () => {
    const replay = startOfflineDrive().driveRoute({ speedKmh: 50 });
    expect(replay.getTranscript()).toEqual(
      startDrive().driveRoute({ speedKmh: 50 }).getTranscript(),
    );
    expect(replay.effects.filter(({ type }) => type !== 'speak')).toEqual([]);
  });

  test('the way back is shown, and reconnection reroutes', () => {
    const replay = missFirstTurn(startOfflineDrive());
    expect(replay.getTranscript().at(-1)).toBe('You have left the route');
    expect(replay.view.progress.pathToRoute.distanceM).toBeCloseTo(125, 0);
    expect(replay.view.progress.pathToRoute.bearingDeg).toBeCloseTo(270, 0);
    expect(replay.getEffects('request_route')).toEqual([]);

    replay.sendEvent({ type: 'conditions_changed', conditions: { isOnline: true } });
    expect(replay.getEffects('request_route')).toHaveLength(1);
  });

  test.each([
    ['further on', 1700, /turn left/],
    ['before the missed turn', 700, /turn right/],
  ])('guidance resumes where the driver rejoins %s', (_name, offsetM, expectedPrompt) => {
    const replay = missFirstTurn(startOfflineDrive());
    replay.timeMs += 60_000;
    replay.driveRoute({ fromOffsetM: offsetM, toOffsetM: offsetM + 50, speedKmh: 50 });
    expect(replay.view.phase).toBe('guiding');
    expect(replay.view.progress.pathToRoute).toBeUndefined();
    expect(replay.getTranscript().at(-1)).toMatch(expectedPrompt);
  });

  test('on a 30 km detour, the way back leads to the nearest part of the route', () => {
    const route = createSyntheticRoute([{ distanceM: 40_000 }]);
    const replay = startDrive(route, { conditions: { isOnline: false } });
    replay.driveRoute({ toOffsetM: 30_000, speedKmh: 110 }, displaceFixes(0, 500));
    expect(replay.view.progress.pathToRoute.distanceM).toBeCloseTo(500, -1);
    expect(replay.view.progress.pathToRoute.bearingDeg).toBeCloseTo(180, -1);
  });

  test('crossing the route is not rejoining it', () => {
    const replay = missFirstTurn(startOfflineDrive());
    replay.timeMs += 60_000;
    const from = displaceFixes(90, 100)(getPoint(TOWN_ROUTE, 1500));
    driveStraight(replay, { from, headingDeg: 270, durationS: 40, speedKmh: 20 });
    expect(replay.view.progress.offsetM).toBeCloseTo(1000, -1);
  });
});

test('a car that starts 100 m from the road is led to the route before its first turn', () => {
  const route = createSyntheticRoute([{ distanceM: 60 }, { maneuver: 'left', distanceM: 900 }]);
  const replay = new GuidanceReplay();
  replay.sendFix({ ...movePoint(getPoint(route, 0), 180, 100), accuracyM: 5, speedKmh: 0 });
  replay.sendEvent({
    type: 'drive_started',
    trip: startDrive(route).view.trip,
    route,
    alternatives: [],
  });
  expect(replay.getTranscript()).toEqual(['Proceed to the route']);
  expect(replay.view.progress.pathToRoute.distanceM).toBeCloseTo(100, 0);

  driveStraight(replay, { headingDeg: 1, durationS: 40, speedKmh: 9 });
  expect(replay.getTranscript()).toEqual(['Proceed to the route', 'Turn left']);
  expect(replay.view.progress.pathToRoute).toBeUndefined();
});

test('a car that stands across the route is pointed along it', () => {
  const replay = missFirstTurn(startDrive(TOWN_ROUTE, { conditions: { isOnline: false } }));
  replay.advanceTime(30);
  replay.sendFix({ ...getPoint(TOWN_ROUTE, 1200), headingDeg: 270, speedKmh: 5, accuracyM: 5 });
  expect(replay.view.progress.pathToRoute.bearingDeg).toBeCloseTo(180, 0);
});
