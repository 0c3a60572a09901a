import type { MigrationInterface } from 'typeorm';

export class CreateChat1799300000013 implements MigrationInterface {
  async up(): Promise<void> {}

  async down(): Promise<void> {}
}
