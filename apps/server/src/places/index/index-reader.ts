import type { BoundingBox, Point } from '@virage/contracts';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@virage/geo';
import { compact, partition } from 'es-toolkit';
import type { DataSource } from 'typeorm';

import type { Dataset } from '../../datasets/dataset.ts';
import { fromFixedPoint } from '../../map-import/osm/osm-elements.ts';
import { clampToBox } from '../geometry/box-index.ts';
import {
  addPostingsToBitmap,
  BITMAP_SIZE_BYTES,
  listBitmapOrdinals,
  LOCATION_SIZE_BYTES,
  SEGMENT_SIZE,
} from './segment-format.ts';
import { PREFIX_WILDCARD } from './terms.ts';

/** The nearest segments are read in one statement. Each further batch is this many times larger. */
const FIRST_BATCH_SIZE = 4;
const BATCH_GROWTH_FACTOR = 8;
const SCREENING_CLAUSE_COUNT = 3;

export interface Segment extends BoundingBox {
  id: number;
  locations: Buffer;
}

/** An entry matches if it has, for each clause, a term that one of the clause's lookups selects. */
export type Clause = string[];

export interface IndexEntry extends Point {
  id: number;
}

const matchBitmap = new Int32Array(BITMAP_SIZE_BYTES / 4);
const clauseBitmap = new Int32Array(BITMAP_SIZE_BYTES / 4);

/** Evaluates the queries of one request, and reads each posting list once for all of them. */
export class IndexReader {
  private readonly postingsByLookup = new Map<string, Map<number, Buffer[]>>();

  constructor(
    private readonly dataSource: DataSource,
    readonly dataset: Dataset,
    private readonly segments: Segment[],
  ) {}

  /** Returns up to `count` matches, nearest first. The most selective clause should come first. */
  async findNearest(
    clauses: Clause[],
    origin: Point,
    count: number,
    radiusM = Infinity,
  ): Promise<IndexEntry[]> {
    // Squared degrees on a plane: cheap, and a segment's box gives an exact lower bound.
    const lngScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
    const measurePoint = ({ lat, lng }: Point) =>
      (lat - origin.lat) ** 2 + ((lng - origin.lng) * lngScale) ** 2;
    const measureSegment = (segment: Segment) => measurePoint(clampToBox(origin, segment));
    const pendingSegments = this.segments.toSorted(
      (first, second) => measureSegment(first) - measureSegment(second),
    );
    let bound = (radiusM / METERS_PER_DEGREE) ** 2;
    const entries: (IndexEntry & { distance: number })[] = [];
    const keepNearestEntries = () => {
      entries.sort((first, second) => first.distance - second.distance).splice(count);
      if (entries.length === count) bound = entries.at(-1)!.distance;
    };

    for (let size = FIRST_BATCH_SIZE; ; size *= BATCH_GROWTH_FACTOR) {
      const batch = pendingSegments
        .splice(0, size)
        .filter((segment) => measureSegment(segment) <= bound);
      if (batch.length === 0) return entries;
      await this.visitMatches(clauses, batch, (id, lat, lng) => {
        const distance = measurePoint({ lat, lng });
        if (distance > bound) return;
        if (entries.push({ id, lat, lng, distance }) > 4 * count) keepNearestEntries();
      });
      keepNearestEntries();
    }
  }

  /** Returns every match in an area, which is given by its tests for a box and for a point. */
  async findInArea(
    clauses: Clause[],
    intersectsBox: (box: BoundingBox) => boolean,
    containsPoint: (point: Point) => boolean,
  ): Promise<IndexEntry[]> {
    const entries: IndexEntry[] = [];
    await this.visitMatches(clauses, this.segments.filter(intersectsBox), (id, lat, lng) => {
      const entry = { id, lat, lng };
      if (containsPoint(entry)) entries.push(entry);
    });
    return entries;
  }

  /** Returns those of `keys` that occur in a name or a location. */
  async findKnownKeys(keys: string[]): Promise<Set<string>> {
    if (keys.length === 0) return new Set();
    const rows = await this.dataSource.query<{ word: string }[]>(
      `SELECT word FROM ${this.dataset.getTableName('search_words')} WHERE word IN (?)`,
      [keys],
    );
    return new Set(rows.map(({ word }) => word));
  }

