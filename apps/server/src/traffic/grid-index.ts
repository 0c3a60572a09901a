import type { BoundingBox } from '@virage/contracts';
import { doBoundingBoxesIntersect } from '@virage/geo';

import { Grid } from './grid.ts';

const CELL_SIZE_DEG = 0.05;

/** A spatial index with constant-time insertion and deletion. An item's `box` must not change. */
export class GridIndex<Item extends { readonly box: BoundingBox }> {
  private readonly grid = new Grid<Set<Item>>(CELL_SIZE_DEG);

  addItem(item: Item): void {
    const { cellByKey } = this.grid;
    for (const key of this.grid.listCellKeys(item.box)) {
      cellByKey.set(key, (cellByKey.get(key) ?? new Set<Item>()).add(item));
    }
  }

  deleteItem(item: Item): void {
    const { cellByKey } = this.grid;
    for (const key of this.grid.listCellKeys(item.box)) {
      const items = cellByKey.get(key);
      if (items?.delete(item) && items.size === 0) cellByKey.delete(key);
    }
  }

  /** Stops at `maxCount` items, which bounds the cost for any `box`. */
  findItems(box: BoundingBox, maxCount: number): Set<Item> {
    const matches = new Set<Item>();
    for (const items of this.grid.listCells(box)) {
      for (const item of items) {
        if (matches.size >= maxCount) return matches;
        if (doBoundingBoxesIntersect(item.box, box)) matches.add(item);
      }
    }
    return matches;
  }
}
