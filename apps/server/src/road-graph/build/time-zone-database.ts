import type { BoundingBox } from '@virage/contracts';
import sqlite from 'node-sqlite3-wasm';

import type { TimeZoneRectangle } from './time-zone-grid.ts';

const WGS84_SRID = 4326;
const POLYGON_TYPE = 3;

/**
 * The part of a SpatiaLite database that Valhalla queries. Plain SQLite lacks the module of the
 * virtual table `SpatialIndex`, so its definition goes directly into the schema table.
 */
const SCHEMA_SQL = `
  CREATE TABLE tz_world (id INTEGER PRIMARY KEY, tzid TEXT, geom BLOB);
  CREATE TABLE idx_tz_world_geom (pkid INTEGER PRIMARY KEY, xmin, xmax, ymin, ymax);
  CREATE TABLE geometry_columns (
    f_table_name, f_geometry_column, geometry_type, coord_dimension, srid, spatial_index_enabled);
  INSERT INTO geometry_columns VALUES ('tz_world', 'geom', ${POLYGON_TYPE}, 2, ${WGS84_SRID}, 1);
  PRAGMA writable_schema = ON;
  INSERT INTO sqlite_master VALUES ('table', 'SpatialIndex', 'SpatialIndex', 0,
    'CREATE VIRTUAL TABLE SpatialIndex USING VirtualSpatialIndex()');`;

/** Without this database, Valhalla applies no time-conditional restriction. */
export function writeTimeZoneDatabase(path: string, rectangles: TimeZoneRectangle[]): void {
  const database = new sqlite.Database(path);
  try {
    database.exec(`BEGIN; ${SCHEMA_SQL}`);
    for (const [index, rectangle] of rectangles.entries()) {
      const { west, east, south, north, timeZone } = rectangle;
      const id = index + 1;
      const polygon = encodePolygon(rectangle);
      database.run('INSERT INTO tz_world VALUES (?, ?, ?)', [id, timeZone, polygon]);
      const indexRow = [id, west, east, south, north];
      database.run('INSERT INTO idx_tz_world_geom VALUES (?, ?, ?, ?, ?)', indexRow);
    }
    database.exec('COMMIT');
  } finally {
    database.close();
  }
}

/** Returns a little-endian SpatiaLite geometry: header, bounding box, type, one ring, end marker. */
function encodePolygon({ west, south, east, north }: BoundingBox): Buffer {
  const ring = [west, south, east, south, east, north, west, north, west, south];
  return Buffer.concat(
    [
      Uint8Array.of(0x00, 0x01),
      Int32Array.of(WGS84_SRID),
      Float64Array.of(west, south, east, north),
      Uint8Array.of(0x7c),
      Int32Array.of(POLYGON_TYPE, 1, ring.length / 2),
      Float64Array.from(ring),
      Uint8Array.of(0xfe),
    ].map(({ buffer }) => Buffer.from(buffer)),
  );
}
