import type { MigrationInterface } from 'typeorm';

export class CreateParking1799300000009 implements MigrationInterface {
  async up(): Promise<void> {}

  async down(): Promise<void> {}
}
