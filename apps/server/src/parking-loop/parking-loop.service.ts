import { Injectable } from '@nestjs/common';
import {
  PARKING_LOOP_MAX_DISTANCE_M,
  PARKING_RADIUS_M,
  type ParsedParkingLoopRequest,
  type Point,
  type Route,
} from '@virage/contracts';
import { getDistanceM, projectOntoPolyline, toPoint } from '@virage/geo';

import { ApiException } from '../common/api-exception.ts';
import { ParkingService } from '../parking/parking.service.ts';
import type { DrivingPath } from '../road-graph/driving-path.ts';
import { RoadGraphService } from '../road-graph/road-graph.service.ts';
import type { EdgeProjection } from '../road-graph/tiles/find-edges-near.ts';
import type { GraphReader } from '../road-graph/tiles/graph-reader.ts';
import type { PathLocation } from '../road-graph/valhalla/route-query.ts';
import { createViaLocation } from '../road-graph/via-locations.ts';
import { assertPointsCovered } from '../routing/coverage.ts';
import { queryOptionalRows } from '../routing/optional-rows.ts';
import { getOriginPosition } from '../routing/road-position.ts';
import { RoutingService } from '../routing/routing.service.ts';
import { TargetResolver } from '../routing/target-resolver.ts';
import { createLoopCostings } from './loop-costing.ts';
import type { LoopPath } from './loop-leg-search.ts';
import { LoopPlanner, PASS_RADIUS_M } from './loop-planner.ts';

const MAX_VERIFIED_PLAN_COUNT = 6;
/** A path that exceeds its plan by more makes a detour round a restriction. */
const PLAN_TOLERANCE_M = 50;
/** A shorter edge lies inside a junction, and needs no via point of its own. */
const MIN_VIA_EDGE_LENGTH_M = 12;

/**
 * Plans a loop on the graph, then has Valhalla drive it. Valhalla adds the manoeuvres, and applies
 * what the plan ignores: barriers, and restrictions that span several ways or depend on the time.
 */
@Injectable()
export class ParkingLoopService {
  constructor(
    private readonly roadGraph: RoadGraphService,
    private readonly routing: RoutingService,
    private readonly targetResolver: TargetResolver,
    private readonly parking: ParkingService,
  ) {}

  async findLoop(request: ParsedParkingLoopRequest): Promise<Route> {
    const { origin, destination, avoidTolls, avoidUnpaved, language } = request;
    assertPointsCovered([origin, destination]);
    const graph = this.roadGraph.getGraph();
    const { reader } = graph;
    const start = getOriginPosition(reader, origin);
    const [target, nearbySpots] = await Promise.all([
      this.targetResolver.resolveTarget(reader, destination),
      queryOptionalRows(() => this.parking.findParkingNear(destination, PARKING_RADIUS_M)),
    ]);
    const spots = nearbySpots.filter(({ placeId }) => !request.excludedPlaceIds.includes(placeId));
    const costings = createLoopCostings(
      graph,
      request,
      new Set(spots.flatMap(({ wayIds }) => wayIds)),
    );
    const planner = new LoopPlanner(reader, costings, start, target.position, spots);

    let loop: DrivingPath | undefined;
    for (let planIndex = 0; planIndex < MAX_VERIFIED_PLAN_COUNT; planIndex++) {
      const plan = await planner.findBestPlan();
      if (!plan) break;
      const locations = listLocations(reader, start, plan);
      const query = { locations, avoidTolls, avoidUnpaved, maxPathCount: 1 };
      const [path] = await this.routing.findAllowedPaths(graph, query, 'reroute');
      if (path && isValidLoop(path, plan, target.position.point)) {
        const followsPlan = path.line.lengthM <= plan.distanceM + PLAN_TOLERANCE_M;
        if (followsPlan || !loop) loop = path;
        if (followsPlan) break;
      }
      planner.rejectPlan(plan, path?.edges.map(({ id }) => id) ?? []);
    }
    if (!loop) {
      throw new ApiException(
        'ROUTE_NOT_FOUND',
        `No loop of at most ${PARKING_LOOP_MAX_DISTANCE_M} m passes the destination.`,
      );
    }
    const description = { kind: 'parking_loop' as const, targets: [target], language };
    return this.routing.offerRoutes(this.routing.createPlans(graph, [loop], description))[0]!;
  }
}

function isValidLoop({ line }: DrivingPath, plan: LoopPath, destination: Point): boolean {
  return (
    line.lengthM <= PARKING_LOOP_MAX_DISTANCE_M &&
    projectOntoPolyline(line, destination).distanceM <= PASS_RADIUS_M + 1 &&
    getDistanceM(toPoint(line.polyline.at(-1)!), plan.end.point) <= 1
  );
}

function listLocations(reader: GraphReader, start: EdgeProjection, plan: LoopPath): PathLocation[] {
  const createEnd = (position: EdgeProjection) => ({
    position,
    isDirected: true,
    isPassThrough: true,
  });
  const viaLocations = plan.edges
    .slice(1, -1)
    .filter(({ lengthM }) => lengthM >= MIN_VIA_EDGE_LENGTH_M)
    // Valhalla searches each leg separately, so it misses a restriction that spans a via point.
    .filter((edge) => !reader.isInMultiWayRestriction(edge))
    .map((edge) => createViaLocation(reader, edge));
  return [createEnd(start), ...viaLocations, createEnd(plan.end)];
}
