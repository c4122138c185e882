import { z } from 'zod';

export const timerSchema = z.object({
  /** The time that remained at `checkpointMs`. */
  remainingMs: z.number().min(0),
  /** Null while the timer is paused. */
  checkpointMs: z.number().nullable(),
});

export type Timer = z.infer<typeof timerSchema>;

/** A clock that moved backward counts as no elapsed time, so the result never exceeds `timer.remainingMs`. */
export function getRemainingMs(timer: Timer, nowMs: number): number {
  const elapsedMs = Math.max(0, nowMs - (timer.checkpointMs ?? nowMs));
  return Math.max(0, timer.remainingMs - elapsedMs);
}

/** Returns a running timer with a checkpoint at `nowMs`. A paused timer resumes. */
export function checkpointTimer(timer: Timer, nowMs: number): Timer {
  return { remainingMs: getRemainingMs(timer, nowMs), checkpointMs: nowMs };
}

export function pauseTimer(timer: Timer, nowMs: number): Timer {
  return { remainingMs: getRemainingMs(timer, nowMs), checkpointMs: null };
}

export function getDeadlineMs(timer: Timer, nowMs: number): number {
  return Math.min(timer.checkpointMs ?? nowMs, nowMs) + timer.remainingMs;
}
