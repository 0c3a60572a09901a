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
import type { EdgeTraffic, TrafficState } from './traffic-state.ts';

/** Bounds the work for one request, however many edges have speeds. */
const MAX_EDGE_COUNT = 8000;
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
  const chains = joinEdges(reader, state.findMeasuredEdges(bbox, maxClassRank, MAX_EDGE_COUNT))
    .map((chain) => ({
      ...chain,
      priority: PRIORITY_BY_LEVEL[chain.level] * sumBy(chain.edges, ({ lengthM }) => lengthM),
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
function joinEdges(reader: GraphReader, measuredEdges: EdgeTraffic[]): EdgeChain[] {
  const chainByFirstEdgeId = new Map<number, EdgeChain>(
    measuredEdges.map(({ edge, estimate }) => [edge.id, { level: estimate!.level, edges: [edge] }]),
  );
  for (const [firstEdgeId, chain] of chainByFirstEdgeId) {
    for (;;) {
      const lastEdge = chain.edges.at(-1)!;
      const candidates = reader
        .getConnectedEdges(lastEdge)
        .filter(
          (edge) =>
            edge.id !== firstEdgeId &&
            chainByFirstEdgeId.get(edge.id)?.level === chain.level &&
            !isUTurn(lastEdge, edge),
        );
      const nextEdge = candidates.find(({ wayId }) => wayId === lastEdge.wayId) ?? candidates[0];
      if (!nextEdge) break;
      chain.edges.push(...chainByFirstEdgeId.get(nextEdge.id)!.edges);
      chainByFirstEdgeId.delete(nextEdge.id);
    }
  }
  return [...chainByFirstEdgeId.values()];
}

function simplifyShapes(reader: GraphReader, edges: GraphEdge[], toleranceDeg: number): Polyline {
  const points = edges
    .flatMap((edge, index) => reader.getShape(edge).slice(index === 0 ? 0 : 1))
    .map(([y, x]) => ({ x, y }));
  return simplify(points, toleranceDeg).map(({ x, y }) => [y, x]);
}
