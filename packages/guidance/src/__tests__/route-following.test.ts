import { getDistanceM, movePoint } from '@virage/geo';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createRandom } from '../../../../dev/seeded-random.ts';
import { simulateDrive } from '../../../../dev/drive-simulator/simulate-drive.ts';
import {
  ARRIVAL_TEXT,
  createRange,
  createSyntheticRoute,
  displaceFixes,
  driveStraight,
  getAnnouncements,
  getPoint,
  startDrive,
  TOWN_ROUTE,
} from './fixtures.ts';

const TOWN_TRANSCRIPT = startDrive().driveRoute({ speedKmh: 45 }).getTranscript();

function countArrivals(replay) {
  return replay.getTranscript().filter((text) => text === ARRIVAL_TEXT).length;
}

describe('a route that comes close to itself', () => {
  test('keeps the current leg where the route crosses itself', () => {
    const route = createSyntheticRoute([
      { distanceM: 500 },
      { maneuver: 'left', distanceM: 200 },
      { maneuver: 'left', distanceM: 200 },
      { maneuver: 'left', distanceM: 600 },
    ]);
    const replay = startDrive(route).driveRoute(
      { toOffsetM: 300, speedKmh: 30 },
      displaceFixes(0, 30),
    );
    expect(replay.view.progress.offsetM).toBeCloseTo(300, -1);

    replay.driveRoute({ speedKmh: 30 });
    const announcedSteps = getAnnouncements(replay, 'maneuver').map(
      (effect) => effect.announcement.step,
    );
    expect([...new Set(announcedSteps)]).toEqual(route.steps.slice(1));
  });

  test.each([
    ['with a heading', {}],
    ['without speed or heading', { speedKmh: undefined, headingDeg: undefined }],
  ])('keeps the current carriageway when fixes %s lie on the one 15 m away', (_name, fields) => {
    const route = createSyntheticRoute([
      { distanceM: 600 },
      { maneuver: 'uturn', distanceM: 15 },
      { turnAngleDeg: -90, distanceM: 400 },
    ]);
    const replay = startDrive(route);
    replay.driveRoute({ toOffsetM: 585, speedKmh: 40 }, displaceFixes(0, 15, fields));
    expect(replay.view.phase).toBe('guiding');
    expect(replay.view.progress.offsetM).toBeCloseTo(585, -1);
    expect(replay.view.progress.nextStep.maneuver).toBe('uturn');
    expect(countArrivals(replay.driveRoute({ speedKmh: 40 }))).toBe(1);
  });
});

test.each([
  ['a speed of 0', 0],
  ['no speed', undefined],
])('90 s at a red light with ±25 m of noise and %s changes nothing', (_name, speedKmh) => {
  for (let seed = 1; seed <= 20; seed++) {
    const replay = startDrive().driveRoute({ toOffsetM: 880, speedKmh: 50 });
    replay.driveRoute({ toOffsetM: 890, speedKmh: 6 });
    replay.effects = [];
    const random = createRandom(seed);
    for (let second = 0; second < 90; second++) {
      const northPoint = movePoint(getPoint(TOWN_ROUTE, 890), 0, 50 * random() - 25);
      const point = movePoint(northPoint, 90, 50 * random() - 25);
      replay.sendFix({ ...point, speedKmh, headingDeg: 360 * random(), accuracyM: 25 });
      expect(replay.view.status.vehicle.headingDeg).toBeCloseTo(90, 1);
    }
    expect(replay.effects.filter(({ type }) => type !== 'request_refresh')).toEqual([]);
  }
});

