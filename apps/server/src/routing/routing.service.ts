import { Injectable } from '@nestjs/common';
import type { ParsedRouteRequest, Route, RouteOrigin } from '@virage/contracts';
import { getBearingDeg, getDistanceM, getTurnAngleDeg, normalizeBearingDeg } from '@virage/geo';
import { once } from 'es-toolkit';

import { ApiException } from '../common/api-exception.ts';
import type { DrivingPath } from '../road-graph/driving-path.ts';
import { findPaths } from '../road-graph/find-paths.ts';
import type { RoadGraph } from '../road-graph/road-graph.ts';
import { RoadGraphService } from '../road-graph/road-graph.service.ts';
import type { PathLocation, PathQuery } from '../road-graph/valhalla/route-query.ts';
import type { SearchPriority } from '../road-graph/valhalla/valhalla-client.ts';
import { getArrivalSide } from './arrival-side.ts';
import { CountryBorders } from './country-borders.ts';
import { assertPointsCovered } from './coverage.ts';
import { avoidImminentTurn, type PathSearch } from './imminent-turn.ts';
import { selectMainRoads } from './main-road.ts';
import { getOriginPosition } from './road-position.ts';
import { RouteAssembler, type RouteDescription } from './route-assembler.ts';
import { type ResolvedTarget, TargetResolver } from './target-resolver.ts';

/** The most time that a route spends on arriving with the entrance on the driver's right. */
const MAX_RIGHT_SIDE_DETOUR_S = 120;
/** A longer trip gets two routes at most, because each costs time and data in proportion to its length. */
const LONG_TRIP_DISTANCE_M = 700_000;

export interface RouteSearchOptions extends Pick<PathQuery, 'isSinglePass' | 'maxDurationS'> {
  /** Searches as if no road were slow or closed. */
  ignoreTraffic?: boolean;
  /** Defaults to the request's `purpose`. */
  priority?: SearchPriority;
}

/** A route that is found, and not yet assembled. */
export interface RoutePlan {
  path: DrivingPath;
  assembleRoute(): Route;
}

@Injectable()
export class RoutingService {
  private readonly routesListeners: ((routes: Route[]) => void)[] = [];

  constructor(
    private readonly roadGraph: RoadGraphService,
    private readonly targetResolver: TargetResolver,
    private readonly assembler: RouteAssembler,
    private readonly borders: CountryBorders,
  ) {}

  /** `listener` receives each set of routes that a driver is offered. */
  addRoutesListener(listener: (routes: Route[]) => void): void {
    this.routesListeners.push(listener);
  }

  async findRoutes(request: ParsedRouteRequest): Promise<Route[]> {
    return this.offerRoutes(await this.planRoutes(request));
  }

  /** Returns one plan or more, fastest first. */
  async planRoutes(
    request: ParsedRouteRequest,
    { priority = request.purpose, ...options }: RouteSearchOptions = {},
  ): Promise<RoutePlan[]> {
    const { origin, waypoints, destination, language, reactionDistanceM } = request;
    assertPointsCovered([origin, ...waypoints, destination]);
    const graph = this.roadGraph.getGraph();
    const originLocation = getOriginLocation(graph, origin);
    const targets = await Promise.all(
      [...waypoints, destination].map((target) =>
        this.targetResolver.resolveTarget(graph.reader, target),
      ),
    );
    const isLongTrip = getDistanceM(origin, destination) > LONG_TRIP_DISTANCE_M;
    const query: PathQuery = {
      locations: [originLocation, ...targets.map(({ position }) => ({ position }))],
      avoidTolls: request.avoidTolls,
      avoidUnpaved: request.avoidUnpaved,
      maxPathCount: isLongTrip ? Math.min(2, request.maxRouteCount) : request.maxRouteCount,
      ...options,
    };
    let search = { query, paths: await this.findAllowedPaths(graph, query, priority) };
    if (search.paths.length === 0) {
      throw new ApiException('ROUTE_NOT_FOUND', 'No open road connects the requested points.');
    }
    if (reactionDistanceM && origin.heading !== undefined) {
      search = await avoidImminentTurn(graph, search, reactionDistanceM, (viaQuery) =>
        this.findAllowedPaths(graph, viaQuery, priority),
      );
    }
    const paths = await this.preferRightSide(graph, search, priority, targets.at(-1)!);
    return this.createPlans(graph, paths, { kind: 'trip', targets, language });
  }

