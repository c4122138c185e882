// Coefficient arrays have the constant term first.
import { addWithCancellation, snapToFraction } from './numbers';
import { findBoundary } from './numericSearch';

const RELATIVE_ROUNDING_ERROR = 4e-15;
/** Enough to bisect from the Cauchy bound of any practical polynomial down to adjacent doubles. */
const ROOT_ITERATION_COUNT = 200;

function evaluatePolynomial(coefficients: readonly number[], x: number) {
  let value = 0;
  for (let degree = coefficients.length - 1; degree >= 0; degree--) {
    value = value * x + (coefficients[degree] ?? 0);
  }
  return value;
}

/** Returns the sign of the polynomial at `x`, or 0 when the value is within rounding error. */
export function getPolynomialSign(
  coefficients: readonly number[],
  x: number,
): number {
  const value = evaluatePolynomial(coefficients, x);
  const magnitude = evaluatePolynomial(coefficients.map(Math.abs), Math.abs(x));
  return Math.abs(value) < magnitude * RELATIVE_ROUNDING_ERROR
    ? 0
    : Math.sign(value);
}

export function differentiatePolynomial(
  coefficients: readonly number[],
): number[] {
  return coefficients.slice(1).map((value, index) => value * (index + 1));
}

export function subtractPolynomials(
  left: readonly number[],
  right: readonly number[],
): number[] {
  return (left.length > right.length ? left : right).map((_, degree) =>
    addWithCancellation(left[degree] ?? 0, -(right[degree] ?? 0)),
  );
}

/** Prefers a nearby simple fraction that is also a root within rounding error. */
function snapRoot(coefficients: readonly number[], root: number): number {
  const candidate = snapToFraction(root, 1e-8 * Math.abs(root));
  return getPolynomialSign(coefficients, candidate) === 0 ? candidate : root;
}

/**
 * Returns every distinct real root in ascending order; a constant has none. The polynomial is monotonic between the
 * roots of its derivative, and a multiple root is one of those.
 */
export function findPolynomialRoots(coefficients: readonly number[]): number[] {
  const degree = coefficients.length - 1;
  const [constantTerm = 0] = coefficients;
  const leading = coefficients[degree] ?? 0;
  if (degree < 1) {
    return [];
  }
  if (leading === 0) {
    return findPolynomialRoots(coefficients.slice(0, -1));
  }
  if (degree === 1) {
    return [snapRoot(coefficients, -constantTerm / leading)];
  }
  const bound =
    2 + 2 * Math.max(...coefficients.map(value => Math.abs(value / leading)));
  const criticalPoints = findPolynomialRoots(
    differentiatePolynomial(coefficients),
  );
  const roots: number[] = [];
  let low = -bound;
  let lowSign = getPolynomialSign(coefficients, low);
  for (const high of [...criticalPoints, bound]) {
    const highSign = getPolynomialSign(coefficients, high);
    if (highSign === 0) {
      roots.push(high);
    } else if (lowSign * highSign < 0) {
      const root =
        constantTerm === 0 && low < 0 && high > 0
          ? 0
          : findBoundary(
              x => highSign * evaluatePolynomial(coefficients, x) >= 0,
              high,
              low,
              ROOT_ITERATION_COUNT,
            );
      roots.push(snapRoot(coefficients, root));
    }
    low = high;
    lowSign = highSign;
  }
  return roots;
}
