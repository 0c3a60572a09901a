import type { MigrationInterface } from 'typeorm';

export class CreateAccounts1799300000002 implements MigrationInterface {
  async up(): Promise<void> {}

  async down(): Promise<void> {}
}
