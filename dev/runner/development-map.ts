import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { OperatorError } from '../../apps/server/src/common/operator-error.ts';
import { runWithDatabase } from '../../apps/server/src/database/data-source.ts';
import { writeSampleMap } from '../sample-map/index.ts';
import { runServerCommand } from '../server-process.ts';

async function downloadMap(url: URL, dataDirectory: string): Promise<string> {
  const urlHash = createHash('sha256').update(url.href).digest('hex').slice(0, 8);
  const filePath = join(dataDirectory, `${urlHash}-${basename(url.pathname)}`);
  if (existsSync(filePath)) return filePath;
  console.log(`Downloading ${url.href}`);
  try {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`status ${response.status}`);
    await writeFile(`${filePath}.partial`, response.body!);
  } catch (error) {
    throw new OperatorError(
      `Cannot download ${url.href} (${(error as Error).message}): check the URL given to --map.`,
    );
  }
  await rename(`${filePath}.partial`, filePath);
  return filePath;
}

/** `mapOption` is a path or a URL. Without it, the map is the sample town. */
export async function resolveMapFile(
  mapOption: string | undefined,
  dataDirectory: string,
): Promise<string> {
  if (mapOption === undefined) return writeSampleMap(dataDirectory);
  if (/^https?:\/\//.test(mapOption)) return downloadMap(new URL(mapOption), dataDirectory);
  const filePath = resolve(process.env.INIT_CWD ?? '', mapOption);
  if (!existsSync(filePath))
    throw new OperatorError(
      `${filePath} does not exist: give --map an .osm.pbf or .osm file, or its URL.`,
    );
  return filePath;
}

/** Imports `mapFile`, unless the database's active dataset came from a file with the same content. */
export async function importMapOnce(
  mapFile: string,
  dataDirectory: string,
  variables: { DATABASE_URL: string; MAP_DATA_DIRECTORY: string },
): Promise<void> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(mapFile), hash);
  const fileHash = hash.digest('hex');
  const describeImport = () =>
    runWithDatabase(variables.DATABASE_URL, async (dataSource) =>
      JSON.stringify([
        fileHash,
        await dataSource.query("SELECT id FROM datasets WHERE state = 'active'"),
      ]),
    );

  const recordFile = join(dataDirectory, 'last-import.json');
  if (existsSync(recordFile) && (await readFile(recordFile, 'utf8')) === (await describeImport()))
    return;
  await runServerCommand('import-map', [mapFile], variables, 'inherit');
  await writeFile(recordFile, await describeImport());
}
