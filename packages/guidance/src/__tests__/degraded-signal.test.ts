import { getDistanceM, movePoint } from '@virage/geo';
import { describe, expect, test } from 'vitest';

import { simulateDrive } from '../../../../dev/drive-simulator/simulate-drive.ts';
import {
  createRange,
  createSyntheticRoute,
  displaceFixes,
  driveStraight,
  EXIT_TEXT,
  getAnnouncements,
  getPoint,
  MOTORWAY_ROUTE,
  startDrive,
  TOWN_ROUTE,
} from './fixtures.ts';

/** What Android delivers while satellites are jammed. */
const toNetworkFix = (fix) => ({ ...fix, accuracyM: 80, speedKmh: 0, headingDeg: 0 });

/** Delivers one fix every `intervalS`, with no ticks between them. */
function driveSparsely(replay, route, intervalS, options, changeFix = (fix) => fix) {
  for (const [index, { fix, offsetM }] of [...simulateDrive(route, options)].entries()) {
    replay.offsetM = offsetM;
    if (index % intervalS === 0) replay.sendFix(changeFix(fix));
    else replay.timeMs += 1000;
  }
}

function getExitPromptDistancesM(replay) {
  return getAnnouncements(replay, 'maneuver')
    .filter(({ announcement }) => announcement.step.maneuver === 'exit_right')
    .map(({ offsetM }) => 5000 - offsetM);
}

describe('network fixes', () => {
  test.each([10, 50, 110])('without a speed keep guiding at %i km/h', (speedKmh) => {
    const replay = startDrive(MOTORWAY_ROUTE).driveRoute({ toOffsetM: 1000, speedKmh });
    replay.driveRoute({ toOffsetM: 4950, speedKmh }, toNetworkFix);
    expect(replay.view.status.signal).toBe('weak');
    expect(replay.view.progress.offsetM).toBeGreaterThan(4950 - 81);
    expect(replay.getTranscript().at(-1)).toBe(EXIT_TEXT);
    expect(getExitPromptDistancesM(replay).at(-1)).toBeLessThan(80 + 51 + (7 * speedKmh) / 3.6);
  });

  test.each([1, 5, 20])(
    'with 50 m of noise, every %i s, announce the exit in time',
    (intervalS) => {
      for (let seed = 1; seed <= 20; seed++) {
        const replay = startDrive(MOTORWAY_ROUTE);
        const options = { speedKmh: 70, noiseSigmaM: 50, seed };
        driveSparsely(replay, MOTORWAY_ROUTE, intervalS, options, toNetworkFix);
        const distancesM = getExitPromptDistancesM(replay);
        expect(
          distancesM.some((distanceM) => distanceM > 150 && distanceM < 800),
          `seed ${seed}`,
        ).toBe(true);
        expect(distancesM.length).toBeLessThanOrEqual(3);
        expect(replay.getEffects('request_route')).toEqual([]);
      }
    },
  );

  test('bring a slow car to its arrival once it stands at the destination', () => {
    const replay = startDrive().driveRoute({ speedKmh: 15, standstillDurationS: 30 }, toNetworkFix);
    expect(replay.view.phase).toBe('arrived');
  });

  test('that run 120 m ahead of the car for a moment do not end the trip', () => {
    const replay = startDrive().driveRoute({ toOffsetM: 2400, speedKmh: 30 }, toNetworkFix);
    replay.driveRoute({ toOffsetM: 2495, speedKmh: 30 }, (fix) =>
      toNetworkFix(displaceFixes(90, 120)(fix)),
    );
    expect(replay.view.phase).toBe('guiding');
    expect(replay.driveRoute({ speedKmh: 30 }, toNetworkFix).view.phase).toBe('arrived');
  });

  test('every 20 s end the trip with the first one at the destination', () => {
    const replay = startDrive().driveRoute({ toOffsetM: 2400, speedKmh: 36 }, toNetworkFix);
    replay.timeMs += 19_000;
    replay.sendFix(toNetworkFix(TOWN_ROUTE.destination));
    expect(replay.view.phase).toBe('arrived');
  });

  test('that trail the car announce a turn 150 m after another with it, and with its distance', () => {
    const route = createSyntheticRoute([
      { distanceM: 500 },
      { maneuver: 'right', distanceM: 150 },
      { maneuver: 'left', distanceM: 500 },
    ]);
    const replay = startDrive(route);
    replay.driveRoute({ toOffsetM: 640, speedKmh: 15 }, (fix) =>
      toNetworkFix({ ...fix, ...getPoint(route, Math.max(0, replay.offsetM - 70)) }),
    );
    expect(replay.getTranscript().at(-1)).toBe('Turn right, then in 150 meters, turn left');
  });

  test('follow a car through a U-turn, and announce the turn after it', () => {
    const route = createSyntheticRoute([
      { distanceM: 500 },
      { maneuver: 'uturn', distanceM: 15 },
      { turnAngleDeg: -90, distanceM: 150 },
      { maneuver: 'right', distanceM: 500 },
    ]);
    const replay = startDrive(route).driveRoute({ toOffsetM: 650, speedKmh: 15 }, toNetworkFix);
    expect(replay.getTranscript().at(-1)).toMatch(/turn right$/i);
  });

  test('are followed through a tunnel if there were no better ones before it', () => {
    const replay = startDrive({ ...MOTORWAY_ROUTE, tunnels: [createRange(500, 4000)] });
    replay.driveRoute({ toOffsetM: 700, speedKmh: 25 }, toNetworkFix);
    replay.driveRoute({ toOffsetM: 3000, speedKmh: 80 }, toNetworkFix);
    expect(replay.view.progress.offsetM).toBeGreaterThan(3000 - 81);
  });
});

