import { probeBatchSchema } from '@virage/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createRange, createSyntheticRoute, getPoint, startDrive } from './fixtures.ts';

/** Edge `n` covers the 200 m that end at `200 * n`. */
const ROUTE = createSyntheticRoute([{ distanceM: 4000 }], { tunnels: [createRange(2000, 3000)] });

const startSharing = (route = ROUTE) => startDrive(route, { conditions: { shareSpeeds: true } });

function standStill(replay, durationS) {
  const point = getPoint(replay.view.route, replay.offsetM);
  for (let second = 0; second < durationS; second++) replay.sendFix({ ...point, speedKmh: 0 });
  return replay;
}

/** Returns the last totals sent for each edge. */
function getSamplesByEdgeId(replay) {
  const samples = replay.getEffects('send_probes').flatMap(({ batch }) => batch.samples);
  return new Map(samples.map((sample) => [sample.edgeId, sample]));
}

test.each([{ shareSpeeds: false }, { shareSpeeds: true, isOnline: false }])(
  'nothing is sent with %j',
  (conditions) => {
    const replay = startDrive(ROUTE, { conditions }).driveRoute({ speedKmh: 36 });
    expect(replay.getEffects('send_probes')).toEqual([]);
  },
);

test('a batch of speeds by edge is sent every 30 s, with no position or route', () => {
  const replay = startSharing().driveRoute({ speedKmh: 36 });
  const [first, second] = replay.getEffects('send_probes');
  expect(second.timeMs - first.timeMs).toBe(30_000);
  expect(probeBatchSchema.parse(first.batch)).toEqual(first.batch);
  expect(getSamplesByEdgeId(replay).get(5)).toEqual({
    edgeId: 5,
    distanceM: 200,
    durationS: 20,
    stoppedS: 0,
  });
});

test('the first and last 300 m are left out', () => {
  const samples = getSamplesByEdgeId(startSharing().driveRoute({ speedKmh: 18 }));
  expect(Math.min(...samples.keys())).toBe(2);
  expect(Math.max(...samples.keys())).toBe(18);
  expect(samples.get(2).distanceM).toBeLessThanOrEqual(100);
});

test('no sample covers the last 300 m of a drive that is ended early, with or without a wait', () => {
  const route = createSyntheticRoute([{ distanceM: 8000 }]);
  const driveArbitrary = fc.record({
    durationS: fc.integer({ min: 140, max: 200 }),
    speedKmh: fc.integer({ min: 25, max: 130 }),
    waitS: fc.nat(300),
  });
  fc.assert(
    fc.property(driveArbitrary, ({ durationS, speedKmh, waitS }) => {
      const options = { speedKmh, toOffsetM: Math.floor((durationS * speedKmh) / 3.6) };
      const replay = standStill(startSharing(route).driveRoute(options), waitS);
      replay.sendEvent({ type: 'drive_ended' });
      const { edgeId, distanceM } = [...getSamplesByEdgeId(replay).values()].at(-1);
      const coveredOffsetM = (edgeId - 1) * 200 + distanceM;
      expect(Math.round(replay.offsetM - coveredOffsetM)).toBeGreaterThanOrEqual(300);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('the wait in a queue is reported 300 m behind the car, and on its own edge once that is passed', () => {
  const replay = standStill(startSharing().driveRoute({ toOffsetM: 1150, speedKmh: 36 }), 125);
  expect([...getSamplesByEdgeId(replay).values()].at(-1)).toEqual({
    edgeId: 4,
    distanceM: 200,
    durationS: 145,
    stoppedS: 125,
  });

  const samples = getSamplesByEdgeId(replay.driveRoute({ toOffsetM: 1900, speedKmh: 36 }));
  expect([4, 5, 6].map((edgeId) => samples.get(edgeId).stoppedS)).toEqual([0, 0, 125]);
});

test('samples held through a wait of over 15 minutes are not sent as current', () => {
  const replay = standStill(startSharing().driveRoute({ toOffsetM: 1350, speedKmh: 36 }), 1000);
  const edgeIds = [...getSamplesByEdgeId(replay.driveRoute({ speedKmh: 36 })).keys()];
  expect(edgeIds).not.toContain(6);
  expect(edgeIds).toEqual(expect.arrayContaining([4, 7, 8]));
});

test('a red light is not reported as a queue, and sends no repeated batch', () => {
  const replay = standStill(startSharing().driveRoute({ toOffsetM: 1150, speedKmh: 36 }), 30);
  const batchCount = replay.getEffects('send_probes').length;
  expect(standStill(replay, 90).getEffects('send_probes')).toHaveLength(batchCount);
});

test('a wait just after a tunnel is not reported before the tunnel', () => {
  const replay = startSharing().driveRoute({ toOffsetM: 1990, speedKmh: 36 });
  replay.advanceTime(102);
  standStill(replay.driveRoute({ fromOffsetM: 3010, toOffsetM: 3100, speedKmh: 36 }), 200);
  expect(
    Math.max(...[...getSamplesByEdgeId(replay).values()].map(({ stoppedS }) => stoppedS)),
  ).toBe(0);
});

test('estimated positions are not reported', () => {
  const replay = startSharing().driveRoute({ toOffsetM: 1990, speedKmh: 36 });
  replay.advanceTime(102);
  replay.driveRoute({ fromOffsetM: 3010, speedKmh: 36 });
  const edgeIds = [...getSamplesByEdgeId(replay).keys()];
  expect(edgeIds.filter((edgeId) => edgeId > 10 && edgeId <= 16)).toEqual([16]);
});
