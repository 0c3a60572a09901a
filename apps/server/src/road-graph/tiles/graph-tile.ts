import type { Point, Polyline } from '@virage/contracts';

import { type EdgeUse, type GraphEdge, ROAD_CLASSES } from './graph-edge.ts';
import { createGraphId } from './graph-id.ts';
import type { PagedFile } from './paged-file.ts';

// Sizes and bit positions follow the structs in Valhalla's baldr/graphtileheader.h, nodeinfo.h,
// directededge.h and edgeinfo.h. They are fixed for a major version of Valhalla.
const HEADER_BYTES = 272;
const NODE_BYTES = 32;
const EDGE_BYTES = 48;
const EDGE_INFO_BYTES = 12;
const GRAPH_ID_BYTES = 8;
const CIRCLE_BYTES = 4;
const BIN_COUNT = 25;
const FIRST_UNPAVED_SURFACE = 3;
const MAX_LOCAL_INDEX = 7;
const HEADING_STEP_DEG = 359 / 255;
/** Valhalla's time for passing a traffic signal. */
const SIGNAL_DELAY_S = 2;

const EDGE_USE_BY_CODE: Record<number, EdgeUse> = {
  0: 'road',
  1: 'ramp',
  2: 'turn_channel',
  3: 'track',
  4: 'driveway',
  5: 'alley',
  6: 'parking_aisle',
  9: 'road',
  10: 'living_street',
  11: 'service_road',
  12: 'road',
  41: 'ferry',
  42: 'ferry',
  43: 'construction',
};

/** Decodes zigzag varint differences of millionths of a degree, latitude first. */
export function readShape(
  file: PagedFile,
  { shapeFileOffset, shapeByteCount }: GraphEdge,
): Polyline {
  let offset = shapeFileOffset;
  const readDifference = () => {
    let value = 0;
    for (let shift = 0, byte = 0x80; byte & 0x80; shift += 7) {
      byte = file.readBits(offset++, 0, 8);
      value |= (byte & 0x7f) << shift;
    }
    return (value >>> 1) ^ -(value & 1);
  };
  const shape: Polyline = [];
  for (let lat = 0, lng = 0; offset < shapeFileOffset + shapeByteCount;) {
    lat += readDifference();
    lng += readDifference();
    shape.push([lat / 1e6, lng / 1e6]);
  }
  return shape;
}

/** Decodes the records of one tile on demand, and holds only its header in memory. */
export class GraphTile {
  readonly edgeCount: number;
  readonly nodeCount: number;
  private readonly southWest: Point;
  private readonly nodesOffset: number;
  private readonly transitionsOffset: number;
  private readonly edgesOffset: number;
  private readonly edgeInfosOffset: number;
  private readonly circlesOffset: number;
  /** Bin `n` holds the entries from `binBoundaries[n]` up to `binBoundaries[n + 1]`. */
  private readonly binBoundaries = [0];

  constructor(
    private readonly file: PagedFile,
    readonly tileId: number,
    offset: number,
  ) {
    const header = file.readBytes(offset, HEADER_BYTES);
    this.edgeCount = this.readBits(offset, 5, 21, 21);
    this.nodeCount = this.readBits(offset, 5, 0, 21);
    this.southWest = { lat: header.readFloatLE(12), lng: header.readFloatLE(8) };
    this.nodesOffset = offset + HEADER_BYTES;
    this.transitionsOffset = this.nodesOffset + this.nodeCount * NODE_BYTES;
    this.edgesOffset = this.transitionsOffset + this.readBits(offset, 6, 0, 22) * GRAPH_ID_BYTES;
    this.edgeInfosOffset = offset + header.readUInt32LE(104);
    this.circlesOffset = offset + header.readUInt32LE(228);
    for (let binIndex = 0; binIndex < BIN_COUNT; binIndex++) {
      this.binBoundaries.push(header.readUInt32LE(116 + 4 * binIndex));
    }
  }

  readEdge(index: number): GraphEdge {
    const offset = this.getEdgeOffset(index);
    const infoOffset = this.edgeInfosOffset + this.readBits(offset, 1, 0, 25);
    const isShortcut = this.readBits(offset, 5, 60, 1) === 1;
    return {
      id: createGraphId(this.tileId, index),
      wayId:
        this.file.readUint32(infoOffset) +
        this.readBits(infoOffset, 0, 56, 8) * 2 ** 32 +
        this.readBits(infoOffset, 1, 20, 8) * 2 ** 40,
      isForward: this.readBits(offset, 0, 61, 1) === 1,
      lengthM: this.readBits(offset, 4, 32, 24),
      speedKmh: this.readBits(offset, 2, 0, 8),
      roadClass: ROAD_CLASSES[this.readBits(offset, 2, 54, 3)]!,
      use: EDGE_USE_BY_CODE[this.readBits(offset, 2, 40, 6)] ?? 'other',
      isDrivable: this.readBits(offset, 3, 0, 1) === 1 && !isShortcut,
      isDestinationOnly: this.readBits(offset, 1, 62, 1) === 1,
      isTunnel: this.readBits(offset, 3, 49, 1) === 1,
      isBridge: this.readBits(offset, 3, 50, 1) === 1,
      isToll: this.readBits(offset, 2, 60, 1) === 1,
      isUnpaved: this.readBits(offset, 2, 57, 3) >= FIRST_UNPAVED_SURFACE,
      isRoundabout: this.readBits(offset, 2, 61, 1) === 1,
      isShortcut,
      shortcutMask: this.readBits(offset, 5, isShortcut ? 46 : 53, 7),
      endNodeId: this.readGraphId(offset),
      opposingIndex: this.readBits(offset, 0, 54, 7),
      localIndex: this.readBits(offset, 5, 32, 7),
      restrictionMask: this.readBits(offset, 0, 46, 8),
      shapeFileOffset: infoOffset + EDGE_INFO_BYTES + 4 * this.readBits(infoOffset, 1, 0, 4),
      shapeByteCount: this.readBits(infoOffset, 1, 4, 16),
    };
  }

