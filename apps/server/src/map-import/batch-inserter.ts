import type { DataSource } from 'typeorm';

export type ColumnValue = string | number | boolean | Buffer | null;

/** Escaping can double this size, which stays far below the smallest default packet limit. */
const BATCH_SIZE_BYTES = 512 * 1024;
const NUMBER_SIZE_BYTES = 10;

/** Collects rows into multi-row `INSERT` statements, which MySQL runs while the caller continues. */
export class BatchInserter {
  rowCount = 0;
  private rows: ColumnValue[][] = [];
  private sizeBytes = 0;
  private previousInsert: Promise<unknown> = Promise.resolve();
  private lastInsert: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly dataSource: DataSource,
    private readonly tableName: string,
    private readonly columnNames: string[],
  ) {}

  addRow(row: ColumnValue[]): void {
    this.rows.push(row);
    this.rowCount++;
    for (const value of row) {
      const hasLength = typeof value === 'string' || value instanceof Buffer;
      this.sizeBytes += hasLength ? value.length + 3 : NUMBER_SIZE_BYTES;
    }
    if (this.sizeBytes >= BATCH_SIZE_BYTES) this.sendBatch();
  }

  /** Resolves when at most one batch is pending. A loop that adds rows awaits it to bound memory. */
  async waitForCapacity(): Promise<void> {
    await this.previousInsert;
  }

  /** Resolves when every added row is in the table. */
  async flushRows(): Promise<void> {
    if (this.rows.length > 0) this.sendBatch();
    await this.lastInsert;
  }

  private sendBatch(): void {
    const parameters = [this.tableName, this.columnNames, this.rows];
    this.rows = [];
    this.sizeBytes = 0;
    this.previousInsert = this.lastInsert;
    this.lastInsert = this.lastInsert.then(() =>
      this.dataSource.query('INSERT INTO ?? (??) VALUES ?', parameters),
    );
    // A failure is reported by the next `waitForCapacity` or `flushRows`.
    this.lastInsert.catch(() => {});
  }
}
