import { Injectable } from '@nestjs/common';
import { chunk, sortBy } from 'es-toolkit';
import { DataSource } from 'typeorm';

import { RetentionService } from '../retention/retention.service.ts';
import type { TrafficRecord } from './traffic-record.ts';

const WRITE_BATCH_SIZE = 1000;
const READ_BATCH_SIZE = 100;

type TrafficRow = Omit<TrafficRecord, 'content'> & { content: string };

@Injectable()
export class TrafficRecordRepository {
  constructor(
    private readonly dataSource: DataSource,
    retention: RetentionService,
  ) {
    retention.addRule({ table: 'traffic_records', column: 'expires_at', retentionS: 0 });
  }

  /** Replaces records of the same key. Rows are locked in key order, so parallel calls cannot deadlock. */
  async saveRecords(records: TrafficRecord[], writerId: string): Promise<void> {
    for (const batch of chunk(sortBy(records, ['key']), WRITE_BATCH_SIZE)) {
      const rows = batch.map(({ key, datasetId, content, updatedAt, expiresAt }) => [
        key,
        writerId,
        datasetId,
        JSON.stringify(content),
        updatedAt,
        expiresAt,
      ]);
      await this.dataSource.query(
        `INSERT INTO traffic_records (record_key, writer_id, dataset_id, content, updated_at, expires_at)
         VALUES ?
         ON DUPLICATE KEY UPDATE writer_id = VALUES(writer_id), dataset_id = VALUES(dataset_id),
           content = VALUES(content), updated_at = VALUES(updated_at), expires_at = VALUES(expires_at)`,
        [rows],
      );
    }
  }

  /** Streams the records of other writers that were updated at `since` or later, and last beyond `now`. */
  async *readRecords(since: Date, now: Date, ownWriterId: string): AsyncGenerator<TrafficRecord> {
    let cursor = { updatedAt: since, key: '' };
    for (;;) {
      const rows = await this.dataSource.query<TrafficRow[]>(
        `SELECT record_key AS \`key\`, dataset_id AS datasetId, content, updated_at AS updatedAt,
           expires_at AS expiresAt
         FROM traffic_records
         WHERE (updated_at > ? OR (updated_at = ? AND record_key > ?))
           AND expires_at > ? AND writer_id <> ?
         ORDER BY updated_at, record_key LIMIT ${READ_BATCH_SIZE}`,
        [cursor.updatedAt, cursor.updatedAt, cursor.key, now, ownWriterId],
      );
      for (const row of rows) {
        yield { ...row, content: JSON.parse(row.content) as TrafficRecord['content'] };
      }
      if (rows.length < READ_BATCH_SIZE) return;
      cursor = rows.at(-1)!;
    }
  }
}
