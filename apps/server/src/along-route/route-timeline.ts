import type { Point, RouteAhead } from '@virage/contracts';
import { type MeasuredPolyline, measurePolyline, projectOntoPolyline } from '@virage/geo';

import { ApiException } from '../common/api-exception.ts';
import type { RoadGraph } from '../road-graph/road-graph.ts';
import { getTravelTimeS } from '../road-graph/tiles/graph-edge.ts';
import { tracePolyline } from '../road-graph/tiles/trace-polyline.ts';

/** A position on the route, counted from the car. Negative behind it. */
export interface RouteProgress {
  timeS: number;
  distanceM: number;
}

interface Stretch {
  start: RouteProgress;
  durationS: number;
  lengthM: number;
}

/** Tells when the car passes each part of its route. */
export class RouteTimeline {
  readonly line: MeasuredPolyline;
  readonly carOffsetM: number;
  readonly stretches: Stretch[] = [];
  private readonly stretchByEdgeId = new Map<number, Stretch>();

  constructor(graph: RoadGraph, route: RouteAhead, position: Point) {
    this.line = measurePolyline(route.polyline);
    const { offsetsM } = this.line;
    const { ids, endIndexes, durationsS } =
      route.edges.datasetId === graph.datasetId ? route.edges : traceEdges(graph, this.line);
    const firstLengthM = offsetsM[endIndexes[0]!]!;
    this.carOffsetM = projectOntoPolyline(this.line, position, 0, firstLengthM).offsetM;

    let timeS = -durationsS[0]! * Math.min(1, this.carOffsetM / (firstLengthM || 1));
    for (const [index, edgeId] of ids.entries()) {
      const startOffsetM = offsetsM[endIndexes[index - 1] ?? 0]!;
      const stretch = {
        start: { timeS, distanceM: startOffsetM - this.carOffsetM },
        durationS: durationsS[index]!,
        lengthM: offsetsM[endIndexes[index]!]! - startOffsetM,
      };
      this.stretches.push(stretch);
      if (!this.stretchByEdgeId.has(edgeId)) this.stretchByEdgeId.set(edgeId, stretch);
      timeS += stretch.durationS;
    }
  }

  /** Returns undefined for an edge that is not on the route. */
  findProgress(edgeId: number, fraction: number): RouteProgress | undefined {
    const stretch = this.stretchByEdgeId.get(edgeId);
    return (
      stretch && {
        timeS: stretch.start.timeS + fraction * stretch.durationS,
        distanceM: stretch.start.distanceM + fraction * stretch.lengthM,
      }
    );
  }
}

/** Finds the edges of a route that was planned on the previous map. */
function traceEdges({ reader }: RoadGraph, { polyline, offsetsM }: MeasuredPolyline) {
  const edges = tracePolyline(reader, polyline);
  if (!edges) throw new ApiException('ROUTE_NOT_FOUND', 'The route is not on the current map.');
  return {
    ids: edges.map(({ edge }) => edge.id),
    endIndexes: edges.map(({ toIdx }) => toIdx),
    durationsS: edges.map(({ edge, fromIdx, toIdx }) =>
      getTravelTimeS(offsetsM[toIdx]! - offsetsM[fromIdx]!, edge.speedKmh),
    ),
  };
}
