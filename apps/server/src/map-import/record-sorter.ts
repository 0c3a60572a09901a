import { createReadStream, writeFileSync } from 'node:fs';

const BUFFER_SIZE_BYTES = 32 * 1024 * 1024;
/** The longest number, with its two separators. */
const MAX_KEY_SIZE_BYTES = 26;

/** The records of one key in one run, as JSON values that each end with a comma. */
interface RunLine {
  key: number;
  json: string;
}

/** Groups any number of JSON records by a numeric key in bounded memory, with an external merge sort. */
export class RecordSorter<Value> {
  private readonly runFiles: string[] = [];
  /** Outside the JavaScript heap, which V8 lets grow to several times its live size. */
  private buffer: Buffer;
  private keys: number[] = [];
  /** Record `i` lies between offsets `i` and `i + 1` of the buffer. */
  private offsets = [0];

  constructor(
    private readonly filePrefix: string,
    bufferSizeBytes = BUFFER_SIZE_BYTES,
  ) {
    this.buffer = Buffer.allocUnsafe(bufferSizeBytes);
  }

  addRecord(key: number, value: Value): void {
    const json = `${JSON.stringify(value)},`;
    const maxSizeBytes = 3 * json.length;
    if (this.offsets.at(-1)! + maxSizeBytes > this.buffer.length) this.writeRun();
    if (maxSizeBytes > this.buffer.length) this.buffer = Buffer.allocUnsafe(maxSizeBytes);
    const offset = this.offsets.at(-1)!;
    this.keys.push(key);
    this.offsets.push(offset + this.buffer.write(json, offset));
  }

  /** Ends the additions. Yields the keys in ascending order, each with its values in the order of their addition. */
  async *readGroups(): AsyncGenerator<[key: number, values: Value[]]> {
    this.writeRun();
    this.buffer = Buffer.alloc(0);
    const runs = this.runFiles.map(readRun);
    try {
      const heads = await Promise.all(runs.map(async (run) => (await run.next()).value));
      while (heads.some(Boolean)) {
        const key = Math.min(...heads.map((head) => head?.key ?? Infinity));
        const parts: Value[][] = [];
        for (const [index, head] of heads.entries()) {
          if (head?.key !== key) continue;
          parts.push(JSON.parse(`[${head.json.slice(0, -1)}]`) as Value[]);
          heads[index] = (await runs[index]!.next()).value;
        }
        yield [key, parts.flat()];
      }
    } finally {
      for (const run of runs) await run.return(undefined);
    }
  }

  /** A run has one line for each key: the key, a tab and its records. JSON escapes both separators. */
  private writeRun(): void {
    const { keys, offsets } = this;
    const order = keys
      .map((_, index) => index)
      .sort((first, second) => keys[first]! - keys[second]!);
    const output = Buffer.allocUnsafe(offsets.at(-1)! + keys.length * MAX_KEY_SIZE_BYTES);
    let size = 0;
    order.forEach((index, position) => {
      if (position === 0 || keys[index] !== keys[order[position - 1]!])
        size += output.write(`${keys[index]}\t`, size);
      size += this.buffer.copy(output, size, offsets[index], offsets[index + 1]);
      if (keys[index] !== keys[order[position + 1] ?? keys.length])
        size += output.write('\n', size);
    });
    this.runFiles.push(`${this.filePrefix}-${this.runFiles.length}.tsv`);
    writeFileSync(this.runFiles.at(-1)!, output.subarray(0, size));
    this.keys = [];
    this.offsets = [0];
  }
}

/** `readline` would read a thousand lines ahead in every run, and a line can hold megabytes. */
async function* readRun(file: string): AsyncGenerator<RunLine, undefined> {
  let partialLine = '';
  for await (const text of createReadStream(file, 'utf8')) {
    const lines = (text as string).split('\n');
    lines[0] = partialLine + lines[0]!;
    partialLine = lines.pop()!;
    for (const line of lines) {
      const [key, json] = line.split('\t');
      yield { key: Number(key), json: json! };
    }
  }
}
