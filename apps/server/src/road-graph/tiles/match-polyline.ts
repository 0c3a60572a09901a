import type { Coordinate } from '@virage/contracts';
import {
  getBearingDeg,
  getPositionAtOffset,
  type MeasuredPolyline,
  measurePolyline,
  projectOntoPolyline,
} from '@virage/geo';
import FlatQueue from 'flatqueue';

import type { EdgeExtent, GraphEdge } from './graph-edge.ts';
import type { GraphReader } from './graph-reader.ts';
import { findAlignedEdges, MATCH_RADIUS_M } from './match-position.ts';

const HEADING_BASE_M = 10;
const SAMPLE_SPACING_M = 40;
/** A road may bend away from a long straight segment by this part of the distance to its nearer end. */
const CHORD_TOLERANCE = 0.3;
const MAX_CHORD_DEVIATION_M = 300;
/** A metre of road costs 1, plus 1 for each multiple of this distance from the polyline. */
const DEVIATION_SCALE_M = 5;
const END_COST_PER_M = 5;
/** A path may use an edge again once it has advanced this far along the polyline. */
const REVISIT_DISTANCE_M = 100;
/** A shorter overlap at either end comes from the imprecision of the polyline. */
const MIN_END_OVERLAP_M = 10;

interface EdgeStretch {
  edge: GraphEdge;
  fromFraction: number;
  toFraction: number;
}

interface PathStep extends EdgeStretch {
  previous?: PathStep;
  cost: number;
  /** Where on the polyline the stretch ends. */
  offsetM: number;
  isFinal: boolean;
}

/**
 * Finds the drivable path that best follows a polyline from another source, which may be sparse or
 * offset by some metres. It is Dijkstra's search within a corridor around the polyline, so its cost
 * depends on the polyline alone. Returns no stretches if no road follows the whole polyline.
 */
export function matchPolyline(reader: GraphReader, polyline: readonly Coordinate[]): EdgeStretch[] {
  const line = measurePolyline(polyline);
  if (line.lengthM === 0) return [];
  const getPoint = (offsetM: number) => getPositionAtOffset(line, offsetM).point;
  const findEdgesAt = (offsetM: number) =>
    findAlignedEdges(reader, {
      heading: getBearingDeg(
        getPoint(offsetM - HEADING_BASE_M),
        getPoint(offsetM + HEADING_BASE_M),
      ),
      ...getPoint(offsetM),
    });
  const endByEdgeId = new Map(findEdgesAt(line.lengthM).map((end) => [end.edge.id, end]));
  if (endByEdgeId.size === 0) return [];

  const queue = new FlatQueue<PathStep>();
  const enqueueEdge = (
    edge: GraphEdge,
    fromFraction: number,
    cost: number,
    previous?: PathStep,
  ) => {
    const shape = measurePolyline(reader.getShape(edge));
    const enqueueStretch = (toFraction: number, endCost?: number) => {
      const fit = fitStretch(line, previous?.offsetM ?? 0, shape, [fromFraction, toFraction]);
      const isFinal = endCost !== undefined;
      if (!fit || (isFinal && fit.offsetM < line.lengthM - MATCH_RADIUS_M)) return;
      const totalCost = cost + fit.cost + (endCost ?? 0);
      queue.push(
        {
          edge,
          fromFraction,
          toFraction,
          previous,
          cost: totalCost,
          offsetM: fit.offsetM,
          isFinal,
        },
        totalCost,
      );
    };
    enqueueStretch(1);
    const end = endByEdgeId.get(edge.id);
    if (end && end.fraction > fromFraction)
      enqueueStretch(end.fraction, end.distanceM * END_COST_PER_M);
  };
  for (const { edge, fraction, distanceM } of findEdgesAt(0)) {
    enqueueEdge(edge, fraction, distanceM * END_COST_PER_M);
  }

  const settledOffsetMByEdgeId = new Map<number, number>();
  for (let step = queue.pop(); step; step = queue.pop()) {
    if (step.isFinal) return listStretches(step);
    const settledOffsetM = settledOffsetMByEdgeId.get(step.edge.id) ?? -Infinity;
    if (step.offsetM < settledOffsetM + REVISIT_DISTANCE_M) continue;
    settledOffsetMByEdgeId.set(step.edge.id, step.offsetM);
    for (const edge of reader.getConnectedEdges(step.edge)) enqueueEdge(edge, 0, step.cost, step);
  }
  return [];
}

/** Follows a stretch along `line` from `startOffsetM`. Returns undefined if it leaves the corridor. */
function fitStretch(
  line: MeasuredPolyline,
  startOffsetM: number,
  shape: MeasuredPolyline,
  [fromFraction, toFraction]: EdgeExtent,
): { cost: number; offsetM: number } | undefined {
  const lengthM = (toFraction - fromFraction) * shape.lengthM;
  const sampleCount = Math.ceil(lengthM / SAMPLE_SPACING_M);
  const spacingM = lengthM / sampleCount;
  let cost = 0;
  let offsetM = startOffsetM;
  for (let sampleIndex = 1; sampleIndex <= sampleCount; sampleIndex++) {
    const { point } = getPositionAtOffset(
      shape,
      fromFraction * shape.lengthM + sampleIndex * spacingM,
    );
    const projection = projectOntoPolyline(
      line,
      point,
      offsetM,
      offsetM + spacingM + MATCH_RADIUS_M,
    );
    const vertexDistanceM = Math.min(
      projection.offsetM - line.offsetsM[projection.segmentIndex]!,
      line.offsetsM[projection.segmentIndex + 1]! - projection.offsetM,
    );
    const toleranceM =
      MATCH_RADIUS_M + Math.min(CHORD_TOLERANCE * vertexDistanceM, MAX_CHORD_DEVIATION_M);
    if (projection.distanceM > toleranceM || projection.offsetM < offsetM - MATCH_RADIUS_M) {
      return undefined;
    }
    cost += spacingM * (1 + projection.distanceM / DEVIATION_SCALE_M);
    offsetM = Math.max(offsetM, projection.offsetM);
  }
  return { cost, offsetM };
}

function listStretches(lastStep: PathStep): EdgeStretch[] {
  const stretches: EdgeStretch[] = [];
  for (let step: PathStep | undefined = lastStep; step; step = step.previous) {
    stretches.push({
      edge: step.edge,
      fromFraction: step.fromFraction,
      toFraction: step.toFraction,
    });
  }
  stretches.reverse();
  const substantialStretches = stretches.filter(({ edge, fromFraction, toFraction }) => {
    const fraction = toFraction - fromFraction;
    return fraction > 0.5 || fraction * edge.lengthM >= MIN_END_OVERLAP_M;
  });
  return substantialStretches.length > 0 ? substantialStretches : stretches.slice(-1);
}
