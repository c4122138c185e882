import type { Clock } from '../src/services/types';

export interface FakeClock extends Clock {
  /** A negative `durationMs` sets the clock back. */
  advanceTime(durationMs: number): void;
  setTimeZone(timeZone: string): void;
}

/** A clock that is offset from `getBaseTimeMs`. A constant base gives a clock that moves only on request. */
export function createFakeClock(
  getBaseTimeMs: () => number,
  initialTimeZone: string,
): FakeClock {
  let offsetMs = 0;
  let timeZone = initialTimeZone;
  return {
    getTimeMs: () => getBaseTimeMs() + offsetMs,
    getTimeZone: () => timeZone,
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
    },
  };
}
