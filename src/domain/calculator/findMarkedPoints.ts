import { addWithCancellation, snapToFraction } from './numbers';
import { evaluateOrNaN } from './numericSearch';
import {
  differentiatePolynomial,
  findPolynomialRoots,
  getPolynomialSign,
  subtractPolynomials,
} from './polynomialRoots';
import { createPoint, type SampledCurve } from './sampleCurves';
import {
  findSampledExtrema,
  findSampledRoots,
  findTurningIndices,
  type Extremum,
} from './sampledRoots';
import type { Point } from './viewport';

/** `edge` is a leftmost or rightmost point. `plotted` is a row that is a point. */
export type PointRole =
  | 'plotted'
  | 'intersection'
  | 'minimum'
  | 'maximum'
  | 'edge'
  | 'xIntercept'
  | 'yIntercept';

export interface MarkedPoint extends Point {
  roles: PointRole[];
  rowIndices: number[];
}

/** A curve that turns more often than this in view is too dense to mark. */
const MAX_TURN_COUNT = 24;
const MAX_POINT_COUNT = 150;
const MERGE_TOLERANCE = 1e-7;

function findPolynomialExtrema(coefficients: readonly number[]): Extremum[] {
  const derivative = differentiatePolynomial(coefficients);
  const criticalPoints = findPolynomialRoots(derivative);
  return criticalPoints.flatMap((input, index) => {
    const distance = 2 + Math.abs(input);
    const before = criticalPoints[index - 1] ?? input - distance;
    const after = criticalPoints[index + 1] ?? input + distance;
    const signBefore = getPolynomialSign(derivative, (before + input) / 2);
    const signAfter = getPolynomialSign(derivative, (input + after) / 2);
    return signBefore * signAfter < 0
      ? [{ input, isMaximum: signBefore > 0 }]
      : [];
  });
}

/** Returns the point of `curve` at `input`. At a domain edge, rounding can leave `input` just outside the domain. */
function getCurvePoint({ inputAxis, evaluate }: SampledCurve, input: number) {
  const epsilon = 1e-14 * Math.abs(input);
  const output = [input, input - epsilon, input + epsilon]
    .map(evaluate)
    .find(Number.isFinite);
  return createPoint(inputAxis, input, output ?? NaN);
}

function findParallelIntersections(first: SampledCurve, second: SampledCurve) {
  if (first.coefficients && second.coefficients) {
    return findPolynomialRoots(
      subtractPolynomials(first.coefficients, second.coefficients),
    );
  }
  const { evaluate: evaluateFirst, samples } = first;
  const { evaluate: evaluateSecond } = second;
  const firstValues = samples.values;
  const secondValues = second.samples.values;
  const values: number[] = [];
  for (let index = 0; index < firstValues.length; index++) {
    values[index] = (firstValues[index] ?? NaN) - (secondValues[index] ?? NaN);
  }
  return findSampledRoots(
    input => evaluateFirst(input) - evaluateSecond(input),
    { ...samples, values },
  ).filter(input => !isCoincidentNear(first, second, input));
}

/** Tells whether two curves overlap on both sides of `input`, where their difference is only rounding error. */
function isCoincidentNear(
  first: SampledCurve,
  second: SampledCurve,
  input: number,
): boolean {
  const { step } = first.samples;
  return [input - step, input + step].every(neighbor => {
    const value = first.evaluate(neighbor);
    const difference = value - second.evaluate(neighbor);
    return Math.abs(difference) <= 1e-14 * (1 + Math.abs(value));
  });
}

/** `first` and `second` have different input axes, so an intersection is a fixed point of their composition. */
function findPerpendicularIntersections(
  first: SampledCurve,
  second: SampledCurve,
): number[] {
  if (second.coefficients?.length === 1) {
    return second.coefficients.filter(input =>
      Number.isFinite(first.evaluate(input)),
    );
  }
  const { start, step, values } = first.samples;
  const evaluateResidual = (input: number) =>
    addWithCancellation(second.evaluate(first.evaluate(input)), -input);
  return findSampledRoots(evaluateResidual, {
    start,
    step,
    values: values.map((_, index) =>
      evaluateOrNaN(evaluateResidual, start + index * step),
    ),
  });
}

function findIntersections(first: SampledCurve, second: SampledCurve): Point[] {
  const isParallel = first.inputAxis === second.inputAxis;
  // The output is read from a polynomial where there is one, since it is the better conditioned.
  const shouldSwap = isParallel
    ? second.coefficients !== null
    : first.coefficients?.length === 1;
  const [base, other] = shouldSwap ? [second, first] : [first, second];
  const inputs = isParallel
    ? findParallelIntersections(base, other)
    : findPerpendicularIntersections(base, other);
  return inputs.map(input => getCurvePoint(base, input));
}