describe('sparse fixes', () => {
  test.each([5, 10, 15, 20])('every %i s at 110 km/h announce the exit in time', (intervalS) => {
    for (let fromOffsetM = 100; fromOffsetM < 700; fromOffsetM += 30) {
      const replay = startDrive(MOTORWAY_ROUTE).driveRoute({
        toOffsetM: fromOffsetM,
        speedKmh: 110,
      });
      driveSparsely(replay, MOTORWAY_ROUTE, intervalS, {
        fromOffsetM,
        toOffsetM: 5000,
        speedKmh: 110,
      });
      expect(
        getExitPromptDistancesM(replay).some((distanceM) => distanceM > 150 && distanceM < 800),
      ).toBe(true);
      expect(getAnnouncements(replay, 'follow_road')).toHaveLength(1);
    }
  });

  test('every 15 s show that the car has left the route, and that it has rejoined it', () => {
    const replay = startDrive();
    driveSparsely(replay, createSyntheticRoute([{ distanceM: 1500 }]), 15, { speedKmh: 50 });
    expect(replay.view.phase).toBe('rerouting');
    replay.timeMs += 30_000;
    driveSparsely(replay, TOWN_ROUTE, 15, { fromOffsetM: 1300, toOffsetM: 1600, speedKmh: 50 });
    expect(replay.view.phase).toBe('guiding');
  });

  test('a dropout just before the exit does not cost its final prompt', () => {
    const replay = startDrive(MOTORWAY_ROUTE).driveRoute({ toOffsetM: 4700, speedKmh: 110 });
    replay.effects = [];
    replay.advanceTime(20);
    expect(replay.getTranscript()).toEqual([EXIT_TEXT]);
  });
});

