import type { KeyValueStorage } from '../types';
import { createSerialQueue } from './serialQueue';

/** SQLite before Android 12 binds at most 999 variables per statement. */
const MAX_BATCH_KEY_COUNT = 500;
/** Android stores a larger row but cannot read it through its 2 MB cursor window. */
const MAX_VALUE_BYTE_COUNT = 1_900_000;

/** Wraps an AsyncStorage instance, which runs concurrent calls in no defined order. */
export function createPhoneStorage(database: KeyValueStorage): KeyValueStorage {
  const enqueueTask = createSerialQueue();
  return {
    getAllKeys: () => enqueueTask(() => database.getAllKeys()),
    getMany: keys =>
      enqueueTask(async () => {
        const values: Record<string, string | null> = {};
        for (const batch of splitIntoBatches(keys)) {
          Object.assign(values, await database.getMany(batch));
        }
        return values;
      }),
    setMany: entries =>
      enqueueTask(async () => {
        Object.entries(entries).forEach(assertReadableSize);
        await database.setMany(entries);
      }),
    removeMany: keys =>
      enqueueTask(async () => {
        for (const batch of splitIntoBatches(keys)) {
          await database.removeMany(batch);
        }
      }),
  };
}

function splitIntoBatches(keys: string[]): string[][] {
  const batches = [];
  for (let index = 0; index < keys.length; index += MAX_BATCH_KEY_COUNT) {
    batches.push(keys.slice(index, index + MAX_BATCH_KEY_COUNT));
  }
  return batches;
}

function assertReadableSize([key, value]: [string, string]): void {
  // A non-ASCII UTF-16 code unit takes at most 3 bytes in UTF-8.
  const nonAsciiCount = value.match(/[\u0080-\uffff]/g)?.length ?? 0;
  const maxByteCount = value.length + 2 * nonAsciiCount;
  if (maxByteCount > MAX_VALUE_BYTE_COUNT) {
    throw new RangeError(
      `The value of key "${key}" takes up to ${maxByteCount} bytes; the limit is ${MAX_VALUE_BYTE_COUNT}.`,
    );
  }
}
