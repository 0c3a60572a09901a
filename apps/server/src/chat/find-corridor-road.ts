import type { Point } from '@virage/contracts';

import type { RoadGraph } from '../road-graph/road-graph.ts';
import { findEdgesNear } from '../road-graph/tiles/find-edges-near.ts';
import { getRoadClassRank, ROAD_CLASSES } from '../road-graph/tiles/graph-edge.ts';
import type { ChatChannelEntity } from './chat-channel.entity.ts';

const SNAP_RADIUS_M = 25;
/** Roads of this class and above are all main roads, and the nearest of them wins. */
const MAIN_ROAD_RANK = ROAD_CLASSES.indexOf('secondary');

interface CorridorRoad {
  point: Point;
  names: ChatChannelEntity['names'];
}

/**
 * Returns the first main road under `points`, or the most important named road if none is main.
 * A driver on a main road therefore gets that road, whatever their destination.
 */
export function findCorridorRoad(graph: RoadGraph, points: Point[]): CorridorRoad | undefined {
  let bestRoad: CorridorRoad | undefined;
  let bestRank = Infinity;
  for (const target of points) {
    const [projection] = findEdgesNear(graph.reader, target, SNAP_RADIUS_M);
    if (projection?.edge.use !== 'road' || projection.edge.isRoundabout) continue;
    const { edge, point } = projection;
    const rank = getRoadClassRank(edge);
    const {
      name,
      localizedNames,
      numbers: [number] = [],
    } = graph.roadDetails.getRoadName(edge.wayId);
    // A road keeps its number through the towns in which its name changes.
    const names = number ? { local: number } : name && { ...localizedNames, local: name };
    if (!names || rank >= bestRank) continue;
    if (rank <= MAIN_ROAD_RANK) return { point, names };
    [bestRoad, bestRank] = [{ point, names }, rank];
  }
  return bestRoad;
}
