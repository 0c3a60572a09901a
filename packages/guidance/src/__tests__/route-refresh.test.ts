import { routeRefreshRequestSchema } from '@virage/contracts';
import { describe, expect, test } from 'vitest';

import {
  createIncident,
  createRouteFromVehicle,
  createSyntheticRoute,
  driveStraight,
  startDrive,
} from './fixtures.ts';

const ROUTE = createSyntheticRoute([{ distanceM: 30_000 }], { speedKmh: 72 });

function driveFor(replay, durationS) {
  const fromOffsetM = replay.view.progress.offsetM;
  return replay.driveRoute({
    fromOffsetM,
    toOffsetM: fromOffsetM + 20 * durationS - 1,
    speedKmh: 72,
  });
}

function answerRefresh(replay, response) {
  const { routeRevision } = replay.getEffects('request_refresh').at(-1);
  replay.sendEvent({ type: 'refresh_succeeded', routeRevision, response });
}

/** Drives until the next refresh, offers a route on edges from `firstEdgeId`, and returns if it is taken. */
function offerRoute(replay, firstEdgeId, savingS, reason = 'faster') {
  const origin = driveFor(replay, 120).view.status.vehicle;
  const route = createSyntheticRoute([{ distanceM: 30_000 }], { origin, firstEdgeId });
  answerRefresh(replay, { replacement: { route, reason, savingS } });
  return replay.view.route === route;
}

test('a refresh is requested every 2 minutes, with the avoid options', () => {
  const replay = startDrive(ROUTE, { trip: { avoidTolls: true, avoidUnpaved: true } });
  const startTimeMs = replay.timeMs;
  const requests = driveFor(replay, 370).getEffects('request_refresh');
  expect(requests.map(({ timeMs }) => (timeMs - startTimeMs) / 1000)).toEqual([120, 240, 360]);
  expect(routeRefreshRequestSchema.parse(requests[0].request)).toMatchObject({
    routeId: ROUTE.id,
    avoidTolls: true,
    avoidUnpaved: true,
    remainingDistanceM: expect.closeTo(27_600, 0),
  });
});

test('new timing changes the remaining time and the colours, and keeps the polyline', () => {
  const replay = driveFor(startDrive(ROUTE), 120);
  const { remainingDurationS } = replay.view.progress;
  const { edgeIndex } = replay.getEffects('request_refresh')[0].request;
  const trafficSegments = [{ fromIdx: 0, toIdx: 1200, level: 'slow' }];
  const durationsS = ROUTE.edges.durationsS.slice(edgeIndex).map((durationS) => 2 * durationS);
  answerRefresh(replay, {
    current: { durationsS, trafficSegments, hasLiveTraffic: true, incidents: [] },
  });
  expect(replay.view.progress.remainingDurationS).toBeCloseTo(2 * remainingDurationS);
  expect(replay.view.route.trafficSegments).toBe(trafficSegments);
  expect(replay.view.route.polyline).toBe(ROUTE.polyline);
});

test.each([
  ['faster', 180, true, ['Faster route found']],
  ['faster', 179, false, []],
  ['closure', 0, true, ['The road ahead is closed. Taking another route']],
  ['map_update', 0, true, []],
])('a replacement for reason %s that saves %i s', (reason, savingS, isTaken, expectedStatuses) => {
  const replay = startDrive(ROUTE);
  expect(offerRoute(replay, 1000, savingS, reason)).toBe(isTaken);
  expect(replay.getTranscript().filter((text) => !text.startsWith('Continue'))).toEqual(
    expectedStatuses,
  );
});

test('a declined alternative is taken only once its saving has grown by 3 minutes', () => {
  const alternative = createSyntheticRoute([{ distanceM: 30_000 }], {
    firstEdgeId: 1000,
    durationS: ROUTE.durationS - 240,
  });
  const replay = startDrive(ROUTE, { alternatives: [alternative] });
  expect(offerRoute(replay, 1000, 419)).toBe(false);
  expect(offerRoute(replay, 1000, 420)).toBe(true);
  expect(offerRoute(startDrive(ROUTE, { alternatives: [alternative] }), 2000, 180)).toBe(true);
});

test('guidance does not return to the route that it has just left', () => {
  const replay = startDrive(ROUTE);
  expect(offerRoute(replay, 1000, 200)).toBe(true);
  expect(offerRoute(replay, 1, 200)).toBe(false);
  expect(offerRoute(driveFor(replay, 480), 1, 200)).toBe(true);
});

test('a faster route is dropped when the car has already passed its turn', () => {
  const replay = driveFor(startDrive(ROUTE), 120);
  const route = createRouteFromVehicle(replay);
  answerRefresh(driveFor(replay, 30), { replacement: { route, reason: 'faster', savingS: 600 } });
  expect(replay.view.route).toBe(ROUTE);
  expect(replay.getTranscript()).not.toContain('Faster route found');
});