describe('tunnels', () => {
  const createTunnelRoute = (lengthM) =>
    createSyntheticRoute(
      [
        { distanceM: 1100 + lengthM, isMotorway: true },
        { maneuver: 'exit_right', exitNumber: '7', distanceM: 1000 },
      ],
      { tunnels: [createRange(1000, 1000 + lengthM)], speedKmh: 90 },
    );

  test.each([40, 360])(
    'estimates progress for %i s without fixes, and announces the exit',
    (durationS) => {
      const lengthM = durationS * 25;
      const replay = startDrive(createTunnelRoute(lengthM)).driveRoute({
        toOffsetM: 1000,
        speedKmh: 90,
      });
      replay.advanceTime(durationS / 2);
      expect(replay.view.status.signal).toBe('estimated');
      expect(replay.view.progress.offsetM).toBeCloseTo(1000 + lengthM / 2, -1);

      replay.advanceTime(durationS / 2);
      expect(replay.getTranscript().at(-1)).toBe('Take exit 7 on the right');

      replay.driveRoute({ fromOffsetM: 1000 + lengthM, speedKmh: 90 });
      expect(replay.getEffects('request_route')).toEqual([]);
      expect(countArrivals(replay)).toBe(1);
    },
  );

  test('corrects an estimate that ran ahead of the car', () => {
    const replay = startDrive(createTunnelRoute(3000)).driveRoute({
      toOffsetM: 1000,
      speedKmh: 90,
    });
    replay.advanceTime(60);
    replay.driveRoute({ fromOffsetM: 1500, toOffsetM: 1525, speedKmh: 90 });
    expect(replay.view.status.signal).toBe('good');
    expect(replay.view.progress.offsetM).toBeCloseTo(1525, -1);
  });

  test('prefers the estimate to the position of a cell tower', () => {
    const route = createTunnelRoute(3000);
    const replay = startDrive(route).driveRoute({ toOffsetM: 1000, speedKmh: 90 });
    for (let second = 0; second < 20; second++)
      replay.sendFix({ ...getPoint(route, 900), accuracyM: 800 });
    expect(replay.view.progress.offsetM).toBeCloseTo(1500, -1);
  });

  test('estimates nothing outside a tunnel', () => {
    const replay = startDrive().driveRoute({ toOffsetM: 300, speedKmh: 50 });
    replay.advanceTime(40);
    expect(replay.view.status.signal).toBe('weak');
    expect(replay.view.progress.offsetM).toBeCloseTo(300, -1);
  });
});

describe('ferries', () => {
  const route = createSyntheticRoute(
    [
      { distanceM: 500 },
      { maneuver: 'ferry', distanceM: 4000 },
      { maneuver: 'ferry_exit', distanceM: 1000 },
    ],
    { ferries: [createRange(500, 4500)] },
  );

  /** Sails an arc that strays 1 km from the drawn line. */
  function crossWater() {
    const replay = startDrive(route).driveRoute({ toOffsetM: 500, speedKmh: 30 });
    return replay.driveRoute({ toOffsetM: 4500, speedKmh: 25 }, (fix) =>
      displaceFixes(0, 1000 * Math.sin((Math.PI * (replay.offsetM - 500)) / 4000))(fix),
    );
  }

  test('does not reroute when the ferry strays from its line', () => {
    const replay = crossWater().driveRoute({ speedKmh: 30 });
    expect(replay.getEffects('request_route')).toEqual([]);
    expect(replay.getTranscript()).toContain('Drive off the ferry');
    expect(countArrivals(replay)).toBe(1);
  });

  test('reroutes a car that leaves the port by another road', () => {
    const replay = crossWater();
    driveStraight(replay, { headingDeg: 190, durationS: 60 });
    expect(replay.view.phase).toBe('rerouting');
  });
});

