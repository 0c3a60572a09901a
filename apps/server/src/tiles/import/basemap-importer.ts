import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type Coordinate, MAX_TILE_ZOOM, type TileMetadata } from '@virage/contracts';
import { toPoint } from '@virage/geo';

import type {
  ImportContext,
  ImportCounts,
  MapImporter,
  MapNode,
  MapRelation,
  MapWay,
  OsmTags,
  PolygonRings,
} from '../../map-import/map-importer.ts';
import { RecordSorter } from '../../map-import/record-sorter.ts';
import { getMetadataPath, TILE_TABLE } from '../basemap-storage.ts';
import {
  getBoxCenter,
  getPathsBox,
  getTileBox,
  getTileId,
  listAncestorIds,
  listTilesInBox,
  parseTileId,
  type Position,
  projectCoordinate,
  unprojectPosition,
} from '../tile-grid.ts';
import type { LayerEntry, TileFragment } from './basemap-feature.ts';
import { classifyArea, classifyLabels, classifyLine } from './classify-feature.ts';
import { encodeTile } from './encode-tile.ts';
import { generateSeaPolygons, SEA_TILE_ZOOM } from './sea-polygons.ts';
import { sliceFeature } from './slice-feature.ts';

/** Renders every tile during the import, so that serving one is a single lookup at any zoom level. */
export class BasemapImporter implements MapImporter {
  private readonly fragments: RecordSorter<TileFragment>;
  private readonly coastlines: RecordSorter<Position[]>;

  constructor(private readonly context: ImportContext) {
    this.fragments = new RecordSorter(join(context.temporaryDirectory, 'tile-fragments'));
    this.coastlines = new RecordSorter(join(context.temporaryDirectory, 'coastlines'));
  }

  addNode({ tags, lat, lng }: MapNode): void {
    for (const label of classifyLabels(tags, true))
      this.addFeature(label, projectPaths([[[lat, lng]]]));
  }

  addWay({ tags, coordinates, isClosed }: MapWay): void {
    const line = classifyLine(tags);
    if (line) this.addFeature(line, projectPaths([coordinates]));
    else if (isClosed) this.addArea(tags, [[coordinates]]);

    if (tags.natural !== 'coastline') return;
    const coastline = coordinates.map(projectCoordinate);
    for (const tile of listTilesInBox(getPathsBox([coastline]), SEA_TILE_ZOOM)) {
      this.coastlines.addRecord(getTileId(tile), coastline);
    }
  }

  addRelation({ tags, polygons }: MapRelation): void {
    if (polygons.length > 0) this.addArea(tags, polygons);
  }

  async finishImport(): Promise<ImportCounts> {
    this.context.reportProgress('Rendering the map tiles');
    for await (const [tileId, coastlines] of this.coastlines.readGroups()) {
      for (const rings of generateSeaPolygons(coastlines, parseTileId(tileId))) {
        this.addFeature({ layer: 'water', minZoom: 0 }, rings);
      }
    }
    return { 'map tiles': await this.writeTiles() };
  }

  private addArea(tags: OsmTags, polygons: PolygonRings[]): void {
    const area = classifyArea(tags);
    if (area) for (const rings of polygons) this.addFeature(area, projectPaths(rings));
    for (const label of classifyLabels(tags, false)) {
      this.addFeature(label, projectPaths([[getBoxCenter(getPathsBox(polygons[0]!))]]));
    }
  }

  private addFeature(entry: LayerEntry, paths: Position[][]): void {
    sliceFeature(entry, paths, (tile, fragment) =>
      this.fragments.addRecord(getTileId(tile), fragment),
    );
  }

  private async writeTiles(): Promise<number> {
    const { dataset, createTable, createInserter } = this.context;
    const inserter = createInserter(await createTable(TILE_TABLE), [
      'id',
      'content',
      'descendant_content',
    ]);
    /** The areas that fill the current tile or one of its ancestors, which precede it in id order. */
    let fills: { tileId: number; fragment: TileFragment }[] = [];
    let densest = { tile: parseTileId(0), fragmentCount: 0 };

    for await (const [tileId, fragments] of this.fragments.readGroups()) {
      const tile = parseTileId(tileId);
      const isFill = ([, , paths]: TileFragment) => paths.length === 0;
      const ownFills = fragments.filter(isFill).map((fragment) => ({ tileId, fragment }));
      fills = [...fills.filter((fill) => listAncestorIds(tile).includes(fill.tileId)), ...ownFills];
      const fillFragments = fills.map(({ fragment }) => fragment);
      inserter.addRow([
        tileId,
        encodeTile(
          [...fillFragments, ...fragments.filter((fragment) => !isFill(fragment))],
          tile.zoom,
        ),
        ownFills.length > 0 ? encodeTile(fillFragments, tile.zoom) : null,
      ]);
      await inserter.waitForCapacity();
      if (tile.zoom === MAX_TILE_ZOOM && fragments.length > densest.fragmentCount) {
        densest = { tile, fragmentCount: fragments.length };
      }
    }

    const center = toPoint(unprojectPosition(getBoxCenter(getTileBox(densest.tile))));
    const metadata: TileMetadata = { datasetId: dataset.id, center };
    await writeFile(getMetadataPath(dataset), JSON.stringify(metadata));
    return inserter.rowCount;
  }
}

function projectPaths(paths: Coordinate[][]): Position[][] {
  return paths.map((path) => path.map(projectCoordinate));
}
