import type {
  Polyline,
  ProbeBatch,
  Route,
  RouteOrigin,
  RouteRefreshRequest,
  RouteRequest,
} from '@virage/contracts';
import {
  getPositionAtOffset,
  type MeasuredPolyline,
  measurePolyline,
  slicePolyline,
} from '@virage/geo';

/** What the app sends at 50 km/h. */
const REACTION_DISTANCE_M = 69;

export interface TripEdge {
  id: number;
  fromOffsetM: number;
  toOffsetM: number;
  freeFlowSpeedKmh: number;
}

/** Builds the requests that a phone sends while it follows a route. */
export class SimulatedTrip {
  readonly line: MeasuredPolyline;
  readonly edges: TripEdge[];

  constructor(readonly route: Route) {
    const { ids, endIndexes, freeFlowDurationsS } = route.edges;
    this.line = measurePolyline(route.polyline);
    this.edges = ids.map((id, index) => {
      const fromOffsetM = this.line.offsetsM[endIndexes[index - 1] ?? 0]!;
      const toOffsetM = this.line.offsetsM[endIndexes[index]!]!;
      const freeFlowSpeedKmh = ((toOffsetM - fromOffsetM) * 3.6) / freeFlowDurationsS[index]!;
      return { id, fromOffsetM, toOffsetM, freeFlowSpeedKmh };
    });
  }

  getPosition(offsetM: number): Required<RouteOrigin> {
    const { point, bearingDeg } = getPositionAtOffset(this.line, offsetM);
    return { ...point, heading: bearingDeg };
  }

  getPolyline(fromOffsetM: number, toOffsetM: number): Polyline {
    return slicePolyline(this.line, fromOffsetM, toOffsetM);
  }

  /** Returns the edges of at least a metre that overlap a stretch. */
  getEdges(fromOffsetM: number, toOffsetM: number): TripEdge[] {
    return this.edges.filter(
      (edge) =>
        edge.toOffsetM > fromOffsetM &&
        edge.fromOffsetM < toOffsetM &&
        edge.toOffsetM - edge.fromOffsetM >= 1,
    );
  }

  createRerouteRequest(offsetM: number): RouteRequest {
    return {
      origin: this.getPosition(offsetM),
      destination: this.route.destination,
      maxRouteCount: 1,
      purpose: 'reroute',
      reactionDistanceM: REACTION_DISTANCE_M,
    };
  }

  /** Returns the batch of a car that has just driven a stretch without stopping. */
  createProbeBatch(
    fromOffsetM: number,
    toOffsetM: number,
    getSpeedKmh = (edge: TripEdge) => edge.freeFlowSpeedKmh,
  ): ProbeBatch {
    const samples = this.getEdges(fromOffsetM, toOffsetM).map((edge) => {
      const distanceM = Math.min(toOffsetM, edge.toOffsetM) - edge.fromOffsetM;
      return {
        edgeId: edge.id,
        distanceM,
        durationS: (distanceM * 3.6) / getSpeedKmh(edge),
        stoppedS: 0,
      };
    });
    return { datasetId: this.route.edges.datasetId, samples };
  }

  createRefreshRequest(offsetM: number): RouteRefreshRequest {
    const edgeIndex = this.edges.findLastIndex(({ fromOffsetM }) => fromOffsetM <= offsetM);
    const { fromOffsetM, toOffsetM } = this.edges[edgeIndex]!;
    return {
      routeId: this.route.id,
      origin: this.getPosition(offsetM),
      destination: this.route.destination,
      edgeIndex,
      edgeFraction: offsetM < toOffsetM ? (offsetM - fromOffsetM) / (toOffsetM - fromOffsetM) : 1,
      remainingDistanceM: Math.max(0, this.line.lengthM - offsetM),
    };
  }
}