  /**
   * Returns undefined for a shortcut, and for an edge that is undrivable, is for local access only,
   * or leads into an area without another exit. It decodes a fifth of what `readEdge` does.
   */
  readThroughEdge(
    index: number,
  ): Pick<GraphEdge, 'endNodeId' | 'lengthM' | 'speedKmh'> | undefined {
    const offset = this.getEdgeOffset(index);
    const isThroughEdge =
      this.readBits(offset, 3, 0, 1) &&
      !this.readBits(offset, 5, 60, 1) &&
      !this.readBits(offset, 1, 62, 2);
    if (!isThroughEdge) return undefined;
    return {
      endNodeId: this.readGraphId(offset),
      lengthM: this.readBits(offset, 4, 32, 24),
      speedKmh: this.readBits(offset, 2, 0, 8),
    };
  }

  isInMultiWayRestriction(edgeIndex: number): boolean {
    return this.readBits(this.getEdgeOffset(edgeIndex), 1, 61, 1) === 1;
  }

  /** Returns the edges that leave a node on its own hierarchy level. */
  readNodeEdgeIds(nodeIndex: number): number[] {
    const edgeCount = this.readBits(this.getNodeOffset(nodeIndex), 1, 21, 7);
    const edgeIds = [];
    for (let index = 0; index < edgeCount; index++) {
      edgeIds.push(this.readNodeEdgeId(nodeIndex, index));
    }
    return edgeIds;
  }

  readNodeEdgeId(nodeIndex: number, indexAtNode: number): number {
    const firstIndex = this.readBits(this.getNodeOffset(nodeIndex), 1, 0, 21);
    return createGraphId(this.tileId, firstIndex + indexAtNode);
  }

  readNode(nodeIndex: number): Point & { signalDelayS: number; isJunction: boolean } {
    const offset = this.getNodeOffset(nodeIndex);
    return {
      lat: this.southWest.lat + this.readBits(offset, 0, 0, 22) / 1e6,
      lng: this.southWest.lng + this.readBits(offset, 0, 26, 22) / 1e6,
      signalDelayS: this.readBits(offset, 1, 61, 1) * SIGNAL_DELAY_S,
      isJunction: this.readBits(offset, 2, 40, 3) + 1 > 2,
    };
  }

  /** Returns the direction in which the edge with `localIndex` leaves a node. */
  readHeadingDeg(nodeIndex: number, localIndex: number): number {
    const firstBit = 8 * Math.min(localIndex, MAX_LOCAL_INDEX);
    return this.readBits(this.getNodeOffset(nodeIndex), 3, firstBit, 8) * HEADING_STEP_DEG;
  }

  /** False at a barrier such as a bollard. */
  isNodePassable(nodeIndex: number): boolean {
    return this.readBits(this.getNodeOffset(nodeIndex), 0, 52, 1) === 1;
  }

  /** Returns the ids that a node has on the other hierarchy levels. */
  readTransitionNodeIds(nodeIndex: number): number[] {
    const offset = this.getNodeOffset(nodeIndex);
    const firstOffset = this.transitionsOffset + this.readBits(offset, 2, 0, 21) * GRAPH_ID_BYTES;
    const nodeIds = [];
    for (let index = 0; index < this.readBits(offset, 2, 21, 3); index++) {
      nodeIds.push(this.readGraphId(firstOffset + index * GRAPH_ID_BYTES));
    }
    return nodeIds;
  }

  /** Returns the edges in a bin of the spatial index whose packed bounding circle satisfies `predicate`. */
  findBinEdgeIds(binIndex: number, predicate: (circle: number) => boolean): number[] {
    // The edge ids of all bins end where the bounding circles start.
    const idsOffset = this.circlesOffset - this.binBoundaries[BIN_COUNT]! * GRAPH_ID_BYTES;
    const endEntry = this.binBoundaries[binIndex + 1]!;
    const edgeIds = [];
    for (let entry = this.binBoundaries[binIndex]!; entry < endEntry; entry++) {
      if (predicate(this.file.readUint32(this.circlesOffset + entry * CIRCLE_BYTES))) {
        edgeIds.push(this.readGraphId(idsOffset + entry * GRAPH_ID_BYTES));
      }
    }
    return edgeIds;
  }

  private getEdgeOffset(index: number): number {
    return this.edgesOffset + index * EDGE_BYTES;
  }

  private getNodeOffset(nodeIndex: number): number {
    return this.nodesOffset + nodeIndex * NODE_BYTES;
  }

  /** Reads a field of the record at `offset`, which consists of 64-bit words. */
  private readBits(offset: number, wordIndex: number, firstBit: number, bitCount: number): number {
    return this.file.readBits(offset, wordIndex * 64 + firstBit, bitCount);
  }

  private readGraphId(offset: number): number {
    return createGraphId(this.readBits(offset, 0, 0, 25), this.readBits(offset, 0, 25, 21));
  }
}
