import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AllowUnknownIncidentHeading1799300000015 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE incidents MODIFY heading DOUBLE NULL');
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('UPDATE incidents SET heading = 0 WHERE heading IS NULL');
    await queryRunner.query('ALTER TABLE incidents MODIFY heading DOUBLE NOT NULL');
  }
}
