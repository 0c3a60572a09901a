import type { Point } from '@virage/contracts';
import {
  getBoundingBoxAround,
  measurePolyline,
  normalizeBearingDeg,
  projectOntoPolyline,
  RADIANS_PER_DEGREE,
} from '@virage/geo';

import type { GraphEdge } from './graph-edge.ts';
import { LOCAL_LEVEL } from './graph-id.ts';
import type { GraphReader } from './graph-reader.ts';

// The grid and the circle encoding follow Valhalla's baldr/boundingcircle.cc.
const BIN_SIZE_DEG = 0.05;
const BINS_PER_TILE_SIDE = 5;
const TILE_COLUMN_COUNT = 1440;
const VALHALLA_METERS_PER_DEGREE = 110_567;
const CIRCLE_RADII_M = Float64Array.from([
  1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 13, 15, 17, 18, 20, 23, 25, 27, 30, 35, 40, 43, 45, 50, 55, 60, 65,
  70, 75, 80, 85, 90, 95, 100, 110, 120, 130, 140, 150, 160, 170, 180, 190, 200, 210, 220, 230, 240,
  250, 275, 300, 325, 350, 375, 400, 500, 550, 600, 700, 800, 1000, 1500, 2000, 2500,
]);
const MAX_CENTER_OFFSET_M = (BIN_SIZE_DEG * VALHALLA_METERS_PER_DEGREE) / 2 + 2500;
const CENTER_MASK = 2 ** 13 - 1;
const CENTER_STEP_M = (2 * MAX_CENTER_OFFSET_M) / CENTER_MASK;
/** Marks an edge that is too long for a circle. */
const UNBOUNDED_CIRCLE = 2 ** 26 - 1;

/** The position on a directed edge that is nearest to a point. */
export interface EdgeProjection {
  edge: GraphEdge;
  point: Point;
  /** From the start of the edge. */
  offsetM: number;
  /** `offsetM` as a part of the edge's length. */
  fraction: number;
  bearingDeg: number;
  distanceM: number;
}

/** Returns the drivable directed edges within `radiusM`, nearest first. */
export function findEdgesNear(
  reader: GraphReader,
  target: Point,
  radiusM: number,
): EdgeProjection[] {
  const projectionByEdgeId = new Map<number, EdgeProjection>();
  for (const edgeId of findCandidateEdgeIds(reader, target, radiusM)) {
    const edge = reader.getEdge(edgeId);
    if (edge.isShortcut || projectionByEdgeId.has(edgeId)) continue;
    const line = measurePolyline(reader.getShape(edge));
    const { point, offsetM, bearingDeg, distanceM } = projectOntoPolyline(line, target);
    if (distanceM > radiusM) continue;
    const fraction = line.lengthM === 0 ? 0 : offsetM / line.lengthM;
    const opposingEdge = reader.getOpposingEdge(edge);
    projectionByEdgeId.set(edgeId, { edge, point, offsetM, fraction, bearingDeg, distanceM });
    projectionByEdgeId.set(opposingEdge.id, {
      edge: opposingEdge,
      point,
      offsetM: line.lengthM - offsetM,
      fraction: 1 - fraction,
      bearingDeg: normalizeBearingDeg(bearingDeg + 180),
      distanceM,
    });
  }
  return [...projectionByEdgeId.values()]
    .filter(({ edge }) => edge.isDrivable)
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** Returns one direction of each road whose bounding circle is within `radiusM`. */
function findCandidateEdgeIds(reader: GraphReader, target: Point, radiusM: number): number[] {
  const box = getBoundingBoxAround(target, radiusM);
  const getRow = (lat: number) => Math.floor((lat + 90) / BIN_SIZE_DEG);
  const getColumn = (lng: number) => Math.floor((lng + 180) / BIN_SIZE_DEG);
  const edgeIds = [];
  for (let row = getRow(box.south); row <= getRow(box.north); row++) {
    for (let column = getColumn(box.west); column <= getColumn(box.east); column++) {
      const tileNumber =
        Math.floor(row / BINS_PER_TILE_SIDE) * TILE_COLUMN_COUNT +
        Math.floor(column / BINS_PER_TILE_SIDE);
      const tile = reader.findTile(LOCAL_LEVEL + 8 * tileNumber);
      if (!tile) continue;
      const binIndex =
        (row % BINS_PER_TILE_SIDE) * BINS_PER_TILE_SIDE + (column % BINS_PER_TILE_SIDE);
      const binCenter = {
        lat: (row + 0.5) * BIN_SIZE_DEG - 90,
        lng: (column + 0.5) * BIN_SIZE_DEG - 180,
      };
      edgeIds.push(tile.findBinEdgeIds(binIndex, createReachTest(binCenter, target, radiusM)));
    }
  }
  return edgeIds.flat();
}

function createReachTest(
  binCenter: Point,
  target: Point,
  radiusM: number,
): (circle: number) => boolean {
  const lngScale = Math.cos(binCenter.lat * RADIANS_PER_DEGREE);
  const northM = (target.lat - binCenter.lat) * VALHALLA_METERS_PER_DEGREE + MAX_CENTER_OFFSET_M;
  const eastM =
    (target.lng - binCenter.lng) * lngScale * VALHALLA_METERS_PER_DEGREE + MAX_CENTER_OFFSET_M;
  return (circle) => {
    const deltaNorthM = (circle & CENTER_MASK) * CENTER_STEP_M - northM;
    const deltaEastM = ((circle >>> 13) & CENTER_MASK) * CENTER_STEP_M - eastM;
    const reachM = CIRCLE_RADII_M[circle >>> 26]! + radiusM + CENTER_STEP_M;
    const isInReach = deltaNorthM * deltaNorthM + deltaEastM * deltaEastM <= reachM * reachM;
    return isInReach || circle === UNBOUNDED_CIRCLE;
  };
}
