import type { MigrationInterface, QueryRunner } from 'typeorm';

import { TABLE_OPTIONS } from '../table-options.ts';

export class CreateBasemap1799300000005 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE basemap_tiles (
        id INT UNSIGNED NOT NULL PRIMARY KEY,
        content MEDIUMBLOB NOT NULL,
        descendant_content BLOB NULL
      ) ${TABLE_OPTIONS}`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE basemap_tiles');
  }
}
