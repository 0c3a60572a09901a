import { closeSync, openSync, readSync } from 'node:fs';

import { LRUCache } from 'lru-cache';

const PAGE_BYTES = 8192;
/** Lets an integer that starts in one page end in the next. */
const PAGE_OVERLAP_BYTES = 3;
const MAX_CACHED_PAGE_COUNT = 8192;

/** Synchronous random access to an immutable file of any size, through a bounded page cache. */
export class PagedFile {
  private fileDescriptor: number;
  private readonly pageByIndex = new LRUCache<number, DataView>({ max: MAX_CACHED_PAGE_COUNT });
  /** Consecutive reads are mostly from one page. */
  private lastPage = { offset: -PAGE_BYTES, view: new DataView(new ArrayBuffer(0)) as DataView };

  constructor(path: string) {
    this.fileDescriptor = openSync(path, 'r');
  }

  /** Reads a little-endian bit field of at most 25 bits. `firstBit` counts from `offset`. */
  readBits(offset: number, firstBit: number, bitCount: number): number {
    return (this.readUint32(offset + (firstBit >> 3)) >>> (firstBit & 7)) & ((1 << bitCount) - 1);
  }

  readUint32(offset: number): number {
    const start = offset - this.lastPage.offset;
    if (start < 0 || start >= PAGE_BYTES) this.loadPage(Math.floor(offset / PAGE_BYTES));
    return this.lastPage.view.getUint32(offset - this.lastPage.offset, true);
  }

  /** Reads past the cache. */
  readBytes(offset: number, byteCount: number): Buffer {
    const bytes = Buffer.alloc(byteCount);
    readSync(this.fileDescriptor, bytes, 0, byteCount, offset);
    return bytes;
  }

  close(): void {
    closeSync(this.fileDescriptor);
    // A late call must fail, not reach the next file that gets this descriptor.
    this.fileDescriptor = -1;
  }

  private loadPage(pageIndex: number): void {
    const offset = pageIndex * PAGE_BYTES;
    let view = this.pageByIndex.get(pageIndex);
    if (!view) {
      view = new DataView(this.readBytes(offset, PAGE_BYTES + PAGE_OVERLAP_BYTES).buffer);
      this.pageByIndex.set(pageIndex, view);
    }
    this.lastPage = { offset, view };
  }
}
