import type { MigrationInterface } from 'typeorm';

export class CreateModeration1799300000014 implements MigrationInterface {
  async up(): Promise<void> {}

  async down(): Promise<void> {}
}
