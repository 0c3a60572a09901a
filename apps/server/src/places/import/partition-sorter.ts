import type { BoundingBox, Point } from '@virage/contracts';

import { RecordSorter } from '../../map-import/record-sorter.ts';
import { getCell, getCoveringCells } from '../geometry/quadtree.ts';

/** Partitions of about 5 km a side. The densest one in a city centre fits in memory. */
const PARTITION_LEVEL = 12;
const LEVEL_COUNT = PARTITION_LEVEL + 1;

/** The records that can matter to the places in one cell of the map. */
export interface Partition<Records> {
  getRecords<Kind extends keyof Records>(kind: Kind): Records[Kind][];
  /** A record can be in several partitions. The one that contains its point writes it. */
  containsPoint(point: Point): boolean;
}

export interface RecordSink<Records> {
  /** Makes `record`, which must be JSON-serialisable, available to every partition that `box` meets. */
  addRecord<Kind extends keyof Records>(kind: Kind, record: Records[Kind], box: BoundingBox): void;
}

type Entry = [kind: PropertyKey, record: unknown];

/**
 * Groups records by location on disk, so that spatial joins run in memory one partition at a time.
 * A record is stored in at most four quadtree cells of about its own size.
 */
export class PartitionSorter<Records> implements RecordSink<Records> {
  private readonly sorter: RecordSorter<Entry>;

  constructor(filePrefix: string) {
    this.sorter = new RecordSorter(filePrefix);
  }

  addRecord<Kind extends keyof Records>(kind: Kind, record: Records[Kind], box: BoundingBox): void {
    const { level, cells } = getCoveringCells(box, PARTITION_LEVEL, 2);
    for (const cell of cells) {
      // The key orders cells along the Morton curve, each before the smaller cells inside it.
      const firstPartition = cell * 4 ** (PARTITION_LEVEL - level);
      this.sorter.addRecord(firstPartition * LEVEL_COUNT + level, [kind, record]);
    }
  }

  /** Yields, in Morton order, each partition that holds a record no larger than itself. */
  async *readPartitions(): AsyncGenerator<Partition<Records>> {
    let openCells: { endPartition: number; entries: Entry[] }[] = [];
    for await (const [sortKey, cellEntries] of this.sorter.readGroups()) {
      const level = sortKey % LEVEL_COUNT;
      const firstPartition = Math.floor(sortKey / LEVEL_COUNT);
      openCells = openCells.filter(({ endPartition }) => endPartition > firstPartition);
      openCells.push({
        endPartition: firstPartition + 4 ** (PARTITION_LEVEL - level),
        entries: cellEntries,
      });
      if (level < PARTITION_LEVEL) continue;
      const entries = openCells.flatMap((cell) => cell.entries);
      yield {
        getRecords: <Kind extends keyof Records>(kind: Kind) =>
          entries.filter((entry) => entry[0] === kind).map((entry) => entry[1] as Records[Kind]),
        containsPoint: (point) => getCell(point, PARTITION_LEVEL) === firstPartition,
      };
    }
  }
}
