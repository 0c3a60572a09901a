import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createTrafficState, EDGE } from './traffic-helpers.ts';

const BOX = { west: 1, south: 46, east: 3, north: 48 };
const LIFETIME_MS = 1000;

/** Each probe has a source of its own. */
function addProbes(state, timesMs, speedKmh) {
  for (const timeMs of timesMs) {
    const probe = {
      kind: 'probe',
      sourceKey: String(timeMs),
      speedKmh,
      observedAtMs: timeMs,
      expiresAtMs: timeMs + LIFETIME_MS,
    };
    state.addObservation(EDGE, Object.freeze(probe));
    state.applyChanges(timeMs);
  }
}

function listRetainedObjects(state) {
  return state
    .findMeasuredEdges(BOX, Infinity, Infinity)
    .flatMap(({ estimate, observations }) => [estimate, observations, ...observations]);
}

test('probes beyond the fifth source change the speed and retain no new object', () => {
  const state = createTrafficState();
  addProbes(state, range(5), 60);
  const objects = new Set(listRetainedObjects(state));

  addProbes(state, range(5, 8), 10);
  expect(state.getEstimate(EDGE.id)).toMatchObject({ speedKmh: 10, level: 'jam' });
  expect(listRetainedObjects(state).filter((object) => objects.has(object))).toHaveLength(7);
});

test('an edge is released when the probes that replaced its first ones expire', () => {
  const state = createTrafficState();
  addProbes(state, range(5), 60);
  addProbes(state, range(500, 505), 10);

  state.applyChanges(LIFETIME_MS + 499);
  expect(state.getEstimate(EDGE.id).speedKmh).toBe(10);
  state.applyChanges(LIFETIME_MS + 504);
  expect([state.getEdgeCount(), listRetainedObjects(state)]).toEqual([0, []]);
});
