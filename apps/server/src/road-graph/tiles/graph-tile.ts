import type { Polyline } from '@virage/contracts';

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
const BIN_COUNT = 25;
const FIRST_UNPAVED_SURFACE = 3;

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

/** Reads a bit field of at most 25 bits. */
function readBits(bytes: Buffer, wordIndex: number, firstBit: number, bitCount: number): number {
  const byteOffset = Math.min(wordIndex * 8 + (firstBit >> 3), bytes.length - 4);
  const shift = wordIndex * 64 + firstBit - byteOffset * 8;
  return (bytes.readUInt32LE(byteOffset) >>> shift) & ((1 << bitCount) - 1);
}

function readGraphId(bytes: Buffer): number {
  return createGraphId(readBits(bytes, 0, 0, 25), readBits(bytes, 0, 25, 21));
}

/** Decodes zigzag varint differences of millionths of a degree, latitude first. */
export function decodeShape(bytes: Buffer): Polyline {
  let position = 0;
  const readDifference = () => {
    let value = 0;
    for (let shift = 0, byte = 0x80; byte & 0x80; shift += 7) {
      byte = bytes[position++]!;
      value |= (byte & 0x7f) << shift;
    }
    return (value >>> 1) ^ -(value & 1);
  };
  const shape: Polyline = [];
  for (let lat = 0, lng = 0; position < bytes.length;) {
    lat += readDifference();
    lng += readDifference();
    shape.push([lat / 1e6, lng / 1e6]);
  }
  return shape;
}

/** Decodes the records of one tile on demand, and holds only its header in memory. */
export class GraphTile {
  readonly edgeCount: number;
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
    this.edgeCount = readBits(header, 5, 21, 21);
    this.nodesOffset = offset + HEADER_BYTES;
    this.transitionsOffset = this.nodesOffset + readBits(header, 5, 0, 21) * NODE_BYTES;
    this.edgesOffset = this.transitionsOffset + readBits(header, 6, 0, 22) * GRAPH_ID_BYTES;
    this.edgeInfosOffset = offset + header.readUInt32LE(104);
    this.circlesOffset = offset + header.readUInt32LE(228);
    for (let binIndex = 0; binIndex < BIN_COUNT; binIndex++) {
      this.binBoundaries.push(header.readUInt32LE(116 + 4 * binIndex));
    }
  }

  readEdge(index: number): GraphEdge {
    const record = this.file.readBytes(this.edgesOffset + index * EDGE_BYTES, EDGE_BYTES);
    const infoOffset = this.edgeInfosOffset + readBits(record, 1, 0, 25);
    const info = this.file.readBytes(infoOffset, EDGE_INFO_BYTES);
    const isShortcut = readBits(record, 5, 60, 1) === 1;
    return {
      id: createGraphId(this.tileId, index),
      wayId: info.readUInt32LE(0) + info[7]! * 2 ** 32 + readBits(info, 1, 20, 8) * 2 ** 40,
      isForward: readBits(record, 0, 61, 1) === 1,
      lengthM: readBits(record, 4, 32, 24),
      speedKmh: readBits(record, 2, 0, 8),
      roadClass: ROAD_CLASSES[readBits(record, 2, 54, 3)]!,
      use: EDGE_USE_BY_CODE[readBits(record, 2, 40, 6)] ?? 'other',
      isDrivable: readBits(record, 3, 0, 1) === 1 && !isShortcut,
      isDestinationOnly: readBits(record, 1, 62, 1) === 1,
      isTunnel: readBits(record, 3, 49, 1) === 1,
      isBridge: readBits(record, 3, 50, 1) === 1,
      isToll: readBits(record, 2, 60, 1) === 1,
      isUnpaved: readBits(record, 2, 57, 3) >= FIRST_UNPAVED_SURFACE,
      isRoundabout: readBits(record, 2, 61, 1) === 1,
      isShortcut,
      shortcutMask: readBits(record, 5, isShortcut ? 46 : 53, 7),
      endNodeId: readGraphId(record),
      opposingIndex: readBits(record, 0, 54, 7),
      localIndex: readBits(record, 5, 32, 7),
      restrictionMask: readBits(record, 0, 46, 8),
      shapeFileOffset: infoOffset + EDGE_INFO_BYTES + 4 * readBits(info, 1, 0, 4),
      shapeByteCount: readBits(info, 1, 4, 16),
    };
  }

  /** Returns the edges that leave a node on its own hierarchy level. */
  readNodeEdgeIds(nodeIndex: number): number[] {
    const record = this.readNodeRecord(nodeIndex);
    const firstIndex = readBits(record, 1, 0, 21);
    const edgeIds = [];
    for (let index = 0; index < readBits(record, 1, 21, 7); index++) {
      edgeIds.push(createGraphId(this.tileId, firstIndex + index));
    }
    return edgeIds;
  }

  /** False at a barrier such as a bollard. */
  isNodePassable(nodeIndex: number): boolean {
    return readBits(this.readNodeRecord(nodeIndex), 0, 52, 1) === 1;
  }

  /** Returns the ids that a node has on the other hierarchy levels. */
  readTransitionNodeIds(nodeIndex: number): number[] {
    const record = this.readNodeRecord(nodeIndex);
    const offset = this.transitionsOffset + readBits(record, 2, 0, 21) * GRAPH_ID_BYTES;
    const nodeIds = [];
    for (let index = 0; index < readBits(record, 2, 21, 3); index++) {
      nodeIds.push(this.readGraphIdAt(offset + index * GRAPH_ID_BYTES));
    }
    return nodeIds;
  }

  /** Returns the packed bounding circle of each entry in a bin of the spatial index. */
  readBinCircles(binIndex: number): Uint32Array {
    const firstEntry = this.binBoundaries[binIndex]!;
    const entryCount = this.binBoundaries[binIndex + 1]! - firstEntry;
    return this.file.readWords(this.circlesOffset + firstEntry * 4, entryCount);
  }

  /** The edge ids of all bins end where the bounding circles start. */
  readBinEdgeId(binIndex: number, entryIndex: number): number {
    const laterEntryCount =
      this.binBoundaries[BIN_COUNT]! - this.binBoundaries[binIndex]! - entryIndex;
    return this.readGraphIdAt(this.circlesOffset - laterEntryCount * GRAPH_ID_BYTES);
  }

  private readNodeRecord(nodeIndex: number): Buffer {
    return this.file.readBytes(this.nodesOffset + nodeIndex * NODE_BYTES, NODE_BYTES);
  }

  private readGraphIdAt(offset: number): number {
    return readGraphId(this.file.readBytes(offset, GRAPH_ID_BYTES));
  }
}
