import type { Polyline } from '@virage/contracts';
import { LRUCache } from 'lru-cache';

import type { GraphEdge } from './graph-edge.ts';
import { getIndexInTile, getTileId } from './graph-id.ts';
import { GraphIdCache } from './graph-id-cache.ts';
import { GraphTile, readShape } from './graph-tile.ts';
import { type NodeBlock, readNodeBlock } from './node-block.ts';
import { PagedFile } from './paged-file.ts';
import { readArchiveIndex } from './tile-archive.ts';

const EDGE_SLOT_COUNT = 2 ** 17;
const NODE_SLOT_COUNT = 2 ** 16;
/** About 30 kB each. */
const MAX_CACHED_BLOCK_COUNT = 2000;

/** Reads the road graph from Valhalla's tile archive. It keeps tile headers, and bounded caches. */
export class GraphReader {
  private readonly file: PagedFile;
  private readonly offsetByTileId: Map<number, number>;
  private readonly tileById = new Map<number, GraphTile>();
  private readonly edgeById = new GraphIdCache<GraphEdge>(EDGE_SLOT_COUNT);
  private readonly drivableEdgesByNodeId = new GraphIdCache<GraphEdge[]>(NODE_SLOT_COUNT);
  private readonly blockById = new LRUCache<number, NodeBlock>({
    max: MAX_CACHED_BLOCK_COUNT,
    memoMethod: (blockId) => readNodeBlock(this.findTile(getTileId(blockId))!, blockId),
  });

  constructor(archivePath: string) {
    this.file = new PagedFile(archivePath);
    this.offsetByTileId = readArchiveIndex(this.file);
  }

  getTileIds(): number[] {
    return [...this.offsetByTileId.keys()];
  }

  findTile(tileId: number): GraphTile | undefined {
    let tile = this.tileById.get(tileId);
    if (!tile) {
      const offset = this.offsetByTileId.get(tileId);
      if (offset === undefined) return undefined;
      tile = new GraphTile(this.file, tileId, offset);
      this.tileById.set(tileId, tile);
    }
    return tile;
  }

  /** Accepts any integer, such as an id that a client sent. */
  findEdge(edgeId: number): GraphEdge | undefined {
    let edge = this.edgeById.get(edgeId);
    if (!edge) {
      const tile = this.findTile(getTileId(edgeId));
      const index = getIndexInTile(edgeId);
      if (!tile || index < 0 || index >= tile.edgeCount) return undefined;
      edge = tile.readEdge(index);
      this.edgeById.set(edgeId, edge);
    }
    return edge;
  }

  getEdge(edgeId: number): GraphEdge {
    const edge = this.findEdge(edgeId);
    if (!edge) throw new Error(`The graph has no edge with edgeId ${edgeId}.`);
    return edge;
  }

  /** Returns the points in the direction of travel. */
  getShape(edge: GraphEdge): Polyline {
    const shape = readShape(this.file, edge);
    return edge.isForward ? shape : shape.reverse();
  }

  getOpposingEdge({ endNodeId, opposingIndex }: GraphEdge): GraphEdge {
    const tile = this.findTile(getTileId(endNodeId))!;
    return this.getEdge(tile.readNodeEdgeId(getIndexInTile(endNodeId), opposingIndex));
  }

  /** Returns all edges that leave a node on its hierarchy level, with shortcuts and undrivable ones. */
  getNodeEdges(nodeId: number): GraphEdge[] {
    const edgeIds = this.findTile(getTileId(nodeId))!.readNodeEdgeIds(getIndexInTile(nodeId));
    return edgeIds.map((edgeId) => this.getEdge(edgeId));
  }

  /** Returns the drivable edges that leave the end of `edge`, with the U-turn and forbidden turns. */
  getConnectedEdges({ endNodeId }: GraphEdge): readonly GraphEdge[] {
    let edges = this.drivableEdgesByNodeId.get(endNodeId);
    if (!edges) {
      edges = this.getAllLevelEdges(endNodeId).filter(({ isDrivable }) => isDrivable);
      this.drivableEdgesByNodeId.set(endNodeId, edges);
    }
    return edges;
  }

  /** Like `getConnectedEdges`, without what a barrier or a restriction at this one node forbids. */
  getNextEdges(edge: GraphEdge): GraphEdge[] {
    if (!this.isNodePassable(edge.endNodeId)) return this.getUTurnEdges(edge);
    return this.getConnectedEdges(edge).filter((nextEdge) => isTurnAllowed(edge, nextEdge));
  }

  /** Returns the drivable edges from which a car may turn onto `edge`. */
  getPreviousEdges(edge: GraphEdge): GraphEdge[] {
    const startNodeId = this.getOpposingEdge(edge).endNodeId;
    if (!this.isNodePassable(startNodeId)) return this.getUTurnEdges(edge);
    return this.getIncomingEdges(startNodeId).filter((previous) => isTurnAllowed(previous, edge));
  }

  /** Returns the drivable edges that end at a node, on any hierarchy level. */
  getIncomingEdges(nodeId: number): GraphEdge[] {
    return this.getAllLevelEdges(nodeId)
      .filter(({ isShortcut }) => !isShortcut)
      .map((outgoingEdge) => this.getOpposingEdge(outgoingEdge))
      .filter(({ isDrivable }) => isDrivable);
  }

  /** Returns whether an edge lies between the first and the last way of a turn restriction. */
  isInMultiWayRestriction({ id }: GraphEdge): boolean {
    return this.findTile(getTileId(id))!.isInMultiWayRestriction(getIndexInTile(id));
  }

  getNodeBlock(blockId: number): NodeBlock {
    return this.blockById.memo(blockId);
  }

  close(): void {
    this.file.close();
  }

  private getUTurnEdges(edge: GraphEdge): GraphEdge[] {
    return [this.getOpposingEdge(edge)].filter(({ isDrivable }) => isDrivable);
  }

  private isNodePassable(nodeId: number): boolean {
    return this.findTile(getTileId(nodeId))!.isNodePassable(getIndexInTile(nodeId));
  }

  private getAllLevelEdges(nodeId: number): GraphEdge[] {
    const otherNodeIds = this.findTile(getTileId(nodeId))!.readTransitionNodeIds(
      getIndexInTile(nodeId),
    );
    return this.getNodeEdges(nodeId).concat(...otherNodeIds.map((id) => this.getNodeEdges(id)));
  }
}

function isTurnAllowed({ restrictionMask }: GraphEdge, { localIndex }: GraphEdge): boolean {
  return localIndex > 7 || !(restrictionMask & (1 << localIndex));
}
