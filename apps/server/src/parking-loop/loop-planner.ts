import { setImmediate } from 'node:timers/promises';

import { PARKING_LOOP_MAX_DISTANCE_M, type Point } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';
import { compact, partition, sortBy } from 'es-toolkit';

import { type EdgeProjection, findEdgesNear } from '../road-graph/tiles/find-edges-near.ts';
import type { GraphReader } from '../road-graph/tiles/graph-reader.ts';
import { getViaPosition } from '../road-graph/via-locations.ts';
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
const MAX_SINGLE_GOAL_COUNT = 8;

/** A loop ends at its start, where it passed the destination, or anywhere between the two. */
const LOOP_ENDINGS = ['start', 'destination', 'approach'] as const;
type LoopEnding = (typeof LOOP_ENDINGS)[number];

/** Plans drives from `start` that pass `destination`. */
export class LoopPlanner {
  /** Each entry is a position on a street, in the directions in which it can be driven. */
  private readonly parkingGoals: EdgeProjection[][];
  private readonly startPath: LoopPath;
  private readonly bannedExitIdsByEdgeId = new Map<number, number[]>();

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

  async findBestPlan(): Promise<LoopPath | undefined> {
    for (const [plan] of this.planLoops()) {
      if (plan) return plan;
      // The searches are synchronous, so other requests run between two of them.
      await setImmediate();
    }
    return undefined;
  }

  /** Bans, for later plans, the first turn of `plan` that `drivenEdgeIds` lack, or else its last. */
  rejectPlan({ edges }: LoopPath, drivenEdgeIds: number[]): void {
    const divergenceIndex = edges.findIndex(({ id }, index) => id !== drivenEdgeIds[index]);
    const [entry, exit] = edges.slice(divergenceIndex > 0 ? divergenceIndex - 1 : -2);
    if (!entry || !exit) return;
    const exitIds = this.bannedExitIdsByEdgeId.get(entry.id) ?? [];
    this.bannedExitIdsByEdgeId.set(entry.id, [...exitIds, exit.id]);
  }

  /**
   * Yields the plans from best to worst, in one batch for each search: closed without a U-turn,
   * closed with one, and last an open drive past other parking to the destination.
   */
  private *planLoops(): Generator<LoopPath[]> {
    const { preferred, shortest, shortestWithUTurns } = this.costings;
    const destinationGoals = this.listDirections(this.destination);
    const nearbyGoals = findEdgesNear(this.reader, this.destination.point, PASS_RADIUS_M);
    const uTurnLoops: LoopPath[] = [];
    for (const ending of ['start', 'destination'] as const) {
      for (const costing of [preferred, shortest]) {
        for (const passGoals of [destinationGoals, nearbyGoals]) {
          const loops = this.findClosedLoops(costing, passGoals, ending);
          const [withUTurn, withoutUTurn] = partition(loops, ({ hasUTurn }) => hasUTurn);
          yield withoutUTurn;
          uTurnLoops.push(...withUTurn);
        }
      }
    }
    // The cheapest way past the destination may lead into a dead end, or too far from the start.
    const singleGoals = sortBy(nearbyGoals, [({ edge }) => edge.roadClass === 'service']).slice(
      0,
      MAX_SINGLE_GOAL_COUNT,
    );
    for (const ending of LOOP_ENDINGS) {
      for (const goal of singleGoals) yield this.findClosedLoops(shortest, [goal], ending);
    }
    yield uTurnLoops;
    for (const ending of LOOP_ENDINGS) {
      for (const passGoals of [destinationGoals, nearbyGoals]) {
        yield this.findClosedLoops(shortestWithUTurns, passGoals, ending);
      }
    }
    yield this.rankPaths(
      this.parkingGoals.map((goals) =>
        this.driveThrough(this.startPath, [goals, destinationGoals], shortestWithUTurns),
      ),
    );
  }

  private findClosedLoops(
    costing: LoopCosting,
    passGoals: EdgeProjection[],
    ending: LoopEnding,
  ): LoopPath[] {
    const closeLoop = (passPath: LoopPath | undefined, ...viaGoals: EdgeProjection[][]) =>
      passPath &&
      this.driveThrough(passPath, [...viaGoals, this.listEndGoals(passPath, ending)], costing);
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

  private listEndGoals(passPath: LoopPath, ending: LoopEnding): EdgeProjection[] {
    if (ending === 'destination') return this.listDirections(passPath.end);
    const approachEdges = ending === 'approach' ? passPath.edges.slice(1, -1) : [];
    return [
      ...this.listDirections(this.start),
      ...approachEdges.map((edge) => getViaPosition(this.reader, edge)),
    ];
  }

  private driveThrough(
    startPath: LoopPath,
    goalLists: EdgeProjection[][],
    costing: LoopCosting,
  ): LoopPath | undefined {
    return goalLists.reduce<LoopPath | undefined>(
      (path, goals) =>
        path &&
        extendLoopPath(this.reader, path, goals, costing, {
          maxDistanceM: MAX_PLANNED_DISTANCE_M,
          bannedExitIdsByEdgeId: this.bannedExitIdsByEdgeId,
        }),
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
