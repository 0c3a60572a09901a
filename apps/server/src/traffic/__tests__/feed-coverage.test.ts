import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createTrafficState, EDGE } from './traffic-helpers.ts';

/** Each segment is `[fromFraction, toFraction, speedKmh]`, oldest first. */
function estimateSegments(...segments) {
  const state = createTrafficState();
  for (const [index, [fromFraction, toFraction, speedKmh]] of segments.entries()) {
    state.addObservation(EDGE, {
      kind: 'feed',
      sourceKey: String(index),
      speedKmh,
      extent: [fromFraction, toFraction],
      observedAtMs: index,
      expiresAtMs: 1000,
    });
  }
  state.applyChanges(0);
  return state.getEstimate(EDGE.id);
}

test('a short newer segment replaces only its own part of a jam', () => {
  const { speedKmh, level } = estimateSegments([0, 0.9, 4], [0.4, 0.5, 80]);
  expect(speedKmh).toBeCloseTo(1 / (0.8 / 4 + 0.2 / 60));
  expect(level).toBe('jam');
});

test('the overlap of two jams counts once', () => {
  expect(estimateSegments([0, 0.6, 10], [0.4, 1, 10]).speedKmh).toBeCloseTo(10);
});

test('a closure stays where no newer segment covers it', () => {
  expect(estimateSegments([0, 0.9, 0], [0.4, 0.5, 30])).toMatchObject({
    speedKmh: 0,
    closedExtents: [
      [0, 0.4],
      [0.5, 0.9],
    ],
  });
});

test('newer segments that together cover all but a few metres reopen a closure', () => {
  expect(estimateSegments([0.1, 0.9, 0], [0.104, 0.5, 60], [0.5, 0.897, 60]).level).toBe('free');
});

test('an uncovered closure of a few metres closes the edge', () => {
  expect(estimateSegments([0.5, 0.505, 0], [0, 0.4, 60]).speedKmh).toBe(0);
});

test('the limit on segments per edge never evicts a closure', () => {
  const segments = range(100).map((index) => [index / 200, (index + 1) / 200, 30]);
  expect(estimateSegments([0.8, 0.9, 0], ...segments).speedKmh).toBe(0);
});
