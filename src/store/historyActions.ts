import { sessionSchema, type Session } from '../domain/session/sessionSchema';
import { historyPageSchema } from '../domain/study/history';
import {
  listDerivedRecords,
  rebuildDerivedData,
} from './persistence/loadStoredData';
import { createRecordReader } from './persistence/recordReader';
import { getSessionKey, KEY_PREFIXES } from './persistence/storageFormat';
import type { StoreCore } from './storeCore';

/** Reads that launch defers. Each rejects if the storage cannot be read. */
export function createHistoryActions({
  store,
  services,
  queue,
  commitRepairs,
}: StoreCore) {
  /** Resolves to null if the session is missing or damaged. */
  async function loadSession(sessionId: string): Promise<Session | null> {
    const reader = createRecordReader(queue.readMany);
    const key = getSessionKey(sessionId);
    const sessions = await reader.readRecords([key], sessionSchema);
    commitRepairs(reader, {});
    return sessions.get(key) ?? null;
  }

  async function loadOlderHistory(): Promise<void> {
    const [oldestLoadedIndex = 0] = Object.keys(store.getState().history).map(
      Number,
    );
    if (oldestLoadedIndex === 0) {
      return;
    }
    const reader = createRecordReader(queue.readMany);
    const key = KEY_PREFIXES.history + (oldestLoadedIndex - 1);
    const page = (await reader.readRecords([key], historyPageSchema)).get(key);
    if (page !== undefined) {
      store.setState(state => ({
        history: { ...state.history, [oldestLoadedIndex - 1]: page },
      }));
      return;
    }
    const { summaries } = store.getState();
    const isSaved = await queue.flush();
    const derivedData = await rebuildDerivedData(
      reader,
      await services.storage.getAllKeys(),
    );
    if (!isSaved || store.getState().summaries !== summaries) {
      throw new Error(
        `Cannot rebuild ${key}: the stored sessions are behind the state in memory`,
      );
    }
    commitRepairs(reader, listDerivedRecords(derivedData));
    store.setState({
      summaries: derivedData.summaries,
      history: derivedData.history,
    });
  }

  return { loadSession, loadOlderHistory };
}
