/**
 * Valhalla packs a hierarchy level (3 bits), a tile number (22 bits) and an index in the tile
 * (21 bits) into the id of an edge or a node. The first two together are the tile id.
 */
const TILE_ID_COUNT = 2 ** 25;

/** The hierarchy level of minor roads. Its tiles hold the spatial index of all levels. */
export const LOCAL_LEVEL = 2;

export function createGraphId(tileId: number, index: number): number {
  return tileId + index * TILE_ID_COUNT;
}

export function getIndexInTile(graphId: number): number {
  return Math.floor(graphId / TILE_ID_COUNT);
}

export function getTileId(graphId: number): number {
  return graphId & (TILE_ID_COUNT - 1);
}

export function getHierarchyLevel(graphId: number): number {
  return graphId & 7;
}
