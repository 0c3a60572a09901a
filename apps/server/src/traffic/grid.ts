import type { BoundingBox } from '@virage/contracts';

const KEYS_PER_ROW = 2 ** 14;

/** A sparse grid of square cells in degrees. */
export class Grid<Cell> {
  readonly cellByKey = new Map<number, Cell>();

  constructor(private readonly cellSizeDeg: number) {}

  *listCellKeys(box: BoundingBox): Generator<number> {
    const { west, south, east, north } = this.getCellRange(box);
    for (let row = south; row <= north; row++) {
      for (let column = west; column <= east; column++) yield row * KEYS_PER_ROW + column;
    }
  }

  /** Lists the occupied cells in `box`, by scanning the box or the occupied cells, whichever is less. */
  *listCells(box: BoundingBox): Generator<Cell> {
    const { west, south, east, north } = this.getCellRange(box);
    if ((east - west + 1) * (north - south + 1) <= this.cellByKey.size) {
      for (const key of this.listCellKeys(box)) {
        const cell = this.cellByKey.get(key);
        if (cell !== undefined) yield cell;
      }
      return;
    }
    for (const [key, cell] of this.cellByKey) {
      const row = Math.floor(key / KEYS_PER_ROW);
      const column = key % KEYS_PER_ROW;
      if (row >= south && row <= north && column >= west && column <= east) yield cell;
    }
  }

  private getCellRange({ west, south, east, north }: BoundingBox): BoundingBox {
    return {
      west: Math.floor((west + 180) / this.cellSizeDeg),
      south: Math.floor((south + 90) / this.cellSizeDeg),
      east: Math.floor((east + 180) / this.cellSizeDeg),
      north: Math.floor((north + 90) / this.cellSizeDeg),
    };
  }
}
