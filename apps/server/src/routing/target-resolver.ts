import { Injectable } from '@nestjs/common';
import type { Coordinate, Entrance, Point, RouteTarget } from '@virage/contracts';
import { expandBoundingBox, getBoundingBox, toCoordinate } from '@virage/geo';
import { minBy } from 'es-toolkit';

import { EntranceService } from '../entrances/entrance.service.ts';
import type { EdgeProjection } from '../road-graph/tiles/find-edges-near.ts';
import type { GraphReader } from '../road-graph/tiles/graph-reader.ts';
import { BasemapService } from '../tiles/basemap.service.ts';
import { queryOptionalRows } from './optional-rows.ts';
import {
  findNearestRoadPosition,
  getNearestRoadPosition,
  WALKING_RADII_M,
} from './road-position.ts';
import { findStopPosition } from './stop-position.ts';

/** A point this near a road's centre line is on that road, and no water fits between the two. */
const ON_ROAD_DISTANCE_M = 10;

interface Candidate {
  /** The door or the pin. */
  point: Point;
  entrance?: Entrance;
}

export interface ResolvedTarget extends Candidate {
  /** Where the car stops. */
  position: EdgeProjection;
}

/** Chooses the entrance of a destination or stop, and the position on the road that serves it. */
@Injectable()
export class TargetResolver {
  constructor(
    private readonly entrances: EntranceService,
    private readonly basemap: BasemapService,
  ) {}

  async resolveTarget(reader: GraphReader, target: RouteTarget): Promise<ResolvedTarget> {
    const point = { lat: target.lat, lng: target.lng };
    const position = getNearestRoadPosition(reader, point);
    const isPinOnRoad =
      target.placeId === undefined &&
      position.distanceM <= ON_ROAD_DISTANCE_M &&
      !position.edge.isTunnel;
    if (isPinOnRoad) return { point, position };
    const entrances = await this.findEntrances(target);
    return (await this.resolvePlace(reader, point, entrances)) ?? { point, position };
  }

  /** Without `entrances`, the car stops near `point` itself. Returns undefined outside the map. */
  async resolvePlace(
    reader: GraphReader,
    point: Point,
    entrances: Entrance[],
  ): Promise<ResolvedTarget | undefined> {
    const candidates: Candidate[] =
      entrances.length > 0
        ? entrances.map((entrance) => ({
            entrance,
            point: { lat: entrance.lat, lng: entrance.lng },
          }))
        : [{ point }];
    const nearestTarget = selectTarget(reader, candidates, []);
    if (!nearestTarget) {
      const position = findNearestRoadPosition(reader, point);
      return position && { ...candidates[0]!, position };
    }
    if (nearestTarget.position.distanceM <= ON_ROAD_DISTANCE_M) return nearestTarget;
    const waterLines = await this.findWaterLines(candidates);
    return (waterLines.length > 0 && selectTarget(reader, candidates, waterLines)) || nearestTarget;
  }

  /** An `entranceId` that the place no longer has counts as none. */
  private async findEntrances({ placeId, entranceId }: RouteTarget): Promise<Entrance[]> {
    if (placeId === undefined) return [];
    const entrances = await queryOptionalRows(() => this.entrances.findPlaceEntrances(placeId));
    const chosenEntrance = entrances.find(({ id }) => id === entranceId);
    return chosenEntrance ? [chosenEntrance] : entrances;
  }

  private findWaterLines(candidates: Candidate[]): Promise<Coordinate[][]> {
    const box = getBoundingBox(candidates.map(({ point }) => toCoordinate(point)));
    return queryOptionalRows(() =>
      this.basemap.findWaterLines(expandBoundingBox(box, WALKING_RADII_M.at(-1)!)),
    );
  }
}

function selectTarget(
  reader: GraphReader,
  candidates: Candidate[],
  waterLines: Coordinate[][],
): ResolvedTarget | undefined {
  const targets = candidates.flatMap((candidate) => {
    const position = findStopPosition(reader, candidate.point, waterLines);
    return position ? [{ ...candidate, position }] : [];
  });
  return minBy(targets, ({ position }) => position.costM);
}
