import { movePoint } from '@virage/geo';
import { describe, expect, test } from 'vitest';

import { GuidanceReplay } from '../../../../dev/drive-simulator/guidance-replay.ts';
import { createDriveSnapshot } from '../index.ts';
import { createSyntheticRoute, driveStraight, getPoint, startDrive } from './fixtures.ts';

const ROUTE = createSyntheticRoute([
  { distanceM: 1000 },
  { maneuver: 'waypoint', arrivalSide: 'right', distanceM: 20_000 },
  { maneuver: 'left', distanceM: 500 },
]);
const STOP = { ...movePoint(getPoint(ROUTE, 1000), 180, 60), name: 'Fuel' };

function approachStop(toOffsetM, conditions) {
  return startDrive(ROUTE, { trip: { stops: [STOP] }, conditions }).driveRoute({
    toOffsetM,
    speedKmh: 45,
  });
}

test('a stop is reached by standing at it, without passing its point on the road', () => {
  const replay = approachStop(920);
  replay.effects = [];
  driveStraight(replay, { headingDeg: 180, durationS: 24, speedKmh: 9 });
  driveStraight(replay, { headingDeg: 90, durationS: 32, speedKmh: 9 });
  driveStraight(replay, { headingDeg: 90, durationS: 300, speedKmh: 0 });
  expect(replay.getTranscript()).toEqual(['You have reached your stop']);

  driveStraight(replay, { headingDeg: 90, durationS: 40, speedKmh: 9 });
  driveStraight(replay, { headingDeg: 1, durationS: 24, speedKmh: 9 });
  driveStraight(replay, { headingDeg: 90, durationS: 12 });
  expect(replay.view).toMatchObject({ phase: 'guiding', trip: { stops: [] } });
  expect(replay.getEffects('request_route')).toEqual([]);
});

test('a red light just before a stop does not reach it', () => {
  const replay = approachStop(950).driveRoute({
    toOffsetM: 960,
    speedKmh: 10,
    standstillDurationS: 60,
  });
  expect(replay.view.trip.stops).toEqual([STOP]);
});

test('a stop that was passed while the app was not running is not returned to', () => {
  const snapshot = createDriveSnapshot(approachStop(500).state);
  const replay = new GuidanceReplay();
  replay.timeMs = snapshot.savedAtMs + 1_800_000;
  replay.sendEvent({ type: 'drive_resumed', snapshot, route: ROUTE });
  replay.driveRoute({ fromOffsetM: 20_700, toOffsetM: 20_950, speedKmh: 50 });
  expect(replay.view.trip.stops).toEqual([]);
  expect(replay.getTranscript()).toEqual(['In 300 meters, turn left', 'Turn left']);
});

test('a stop that is bypassed offline is dropped where the car rejoins the route', () => {
  const replay = approachStop(500, { isOnline: false });
  replay.effects = [];
  driveStraight(replay, { headingDeg: 45, durationS: 40 });
  driveStraight(replay, { headingDeg: 135, durationS: 40 });
  driveStraight(replay, { headingDeg: 90, durationS: 5 });
  expect(replay.view).toMatchObject({ phase: 'guiding', trip: { stops: [] } });
  expect(replay.getTranscript().join()).not.toMatch(/stop/);
});

test('standing at the pin of a destination that lies 70 m from the road is an arrival', () => {
  const route = createSyntheticRoute([{ distanceM: 1000 }]);
  const replay = startDrive({ ...route, destination: movePoint(route.destination, 180, 70) });
  replay.driveRoute({ toOffsetM: 850, speedKmh: 45 });
  driveStraight(replay, { headingDeg: 180, durationS: 28, speedKmh: 9 });
  driveStraight(replay, { headingDeg: 90, durationS: 56, speedKmh: 9 });
  expect(replay.view.phase).toBe('guiding');
  driveStraight(replay, { headingDeg: 90, durationS: 2, speedKmh: 0 });
  expect(replay.getTranscript().at(-1)).toBe('You have arrived');
});

describe('a turn 10 m after a stop', () => {
  const route = createSyntheticRoute([
    { distanceM: 1000 },
    { maneuver: 'waypoint', arrivalSide: 'right', distanceM: 10 },
    { maneuver: 'left', road: { name: 'Mill Lane' }, distanceM: 500 },
  ]);
  const startStopDrive = () => startDrive(route, { trip: { stops: [STOP] } });

  test('is chained to the prompts for the stop, and shown with it', () => {
    const replay = startStopDrive().driveRoute({ toOffsetM: 990, speedKmh: 45 });
    expect(replay.view.progress.followingStep).toBe(route.steps[2]);
    expect(replay.driveRoute({ toOffsetM: 1020, speedKmh: 45 }).getTranscript().slice(1)).toEqual([
      'In 300 meters, your stop is on your right, then turn left',
      'Your stop is on your right. Then turn left',
    ]);
  });

  test.each([980, 1002])('is announced as the car moves off after parking at %i m', (toOffsetM) => {
    const replay = startStopDrive().driveRoute({ toOffsetM, standstillDurationS: 300 });
    replay.effects = [];
    replay.driveRoute({ toOffsetM: toOffsetM + 3, speedKmh: 10 });
    expect(replay.getTranscript()).toEqual([expect.stringMatching(/^Turn left/)]);
    expect(replay.driveRoute({ toOffsetM: 1100, speedKmh: 10 }).getTranscript()).toHaveLength(1);
  });
});

test('a turn that is chained to a stop is repeated only once the car has left the stop', () => {
  const route = createSyntheticRoute([
    { distanceM: 1000 },
    { maneuver: 'waypoint', arrivalSide: 'right', distanceM: 45 },
    { maneuver: 'left', distanceM: 500 },
  ]);
  const replay = startDrive(route, { trip: { stops: [STOP] } });
  replay.driveRoute({ toOffsetM: 1010, speedKmh: 20 });
  expect(replay.getTranscript().at(-1)).toBe('Your stop is on your right. Then turn left');
  replay.driveRoute({ toOffsetM: 1020, speedKmh: 20 });
  expect(replay.getTranscript().at(-1)).toBe('Turn left');
});

describe('a stop 10 m after a turn', () => {
  const route = createSyntheticRoute([
    { distanceM: 1000 },
    { maneuver: 'right', distanceM: 10 },
    { maneuver: 'waypoint', arrivalSide: 'left', distanceM: 500 },
  ]);
  const approachTurn = (options) =>
    startDrive(route, { trip: { stops: [STOP] } }).driveRoute({
      toOffsetM: 995,
      speedKmh: 30,
      ...options,
    });

  test('is announced after the turn, without its side a second time', () => {
    const replay = approachTurn();
    expect(replay.getTranscript().at(-1)).toBe('Turn right, then your stop is on your left');
    replay.driveRoute({ toOffsetM: 1010, speedKmh: 30 });
    expect(replay.getTranscript().at(-1)).toBe('You have reached your stop');
  });

  test('is reached by parking before the turn', () => {
    expect(approachTurn({ standstillDurationS: 5 }).view.trip.stops).toEqual([]);
  });
});
