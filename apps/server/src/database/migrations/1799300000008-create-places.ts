import type { MigrationInterface } from 'typeorm';

export class CreatePlaces1799300000008 implements MigrationInterface {
  async up(): Promise<void> {}

  async down(): Promise<void> {}
}
