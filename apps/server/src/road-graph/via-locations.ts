import type { PolylineRange } from '@virage/contracts';
import { getPositionOnSegment, measurePolyline } from '@virage/geo';
import { maxBy, range, sortBy } from 'es-toolkit';

import type { DrivingPath } from './driving-path.ts';
import type { RoadGraph } from './road-graph.ts';
import type { GraphEdge } from './tiles/graph-edge.ts';
import type { GraphReader } from './tiles/graph-reader.ts';
import type { PathLocation } from './valhalla/route-query.ts';

/** Farther than this from every location, Valhalla uses only motorways, trunk and primary roads. */
const SECONDARY_ROAD_RANGE_M = 20_000;

/** Returns a location that makes a path drive along `edge`. */
export function createViaLocation(reader: GraphReader, edge: GraphEdge): PathLocation {
  const line = measurePolyline(reader.getShape(edge));
  const { offsetsM } = line;
  const longestSegmentIndex = maxBy(
    range(offsetsM.length - 1),
    (index) => offsetsM[index + 1]! - offsetsM[index]!,
  )!;
  const position = { edge, ...getPositionOnSegment(line, longestSegmentIndex, 0.5) };
  return { position, isDirected: true, isPassThrough: true };
}

/**
 * Adds via locations on `path` before and after each closure that is far from all `locations`, so
 * that a search finds the secondary roads around it. Returns undefined if there is no such closure.
 */
export function addDetourLocations(
  { reader, liveSpeeds }: RoadGraph,
  locations: PathLocation[],
  { edges, maneuvers, line: { offsetsM } }: DrivingPath,
): PathLocation[] | undefined {
  const stopOffsetsM = maneuvers
    .filter(({ type }) => type === 'depart' || type === 'waypoint' || type === 'arrive')
    .map(({ polylineIndex }) => offsetsM[polylineIndex]!);
  const getGapM = ({ fromIdx, toIdx }: PolylineRange, otherOffsetsM: number[]) =>
    Math.min(
      ...otherOffsetsM.map((offsetM) =>
        Math.max(offsetsM[fromIdx]! - offsetM, offsetM - offsetsM[toIdx]!),
      ),
    );
  const closureOffsetsM = edges
    .filter(
      (edge) =>
        liveSpeeds.isClosed(edge.id) && getGapM(edge, stopOffsetsM) > SECONDARY_ROAD_RANGE_M / 2,
    )
    .flatMap(({ fromIdx, toIdx }) => [offsetsM[fromIdx]!, offsetsM[toIdx]!]);
  const isNearClosure = edges.map(
    (edge) => getGapM(edge, closureOffsetsM) < SECONDARY_ROAD_RANGE_M,
  );
  const viaEdges = edges.filter(
    (edge, index) =>
      !isNearClosure[index] &&
      (isNearClosure[index - 1] || isNearClosure[index + 1]) &&
      getGapM(edge, stopOffsetsM) > SECONDARY_ROAD_RANGE_M / 2,
  );
  if (viaEdges.length === 0) return undefined;
  return sortBy(
    [
      ...locations.map((location, index) => ({ location, offsetM: stopOffsetsM[index]! })),
      ...viaEdges.map((edge) => ({
        location: createViaLocation(reader, edge),
        offsetM: offsetsM[edge.fromIdx]!,
      })),
    ],
    ['offsetM'],
  ).map(({ location }) => location);
}
