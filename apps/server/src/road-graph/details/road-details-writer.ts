import { appendFileSync, writeFileSync } from 'node:fs';

import { LANGUAGES, type RoadName } from '@virage/contracts';

import type { OsmTags } from '../../map-import/map-importer.ts';
import { formatRecordPrefix, getRoadDetailsPaths, type WayDetails } from './road-details-format.ts';
import { parseSpeedLimit } from './speed-limits.ts';

const RECORDS_PER_BLOCK = 32;

export class RoadDetailsWriter {
  private readonly paths: ReturnType<typeof getRoadDetailsPaths>;
  private readonly indexEntries: number[] = [];
  private blockRecords: string[] = [];
  private byteCount = 0;

  constructor(directory: string) {
    this.paths = getRoadDetailsPaths(directory);
  }

  /** Ways must arrive in ascending id order. */
  addWay(wayId: number, tags: OsmTags): void {
    const details: WayDetails = {
      road: parseRoadName(tags),
      forwardLimit: parseSpeedLimit(tags, 'forward'),
      backwardLimit: tags.oneway === 'yes' ? undefined : parseSpeedLimit(tags, 'backward'),
    };
    const { road, forwardLimit, backwardLimit } = details;
    if (!road.name && !road.numbers && !forwardLimit && !backwardLimit) return;
    if (this.blockRecords.length === 0) this.indexEntries.push(wayId, this.byteCount);
    this.blockRecords.push(formatRecordPrefix(wayId) + JSON.stringify(details));
    if (this.blockRecords.length === RECORDS_PER_BLOCK) this.writeBlock();
  }

  finishFiles(): void {
    this.writeBlock();
    this.indexEntries.push(Infinity, this.byteCount);
    writeFileSync(this.paths.indexPath, Float64Array.from(this.indexEntries));
  }

  private writeBlock(): void {
    const block = Buffer.from(this.blockRecords.join(''));
    appendFileSync(this.paths.recordsPath, block);
    this.byteCount += block.length;
    this.blockRecords = [];
  }
}

function parseRoadName(tags: OsmTags): RoadName {
  const road: RoadName = {};
  const numbers = (tags.ref ?? '')
    .split(';')
    .map((number) => number.trim())
    .filter(Boolean);
  if (numbers.length > 0) road.numbers = numbers;
  if (!tags.name || numbers.includes(tags.name)) return road;
  road.name = tags.name;
  for (const language of LANGUAGES) {
    const name = tags[`name:${language}`];
    if (name && name !== tags.name) (road.localizedNames ??= {})[language] = name;
  }
  return road;
}
