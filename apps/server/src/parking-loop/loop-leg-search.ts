import type { Coordinate } from '@virage/contracts';
import { getBearingDeg, getDistanceM, getTurnAngleDeg, toPoint } from '@virage/geo';

import { searchEdges } from '../road-graph/search-edges.ts';
import type { EdgeProjection } from '../road-graph/tiles/find-edges-near.ts';
import type { GraphEdge } from '../road-graph/tiles/graph-edge.ts';
import type { GraphReader } from '../road-graph/tiles/graph-reader.ts';

/** A goal on the starting edge is ahead only beyond this distance, which absorbs rounding. */
const MIN_ADVANCE_M = 0.5;
const MAX_MEDIAN_WIDTH_M = 35;
const MIN_U_TURN_ANGLE_DEG = 150;

export interface LoopCosting {
  /** The cost of a metre: 1 or more, and Infinity on an edge that a loop never enters. */
  getCostFactor(edge: GraphEdge): number;
  /** Turning round at a dead end. Infinity forbids it. */
  uTurnCost: number;
  /** Crossing to the opposite carriageway of a divided road. */
  medianUTurnCost: number;
}

interface LoopConstraints {
  maxDistanceM: number;
  bannedExitIdsByEdgeId: ReadonlyMap<number, number[]>;
}

/** A drive from a loop's start. Its first and last edges are driven only in part. */
export interface LoopPath {
  edges: GraphEdge[];
  end: EdgeProjection;
  distanceM: number;
  cost: number;
  hasUTurn: boolean;
}

/** The values hold at the start of `edge`. `cost` adds a lower bound of the rest, as in A*. */
interface Label {
  edge: GraphEdge;
  previous?: Label;
  distanceM: number;
  drivenCost: number;
  cost: number;
  hasUTurn: boolean;
}

/** Extends `path` by the cheapest leg to one of `goals`, which lie close together. */
export function extendLoopPath(
  reader: GraphReader,
  path: LoopPath,
  goals: EdgeProjection[],
  costing: LoopCosting,
  { maxDistanceM, bannedExitIdsByEdgeId }: LoopConstraints,
): LoopPath | undefined {
  const goalPoint = goals[0]!.point;
  const goalRadiusM = Math.max(...goals.map(({ point }) => getDistanceM(point, goalPoint)));
  const { edge: startEdge, offsetM: startOffsetM } = path.end;
  // The car is already on its edge, whatever the costing says about entering it.
  const getCostFactor = (edge: GraphEdge) =>
    edge.id === startEdge.id ? 1 : costing.getCostFactor(edge);

  function expandLabel(label: Label): Label[] {
    const { edge } = label;
    const distanceM = label.distanceM + edge.lengthM;
    const endPoint = toPoint(reader.getShape(edge).at(-1)!);
    const remainingM = Math.max(0, getDistanceM(endPoint, goalPoint) - goalRadiusM);
    if (distanceM + remainingM > maxDistanceM) return [];
    const opposingEdgeId = reader.getOpposingEdge(edge).id;
    const nextEdges = reader.getNextEdges(edge);
    // As in Valhalla, a car turns round only at a dead end.
    const isUTurn = nextEdges.every(({ id }) => id === opposingEdgeId);
    if (isUTurn && costing.uTurnCost === Infinity) return [];
    const drivenCost =
      label.drivenCost + edge.lengthM * getCostFactor(edge) + (isUTurn ? costing.uTurnCost : 0);
    const bannedExitIds = bannedExitIdsByEdgeId.get(edge.id);
    return nextEdges
      .filter((next) => !bannedExitIds?.includes(next.id))
      .filter((next) => (isUTurn || next.id !== opposingEdgeId) && getCostFactor(next) < Infinity)
      .map((next) => {
        const isReversal = label.previous && crossesMedian(reader, label.previous.edge, edge, next);
        const nextCost = drivenCost + (isReversal ? costing.medianUTurnCost : 0);
        return {
          edge: next,
          previous: label,
          distanceM,
          drivenCost: nextCost,
          cost: nextCost + remainingM,
          hasUTurn: label.hasUTurn || isUTurn,
        };
      });
  }

  function completePath(label: Label, minOffsetM: number): LoopPath | undefined {
    const end = goals.find(
      ({ edge, offsetM }) => edge.id === label.edge.id && offsetM >= minOffsetM,
    );
    if (!end || label.distanceM + end.offsetM > maxDistanceM) return undefined;
    const legEdges = [];
    for (let step = label; step.previous; step = step.previous) legEdges.unshift(step.edge);
    return {
      edges: [...path.edges, ...legEdges],
      end,
      distanceM: label.distanceM + end.offsetM,
      cost: label.drivenCost + end.offsetM * getCostFactor(end.edge),
      hasUTurn: label.hasUTurn,
    };
  }

  const startLabel: Label = {
    edge: startEdge,
    distanceM: path.distanceM - startOffsetM,
    drivenCost: path.cost - startOffsetM,
    cost: 0,
    hasUTurn: path.hasUTurn,
  };
  const sameEdgePath = completePath(startLabel, startOffsetM + MIN_ADVANCE_M);
  if (sameEdgePath) return sameEdgePath;
  // The starting edge is no seed, so that the search can come back to it.
  for (const label of searchEdges(expandLabel(startLabel), expandLabel)) {
    const completedPath = completePath(label, 0);
    if (completedPath) return completedPath;
  }
  return undefined;
}

function crossesMedian(
  reader: GraphReader,
  entry: GraphEdge,
  link: GraphEdge,
  exit: GraphEdge,
): boolean {
  if (link.lengthM > MAX_MEDIAN_WIDTH_M) return false;
  const getSegmentBearingDeg = ([from, to]: readonly Coordinate[]) =>
    getBearingDeg(toPoint(from!), toPoint(to!));
  const entryBearingDeg = getSegmentBearingDeg(reader.getShape(entry).slice(-2));
  const exitBearingDeg = getSegmentBearingDeg(reader.getShape(exit));
  return Math.abs(getTurnAngleDeg(entryBearingDeg, exitBearingDeg)) >= MIN_U_TURN_ANGLE_DEG;
}
