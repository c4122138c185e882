import { z } from 'zod';
import { addDays, countDaysBetween, type LocalDate } from '../calendar';

const dailyActivitySchema = z.object({
  questionsAnswered: z.int().min(0),
  goal: z.int(),
});
export const monthActivitySchema = z.record(z.iso.date(), dailyActivitySchema);

export type DailyActivity = z.infer<typeof dailyActivitySchema>;
/** Keyed by YYYY-MM and then by date, so that one answer rewrites one month. */
export type ActivityLog = Record<string, z.infer<typeof monthActivitySchema>>;

function getMonth(date: LocalDate): string {
  return date.slice(0, 7);
}

export function getDailyActivity(
  log: ActivityLog,
  date: LocalDate,
): DailyActivity | undefined {
  return log[getMonth(date)]?.[date];
}

export function setDailyActivity(
  log: ActivityLog,
  date: LocalDate,
  activity: DailyActivity,
): ActivityLog {
  return {
    ...log,
    [getMonth(date)]: { ...log[getMonth(date)], [date]: activity },
  };
}

export function countAnswersOn(log: ActivityLog, date: LocalDate): number {
  return getDailyActivity(log, date)?.questionsAnswered ?? 0;
}

export function isGoalMet(activity: DailyActivity | undefined): boolean {
  return activity !== undefined && activity.questionsAnswered >= activity.goal;
}

/** A streak that reached yesterday lasts until today ends. */
export function computeCurrentStreak(
  log: ActivityLog,
  today: LocalDate,
): number {
  const lastDate = countAnswersOn(log, today) > 0 ? today : addDays(today, -1);
  let dayCount = 0;
  while (countAnswersOn(log, addDays(lastDate, -dayCount)) > 0) {
    dayCount += 1;
  }
  return dayCount;
}

export function computeBestStreak(log: ActivityLog): number {
  const activeDates = Object.values(log)
    .flatMap(month => Object.keys(month))
    .filter(date => countAnswersOn(log, date) > 0)
    .sort();
  let bestLength = 0;
  let runLength = 0;
  activeDates.forEach((date, index) => {
    runLength =
      countDaysBetween(activeDates[index - 1] ?? date, date) === 1
        ? runLength + 1
        : 1;
    bestLength = Math.max(bestLength, runLength);
  });
  return bestLength;
}
