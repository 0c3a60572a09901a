import type { MigrationInterface, QueryRunner } from 'typeorm';

/** `heading` stays NOT NULL: a 1.0.0 instance would send the null, and phones reject that response. */
export class AddIncidentHeadingFlag1799300000015 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'ALTER TABLE incidents ADD is_heading_unknown BOOLEAN NOT NULL DEFAULT FALSE',
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE incidents DROP is_heading_unknown');
  }
}
