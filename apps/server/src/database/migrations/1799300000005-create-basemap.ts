import type { MigrationInterface } from 'typeorm';

export class CreateBasemap1799300000005 implements MigrationInterface {
  async up(): Promise<void> {}

  async down(): Promise<void> {}
}
