import { Injectable } from '@nestjs/common';
import type { BoundingBox, Building, Entrance } from '@virage/contracts';
import { compact, groupBy } from 'es-toolkit';
import { DataSource, type EntityManager, In, IsNull } from 'typeorm';

import type { Dataset } from '../datasets/dataset.ts';
import { DatasetService } from '../datasets/dataset.service.ts';
import { PlaceRepository } from '../places/place.repository.ts';
import type { StoredPlace } from '../places/stored-place.ts';
import { BuildingRepository, type StoredBuilding } from './building.repository.ts';
import { EntranceEditEntity } from './entrance-edit.entity.ts';
import { isUserEntranceId, replayEdits } from './replay-edits.ts';

/** A row without a position assigns to a site an entrance that only the edit log holds. */
interface EntranceRow {
  id: string;
  siteId: string;
  lat: number | null;
  lng: number | null;
  label: string | null;
}

/** Reads entrances without a cache, so that an edit takes effect at once on every instance. */
@Injectable()
export class EntranceService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly datasets: DatasetService,
    private readonly places: PlaceRepository,
    private readonly buildings: BuildingRepository,
  ) {}

  /** Returns the doors of a place, or the vehicle entrances of a car park. An unknown id has none. */
  async findPlaceEntrances(placeId: string): Promise<Entrance[]> {
    const dataset = this.datasets.getActiveDataset();
    const place = await this.places.findByProviderId(dataset, placeId);
    // A building with no address or name has no row of its own.
    return (await this.listEntrances(dataset, [place ?? { siteId: placeId, details: {} }]))[0]!;
  }

  /** Returns the entrances of each place. One that a user added serves every place in its building. */
  async listEntrances(
    dataset: Dataset,
    places: Pick<StoredPlace, 'siteId' | 'details'>[],
  ): Promise<Entrance[][]> {
    const siteIds = compact(places.map(({ siteId }) => siteId));
    const entrancesBySiteId = await this.findSiteEntrances(dataset, siteIds);
    return places.map(({ siteId = '', details: { entranceIds } }) =>
      (entrancesBySiteId.get(siteId) ?? []).filter(
        ({ id }) => !entranceIds || entranceIds.includes(id) || isUserEntranceId(id),
      ),
    );
  }

  async findBuildings(box: BoundingBox): Promise<Building[]> {
    const dataset = this.datasets.getActiveDataset();
    return this.describeBuildings(dataset, await this.buildings.findInBox(dataset, box));
  }

  async describeBuildings(
    dataset: Dataset,
    buildings: StoredBuilding[],
    manager?: EntityManager,
  ): Promise<Building[]> {
    const siteIds = buildings.map(({ id }) => id);
    const entrancesBySiteId = await this.findSiteEntrances(dataset, siteIds, manager);
    return buildings.map(({ id, lines }) => ({
      id,
      outline: lines,
      entrances: entrancesBySiteId.get(id)!,
    }));
  }

  /** Returns the id of the site that an existing or removed entrance belongs to. */
  async findSiteId(dataset: Dataset, entranceId: string): Promise<string | undefined> {
    const [row] = await this.dataSource.query<EntranceRow[]>(
      `SELECT site_id AS siteId FROM ${dataset.getTableName('entrances')} WHERE id = ?`,
      [entranceId],
    );
    if (row) return row.siteId;
    // After a rollback, the last edit can name a building that `dataset` lacks.
    const [edit] = await this.dataSource.query<{ buildingId: string }[]>(
      `SELECT building.id AS buildingId FROM entrance_edits edit
      JOIN ${dataset.getTableName('buildings')} building ON building.id = edit.building_id
      WHERE edit.entrance_id = ? ORDER BY edit.id DESC LIMIT 1`,
      [entranceId],
    );
    return edit?.buildingId;
  }

  private async findSiteEntrances(
    dataset: Dataset,
    siteIds: string[],
    manager = this.dataSource.manager,
  ): Promise<Map<string, Entrance[]>> {
    if (siteIds.length === 0) return new Map();
    const tableName = dataset.getTableName('entrances');
    const rows = await manager.query<EntranceRow[]>(
      `SELECT id, site_id AS siteId, lat, lng, label FROM ${tableName} WHERE site_id IN (?)
      UNION ALL
      SELECT DISTINCT entrance_id, building_id, NULL, NULL, NULL FROM entrance_edits edit
      WHERE building_id IN (?)
        AND NOT EXISTS (SELECT 1 FROM ${tableName} entrance WHERE entrance.id = edit.entrance_id)`,
      [siteIds, siteIds],
    );
    const siteIdByEntranceId = new Map(rows.map(({ id, siteId }) => [id, siteId]));
    // Not by `buildingId`, which differs among an entrance's edits once its building was redrawn.
    const edits = await manager.find(EntranceEditEntity, {
      where: { revertedAt: IsNull(), entranceId: In([...siteIdByEntranceId.keys()]) },
      order: { id: 'ASC' },
    });
    const rowsBySiteId = groupBy(rows, ({ siteId }) => siteId);
    const editsBySiteId = groupBy(edits, ({ entranceId }) => siteIdByEntranceId.get(entranceId)!);
    return new Map(
      siteIds.map((siteId) => [
        siteId,
        replayEdits(rowsBySiteId[siteId]?.flatMap(toEntrances) ?? [], editsBySiteId[siteId] ?? []),
      ]),
    );
  }
}

function toEntrances({ id, lat, lng, label }: EntranceRow): Entrance[] {
  return lat === null || lng === null ? [] : [{ id, lat, lng, label: label ?? undefined }];
}
