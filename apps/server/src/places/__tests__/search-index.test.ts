import { getDistanceM, isPointInBoundingBox } from '@virage/geo';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createTemporaryEnvironment } from '../../../../../dev/temporary-environment.ts';
import { runWithDatabase } from '../../database/data-source.ts';
import { Dataset } from '../../datasets/dataset.ts';
import { ImportSession } from '../../map-import/import-session.ts';
import { getPointBox } from '../geometry/box-index.ts';
import { PartitionSorter } from '../import/partition-sorter.ts';
import { PlaceTables } from '../import/place-tables.ts';
import { IndexReader } from '../index/index-reader.ts';
import { IndexWriter } from '../index/index-writer.ts';
import { SEGMENT_SIZE } from '../index/segment-format.ts';

const createDegrees = (min, max) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
const pointArbitrary = fc.record({ lat: createDegrees(47, 47.5), lng: createDegrees(-0.25, 0.25) });

let environment;

beforeAll(async () => {
  environment = await createTemporaryEnvironment();
});
afterAll(() => environment.dispose());

test('an index of six segments finds the same nearest entries as a scan', async () => {
  // An entry has a term for each of these that divides its id: from half of all entries to four.
  const divisors = [2, 3, 31, 37, 1009, 100_003];
  const points = Array.from({ length: 5.5 * SEGMENT_SIZE }, (_, id) => ({
    lat: 47 + Math.floor(id / 600) / 1200,
    lng: (id % 600) / 1200 - 0.25,
  }));

  await runWithDatabase(environment.variables.DATABASE_URL, async (dataSource) => {
    const dataset = new Dataset('test', environment.temporaryDirectory);
    const session = new ImportSession(dataset, dataSource, () => {});
    const tables = new PlaceTables(session);
    await tables.createTables();
    const writer = new IndexWriter(tables);
    for (const [id, point] of points.entries()) {
      writer.addEntry(point, [divisors.filter((divisor) => id % divisor === 0).map(String)]);
    }
    await writer.finishIndex();
    await session.closeSession();
    const segments = await dataSource.query('SELECT * FROM ??', [
      dataset.getTableName('search_segments'),
    ]);

    const clausesArbitrary = fc.array(fc.subarray(divisors, { minLength: 1, maxLength: 2 }), {
      minLength: 1,
      maxLength: 3,
    });
    await fc.assert(
      fc.asyncProperty(clausesArbitrary, pointArbitrary, async (clauses, origin) => {
        const listDistancesM = (list) =>
          Float64Array.from(list, (point) => getDistanceM(origin, point)).sort();
        const expectedDistancesM = listDistancesM(
          points.filter((_, id) =>
            clauses.every((clause) => clause.some((divisor) => id % divisor === 0)),
          ),
        ).slice(0, 10);
        const reader = new IndexReader(dataSource, dataset, segments);
        const termClauses = clauses.map((clause) => clause.map(String));
        const distancesM = listDistancesM(await reader.findNearest(termClauses, origin, 10));
        expect(distancesM).toHaveLength(expectedDistancesM.length);
        for (const [index, expectedM] of expectedDistancesM.entries()) {
          expect(Math.abs(distancesM[index] - expectedM)).toBeLessThan(0.1 + 0.005 * expectedM);
        }
      }),
      { seed: 4, numRuns: 25 },
    );
  });
});

test('one partition owns each point, and has every record whose box holds it, once', async () => {
  const points = fc.sample(pointArbitrary, { seed: 4, numRuns: 300 });
  const boxes = points.map(({ lat, lng }, index) => {
    const sizeDeg = 2 ** -(index % 10);
    return { west: lng - sizeDeg, south: lat - sizeDeg, east: lng, north: lat };
  });
  const sorter = new PartitionSorter(`${environment.temporaryDirectory}/records`);
  for (const point of points) sorter.addRecord('point', point, getPointBox(point));
  for (const [index, box] of boxes.entries()) sorter.addRecord('boxIndex', index, box);

  let pointCount = 0;
  for await (const partition of sorter.readPartitions()) {
    for (const point of partition.getRecords('point').filter(partition.containsPoint)) {
      const holdsPoint = (index) => isPointInBoundingBox(point, boxes[index]);
      expect(partition.getRecords('boxIndex').filter(holdsPoint).sort()).toEqual(
        [...boxes.keys()].filter(holdsPoint).sort(),
      );
      pointCount++;
    }
  }
  expect(pointCount).toBe(points.length);
});
