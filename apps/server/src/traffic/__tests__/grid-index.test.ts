import { doBoundingBoxesIntersect, getBoundingBoxAround } from '@virage/geo';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { GridIndex } from '../grid-index.ts';

const createBoxArbitrary = (maxRadiusM) =>
  fc
    .tuple(
      fc.integer({ min: -300, max: 300 }),
      fc.integer({ min: -300, max: 300 }),
      fc.nat(maxRadiusM),
    )
    .map(([row, column, radiusM]) =>
      getBoundingBoxAround({ lat: 48 + row / 1000, lng: column / 1000 }, radiusM),
    );

test('finds what a scan finds, after insertions and deletions', () => {
  const itemsArbitrary = fc.array(
    fc.record({ box: createBoxArbitrary(5000), isDeleted: fc.boolean() }),
    { size: 'medium' },
  );
  fc.assert(
    fc.property(itemsArbitrary, createBoxArbitrary(60_000), (items, box) => {
      const index = new GridIndex();
      for (const item of items) index.addItem(item);
      for (const item of items) if (item.isDeleted) index.deleteItem(item);
      const expected = items.filter(
        (item) => !item.isDeleted && doBoundingBoxesIntersect(item.box, box),
      );
      expect(index.findItems(box, Infinity)).toEqual(new Set(expected));
      expect(index.findItems(box, 3).size).toBe(Math.min(3, expected.length));
    }),
    { seed: 1 },
  );
});
