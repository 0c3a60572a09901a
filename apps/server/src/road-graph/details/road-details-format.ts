import { join } from 'node:path';

import type { RoadName } from '@virage/contracts';

import type { SpeedLimit } from './speed-limits.ts';

/** What a route needs to know about an OSM way, and Valhalla's graph does not store. */
export interface WayDetails {
  road: RoadName;
  forwardLimit?: SpeedLimit;
  backwardLimit?: SpeedLimit;
}

/**
 * The records file holds `formatRecordPrefix(wayId)` and the JSON of `WayDetails` for each way, in
 * ascending id order. The index file holds two 64-bit floats for each block of records: its first
 * way id and its byte offset. A last entry holds Infinity and the size of the records file.
 */
export function getRoadDetailsPaths(directory: string): { recordsPath: string; indexPath: string } {
  return {
    recordsPath: join(directory, 'road-details.tsv'),
    indexPath: join(directory, 'road-details.index'),
  };
}

/** JSON escapes both separators, so the prefix cannot occur inside a record. */
export function formatRecordPrefix(wayId: number): string {
  return `\n${wayId}\t`;
}
