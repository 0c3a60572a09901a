import { MapFileError } from './map-file-error.ts';
import { compareElements, type OsmElement } from './osm-elements.ts';
import { readPbfFile } from './pbf-reader.ts';

interface MergeSource {
  batches: AsyncGenerator<OsmElement[], void>;
  pendingElements: OsmElement[];
}

/** Yields the elements of sorted PBF files in order, each of them once. */
export async function* mergePbfFiles(
  files: string[],
  reportBytesRead?: (sizeBytes: number) => void,
): AsyncGenerator<OsmElement[]> {
  const sources = new Set<MergeSource>(
    files.map((file) => ({
      batches: readSortedBatches(file, reportBytesRead),
      pendingElements: [],
    })),
  );
  try {
    for (;;) {
      // No later batch of any file can hold an element up to the smallest pending maximum.
      let limit: OsmElement | undefined;
      for (const source of sources) {
        if (source.pendingElements.length === 0) {
          source.pendingElements = (await source.batches.next()).value ?? [];
        }
        const lastElement = source.pendingElements.at(-1);
        if (!lastElement) sources.delete(source);
        else if (!limit || compareElements(lastElement, limit) < 0) limit = lastElement;
      }
      if (!limit) return;
      const parts = [...sources]
        .map(({ pendingElements }) => takeElementsUpTo(pendingElements, limit))
        .filter((part) => part.length > 0);
      yield parts.length === 1 ? parts[0]! : sortAndDeduplicate(parts.flat());
    }
  } finally {
    for (const { batches } of sources) await batches.return();
  }
}

/** Of the copies of an element, keeps the newest version, and then the one that clipping left most complete. */
export function sortAndDeduplicate(elements: OsmElement[]): OsmElement[] {
  return elements
    .sort(
      (first, second) =>
        compareElements(first, second) ||
        (second.version ?? 0) - (first.version ?? 0) ||
        countParts(second) - countParts(first),
    )
    .filter(
      (element, index) => index === 0 || compareElements(elements[index - 1]!, element) !== 0,
    );
}

function countParts(element: OsmElement): number {
  const tagCount = Object.keys(element.tags).length;
  if (element.type === 'node') return tagCount;
  return tagCount + (element.type === 'way' ? element.nodeIds : element.members).length;
}

function takeElementsUpTo(elements: OsmElement[], limit: OsmElement): OsmElement[] {
  const count = elements.findIndex((element) => compareElements(element, limit) > 0);
  return elements.splice(0, count < 0 ? elements.length : count);
}

async function* readSortedBatches(
  file: string,
  reportBytesRead?: (sizeBytes: number) => void,
): AsyncGenerator<OsmElement[], void> {
  let previous: OsmElement | undefined;
  for await (const batch of readPbfFile(file, reportBytesRead)) {
    for (const element of batch) {
      if (element.id <= 0 || (previous && compareElements(previous, element) >= 0)) {
        throw new MapFileError(
          file,
          `its header declares it sorted, but ${element.type} ${element.id} is out of order. Convert it to .osm with "osmium cat"`,
        );
      }
      previous = element;
    }
    if (batch.length > 0) yield batch;
  }
}
