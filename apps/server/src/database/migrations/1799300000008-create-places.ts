import type { MigrationInterface, QueryRunner } from 'typeorm';

import { TABLE_OPTIONS } from '../table-options.ts';

export class CreatePlaces1799300000008 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE places (
        id INT UNSIGNED NOT NULL PRIMARY KEY,
        provider_id VARCHAR(32) NOT NULL,
        category VARCHAR(24) NOT NULL,
        spatial_key BIGINT NOT NULL,
        lat DOUBLE NOT NULL,
        lng DOUBLE NOT NULL,
        street_id INT UNSIGNED NULL,
        site_id VARCHAR(32) NULL,
        details TEXT NOT NULL,
        INDEX places_spatial_key (spatial_key),
        INDEX provider_id (provider_id)
      ) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      CREATE TABLE house_numbers (
        street_id INT UNSIGNED NOT NULL,
        number_key VARCHAR(24) NOT NULL,
        place_id INT UNSIGNED NOT NULL,
        PRIMARY KEY (street_id, number_key, place_id)
      ) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      CREATE TABLE street_shapes (
        spatial_key BIGINT NOT NULL,
        west DOUBLE NOT NULL,
        south DOUBLE NOT NULL,
        east DOUBLE NOT NULL,
        north DOUBLE NOT NULL,
        id VARCHAR(32) NOT NULL,
        street_id INT UNSIGNED NOT NULL,
        shape TEXT NOT NULL,
        PRIMARY KEY (spatial_key, id)
      ) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      CREATE TABLE search_segments (
        id SMALLINT UNSIGNED NOT NULL PRIMARY KEY,
        west DOUBLE NOT NULL,
        south DOUBLE NOT NULL,
        east DOUBLE NOT NULL,
        north DOUBLE NOT NULL,
        locations MEDIUMBLOB NOT NULL
      ) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      CREATE TABLE search_postings (
        segment_id SMALLINT UNSIGNED NOT NULL,
        term VARCHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
        postings BLOB NOT NULL,
        PRIMARY KEY (segment_id, term)
      ) ${TABLE_OPTIONS}`);
    await queryRunner.query(`
      CREATE TABLE search_words (
        word VARCHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL PRIMARY KEY
      ) ${TABLE_OPTIONS}`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE places, house_numbers, street_shapes, search_segments, search_postings, search_words',
    );
  }
}
