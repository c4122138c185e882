import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getLocalDate,
  type LocalDate,
  type LocalInstant,
} from '../domain/calendar';
import type { Session } from '../domain/session/sessionSchema';
import type { Bank } from '../services/bankLoader';
import type { Clock, Services } from '../services/types';
import type { RecordReader } from './persistence/recordReader';
import {
  EMPTY_DATA,
  listChangedRecords,
  type StoredData,
} from './persistence/storageFormat';
import { createWriteQueue, type WriteQueue } from './persistence/writeQueue';

export interface StudyState extends StoredData {
  loadStatus: 'loading' | 'ready' | 'failed' | 'newerFormat';
  /** Null while the app is locked, so no screen can reach a question. */
  bank: Bank | null;
  /** The cached subscription ran out, and the store has not yet said whether it renewed. */
  isAwaitingRenewal: boolean;
  today: LocalDate;
  /** Kept so that its results open without a read. */
  lastEndedSession: Session | null;
  /** A session whose module expired off screen, until the student has been told. */
  expiry: { sessionId: string; wasAppClosed: boolean } | null;
  hasSaveError: boolean;
  /** The damaged records that the student has not yet been told about. */
  damagedKeys: string[];
}

/** What every group of actions is built from. */
export interface StoreCore {
  store: StoreApi<StudyState>;
  services: Services;
  queue: WriteQueue;
  getNow(): LocalInstant;
  /** Applies `changes` and writes the changed records, with `extraRecords`, in one transaction. */
  commitChanges(
    changes: Partial<StudyState>,
    extraRecords?: Record<string, unknown>,
  ): void;
  /** Reports and preserves the damaged values that `reader` met, and writes `records` in the same transaction. */
  commitRepairs(reader: RecordReader, records: Record<string, unknown>): void;
}

function getLocalInstant(clock: Clock): LocalInstant {
  const timeMs = clock.getTimeMs();
  return { timeMs, date: getLocalDate(timeMs, clock.getTimeZone()) };
}

function serializeRecords(
  records: Record<string, unknown>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

export function createStoreCore(services: Services): StoreCore {
  const store = createStore<StudyState>(() => ({
    ...EMPTY_DATA,
    loadStatus: 'loading',
    bank: null,
    isAwaitingRenewal: false,
    today: getLocalInstant(services.clock).date,
    lastEndedSession: null,
    expiry: null,
    hasSaveError: false,
    damagedKeys: [],
  }));
  const queue = createWriteQueue(services.storage, isSaved => {
    if (store.getState().hasSaveError === isSaved) {
      store.setState({ hasSaveError: !isSaved });
    }
  });

  return {
    store,
    services,
    queue,
    getNow: () => getLocalInstant(services.clock),
    commitChanges(changes, extraRecords) {
      const previous = store.getState();
      queue.enqueue(
        serializeRecords({
          ...listChangedRecords(previous, { ...previous, ...changes }),
          ...extraRecords,
        }),
      );
      store.setState(changes);
    },
    commitRepairs(reader, records) {
      queue.enqueue({
        ...reader.getQuarantineEntries(services.clock.getTimeMs()),
        ...serializeRecords(records),
      });
      if (reader.getDamagedKeys().length > 0) {
        store.setState(state => ({
          damagedKeys: [...state.damagedKeys, ...reader.getDamagedKeys()],
        }));
      }
    },
  };
}
