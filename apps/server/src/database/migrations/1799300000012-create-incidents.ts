import type { MigrationInterface, QueryRunner } from 'typeorm';

import { TABLE_OPTIONS } from '../table-options.ts';

export class CreateIncidents1799300000012 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE incidents (
        id VARCHAR(64) NOT NULL PRIMARY KEY,
        type VARCHAR(16) NOT NULL,
        lat DOUBLE NOT NULL,
        lng DOUBLE NOT NULL,
        heading DOUBLE NOT NULL,
        comment TEXT NULL,
        author_id CHAR(36) NULL,
        confirmations INT NOT NULL,
        dismissals INT NOT NULL,
        is_hidden BOOLEAN NOT NULL,
        version INT NOT NULL,
        created_at DATETIME(3) NOT NULL,
        updated_at DATETIME(3) NOT NULL,
        expires_at DATETIME(3) NOT NULL,
        INDEX incidents_type_lat (type, lat),
        INDEX incidents_updated_at (updated_at),
        INDEX incidents_expires_at (expires_at),
        FOREIGN KEY (author_id) REFERENCES users (id) ON DELETE SET NULL
      ) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      CREATE TABLE incident_reports (
        id VARCHAR(64) NOT NULL PRIMARY KEY,
        incident_id VARCHAR(64) NOT NULL,
        user_id CHAR(36) NULL,
        FOREIGN KEY (incident_id) REFERENCES incidents (id) ON DELETE CASCADE,
        FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE SET NULL
      ) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      CREATE TABLE incident_votes (
        incident_id VARCHAR(64) NOT NULL,
        email_hash CHAR(64) NOT NULL,
        PRIMARY KEY (incident_id, email_hash),
        FOREIGN KEY (incident_id) REFERENCES incidents (id) ON DELETE CASCADE
      ) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      CREATE TABLE incident_type_locks (type VARCHAR(16) NOT NULL PRIMARY KEY) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      INSERT INTO incident_type_locks
      VALUES ('accident'), ('construction'), ('closed'), ('hazard'), ('police'), ('other')`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE incident_type_locks, incident_votes, incident_reports, incidents',
    );
  }
}
