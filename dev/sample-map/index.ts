import { join } from 'node:path';

import type { OsmBuilder } from '../osm/osm-builder.ts';
import { addHouses } from './houses.ts';
import { addLandmarks } from './landmarks.ts';
import { addOutskirts } from './outskirts.ts';
import { addStreets } from './streets.ts';
import { TownBuilder } from './town-builder.ts';

export { getPlanPoint, SAMPLE_LOCATIONS } from './town-plan.ts';

/** Generates Belrive, a small imaginary French town. */
export function createSampleMap(): OsmBuilder {
  const town = new TownBuilder();
  addStreets(town);
  addOutskirts(town);
  addLandmarks(town);
  addHouses(town);
  return town.osm;
}

/** Returns the path of the file. */
export function writeSampleMap(outputDirectory: string): Promise<string> {
  return createSampleMap().writeFile(join(outputDirectory, 'belrive.osm'));
}
