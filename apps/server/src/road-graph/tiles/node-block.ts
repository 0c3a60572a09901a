import { range } from 'es-toolkit';

import { createGraphId, getIndexInTile, getTileId } from './graph-id.ts';
import type { GraphTile } from './graph-tile.ts';

export const BLOCK_NODE_COUNT = 512;
export const TRANSITION_EDGE_INDEX = -1;

/**
 * Consecutive nodes of a tile as an adjacency array, for a search of too many edges to handle each as
 * a `GraphEdge`. An arc is an edge that is open to through traffic, or a transition to another level.
 */
export interface NodeBlock {
  lats: Float32Array;
  lngs: Float32Array;
  signalDelaysS: Uint8Array;
  /** Working memory for one synchronous search at a time. */
  labels: Float64Array;
  /** Node `n` has the arcs from `arcBoundaries[n]` up to `arcBoundaries[n + 1]`. */
  arcBoundaries: Int32Array;
  endBlockIds: Float64Array;
  endIndexes: Uint16Array;
  /** Indexes in the tile, or `TRANSITION_EDGE_INDEX`. */
  edgeIndexes: Int32Array;
  lengthsM: Int32Array;
  speedsKmh: Uint8Array;
}

export function getBlockId(nodeId: number): number {
  return createGraphId(getTileId(nodeId), Math.floor(getIndexInTile(nodeId) / BLOCK_NODE_COUNT));
}

export function getIndexInBlock(nodeId: number): number {
  return getIndexInTile(nodeId) % BLOCK_NODE_COUNT;
}

export function readNodeBlock(tile: GraphTile, blockId: number): NodeBlock {
  const firstIndex = getIndexInTile(blockId) * BLOCK_NODE_COUNT;
  const nodeIndexes = range(firstIndex, Math.min(tile.nodeCount, firstIndex + BLOCK_NODE_COUNT));
  const nodes = nodeIndexes.map((nodeIndex) => tile.readNode(nodeIndex));
  const arcs = [];
  const arcBoundaries = [0];
  for (const nodeIndex of nodeIndexes) {
    for (const edgeId of tile.isNodePassable(nodeIndex) ? tile.readNodeEdgeIds(nodeIndex) : []) {
      const edgeIndex = getIndexInTile(edgeId);
      const edge = tile.readThroughEdge(edgeIndex);
      if (!edge) continue;
      const { endNodeId, lengthM, speedKmh } = edge;
      arcs.push({ endNodeId, edgeIndex, lengthM, speedKmh });
    }
    for (const endNodeId of tile.readTransitionNodeIds(nodeIndex)) {
      arcs.push({ endNodeId, edgeIndex: TRANSITION_EDGE_INDEX, lengthM: 0, speedKmh: 0 });
    }
    arcBoundaries.push(arcs.length);
  }
  return {
    lats: new Float32Array(nodes.map(({ lat }) => lat)),
    lngs: new Float32Array(nodes.map(({ lng }) => lng)),
    signalDelaysS: new Uint8Array(nodes.map(({ signalDelayS }) => signalDelayS)),
    labels: new Float64Array(nodes.length),
    arcBoundaries: new Int32Array(arcBoundaries),
    endBlockIds: new Float64Array(arcs.map(({ endNodeId }) => getBlockId(endNodeId))),
    endIndexes: new Uint16Array(arcs.map(({ endNodeId }) => getIndexInBlock(endNodeId))),
    edgeIndexes: new Int32Array(arcs.map(({ edgeIndex }) => edgeIndex)),
    lengthsM: new Int32Array(arcs.map(({ lengthM }) => lengthM)),
    speedsKmh: new Uint8Array(arcs.map(({ speedKmh }) => speedKmh)),
  };
}
