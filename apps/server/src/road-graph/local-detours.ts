import type { Polyline, PolylineRange } from '@virage/contracts';
import { measurePolyline } from '@virage/geo';
import { compact, sum, windowed } from 'es-toolkit';

import type { DrivingPath } from './driving-path.ts';
import type { RoadGraph } from './road-graph.ts';
import { createPathEdge, type PathEdge } from './road-path.ts';
import type { PathLocation } from './valhalla/route-query.ts';
import type { PathManeuver } from './valhalla/route-response.ts';
import { createViaLocation } from './via-locations.ts';

/** Farther than this from every location, Valhalla uses only motorways, trunk and primary roads. */
const SECONDARY_ROAD_RANGE_M = 20_000;
/** A shorter edge may lie inside a junction, whose manoeuvre must come from a single search. */
const MIN_BOUNDARY_EDGE_LENGTH_M = 60;

/** The edges of `path` from `startIndex` up to, and without, `endIndex`. */
interface PathSection {
  path: DrivingPath;
  startIndex: number;
  endIndex: number;
}

/**
 * Splits `path` at a boundary edge before and after each closure that is far from all `locations`,
 * and replaces each section that has a closed edge with the result of `searchPath`. Returns
 * undefined if there is no such closure, or if a section has no detour.
 */
export async function addLocalDetours(
  graph: RoadGraph,
  path: DrivingPath,
  locations: PathLocation[],
  searchPath: (locations: PathLocation[]) => Promise<DrivingPath | undefined>,
): Promise<DrivingPath | undefined> {
  const { edges, maneuvers } = path;
  const stopIndexes = maneuvers
    .filter(({ type }) => type === 'depart' || type === 'waypoint' || type === 'arrive')
    .map(({ polylineIndex }) => polylineIndex);
  const boundaryIndexes = selectBoundaryIndexes(graph, path, stopIndexes);
  if (boundaryIndexes.length === 0) return undefined;

  async function findOpenSection(section: PathSection): Promise<PathSection | undefined> {
    const { startIndex, endIndex } = section;
    if (!edges.slice(startIndex, endIndex).some(({ id }) => graph.liveSpeeds.isClosed(id)))
      return section;
    const [entry, exit] = [edges[startIndex - 1], edges[endIndex]];
    const detour = await searchPath(
      compact([
        entry && createViaLocation(graph.reader, entry),
        ...locations.filter((_, index) => containsPolylineIndex(section, stopIndexes[index]!)),
        exit && createViaLocation(graph.reader, exit),
      ]),
    );
    const isConnected =
      detour &&
      detour.edges.length > 1 &&
      (!entry || detour.edges[0]!.id === entry.id) &&
      (!exit || detour.edges.at(-1)!.id === exit.id);
    if (!isConnected) return undefined;
    return {
      path: detour,
      startIndex: entry ? 1 : 0,
      endIndex: detour.edges.length - (exit ? 1 : 0),
    };
  }

  const sections = await Promise.all(
    windowed([-1, ...boundaryIndexes, edges.length], 2).map(([entryIndex, exitIndex]) =>
      findOpenSection({ path, startIndex: entryIndex! + 1, endIndex: exitIndex! }),
    ),
  );
  if (sections.includes(undefined)) return undefined;
  return joinSections(path, compact(sections), boundaryIndexes);
}

function selectBoundaryIndexes(
  { reader, liveSpeeds }: RoadGraph,
  { edges, line: { offsetsM } }: DrivingPath,
  stopIndexes: number[],
): number[] {
  const isWithinRange = ({ fromIdx, toIdx }: PathEdge, pointIndexes: number[], rangeM: number) =>
    pointIndexes.some(
      (index) =>
        offsetsM[fromIdx]! - offsetsM[index]! < rangeM &&
        offsetsM[index]! - offsetsM[toIdx]! < rangeM,
    );
  const isNearStop = (edge: PathEdge) =>
    isWithinRange(edge, stopIndexes, SECONDARY_ROAD_RANGE_M / 2);
  const closureIndexes = edges
    .filter((edge) => liveSpeeds.isClosed(edge.id) && !isNearStop(edge))
    .flatMap(({ fromIdx, toIdx }) => [fromIdx, toIdx]);
  const candidates = edges.filter(
    (edge) =>
      edge.use === 'road' &&
      !edge.isRoundabout &&
      !reader.isInMultiWayRestriction(edge) &&
      edge.lengthM >= MIN_BOUNDARY_EDGE_LENGTH_M &&
      !isWithinRange(edge, closureIndexes, SECONDARY_ROAD_RANGE_M),
  );
  return candidates
    .filter((edge, index) => {
      const previousIdx = candidates[index - 1]?.toIdx ?? 0;
      const nextIdx = candidates[index + 1]?.fromIdx ?? Infinity;
      const adjoinsClosure = closureIndexes.some((idx) => previousIdx <= idx && idx <= nextIdx);
      return adjoinsClosure && !isNearStop(edge);
    })
    .map((edge) => edges.indexOf(edge));
}

function getPolylineRange({ path: { edges }, startIndex, endIndex }: PathSection): PolylineRange {
  return { fromIdx: edges[startIndex]!.fromIdx, toIdx: edges[endIndex - 1]!.toIdx };
}

function containsPolylineIndex(section: PathSection, polylineIndex: number): boolean {
  const { fromIdx, toIdx } = getPolylineRange(section);
  return fromIdx <= polylineIndex && polylineIndex <= toIdx;
}

/** The edge of `basePath` at `boundaryIndexes[n]` connects `sections[n]` to the next section. */
function joinSections(
  basePath: DrivingPath,
  sections: PathSection[],
  boundaryIndexes: number[],
): DrivingPath {
  const polyline: Polyline = [sections[0]!.path.line.polyline[0]!];
  const edges: PathEdge[] = [];
  const maneuvers: PathManeuver[] = [];
  const freeFlowDurationsS: number[] = [];
  const durationsS: number[] = [];
  const appendEdge = (path: DrivingPath, index: number) => {
    const edge = path.edges[index]!;
    const fromIdx = polyline.length - 1;
    polyline.push(...path.line.polyline.slice(edge.fromIdx + 1, edge.toIdx + 1));
    edges.push(createPathEdge(edge, fromIdx, polyline.length - 1));
    freeFlowDurationsS.push(path.freeFlowDurationsS[index]!);
    durationsS.push(path.durationsS[index]!);
  };
  for (const [sectionIndex, section] of sections.entries()) {
    const { path, startIndex, endIndex } = section;
    if (sectionIndex > 0) appendEdge(basePath, boundaryIndexes[sectionIndex - 1]!);
    const indexShift = polyline.length - 1 - getPolylineRange(section).fromIdx;
    for (const maneuver of path.maneuvers) {
      if (containsPolylineIndex(section, maneuver.polylineIndex))
        maneuvers.push({ ...maneuver, polylineIndex: maneuver.polylineIndex + indexShift });
    }
    for (let index = startIndex; index < endIndex; index++) appendEdge(path, index);
  }
  return {
    datasetId: basePath.datasetId,
    line: measurePolyline(polyline),
    edges,
    maneuvers,
    freeFlowDurationsS,
    durationsS,
    durationS: Math.round(sum(durationsS)),
  };
}
