import { z } from 'zod';
import { MAX_TOTAL_SCORE, MIN_TOTAL_SCORE } from './scoring';

export const DAILY_GOAL_RANGE = { min: 5, max: 100, step: 1 };
export const TARGET_SCORE_RANGE = {
  min: MIN_TOTAL_SCORE,
  max: MAX_TOTAL_SCORE,
  step: 10,
};
export const TIME_MULTIPLIERS = [1, 1.5, 2] as const;
export const READING_SCALES = [0.9, 1, 1.15, 1.3] as const;

export const settingsSchema = z.object({
  onboarded: z.boolean(),
  testDate: z.iso.date().nullable(),
  dailyGoal: z.int().min(DAILY_GOAL_RANGE.min).max(DAILY_GOAL_RANGE.max),
  targetScore: z.int().min(TARGET_SCORE_RANGE.min).max(TARGET_SCORE_RANGE.max),
  theme: z.enum(['system', 'light', 'dark']),
  timeMultiplier: z.literal(TIME_MULTIPLIERS),
  readingScale: z.literal(READING_SCALES),
  isGoalReminderOn: z.boolean(),
  isTestReminderOn: z.boolean(),
  reminderMinuteOfDay: z
    .int()
    .min(0)
    .max(24 * 60 - 1),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  testDate: null,
  dailyGoal: 20,
  targetScore: 1200,
  theme: 'system',
  timeMultiplier: 1,
  readingScale: 1,
  isGoalReminderOn: false,
  isTestReminderOn: false,
  reminderMinuteOfDay: 18 * 60,
};
