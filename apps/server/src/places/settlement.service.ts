import { Injectable } from '@nestjs/common';
import type { Language, Point } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';

import { DatasetService } from '../datasets/dataset.service.ts';
import { SearchIndexService } from './index/search-index.service.ts';
import { MARKER_TERMS } from './index/terms.ts';
import { PlaceRepository } from './place.repository.ts';

interface Town extends Point {
  /** Stable across map imports. */
  id: string;
  name: string;
  localizedNames: Partial<Record<Language, string>>;
  distanceM: number;
}

@Injectable()
export class SettlementService {
  constructor(
    private readonly datasets: DatasetService,
    private readonly searchIndex: SearchIndexService,
    private readonly repository: PlaceRepository,
  ) {}

  /** Returns cities and towns, nearest first, and none if no map is imported. */
  async findTownsNear(point: Point, radiusM: number, limit: number): Promise<Town[]> {
    if (!this.datasets.findActiveDataset()) return [];
    const index = this.searchIndex.createReader();
    const entries = await index.findNearest([[MARKER_TERMS.town]], point, limit, radiusM);
    const ids = entries.map(({ id }) => id);
    const places = await this.repository.findByIds(index.dataset, ids);
    return places.map(({ providerId, lat, lng, details }) => {
      const { local: name, ...localizedNames } = details.names!;
      const distanceM = Math.round(getDistanceM(point, { lat, lng }));
      return { id: providerId, name, localizedNames, lat, lng, distanceM };
    });
  }
}
