import {
  type Coordinate,
  type Point,
  type Route,
  ROUTE_REFRESH_INTERVAL_S,
} from '@virage/contracts';
import { movePoint } from '@virage/geo';
import type { PositionFix } from '@virage/guidance';
import type { RoutingApi } from '@virage/mobile/src/ports/routing-api.ts';

import type { ServerClient } from '../../server-client.ts';
import { jamRouteAhead } from '../../simulated-drivers/traffic-jam.ts';
import { planMissedTurn } from './missed-turn.ts';
import type { SimulatedCar } from './simulated-car.ts';
import type { SimulatedClock } from './simulated-clock.ts';
import type { DriveOptions, GpsQuality } from './simulator-api.ts';

const FIX_INTERVAL_MS = 1000;
const REAL_TIME_STEP_MS = 50;
const ACCURACY_M = { good: 5, weak: 80 };
/** A new route starts where the car was a moment ago. A loop also ends there. */
const MAX_JOIN_OFFSET_M = 300;

interface DriveEnvironment {
  clock: SimulatedClock;
  car: SimulatedCar;
  getActiveRoute: () => Route | undefined;
  emitFix: (fix: PositionFix) => void;
  waitForResponses: () => Promise<void>;
}

/** Moves the car and the clock, and emits one fix for each simulated second. */
export class DriveController {
  gpsQuality: GpsQuality = 'good';
  timeScale = 1;
  speedKmh = 0;
  private lateralOffsetM = 0;
  private isRealTimePaused = false;
  private isFollowingRoute = true;
  private followedRouteId?: string;

  constructor(private readonly environment: DriveEnvironment) {
    environment.clock.startInterval(() => this.driveOneSecond(), FIX_INTERVAL_MS);
    let previousMs = Date.now();
    setInterval(() => {
      const elapsedMs = Date.now() - previousMs;
      previousMs += elapsedMs;
      if (!this.isRealTimePaused) environment.clock.advanceTime(elapsedMs * this.timeScale);
    }, REAL_TIME_STEP_MS);
  }

  setPosition(position: Point, headingDeg = 0): void {
    Object.assign(this.environment.car, { position, headingDeg, path: undefined });
  }

  async drivePolyline(polyline: Coordinate[], options?: DriveOptions): Promise<void> {
    this.isFollowingRoute = false;
    this.environment.car.followPath(polyline);
    await this.drivePath(options);
    this.isFollowingRoute = true;
    this.followedRouteId = undefined;
  }

  async drivePath({
    speedKmh = 50,
    durationS = Infinity,
    distanceM = Infinity,
    remainingDistanceM = 0,
    lateralOffsetM = 0,
    shouldFreezeTime = false,
  }: DriveOptions = {}): Promise<void> {
    const secondCount = Math.min(durationS, distanceM / (speedKmh / 3.6));
    this.speedKmh = speedKmh;
    this.lateralOffsetM = lateralOffsetM;
    await this.fastForward(secondCount, () => {
      this.joinActiveRoute();
      return this.environment.car.remainingDistanceM <= remainingDistanceM;
    });
    this.speedKmh = 0;
    this.lateralOffsetM = 0;
    this.isRealTimePaused = shouldFreezeTime;
  }

  async fastForward(secondCount: number, shouldStop = () => false): Promise<void> {
    this.isRealTimePaused = true;
    for (let secondIndex = 0; secondIndex < secondCount && !shouldStop(); secondIndex++) {
      this.environment.clock.advanceTime(FIX_INTERVAL_MS);
      await new Promise((resolve) => setTimeout(resolve));
      await this.environment.waitForResponses();
    }
    this.isRealTimePaused = false;
  }

  async missNextTurn(routingApi: RoutingApi): Promise<void> {
    const { car, getActiveRoute } = this.environment;
    this.joinActiveRoute();
    const route = getActiveRoute();
    const path = route && (await planMissedTurn(route, car.offsetM, routingApi));
    if (path) car.followPath(path, MAX_JOIN_OFFSET_M);
  }

  async jamRoadAhead(client: ServerClient): Promise<boolean> {
    const { car, getActiveRoute } = this.environment;
    const cruiseSpeedKmh = this.speedKmh;
    this.speedKmh = 0;
    const route = getActiveRoute();
    const jam = route && (await jamRouteAhead(client, route, car.offsetM));
    if (jam)
      await this.fastForward(ROUTE_REFRESH_INTERVAL_S, () => getActiveRoute()?.id !== route.id);
    this.speedKmh = cruiseSpeedKmh;
    return jam !== undefined;
  }

  private joinActiveRoute(): void {
    const route = this.environment.getActiveRoute();
    if (!this.isFollowingRoute || !route || route.id === this.followedRouteId) return;
    this.environment.car.followPath(
      route.polyline,
      this.followedRouteId === undefined ? undefined : MAX_JOIN_OFFSET_M,
    );
    this.followedRouteId = route.id;
  }

  private driveOneSecond(): void {
    const { car, clock, emitFix } = this.environment;
    this.joinActiveRoute();
    const coveredM = car.moveForward(this.speedKmh / 3.6);
    if (this.gpsQuality === 'none') return;
    emitFix({
      ...movePoint(car.position, car.headingDeg + 90, this.lateralOffsetM),
      timestampMs: clock.getTimeMs(),
      accuracyM: ACCURACY_M[this.gpsQuality],
      speedKmh: coveredM * 3.6,
      headingDeg: coveredM > 0 ? car.headingDeg : undefined,
    });
  }
}
