import type { MigrationInterface } from 'typeorm';

export class CreateDatasets1799300000004 implements MigrationInterface {
  async up(): Promise<void> {}

  async down(): Promise<void> {}
}
