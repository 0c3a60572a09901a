import type { Coordinate, Point } from '@virage/contracts';
import { getBoundingBox, toCoordinate } from '@virage/geo';

import { toFixedPoint } from '../../map-import/osm/osm-elements.ts';
import type { PlaceTables } from '../import/place-tables.ts';
import { encodePostings, LOCATION_SIZE_BYTES, SEGMENT_SIZE } from './segment-format.ts';
import { TERM_KIND } from './terms.ts';

/** Builds the search index one segment at a time, from places that arrive in spatial order. */
export class IndexWriter {
  private segmentId = 0;
  private coordinates: Coordinate[] = [];
  private ordinalsByTerm = new Map<string, number[]>();

  constructor(private readonly tables: PlaceTables) {}

  /** Returns the id of the new entry. */
  addEntry(point: Point, termLists: string[][]): number {
    if (this.coordinates.length === SEGMENT_SIZE) this.writeSegment();
    const ordinal = this.coordinates.push(toCoordinate(point)) - 1;
    for (const terms of termLists) {
      for (const term of terms) {
        const ordinals = this.ordinalsByTerm.get(term);
        if (!ordinals) this.ordinalsByTerm.set(term, [ordinal]);
        else if (ordinals[ordinals.length - 1] !== ordinal) ordinals.push(ordinal);
      }
    }
    return this.segmentId * SEGMENT_SIZE + ordinal;
  }

  /** Writes the last segment, and the vocabulary against which typos are corrected. */
  async finishIndex(): Promise<void> {
    if (this.coordinates.length > 0) this.writeSegment();
    await this.tables.flushRows();
    const { dataSource, dataset } = this.tables.context;
    for (let segmentId = 0; segmentId < this.segmentId; segmentId++) {
      await dataSource.query(
        `INSERT IGNORE INTO ${dataset.getTableName('search_words')}
        SELECT SUBSTRING(term, 2) FROM ${dataset.getTableName('search_postings')}
        WHERE segment_id = ? AND (term LIKE '${TERM_KIND.name}%' OR term LIKE '${TERM_KIND.location}%')`,
        [segmentId],
      );
    }
  }

  private writeSegment(): void {
    const locations = Buffer.alloc(LOCATION_SIZE_BYTES * this.coordinates.length);
    this.coordinates
      .flat()
      .forEach((degrees, index) => locations.writeInt32LE(toFixedPoint(degrees), 4 * index));
    const { west, south, east, north } = getBoundingBox(this.coordinates);
    this.tables.addRow('search_segments', [this.segmentId, west, south, east, north, locations]);
    for (const term of [...this.ordinalsByTerm.keys()].sort()) {
      const postings = encodePostings(this.ordinalsByTerm.get(term)!);
      this.tables.addRow('search_postings', [this.segmentId, term, postings]);
    }
    this.segmentId++;
    this.coordinates = [];
    this.ordinalsByTerm = new Map();
  }
}
