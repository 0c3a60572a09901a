import type { MigrationInterface } from 'typeorm';

export class CreateIncidents1799300000012 implements MigrationInterface {
  async up(): Promise<void> {}

  async down(): Promise<void> {}
}
