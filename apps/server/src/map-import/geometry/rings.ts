/** Two planar coordinates, in either order. */
type Position = readonly [number, number];

/** By the even-odd rule. `ring` is closed. */
export function isInsideRing([x, y]: Position, ring: readonly Position[]): boolean {
  let isInside = false;
  for (let index = 1; index < ring.length; index++) {
    const from = ring[index - 1]!;
    const to = ring[index]!;
    if (from[1] > y === to[1] > y) continue;
    if (x < from[0] + ((y - from[1]) / (to[1] - from[1])) * (to[0] - from[0])) isInside = !isInside;
  }
  return isInside;
}

/** By the even-odd rule, so a position inside a hole is outside. */
export function isInsideRings(
  position: Position,
  rings: readonly (readonly Position[])[],
): boolean {
  return rings.filter((ring) => isInsideRing(position, ring)).length % 2 === 1;
}

/** Positive where the closed `ring` turns from the first axis toward the second. */
export function getSignedArea(ring: readonly Position[]): number {
  let doubleArea = 0;
  for (let index = 1; index < ring.length; index++) {
    const from = ring[index - 1]!;
    const to = ring[index]!;
    doubleArea += (from[0] - to[0]) * (from[1] + to[1]);
  }
  return doubleArea / 2;
}
