import { closeSync, createReadStream, openSync, writeFileSync } from 'node:fs';

const BUFFER_SIZE_BYTES = 48 * 1024 * 1024;
const RECORD_OVERHEAD_BYTES = 64;

type RecordGroup<Value> = [key: number, values: Value[]];

/** Groups any number of JSON records by a numeric key in bounded memory, with an external merge sort. */
export class RecordSorter<Value> {
  private readonly runFiles: string[] = [];
  private readonly buffer = new Map<number, string[]>();
  private bufferSizeBytes = 0;

  constructor(
    private readonly filePrefix: string,
    private readonly maxBufferSizeBytes = BUFFER_SIZE_BYTES,
  ) {}

  addRecord(key: number, value: Value): void {
    const json = JSON.stringify(value);
    if (!this.buffer.get(key)?.push(json)) this.buffer.set(key, [json]);
    this.bufferSizeBytes += json.length + RECORD_OVERHEAD_BYTES;
    if (this.bufferSizeBytes >= this.maxBufferSizeBytes) this.writeRun();
  }

  /** Yields the keys in ascending order, each with its values in the order of their addition. */
  async *readGroups(): AsyncGenerator<RecordGroup<Value>> {
    this.writeRun();
    const runs = this.runFiles.map((file) => this.readRun(file));
    try {
      const heads = await Promise.all(runs.map(async (run) => (await run.next()).value));
      while (heads.some(Boolean)) {
        const key = Math.min(...heads.map((head) => head?.[0] ?? Infinity));
        const parts: Value[][] = [];
        for (const [index, head] of heads.entries()) {
          if (head?.[0] !== key) continue;
          parts.push(head[1]);
          heads[index] = (await runs[index]!.next()).value;
        }
        yield [key, parts.flat()];
      }
    } finally {
      for (const run of runs) await run.return(undefined);
    }
  }

  /** A run holds one line of JSON for each key. */
  private writeRun(): void {
    this.runFiles.push(`${this.filePrefix}-${this.runFiles.length}.jsonl`);
    const descriptor = openSync(this.runFiles.at(-1)!, 'w');
    for (const key of Float64Array.from(this.buffer.keys()).sort()) {
      writeFileSync(descriptor, `[${key},[${this.buffer.get(key)!.join()}]]\n`);
    }
    closeSync(descriptor);
    this.buffer.clear();
    this.bufferSizeBytes = 0;
  }

  /** `readline` would read a thousand lines ahead in every run, and a line can hold megabytes. */
  private async *readRun(file: string): AsyncGenerator<RecordGroup<Value>, undefined> {
    let partialLine = '';
    for await (const text of createReadStream(file, 'utf8')) {
      const lines = (text as string).split('\n');
      lines[0] = partialLine + lines[0]!;
      partialLine = lines.pop()!;
      for (const line of lines) yield JSON.parse(line) as RecordGroup<Value>;
    }
  }
}
