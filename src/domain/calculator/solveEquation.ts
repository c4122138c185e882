import type { RealFunction } from './numbers';
import { sampleFunction } from './numericSearch';
import { findPolynomialRoots } from './polynomialRoots';
import { findSampledRoots } from './sampledRoots';

export interface SolutionSet {
  /** Ascending. */
  values: number[];
  /**
   * - `exact`: `values` holds every real solution.
   * - `searched`: `values` holds what a numeric search found.
   * - `truncated`: `values` holds the solutions nearest to zero, and there are more.
   * - `interval`: a whole interval solves the equation.
   * - `identity`: every real number solves it.
   */
  coverage: 'exact' | 'searched' | 'truncated' | 'interval' | 'identity';
}

const SEARCH_RADII = [10, 100, 1e3, 1e4, 1e5, 1e6];
/** Further out, a run of zeros is usually underflow, as in 2^x = 0. */
const MAX_INTERVAL_RADIUS = 100;
const SEARCH_INTERVAL_COUNT = 1000;
const MAX_SOLUTION_COUNT = 6;

/** Tells whether `values` is zero wherever it is defined, or has a run of zeros that begins or ends abruptly. */
function hasZeroInterval(values: readonly number[]): boolean {
  const isAbrupt = (value = 0) => Math.abs(value) > 1e-9;
  const isZeroWhereDefined =
    values.filter(value => value === 0).length > 1 &&
    !values.some(value => Math.abs(value) > 1e-12);
  return (
    isZeroWhereDefined ||
    values.some(
      (value, index) =>
        value === 0 &&
        values[index + 1] === 0 &&
        (isAbrupt(values[index - 1]) || isAbrupt(values[index + 2])),
    )
  );
}

function sortAscending(values: number[]): number[] {
  return values.sort((left, right) => left - right);
}

/** Solves `evaluate(x) = 0`. `coefficients` is the same function as a polynomial, or null. */
export function solveEquation(
  evaluate: RealFunction,
  coefficients: readonly number[] | null,
): SolutionSet {
  if (coefficients) {
    const isIdentity = coefficients.every(value => value === 0);
    return {
      values: findPolynomialRoots(coefficients),
      coverage: isIdentity ? 'identity' : 'exact',
    };
  }
  const roots: number[] = [];
  for (const radius of SEARCH_RADII) {
    const samples = sampleFunction(
      evaluate,
      -radius,
      radius,
      SEARCH_INTERVAL_COUNT,
    );
    if (radius <= MAX_INTERVAL_RADIUS && hasZeroInterval(samples.values)) {
      return { values: [], coverage: 'interval' };
    }
    const innerRadius = radius === SEARCH_RADII[0] ? -1 : radius / 10.5;
    const newRoots = findSampledRoots(evaluate, samples).filter(
      root =>
        Math.abs(root) > innerRadius &&
        roots.every(known => Math.abs(known - root) > radius * 1e-7),
    );
    roots.push(...newRoots);
    if (roots.length > MAX_SOLUTION_COUNT) {
      roots.sort((left, right) => Math.abs(left) - Math.abs(right));
      return {
        values: sortAscending(roots.slice(0, MAX_SOLUTION_COUNT)),
        coverage: 'truncated',
      };
    }
  }
  return { values: sortAscending(roots), coverage: 'searched' };
}
