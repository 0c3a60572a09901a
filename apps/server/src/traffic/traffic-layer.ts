import {
  MAX_TRAFFIC_SEGMENT_COUNT,
  type Polyline,
  type TrafficLayerSegment,
  type TrafficLevel,
  type TrafficQuery,
} from '@virage/contracts';
import { sortBy, sumBy } from 'es-toolkit';
import simplify from 'simplify-js';

import {
  type GraphEdge,
  isUTurn,
  ROAD_CLASSES,
  type RoadClass,
} from '../road-graph/tiles/graph-edge.ts';
import type { GraphReader } from '../road-graph/tiles/graph-reader.ts';
import type { EdgeTraffic } from './edge-traffic.ts';
import type { TrafficState } from './traffic-state.ts';

/** Bounds the work for one request, however many edges have speeds. */
const MAX_EDGE_COUNT = 4000;
const MIN_ZOOM_BY_ROAD_CLASS: Record<RoadClass, number> = {
  motorway: 0,
  trunk: 0,
  primary: 0,
  secondary: 10,
  tertiary: 11,
  unclassified: 13,
  residential: 13,
  service: 14,
};
const PRIORITY_BY_LEVEL: Record<TrafficLevel, number> = { free: 1, slow: 10, jam: 30 };
const TILE_SIZE_PX = 256;
const SIMPLIFICATION_TOLERANCE_PX = 0.5;

interface EdgeChain {
  level: TrafficLevel;
  edges: GraphEdge[];
}

/** Returns the measured roads in a viewport as few, simplified polylines. */
export function buildTrafficLayer(
  reader: GraphReader,
  state: TrafficState,
  { bbox, zoom }: TrafficQuery,
): TrafficLayerSegment[] {
  const maxClassRank = ROAD_CLASSES.findLastIndex(
    (roadClass) => MIN_ZOOM_BY_ROAD_CLASS[roadClass] <= zoom,
  );
  const chains = joinEdges(state.findMeasuredEdges(bbox, maxClassRank, MAX_EDGE_COUNT))
    .map((chain) => ({
      priority: PRIORITY_BY_LEVEL[chain.level] * sumBy(chain.edges, ({ lengthM }) => lengthM),
      ...chain,
    }))
    .sort((first, second) => second.priority - first.priority)
    .slice(0, MAX_TRAFFIC_SEGMENT_COUNT);
  const toleranceDeg = (SIMPLIFICATION_TOLERANCE_PX * 360) / (TILE_SIZE_PX * 2 ** zoom);
  return sortBy(chains, [({ level }) => PRIORITY_BY_LEVEL[level]]).map(({ level, edges }) => ({
    id: String(edges[0]!.id),
    polyline: simplifyShapes(reader, edges, toleranceDeg),
    level,
  }));
}

/** Joins consecutive edges of the same level. */
function joinEdges(measuredEdges: EdgeTraffic[]): EdgeChain[] {
  const unclaimedByStartKey = new Map<number, EdgeTraffic[]>();
  for (const traffic of measuredEdges) {
    const siblings = unclaimedByStartKey.get(traffic.startKey);
    if (siblings) siblings.push(traffic);
    else unclaimedByStartKey.set(traffic.startKey, [traffic]);
  }

  const successors = new Map<EdgeTraffic, EdgeTraffic | undefined>();
  for (const traffic of measuredEdges) {
    const candidates = unclaimedByStartKey.get(traffic.endKey) ?? [];
    const index = findSuccessorIndex(traffic, candidates);
    successors.set(traffic, index < 0 ? undefined : candidates.splice(index, 1)[0]);
  }

  // An unclaimed edge starts a chain. Any edge that is left after those is on a ring.
  const chains: EdgeChain[] = [];
  for (const first of [...unclaimedByStartKey.values()].flat().concat(measuredEdges)) {
    const edges: GraphEdge[] = [];
    let traffic: EdgeTraffic | undefined = first;
    while (traffic && successors.has(traffic)) {
      const successor: EdgeTraffic | undefined = successors.get(traffic);
      edges.push(traffic.edge);
      successors.delete(traffic);
      traffic = successor;
    }
    if (edges.length > 0) chains.push({ level: first.estimate!.level, edges });
  }
  return chains;
}

/** Prefers the same way, and otherwise takes a road of the same class. */
function findSuccessorIndex({ edge, estimate }: EdgeTraffic, candidates: EdgeTraffic[]): number {
  const canFollow = (next: EdgeTraffic) =>
    next.estimate!.level === estimate!.level &&
    next.edge.roadClass === edge.roadClass &&
    !isUTurn(edge, next.edge);
  const sameWayIndex = candidates.findIndex(
    (next) => next.edge.wayId === edge.wayId && canFollow(next),
  );
  return sameWayIndex >= 0 ? sameWayIndex : candidates.findIndex(canFollow);
}

function simplifyShapes(reader: GraphReader, edges: GraphEdge[], toleranceDeg: number): Polyline {
  const points = edges
    .flatMap((edge, index) => reader.getShape(edge).slice(index === 0 ? 0 : 1))
    .map(([y, x]) => ({ x, y }));
  return simplify(points, toleranceDeg).map(({ x, y }) => [y, x]);
}
