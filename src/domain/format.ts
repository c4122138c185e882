import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { MINUTE_MS, SECOND_MS, type LocalDate } from './calendar';

export const DIFFICULTY_NAMES = {
  easy: 'Easy',
  medium: 'Medium',
  hard: 'Hard',
} as const;

const DATE_PATTERNS = {
  short: 'MMM d',
  long: 'MMMM d, yyyy',
  medium: 'MMM d, yyyy',
  withWeekday: 'EEE, MMM d',
  weekday: 'EEE',
} as const;

export function formatLocalDate(
  date: LocalDate,
  style: keyof typeof DATE_PATTERNS,
): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Appends `noun`, with an "s" unless `count` is 1. */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** Rounds up, so that a countdown reads 0:00 only once it has expired. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / SECOND_MS);
  const minutes = Math.round(durationMs / MINUTE_MS);
  if (seconds < 120) {
    return `${seconds} s`;
  }
  return minutes < 120
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export function formatTimeOfDay(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60);
  return `${hour % 12 || 12}:${String(minuteOfDay % 60).padStart(2, '0')} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatTimeMultiplier(timeMultiplier: number): string {
  return timeMultiplier === 1 ? 'Standard time' : `${timeMultiplier}× time`;
}
