import type { MigrationInterface, QueryRunner } from 'typeorm';

import { TABLE_OPTIONS } from '../table-options.ts';

export class CreateAccounts1799300000002 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE users (
        id CHAR(36) NOT NULL PRIMARY KEY,
        email VARCHAR(254) NOT NULL,
        email_hash CHAR(64) NOT NULL,
        nickname VARCHAR(1000) NOT NULL,
        nickname_key CHAR(64) NOT NULL,
        has_chosen_nickname BOOLEAN NOT NULL,
        role ENUM('driver', 'moderator') NOT NULL,
        created_at DATETIME(3) NOT NULL,
        UNIQUE INDEX users_email_hash (email_hash),
        UNIQUE INDEX users_nickname_key (nickname_key)
      ) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      CREATE TABLE sign_in_codes (
        email_hash CHAR(64) NOT NULL PRIMARY KEY,
        code_hash CHAR(64) NOT NULL,
        attempt_count INT NOT NULL,
        expires_at DATETIME(3) NOT NULL,
        INDEX sign_in_codes_expires_at (expires_at)
      ) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      CREATE TABLE bans (
        email_hash CHAR(64) NOT NULL PRIMARY KEY,
        user_id CHAR(36) NOT NULL,
        banned_until DATETIME(3) NOT NULL,
        INDEX bans_user_id (user_id),
        INDEX bans_banned_until (banned_until)
      ) ${TABLE_OPTIONS}`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE bans, sign_in_codes, users');
  }
}
