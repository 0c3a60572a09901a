import { sumBy } from 'es-toolkit';

import { CLOSED_SPEED_KMH } from '../road-graph/live-speeds/live-speed-file.ts';
import type { EdgeExtent, GraphEdge } from '../road-graph/tiles/graph-edge.ts';
import type { Observation } from './observation.ts';

/** Less of a closure than this is left over only because two polylines end at slightly different points. */
const MIN_CLOSURE_REMAINDER_M = 10;

/**
 * Cuts from each feed segment the parts that newer ones cover, so that the results do not overlap.
 * `segments` are ordered newest first.
 */
export function removeCoveredParts(edge: GraphEdge, segments: Observation[]): Observation[] {
  return segments.flatMap((segment, index) => {
    const extents = segments
      .slice(0, index)
      .reduce(
        (remainders, newer) =>
          remainders.flatMap((extent) => subtractExtent(extent, newer.extent!)),
        [segment.extent!],
      );
    const remainingM = edge.lengthM * sumBy(extents, getExtentFraction);
    const originalM = edge.lengthM * getExtentFraction(segment.extent!);
    const isReopened =
      segment.speedKmh === CLOSED_SPEED_KMH &&
      remainingM < Math.min(MIN_CLOSURE_REMAINDER_M, originalM / 2);
    return isReopened ? [] : extents.map((extent) => ({ ...segment, extent }));
  });
}

export function getExtentFraction([fromFraction, toFraction]: EdgeExtent): number {
  return toFraction - fromFraction;
}

function subtractExtent(
  [from, to]: EdgeExtent,
  [coveredFrom, coveredTo]: EdgeExtent,
): EdgeExtent[] {
  const remainders: EdgeExtent[] = [];
  if (from < coveredFrom) remainders.push([from, Math.min(to, coveredFrom)]);
  if (to > coveredTo) remainders.push([Math.max(from, coveredTo), to]);
  return remainders;
}
