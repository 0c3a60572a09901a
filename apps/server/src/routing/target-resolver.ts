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
  canCarStop,
  findRoadPosition,
  getNearestRoadPosition,
  MAX_WALKING_DISTANCE_M,
} from './road-position.ts';
import { findIntersectionFraction, type Segment } from './segment-intersection.ts';

/** A pin this near a road's centre line is on that road, and no water fits between the two. */
const ON_ROAD_DISTANCE_M = 10;

export interface ResolvedTarget {
  /** The door or the pin. */
  point: Point;
  entrance?: Entrance;
  /** Where the car stops. */
  position: EdgeProjection;
}

/** Chooses the entrance of a destination or stop, and the place on the road that serves it. */
@Injectable()
export class TargetResolver {
  constructor(
    private readonly entrances: EntranceService,
    private readonly basemap: BasemapService,
  ) {}

  async resolveTarget(reader: GraphReader, target: RouteTarget): Promise<ResolvedTarget> {
    const entrances = await this.findEntrances(target);
    const candidates = (entrances.length > 0 ? entrances : [undefined]).map((entrance) => {
      const { lat, lng } = entrance ?? target;
      const point = { lat, lng };
      return { point, entrance, position: getNearestRoadPosition(reader, point) };
    });
    const nearest = selectNearest(candidates)!;
    const { edge, distanceM } = nearest.position;
    const isPin = target.placeId === undefined;
    if (distanceM <= ON_ROAD_DISTANCE_M && (isPin ? !edge.isTunnel : canCarStop(edge))) {
      return nearest;
    }

    const waterLines = await this.findWaterLines(candidates.map(({ point }) => point));
    const stops = candidates.flatMap(({ point, entrance }) => {
      const position = findRoadPosition(
        reader,
        point,
        MAX_WALKING_DISTANCE_M,
        (stop) => canCarStop(stop.edge) && !crossesLines(point, stop.point, waterLines),
      );
      return position ? [{ point, entrance, position }] : [];
    });
    return selectNearest(stops) ?? nearest;
  }

  /** An `entranceId` that the place no longer has counts as none. */
  private async findEntrances({ placeId, entranceId }: RouteTarget): Promise<Entrance[]> {
    if (placeId === undefined) return [];
    const entrances = await queryOptionalRows(() => this.entrances.findPlaceEntrances(placeId));
    const chosenEntrance = entrances.find(({ id }) => id === entranceId);
    return chosenEntrance ? [chosenEntrance] : entrances;
  }

  private findWaterLines(points: Point[]): Promise<Coordinate[][]> {
    const box = expandBoundingBox(getBoundingBox(points.map(toCoordinate)), MAX_WALKING_DISTANCE_M);
    return queryOptionalRows(() => this.basemap.findWaterLines(box));
  }
}

function selectNearest(targets: ResolvedTarget[]): ResolvedTarget | undefined {
  return minBy(targets, ({ position }) => position.distanceM);
}

function crossesLines(from: Point, to: Point, lines: Coordinate[][]): boolean {
  const segment: Segment = [toCoordinate(from), toCoordinate(to)];
  return lines.some((line) =>
    line.some(
      (end, index) =>
        index > 0 && findIntersectionFraction(segment, [line[index - 1]!, end]) !== undefined,
    ),
  );
}
