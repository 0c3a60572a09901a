import type { MigrationInterface, QueryRunner } from 'typeorm';

import { TABLE_OPTIONS } from '../table-options.ts';

export class CreateSyncRecords1799300000003 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE sync_accounts (
        user_id CHAR(36) NOT NULL PRIMARY KEY,
        version BIGINT NOT NULL,
        FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
      ) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      CREATE TABLE sync_devices (
        user_id CHAR(36) NOT NULL,
        device_id CHAR(36) NOT NULL,
        last_sequence BIGINT NOT NULL,
        last_change_at_ms BIGINT NOT NULL,
        synced_at DATETIME(3) NOT NULL,
        PRIMARY KEY (user_id, device_id),
        INDEX sync_devices_synced_at (synced_at),
        FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
      ) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      CREATE TABLE sync_records (
        user_id CHAR(36) NOT NULL,
        collection VARCHAR(16) NOT NULL,
        id VARCHAR(36) NOT NULL,
        value_json TEXT NULL,
        updated_at_ms BIGINT NOT NULL,
        version BIGINT NOT NULL,
        deleted_at DATETIME(3) NULL,
        PRIMARY KEY (user_id, collection, id),
        INDEX sync_records_version (user_id, version),
        INDEX sync_records_live (user_id, deleted_at, collection, updated_at_ms),
        INDEX sync_records_deleted_at (deleted_at),
        FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
      ) ${TABLE_OPTIONS}`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE sync_records, sync_devices, sync_accounts');
  }
}
