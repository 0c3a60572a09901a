import type { Point, RouteOrigin } from '@virage/contracts';
import { getTurnAngleDeg } from '@virage/geo';
import { minBy } from 'es-toolkit';

import { ApiException } from '../common/api-exception.ts';
import { type EdgeProjection, findEdgesNear } from '../road-graph/tiles/find-edges-near.ts';
import type { GraphEdge } from '../road-graph/tiles/graph-edge.ts';
import type { GraphReader } from '../road-graph/tiles/graph-reader.ts';

/** The farthest that a route ends from its target when a nearer road is unsuitable. */
export const MAX_WALKING_DISTANCE_M = 300;
/** A point with no road this near is outside the imported map. */
const MAX_ROAD_DISTANCE_M = 2000;
/** Most points are near a road, and a search costs in proportion to its area. */
export const WALKING_RADII_M = [30, 100, MAX_WALKING_DISTANCE_M];
const SEARCH_RADII_M = [...WALKING_RADII_M, 800, MAX_ROAD_DISTANCE_M];

const HEADING_MATCH_MARGIN_M = 40;
/** A road at a right angle to the heading counts as 27 m farther away, and an opposite one as 54 m. */
const HEADING_PENALTY_M_PER_DEG = 0.3;

export function canCarStop({ roadClass, use, isTunnel, isBridge }: GraphEdge): boolean {
  return roadClass !== 'motorway' && use !== 'ramp' && use !== 'ferry' && !isTunnel && !isBridge;
}

/** Returns the nearest position within `maxDistanceM` that satisfies `predicate`. */
function findRoadPosition(
  reader: GraphReader,
  point: Point,
  maxDistanceM: number,
  predicate: (position: EdgeProjection) => boolean,
): EdgeProjection | undefined {
  for (const radiusM of SEARCH_RADII_M) {
    if (radiusM > maxDistanceM) break;
    const position = findEdgesNear(reader, point, radiusM).find(predicate);
    if (position) return position;
  }
  return undefined;
}

export function findNearestRoadPosition(
  reader: GraphReader,
  point: Point,
): EdgeProjection | undefined {
  // A ferry's line may pass nearer to a point on the quay than the street does.
  return (
    findRoadPosition(reader, point, MAX_WALKING_DISTANCE_M, ({ edge }) => edge.use !== 'ferry') ??
    findRoadPosition(reader, point, MAX_ROAD_DISTANCE_M, () => true)
  );
}

export function getNearestRoadPosition(reader: GraphReader, point: Point): EdgeProjection {
  const position = findNearestRoadPosition(reader, point);
  if (position) return position;
  throw new ApiException(
    'MAP_DATA_MISSING',
    `The imported map has no road within ${MAX_ROAD_DISTANCE_M} m of a requested point.`,
  );
}

/** With a heading, picks the road and carriageway that the car is on, in its direction. */
export function getOriginPosition(reader: GraphReader, origin: RouteOrigin): EdgeProjection {
  const { heading } = origin;
  const nearest = getNearestRoadPosition(reader, origin);
  if (heading === undefined) return nearest;
  return minBy(
    findEdgesNear(reader, origin, nearest.distanceM + HEADING_MATCH_MARGIN_M),
    ({ distanceM, bearingDeg }) =>
      distanceM + HEADING_PENALTY_M_PER_DEG * Math.abs(getTurnAngleDeg(heading, bearingDeg)),
  )!;
}
