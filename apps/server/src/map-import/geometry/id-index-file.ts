import { closeSync, openSync, readSync, writeFileSync } from 'node:fs';

import { sortedLastIndex } from 'es-toolkit/compat';

/** A record is a 64-bit id and two 32-bit values, so a page is 4 KiB. */
const RECORD_SIZE_BYTES = 16;
const PAGE_RECORD_COUNT = 256;
const PAGE_SIZE_BYTES = RECORD_SIZE_BYTES * PAGE_RECORD_COUNT;

/**
 * A map on disk from ascending ids to pairs of 32-bit integers. Memory holds the first id of each
 * page (31 MB for a billion records) and a direct-mapped page cache of a fixed size.
 */
export class IdIndexFile {
  private readonly descriptor: number;
  private readonly firstIds: number[] = [];
  private readonly pageIndexBySlot: Int32Array;
  /** Views of the cache slots, followed by one slot for the last page, which is not on disk yet. */
  private readonly bytes: Uint8Array;
  private readonly ids: Float64Array;
  private readonly values: Int32Array;
  private lastPageRecordCount = 0;
  private recentPageIndex = 0;

  constructor(
    file: string,
    private readonly cachePageCount: number,
  ) {
    this.descriptor = openSync(file, 'w+');
    this.pageIndexBySlot = new Int32Array(cachePageCount).fill(-1);
    this.bytes = new Uint8Array((cachePageCount + 1) * PAGE_SIZE_BYTES);
    this.ids = new Float64Array(this.bytes.buffer);
    this.values = new Int32Array(this.bytes.buffer);
  }

  /** `id` must be greater than every id added before. */
  addRecord(id: number, firstValue: number, secondValue: number): void {
    if (this.lastPageRecordCount === PAGE_RECORD_COUNT) {
      writeFileSync(this.descriptor, this.bytes.subarray(this.cachePageCount * PAGE_SIZE_BYTES));
      this.lastPageRecordCount = 0;
    }
    if (this.lastPageRecordCount === 0) this.firstIds.push(id);
    const recordIndex = this.cachePageCount * PAGE_RECORD_COUNT + this.lastPageRecordCount++;
    this.ids[recordIndex * 2] = id;
    this.values[recordIndex * 4 + 2] = firstValue;
    this.values[recordIndex * 4 + 3] = secondValue;
  }

  findRecord(id: number): [number, number] | undefined {
    const pageIndex = this.findPageIndex(id);
    if (pageIndex < 0) return undefined;
    const isLastPage = pageIndex === this.firstIds.length - 1;
    let low = (isLastPage ? this.cachePageCount : this.loadPage(pageIndex)) * PAGE_RECORD_COUNT;
    let high = low + (isLastPage ? this.lastPageRecordCount : PAGE_RECORD_COUNT) - 1;
    while (low <= high) {
      const middle = (low + high) >> 1;
      const middleId = this.ids[middle * 2]!;
      if (middleId === id) return [this.values[middle * 4 + 2]!, this.values[middle * 4 + 3]!];
      if (middleId < id) low = middle + 1;
      else high = middle - 1;
    }
    return undefined;
  }

  closeFile(): void {
    closeSync(this.descriptor);
  }

  /** Returns -1 for an id below the first. The nodes of one way are mostly on one page. */
  private findPageIndex(id: number): number {
    const { firstIds, recentPageIndex } = this;
    if (firstIds[recentPageIndex]! <= id && id < firstIds[recentPageIndex + 1]!)
      return recentPageIndex;
    const pageIndex = sortedLastIndex(firstIds, id) - 1;
    this.recentPageIndex = Math.max(0, pageIndex);
    return pageIndex;
  }

  /** Returns the cache slot that holds the page. */
  private loadPage(pageIndex: number): number {
    const slot = pageIndex % this.cachePageCount;
    if (this.pageIndexBySlot[slot] !== pageIndex) {
      readSync(
        this.descriptor,
        this.bytes,
        slot * PAGE_SIZE_BYTES,
        PAGE_SIZE_BYTES,
        pageIndex * PAGE_SIZE_BYTES,
      );
      this.pageIndexBySlot[slot] = pageIndex;
    }
    return slot;
  }
}
