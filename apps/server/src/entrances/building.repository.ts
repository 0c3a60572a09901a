import { Injectable } from '@nestjs/common';
import type { BoundingBox } from '@virage/contracts';
import { DataSource } from 'typeorm';

import type { Dataset } from '../datasets/dataset.ts';
import { type DecodedShape, decodeShape } from '../places/geometry/shapes.ts';
import { createShapeCondition, getBoxCenter } from '../places/geometry/spatial-key.ts';

const MAX_BUILDING_COUNT = 5000;

interface BuildingRow {
  id: string;
  shape: string;
}

export type StoredBuilding = BuildingRow & DecodedShape;

@Injectable()
export class BuildingRepository {
  constructor(private readonly dataSource: DataSource) {}

  async findById(dataset: Dataset, buildingId: string): Promise<StoredBuilding | undefined> {
    return (await this.findBuildings(dataset, 'id = ?', [buildingId]))[0];
  }

  /** Where the box holds too many buildings, returns those nearest to its centre. */
  findInBox(dataset: Dataset, box: BoundingBox): Promise<StoredBuilding[]> {
    const { lat, lng } = getBoxCenter(box);
    return this.findBuildings(
      dataset,
      `${createShapeCondition(box)} ORDER BY POW(south - ?, 2) + POW(west - ?, 2) LIMIT ?`,
      [lat, lng, MAX_BUILDING_COUNT],
    );
  }

  private async findBuildings(
    dataset: Dataset,
    condition: string,
    parameters: unknown[],
  ): Promise<StoredBuilding[]> {
    const rows = await this.dataSource.query<BuildingRow[]>(
      `SELECT id, shape FROM ${dataset.getTableName('buildings')} WHERE ${condition}`,
      parameters,
    );
    return rows.map(decodeShape);
  }
}
