import type { MigrationInterface } from 'typeorm';

export class CreateTraffic1799300000011 implements MigrationInterface {
  async up(): Promise<void> {}

  async down(): Promise<void> {}
}
