import { mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { OperatorError } from '../../common/operator-error.ts';
import type { MapWay, OsmTags } from '../../map-import/map-importer.ts';
import { RoadDetailsWriter } from '../details/road-details.ts';
import { writeTileArchive } from '../tiles/tile-archive.ts';
import { createBuildConfig, getTileArchivePath } from '../valhalla/valhalla-config.ts';
import { buildTiles } from '../valhalla/valhalla-tools.ts';
import { selectRoadTags } from './select-road-tags.ts';
import { writeTimeZoneDatabase } from './time-zone-database.ts';
import { TimeZoneGrid } from './time-zone-grid.ts';

const NO_ROADS_MESSAGE = 'The map files contain no road that a car can use.';

/** Writes a dataset's routing files to `outputDirectory`. */
export class RoadGraphBuilder {
  private readonly detailsWriter: RoadDetailsWriter;
  private readonly timeZoneGrid = new TimeZoneGrid();

  constructor(
    private readonly outputDirectory: string,
    private readonly temporaryDirectory: string,
  ) {
    this.detailsWriter = new RoadDetailsWriter(outputDirectory);
  }

  /** Returns the tags to write to the roads file, or undefined to leave the way out of it. */
  addWay(way: MapWay): OsmTags | undefined {
    const roadTags = selectRoadTags(way.tags);
    if (roadTags) {
      this.detailsWriter.addWay(way.id, way.tags);
      this.timeZoneGrid.addCoordinates(way.coordinates);
    }
    return roadTags;
  }

  /** `roadsFile` is a sorted PBF file of the ways that `addWay` selected. */
  async buildGraph(roadsFile: string): Promise<void> {
    const rectangles = this.timeZoneGrid.getRectangles();
    if (rectangles.length === 0) throw new OperatorError(NO_ROADS_MESSAGE);
    this.detailsWriter.finishFiles();
    const tileDirectory = join(this.temporaryDirectory, 'graph-tiles');
    const timeZoneDatabasePath = join(this.temporaryDirectory, 'time-zones.sqlite');
    await mkdir(tileDirectory);
    writeTimeZoneDatabase(timeZoneDatabasePath, rectangles);
    await buildTiles(await createBuildConfig(tileDirectory, timeZoneDatabasePath), roadsFile);
    const fileNames = await readdir(tileDirectory, { recursive: true });
    if (!fileNames.some((name) => name.endsWith('.gph'))) throw new OperatorError(NO_ROADS_MESSAGE);
    await writeTileArchive(tileDirectory, getTileArchivePath(this.outputDirectory));
  }
}
