import { movePoint } from '@virage/geo';
import { describe, expect, test } from 'vitest';

import {
  ARRIVAL_TEXT,
  createRouteFromVehicle,
  createSyntheticRoute,
  driveStraight,
  getPoint,
  missFirstTurn,
  startDrive,
  TOWN_LEGS,
  TOWN_ROUTE,
} from './fixtures.ts';

describe('arrival', () => {
  test('comes 30 m before the end, with a summary of the trip', () => {
    const replay = startDrive().driveRoute({ toOffsetM: 2560, speedKmh: 36 });
    expect(replay.view.phase).toBe('guiding');
    replay.driveRoute({ toOffsetM: 2571, speedKmh: 40 });
    expect(replay.view.phase).toBe('arrived');
    expect(replay.view.tripSummary).toMatchObject({
      completed: true,
      distanceM: 2571,
      durationS: 258,
    });
  });

  test('and its side are announced once, after the turn, for a destination 8 m past it', () => {
    const route = createSyntheticRoute([{ distanceM: 500 }, { maneuver: 'right', distanceM: 8 }]);
    const replay = startDrive(route).driveRoute({ speedKmh: 30 });
    driveStraight(replay, { headingDeg: 180, durationS: 30 });
    expect(replay.getTranscript().slice(-2)).toEqual([
      'Turn right, then your destination is on your right',
      'You have arrived',
    ]);
    expect(replay.getEffects('request_route')).toEqual([]);
  });

  test('round two close corners names its side with the last turn, and not before the first', () => {
    const route = createSyntheticRoute([
      { distanceM: 500 },
      { maneuver: 'right', distanceM: 20 },
      { maneuver: 'right', distanceM: 30 },
    ]);
    expect(startDrive(route).driveRoute({ speedKmh: 20 }).getTranscript().slice(-3)).toEqual([
      'Turn right, then turn right again',
      'Turn right, then your destination is on your right',
      'You have arrived',
    ]);
  });

  test('110 m after the last turn has an advance prompt with its side', () => {
    const legs = [{ distanceM: 500 }, { maneuver: 'right', distanceM: 110 }];
    const replay = startDrive(createSyntheticRoute(legs, { speedKmh: 30 }));
    expect(replay.driveRoute({ speedKmh: 30 }).getTranscript().slice(-3)).toEqual([
      'Turn right',
      'In 100 meters, your destination is on your right',
      ARRIVAL_TEXT,
    ]);
  });

  test('is at the road for a pin 70 m from it, and then points at the pin', () => {
    const destination = movePoint(TOWN_ROUTE.destination, 180, 70);
    const replay = startDrive({ ...TOWN_ROUTE, destination }).driveRoute({ speedKmh: 50 });
    expect(replay.getTranscript().filter((text) => text === ARRIVAL_TEXT)).toHaveLength(1);
    expect(replay.view.progress.pathToDestination.distanceM).toBeCloseTo(70, 0);
    expect(replay.view.progress.pathToDestination.bearingDeg).toBeCloseTo(180, 0);
  });

  test('does not come on an overpass above the destination', () => {
    const route = createSyntheticRoute([
      { distanceM: 500 },
      { maneuver: 'right', distanceM: 100 },
      { maneuver: 'right', distanceM: 100 },
      { maneuver: 'right', distanceM: 100 },
    ]);
    const replay = startDrive(route).driveRoute({ toOffsetM: 700, speedKmh: 30 });
    expect(replay.view.phase).toBe('guiding');
    expect(replay.driveRoute({ speedKmh: 30 }).view.phase).toBe('arrived');
  });

  test('does not come on the far carriageway, however near the U-turn is', () => {
    const route = createSyntheticRoute([
      { distanceM: 500 },
      { maneuver: 'uturn', distanceM: 15 },
      { turnAngleDeg: -90, distanceM: 30 },
    ]);
    const replay = startDrive(route).driveRoute({ toOffsetM: 495, speedKmh: 30 });
    expect(replay.view.phase).toBe('guiding');
    expect(replay.driveRoute({ speedKmh: 15 }).view.phase).toBe('arrived');
  });

  test('names the entrance and its side', () => {
    const route = createSyntheticRoute(TOWN_LEGS, {
      entrance: { id: 'n1', lat: 0, lng: 0, label: '2' },
    });
    route.steps.at(-1).arrivalSide = 'left';
    expect(startDrive(route).driveRoute({ speedKmh: 30 }).getTranscript().slice(-2)).toEqual([
      'In 200 meters, entrance 2 is on your left',
      'You have arrived. Entrance 2 is on your left',
    ]);
  });

  test('comes, without a side, when an offline driver stops there after another way', () => {
    const replay = missFirstTurn(startDrive(TOWN_ROUTE, { conditions: { isOnline: false } }));
    replay.timeMs += 120_000;
    replay.sendFix({ ...TOWN_ROUTE.destination, speedKmh: 0 });
    expect(replay.getTranscript().at(-1)).toBe('You have arrived');
  });

  test('End before arrival records an abandoned trip', () => {
    const replay = startDrive().driveRoute({ toOffsetM: 500, speedKmh: 36 });
    replay.sendEvent({ type: 'drive_ended' });
    expect(replay.view.phase).toBeUndefined();
    expect(replay.view.tripSummary).toMatchObject({ completed: false, distanceM: 500 });
  });

  test('a trip started from a cached position is recorded from its first fix', () => {
    const replay = startDrive();
    const { trip, route } = replay.view;
    replay.sendEvent({ type: 'drive_ended' });
    replay.timeMs += 3_600_000;
    const lateTrip = { ...trip, startedAtMs: replay.timeMs };
    replay.sendEvent({ type: 'drive_started', trip: lateTrip, route, alternatives: [] });

    const origin = movePoint(trip.origin, 0, 40_000);
    replay.sendFix({ ...origin, speedKmh: 0, accuracyM: 5 });
    driveStraight(replay, { headingDeg: 0, durationS: 20, speedKmh: 36, from: origin });
    replay.sendEvent({ type: 'drive_ended' });
    expect(replay.view.tripSummary).toMatchObject({ origin, distanceM: 200 });
  });
});

