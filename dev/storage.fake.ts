import type { KeyValueStorage } from '../src/services/types';

export const STORAGE_MODES = ['working', 'full', 'unreadable'] as const;
export type StorageMode = (typeof STORAGE_MODES)[number];

const MAX_VALUE_LENGTH = 1_000_000;

export interface MemoryStorage extends KeyValueStorage {
  readonly entries: Map<string, string>;
}

/** Refuses a whole batch if one value is over 1 MB. */
export function createMemoryStorage(
  initialEntries: Iterable<readonly [string, string]> = [],
): MemoryStorage {
  const entries = new Map(initialEntries);
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    async setMany(batch) {
      const oversized = Object.entries(batch).find(
        ([, value]) => value.length > MAX_VALUE_LENGTH,
      );
      if (oversized !== undefined) {
        throw new Error(
          `The value of ${oversized[0]} is longer than ${MAX_VALUE_LENGTH} characters`,
        );
      }
      Object.entries(batch).forEach(([key, value]) => entries.set(key, value));
    },
    async removeMany(keys) {
      keys.forEach(key => entries.delete(key));
    },
  };
}

/** Wraps `storage` so that its reads or writes reject according to `getMode`. */
export function injectStorageFaults(
  storage: KeyValueStorage,
  getMode: () => StorageMode,
): KeyValueStorage {
  async function injectFault<Result>(
    failingMode: StorageMode,
    runOperation: () => Promise<Result>,
  ): Promise<Result> {
    if (getMode() === failingMode) {
      throw new Error(`The fake storage is ${failingMode}`);
    }
    return runOperation();
  }
  return {
    getAllKeys: () => injectFault('unreadable', () => storage.getAllKeys()),
    getMany: keys => injectFault('unreadable', () => storage.getMany(keys)),
    setMany: entries => injectFault('full', () => storage.setMany(entries)),
    removeMany: keys => injectFault('full', () => storage.removeMany(keys)),
  };
}