  /** Returns the houses whose number key is `baseNumber`, alone or before anything but a digit. */
  async findHouses(
    streetIds: number[],
    baseNumber: string,
  ): Promise<{ id: number; streetId: number; numberKey: string }[]> {
    if (streetIds.length === 0) return [];
    return this.dataSource.query(
      `SELECT place_id AS id, street_id AS streetId, number_key AS numberKey
      FROM ${this.dataset.getTableName('house_numbers')}
      WHERE street_id IN (?) AND number_key LIKE ? AND number_key NOT BETWEEN ? AND ?`,
      // In the binary collation, ":" follows "9".
      [streetIds, `${baseNumber}%`, `${baseNumber}0`, `${baseNumber}:`],
    );
  }

  private async visitMatches(
    clauses: Clause[],
    segments: Segment[],
    visit: (id: number, lat: number, lng: number) => void,
  ): Promise<void> {
    // The leading clauses rule out most segments, whose other posting lists are then never read.
    const screeningCounts = compact([
      segments.length > FIRST_BATCH_SIZE && 1,
      clauses.length > 2 * SCREENING_CLAUSE_COUNT && SCREENING_CLAUSE_COUNT,
    ]);
    let candidates = segments;
    for (const clauseCount of screeningCounts) {
      const leadingClauses = clauses.slice(0, clauseCount);
      await this.loadPostings(leadingClauses.flat(), candidates);
      candidates = candidates.filter((segment) => this.intersectClauses(segment, leadingClauses));
    }
    await this.loadPostings(clauses.flat(), candidates);

    for (const segment of candidates) {
      if (!this.intersectClauses(segment, clauses)) continue;
      for (const ordinal of listBitmapOrdinals(matchBitmap)) {
        const offset = ordinal * LOCATION_SIZE_BYTES;
        visit(
          segment.id * SEGMENT_SIZE + ordinal,
          fromFixedPoint(segment.locations.readInt32LE(offset)),
          fromFixedPoint(segment.locations.readInt32LE(offset + 4)),
        );
      }
    }
  }

  /** Returns whether the segment has matches, and if so leaves them in `matchBitmap`. */
  private intersectClauses(segment: Segment, clauses: Clause[]): boolean {
    matchBitmap.fill(-1);
    return clauses.every((clause) => {
      const postingLists = this.getPostings(segment, clause);
      if (postingLists.length === 0) return false;
      clauseBitmap.fill(0);
      for (const postings of postingLists) addPostingsToBitmap(postings, clauseBitmap);
      let remainingBits = 0;
      for (let index = 0; index < matchBitmap.length; index++) {
        matchBitmap[index]! &= clauseBitmap[index]!;
        remainingBits |= matchBitmap[index]!;
      }
      return remainingBits !== 0;
    });
  }

  private getPostings(segment: Segment, clause: Clause): Buffer[] {
    return clause.flatMap((lookup) => this.postingsByLookup.get(lookup)?.get(segment.id) ?? []);
  }

  private async loadPostings(lookups: string[], segments: Segment[]): Promise<void> {
    const isMissing = (lookup: string, { id }: Segment) =>
      !this.postingsByLookup.get(lookup)?.has(id);
    const missingLookups = [...new Set(lookups)].filter((lookup) =>
      segments.some((segment) => isMissing(lookup, segment)),
    );
    if (missingLookups.length === 0) return;
    const segmentIds = segments
      .filter((segment) => missingLookups.some((lookup) => isMissing(lookup, segment)))
      .map(({ id }) => id);
    const [patterns, terms] = partition(missingLookups, (lookup) =>
      lookup.endsWith(PREFIX_WILDCARD),
    );
    const conditions = [...patterns.map(() => 'term LIKE ?'), ...terms.map(() => 'term = ?')];
    const rows = await this.dataSource.query<
      { segment_id: number; term: string; postings: Buffer }[]
    >(
      `SELECT segment_id, term, postings
      FROM ${this.dataset.getTableName('search_postings')} FORCE INDEX (PRIMARY)
      WHERE segment_id IN (?) AND (${conditions.join(' OR ')})`,
      [segmentIds, ...patterns, ...terms],
    );

    for (const lookup of missingLookups) {
      const postingsBySegmentId = this.postingsByLookup.get(lookup) ?? new Map<number, Buffer[]>();
      this.postingsByLookup.set(lookup, postingsBySegmentId);
      for (const segmentId of segmentIds) postingsBySegmentId.set(segmentId, []);
      const prefix = lookup.endsWith(PREFIX_WILDCARD) ? lookup.slice(0, -1) : undefined;
      for (const { segment_id: segmentId, term, postings } of rows) {
        const isMatch = prefix ? term.startsWith(prefix) : term === lookup;
        if (isMatch) postingsBySegmentId.get(segmentId)!.push(postings);
      }
    }
  }
}
