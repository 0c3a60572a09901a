/** Returns the index of the first item that matches, or `items.length`. Matches must come last. */
export function findFirstIndex<Item>(
  items: ArrayLike<Item>,
  isMatch: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isMatch(items[middle]!)) high = middle;
    else low = middle + 1;
  }
  return low;
}
