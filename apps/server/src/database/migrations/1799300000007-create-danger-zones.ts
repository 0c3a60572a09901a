import type { MigrationInterface } from 'typeorm';

export class CreateDangerZones1799300000007 implements MigrationInterface {
  async up(): Promise<void> {}

  async down(): Promise<void> {}
}
