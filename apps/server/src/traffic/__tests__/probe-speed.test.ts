import fc from 'fast-check';
import { expect, test } from 'vitest';

import { estimateTraffic } from '../estimate-traffic.ts';
import { getProbeSpeedKmh } from '../probe-speed.ts';

const STREET = { isDrivable: true, use: 'road', roadClass: 'primary', lengthM: 200, speedKmh: 40 };
const MOTORWAY = { ...STREET, roadClass: 'motorway', lengthM: 5000, speedKmh: 110 };

const FREE_FLOW = { distanceM: 200, durationS: 18, stoppedS: 0 };
const DENSE = { distanceM: 200, durationS: 40, stoppedS: 0 };
const CRAWL = { distanceM: 150, durationS: 110, stoppedS: 20 };
const STANDSTILL = { distanceM: 30, durationS: 300, stoppedS: 290 };
const RED_LIGHT = { distanceM: 200, durationS: 112, stoppedS: 90 };
const STOP_LINE = { distanceM: 3, durationS: 90, stoppedS: 88 };
const WALK = { distanceM: 120, durationS: 90, stoppedS: 0 };
const TOO_FAST = { distanceM: 200, durationS: 1, stoppedS: 0 };
const TOO_FAR = { distanceM: 5000, durationS: 5000, stoppedS: 0 };

/** Each sample comes from its own source. They are ordered newest first. */
function estimateFromSamples(edge, samples) {
  const observations = samples
    .map(({ ageS = 0, ...sample }) => ({
      kind: 'probe',
      speedKmh: getProbeSpeedKmh(edge, sample),
      observedAtMs: -ageS * 1000,
    }))
    .filter(({ speedKmh }) => speedKmh !== undefined);
  return estimateTraffic(edge, observations);
}

const withAge = (sample, ageS) => ({ ...sample, ageS });

test.each([
  ['one car in free flow', [FREE_FLOW], 'free'],
  ['one parked car', [STANDSTILL], undefined],
  ['a parked car and a passing one', [STANDSTILL, FREE_FLOW], 'free'],
  ['a walker', [WALK], undefined],
  ['a walker among cars', [WALK, FREE_FLOW, FREE_FLOW], 'free'],
  ['cars that waited at a red light', [RED_LIGHT, RED_LIGHT, RED_LIGHT], 'free'],
  ['cars still waiting at a red light', [STOP_LINE, STOP_LINE], undefined],
  ['impossible speeds', [TOO_FAST, TOO_FAST], undefined],
  ['impossible distances', [TOO_FAR, TOO_FAR], undefined],
  ['dense traffic', [DENSE, DENSE], 'slow'],
  ['a crawling queue', [CRAWL, CRAWL], 'jam'],
  ['a standing queue', [STANDSTILL, STANDSTILL], 'jam'],
  ['a queue that one client denies', [FREE_FLOW, STANDSTILL, STANDSTILL], 'jam'],
  ['a new queue', [CRAWL, CRAWL, ...Array(3).fill(withAge(FREE_FLOW, 300))], 'jam'],
  ['a queue that has cleared', [FREE_FLOW, ...Array(3).fill(withAge(CRAWL, 300))], 'free'],
])('the level for %s', (_name, samples, expectedLevel) => {
  expect(estimateFromSamples(STREET, samples)?.level).toBe(expectedLevel);
});

test('a stop on a motorway counts at once, since it has no traffic lights', () => {
  const sample = { distanceM: 100, durationS: 90, stoppedS: 86 };
  expect(estimateFromSamples(MOTORWAY, [sample, sample]).level).not.toBe('free');
});

test('a queue at the start of a long edge is not extended to all of it', () => {
  const { speedKmh, level } = estimateFromSamples(MOTORWAY, [STANDSTILL, STANDSTILL]);
  expect(level).toBe('jam');
  expect((MOTORWAY.lengthM * 3.6) / speedKmh).toBeLessThan(20 * 60);
});

test('no single source slows a road, and no speed closes it or exceeds free flow', () => {
  const sampleArbitrary = fc
    .tuple(fc.nat(300), fc.nat(600), fc.nat(600))
    .filter(([, movingS, stoppedS]) => movingS + stoppedS > 0)
    .map(([distanceM, movingS, stoppedS]) => ({
      distanceM,
      durationS: movingS + stoppedS,
      stoppedS,
    }));
  fc.assert(
    fc.property(sampleArbitrary, (sample) => {
      expect(estimateFromSamples(STREET, [sample])?.speedKmh ?? 40).toBe(40);
      expect(estimateFromSamples(STREET, [sample, FREE_FLOW]).speedKmh).toBeCloseTo(40);
      const speedKmh = getProbeSpeedKmh(STREET, sample) ?? 40;
      expect(speedKmh).toBeGreaterThan(1.99);
      expect(speedKmh).toBeLessThan(40.01);
    }),
    { seed: 1, numRuns: 500 },
  );
});