describe('a replacement near a turn, at 72 km/h', () => {
  const createTurningRoute = (distanceM, options) =>
    createSyntheticRoute([{ distanceM }, { maneuver: 'right', distanceM: 5000 }], options);

  /** Answers the refresh with `replacement`, and returns what happens within the next 12 s. */
  function getOutcome(replay, replacement) {
    answerRefresh(replay, { replacement: { reason: 'faster', savingS: 600, ...replacement } });
    const isTaken = replay.view.route === replacement.route;
    replay.effects = [];
    return { isTaken, refreshCount: driveFor(replay, 12).getEffects('request_refresh').length };
  }

  test.each([
    ['faster', 110, { isTaken: true, refreshCount: 0 }],
    ['faster', 90, { isTaken: false, refreshCount: 1 }],
    ['closure', 90, { isTaken: true, refreshCount: 0 }],
  ])('for reason %s that turns off in %i m: %j', (reason, distanceM, expectedOutcome) => {
    const replay = driveFor(startDrive(ROUTE), 120);
    const origin = replay.view.status.vehicle;
    const route = createTurningRoute(distanceM, { origin, firstEdgeId: 1000 });
    expect(getOutcome(replay, { route, reason })).toEqual(expectedOutcome);
  });

  test('is requested again when the car has just passed its turn', () => {
    const replay = driveFor(startDrive(ROUTE), 120);
    const route = createTurningRoute(25, { origin: replay.view.status.vehicle, firstEdgeId: 1000 });
    expect(getOutcome(driveFor(replay, 3), { route })).toEqual({ isTaken: false, refreshCount: 1 });
  });

  test('is requested again when the driver is about to make a turn that it omits', () => {
    const replay = driveFor(startDrive(createTurningRoute(2450, { speedKmh: 72 })), 120);
    const route = createRouteFromVehicle(replay);
    expect(getOutcome(replay, { route })).toEqual({ isTaken: false, refreshCount: 1 });
  });
});

describe('a reported closure', () => {
  const createClosure = (offsetM, confirmations = 1) =>
    createIncident(ROUTE, offsetM, { type: 'closed', confirmations });

  /** Delivers `incident` to a car at 600 m, and returns the delays of the refreshes within 60 s. */
  function getRefreshDelaysS(incident, { route = ROUTE, afterDelivery } = {}) {
    const replay = driveFor(startDrive(route), 30);
    replay.sendEvent({ type: 'incidents_received', incidents: [incident] });
    afterDelivery?.(replay);
    const startTimeMs = replay.timeMs;
    const requests = driveFor(replay, 60).getEffects('request_refresh');
    return requests.map(({ timeMs }) => (timeMs - startTimeMs) / 1000);
  }

  test.each([
    [700, 1, [0]],
    [2500, 1, [0]],
    [10_100, 1, [8]],
    [29_100, 1, [27]],
    [300, 1, []],
    [2500, 0, []],
  ])(
    'at %i m with %i confirmations causes refreshes after %j s',
    (offsetM, confirmations, expectedDelaysS) => {
      expect(getRefreshDelaysS(createClosure(offsetM, confirmations))).toEqual(expectedDelaysS);
    },
  );

  test('causes no refresh when it is confirmed again', () => {
    const route = { ...ROUTE, incidents: [createClosure(2500)] };
    expect(getRefreshDelaysS(createClosure(2500, 2), { route })).toEqual([]);
  });

  test('that is matched on another map has the same delay', () => {
    const incident = { ...createClosure(10_100), edge: { datasetId: 'newer', id: 9999 } };
    expect(getRefreshDelaysS(incident)).toEqual([8]);
  });

  test('keeps its refresh when the route is replaced', () => {
    const afterDelivery = (replay) =>
      replay.sendEvent({ type: 'trip_changed', trip: replay.view.trip, route: ROUTE });
    expect(getRefreshDelaysS(createClosure(29_100), { afterDelivery })).toEqual([27]);
  });

  test("keeps its delay when the phone's clock is set back", () => {
    const afterDelivery = (replay) => {
      replay.timeMs -= 3_600_000;
      replay.sendEvent({ type: 'tick' });
    };
    expect(getRefreshDelaysS(createClosure(10_100), { afterDelivery })).toEqual([8]);
  });
});

test('a closure with no way around is announced once, and again after it has been lifted', () => {
  const replay = startDrive(ROUTE);
  const timing = { durationsS: [], trafficSegments: [], hasLiveTraffic: true, incidents: [] };
  const transcripts = [true, true, false, true].map((hasClosureAhead) => {
    replay.effects = [];
    answerRefresh(driveFor(replay, 120), { current: { ...timing, hasClosureAhead } });
    return replay.getTranscript();
  });
  const expectedText = 'The road ahead is closed. No way around was found';
  expect(transcripts).toEqual([[expectedText], [], [], [expectedText]]);
});

test('a new route that starts against the heading is not guided until the car has turned', () => {
  const replay = driveFor(startDrive(ROUTE), 120);
  const createReverseRoute = () => createRouteFromVehicle(replay, { bearingDeg: 270 });
  answerRefresh(replay, { replacement: { route: createReverseRoute(), reason: 'closure' } });
  for (let count = 0; count < 4; count++) {
    driveStraight(replay, { headingDeg: 90, durationS: 10 });
    const { routeRevision } = replay.getEffects('request_route').at(-1);
    replay.sendEvent({ type: 'reroute_succeeded', routeRevision, route: createReverseRoute() });
  }
  driveStraight(replay, { headingDeg: 90, durationS: 10, speedKmh: 0 });
  expect(replay.getTranscript().slice(1)).toEqual([
    'The road ahead is closed. Taking another route',
    'Turn around when possible',
    'Turn around when possible',
  ]);

  driveStraight(replay, { headingDeg: 270, durationS: 15 });
  expect(replay.getTranscript().at(-1)).toMatch(/turn right onto New Street/);
});
