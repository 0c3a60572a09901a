import type { MigrationInterface, QueryRunner } from 'typeorm';

import { TABLE_OPTIONS } from '../table-options.ts';

export class CreateParking1799300000009 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE parking_spots (
        spatial_key BIGINT NOT NULL,
        west DOUBLE NOT NULL,
        south DOUBLE NOT NULL,
        east DOUBLE NOT NULL,
        north DOUBLE NOT NULL,
        place_id VARCHAR(32) NOT NULL,
        details MEDIUMTEXT NOT NULL,
        PRIMARY KEY (spatial_key, place_id)
      ) ${TABLE_OPTIONS}`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE parking_spots');
  }
}
