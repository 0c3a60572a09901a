import type { MigrationInterface } from 'typeorm';

export class CreateRoadDetails1799300000006 implements MigrationInterface {
  async up(): Promise<void> {}

  async down(): Promise<void> {}
}
