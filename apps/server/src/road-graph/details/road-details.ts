import { join } from 'node:path';

import { LANGUAGES, type RoadName } from '@virage/contracts';

import { RecordFileReader, RecordFileWriter } from '../../datasets/record-file.ts';
import type { OsmTags } from '../../map-import/map-importer.ts';
import { parseSpeedLimit, type SpeedLimit } from './speed-limits.ts';

const FILE_NAME = 'road-details';

/** What a route needs to know about an OSM way, and Valhalla's graph does not store. */
interface WayDetails {
  road: RoadName;
  forwardLimit?: SpeedLimit;
  backwardLimit?: SpeedLimit;
}

/** Names and speed limits by OSM way. They are in a file, so that routes need no database. */
export class RoadDetails extends RecordFileReader<WayDetails> {
  constructor(directory: string) {
    super(join(directory, FILE_NAME), { road: {} });
  }

  getRoadName(wayId: number): RoadName {
    return this.getRecord(wayId).road;
  }

  getSpeedLimit(edge: { wayId: number; isForward: boolean }): SpeedLimit | undefined {
    const details = this.getRecord(edge.wayId);
    return edge.isForward ? details.forwardLimit : details.backwardLimit;
  }
}

export class RoadDetailsWriter extends RecordFileWriter<WayDetails> {
  constructor(directory: string) {
    super(join(directory, FILE_NAME));
  }

  addWay(wayId: number, tags: OsmTags): void {
    const road = parseRoadName(tags);
    const forwardLimit = parseSpeedLimit(tags, 'forward');
    const backwardLimit = tags.oneway === 'yes' ? undefined : parseSpeedLimit(tags, 'backward');
    if (road.name || road.numbers || forwardLimit || backwardLimit) {
      this.addRecord(wayId, { road, forwardLimit, backwardLimit });
    }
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
