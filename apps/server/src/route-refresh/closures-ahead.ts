import type { Point } from '@virage/contracts';
import { measurePolyline, projectOntoPolyline } from '@virage/geo';

import type { RoadGraph } from '../road-graph/road-graph.ts';

/** The part of a route that lies ahead of the car. */
interface PathAhead {
  /** From the edge under the car on. */
  edgeIds: ArrayLike<number>;
  origin: Point;
  destination: Point;
}

/**
 * Returns whether the path enters a closure on its edge at `index`. The first edge counts only from
 * the car on, and the last only up to the destination.
 */
export function entersClosure(
  { reader, liveSpeeds }: RoadGraph,
  { edgeIds, origin, destination }: PathAhead,
  index: number,
): boolean {
  const edgeId = edgeIds[index]!;
  if (!liveSpeeds.isClosed(edgeId)) return false;
  const line = measurePolyline(reader.getShape(reader.getEdge(edgeId)));
  const getFraction = (point: Point) => projectOntoPolyline(line, point).offsetM / line.lengthM;
  return liveSpeeds.hasClosureAhead(
    edgeId,
    index === 0 ? getFraction(origin) : -Infinity,
    index === edgeIds.length - 1 ? getFraction(destination) : 1,
  );
}
