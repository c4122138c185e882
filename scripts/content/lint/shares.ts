import type { Range } from '../blueprint';

/** Returns NaN if `items` is empty. */
export function computeShare<Item>(
  items: readonly Item[],
  predicate: (item: Item) => unknown,
): number {
  return items.filter(predicate).length / items.length;
}

export function formatShare(share: number, fractionDigits = 0): string {
  return Number.isNaN(share)
    ? '–'
    : `${(share * 100).toFixed(fractionDigits)}%`;
}

export function formatShareRange([minimum, maximum]: Range): string {
  return maximum === 1
    ? `at least ${formatShare(minimum)}`
    : `${formatShare(minimum)}–${formatShare(maximum)}`;
}
