import { closeSync, openSync, rmSync, writeSync } from 'node:fs';

import { findShortcut, type Shortcut } from '../tiles/find-shortcut.ts';
import {
  type EdgeExtent,
  getAverageSpeedKmh,
  getTravelTimeS,
  type GraphEdge,
} from '../tiles/graph-edge.ts';
import { getIndexInTile, getTileId } from '../tiles/graph-id.ts';
import type { GraphReader } from '../tiles/graph-reader.ts';
import { allocateArchive } from '../tiles/tile-archive.ts';

export const CLOSED_SPEED_KMH = 0;
/** Valhalla stores speeds in steps of this size, so it is also the lowest speed of an open road. */
export const SPEED_STEP_KMH = 2;
/** Stands for free flow in a tile's speeds. It exceeds the free-flow speed of every edge. */
export const UNLIMITED_SPEED_KMH = 255;

// The layout follows Valhalla's baldr/traffictile.h.
const TILE_HEADER_BYTES = 32;
const RECORD_BYTES = 8;
const FORMAT_VERSION = 3;
const WHOLE_EDGE_BREAKPOINT = 255;

export interface LiveSpeed {
  /** `CLOSED_SPEED_KMH` closes the edge. */
  speedKmh: number;
  /** Where a closed edge is blocked. */
  closedExtents?: EdgeExtent[];
}

/**
 * The live speeds of one graph. Valhalla maps this file into memory, so its next search sees each
 * write. The constructor replaces the file with one that holds no speeds.
 */
export class LiveSpeedFile {
  private fileDescriptor: number;
  private readonly offsetByTileId: Map<number, number>;
  /** Mirrors the file, for the tiles that have had a live speed. */
  private readonly speedsKmhByTileId = new Map<number, Uint8Array>();
  /** Valhalla closes whole edges, but a car that is already on one may be before or past the blockage. */
  private readonly closedExtentsByEdgeId = new Map<number, EdgeExtent[]>();

  constructor(
    path: string,
    private readonly reader: GraphReader,
  ) {
    // Truncating a file that a process still maps would crash that process.
    rmSync(path, { force: true });
    this.fileDescriptor = openSync(path, 'wx');
    const tiles = reader.getTileIds().map((tileId) => {
      const { edgeCount } = reader.findTile(tileId)!;
      return { tileId, edgeCount, byteCount: TILE_HEADER_BYTES + edgeCount * RECORD_BYTES };
    });
    this.offsetByTileId = allocateArchive(this.fileDescriptor, tiles);
    for (const { tileId, edgeCount } of tiles) {
      const header = Buffer.alloc(TILE_HEADER_BYTES);
      header.writeUInt32LE(tileId, 0);
      header.writeUInt32LE(edgeCount, 16);
      header.writeUInt32LE(FORMAT_VERSION, 20);
      writeSync(this.fileDescriptor, header, 0, header.length, this.offsetByTileId.get(tileId));
    }
  }

  /** Returns the speed that Valhalla uses, or undefined for an edge in free flow. */
  getSpeedKmh(edgeId: number): number | undefined {
    const speedKmh = this.getTileSpeedsKmh(getTileId(edgeId))?.[getIndexInTile(edgeId)];
    return speedKmh === UNLIMITED_SPEED_KMH ? undefined : speedKmh;
  }

  /** By index in the tile. An edge's speed is the lower of this and its free-flow speed. */
  getTileSpeedsKmh(tileId: number): Readonly<Uint8Array> | undefined {
    return this.speedsKmhByTileId.get(tileId);
  }

  isClosed(edgeId: number): boolean {
    return this.getSpeedKmh(edgeId) === CLOSED_SPEED_KMH;
  }

  /** Returns whether a car would enter a closure between two fractions of an edge's length. */
  hasClosureAhead(edgeId: number, fromFraction: number, toFraction = 1): boolean {
    return (this.closedExtentsByEdgeId.get(edgeId) ?? []).some(
      ([startFraction]) => fromFraction < startFraction && startFraction <= toFraction,
    );
  }

