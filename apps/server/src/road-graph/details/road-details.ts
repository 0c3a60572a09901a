import { closeSync, openSync, readFileSync, readSync } from 'node:fs';

import type { RoadName } from '@virage/contracts';
import { LRUCache } from 'lru-cache';

import { formatRecordPrefix, getRoadDetailsPaths, type WayDetails } from './road-details-format.ts';
import type { SpeedLimit } from './speed-limits.ts';

const CACHED_WAY_COUNT = 100_000;
const NO_DETAILS: WayDetails = { road: {} };

/** Names and speed limits by OSM way. They are in a file, so that routes need no database. */
export class RoadDetails {
  private readonly index: Float64Array;
  private readonly fileDescriptor: number;
  private readonly cache = new LRUCache<number, WayDetails>({
    max: CACHED_WAY_COUNT,
    memoMethod: (wayId) => this.readDetails(wayId),
  });

  constructor(directory: string) {
    const { recordsPath, indexPath } = getRoadDetailsPaths(directory);
    this.index = new Float64Array(new Uint8Array(readFileSync(indexPath)).buffer);
    this.fileDescriptor = openSync(recordsPath, 'r');
  }

  getRoadName(wayId: number): RoadName {
    return this.cache.memo(wayId).road;
  }

  getSpeedLimit(edge: { wayId: number; isForward: boolean }): SpeedLimit | undefined {
    const details = this.cache.memo(edge.wayId);
    return edge.isForward ? details.forwardLimit : details.backwardLimit;
  }

  close(): void {
    closeSync(this.fileDescriptor);
  }

  private readDetails(wayId: number): WayDetails {
    const block = this.readBlock(wayId);
    const prefix = formatRecordPrefix(wayId);
    const prefixOffset = block.indexOf(prefix);
    if (prefixOffset < 0) return NO_DETAILS;
    const startOffset = prefixOffset + prefix.length;
    const endOffset = block.indexOf('\n', startOffset);
    const json = block.toString('utf8', startOffset, endOffset < 0 ? block.length : endOffset);
    return JSON.parse(json) as WayDetails;
  }

  /** Returns the last block that starts at or before `wayId`. */
  private readBlock(wayId: number): Buffer {
    let low = 0;
    let high = this.index.length / 2 - 1;
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if (this.index[2 * middle]! <= wayId) low = middle;
      else high = middle;
    }
    const startOffset = this.index[2 * low + 1]!;
    const block = Buffer.allocUnsafe(this.index[2 * high + 1]! - startOffset);
    return block.subarray(0, readSync(this.fileDescriptor, block, 0, block.length, startOffset));
  }
}
