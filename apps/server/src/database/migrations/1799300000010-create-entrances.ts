import type { MigrationInterface, QueryRunner } from 'typeorm';

import { TABLE_OPTIONS } from '../table-options.ts';

export class CreateEntrances1799300000010 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE buildings (
        spatial_key BIGINT NOT NULL,
        west DOUBLE NOT NULL,
        south DOUBLE NOT NULL,
        east DOUBLE NOT NULL,
        north DOUBLE NOT NULL,
        id VARCHAR(32) NOT NULL,
        shape MEDIUMTEXT NOT NULL,
        PRIMARY KEY (spatial_key, id),
        INDEX id (id)
      ) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      CREATE TABLE entrances (
        id VARCHAR(40) NOT NULL,
        site_id VARCHAR(32) NOT NULL,
        lat DOUBLE NULL,
        lng DOUBLE NULL,
        label VARCHAR(255) NULL,
        PRIMARY KEY (site_id, id),
        INDEX entrances_id (id)
      ) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      CREATE TABLE entrance_edits (
        id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
        entrance_id VARCHAR(40) NOT NULL,
        building_id VARCHAR(32) NOT NULL,
        action ENUM('add', 'move', 'label', 'remove') NOT NULL,
        state_before TEXT NULL,
        state_after TEXT NULL,
        author_id CHAR(36) NULL,
        created_at DATETIME(3) NOT NULL,
        reverted_at DATETIME(3) NULL,
        INDEX entrance_edits_entrance_id (entrance_id),
        INDEX entrance_edits_building_id (building_id),
        CONSTRAINT entrance_edits_author_id FOREIGN KEY (author_id) REFERENCES users (id) ON DELETE SET NULL
      ) ${TABLE_OPTIONS}`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE buildings, entrances, entrance_edits');
  }
}
