/** Returns the index of the last item whose key is at most `limit`, or -1. Keys must ascend. */
export function findLastIndexAtMost<Item>(
  items: readonly Item[],
  limit: number,
  getKey: (item: Item) => number,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (getKey(items[middle]) <= limit) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
