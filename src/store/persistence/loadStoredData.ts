import { z } from 'zod';
import { sessionSchema } from '../../domain/session/sessionSchema';
import { monthActivitySchema } from '../../domain/study/activity';
import {
  getHistoryPageIndex,
  historyPageSchema,
  rebuildHistory,
} from '../../domain/study/history';
import { rebuildSummaries, type Summaries } from '../../domain/study/summaries';
import type { KeyValueStorage } from '../../services/types';
import type { RecordReader } from './recordReader';
import {
  EMPTY_DATA,
  FORMAT_VERSION_KEY,
  getSessionKey,
  KEY_PREFIXES,
  MIGRATIONS,
  RESET_MARKER_KEY,
  SINGLETON_SCHEMAS,
  type Migration,
  type SingletonKey,
  type StoredData,
} from './storageFormat';
import { removeProgressKeys } from './writeQueue';

export type DerivedData = Pick<
  StoredData,
  'summaries' | 'history' | 'activeSessions'
>;

export type LoadResult =
  | { status: 'newerFormat' }
  | {
      status: 'loaded';
      data: StoredData;
      unsavedRecords: Record<string, unknown>;
    };

function filterByPrefix(keys: string[], prefix: string): string[] {
  return keys.filter(key => key.startsWith(prefix));
}

function removeKeyPrefix<Value>(
  records: Map<string, Value>,
  prefix: string,
): Record<string, Value> {
  return Object.fromEntries(
    [...records].map(([key, value]) => [key.slice(prefix.length), value]),
  );
}

async function migrateStorage(
  storage: KeyValueStorage,
  storedVersion: number,
  migrations: readonly Migration[],
): Promise<void> {
  const texts = Object.entries(
    await storage.getMany(await storage.getAllKeys()),
  );
  const entries = Object.fromEntries(
    texts.filter((entry): entry is [string, string] => entry[1] !== null),
  );
  const changes = migrations.slice(storedVersion - 1).reduce(
    (changed, migrate) => ({
      ...changed,
      ...migrate({ ...entries, ...changed }),
    }),
    {},
  );
  await storage.setMany({
    ...changes,
    [FORMAT_VERSION_KEY]: String(migrations.length + 1),
  });
}

/** Reads every session. This is the only operation whose cost grows with history. */
export async function rebuildDerivedData(
  reader: RecordReader,
  keys: string[],
): Promise<DerivedData> {
  const sessions = [
    ...(
      await reader.readRecords(
        filterByPrefix(keys, KEY_PREFIXES.session),
        sessionSchema,
      )
    ).values(),
  ];
  const summaries = rebuildSummaries(sessions);
  return {
    summaries,
    history: rebuildHistory(sessions),
    activeSessions: summaries.activeSessionIds.flatMap(id =>
      sessions.filter(session => session.id === id),
    ),
  };
}

export function listDerivedRecords({
  summaries,
  history,
}: DerivedData): Record<string, unknown> {
  return {
    summaries,
    ...Object.fromEntries(
      Object.entries(history).map(([index, page]) => [
        KEY_PREFIXES.history + index,
        page,
      ]),
    ),
  };
}

/** Reads the active sessions and the last two history pages. Returns null if any is missing or damaged. */
async function readDerivedData(
  reader: RecordReader,
  summaries: Summaries,
): Promise<DerivedData | null> {
  const lastPageIndex = getHistoryPageIndex(summaries.endedSessionCount - 1);
  const pageKeys = [lastPageIndex - 1, lastPageIndex]
    .filter(index => index >= 0)
    .map(index => KEY_PREFIXES.history + index);
  const sessionKeys = summaries.activeSessionIds.map(getSessionKey);
  const [pages, sessions] = await Promise.all([
    reader.readRecords(pageKeys, historyPageSchema),
    reader.readRecords(sessionKeys, sessionSchema),
  ]);
  if (pages.size < pageKeys.length || sessions.size < sessionKeys.length) {
    return null;
  }
  return {
    summaries,
    history: removeKeyPrefix(pages, KEY_PREFIXES.history),
    activeSessions: [...sessions.values()],
  };
}

async function readSingleton<Key extends SingletonKey>(
  reader: RecordReader,
  key: Key,
): Promise<StoredData[Key] | undefined> {
  const records = await reader.readRecords<unknown>(
    [key],
    SINGLETON_SCHEMAS[key],
  );
  // TypeScript cannot correlate the schema's output with `Key`.
  return records.get(key) as StoredData[Key] | undefined;
}

async function readPrimaryData(
  reader: RecordReader,
  keys: string[],
): Promise<Omit<StoredData, keyof DerivedData>> {
  const readOrDefault = async <Key extends SingletonKey>(key: Key) =>
    (await readSingleton(reader, key)) ?? EMPTY_DATA[key];
  const [
    settings,
    entitlement,
    reviewItems,
    flashcardItems,
    bookmarks,
    revealedQuestions,
    months,
  ] = await Promise.all([
    readOrDefault('settings'),
    readOrDefault('entitlement'),
    readOrDefault('reviewItems'),
    readOrDefault('flashcardItems'),
    readOrDefault('bookmarks'),
    readOrDefault('revealedQuestions'),
    reader.readRecords(
      filterByPrefix(keys, KEY_PREFIXES.activity),
      monthActivitySchema,
    ),
  ]);
  const activity = removeKeyPrefix(months, KEY_PREFIXES.activity);
  return {
    settings,
    entitlement,
    reviewItems,
    flashcardItems,
    bookmarks,
    revealedQuestions,
    activity,
  };
}

/** Reads what the app needs at launch, without any ended session. Rejects if the storage cannot be read. */
export async function loadStoredData(
  storage: KeyValueStorage,
  reader: RecordReader,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<LoadResult> {
  const currentVersion = migrations.length + 1;
  const storedVersion = (
    await reader.readRecords([FORMAT_VERSION_KEY], z.int().positive())
  ).get(FORMAT_VERSION_KEY);
  if (storedVersion !== undefined && storedVersion > currentVersion) {
    return { status: 'newerFormat' };
  }
  if (storedVersion !== undefined && storedVersion < currentVersion) {
    await migrateStorage(storage, storedVersion, migrations);
  }
  let keys = await storage.getAllKeys();
  if (keys.includes(RESET_MARKER_KEY)) {
    await removeProgressKeys(storage);
    keys = await storage.getAllKeys();
  }
  const [primaryData, summaries] = await Promise.all([
    readPrimaryData(reader, keys),
    readSingleton(reader, 'summaries'),
  ]);
  const storedDerivedData =
    summaries === undefined ? null : await readDerivedData(reader, summaries);
  const derivedData =
    storedDerivedData ?? (await rebuildDerivedData(reader, keys));
  // The player that was on screen closed with the app.
  const activeSessions = derivedData.activeSessions.map(session => ({
    ...session,
    visibleSinceMs: null,
  }));
  return {
    status: 'loaded',
    data: { ...primaryData, ...derivedData, activeSessions },
    unsavedRecords: {
      ...(storedVersion === undefined && {
        [FORMAT_VERSION_KEY]: currentVersion,
      }),
      ...(storedDerivedData === null && listDerivedRecords(derivedData)),
    },
  };
}
