import type { Point } from '@virage/contracts';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@virage/geo';

import { MAX_FREE_FLOW_SPEED_KMH } from '../build/select-road-tags.ts';
import { UNLIMITED_SPEED_KMH } from '../live-speeds/live-speed-file.ts';
import type { RoadGraph } from '../road-graph.ts';
import { getTravelTimeS } from '../tiles/graph-edge.ts';
import { getHierarchyLevel, getTileId, LOCAL_LEVEL } from '../tiles/graph-id.ts';
import {
  BLOCK_NODE_COUNT,
  getBlockId,
  getIndexInBlock,
  type NodeBlock,
  TRANSITION_EDGE_INDEX,
} from '../tiles/node-block.ts';
import { MINOR_STREET_RANGE_M } from '../valhalla/route-query.ts';

/** Bounds the time on the event loop. All of Kyiv has 160 blocks. */
const MAX_BLOCK_COUNT = 256;
/** Where junctions are few, Valhalla follows minor roads beyond `MINOR_STREET_RANGE_M`. */
const MAX_RURAL_TILE_NODE_COUNT = 5000;
const BUCKET_WIDTH_S = 4;

interface VisitedBlock {
  id: number;
  nodes: NodeBlock;
  /** A node's key in the queue is this plus its index in the block. */
  firstKey: number;
  arrivalsS: Float64Array;
  liveSpeedsKmh: Readonly<Uint8Array> | undefined;
  hasMinorStreets: boolean;
}

/**
 * Finds lower bounds of the arrival times at the nodes from which `destination` could be reached by
 * `deadlineS`. It is Dijkstra's algorithm over nodes, so it ignores turn times and turn restrictions.
 * Its results are valid until the next search starts.
 */
export class NodeSearch {
  /** The queue: the keys of nodes by arrival time. A node that is reached earlier enters it again. */
  private readonly buckets: (number[] | undefined)[] = [];
  private bucketIndex = 0;
  private readonly blocks: VisitedBlock[] = [];
  private readonly blockById = new Map<number, VisitedBlock>();
  private readonly lngScale: number;

  constructor(
    private readonly graph: RoadGraph,
    private readonly origin: Point,
    private readonly destination: Point,
    private readonly deadlineS: number,
  ) {
    this.lngScale = Math.cos(destination.lat * RADIANS_PER_DEGREE);
  }

  addSource(nodeId: number, arrivalS: number): void {
    this.relaxNode(this.visitBlock(getBlockId(nodeId)), getIndexInBlock(nodeId), arrivalS);
  }

  /** Makes the arrival times up to `endS` final. Returns false if that exceeds `MAX_BLOCK_COUNT`. */
  settleNodes(endS: number): boolean {
    while (this.blocks.length <= MAX_BLOCK_COUNT) {
      if (this.bucketIndex * BUCKET_WIDTH_S > endS) return true;
      this.settleBucket();
    }
    return false;
  }

  getArrivalS(nodeId: number): number {
    return this.blockById.get(getBlockId(nodeId))?.arrivalsS[getIndexInBlock(nodeId)] ?? Infinity;
  }

  private settleBucket(): void {
    const startS = this.bucketIndex * BUCKET_WIDTH_S;
    // The iterator also yields the keys that `relaxArcs` appends.
    for (const key of this.buckets[this.bucketIndex] ?? []) {
      const block = this.blocks[Math.floor(key / BLOCK_NODE_COUNT)]!;
      const index = key - block.firstKey;
      if (block.arrivalsS[index]! >= startS) this.relaxArcs(block, index);
    }
    this.buckets[this.bucketIndex++] = undefined;
  }

  private relaxArcs(block: VisitedBlock, index: number): void {
    const { nodes, liveSpeedsKmh } = block;
    const startS = block.arrivalsS[index]!;
    const remainingM = this.getDistanceM(block, index, this.destination);
    if (startS + getTravelTimeS(remainingM, MAX_FREE_FLOW_SPEED_KMH) > this.deadlineS) return;
    const isNearEnd =
      remainingM <= MINOR_STREET_RANGE_M ||
      this.getDistanceM(block, index, this.origin) <= MINOR_STREET_RANGE_M;
    const endArc = nodes.arcBoundaries[index + 1]!;
    for (let arc = nodes.arcBoundaries[index]!; arc < endArc; arc++) {
      const endBlockId = nodes.endBlockIds[arc]!;
      const endBlock = endBlockId === block.id ? block : this.visitBlock(endBlockId);
      if (endBlock.hasMinorStreets && !isNearEnd) continue;
      let arrivalS = startS;
      const edgeIndex = nodes.edgeIndexes[arc]!;
      if (edgeIndex !== TRANSITION_EDGE_INDEX) {
        // A closed edge has a speed of 0, and so an infinite travel time.
        const speedKmh = Math.min(
          nodes.speedsKmh[arc]!,
          liveSpeedsKmh?.[edgeIndex] ?? UNLIMITED_SPEED_KMH,
        );
        arrivalS += nodes.signalDelaysS[index]! + getTravelTimeS(nodes.lengthsM[arc]!, speedKmh);
      }
      this.relaxNode(endBlock, nodes.endIndexes[arc]!, arrivalS);
    }
  }

  private relaxNode({ arrivalsS, firstKey }: VisitedBlock, index: number, arrivalS: number): void {
    if (arrivalS < arrivalsS[index]!) {
      arrivalsS[index] = arrivalS;
      const bucketIndex = Math.floor(arrivalS / BUCKET_WIDTH_S);
      (this.buckets[bucketIndex] ??= []).push(firstKey + index);
      this.bucketIndex = Math.min(this.bucketIndex, bucketIndex);
    }
  }

  private visitBlock(id: number): VisitedBlock {
    let block = this.blockById.get(id);
    if (!block) {
      const { reader, liveSpeeds } = this.graph;
      const tileId = getTileId(id);
      const nodes = reader.getNodeBlock(id);
      block = {
        id,
        nodes,
        firstKey: this.blocks.length * BLOCK_NODE_COUNT,
        arrivalsS: nodes.labels.fill(Infinity),
        liveSpeedsKmh: liveSpeeds.getTileSpeedsKmh(tileId),
        hasMinorStreets:
          getHierarchyLevel(id) === LOCAL_LEVEL &&
          reader.findTile(tileId)!.nodeCount > MAX_RURAL_TILE_NODE_COUNT,
      };
      this.blocks.push(block);
      this.blockById.set(id, block);
    }
    return block;
  }

  /** Planar, because a great-circle distance would cost as much as the rest of the search. */
  private getDistanceM({ nodes }: VisitedBlock, index: number, { lat, lng }: Point): number {
    const northDeg = nodes.lats[index]! - lat;
    const eastDeg = (nodes.lngs[index]! - lng) * this.lngScale;
    return Math.sqrt(northDeg * northDeg + eastDeg * eastDeg) * METERS_PER_DEGREE;
  }
}
