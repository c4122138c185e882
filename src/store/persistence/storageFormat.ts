import { z } from 'zod';
import { entitlementRecordSchema } from '../../domain/entitlement';
import { DEFAULT_SETTINGS, settingsSchema } from '../../domain/settings';
import type { Session } from '../../domain/session/sessionSchema';
import type { ActivityLog } from '../../domain/study/activity';
import type { HistoryPages } from '../../domain/study/history';
import { reviewItemsSchema } from '../../domain/study/reviewSchedule';
import { EMPTY_SUMMARIES, summariesSchema } from '../../domain/study/summaries';

/** Serialized records by storage key. */
export type StorageEntries = Record<string, string>;

/** Receives every record of one format and returns those that differ in the next. */
export type Migration = (entries: StorageEntries) => StorageEntries;

/** The element at index i converts format i + 1 to format i + 2. */
export const MIGRATIONS: readonly Migration[] = [];

export const FORMAT_VERSION_KEY = 'formatVersion';
/** Present from the start of a progress reset until every progress key is removed. */
export const RESET_MARKER_KEY = 'resetInProgress';

export const KEY_PREFIXES = {
  session: 'session/',
  activity: 'activity/',
  history: 'history/',
  damaged: 'damaged/',
} as const;

const timesByIdSchema = z.record(z.string(), z.number());

/** The records that have one key each. The key is the field name. */
export const SINGLETON_SCHEMAS = {
  settings: settingsSchema,
  entitlement: entitlementRecordSchema.nullable(),
  summaries: summariesSchema,
  reviewItems: reviewItemsSchema,
  flashcardItems: reviewItemsSchema,
  bookmarks: timesByIdSchema,
  revealedQuestions: timesByIdSchema,
};

export type SingletonKey = keyof typeof SINGLETON_SCHEMAS;
export const SINGLETON_KEYS = Object.keys(SINGLETON_SCHEMAS) as SingletonKey[];

export type StoredData = {
  [Key in SingletonKey]: z.infer<(typeof SINGLETON_SCHEMAS)[Key]>;
} & {
  activity: ActivityLog;
  history: HistoryPages;
  activeSessions: Session[];
};

export const EMPTY_PROGRESS = {
  summaries: EMPTY_SUMMARIES,
  reviewItems: {},
  flashcardItems: {},
  bookmarks: {},
  revealedQuestions: {},
  activity: {},
  history: {},
  activeSessions: [],
} satisfies Partial<StoredData>;

export const EMPTY_DATA: StoredData = {
  ...EMPTY_PROGRESS,
  settings: DEFAULT_SETTINGS,
  entitlement: null,
};

/** Whether a progress reset removes `key`. */
export function isProgressKey(key: string): boolean {
  return ![
    FORMAT_VERSION_KEY,
    RESET_MARKER_KEY,
    'settings',
    'entitlement',
  ].includes(key);
}

export function getSessionKey(sessionId: string): string {
  return KEY_PREFIXES.session + sessionId;
}

/** Returns the records of `next` that differ by identity from those of `previous`, by storage key. */
export function listChangedRecords(
  previous: StoredData,
  next: StoredData,
): Record<string, unknown> {
  const records: Record<string, unknown> = {};
  for (const key of SINGLETON_KEYS) {
    if (next[key] !== previous[key]) {
      records[key] = next[key];
    }
  }
  for (const field of ['activity', 'history'] as const) {
    for (const name of next[field] === previous[field]
      ? []
      : Object.keys(next[field])) {
      if (next[field][name] !== previous[field][name]) {
        records[KEY_PREFIXES[field] + name] = next[field][name];
      }
    }
  }
  for (const session of next.activeSessions) {
    if (!previous.activeSessions.includes(session)) {
      records[getSessionKey(session.id)] = session;
    }
  }
  return records;
}
