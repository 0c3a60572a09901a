import { join } from 'node:path';

import type { Coordinate } from '@virage/contracts';
import { getCountryCode, toCoordinate, toPoint } from '@virage/geo';
import { sortedIndexOf } from 'es-toolkit/compat';

import { RecordFileWriter } from '../../datasets/record-file.ts';
import type {
  ImportContext,
  ImportCounts,
  MapImporter,
  MapNode,
  MapRelation,
  MapWay,
  OsmTags,
} from '../../map-import/map-importer.ts';
import { RecordSorter } from '../../map-import/record-sorter.ts';
import { GraphReader } from '../../road-graph/tiles/graph-reader.ts';
import { getTileArchivePath } from '../../road-graph/valhalla/valhalla-config.ts';
import { getHazardsPath, type Hazard, type WayHazards } from '../hazard.ts';
import { CameraCollector } from './cameras.ts';
import { findCurves } from './find-curves.ts';
import { generateSchoolHazards, isSchool, type School } from './schools.ts';

const STREET_PATTERN = /^(trunk|primary|secondary|tertiary|unclassified|residential)/;

/** Attaches hazards to ways. It reads the road graph, so it finishes after the graph's importer. */
export class HazardImporter implements MapImporter {
  private readonly hazardsByWayId: RecordSorter<Hazard>;
  private readonly schoolsByCell: RecordSorter<School>;
  private readonly cameras: CameraCollector;
  /** In ascending order, at 8 bytes each. */
  private readonly crossingNodeIds: number[] = [];

  constructor(private readonly context: ImportContext) {
    this.hazardsByWayId = new RecordSorter(join(context.temporaryDirectory, 'hazards'));
    this.schoolsByCell = new RecordSorter(join(context.temporaryDirectory, 'schools'));
    this.cameras = new CameraCollector(context.getNodeCoordinate);
  }

  addNode(node: MapNode): void {
    this.cameras.addNode(node);
    if (isUnsignalledCrossing(node.tags)) this.crossingNodeIds.push(node.id);
    if (isSchool(node.tags)) this.addSchool(`n${node.id}`, [toCoordinate(node)]);
  }

  addWay(way: MapWay): void {
    if (isSchool(way.tags)) this.addSchool(`w${way.id}`, way.coordinates);
    for (const hazard of findCurves(way)) this.hazardsByWayId.addRecord(way.id, hazard);
    if (!STREET_PATTERN.test(way.tags.highway ?? '')) return;
    way.nodeIds.forEach((nodeId, index) => {
      if (sortedIndexOf(this.crossingNodeIds, nodeId) < 0) return;
      this.hazardsByWayId.addRecord(way.id, {
        id: `n${nodeId}`,
        kind: 'crossing',
        ...toPoint(way.coordinates[index]!),
      });
    });
  }

  addRelation(relation: MapRelation): void {
    this.cameras.addRelation(relation);
    if (!isSchool(relation.tags)) return;
    for (const [outline] of relation.polygons) this.addSchool(`r${relation.id}`, outline!);
  }

  async finishImport(): Promise<ImportCounts> {
    this.context.reportProgress('Locating the danger zones');
    const reader = new GraphReader(getTileArchivePath(this.context.dataset.directory));
    try {
      this.addHazards(this.cameras.generateHazards(reader));
      for await (const [, schools] of this.schoolsByCell.readGroups()) {
        for (const school of schools) this.addHazards(generateSchoolHazards(reader, school));
      }
    } finally {
      reader.close();
    }

    const writer = new RecordFileWriter<WayHazards>(getHazardsPath(this.context.dataset));
    let wayCount = 0;
    for await (const [wayId, hazards] of this.hazardsByWayId.readGroups()) {
      writer.addRecord(wayId, { countryCode: getCountryCode(hazards[0]!), hazards });
      wayCount++;
    }
    writer.finishFiles();
    return { 'roads with danger zones': wayCount };
  }

  /** Schools are matched one square degree at a time, which keeps their graph tiles cached. */
  private addSchool(id: string, coordinates: Coordinate[]): void {
    const [lat, lng] = coordinates[0]!;
    this.schoolsByCell.addRecord(Math.floor(lat) * 360 + Math.floor(lng), { id, coordinates });
  }

  private addHazards(hazards: Iterable<[wayId: number, Hazard]>): void {
    for (const [wayId, hazard] of hazards) this.hazardsByWayId.addRecord(wayId, hazard);
  }
}

/** At a signalled crossing, the lights protect pedestrians. */
function isUnsignalledCrossing(tags: OsmTags): boolean {
  return (
    tags.highway === 'crossing' &&
    tags.crossing !== 'traffic_signals' &&
    tags.crossing !== 'no' &&
    tags['crossing:signals'] !== 'yes'
  );
}
