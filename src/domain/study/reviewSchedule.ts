import { z } from 'zod';
import { addDays, listDates, type LocalDate } from '../calendar';
import { groupItems } from '../collections';

/** The wait in days for boxes 1 to 5. */
const REVIEW_INTERVAL_DAYS = [1, 3, 7, 14, 30] as const;

const reviewItemSchema = z.object({
  box: z.int().min(1).max(REVIEW_INTERVAL_DAYS.length),
  /** Null once the item has retired. */
  dueDate: z.iso.date().nullable(),
  lapses: z.int().min(0),
});

/** Keyed by question or flashcard id. An id without an entry is in box 0. */
export const reviewItemsSchema = z.record(z.string(), reviewItemSchema);

export type ReviewItem = z.infer<typeof reviewItemSchema>;
export type ReviewItems = z.infer<typeof reviewItemsSchema>;

function moveToBox(box: number, lapses: number, today: LocalDate): ReviewItem {
  const intervalDays = REVIEW_INTERVAL_DAYS[box - 1];
  return intervalDays === undefined
    ? { box: REVIEW_INTERVAL_DAYS.length, dueDate: null, lapses }
    : { box, dueDate: addDays(today, intervalDays), lapses };
}

export function isDue(item: ReviewItem | undefined, today: LocalDate): boolean {
  return typeof item?.dueDate === 'string' && item.dueDate <= today;
}

export function scheduleMiss(
  item: ReviewItem | undefined,
  today: LocalDate,
): ReviewItem {
  return moveToBox(1, item === undefined ? 0 : item.lapses + 1, today);
}

/** Advances `item` one box if it is due. */
export function scheduleRecall(item: ReviewItem, today: LocalDate): ReviewItem {
  return isDue(item, today)
    ? moveToBox(item.box + 1, item.lapses, today)
    : item;
}

export function scheduleFlashcard(
  item: ReviewItem | undefined,
  isKnown: boolean,
  today: LocalDate,
): ReviewItem {
  if (!isKnown) {
    return scheduleMiss(item, today);
  }
  return item === undefined
    ? moveToBox(2, 0, today)
    : scheduleRecall(item, today);
}

export interface ReviewOutlook<Entry> {
  /** The longest overdue come first. */
  dueEntries: Entry[];
  nextDueDate: LocalDate | null;
  /** Seven days from today. Today's count includes overdue items. */
  weekLoad: { date: LocalDate; count: number }[];
}

/** Groups `entries` (questions or flashcards) by their due date in `items`. */
export function buildReviewOutlook<Entry extends { id: string }>(
  entries: readonly Entry[],
  items: ReviewItems,
  today: LocalDate,
): ReviewOutlook<Entry> {
  const entriesByDate = groupItems(entries, entry => items[entry.id]?.dueDate);
  const dates = [...entriesByDate.keys()]
    .filter(date => typeof date === 'string')
    .sort();
  const dueEntries = dates
    .filter(date => date <= today)
    .flatMap(date => entriesByDate.get(date) ?? []);
  return {
    dueEntries,
    nextDueDate: dates.find(date => date > today) ?? null,
    weekLoad: listDates(today, 7).map(date => ({
      date,
      count:
        date === today
          ? dueEntries.length
          : (entriesByDate.get(date)?.length ?? 0),
    })),
  };
}