  /** Returns the time lost on `drivenM` of `edge`. Like Valhalla, it counts none on a closed edge. */
  getDelayS(edge: GraphEdge, drivenM = edge.lengthM): number {
    const speedKmh = this.getSpeedKmh(edge.id);
    if (speedKmh === undefined || speedKmh === CLOSED_SPEED_KMH) return 0;
    return getTravelTimeS(drivenM, speedKmh) - getTravelTimeS(drivenM, edge.speedKmh);
  }

  /**
   * Sets each edge's speed, where undefined restores free flow. Long routes are searched over
   * shortcuts, which have records of their own, so those are updated too.
   */
  writeEdgeSpeeds(speeds: Iterable<readonly [GraphEdge, LiveSpeed | undefined]>): void {
    const changedEdgeById = new Map<number, GraphEdge>();
    for (const [edge, speed] of speeds) {
      if (speed?.closedExtents) this.closedExtentsByEdgeId.set(edge.id, speed.closedExtents);
      else this.closedExtentsByEdgeId.delete(edge.id);
      if (this.writeRecord(edge, speed?.speedKmh)) changedEdgeById.set(edge.id, edge);
    }
    for (const edge of changedEdgeById.values()) {
      const shortcut = findShortcut(this.reader, edge);
      if (!shortcut) continue;
      this.writeRecord(shortcut.shortcutEdge, this.getShortcutSpeedKmh(shortcut));
      for (const { id } of shortcut.edges) changedEdgeById.delete(id);
    }
  }

  close(): void {
    closeSync(this.fileDescriptor);
    // A late call must fail, not reach the next file that gets this descriptor.
    this.fileDescriptor = -1;
  }

  private getShortcutSpeedKmh({ shortcutEdge, edges }: Shortcut): number | undefined {
    if (edges.some(({ id }) => this.isClosed(id))) return CLOSED_SPEED_KMH;
    const delayS = edges.reduce((sumS, edge) => sumS + this.getDelayS(edge), 0);
    if (delayS === 0) return undefined;
    const { lengthM, speedKmh } = shortcutEdge;
    return getAverageSpeedKmh(lengthM, getTravelTimeS(lengthM, speedKmh) + delayS);
  }

  /** Returns whether the record changed. */
  private writeRecord(edge: GraphEdge, exactSpeedKmh: number | undefined): boolean {
    const speedKmh = quantizeSpeedKmh(edge, exactSpeedKmh);
    if (speedKmh === this.getSpeedKmh(edge.id)) return false;
    const tileId = getTileId(edge.id);
    const index = getIndexInTile(edge.id);
    const speedsKmh =
      this.speedsKmhByTileId.get(tileId) ??
      new Uint8Array(this.reader.findTile(tileId)!.edgeCount).fill(UNLIMITED_SPEED_KMH);
    speedsKmh[index] = speedKmh ?? UNLIMITED_SPEED_KMH;
    this.speedsKmhByTileId.set(tileId, speedsKmh);

    const record = Buffer.alloc(RECORD_BYTES);
    if (speedKmh !== undefined) {
      const code = speedKmh / SPEED_STEP_KMH;
      record.writeUIntLE(code + code * 2 ** 7 + WHOLE_EDGE_BREAKPOINT * 2 ** 28, 0, 5);
    }
    const offset = this.offsetByTileId.get(tileId)! + TILE_HEADER_BYTES + index * RECORD_BYTES;
    writeSync(this.fileDescriptor, record, 0, RECORD_BYTES, offset);
    return true;
  }
}

/** No live speed exceeds free flow, so a free-flow travel time is a lower bound for every route. */
function quantizeSpeedKmh(edge: GraphEdge, speedKmh: number | undefined): number | undefined {
  if (speedKmh === undefined || speedKmh === CLOSED_SPEED_KMH) return speedKmh;
  const quantizedKmh = Math.max(1, Math.round(speedKmh / SPEED_STEP_KMH)) * SPEED_STEP_KMH;
  return Math.max(quantizedKmh, Math.round(speedKmh)) < edge.speedKmh ? quantizedKmh : undefined;
}
