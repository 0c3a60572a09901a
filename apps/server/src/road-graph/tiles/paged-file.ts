import { closeSync, openSync, readSync } from 'node:fs';

import { LRUCache } from 'lru-cache';

const PAGE_BYTES = 8192;
const MAX_CACHED_PAGE_COUNT = 8192;

/** Synchronous random access to an immutable file of any size, through a bounded page cache. */
export class PagedFile {
  private fileDescriptor: number;
  private readonly pageByIndex = new LRUCache<number, Buffer>({ max: MAX_CACHED_PAGE_COUNT });

  constructor(path: string) {
    this.fileDescriptor = openSync(path, 'r');
  }

  /** The result may be a view of the cache, and must not be modified. */
  readBytes(offset: number, byteCount: number): Buffer {
    const pageIndex = Math.floor(offset / PAGE_BYTES);
    const start = offset - pageIndex * PAGE_BYTES;
    if (start + byteCount > PAGE_BYTES) return this.readFromDisk(offset, byteCount);
    let page = this.pageByIndex.get(pageIndex);
    if (!page) {
      page = this.readFromDisk(pageIndex * PAGE_BYTES, PAGE_BYTES);
      this.pageByIndex.set(pageIndex, page);
    }
    return page.subarray(start, start + byteCount);
  }

  /** Reads 32-bit integers past the cache. Valhalla runs on little-endian processors only. */
  readWords(offset: number, wordCount: number): Uint32Array {
    return new Uint32Array(this.readFromDisk(offset, wordCount * 4).buffer);
  }

  close(): void {
    closeSync(this.fileDescriptor);
    // A late call must fail, not reach the next file that gets this descriptor.
    this.fileDescriptor = -1;
  }

  private readFromDisk(offset: number, byteCount: number): Buffer {
    const bytes = Buffer.alloc(byteCount);
    readSync(this.fileDescriptor, bytes, 0, byteCount, offset);
    return bytes;
  }
}
