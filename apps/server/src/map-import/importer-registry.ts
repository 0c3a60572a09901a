import { HazardImporter } from '../danger-zones/import/hazard-importer.ts';
import { SEARCH_IMPORTERS } from '../places/search-importers.ts';
import { ROUTING_IMPORTERS } from '../routing/routing-importers.ts';
import { BasemapImporter } from '../tiles/import/basemap-importer.ts';
import type { MapImporterFactory } from './map-importer.ts';

/** The road graph comes first, because it refuses a map without roads and hazards are matched on it. */
export const IMPORTER_FACTORIES: MapImporterFactory[] = [
  ...ROUTING_IMPORTERS,
  (context) => new HazardImporter(context),
  ...SEARCH_IMPORTERS,
  (context) => new BasemapImporter(context),
];