describe('spoofing', () => {
  const airport = movePoint(getPoint(TOWN_ROUTE, 0), 0, 30_000);

  test.each([
    ['one fix', 1, () => ({ ...airport, speedKmh: 0 })],
    ['ten minutes of standing fixes', 600, () => ({ ...airport, speedKmh: 0 })],
    [
      'a minute of straight driving',
      60,
      (second) => ({ ...movePoint(airport, 90, 14 * second), speedKmh: 50 }),
    ],
    [
      'five minutes of circling',
      300,
      (second) => ({ ...movePoint(airport, 6 * second, 150), speedKmh: 57 }),
    ],
  ])('treats %s 30 km away as a weak signal', (_name, durationS, createFix) => {
    const replay = startDrive().driveRoute({ toOffsetM: 100, speedKmh: 50 });
    for (let second = 0; second < durationS; second++) {
      replay.sendFix({ ...createFix(second), accuracyM: 5 });
      expect(replay.view.status.signal).toBe('weak');
    }
    expect(getDistanceM(replay.view.status.vehicle, getPoint(TOWN_ROUTE, 100))).toBeLessThan(1);

    const offsetM = Math.min(1500, 100 + 14 * durationS);
    replay.driveRoute({ fromOffsetM: offsetM, toOffsetM: offsetM + 10, speedKmh: 50 });
    expect(replay.view.status.signal).toBe('good');
    expect(replay.view.progress.offsetM).toBeCloseTo(offsetM + 10, -1);
    expect(replay.getEffects('request_route')).toEqual([]);
  });

  test('accepts a relocation once the fixes have moved like a car for long enough', () => {
    const replay = startDrive().driveRoute({ toOffsetM: 100, speedKmh: 50 });
    driveStraight(replay, { from: airport, headingDeg: 90, durationS: 90 });
    expect(replay.view.status.signal).toBe('good');
    const [{ request }] = replay.getEffects('request_route');
    expect(getDistanceM(request.origin, airport)).toBeLessThan(1500);
  });
});

describe('imperfect fixes', () => {
  test.each([
    ['missing', { speedKmh: undefined, headingDeg: undefined }],
    ['negative', { speedKmh: -1, headingDeg: -1 }],
    ['0', { speedKmh: 0, headingDeg: 0 }],
  ])('derives a speed and heading that are %s', (_name, fields) => {
    const removeVelocity = (fix) => ({ ...fix, ...fields });
    const replay = startDrive().driveRoute({ toOffsetM: 500, speedKmh: 45 }, removeVelocity);
    expect(replay.state.positioning.vehicle.speedKmh).toBeCloseTo(45, 0);
    expect(replay.state.positioning.vehicle.headingDeg).toBeCloseTo(90, 0);
    expect(replay.driveRoute({ speedKmh: 45 }, removeVelocity).getTranscript()).toEqual(
      TOWN_TRANSCRIPT,
    );
  });

  function deliverBatches(batchSize, reorderBatch, clockOffsetMs = 0) {
    const replay = startDrive();
    const fixes = [...simulateDrive(TOWN_ROUTE, { speedKmh: 45 })].map(({ fix }, index) => ({
      ...fix,
      timestampMs: replay.timeMs + clockOffsetMs + 1000 * (index + 1),
    }));
    for (let index = 0; index < fixes.length; index += batchSize) {
      replay.timeMs += 1000 * batchSize;
      const batch = reorderBatch(fixes.slice(index, index + batchSize), fixes.slice(0, index));
      replay.sendEvent({ type: 'fixes_received', fixes: batch });
    }
    return replay;
  }

  test.each([
    ['batched', (batch) => batch],
    ['duplicated', (batch) => [...batch, ...batch]],
    [
      'out of order',
      (batch, earlierFixes) => [...batch.toReversed(), ...earlierFixes.slice(-20, -15)],
    ],
    ['mixed with malformed ones', (batch) => [{ ...batch[0], lat: NaN }, ...batch]],
  ])('makes the same decisions when fixes are %s', (_name, reorderBatch) => {
    const replay = deliverBatches(2, reorderBatch);
    expect(replay.getTranscript()).toEqual(TOWN_TRANSCRIPT);
    expect(replay.getEffects('request_route')).toEqual([]);
  });

  test("makes the same decisions when the phone's clock is a year ahead", () => {
    expect(deliverBatches(1, (batch) => batch, -365 * 86_400_000).getTranscript()).toEqual(
      TOWN_TRANSCRIPT,
    );
  });

  test('does not announce a turn that was made within a long batch', () => {
    const replay = deliverBatches(100, (batch) => batch);
    expect(replay.getTranscript().join()).not.toMatch(/turn right/i);
    expect(countArrivals(replay)).toBe(1);
  });

  test('never reroutes and arrives once, for any noise seed and speed', () => {
    fc.assert(
      fc.property(fc.nat(), fc.integer({ min: 15, max: 110 }), (seed, speedKmh) => {
        const replay = startDrive().driveRoute({ seed, speedKmh, noiseSigmaM: 10 });
        expect(replay.getEffects('request_route')).toEqual([]);
        expect(countArrivals(replay)).toBe(1);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
