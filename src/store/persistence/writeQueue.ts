import type { KeyValueStorage } from '../../services/types';
import { isProgressKey, RESET_MARKER_KEY } from './storageFormat';

export interface WriteQueue {
  /** Queues `entries` for one transaction. A null value removes its key after that transaction. */
  enqueue(entries: Record<string, string | null>): void;
  /** Drops the queued progress records and queues the removal of the stored ones. */
  enqueueProgressReset(): void;
  /** Writes everything queued, and resolves to whether that succeeded. Failed entries stay queued. */
  flush(): Promise<boolean>;
  /** Reads `keys` as they will be once the queue is empty. */
  readMany(keys: string[]): Promise<Record<string, string | null>>;
}

/** Removes every progress key. The marker lets the next launch finish an interrupted removal. */
export async function removeProgressKeys(
  storage: KeyValueStorage,
): Promise<void> {
  await storage.setMany({ [RESET_MARKER_KEY]: 'true' });
  await storage.removeMany((await storage.getAllKeys()).filter(isProgressKey));
  await storage.removeMany([RESET_MARKER_KEY]);
}

/** Serializes writes to `storage`, which does not order concurrent calls. */
export function createWriteQueue(
  storage: KeyValueStorage,
  onFlush: (isSaved: boolean) => void,
): WriteQueue {
  const pendingEntries = new Map<string, string | null>();
  let pendingResetCount = 0;
  let lastFlush = Promise.resolve(true);

  async function writePendingEntries() {
    while (pendingResetCount > 0) {
      await removeProgressKeys(storage);
      pendingResetCount -= 1;
    }
    const batch = [...pendingEntries];
    const writes = batch.filter(
      (entry): entry is [string, string] => entry[1] !== null,
    );
    const removedKeys = batch
      .filter(([, value]) => value === null)
      .map(([key]) => key);
    if (writes.length > 0) {
      await storage.setMany(Object.fromEntries(writes));
    }
    if (removedKeys.length > 0) {
      await storage.removeMany(removedKeys);
    }
    // A reset queued during this write removes these keys again, so entries queued after it must stay.
    for (const [key, value] of pendingResetCount === 0 ? batch : []) {
      if (pendingEntries.get(key) === value) {
        pendingEntries.delete(key);
      }
    }
  }

  function flush(): Promise<boolean> {
    lastFlush = lastFlush
      .then(writePendingEntries)
      .then(
        () => true,
        () => false,
      )
      .then(isSaved => {
        onFlush(isSaved);
        return isSaved;
      });
    return lastFlush;
  }

  return {
    flush,
    enqueue(entries) {
      Object.entries(entries).forEach(([key, value]) =>
        pendingEntries.set(key, value),
      );
      flush();
    },
    enqueueProgressReset() {
      [...pendingEntries.keys()]
        .filter(isProgressKey)
        .forEach(key => pendingEntries.delete(key));
      pendingResetCount += 1;
      flush();
    },
    async readMany(keys) {
      const queuedEntries = [...pendingEntries].filter(([key]) =>
        keys.includes(key),
      );
      return {
        ...(await storage.getMany(keys)),
        ...Object.fromEntries(queuedEntries),
      };
    },
  };
}
