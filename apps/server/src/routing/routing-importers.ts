import type { MapImporterFactory } from '../map-import/map-importer.ts';

export const ROUTING_IMPORTERS: MapImporterFactory[] = [];
