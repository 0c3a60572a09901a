import type { MapImporterFactory } from '../map-import/map-importer.ts';

export const SEARCH_IMPORTERS: MapImporterFactory[] = [];
