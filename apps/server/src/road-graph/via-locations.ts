import { getPositionOnSegment, measurePolyline } from '@virage/geo';
import { maxBy, range } from 'es-toolkit';

import type { EdgeProjection } from './tiles/find-edges-near.ts';
import type { GraphEdge } from './tiles/graph-edge.ts';
import type { GraphReader } from './tiles/graph-reader.ts';
import type { PathLocation } from './valhalla/route-query.ts';

/** Returns a location that makes a path drive along `edge`. */
export function createViaLocation(reader: GraphReader, edge: GraphEdge): PathLocation {
  return { position: getViaPosition(reader, edge), isDirected: true, isPassThrough: true };
}

/** Returns the middle of the edge's longest segment, where its bearing is unambiguous. */
export function getViaPosition(reader: GraphReader, edge: GraphEdge): EdgeProjection {
  const line = measurePolyline(reader.getShape(edge));
  const { offsetsM } = line;
  const longestSegmentIndex = maxBy(
    range(offsetsM.length - 1),
    (index) => offsetsM[index + 1]! - offsetsM[index]!,
  )!;
  const position = getPositionOnSegment(line, longestSegmentIndex, 0.5);
  return { ...position, edge, fraction: position.offsetM / line.lengthM, distanceM: 0 };
}
