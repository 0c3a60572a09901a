import type {
  ParkingLoopRequest,
  RoadAhead,
  RoadAheadRequest,
  Route,
  RouteRefreshRequest,
  RouteRefreshResponse,
  RouteRequest,
} from '@virage/contracts';

export interface RoutingApi {
  /** Returns one route or more, the recommended one first. */
  findRoutes(request: RouteRequest, signal?: AbortSignal): Promise<Route[]>;
  refreshRoute(request: RouteRefreshRequest, signal?: AbortSignal): Promise<RouteRefreshResponse>;
  findParkingLoop(request: ParkingLoopRequest, signal?: AbortSignal): Promise<Route>;
  getRoadAhead(request: RoadAheadRequest, signal?: AbortSignal): Promise<RoadAhead | null>;
}
