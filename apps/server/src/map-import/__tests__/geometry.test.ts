import { join } from 'node:path';

import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';

import { assemblePolygons } from '../geometry/assemble-polygons.ts';
import { GeometryStore } from '../geometry/geometry-store.ts';
import { IdIndexFile } from '../geometry/id-index-file.ts';
import { getSignedArea } from '../geometry/rings.ts';
import { createTemporaryDirectory } from './temporary-directory.ts';

/** Node `xy` lies at latitude `x` and longitude `y`, for ids 11 to 99. Way ids count from 1. */
function createStore(ways) {
  const store = new GeometryStore(createTemporaryDirectory());
  onTestFinished(() => store.closeFiles());
  for (let id = 11; id <= 99; id++) store.addNode({ id, lat: Math.floor(id / 10), lng: id % 10 });
  ways.forEach((nodeIds, index) => store.addWay({ id: index + 1, nodeIds }));
  return store;
}

test('an index much larger than its cache finds every id, and no other', () => {
  const index = new IdIndexFile(join(createTemporaryDirectory(), 'index'), 3);
  const getId = (position) => 2 ** 33 + 3 * position;
  const recordCount = 5000;
  expect(index.findRecord(1)).toBeUndefined();
  for (let position = 0; position < recordCount; position++)
    index.addRecord(getId(position), position, -1 - position);

  for (let step = 0; step < recordCount; step++) {
    const position = (step * 1237) % recordCount;
    expect(index.findRecord(getId(position))).toEqual([position, -1 - position]);
    expect(index.findRecord(getId(position) - 1)).toBeUndefined();
  }
  expect(index.findRecord(getId(recordCount))).toBeUndefined();
  index.closeFile();
});

describe('GeometryStore', () => {
  test('returns ways from written chunks and from the open one', () => {
    const ways = Array.from({ length: 1000 }, (_, wayIndex) =>
      Array.from({ length: 50 }, (_, index) => 11 + ((wayIndex * index) % 89)),
    );
    const store = createStore(ways);
    expect(ways.map((_, index) => store.getWayGeometry(index + 1).nodeIds)).toEqual(ways);
    expect(store.getWayGeometry(1001)).toBeUndefined();
  });

  test.each([
    [[11, 12, 500, 21, 22, 23, 501, 31], { nodeIds: [21, 22, 23], isClosed: false }],
    [[11, 12, 22, 500, 11], { nodeIds: [11, 12, 22], isClosed: false }],
    [[11, 12, 22, 11], { nodeIds: [11, 12, 22, 11], isClosed: true }],
  ])('never draws %j across a missing node', (nodeIds, expected) => {
    expect(createStore([nodeIds]).getWayGeometry(1)).toMatchObject(expected);
  });
});

describe('assemblePolygons', () => {
  function getRingAreas(ways) {
    const store = createStore(ways.map(([, nodeIds]) => nodeIds));
    const members = ways.map(([role], index) => ({ type: 'way', id: index + 1, role }));
    return assemblePolygons([...members, { type: 'way', id: 999, role: 'outer' }], (id) =>
      store.getWayGeometry(id),
    ).map((rings) => rings.map((ring) => Math.abs(getSignedArea(ring))));
  }

  const LAKE_ON_ISLAND_IN_LAKE = [
    ['outer', [11, 19]],
    ['outer', [19, 99, 91]],
    ['outer', [91, 11]],
    ['inner', [22, 28, 88, 82, 22]],
    ['outer', [33, 37, 77, 73, 33]],
    ['inner', [44, 45, 55]],
    ['inner', [55, 54, 44]],
  ];

  test('joins ways in any order and direction, and nests the holes', () =>
    fc.assert(
      fc.property(
        fc.shuffledSubarray(LAKE_ON_ISLAND_IN_LAKE, { minLength: 7 }),
        fc.nat(127),
        (ways, reversalMask) => {
          const orientedWays = ways.map(([role, nodeIds], index) => [
            role,
            reversalMask & (1 << index) ? nodeIds.toReversed() : nodeIds,
          ]);
          expect(getRingAreas(orientedWays)).toEqual([
            [64, 36],
            [16, 1],
          ]);
        },
      ),
      { seed: 1, numRuns: 20 },
    ));

  test('drops a clipped ring with its hole, and keeps the complete polygon', () => {
    expect(getRingAreas(LAKE_ON_ISLAND_IN_LAKE.slice(1))).toEqual([[16, 1]]);
  });
});
