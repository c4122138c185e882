import type { RealFunction } from './numbers';

const BISECTION_ITERATION_COUNT = 52;
const GOLDEN_SECTION_ITERATION_COUNT = 52;
const GOLDEN_SECTION_RATIO = (Math.sqrt(5) - 1) / 2;

/** Values of a function at `start + index * step`. An undefined value is NaN, never ±Infinity. */
export interface Samples {
  start: number;
  step: number;
  values: number[];
}

export function evaluateOrNaN(evaluate: RealFunction, input: number): number {
  const value = evaluate(input);
  // Subtracting a value from itself gives 0 if it is finite and NaN otherwise, without a call.
  return value + (value - value);
}

/**
 * Samples `evaluate` over [`min`, `max`] in `intervalCount` steps, plus one step to cover both ends. The grid has an
 * irrational offset, so that it does not land on the poles and holes at round numbers.
 */
export function sampleFunction(
  evaluate: RealFunction,
  min: number,
  max: number,
  intervalCount: number,
): Samples {
  const step = (max - min) / intervalCount;
  const start = min - step * GOLDEN_SECTION_RATIO;
  const values: number[] = [];
  for (let index = 0; index <= intervalCount + 1; index++) {
    const value = evaluate(start + index * step);
    // evaluateOrNaN, inlined to save one call per sample.
    values[index] = value + (value - value);
  }
  return { start, step, values };
}

/** Returns the input nearest to `outside` that satisfies `isInside`, which holds at `inside` and not at `outside`. */
export function findBoundary(
  isInside: (input: number) => boolean,
  inside: number,
  outside: number,
  iterationCount: number = BISECTION_ITERATION_COUNT,
): number {
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const middle = (inside + outside) / 2;
    if (middle === inside || middle === outside) {
      break;
    }
    if (isInside(middle)) {
      inside = middle;
    } else {
      outside = middle;
    }
  }
  return inside;
}

/** Returns the last input at which `evaluate` is defined, going from `defined` to `notDefined`. */
export function findDomainEdge(
  evaluate: RealFunction,
  defined: number,
  notDefined: number,
): number {
  return findBoundary(
    input => Number.isFinite(evaluate(input)),
    defined,
    notDefined,
  );
}

/** Returns the input in [`low`, `high`] that minimizes `sign * evaluate`, by golden-section search. */
export function findMinimum(
  evaluate: RealFunction,
  sign: number,
  low: number,
  high: number,
): number {
  let left = high - (high - low) * GOLDEN_SECTION_RATIO;
  let right = low + (high - low) * GOLDEN_SECTION_RATIO;
  let leftValue = sign * evaluate(left);
  let rightValue = sign * evaluate(right);
  for (let count = 0; count < GOLDEN_SECTION_ITERATION_COUNT; count++) {
    if (leftValue < rightValue) {
      high = right;
      right = left;
      rightValue = leftValue;
      left = high - (high - low) * GOLDEN_SECTION_RATIO;
      leftValue = sign * evaluate(left);
    } else {
      low = left;
      left = right;
      leftValue = rightValue;
      right = low + (high - low) * GOLDEN_SECTION_RATIO;
      rightValue = sign * evaluate(right);
    }
  }
  return (low + high) / 2;
}
