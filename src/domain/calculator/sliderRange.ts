import { roundUpToStep } from './numbers';

const MIN_LIMIT = 10;

/** Returns the range [−limit, limit] and the step of a slider. The range widens once `value` reaches its end. */
export function getSliderRange(value: number): { limit: number; step: number } {
  const limit = roundUpToStep(Math.max(MIN_LIMIT, Math.abs(value) + 0.1));
  return { limit, step: limit === MIN_LIMIT ? 0.5 : Math.max(1, limit / 100) };
}