describe('stops', () => {
  const route = createSyntheticRoute([
    { distanceM: 600 },
    { maneuver: 'waypoint', arrivalSide: 'right', distanceM: 600 },
    { maneuver: 'waypoint', arrivalSide: 'ahead', distanceM: 600 },
  ]);
  const stops = [600, 1200].map((offsetM) => ({
    ...getPoint(route, offsetM),
    name: `Stop ${offsetM}`,
  }));

  test('are announced in order', () => {
    const replay = startDrive(route, { trip: { stops } }).driveRoute({ speedKmh: 45 });
    expect(replay.getTranscript().filter((text) => /stop|arrived/i.test(text))).toEqual([
      'In 600 meters, your stop is on your right',
      'Your stop is on your right',
      'In 300 meters, you will reach your stop',
      'You have reached your stop',
      ARRIVAL_TEXT,
    ]);
  });

  test('that are not yet reached are kept by a reroute', () => {
    const replay = startDrive(route, { trip: { stops } }).driveRoute({
      toOffsetM: 800,
      speedKmh: 45,
    });
    driveStraight(replay, { headingDeg: 10, durationS: 10 });
    const [{ request }] = replay.getEffects('request_route');
    expect(request.waypoints).toEqual([getPoint(route, 1200)]);
  });
});

describe('parking', () => {
  function startLoop() {
    const replay = startDrive().driveRoute({ speedKmh: 50 });
    const legs = [100, 200, 200, 200, 100].map((distanceM) => ({ maneuver: 'right', distanceM }));
    const route = createSyntheticRoute(legs, {
      kind: 'parking_loop',
      origin: TOWN_ROUTE.destination,
      firstEdgeId: 500,
    });
    replay.effects = [];
    replay.offsetM = 0;
    replay.sendEvent({ type: 'trip_changed', trip: replay.view.trip, route });
    return replay;
  }

  test('is available within 500 m of the destination, and after arrival', () => {
    const replay = startDrive().driveRoute({ toOffsetM: 2090, speedKmh: 50 });
    expect(replay.view.progress.isParkingAvailable).toBe(false);
    expect(
      replay.driveRoute({ toOffsetM: 2110, speedKmh: 50 }).view.progress.isParkingAvailable,
    ).toBe(true);
    expect(replay.driveRoute({ speedKmh: 50 }).view.progress.isParkingAvailable).toBe(true);
  });

  test('arrival at a car park points at the destination', () => {
    const replay = startDrive().driveRoute({ toOffsetM: 2100, speedKmh: 50 });
    const route = createRouteFromVehicle(replay);
    const parkingTarget = { ...route.destination, name: 'Car park', placeId: 'w1' };
    replay.sendEvent({ type: 'trip_changed', trip: { ...replay.view.trip, parkingTarget }, route });
    replay.driveRoute({ fromOffsetM: 0, speedKmh: 30 });
    expect(replay.getTranscript().at(-1)).toBe('The parking is on your right');
    expect(replay.view.progress.pathToDestination.distanceM).toBeCloseTo(500, -1);
  });

  test('a loop is neither ended at the destination nor refreshed', () => {
    const replay = startLoop().driveRoute({ toOffsetM: 700, speedKmh: 12 });
    expect(replay.view.phase).toBe('guiding');
    expect(replay.getEffects('request_refresh')).toEqual([]);
    replay.driveRoute({ speedKmh: 12 });
    expect(replay.getTranscript().at(0)).toBe('Looking for another spot nearby');
    expect(replay.getTranscript().at(-1)).toBe('You have completed the parking loop');
  });

  test('leaving a loop requests one through other streets, and then a route to the destination', () => {
    const replay = startLoop().driveRoute({ toOffsetM: 100, speedKmh: 30 });
    driveStraight(replay, { headingDeg: 90, durationS: 10 });
    const [{ request, routeRevision }] = replay.getEffects('request_parking_loop');
    expect(request.visitedEdgeIds).toEqual(replay.view.route.edges.ids);

    replay.sendEvent({ type: 'reroute_failed', routeRevision });
    driveStraight(replay, { headingDeg: 90, durationS: 10 });
    expect(replay.getEffects('request_route')).toHaveLength(1);
  });

  test('a loop that starts in the yard of the destination does not end there', () => {
    const destination = movePoint(TOWN_ROUTE.destination, 0, 70);
    const replay = startLoop();
    const { trip, route } = replay.view;
    replay.sendEvent({ type: 'trip_changed', trip, route: { ...route, destination } });
    replay.sendFix({ ...destination, speedKmh: 0, accuracyM: 5 });
    expect(replay.view.phase).toBe('guiding');
  });

  test('End during a loop leaves the trip completed', () => {
    const replay = startLoop().driveRoute({ toOffsetM: 300, speedKmh: 30 });
    replay.sendEvent({ type: 'drive_ended' });
    expect(replay.view.tripSummary.completed).toBe(true);
  });
});
