import { join } from 'node:path';

import { toMerged } from 'es-toolkit';

import { readDefaultConfig, type ValhallaConfig } from './valhalla-tools.ts';

/** Limits the sum of a trip's straight-line legs. The default of 5,000 km does not span Russia. */
const MAX_TRIP_DISTANCE_M = 20_000_000;
/** A parking loop has a via point on most of its edges. */
const MAX_LOCATION_COUNT = 200;

/** Ends the search for alternatives early. The routes benchmark measures what that loses. */
const SEARCH_TUNING = { threshold_delta: 120, alternative_iterations_delta: 4000 };

export function getTileArchivePath(datasetDirectory: string): string {
  return join(datasetDirectory, 'graph-tiles.tar');
}

export async function createBuildConfig(
  tileDirectory: string,
  timeZoneDatabasePath: string,
): Promise<ValhallaConfig> {
  return toMerged(await readDefaultConfig(), {
    logging: { color: false },
    mjolnir: {
      tile_dir: tileDirectory,
      tile_extract: '',
      traffic_extract: '',
      admin: '',
      timezone: timeZoneDatabasePath,
      include_bicycle: false,
      include_pedestrian: false,
      // With this on and no admin database, Valhalla assumes left-hand traffic.
      data_processing: { use_admin_db: false },
    },
  });
}

export async function createServiceConfig(
  tileArchivePath: string,
  liveSpeedsPath: string,
): Promise<ValhallaConfig> {
  return toMerged(await readDefaultConfig(), {
    // Valhalla's log lines hold coordinates.
    logging: { type: '' },
    mjolnir: { tile_dir: '', tile_extract: tileArchivePath, traffic_extract: liveSpeedsPath },
    thor: { bidirectional_astar: SEARCH_TUNING },
    service_limits: {
      auto: { max_distance: MAX_TRIP_DISTANCE_M, max_locations: MAX_LOCATION_COUNT },
      hierarchy_limits: { allow_modification: true },
      allow_hard_exclusions: true,
      // Closed borders are passed as polygons.
      max_exclude_polygons_length: 100_000_000,
      max_exclude_polygons_vertices: 1_000_000,
    },
  });
}
