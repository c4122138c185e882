import type { AngleUnit } from './calculatorState';
import {
  addWithCancellation,
  findFraction,
  type RealFunction,
} from './numbers';

/** The square of the relative rounding error of an angle. Comparing squares avoids Math.abs calls. */
const SQUARED_ANGLE_ERROR = 1e-31;
const MAX_EXPONENT_DENOMINATOR = 999;

// computeSine, computeCosine and computeTangent are exact at multiples of π/2, where Math.sin(Math.PI) is 1.2e-16.
function computeSine(angle: number): number {
  const value = Math.sin(angle);
  return value * value < angle * angle * SQUARED_ANGLE_ERROR ? 0 : value;
}

function computeCosine(angle: number): number {
  const value = Math.cos(angle);
  return value * value < angle * angle * SQUARED_ANGLE_ERROR ? 0 : value;
}

function computeTangent(angle: number): number {
  return computeSine(angle) / computeCosine(angle);
}

/** Returns base ↦ base^exponent. A negative base has a real power when `exponent` is a fraction with an odd denominator. */
export function createPowerFunction(exponent: number): RealFunction {
  const fraction = findFraction(exponent, MAX_EXPONENT_DENOMINATOR, 1e-13);
  if (fraction?.denominator === 3) {
    const { numerator } = fraction;
    return base => Math.cbrt(base) ** numerator;
  }
  if (!fraction || fraction.denominator % 2 === 0) {
    return base => base ** exponent;
  }
  const sign = fraction.numerator % 2 === 0 ? 1 : -1;
  return base => (base < 0 ? sign * (-base) ** exponent : base ** exponent);
}

function computePower(base: number, exponent: number): number {
  return base < 0 ? createPowerFunction(exponent)(base) : base ** exponent;
}

function computeMean(values: number[]): number {
  return values.reduce(addWithCancellation) / values.length;
}

function computeMedian(values: number[]): number {
  if (values.some(Number.isNaN)) {
    return NaN;
  }
  const sortedValues = [...values].sort((left, right) => left - right);
  const middle = (values.length - 1) / 2;
  return computeMean(
    sortedValues.slice(Math.floor(middle), Math.ceil(middle) + 1),
  );
}

export const BINARY_OPERATIONS = {
  '+': addWithCancellation,
  '-': (left: number, right: number) => addWithCancellation(left, -right),
  '*': (left: number, right: number) => left * right,
  '/': (left: number, right: number) => (right === 0 ? NaN : left / right),
  '^': computePower,
};

export type BinaryOperator = keyof typeof BINARY_OPERATIONS;

/** `angleRole` tells which side of the function is an angle in radians. */
export const UNARY_FUNCTIONS: Record<
  string,
  { evaluate: RealFunction; angleRole?: 'input' | 'output' }
> = {
  sqrt: { evaluate: Math.sqrt },
  cbrt: { evaluate: Math.cbrt },
  abs: { evaluate: Math.abs },
  exp: { evaluate: Math.exp },
  ln: { evaluate: Math.log },
  log: { evaluate: Math.log10 },
  sin: { evaluate: computeSine, angleRole: 'input' },
  cos: { evaluate: computeCosine, angleRole: 'input' },
  tan: { evaluate: computeTangent, angleRole: 'input' },
  csc: { evaluate: angle => 1 / computeSine(angle), angleRole: 'input' },
  sec: { evaluate: angle => 1 / computeCosine(angle), angleRole: 'input' },
  cot: { evaluate: angle => 1 / computeTangent(angle), angleRole: 'input' },
  arcsin: { evaluate: Math.asin, angleRole: 'output' },
  arccos: { evaluate: Math.acos, angleRole: 'output' },
  arctan: { evaluate: Math.atan, angleRole: 'output' },
};

export const LIST_FUNCTIONS: Record<string, (values: number[]) => number> = {
  mean: computeMean,
  median: computeMedian,
};

export const RADIANS_PER_UNIT: Record<AngleUnit, number> = {
  radians: 1,
  degrees: Math.PI / 180,
};
