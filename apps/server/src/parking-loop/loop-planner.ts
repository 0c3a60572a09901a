import { PARKING_LOOP_MAX_DISTANCE_M, type Point } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';
import { compact, partition, sortBy } from 'es-toolkit';

import { type EdgeProjection, findEdgesNear } from '../road-graph/tiles/find-edges-near.ts';
import type { GraphReader } from '../road-graph/tiles/graph-reader.ts';
import { canCarStop } from '../routing/road-position.ts';
import type { LoopCostings } from './loop-costing.ts';
import { extendLoopPath, type LoopCosting, type LoopPath } from './loop-leg-search.ts';

/** A loop passes at least this near the destination's position on the road. */
export const PASS_RADIUS_M = 44;
/** The graph rounds each edge's length, so a plan keeps a margin. */
const MAX_PLANNED_DISTANCE_M = PARKING_LOOP_MAX_DISTANCE_M - 10;
/** A car park is seen from a street this near its entrance. */
const PARKING_STREET_RADIUS_M = 60;
const MAX_PARKING_DETOUR_COUNT = 3;
/** Passing a parking spot is worth this much cost: 500 m of an ordinary street. */
const PARKING_SPOT_VALUE = 1000;
const SAME_POSITION_M = 1;

/** Plans drives from `start` that pass `destination`. */
export class LoopPlanner {
  /** Each entry is a position on a street, in the directions in which it can be driven. */
  private readonly parkingGoals: EdgeProjection[][];
  private readonly startPath: LoopPath;

  /** `parkingSpots` are in order of preference. */
  constructor(
    private readonly reader: GraphReader,
    private readonly costings: LoopCostings,
    private readonly start: EdgeProjection,
    private readonly destination: EdgeProjection,
    parkingSpots: Point[],
  ) {
    this.startPath = { edges: [start.edge], end: start, distanceM: 0, cost: 0, hasUTurn: false };
    this.parkingGoals = this.selectParkingGoals(parkingSpots);
  }

  /**
   * Yields the plans from best to worst: closed at the start, closed where the destination was
   * passed, closed with a U-turn, and last an open drive past other parking to the destination.
   */
  *planLoops(): Generator<LoopPath> {
    const startGoals = this.listDirections(this.start);
    const destinationGoals = this.listDirections(this.destination);
    const nearbyGoals = findEdgesNear(this.reader, this.destination.point, PASS_RADIUS_M);
    const uTurnLoops: LoopPath[] = [];
    for (const closingGoals of [startGoals, undefined]) {
      for (const costing of [this.costings.preferred, this.costings.shortest]) {
        for (const passGoals of [destinationGoals, nearbyGoals]) {
          const loops = this.findClosedLoops(costing, passGoals, closingGoals);
          const [withUTurn, withoutUTurn] = partition(loops, ({ hasUTurn }) => hasUTurn);
          yield* withoutUTurn;
          uTurnLoops.push(...withUTurn);
        }
      }
    }
    yield* uTurnLoops;
    yield* this.rankPaths(
      this.parkingGoals.map((goals) =>
        this.driveThrough(this.startPath, [goals, destinationGoals], this.costings.shortest),
      ),
    );
  }

  /** Without `closingGoals`, a loop closes where it passed the destination. */
  private findClosedLoops(
    costing: LoopCosting,
    passGoals: EdgeProjection[],
    closingGoals?: EdgeProjection[],
  ): LoopPath[] {
    const closeLoop = (passPath: LoopPath | undefined, ...viaGoals: EdgeProjection[][]) =>
      passPath &&
      this.driveThrough(
        passPath,
        [...viaGoals, closingGoals ?? this.listDirections(passPath.end)],
        costing,
      );
    const isAtDestination =
      getDistanceM(this.start.point, this.destination.point) <= SAME_POSITION_M;
    const passPath = isAtDestination
      ? this.startPath
      : this.driveThrough(this.startPath, [passGoals], costing);
    const directLoop = closeLoop(passPath);
    if (!passPath || !directLoop) return [];
    // The detour to a parking spot goes into the longer of the loop's two legs.
    const isReturnLonger = 2 * passPath.distanceM <= directLoop.distanceM;
    const parkingLoops = this.parkingGoals.map((goals) =>
      isReturnLonger
        ? closeLoop(passPath, goals)
        : closeLoop(this.driveThrough(this.startPath, [goals, passGoals], costing)),
    );
    return this.rankPaths([directLoop, ...parkingLoops]);
  }

  private driveThrough(
    startPath: LoopPath,
    goalLists: EdgeProjection[][],
    costing: LoopCosting,
  ): LoopPath | undefined {
    return goalLists.reduce<LoopPath | undefined>(
      (path, goals) =>
        path && extendLoopPath(this.reader, path, goals, costing, MAX_PLANNED_DISTANCE_M),
      startPath,
    );
  }

  private rankPaths(paths: (LoopPath | undefined)[]): LoopPath[] {
    return sortBy(compact(paths), [
      ({ cost, edges }) => {
        const edgeIds = new Set(edges.map(({ id }) => id));
        const passedSpots = this.parkingGoals.filter((goals) =>
          goals.some(({ edge }) => edgeIds.has(edge.id)),
        );
        return cost - PARKING_SPOT_VALUE * passedSpots.length;
      },
    ]);
  }

  /** Takes one spot from each untried street, except the streets that every loop uses anyway. */
  private selectParkingGoals(parkingSpots: Point[]): EdgeProjection[][] {
    const usedEdgeIds = new Set([this.start.edge.id, this.destination.edge.id]);
    const goalLists: EdgeProjection[][] = [];
    for (const spot of parkingSpots) {
      const street = findEdgesNear(this.reader, spot, PARKING_STREET_RADIUS_M).find(
        ({ edge }) => canCarStop(edge) && edge.roadClass !== 'service',
      );
      if (!street || this.costings.isVisited(street.edge)) continue;
      const goals = this.listDirections(street);
      if (goals.some(({ edge }) => usedEdgeIds.has(edge.id))) continue;
      usedEdgeIds.add(street.edge.id);
      if (goalLists.push(goals) === MAX_PARKING_DETOUR_COUNT) break;
    }
    return goalLists;
  }

  private listDirections({ edge, point }: EdgeProjection): EdgeProjection[] {
    const edgeIds = [edge.id, this.reader.getOpposingEdge(edge).id];
    return findEdgesNear(this.reader, point, SAME_POSITION_M).filter((position) =>
      edgeIds.includes(position.edge.id),
    );
  }
}
