import type { MigrationInterface, QueryRunner } from 'typeorm';

import { TABLE_OPTIONS } from '../table-options.ts';

export class CreateDatasets1799300000004 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE datasets (
        id VARCHAR(32) NOT NULL PRIMARY KEY,
        state ENUM('importing', 'active', 'previous', 'retired', 'deleted') NOT NULL,
        leased_until DATETIME(3) NULL
      ) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      CREATE TABLE dataset_files (
        path VARCHAR(255) NOT NULL,
        chunk_index INT UNSIGNED NOT NULL,
        content MEDIUMBLOB NOT NULL,
        PRIMARY KEY (path, chunk_index)
      ) ${TABLE_OPTIONS}`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE dataset_files, datasets');
  }
}
