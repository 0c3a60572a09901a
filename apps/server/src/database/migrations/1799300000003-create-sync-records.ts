import type { MigrationInterface } from 'typeorm';

export class CreateSyncRecords1799300000003 implements MigrationInterface {
  async up(): Promise<void> {}

  async down(): Promise<void> {}
}
