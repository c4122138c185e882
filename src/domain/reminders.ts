import {
  addDays,
  getZonedTimeMs,
  listDates,
  MINUTE_MS,
  type LocalDate,
  type LocalInstant,
} from './calendar';
import type { Settings } from './settings';

export interface Reminder {
  id: string;
  timeMs: number;
  title: string;
  body: string;
}

export interface ReminderInput {
  now: LocalInstant;
  timeZone: string;
  settings: Settings;
  isGoalMetToday: boolean;
  breakDeadlineMs: number | null;
  /** The time at which access ends unless the store renews it. Infinity for lifetime. */
  lockTimeMs: number;
}

/** Repeating triggers drift across daylight saving, so each day gets its own reminder. */
const GOAL_REMINDER_DAY_COUNT = 14;

const TEST_REMINDERS = [
  {
    daysBefore: 7,
    title: 'One week to go',
    body: 'A full practice test now leaves time to fix what it finds.',
  },
  {
    daysBefore: 1,
    title: 'Your test is tomorrow',
    body: 'Keep today light: a short review, then a good night’s sleep.',
  },
];

/** Returns every notification that should be pending. */
export function planReminders({
  now,
  timeZone,
  settings,
  isGoalMetToday,
  breakDeadlineMs,
  lockTimeMs,
}: ReminderInput): Reminder[] {
  const getReminderTimeMs = (date: LocalDate) =>
    getZonedTimeMs(date, settings.reminderMinuteOfDay, timeZone);
  const reminders: Reminder[] = [];
  if (settings.isGoalReminderOn) {
    for (const date of listDates(now.date, GOAL_REMINDER_DAY_COUNT).slice(
      isGoalMetToday ? 1 : 0,
    )) {
      reminders.push({
        id: `goal-${date}`,
        timeMs: getReminderTimeMs(date),
        title: 'Time for today’s practice',
        body: `Your goal is ${settings.dailyGoal} questions. A Quick 10 is a good start.`,
      });
    }
  }
  if (settings.isTestReminderOn && settings.testDate !== null) {
    for (const { daysBefore, title, body } of TEST_REMINDERS) {
      reminders.push({
        id: `test-${daysBefore}`,
        timeMs: getReminderTimeMs(addDays(settings.testDate, -daysBefore)),
        title,
        body,
      });
    }
  }
  if (breakDeadlineMs !== null) {
    reminders.push({
      id: 'break',
      timeMs: breakDeadlineMs - MINUTE_MS,
      title: 'Your break ends in a minute',
      body: 'Math Module 1 starts on its own, so head back now.',
    });
  }
  return reminders.filter(
    ({ timeMs }) => timeMs > now.timeMs && timeMs < lockTimeMs,
  );
}
