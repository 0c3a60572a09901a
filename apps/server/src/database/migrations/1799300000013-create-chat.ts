import type { MigrationInterface, QueryRunner } from 'typeorm';

import { TABLE_OPTIONS } from '../table-options.ts';

export class CreateChat1799300000013 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE chat_channels (
        id VARCHAR(64) NOT NULL PRIMARY KEY,
        kind ENUM('region', 'corridor') NOT NULL,
        road_key CHAR(16) NULL,
        names_json TEXT NOT NULL,
        center_lat DOUBLE NOT NULL,
        center_lng DOUBLE NOT NULL,
        INDEX chat_channels_road_key (road_key, center_lat)
      ) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      CREATE TABLE chat_messages (
        id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
        channel_id VARCHAR(64) NOT NULL,
        author_id CHAR(36) NOT NULL,
        author_sequence INT NOT NULL,
        client_message_id CHAR(36) NULL,
        text MEDIUMTEXT NOT NULL,
        created_at DATETIME(3) NOT NULL,
        hidden BOOLEAN NOT NULL DEFAULT FALSE,
        flag_count INT NOT NULL DEFAULT 0,
        INDEX chat_messages_channel (channel_id, hidden, id),
        INDEX chat_messages_created_at (created_at),
        UNIQUE INDEX chat_messages_author_sequence (author_id, author_sequence),
        UNIQUE INDEX chat_messages_client_message_id (author_id, client_message_id),
        FOREIGN KEY (channel_id) REFERENCES chat_channels (id),
        FOREIGN KEY (author_id) REFERENCES users (id) ON DELETE CASCADE
      ) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      CREATE TABLE user_blocks (
        user_id CHAR(36) NOT NULL,
        blocked_user_id CHAR(36) NOT NULL,
        PRIMARY KEY (user_id, blocked_user_id),
        FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
        FOREIGN KEY (blocked_user_id) REFERENCES users (id) ON DELETE CASCADE
      ) ${TABLE_OPTIONS}`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE user_blocks, chat_messages, chat_channels');
  }
}
