import { existsSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import type { Point } from '@virage/contracts';

import { OperatorError } from '../apps/server/src/common/operator-error.ts';
import { createTemporaryDatabase, dropDatabase } from './database.ts';
import { buildServer, runServerCommand } from './server-process.ts';
import { startTemporaryServer, type TemporaryServer } from './temporary-server.ts';

const DATABASE_URL_SUFFIX = '.database-url';
const IMPORT_LOG_SUFFIX = '.import-log';

/**
 * Runs `task`, whose child processes may call the other functions of this module. Each map is
 * imported once, and removed at the end unless `MAP_CACHE_DIRECTORY` names a directory to keep it in.
 */
export async function runWithReferenceData(
  referenceDirectory: string | undefined,
  task: () => Promise<void>,
): Promise<void> {
  const directory = resolve(process.env.INIT_CWD ?? '', referenceDirectory ?? '');
  if (!referenceDirectory || !existsSync(join(directory, 'maps'))) {
    throw new OperatorError(
      'Expected, as the first argument, a directory that holds maps/ and cases/.',
    );
  }
  const isCacheKept = Boolean(process.env.MAP_CACHE_DIRECTORY);
  const cacheDirectory = (process.env.MAP_CACHE_DIRECTORY ||= await mkdtemp(
    join(tmpdir(), 'virage-maps-'),
  ));
  process.env.REFERENCE_DIRECTORY = directory;
  await mkdir(cacheDirectory, { recursive: true });
  try {
    await buildServer();
    await task();
  } finally {
    if (!isCacheKept) await removeMapCache(cacheDirectory);
  }
}

async function removeMapCache(cacheDirectory: string): Promise<void> {
  for (const fileName of await readdir(cacheDirectory)) {
    if (fileName.endsWith(DATABASE_URL_SUFFIX))
      await dropDatabase(await readFile(join(cacheDirectory, fileName), 'utf8'));
  }
  await rm(cacheDirectory, { recursive: true });
}

/** `mapName` is a file name in maps/ without its extension, such as `ua-kyiv`. */
export function getReferenceMapFile(mapName: string): string {
  return join(process.env.REFERENCE_DIRECTORY!, 'maps', `${mapName}.osm.pbf`);
}

/** `casesName` is a file name in cases/ without its extension, such as `routes`. */
export function readReferenceCases<Case>(casesName: string): Case[] {
  const text = readFileSync(
    join(process.env.REFERENCE_DIRECTORY!, 'cases', `${casesName}.jsonl`),
    'utf8',
  );
  return text
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => JSON.parse(line) as Case);
}

export interface Trip {
  origin: Point;
  destination: Point;
}

export function readReferenceTrips(mapName: string): Trip[] {
  return readReferenceCases<Trip & { map: string }>('routes')
    .filter(({ map }) => map === mapName)
    .map(({ origin, destination }) => ({ origin, destination }));
}

/** Writes a generated map into `outputDirectory`, and returns its path. */
type MapFileWriter = (outputDirectory: string) => string | Promise<string>;

async function importMapOnce(
  mapName: string,
  getMapFile: MapFileWriter = () => getReferenceMapFile(mapName),
) {
  const cacheDirectory = process.env.MAP_CACHE_DIRECTORY!;
  const MAP_DATA_DIRECTORY = resolve(cacheDirectory, mapName);
  const databaseUrlFile = MAP_DATA_DIRECTORY + DATABASE_URL_SUFFIX;
  if (!existsSync(databaseUrlFile)) {
    const DATABASE_URL = await createTemporaryDatabase();
    try {
      const output = await runServerCommand('import-map', [await getMapFile(cacheDirectory)], {
        DATABASE_URL,
        MAP_DATA_DIRECTORY,
      });
      await writeFile(MAP_DATA_DIRECTORY + IMPORT_LOG_SUFFIX, output);
    } catch (error) {
      await dropDatabase(DATABASE_URL);
      throw error;
    }
    await writeFile(databaseUrlFile, DATABASE_URL);
  }
  return { DATABASE_URL: await readFile(databaseUrlFile, 'utf8'), MAP_DATA_DIRECTORY };
}

/** Imports a map on its first use in the run, and returns what that import printed. */
export async function importReferenceMap(
  mapName: string,
  getMapFile?: MapFileWriter,
): Promise<string> {
  const { MAP_DATA_DIRECTORY } = await importMapOnce(mapName, getMapFile);
  return readFile(MAP_DATA_DIRECTORY + IMPORT_LOG_SUFFIX, 'utf8');
}

/**
 * Starts a server on a map that the whole run shares. A test that leaves traffic, incidents or
 * edits behind uses `startTemporaryServer` instead.
 */
export async function startReferenceServer(
  mapName: string,
  variables: Record<string, string> = {},
  getMapFile?: MapFileWriter,
): Promise<TemporaryServer> {
  const mapVariables = await importMapOnce(mapName, getMapFile);
  return startTemporaryServer({
    variables: { IP_RATE_LIMIT_MULTIPLIER: '1000', ...mapVariables, ...variables },
  });
}
