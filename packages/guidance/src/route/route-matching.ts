import type { Point } from '@virage/contracts';
import {
  findSegmentIndex,
  getDistanceM,
  getPositionAtOffset,
  getPositionOnSegment,
  getTurnAngleDeg,
  type MeasuredPolyline,
  type PolylinePosition,
  projectOntoPolyline,
  projectOntoSegment,
  toPoint,
} from '@virage/geo';

const SEARCH_WINDOW_M = 70;

/** Costs, in metres of distance from the line, of a metre along it and of a degree of heading. */
const OFFSET_ERROR_COST = 0.4;
const HEADING_ERROR_COST = 0.2;

/** In a search of the whole route, the offset only chooses between two passes over one road. */
const DISTANT_OFFSET_ERROR_COST = 0.001;

/** The spacing of samples along a route, as a part of their distance from the car. */
const SAMPLE_SPACING_RATIO = 0.2;

const MAX_ALIGNED_HEADING_ERROR_DEG = 50;

export interface DirectedPoint extends Point {
  headingDeg?: number;
}

interface RouteMatch {
  offsetM: number;
  distanceM: number;
  /** From 0 to 180, and 0 for a position without a heading. */
  headingErrorDeg: number;
}

/** Returns the projection on every segment between two offsets that lies within `maxDistanceM`. */
function findCandidates(
  line: MeasuredPolyline,
  position: DirectedPoint,
  fromOffsetM: number,
  toOffsetM: number,
  maxDistanceM: number,
): RouteMatch[] {
  const { polyline, offsetsM } = line;
  const candidates: RouteMatch[] = [];
  let index = findSegmentIndex(line, fromOffsetM);
  while (index < polyline.length - 1 && offsetsM[index]! <= toOffsetM) {
    const end = polyline[index + 1]!;
    const { fraction, distanceM } = projectOntoSegment(position, polyline[index]!, end);
    if (distanceM <= maxDistanceM) {
      const { offsetM, bearingDeg } = getPositionOnSegment(line, index, fraction);
      const turnAngleDeg = getTurnAngleDeg(bearingDeg, position.headingDeg ?? bearingDeg);
      candidates.push({ offsetM, distanceM, headingErrorDeg: Math.abs(turnAngleDeg) });
    }
    index++;
    if (distanceM > maxDistanceM + SEARCH_WINDOW_M) {
      // The line cannot come nearer faster than it advances, so a long route takes few iterations.
      const clearanceM = getDistanceM(position, toPoint(end)) - maxDistanceM;
      index = Math.max(index, findSegmentIndex(line, offsetsM[index]! + clearanceM));
    }
  }
  return candidates;
}

function selectBestMatch(
  candidates: RouteMatch[],
  expectedOffsetM: number,
  offsetErrorCost: number,
): RouteMatch | undefined {
  let bestMatch: RouteMatch | undefined;
  let lowestCost = Infinity;
  for (const candidate of candidates) {
    const cost =
      candidate.distanceM +
      offsetErrorCost * Math.abs(candidate.offsetM - expectedOffsetM) +
      HEADING_ERROR_COST * candidate.headingErrorDeg;
    if (cost < lowestCost) {
      bestMatch = candidate;
      lowestCost = cost;
    }
  }
  return bestMatch;
}

/**
 * Matches a fix near the previous match. Continuity and heading outweigh distance, so a later leg
 * that crosses or runs beside the current one does not capture the car.
 */
export function matchFixToRoute(
  line: MeasuredPolyline,
  position: DirectedPoint,
  search: {
    lastOffsetM: number;
    movedDistanceM: number;
    maxDistanceM: number;
    offsetErrorM?: number;
  },
): RouteMatch | undefined {
  const { lastOffsetM, movedDistanceM, maxDistanceM, offsetErrorM = 0 } = search;
  const fromOffsetM = lastOffsetM - SEARCH_WINDOW_M;
  const toOffsetM = lastOffsetM + SEARCH_WINDOW_M + 2 * (movedDistanceM + offsetErrorM);
  const candidates = findCandidates(line, position, fromOffsetM, toOffsetM, maxDistanceM);
  // With weak fixes, `lastOffsetM` trails the car by up to `offsetErrorM`.
  const expectedOffsetM = lastOffsetM + movedDistanceM + offsetErrorM;
  return selectBestMatch(candidates, expectedOffsetM, OFFSET_ERROR_COST);
}

/** Searches a route up to `toOffsetM` for a stretch that passes `position` in its direction. */
export function locateOnRoute(
  line: MeasuredPolyline,
  position: DirectedPoint,
  search: { lastOffsetM: number; maxDistanceM: number; fromOffsetM?: number; toOffsetM?: number },
): RouteMatch | undefined {
  const { lastOffsetM, maxDistanceM, fromOffsetM = 0, toOffsetM = line.lengthM } = search;
  const candidates = findCandidates(line, position, fromOffsetM, toOffsetM, maxDistanceM).filter(
    ({ headingErrorDeg }) => headingErrorDeg <= MAX_ALIGNED_HEADING_ERROR_DEG,
  );
  return selectBestMatch(candidates, lastOffsetM, DISTANT_OFFSET_ERROR_COST);
}

/**
 * Returns a position between two offsets that is about the nearest to `point`. Distant parts of the
 * line are sampled sparsely, so the cost grows only with the logarithm of its length.
 */
export function findNearbyPosition(
  line: MeasuredPolyline,
  point: Point,
  fromOffsetM: number,
  toOffsetM: number,
): PolylinePosition {
  let nearest = { offsetM: fromOffsetM, distanceM: Infinity, spacingM: 0 };
  for (let offsetM = fromOffsetM; offsetM <= toOffsetM;) {
    const distanceM = getDistanceM(point, getPositionAtOffset(line, offsetM).point);
    const spacingM = Math.max(SEARCH_WINDOW_M, SAMPLE_SPACING_RATIO * distanceM);
    if (distanceM < nearest.distanceM) nearest = { offsetM, distanceM, spacingM };
    offsetM += spacingM;
  }
  const startOffsetM = Math.max(fromOffsetM, nearest.offsetM - nearest.spacingM);
  const endOffsetM = Math.min(toOffsetM, nearest.offsetM + nearest.spacingM);
  return projectOntoPolyline(line, point, startOffsetM, endOffsetM);
}
