import type { MigrationInterface } from 'typeorm';

export class CreateEntrances1799300000010 implements MigrationInterface {
  async up(): Promise<void> {}

  async down(): Promise<void> {}
}
