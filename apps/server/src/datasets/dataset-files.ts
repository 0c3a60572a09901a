import { createReadStream, existsSync } from 'node:fs';
import { appendFile, mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';

import type { DataSource } from 'typeorm';

import type { Dataset } from './dataset.ts';

const TEMPLATE_NAME = 'dataset_files';
const CHUNK_SIZE_BYTES = 2 * 1024 * 1024;

/** Copies the dataset's directory into MySQL, from where the other instances download it. */
export async function uploadDatasetFiles(dataSource: DataSource, dataset: Dataset): Promise<void> {
  const tableName = dataset.getTableName(TEMPLATE_NAME);
  await dataSource.query('CREATE TABLE ?? LIKE ??', [tableName, TEMPLATE_NAME]);

  async function insertChunk(file: string, chunkIndex: number, chunk: Buffer): Promise<void> {
    const content = await promisify(gzip)(chunk, { level: constants.Z_BEST_SPEED });
    await dataSource.query('INSERT INTO ?? (path, chunk_index, content) VALUES (?)', [
      tableName,
      [relative(dataset.directory, file), chunkIndex, content],
    ]);
  }

  for (const entry of await readdir(dataset.directory, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const file = join(entry.parentPath, entry.name);
    let chunkCount = 0;
    for await (const chunk of createReadStream(file, { highWaterMark: CHUNK_SIZE_BYTES })) {
      await insertChunk(file, chunkCount++, chunk as Buffer);
    }
    if (chunkCount === 0) await insertChunk(file, 0, Buffer.alloc(0));
  }
}

/** Creates the dataset's directory unless it exists. It appears complete, or not at all. */
export async function downloadDatasetFiles(
  dataSource: DataSource,
  dataset: Dataset,
  signal: AbortSignal,
): Promise<void> {
  if (existsSync(dataset.directory)) return;
  const tableName = dataset.getTableName(TEMPLATE_NAME);
  const chunks = await dataSource.query<{ path: string; chunkIndex: number }[]>(
    'SELECT path, chunk_index AS chunkIndex FROM ?? ORDER BY path, chunk_index',
    [tableName],
  );
  await mkdir(dirname(dataset.directory), { recursive: true });
  const downloadDirectory = await mkdtemp(`${dataset.directory}.download-`);
  try {
    for (const { path, chunkIndex } of chunks) {
      signal.throwIfAborted();
      const [{ content }] = await dataSource.query<[{ content: Buffer }]>(
        'SELECT content FROM ?? WHERE path = ? AND chunk_index = ?',
        [tableName, path, chunkIndex],
      );
      const file = join(downloadDirectory, path);
      await mkdir(dirname(file), { recursive: true });
      await appendFile(file, await promisify(gunzip)(content));
    }
    await rename(downloadDirectory, dataset.directory);
  } catch (error) {
    // Another instance that shares the directory may have completed the same download.
    if (!existsSync(dataset.directory)) throw error;
  } finally {
    await rm(downloadDirectory, { recursive: true, force: true });
  }
}
