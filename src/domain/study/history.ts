import { z } from 'zod';
import { isCorrectResponse } from '../session/sessionQueries';
import { listResultItems } from '../session/sessionReport';
import { SESSION_TYPES, type Session } from '../session/sessionSchema';
import { sortSessions } from './summaries';

const HISTORY_PAGE_SIZE = 50;

const historyEntrySchema = z.object({
  sessionId: z.string(),
  type: z.enum(SESSION_TYPES),
  title: z.string(),
  date: z.iso.date(),
  isAbandoned: z.boolean(),
  correctCount: z.int(),
  questionCount: z.int(),
  totalScore: z.int().nullable(),
});

export const historyPageSchema = z.array(historyEntrySchema);

export type HistoryEntry = z.infer<typeof historyEntrySchema>;
/** The index of ended sessions, oldest first, keyed by page index. Only some pages may be loaded. */
export type HistoryPages = Record<string, HistoryEntry[]>;

export function getHistoryPageIndex(entryIndex: number): number {
  return Math.floor(entryIndex / HISTORY_PAGE_SIZE);
}

/** Adds `session` as entry number `entryIndex` if it has ended. */
export function appendHistoryEntry(
  pages: HistoryPages,
  entryIndex: number,
  session: Session,
): HistoryPages {
  if (session.ending === null) {
    return pages;
  }
  const responses = listResultItems(session).map(item => item.response);
  const entry: HistoryEntry = {
    sessionId: session.id,
    type: session.type,
    title: session.title,
    date: session.ending.date,
    isAbandoned: session.status === 'abandoned',
    correctCount: responses.filter(isCorrectResponse).length,
    questionCount: responses.length,
    totalScore: session.scores?.total ?? null,
  };
  const pageIndex = getHistoryPageIndex(entryIndex);
  return { ...pages, [pageIndex]: [...(pages[pageIndex] ?? []), entry] };
}

export function rebuildHistory(sessions: readonly Session[]): HistoryPages {
  return sortSessions(sessions)
    .filter(session => session.ending !== null)
    .reduce<HistoryPages>(
      (pages, session, entryIndex) =>
        appendHistoryEntry(pages, entryIndex, session),
      {},
    );
}

/** The loaded entries, newest first. Integer keys enumerate in ascending order. */
export function listHistoryEntries(pages: HistoryPages): HistoryEntry[] {
  return Object.values(pages).flat().reverse();
}
