/** Returns NaN if `values` is empty. */
export function computeMedian(values: readonly number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return (
    ((sorted[Math.floor(middle)] ?? NaN) + (sorted[Math.ceil(middle)] ?? NaN)) /
    2
  );
}

/** Returns each item with the item that follows it. */
export function listAdjacentPairs<Item>(
  items: readonly Item[],
): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

/** Returns each unordered pair of items once. */
export function listPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.flatMap((first, index) =>
    items.slice(index + 1).map((second): [Item, Item] => [first, second]),
  );
}

/** Returns the length of each run of equal adjacent items. */
export function listRunLengths<Item>(items: readonly Item[]): number[] {
  const startIndices = items.flatMap((item, index) =>
    index === 0 || item !== items[index - 1] ? [index] : [],
  );
  return listAdjacentPairs([...startIndices, items.length]).map(
    ([start, end]) => end - start,
  );
}

/** Returns the first of the non-empty `items` that has the lowest cost. */
export function findMinimum<Item>(
  items: readonly Item[],
  computeCost: (item: Item) => number,
): Item {
  return items
    .map(item => ({ item, cost: computeCost(item) }))
    .reduce((best, entry) => (entry.cost < best.cost ? entry : best)).item;
}
