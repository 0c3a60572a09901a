import { statSync } from 'node:fs';

import { sumBy } from 'es-toolkit';

import { assemblePolygons } from './geometry/assemble-polygons.ts';
import type { GeometryStore } from './geometry/geometry-store.ts';
import type { ImportSession } from './import-session.ts';
import type { MapImporter } from './map-importer.ts';
import { mergePbfFiles } from './osm/merge-elements.ts';
import { NO_TAGS, type OsmElement, type OsmType } from './osm/osm-elements.ts';

const PROGRESS_STEP_PERCENT = 5;

/** Passes the features of sorted PBF files to the importers, in one pass. */
export async function streamFeatures(
  files: string[],
  importers: MapImporter[],
  session: ImportSession,
): Promise<void> {
  const totalBytes = sumBy(files, (file) => statSync(file).size);
  const counts: Record<OsmType, number> = { node: 0, way: 0, relation: 0 };
  let bytesRead = 0;
  let reportedPercent = 0;

  function reportProgress(percent: number): void {
    reportedPercent = percent;
    const countTexts = Object.entries(counts).map(
      ([type, count]) => `${count.toLocaleString('en')} ${type}s`,
    );
    session.reportProgress(`Read ${percent}%: ${countTexts.join(', ')}`);
  }

  for await (const batch of mergePbfFiles(files, (sizeBytes) => (bytesRead += sizeBytes))) {
    const percent = Math.floor((100 * bytesRead) / totalBytes);
    if (percent >= reportedPercent + PROGRESS_STEP_PERCENT) reportProgress(percent);
    for (const element of batch) {
      counts[element.type]++;
      dispatchElement(element, importers, session.geometryStore);
    }
    await session.waitForInserters();
  }
  reportProgress(100);
}

function dispatchElement(
  element: OsmElement,
  importers: MapImporter[],
  store: GeometryStore,
): void {
  if (element.type === 'node') store.addNode(element);
  if (element.type === 'way') store.addWay(element);
  if (element.tags === NO_TAGS) return;

  if (element.type === 'node') {
    for (const importer of importers) importer.addNode?.(element);
  } else if (element.type === 'way') {
    const geometry = store.locateNodes(element.nodeIds);
    if (!geometry) return;
    const way = Object.assign(element, geometry);
    for (const importer of importers) importer.addWay?.(way);
  } else {
    const isArea = element.tags.type === 'multipolygon' || element.tags.type === 'boundary';
    const polygons = isArea
      ? assemblePolygons(element.members, (id) => store.getWayGeometry(id))
      : [];
    const relation = Object.assign(element, { polygons });
    for (const importer of importers) importer.addRelation?.(relation);
  }
}
