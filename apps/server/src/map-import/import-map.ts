import type { DataSource } from 'typeorm';

export interface MapImportOptions {
  dataSource: DataSource;
  mapDataDirectory: string;
  files: string[];
  reportProgress?: (message: string) => void;
}

export function importMap(options: MapImportOptions): Promise<never> {
  return Promise.reject(new Error(`No importer is registered for ${options.files.join(', ')}.`));
}
