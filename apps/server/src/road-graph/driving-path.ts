import type { Polyline } from '@virage/contracts';
import { measurePolyline, METERS_PER_DEGREE } from '@virage/geo';
import { sum } from 'es-toolkit';
import simplify from 'simplify-js';

import type { RoadGraph } from './road-graph.ts';
import { createPathEdge, getRangeLengthM, type PathEdge, type RoadPath } from './road-path.ts';
import { getTravelTimeS } from './tiles/graph-edge.ts';
import { tracePolyline } from './tiles/trace-polyline.ts';
import type { PathQuery } from './valhalla/route-query.ts';
import type { PathLeg, PathManeuver } from './valhalla/route-response.ts';

/** A leg this large, about 150 km, loses the points that move its line by less than the tolerance. */
const MIN_SIMPLIFIED_POINT_COUNT = 2000;
const SIMPLIFICATION_TOLERANCE_M = 1;

interface ManeuverPath extends RoadPath {
  /** Starts with `depart`, has a `waypoint` between legs, and ends with `arrive`. */
  maneuvers: PathManeuver[];
}

/** The durations are parallel to `edges`, and include turn times. */
export interface DrivingPath extends ManeuverPath {
  freeFlowDurationsS: number[];
  durationsS: number[];
  durationS: number;
}

/** Returns undefined if the shape of a leg cannot be traced on the graph's edges. */
export function createDrivingPath(
  graph: RoadGraph,
  legs: PathLeg[],
  query: PathQuery,
): DrivingPath | undefined {
  const path = joinLegs(graph, legs);
  return path && addDurations(graph, path, query);
}

function joinLegs({ reader, datasetId }: RoadGraph, legs: PathLeg[]): ManeuverPath | undefined {
  const polyline: Polyline = [legs[0]!.polyline[0]!];
  const edges: PathEdge[] = [];
  const maneuvers: PathManeuver[] = [];
  for (const [legIndex, leg] of legs.entries()) {
    const tracedEdges = tracePolyline(reader, leg.polyline);
    if (!tracedEdges) return undefined;
    const isSimplified = leg.polyline.length >= MIN_SIMPLIFIED_POINT_COUNT;
    // A stop is the `arrive` of one leg and the `depart` of the next, which takes its place.
    maneuvers.pop();
    let maneuverIndex = 0;
    const addManeuversUpTo = (legPointIndex: number) => {
      for (
        ;
        (leg.maneuvers[maneuverIndex]?.polylineIndex ?? Infinity) <= legPointIndex;
        maneuverIndex++
      ) {
        const maneuver = leg.maneuvers[maneuverIndex]!;
        const type = legIndex > 0 && maneuver.type === 'depart' ? 'waypoint' : maneuver.type;
        maneuvers.push({ ...maneuver, type, polylineIndex: polyline.length - 1 });
      }
    };
    for (const { edge, fromIdx, toIdx } of tracedEdges) {
      addManeuversUpTo(fromIdx);
      const fullShape = leg.polyline.slice(fromIdx, toIdx + 1);
      const shape = isSimplified ? simplifyShape(fullShape) : fullShape;
      const startIdx = polyline.length - 1;
      for (let index = 1; index < shape.length; index++) polyline.push(shape[index]!);
      edges.push(createPathEdge(edge, startIdx, polyline.length - 1));
    }
    addManeuversUpTo(leg.polyline.length - 1);
  }
  return { datasetId, line: measurePolyline(polyline), edges, maneuvers };
}

function simplifyShape(shape: Polyline): Polyline {
  if (shape.length <= 2) return shape;
  const points = shape.map(([y, x]) => ({ x, y }));
  return simplify(points, SIMPLIFICATION_TOLERANCE_M / METERS_PER_DEGREE, true).map(({ x, y }) => [
    y,
    x,
  ]);
}

/**
 * Valhalla reports one time for each manoeuvre's stretch. What its edges' speeds do not explain is
 * time spent at junctions, which those edges share equally.
 */
function addDurations(graph: RoadGraph, path: ManeuverPath, query: PathQuery): DrivingPath {
  const { edges, line, maneuvers } = path;
  const freeFlowDurationsS: number[] = [];
  const durationsS: number[] = [];
  for (const edge of edges) {
    const drivenM = getRangeLengthM(line, edge);
    const travelTimeS = getTravelTimeS(drivenM, edge.speedKmh);
    const delayS = query.ignoreTraffic ? 0 : graph.liveSpeeds.getDelayS(edge, drivenM);
    freeFlowDurationsS.push(travelTimeS);
    durationsS.push(travelTimeS + delayS);
  }
  let endIndex = 0;
  for (const [maneuverIndex, { durationS }] of maneuvers.entries()) {
    const startIndex = endIndex;
    const stretchEndIdx = maneuvers[maneuverIndex + 1]?.polylineIndex ?? Infinity;
    while (endIndex < edges.length && edges[endIndex]!.fromIdx < stretchEndIdx) endIndex++;
    const junctionTimeS = Math.max(0, durationS - sum(durationsS.slice(startIndex, endIndex)));
    const shareS = junctionTimeS / (endIndex - startIndex);
    for (let index = startIndex; index < endIndex; index++) {
      freeFlowDurationsS[index] = roundDurationS(freeFlowDurationsS[index]! + shareS);
      durationsS[index] = roundDurationS(durationsS[index]! + shareS);
    }
  }
  return { freeFlowDurationsS, durationsS, durationS: Math.round(sum(durationsS)), ...path };
}

function roundDurationS(durationS: number): number {
  return Math.round(durationS * 100) / 100;
}
