import type { MigrationInterface, QueryRunner } from 'typeorm';

import { TABLE_OPTIONS } from '../table-options.ts';

export class CreateModeration1799300000014 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE moderation_cases (
        kind ENUM('message', 'incident') NOT NULL,
        id VARCHAR(64) NOT NULL,
        author_id CHAR(36) NULL,
        status ENUM('open', 'hidden', 'restored') NOT NULL DEFAULT 'open',
        flag_count INT NOT NULL DEFAULT 0,
        updated_at DATETIME(3) NOT NULL,
        PRIMARY KEY (kind, id),
        INDEX moderation_cases_status (status, flag_count),
        INDEX moderation_cases_updated_at (updated_at),
        FOREIGN KEY (author_id) REFERENCES users (id) ON DELETE SET NULL
      ) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      CREATE TABLE flags (
        kind ENUM('message', 'incident') NOT NULL,
        id VARCHAR(64) NOT NULL,
        email_hash CHAR(64) NOT NULL,
        created_at DATETIME(3) NOT NULL,
        PRIMARY KEY (kind, id, email_hash),
        INDEX flags_created_at (created_at)
      ) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      CREATE TABLE moderation_log (
        id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
        moderator_id CHAR(36) NOT NULL,
        author_id CHAR(36) NULL,
        type VARCHAR(16) NOT NULL,
        action_json TEXT NOT NULL,
        created_at DATETIME(3) NOT NULL,
        INDEX moderation_log_author (author_id, type),
        INDEX moderation_log_created_at (created_at)
      ) ${TABLE_OPTIONS}`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE moderation_log, flags, moderation_cases');
  }
}
