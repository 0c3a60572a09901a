import { expect, test } from '@jest/globals';

import { findRouteLabelPoints } from '../route-labels.ts';

test('a label stands where its route has left the others, not at its middle', () => {
  const start = [0, 0];
  const end = [0, 1];
  const [direct, detour] = findRouteLabelPoints([
    [start, end],
    [start, [0, 0.7], [0.1, 0.8], [0, 0.9], end],
  ]);
  expect(direct.lng).toBeCloseTo(0.8, 1);
  expect(detour.lng).toBeCloseTo(0.8, 1);
  expect(detour.lat).toBeGreaterThan(0.08);
});

test('the labels of parallel routes are not side by side', () => {
  const [first, second] = findRouteLabelPoints(
    [0, 0.01].map((lat) => [
      [lat, 0],
      [lat, 1],
    ]),
  );
  expect(Math.abs(first.lng - second.lng)).toBeGreaterThan(0.03);
});
