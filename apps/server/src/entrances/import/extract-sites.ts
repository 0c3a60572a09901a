import {
  ENTRANCE_LABEL_MAX_LENGTH,
  ENTRANCE_MAX_SNAP_DISTANCE_M,
  type Point,
} from '@virage/contracts';
import { expandBoundingBox, getBoundingBoxAround } from '@virage/geo';
import { truncate } from 'es-toolkit/compat';
import type { DataSource } from 'typeorm';

import { getPointBox } from '../../places/geometry/box-index.ts';
import { encodeLines } from '../../places/geometry/shapes.ts';
import type { Feature } from '../../places/import/feature.ts';
import type { RecordSink } from '../../places/import/partition-sorter.ts';

/** A place sees the entrances of its building this far into the next partition. */
const ENTRANCE_MARGIN_M = 300;
const EDIT_BATCH_SIZE = 10_000;

const UNUSABLE_ENTRANCE_KINDS = ['emergency', 'exit', 'no'];
const RESIDENTIAL_BUILDING_KINDS = ['apartments', 'residential', 'dormitory'];

/** A building, or the named grounds of a place such as a hospital or a park. */
export interface SiteRecord {
  id: string;
  kind: 'building' | 'apartments' | 'grounds';
  shape: string;
}

export interface EntranceRecord extends Point {
  id: string;
  /** The value of the `entrance` tag. */
  kind: string;
  label?: string;
  name?: string;
}

export interface SiteRecords {
  site: SiteRecord;
  entrance: EntranceRecord;
  editedEntrance: Point & { id: string; buildingId: string };
}

export function extractSite(feature: Feature, sink: RecordSink<SiteRecords>): void {
  const { id, tags, rings, box } = feature;
  if (!rings) return;
  let kind: SiteRecord['kind'];
  if (tags.building && tags.building !== 'no') {
    kind = RESIDENTIAL_BUILDING_KINDS.includes(tags.building) ? 'apartments' : 'building';
  } else if (tags.name && (tags.amenity || tags.leisure || tags.tourism || tags.shop)) {
    kind = 'grounds';
  } else {
    return;
  }
  const reach = expandBoundingBox(box, ENTRANCE_MAX_SNAP_DISTANCE_M);
  sink.addRecord('site', { id, kind, shape: encodeLines(rings) }, reach);
}

export function extractEntrance(feature: Feature, sink: RecordSink<SiteRecords>): void {
  const { id, tags, point, line, rings } = feature;
  const kind = tags.entrance;
  if (!kind || line || rings || UNUSABLE_ENTRANCE_KINDS.includes(kind)) return;
  if (tags.access === 'no' || tags.exit === 'emergency' || tags.exit === 'only') return;
  const text = tags.ref ?? tags['entrance:ref'] ?? tags['addr:unit'] ?? tags.name;
  // A request that moves the entrance repeats its label, which must then be within the limit.
  const label =
    text && truncate(text, { length: ENTRANCE_LABEL_MAX_LENGTH, separator: ' ', omission: '…' });
  sink.addRecord(
    'entrance',
    { id, kind, label, name: tags.name, ...point },
    getBoundingBoxAround(point, ENTRANCE_MARGIN_M),
  );
}

/** Adds the last position of each entrance that users edited, so that it can follow a redrawn building. */
export async function extractEditedEntrances(
  dataSource: DataSource,
  sink: RecordSink<SiteRecords>,
): Promise<void> {
  let rows: { id: string; buildingId: string; state: string }[] = [];
  do {
    rows = await dataSource.query(
      `SELECT edit.entrance_id AS id, edit.building_id AS buildingId, edit.state_after AS state
      FROM entrance_edits edit JOIN (
        SELECT MAX(id) AS id FROM entrance_edits
        WHERE entrance_id > ? AND state_after IS NOT NULL AND reverted_at IS NULL
        GROUP BY entrance_id ORDER BY entrance_id LIMIT ${EDIT_BATCH_SIZE}
      ) latest ON latest.id = edit.id
      ORDER BY edit.entrance_id`,
      [rows.at(-1)?.id ?? ''],
    );
    for (const { id, buildingId, state } of rows) {
      const { lat, lng } = JSON.parse(state) as Point;
      sink.addRecord('editedEntrance', { id, buildingId, lat, lng }, getPointBox({ lat, lng }));
    }
  } while (rows.length === EDIT_BATCH_SIZE);
}
