import type { MigrationInterface, QueryRunner } from 'typeorm';

import { TABLE_OPTIONS } from '../table-options.ts';

export class CreateRateLimits1799300000001 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE action_logs (
        action_key VARCHAR(128) NOT NULL PRIMARY KEY,
        times_ms TEXT NOT NULL,
        expires_at DATETIME(3) NOT NULL,
        INDEX action_logs_expires_at (expires_at)
      ) ${TABLE_OPTIONS}`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE action_logs');
  }
}
