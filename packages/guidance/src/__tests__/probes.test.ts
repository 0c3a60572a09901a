import { probeBatchSchema } from '@virage/contracts';
import { expect, test } from 'vitest';

import { createRange, createSyntheticRoute, getPoint, startDrive } from './fixtures.ts';

/** Edge `n` covers the 200 m that end at `200 * n`. */
const ROUTE = createSyntheticRoute([{ distanceM: 4000 }], { tunnels: [createRange(2000, 3000)] });

const startSharing = () => startDrive(ROUTE, { conditions: { shareSpeeds: true } });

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
  expect(Math.max(...samples.keys())).toBe(19);
  expect(samples.get(2).distanceM).toBeLessThanOrEqual(100);
  expect(samples.get(19).distanceM).toBeLessThanOrEqual(100);
});

test('a standing car keeps reporting its wait', () => {
  const replay = startSharing().driveRoute({ toOffsetM: 900, speedKmh: 36 });
  for (let second = 0; second < 120; second++)
    replay.sendFix({ ...getPoint(ROUTE, 900), speedKmh: 0 });
  expect(getSamplesByEdgeId(replay).get(5)).toEqual({
    edgeId: 5,
    distanceM: 100,
    durationS: 130,
    stoppedS: 120,
  });
});

test('estimated positions are not reported', () => {
  const replay = startSharing().driveRoute({ toOffsetM: 1990, speedKmh: 36 });
  replay.advanceTime(102);
  replay.driveRoute({ fromOffsetM: 3010, speedKmh: 36 });
  const edgeIds = [...getSamplesByEdgeId(replay).keys()];
  expect(edgeIds.filter((edgeId) => edgeId > 10 && edgeId <= 16)).toEqual([16]);
});
