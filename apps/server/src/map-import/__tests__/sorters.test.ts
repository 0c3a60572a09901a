import { join } from 'node:path';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { ElementSorter } from '../osm/element-sorter.ts';
import { mergePbfFiles } from '../osm/merge-elements.ts';
import { RecordSorter } from '../record-sorter.ts';
import { createTemporaryDirectory } from './temporary-directory.ts';

function sortUnique(values) {
  return [...new Set(values)].sort((first, second) => first - second);
}

test('RecordSorter groups records across runs, by ascending key and in order of addition', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.integer({ min: -12, max: 12 }), fc.string({ unit: 'binary' })), {
        size: 'medium',
      }),
      async (records) => {
        const sorter = new RecordSorter(join(createTemporaryDirectory(), 'records'), 1000);
        for (const [key, value] of records) sorter.addRecord(key, value);
        const groups = [];
        for await (const group of sorter.readGroups()) groups.push(group);
        expect(groups).toEqual(
          sortUnique(records.map(([key]) => key)).map((key) => [
            key,
            records.filter((record) => record[0] === key).map(([, value]) => value),
          ]),
        );
      },
    ),
    { seed: 1, numRuns: 25 },
  ));

test('ElementSorter writes runs that merge into sorted, unique elements', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.integer({ min: 1, max: 60 }), { size: 'medium' }), async (ids) => {
      const sorter = new ElementSorter(join(createTemporaryDirectory(), 'elements'), 7);
      for (const id of ids) sorter.addElement({ type: 'way', id, tags: {}, nodeIds: [] });
      const mergedIds = [];
      for await (const batch of mergePbfFiles(sorter.finishRuns()))
        mergedIds.push(...batch.map(({ id }) => id));
      expect(mergedIds).toEqual(sortUnique(ids));
    }),
    { seed: 1, numRuns: 25 },
  ));
