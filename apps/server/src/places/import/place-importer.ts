import { join } from 'node:path';

import {
  extractEditedEntrances,
  extractEntrance,
  extractSite,
  type SiteRecords,
} from '../../entrances/import/extract-sites.ts';
import { SiteIndex } from '../../entrances/import/site-index.ts';
import type { ImportContext, MapFeature, MapImporter } from '../../map-import/map-importer.ts';
import { extractParking, type ParkingRecords } from '../../parking/import/extract-parking.ts';
import { writeParking } from '../../parking/import/write-parking.ts';
import { extractAddresses, extractAssociatedStreet, extractStreet } from './extract-addresses.ts';
import { extractLocality } from './extract-localities.ts';
import { extractPoi } from './extract-pois.ts';
import { toFeature } from './feature.ts';
import { PartitionSorter } from './partition-sorter.ts';
import { PlaceTables } from './place-tables.ts';
import { PlaceWriter } from './place-writer.ts';
import { type PlaceRecords, writePlaces } from './write-places.ts';

const EXTRACTORS = [
  extractLocality,
  extractStreet,
  extractAddresses,
  extractPoi,
  extractSite,
  extractEntrance,
  extractParking,
];

/**
 * Imports places, entrances and parking in two passes. The first extracts records from the features
 * and sorts them by location on disk. The second joins and writes them one partition at a time.
 */
export function createPlaceImporter(context: ImportContext): MapImporter {
  const sorter = new PartitionSorter<PlaceRecords & SiteRecords & ParkingRecords>(
    join(context.temporaryDirectory, 'place-records'),
  );

  function addFeature(element: MapFeature): void {
    const feature = toFeature(element);
    if (feature) for (const extractRecords of EXTRACTORS) extractRecords(feature, sorter);
  }

  return {
    addNode: addFeature,
    addWay: addFeature,
    addRelation(relation) {
      extractAssociatedStreet(relation, context, sorter);
      addFeature(relation);
    },
    async finishImport() {
      context.reportProgress('Indexing places, entrances and parking');
      await extractEditedEntrances(context.dataSource, sorter);
      const tables = new PlaceTables(context);
      await tables.createTables();
      const writer = new PlaceWriter(tables);
      for await (const partition of sorter.readPartitions()) {
        const sites = new SiteIndex(partition);
        sites.writeRows(tables);
        writePlaces(partition, sites, writer);
        writeParking(partition, writer);
        await tables.waitForCapacity();
      }
      await writer.index.finishIndex();
      await tables.buildDeferredIndexes();
      return {
        places: tables.getRowCount('places'),
        'house numbers': tables.getRowCount('house_numbers'),
        entrances: tables.getRowCount('entrances'),
        'parking spots': tables.getRowCount('parking_spots'),
      };
    },
  };
}
