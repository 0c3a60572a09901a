import type { BoundingBox, Point } from '@virage/contracts';
import { getBoundingBoxAround } from '@virage/geo';
import { clamp } from 'es-toolkit';
import Flatbush from 'flatbush';

export function getPointBox({ lat, lng }: Point): BoundingBox {
  return { west: lng, south: lat, east: lng, north: lat };
}

/** Returns the point of `box` that is nearest to the given one. */
export function clampToBox({ lat, lng }: Point, { west, south, east, north }: BoundingBox): Point {
  return { lat: clamp(lat, south, north), lng: clamp(lng, west, east) };
}

/** An in-memory R-tree of items. */
export class BoxIndex<Item> {
  /** Flatbush cannot be empty. */
  private readonly tree?: Flatbush;

  constructor(
    private readonly items: Item[],
    getBox: (item: Item) => BoundingBox,
  ) {
    if (items.length === 0) return;
    this.tree = new Flatbush(items.length);
    for (const item of items) {
      const { west, south, east, north } = getBox(item);
      this.tree.add(west, south, east, north);
    }
    this.tree.finish();
  }

  findInBox({ west, south, east, north }: BoundingBox): Item[] {
    return this.tree?.search(west, south, east, north).map((index) => this.items[index]!) ?? [];
  }

  findNearest(
    point: Point,
    maxDistanceM: number,
    getItemDistanceM: (item: Item, point: Point) => number,
  ): Item | undefined {
    let nearestItem: Item | undefined;
    let nearestDistanceM = maxDistanceM;
    for (const item of this.findInBox(getBoundingBoxAround(point, maxDistanceM))) {
      const distanceM = getItemDistanceM(item, point);
      if (distanceM > nearestDistanceM) continue;
      nearestItem = item;
      nearestDistanceM = distanceM;
    }
    return nearestItem;
  }
}