function createMark(
  { x, y }: Point,
  role: PointRole,
  rowIndices: number[],
): MarkedPoint {
  return {
    x: snapToFraction(x),
    y: snapToFraction(y),
    roles: [role],
    rowIndices,
  };
}

function findCurveMarks(curve: SampledCurve, turningIndices: number[]) {
  const { inputAxis, evaluate, coefficients, samples, rowIndex } = curve;
  const isFunctionOfX = inputAxis === 'x';
  const extrema = coefficients
    ? findPolynomialExtrema(coefficients)
    : findSampledExtrema(evaluate, samples, turningIndices);
  const roots = coefficients
    ? findPolynomialRoots(coefficients)
    : findSampledRoots(evaluate, samples);
  return [
    ...extrema.map(({ input, isMaximum }) =>
      createMark(
        getCurvePoint(curve, input),
        !isFunctionOfX ? 'edge' : isMaximum ? 'maximum' : 'minimum',
        [rowIndex],
      ),
    ),
    ...roots.map(root =>
      createMark(
        createPoint(inputAxis, root, 0),
        isFunctionOfX ? 'xIntercept' : 'yIntercept',
        [rowIndex],
      ),
    ),
    createMark(
      createPoint(inputAxis, 0, evaluate(0)),
      isFunctionOfX ? 'yIntercept' : 'xIntercept',
      [rowIndex],
    ),
  ];
}

function isNearlyEqual(left: number, right: number): boolean {
  return Math.abs(left - right) <= MERGE_TOLERANCE * (1 + Math.abs(left));
}

/** Tells whether two curves of different rows have the same samples, and so no isolated intersection. */
function isSameCurve(first: SampledCurve, second: SampledCurve): boolean {
  return (
    first.rowIndex !== second.rowIndex &&
    first.inputAxis === second.inputAxis &&
    first.samples.values.every((value, index) => {
      const other = second.samples.values[index] ?? NaN;
      return (
        Object.is(value, other) ||
        Math.abs(value - other) <= 1e-12 * (1 + Math.abs(value))
      );
    })
  );
}

/** Combines the marks at one position and sorts them from left to right. */
function mergeMarks(marks: MarkedPoint[]): MarkedPoint[] {
  const sortedMarks = marks
    .filter(({ x, y }) => Number.isFinite(x) && Number.isFinite(y))
    .sort((left, right) =>
      isNearlyEqual(left.x, right.x) ? left.y - right.y : left.x - right.x,
    );
  const mergedMarks: MarkedPoint[] = [];
  for (const mark of sortedMarks) {
    const last = mergedMarks[mergedMarks.length - 1];
    if (
      last &&
      isNearlyEqual(last.x, mark.x) &&
      isNearlyEqual(last.y, mark.y)
    ) {
      last.roles = [...new Set([...last.roles, ...mark.roles])];
      last.rowIndices = [...new Set([...last.rowIndices, ...mark.rowIndices])];
    } else {
      mergedMarks.push({ ...mark });
    }
  }
  return mergedMarks;
}

/**
 * Returns the intercepts, extrema and intersections of `curves`, merged with `plottedPoints`. Those of polynomials
 * are found anywhere; those of other curves within the sampled range.
 */
export function findMarkedPoints(
  curves: readonly SampledCurve[],
  plottedPoints: readonly MarkedPoint[] = [],
): MarkedPoint[] {
  const marks = [...plottedPoints];
  const markedCurves: SampledCurve[] = [];
  for (const curve of curves) {
    const turningIndices = curve.coefficients
      ? []
      : findTurningIndices(curve.samples.values);
    if (
      turningIndices.length > MAX_TURN_COUNT ||
      marks.length > MAX_POINT_COUNT ||
      markedCurves.some(other => isSameCurve(other, curve))
    ) {
      continue;
    }
    marks.push(...findCurveMarks(curve, turningIndices));
    for (const other of markedCurves) {
      // The two branches of a conic meet at its leftmost and rightmost points.
      const isSameRow = other.rowIndex === curve.rowIndex;
      const rowIndices = [...new Set([other.rowIndex, curve.rowIndex])];
      marks.push(
        ...findIntersections(other, curve).map(point =>
          createMark(point, isSameRow ? 'edge' : 'intersection', rowIndices),
        ),
      );
    }
    markedCurves.push(curve);
  }
  return mergeMarks(marks);
}