  /** Returns the paths that cross no closed border. Excluding borders is slow, so it comes second. */
  async findAllowedPaths(
    graph: RoadGraph,
    query: PathQuery,
    priority: SearchPriority,
  ): Promise<DrivingPath[]> {
    const paths = await findPaths(graph, query, priority);
    const allowedPaths = paths.filter(({ line }) => !this.borders.crossesClosedBorder(line));
    if (allowedPaths[0] === paths[0] || query.barriers) return allowedPaths;
    const barriers = this.borders.getClosedBorderLines();
    return this.findAllowedPaths(graph, { ...query, barriers }, priority);
  }

  createPlans(
    graph: RoadGraph,
    paths: DrivingPath[],
    description: Omit<RouteDescription, 'mainRoad'>,
  ): RoutePlan[] {
    const getMainRoads = once(() => selectMainRoads(graph.roadDetails, paths));
    return paths.map((path, index) => ({
      path,
      assembleRoute: () =>
        this.assembler.assembleRoute(graph, path, {
          ...description,
          mainRoad: getMainRoads()[index]!,
        }),
    }));
  }

  /** Assembles the plans, and tells the listeners. */
  offerRoutes(plans: RoutePlan[]): Route[] {
    const routes = plans.map((plan) => plan.assembleRoute());
    for (const listener of this.routesListeners) listener(routes);
    return routes;
  }

  private async preferRightSide(
    graph: RoadGraph,
    { query, paths }: PathSearch,
    priority: SearchPriority,
    target: ResolvedTarget,
  ): Promise<DrivingPath[]> {
    const fastestPath = paths[0]!;
    // The caller discards such a route, so its arrival side does not matter.
    if (fastestPath.durationS > (query.maxDurationS ?? Infinity)) return paths;
    const isOnRight = ({ line }: DrivingPath) => getArrivalSide(line, target.point) === 'right';
    const isTwoWay = graph.reader.getOpposingEdge(target.position.edge).isDrivable;
    if (!target.entrance || !isTwoWay || paths.every(isOnRight)) return paths;

    const locations = query.locations.with(-1, getRightSideLocation(target));
    const rightSidePaths = (
      await this.findAllowedPaths(graph, { ...query, locations }, priority)
    ).filter(isOnRight);
    const detourS = (rightSidePaths[0]?.durationS ?? Infinity) - fastestPath.durationS;
    return detourS <= MAX_RIGHT_SIDE_DETOUR_S ? rightSidePaths : paths;
  }
}

/** A car keeps its heading, unless its own street is blocked in exactly one direction. */
function getOriginLocation({ reader, liveSpeeds }: RoadGraph, origin: RouteOrigin): PathLocation {
  const position = getOriginPosition(reader, origin);
  const opposingEdge = reader.getOpposingEdge(position.edge);
  const isBlockedAhead = liveSpeeds.hasClosureAhead(position.edge.id, position.fraction);
  const isBlockedBehind = liveSpeeds.hasClosureAhead(opposingEdge.id, 1 - position.fraction);
  if (opposingEdge.isDrivable && isBlockedAhead !== isBlockedBehind) {
    return createDirectedLocation(position, isBlockedAhead);
  }
  if (origin.heading !== undefined) return { position, isDirected: true };
  // Inside a stretch that is closed in one direction, the car takes the other.
  const isClosed = liveSpeeds.isClosed(position.edge.id);
  return isClosed === liveSpeeds.isClosed(opposingEdge.id)
    ? { position }
    : createDirectedLocation(position, isClosed);
}

function getRightSideLocation({ point, position }: ResolvedTarget): PathLocation {
  const isOnRight = getTurnAngleDeg(position.bearingDeg, getBearingDeg(position.point, point)) > 0;
  return createDirectedLocation(position, !isOnRight);
}

function createDirectedLocation(
  position: PathLocation['position'],
  isReversed: boolean,
): PathLocation {
  const bearingDeg = normalizeBearingDeg(position.bearingDeg + (isReversed ? 180 : 0));
  return { position: { ...position, bearingDeg }, isDirected: true };
}
