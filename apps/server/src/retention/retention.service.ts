import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { DataSource } from 'typeorm';

import { Clock } from '../common/clock.ts';

const DELETION_INTERVAL_MS = 10 * 60_000;
const DELETION_BATCH_SIZE = 5000;

/** Rows of `table` are deleted `retentionS` after the time in `column`, which must be indexed. */
interface RetentionRule {
  table: string;
  column: string;
  retentionS: number;
}

@Injectable()
export class RetentionService {
  private readonly rules: RetentionRule[] = [];

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  addRule(rule: RetentionRule): void {
    this.rules.push(rule);
  }

  /** Deletes in batches, so that no statement holds its locks for long. */
  @Interval(DELETION_INTERVAL_MS)
  async deleteExpiredRows(): Promise<void> {
    for (const { table, column, retentionS } of this.rules) {
      const cutoff = new Date(this.clock.getTimeMs() - retentionS * 1000);
      let result: { affectedRows: number };
      do {
        result = await this.dataSource.query(
          `DELETE FROM ?? WHERE ?? < ? LIMIT ${DELETION_BATCH_SIZE}`,
          [table, column, cutoff],
        );
      } while (result.affectedRows === DELETION_BATCH_SIZE);
    }
  }
}
