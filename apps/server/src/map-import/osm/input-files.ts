import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { ElementSorter } from './element-sorter.ts';
import { MapFileError } from './map-file-error.ts';
import type { OsmElement } from './osm-elements.ts';
import { inspectPbfFile, readPbfFile } from './pbf-reader.ts';
import { readXmlFile } from './xml-reader.ts';

/** Far above every id that OpenStreetMap has assigned. */
const LOCAL_ID_BASE = 2 ** 40;
const LOCAL_IDS_PER_FILE = 2 ** 34;

const REASON_BY_ERROR_CODE: Record<string, string> = {
  ENOENT: 'the file does not exist',
  EISDIR: 'it is a directory',
  EACCES: 'permission to read it is denied',
};

export interface InputFile {
  file: string;
  isSorted: boolean;
  readElements(): AsyncGenerator<OsmElement[]>;
}

/** Identifies the format by content, and throws `MapFileError` for a file that cannot be imported. */
export async function inspectInputFile(file: string): Promise<InputFile> {
  const firstBytes = await buffer(createReadStream(file, { end: 255 })).catch(
    ({ code = '', message }: NodeJS.ErrnoException) => {
      throw new MapFileError(file, REASON_BY_ERROR_CODE[code] ?? message);
    },
  );
  if (firstBytes.length === 0) throw new MapFileError(file, 'the file is empty');
  const isXml = firstBytes.toString().trimStart().startsWith('<');
  if (!isXml && !firstBytes.includes('OSMHeader')) {
    throw new MapFileError(file, 'it is neither an .osm.pbf nor an uncompressed .osm file');
  }

  const isDeclaredSorted = !isXml && (await inspectPbfFile(file)).isSorted;
  const readElements = () => (isXml ? readXmlFile(file) : readPbfFile(file));
  for await (const [firstElement] of readElements()) {
    // Osmium sorts negative ids first, whereas their renumbered forms come last.
    if (firstElement)
      return { file, isSorted: isDeclaredSorted && firstElement.id > 0, readElements };
  }
  throw new MapFileError(file, 'it holds no map data');
}

/** Returns sorted PBF files that together hold the elements of `inputs`. */
export async function sortInputFiles(
  inputs: InputFile[],
  temporaryDirectory: string,
  reportProgress: (message: string) => void,
): Promise<string[]> {
  const files: string[] = [];
  for (const [index, input] of inputs.entries()) {
    if (input.isSorted) {
      files.push(input.file);
      continue;
    }
    reportProgress(`Sorting ${input.file}`);
    const sorter = new ElementSorter(join(temporaryDirectory, `input-${index}`));
    for await (const batch of input.readElements()) {
      for (const element of batch) {
        renumberLocalIds(element, LOCAL_ID_BASE + index * LOCAL_IDS_PER_FILE);
        sorter.addElement(element);
      }
    }
    files.push(...sorter.finishRuns());
  }
  return files;
}

/** An editor gives new elements negative ids, which are unique only within their file. */
function renumberLocalIds(element: OsmElement, firstId: number): void {
  const renumberId = (id: number) => (id > 0 ? id : firstId - id);
  element.id = renumberId(element.id);
  if (element.type === 'way') element.nodeIds = element.nodeIds.map(renumberId);
  if (element.type === 'relation') {
    for (const member of element.members) member.id = renumberId(member.id);
  }
}
