import type { MigrationInterface, QueryRunner } from 'typeorm';

import { TABLE_OPTIONS } from '../table-options.ts';

export class CreateTraffic1799300000011 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE traffic_records (
        record_key VARCHAR(48) NOT NULL PRIMARY KEY,
        writer_id CHAR(36) NOT NULL,
        dataset_id VARCHAR(64) NOT NULL,
        content MEDIUMTEXT NOT NULL,
        updated_at DATETIME(3) NOT NULL,
        expires_at DATETIME(3) NOT NULL,
        INDEX traffic_records_updated_at (updated_at, record_key),
        INDEX traffic_records_expires_at (expires_at)
      ) ${TABLE_OPTIONS}`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE traffic_records');
  }
}
