import {
  appendFileSync,
  closeSync,
  openSync,
  readFileSync,
  readSync,
  writeFileSync,
} from 'node:fs';

import { sortedLastIndex } from 'es-toolkit/compat';
import { LRUCache } from 'lru-cache';

// A record file maps ids to JSON values, for data that must be readable while MySQL is down.
// `<path>.tsv` holds a prefix and the JSON of each record, in ascending id order. `<path>.index`
// holds two 64-bit floats for each block of records, its first id and its byte offset, and ends
// with Infinity and the size of the first file.

const BLOCK_RECORD_COUNT = 32;
const CACHED_RECORD_COUNT = 100_000;

/** JSON escapes both separators, so the prefix cannot occur inside a record. */
function formatRecordPrefix(id: number): string {
  return `\n${id}\t`;
}

export class RecordFileWriter<Value> {
  private readonly indexEntries: number[] = [];
  private blockRecords: string[] = [];
  private byteCount = 0;

  constructor(private readonly path: string) {}

  /** Records must arrive in ascending id order. */
  addRecord(id: number, value: Value): void {
    if (this.blockRecords.length === 0) this.indexEntries.push(id, this.byteCount);
    this.blockRecords.push(formatRecordPrefix(id) + JSON.stringify(value));
    if (this.blockRecords.length === BLOCK_RECORD_COUNT) this.writeBlock();
  }

  finishFiles(): void {
    this.writeBlock();
    this.indexEntries.push(Infinity, this.byteCount);
    writeFileSync(`${this.path}.index`, Float64Array.from(this.indexEntries));
  }

  private writeBlock(): void {
    const block = Buffer.from(this.blockRecords.join(''));
    appendFileSync(`${this.path}.tsv`, block);
    this.byteCount += block.length;
    this.blockRecords = [];
  }
}

export class RecordFileReader<Value extends object> {
  private readonly firstIds: Float64Array;
  private readonly byteOffsets: Float64Array;
  private readonly descriptor: number;
  private readonly cache = new LRUCache<number, Value>({
    max: CACHED_RECORD_COUNT,
    memoMethod: (id) => this.readRecord(id),
  });

  /** `defaultValue` is the value of every id without a record. */
  constructor(
    path: string,
    private readonly defaultValue: Value,
  ) {
    const entries = new Float64Array(new Uint8Array(readFileSync(`${path}.index`)).buffer);
    this.firstIds = entries.filter((_, index) => index % 2 === 0);
    this.byteOffsets = entries.filter((_, index) => index % 2 === 1);
    this.descriptor = openSync(`${path}.tsv`, 'r');
  }

  getRecord(id: number): Value {
    return this.cache.memo(id);
  }

  close(): void {
    closeSync(this.descriptor);
  }

  private readRecord(id: number): Value {
    const block = this.readBlock(id);
    const prefix = formatRecordPrefix(id);
    const prefixOffset = block.indexOf(prefix);
    if (prefixOffset < 0) return this.defaultValue;
    const startOffset = prefixOffset + prefix.length;
    const endOffset = block.indexOf('\n', startOffset);
    return JSON.parse(
      block.toString('utf8', startOffset, endOffset < 0 ? block.length : endOffset),
    ) as Value;
  }

  /** Returns the last block that starts at or before `id`. */
  private readBlock(id: number): Buffer {
    const blockIndex = sortedLastIndex(this.firstIds, id) - 1;
    if (blockIndex < 0) return Buffer.alloc(0);
    const startOffset = this.byteOffsets[blockIndex]!;
    const block = Buffer.allocUnsafe(this.byteOffsets[blockIndex + 1]! - startOffset);
    return block.subarray(0, readSync(this.descriptor, block, 0, block.length, startOffset));
  }
}
