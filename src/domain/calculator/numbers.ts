export type RealFunction = (input: number) => number;

export interface Fraction {
  numerator: number;
  denominator: number;
}

const CANCELLATION_TOLERANCE = 4e-15;

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return value < min ? min : value > max ? max : value;
}

/** Returns `left + right`, or 0 when the sum is only rounding error, as in 0.1 + 0.2 − 0.3. */
export function addWithCancellation(left: number, right: number): number {
  const sum = left + right;
  const relativeSum = sum / left;
  return relativeSum < CANCELLATION_TOLERANCE &&
    relativeSum > -CANCELLATION_TOLERANCE
    ? 0
    : sum;
}

/** Returns the first continued-fraction convergent within `tolerance` of `value`, or null past `maxDenominator`. */
export function findFraction(
  value: number,
  maxDenominator: number,
  tolerance: number,
): Fraction | null {
  let numerator = Math.floor(value);
  let denominator = 1;
  let previousNumerator = 1;
  let previousDenominator = 0;
  let remainder = value - numerator;
  while (denominator <= maxDenominator) {
    if (Math.abs(value - numerator / denominator) <= tolerance) {
      return { numerator, denominator };
    }
    const term = Math.floor(1 / remainder);
    const nextNumerator = term * numerator + previousNumerator;
    const nextDenominator = term * denominator + previousDenominator;
    remainder = 1 / remainder - term;
    previousNumerator = numerator;
    previousDenominator = denominator;
    numerator = nextNumerator;
    denominator = nextDenominator;
  }
  return null;
}

/** Returns the simple fraction within `tolerance` of `value`, or `value` when there is none. Never returns −0. */
export function snapToFraction(
  value: number,
  tolerance: number = 1e-11 * Math.max(1, Math.abs(value)),
): number {
  const fraction = findFraction(value, 1000, tolerance);
  return (fraction ? fraction.numerator / fraction.denominator : value) + 0;
}

/** Returns the smallest of 1, 2 or 5 times a power of ten that is at least `minimum`. */
export function roundUpToStep(minimum: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minimum));
  const factor = [1, 2, 5].find(value => value * magnitude >= minimum) ?? 10;
  return factor * magnitude;
}

/** Returns the multiple of `step` nearest to `value`, without binary rounding error in its decimal digits. */
export function roundToMultiple(value: number, step: number): number {
  return Number((Math.round(value / step) * step).toPrecision(15)) + 0;
}
