import { getIndexInTile, getTileId } from './graph-id.ts';

/** Spreads the tiles over the slots, while the ids of one tile keep consecutive slots. */
const TILE_HASH_MULTIPLIER = 0x9e3779b1;

/**
 * A direct-mapped cache: an id evicts the one that shares its slot. Graph ids exceed V8's small
 * integers, so looking one up in a `Map` or an LRU cache takes longer than decoding its record.
 */
export class GraphIdCache<Value> {
  private readonly ids: Float64Array;
  private readonly values: (Value | undefined)[];

  /** `slotCount` must be a power of two. */
  constructor(slotCount: number) {
    this.ids = new Float64Array(slotCount);
    this.values = Array.from({ length: slotCount });
  }

  get(graphId: number): Value | undefined {
    const slot = this.getSlot(graphId);
    return this.ids[slot] === graphId ? this.values[slot] : undefined;
  }

  set(graphId: number, value: Value): void {
    const slot = this.getSlot(graphId);
    this.ids[slot] = graphId;
    this.values[slot] = value;
  }

  private getSlot(graphId: number): number {
    const tileHash = Math.imul(getTileId(graphId), TILE_HASH_MULTIPLIER) >>> 11;
    return (tileHash + getIndexInTile(graphId)) & (this.ids.length - 1);
  }
}
