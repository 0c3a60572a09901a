import { closeSync, openSync, readSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Coordinate } from '@virage/contracts';
import Pbf from 'pbf';

import type { WayGeometry } from '../map-importer.ts';
import { fromFixedPoint, type OsmNode, type OsmWay, toFixedPoint } from '../osm/osm-elements.ts';
import { decodeDeltas } from '../osm/pbf-block-decoder.ts';
import { encodeDeltas } from '../osm/pbf-writer.ts';
import { IdIndexFile } from './id-index-file.ts';

/** 128 MiB and 8 MiB. The operating system's file cache serves most of the misses. */
const NODE_CACHE_PAGE_COUNT = 32_768;
const WAY_CACHE_PAGE_COUNT = 2048;
const WAY_CHUNK_SIZE_BYTES = 4096;

/** Keeps every node's location and every way's node ids on disk. Elements arrive in id order. */
export class GeometryStore {
  private readonly nodeIndex: IdIndexFile;
  /** Maps a way id to a chunk of the way file, and the position of its node ids in that chunk. */
  private readonly wayIndex: IdIndexFile;
  private readonly wayDescriptor: number;
  /** The last position belongs to `openChunk`, which is not on disk yet. */
  private readonly chunkPositions = [0];
  private openChunk = new Pbf();

  constructor(directory: string) {
    this.nodeIndex = new IdIndexFile(join(directory, 'nodes.index'), NODE_CACHE_PAGE_COUNT);
    this.wayIndex = new IdIndexFile(join(directory, 'ways.index'), WAY_CACHE_PAGE_COUNT);
    this.wayDescriptor = openSync(join(directory, 'ways.data'), 'w+');
  }

  addNode({ id, lat, lng }: OsmNode): void {
    this.nodeIndex.addRecord(id, toFixedPoint(lat), toFixedPoint(lng));
  }

  addWay({ id, nodeIds }: OsmWay): void {
    this.wayIndex.addRecord(id, this.chunkPositions.length - 1, this.openChunk.pos);
    this.openChunk.writeVarint(nodeIds.length);
    for (const delta of encodeDeltas(nodeIds)) this.openChunk.writeSVarint(delta);
    if (this.openChunk.pos < WAY_CHUNK_SIZE_BYTES) return;
    this.chunkPositions.push(this.chunkPositions.at(-1)! + this.openChunk.pos);
    writeFileSync(this.wayDescriptor, this.openChunk.finish());
    this.openChunk = new Pbf();
  }

  getNodeCoordinate(nodeId: number): Coordinate | undefined {
    const record = this.nodeIndex.findRecord(nodeId);
    return record && [fromFixedPoint(record[0]), fromFixedPoint(record[1])];
  }

  getWayGeometry(wayId: number): WayGeometry | undefined {
    const record = this.wayIndex.findRecord(wayId);
    if (!record) return undefined;
    const pbf = new Pbf(this.readChunkFrom(...record));
    const deltas: number[] = [];
    for (let count = pbf.readVarint(); count > 0; count--) deltas.push(pbf.readSVarint());
    return this.locateNodes(decodeDeltas(deltas));
  }

  /** Keeps the longest run of known nodes, because a line across a gap would be a road that does not exist. */
  locateNodes(allNodeIds: number[]): WayGeometry | undefined {
    let run: Coordinate[] = [];
    let coordinates = run;
    let endIndex = 0;
    allNodeIds.forEach((nodeId, index) => {
      const coordinate = this.getNodeCoordinate(nodeId);
      if (!coordinate) {
        run = [];
      } else if (run.push(coordinate) >= coordinates.length) {
        coordinates = run;
        endIndex = index + 1;
      }
    });
    if (coordinates.length < 2) return undefined;
    const nodeIds = allNodeIds.slice(endIndex - coordinates.length, endIndex);
    return { nodeIds, coordinates, isClosed: nodeIds.length > 3 && nodeIds[0] === nodeIds.at(-1) };
  }

  closeFiles(): void {
    this.nodeIndex.closeFile();
    this.wayIndex.closeFile();
    closeSync(this.wayDescriptor);
  }

  private readChunkFrom(chunkIndex: number, offset: number): Uint8Array {
    const endPosition = this.chunkPositions[chunkIndex + 1];
    if (endPosition === undefined) return this.openChunk.buf.subarray(offset);
    const position = this.chunkPositions[chunkIndex]! + offset;
    const data = Buffer.allocUnsafe(endPosition - position);
    readSync(this.wayDescriptor, data, 0, data.length, position);
    return data;
  }
}
