import { HazardImporter } from '../danger-zones/import/hazard-importer.ts';
import { createPlaceImporter } from '../places/import/place-importer.ts';
import { BasemapImporter } from '../tiles/import/basemap-importer.ts';
import type { ImportContext, MapImporter } from './map-importer.ts';
import { createRoadImporter } from './road-importer.ts';

/** The road graph comes first, because it refuses a map without roads and hazards are matched on it. */
export function createImporters(context: ImportContext): MapImporter[] {
  return [
    createRoadImporter(context),
    new HazardImporter(context),
    createPlaceImporter(context),
    new BasemapImporter(context),
  ];
}
