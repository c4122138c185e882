/** A calendar date as YYYY-MM-DD. Such strings sort chronologically. */
export type LocalDate = string;

/** An instant together with the local date on which it happened. */
export interface LocalInstant {
  timeMs: number;
  date: LocalDate;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns the wall-clock reading in `timeZone` at `timeMs`, to the minute, as a UTC timestamp. */
function getWallClockMs(timeMs: number, timeZone: string): number {
  const fields = getFormatter(timeZone).format(timeMs).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] =
    fields.map(Number);
  // With hour12: false, some engines format midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

function formatUtcDate(timeMs: number): LocalDate {
  return new Date(timeMs).toISOString().slice(0, 10);
}

export function getLocalDate(timeMs: number, timeZone: string): LocalDate {
  return formatUtcDate(getWallClockMs(timeMs, timeZone));
}

/** Returns the instant at which clocks in `timeZone` show `minuteOfDay` on `date`. */
export function getZonedTimeMs(
  date: LocalDate,
  minuteOfDay: number,
  timeZone: string,
): number {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const correctEstimate = (estimateMs: number) =>
    estimateMs + wallClockMs - getWallClockMs(estimateMs, timeZone);
  // The second correction covers a daylight saving change between the two estimates.
  return correctEstimate(correctEstimate(wallClockMs));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addDays(startDate, index),
  );
}

/** 0 is Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return new Date(date).getUTCDay();
}
