import { expect, test } from 'vitest';

import { GuidanceReplay } from '../../../../dev/drive-simulator/guidance-replay.ts';
import {
  createIncident,
  createRange,
  createSyntheticRoute,
  createZone,
  driveStraight,
  getPoint,
} from './fixtures.ts';

const ROAD = createSyntheticRoute([{ distanceM: 3000 }], {
  speedLimits: [{ ...createRange(0, 3000), speedLimitKmh: 70, source: 'posted' }],
  dangerZones: [createZone(500)],
});

function startMoving({ speedKmh = 72, isFreeDriveAllowed = true } = {}) {
  const replay = new GuidanceReplay();
  replay.sendEvent({ type: 'conditions_changed', conditions: { isFreeDriveAllowed } });
  driveStraight(replay, { from: getPoint(ROAD, 0), headingDeg: 90, durationS: 1, speedKmh });
  replay.sendEvent({ type: 'road_ahead_received', roadAhead: ROAD });
  return replay;
}

test.each([{ speedKmh: 6 }, { isFreeDriveAllowed: false }])('does not start with %j', (options) => {
  const replay = startMoving(options);
  expect(replay.view).toMatchObject({ isFreeDriving: false, status: undefined });
  expect(replay.effects).toEqual([]);
});

test('shows the limit, and warns of zones and live incidents on the road ahead', () => {
  const replay = startMoving();
  expect(replay.view.status).toMatchObject({ speedLimitKmh: 70, vehicle: { speedKmh: 72 } });
  replay.sendEvent({ type: 'incidents_received', incidents: [createIncident(ROAD, 1500)] });
  driveStraight(replay, { headingDeg: 90, durationS: 50, speedKmh: 72 });
  expect(replay.getTranscript()).toEqual([
    'Slow down. School zone. Speed limit 40',
    'Roadworks in 800 meters',
  ]);
  expect(replay.getEffects('request_road_ahead')).toHaveLength(1);
});

test('asks for more road before the known road ends', () => {
  const replay = startMoving();
  driveStraight(replay, { headingDeg: 90, durationS: 92, speedKmh: 72 });
  expect(replay.getEffects('request_road_ahead')).toHaveLength(2);
});

test('drops the limit and asks again when the car turns off', () => {
  const replay = startMoving();
  driveStraight(replay, { headingDeg: 180, durationS: 5 });
  expect(replay.view.status.speedLimitKmh).toBeUndefined();
  expect(replay.getEffects('request_road_ahead').at(-1).request.heading).toBe(180);
});

test('lasts through a red light, and ends once the car is parked', () => {
  const replay = startMoving();
  replay.sendFix({ ...getPoint(ROAD, 30), speedKmh: 0 });
  replay.advanceTime(90);
  expect(replay.view.isFreeDriving).toBe(true);
  replay.advanceTime(40);
  expect(replay.view.isFreeDriving).toBe(false);
});