describe('after 90 s of jamming', () => {
  const distantPoint = movePoint(getPoint(MOTORWAY_ROUTE, 1000), 0, 6000);

  function driveIntoJamming() {
    const replay = startDrive(MOTORWAY_ROUTE).driveRoute({ toOffsetM: 1000, speedKmh: 50 });
    replay.advanceTime(90);
    return replay;
  }

  test.each([0, 120])(
    'a circling position is not trusted, and the true one is, %i s later',
    (gapS) => {
      const replay = driveIntoJamming();
      for (let second = 0; second < 100; second++) {
        replay.sendFix({
          ...movePoint(distantPoint, 10 * second, 200),
          speedKmh: 125,
          accuracyM: 5,
        });
        expect(replay.view.status.signal).toBe('weak');
      }
      replay.advanceTime(gapS);
      replay.driveRoute({ fromOffsetM: 4400, toOffsetM: 4410, speedKmh: 50 });
      expect(replay.view.status.signal).toBe('good');
      expect(replay.view.progress.offsetM).toBeCloseTo(4410, -1);
      expect(replay.getEffects('request_route')).toEqual([]);
    },
  );

  test('a car on a distant road is rerouted within 30 s', () => {
    const replay = driveIntoJamming();
    driveStraight(replay, { from: distantPoint, headingDeg: 90, durationS: 30 });
    const [{ request }] = replay.getEffects('request_route');
    expect(getDistanceM(request.origin, distantPoint)).toBeLessThan(500);
  });

  test('fixes on the route replace a trusted spoof within 10 s', () => {
    const replay = driveIntoJamming();
    driveStraight(replay, { from: distantPoint, headingDeg: 90, durationS: 30 });
    replay.driveRoute({ fromOffsetM: 2700, toOffsetM: 2800, speedKmh: 36 });
    expect(replay.view).toMatchObject({ phase: 'guiding', status: { signal: 'good' } });
  });
});

describe('a tunnel that ends 100 m before the exit, and takes 156 s at the entry speed', () => {
  function leaveTunnelAfter(durationS) {
    const replay = startDrive({ ...MOTORWAY_ROUTE, tunnels: [createRange(1000, 4900)] });
    replay.driveRoute({ toOffsetM: 1000, speedKmh: 90 }).advanceTime(durationS);
    replay.effects = [];
    return replay.driveRoute({ fromOffsetM: 4900, toOffsetM: 4960, speedKmh: 30 }).getTranscript();
  }

  test.each([180, 500])('announces the exit again after %i s', (durationS) => {
    expect(leaveTunnelAfter(durationS)).toEqual([expect.stringMatching(/take exit 7/i)]);
  });

  test('repeats nothing after 156 s', () => {
    expect(leaveTunnelAfter(156)).toEqual([]);
  });
});

describe('timestamps', () => {
  test.each([10, 120, 7200])('that step back by %i s change no prompt', (stepS) => {
    const replay = startDrive(MOTORWAY_ROUTE);
    for (const { fix, offsetM } of simulateDrive(MOTORWAY_ROUTE, { speedKmh: 110 })) {
      replay.timeMs += 1000;
      const timestampMs = replay.timeMs - (offsetM > 2000 ? stepS * 1000 : 0);
      replay.sendEvent({ type: 'fixes_received', fixes: [{ ...fix, timestampMs }] });
      expect(offsetM - replay.view.progress.offsetM).toBeLessThan(70);
    }
    expect(replay.getTranscript()).toEqual(
      startDrive(MOTORWAY_ROUTE).driveRoute({ speedKmh: 110 }).getTranscript(),
    );
  });

  test('that step back are accepted while the background task repeats each fix a second later', () => {
    const replay = startDrive();
    let previousFixes = [];
    for (const { fix } of simulateDrive(TOWN_ROUTE, { speedKmh: 50, toOffsetM: 100 })) {
      replay.timeMs += 1000;
      const fixes = [{ ...fix, timestampMs: replay.timeMs - 120_000 }];
      replay.sendEvent({ type: 'fixes_received', fixes });
      replay.sendEvent({ type: 'fixes_received', fixes: previousFixes });
      previousFixes = fixes;
    }
    expect(replay.view.progress.offsetM).toBeCloseTo(100, -1);
  });

  test('of a cached fix that is delivered again and again are not a step of the clock', () => {
    const replay = startDrive();
    const cachedFix = { ...getPoint(TOWN_ROUTE, 0), timestampMs: replay.timeMs };
    replay.driveRoute({ toOffsetM: 500, speedKmh: 50 });
    for (let second = 0; second < 30; second++) {
      replay.advanceTime(1);
      replay.sendEvent({ type: 'fixes_received', fixes: [cachedFix] });
    }
    expect(replay.view.progress.offsetM).toBeCloseTo(500, -1);
  });
});
