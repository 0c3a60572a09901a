import type { DataSource } from 'typeorm';

import { OperatorError } from '../common/operator-error.ts';
import { runWithDatabaseLock } from '../database/data-source.ts';
import type { Dataset } from '../datasets/dataset.ts';
import { DatasetCatalog } from '../datasets/dataset-catalog.ts';
import { uploadDatasetFiles } from '../datasets/dataset-files.ts';
import { ImportSession } from './import-session.ts';
import { createImporters } from './importer-registry.ts';
import type { ImportCounts } from './map-importer.ts';
import { type InputFile, inspectInputFile, sortInputFiles } from './osm/input-files.ts';
import { streamFeatures } from './stream-features.ts';

const STORAGE_ERROR_CODES = ['EACCES', 'EDQUOT', 'EEXIST', 'ENOSPC', 'ENOTDIR', 'EROFS'];

interface MapStorage {
  dataSource: DataSource;
  mapDataDirectory: string;
}

interface MapImportOptions extends MapStorage {
  files: string[];
  reportProgress?: (message: string) => void;
}

interface MapImportResult {
  dataset: Dataset;
  counts: ImportCounts;
}

/** Builds a dataset beside the live one, and activates it only when it is complete. */
export async function importMap(options: MapImportOptions): Promise<MapImportResult> {
  const { dataSource, files, reportProgress = () => {} } = options;
  const inputs: InputFile[] = [];
  for (const file of new Set(files)) inputs.push(await inspectInputFile(file));

  return runWithImportLock(options, async (catalog) => {
    const deleteUnusedDatasets = async () => {
      await catalog.retireUnfinishedDatasets();
      await catalog.deleteUnusedDatasets(new Date());
    };
    await deleteUnusedDatasets();
    try {
      const dataset = await catalog.createDataset(new Date());
      const counts = await runImporters(
        inputs,
        new ImportSession(dataset, dataSource, reportProgress),
      );
      reportProgress('Storing the files for other instances');
      await uploadDatasetFiles(dataSource, dataset);
      await catalog.activateDataset(dataset);
      return { dataset, counts };
    } finally {
      await deleteUnusedDatasets();
    }
  });
}

/** Activates the previous dataset. A second call undoes the first. */
export function rollBackMap(storage: MapStorage): Promise<Dataset> {
  return runWithImportLock(storage, (catalog) => catalog.activatePreviousDataset());
}

function runWithImportLock<Result>(
  { dataSource, mapDataDirectory }: MapStorage,
  task: (catalog: DatasetCatalog) => Promise<Result>,
): Promise<Result> {
  return runWithDatabaseLock(dataSource, 'map import', 0, () =>
    task(new DatasetCatalog(dataSource, mapDataDirectory)),
  ).catch((error: NodeJS.ErrnoException) => {
    if (!STORAGE_ERROR_CODES.includes(error.code ?? '')) throw error;
    throw new OperatorError(`Cannot write to MAP_DATA_DIRECTORY (${error.message}).`);
  });
}

async function runImporters(inputs: InputFile[], session: ImportSession): Promise<ImportCounts> {
  try {
    const files = await sortInputFiles(inputs, session.temporaryDirectory, session.reportProgress);
    const importers = createImporters(session);
    await streamFeatures(files, importers, session);
    await session.flushInserters();

    const counts: ImportCounts = {};
    for (const importer of importers) {
      Object.assign(counts, await importer.finishImport());
      await session.flushInserters();
    }
    return counts;
  } finally {
    await session.closeSession();
  }
}
