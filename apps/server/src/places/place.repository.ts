import { Injectable } from '@nestjs/common';
import type { BoundingBox } from '@virage/contracts';
import { DataSource } from 'typeorm';

import type { Dataset } from '../datasets/dataset.ts';
import { type DecodedShape, decodeShape } from './geometry/shapes.ts';
import { createPointCondition, createShapeCondition } from './geometry/spatial-key.ts';
import type { PlaceDetails, StoredPlace } from './stored-place.ts';

/** `id` is valid in one dataset only. */
export type PlaceWithId = StoredPlace & { id: number };

interface PlaceRow extends Pick<PlaceWithId, 'id' | 'providerId' | 'category' | 'lat' | 'lng'> {
  siteId: string | null;
  details: string;
  streetDetails: string | null;
}

@Injectable()
export class PlaceRepository {
  constructor(private readonly dataSource: DataSource) {}

  /** Returns the places in the order of `ids`. */
  async findByIds(dataset: Dataset, ids: number[]): Promise<PlaceWithId[]> {
    if (ids.length === 0) return [];
    const places = await this.findPlaces(dataset, 'id IN (?)', [ids]);
    const placeById = new Map(places.map((place) => [place.id, place]));
    return ids.map((id) => placeById.get(id)!);
  }

  async findByProviderId(dataset: Dataset, providerId: string): Promise<StoredPlace | undefined> {
    return (await this.findPlaces(dataset, 'provider_id = ?', [providerId]))[0];
  }

  findAddresses(dataset: Dataset, box: BoundingBox): Promise<StoredPlace[]> {
    return this.findPlaces(dataset, `${createPointCondition(box)} AND category = ?`, ['address']);
  }

  async findStreetShapes(
    dataset: Dataset,
    box: BoundingBox,
  ): Promise<(DecodedShape & { streetId: number })[]> {
    const rows = await this.dataSource.query<{ streetId: number; shape: string }[]>(
      `SELECT street_id AS streetId, shape FROM ${dataset.getTableName('street_shapes')}
      WHERE ${createShapeCondition(box)}`,
    );
    return rows.map(decodeShape);
  }

  private async findPlaces(
    dataset: Dataset,
    condition: string,
    parameters: unknown[],
  ): Promise<PlaceWithId[]> {
    const tableName = dataset.getTableName('places');
    const rows = await this.dataSource.query<PlaceRow[]>(
      `SELECT id, provider_id AS providerId, category, lat, lng, site_id AS siteId, details,
        (SELECT street.details FROM ${tableName} street WHERE street.id = place.street_id) AS streetDetails
      FROM ${tableName} place WHERE ${condition}`,
      parameters,
    );
    return rows.map((row) => ({
      ...row,
      siteId: row.siteId ?? undefined,
      details: JSON.parse(row.details) as PlaceDetails,
      streetDetails: row.streetDetails
        ? (JSON.parse(row.streetDetails) as PlaceDetails)
        : undefined,
    }));
  }
}
