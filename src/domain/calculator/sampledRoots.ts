import { snapToFraction, type RealFunction } from './numbers';
import {
  findBoundary,
  findDomainEdge,
  findMinimum,
  type Samples,
} from './numericSearch';

export interface Extremum {
  input: number;
  isMaximum: boolean;
}

/** The largest magnitude that counts as zero where a curve touches the axis. */
const TANGENCY_TOLERANCE = 1e-9;
/** The same at a domain edge, where a square root magnifies rounding error. */
const EDGE_TOLERANCE = 1e-6;
/** A sample is searched for nearby roots if its neighbors exceed it by this ratio. A root beside a pole rises little. */
const MIN_RELATIVE_RISE = 1e-6;
/** Differences between samples below this relative size are rounding error. */
const NOISE_TOLERANCE = 1e-13;

/** Returns `root`, snapped, or no root if it is a hole in the domain, as x = 2 is in (x − 2)²/(x − 2). */
function excludeHole(evaluate: RealFunction, root: number): number[] {
  const snappedRoot = snapToFraction(root);
  return Number.isFinite(evaluate(snappedRoot)) ? [snappedRoot] : [];
}

/** Returns the root between two inputs with values of opposite sign, or no root if the sign changes at a pole or jump. */
function findCrossing(evaluate: RealFunction, start: number, end: number) {
  const startValue = evaluate(start);
  const root = findBoundary(
    startValue > 0 ? x => evaluate(x) >= 0 : x => evaluate(x) <= 0,
    start,
    end,
  );
  const magnitudes = [Math.abs(startValue), Math.abs(evaluate(end))];
  const limit = Math.min(
    Math.max(...magnitudes) * 0.01,
    Math.min(...magnitudes) + TANGENCY_TOLERANCE,
  );
  return Math.abs(evaluate(root)) <= limit ? excludeHole(evaluate, root) : [];
}

function findRootsNearEdge(
  evaluate: RealFunction,
  defined: number,
  notDefined: number,
): number[] {
  const edge = findDomainEdge(evaluate, defined, notDefined);
  const edgeValue = evaluate(edge);
  const sampleValue = evaluate(defined);
  const limit = Math.min(EDGE_TOLERANCE, Math.abs(sampleValue) * 0.01);
  if (Math.abs(edgeValue) < limit) {
    // A fraction such as 0.3 can round to just outside a closed domain, so only an integer is tested as a hole.
    const root = snapToFraction(edge);
    return Number.isInteger(root) ? excludeHole(evaluate, root) : [root];
  }
  return edgeValue * sampleValue < 0
    ? findCrossing(evaluate, defined, edge)
    : [];
}

/** Minimizes `sign * evaluate` within `step` of `center`, preferring a simple fraction that is no worse. */
function refineMinimum(
  evaluate: RealFunction,
  sign: number,
  center: number,
  step: number,
): number {
  const input = findMinimum(evaluate, sign, center - step, center + step);
  const candidate = snapToFraction(input, 1e-6 * Math.max(1, Math.abs(input)));
  const value = evaluate(input);
  const excess = sign * (evaluate(candidate) - value);
  // A NaN excess selects the candidate, so that callers see the hole.
  return excess > 1e-14 * (1 + Math.abs(value)) ? input : candidate;
}

/** Returns the double root or the two close roots near `center`, a sample nearer to zero than its neighbors. */
function findRootsNearMinimum(
  evaluate: RealFunction,
  center: number,
  step: number,
): number[] {
  const low = center - step;
  const high = center + step;
  const sign = Math.sign(evaluate(low));
  const input = refineMinimum(evaluate, sign, center, step);
  const value = sign * evaluate(input);
  const neighborValue = Math.max(sign * evaluate(low), sign * evaluate(high));
  if (Math.abs(value) <= Math.min(TANGENCY_TOLERANCE, neighborValue * 0.01)) {
    return [input];
  }
  return value < 0
    ? [
        ...findCrossing(evaluate, low, input),
        ...findCrossing(evaluate, high, input),
      ]
    : [];
}

/** Returns the isolated roots of `evaluate` in the range of `samples`, in ascending order. */
export function findSampledRoots(
  evaluate: RealFunction,
  { start, step, values }: Samples,
): number[] {
  const roots: number[] = [];
  let previous = NaN;
  let current = values[0] ?? NaN;
  for (let index = 1; index < values.length; index++) {
    const next = values[index] ?? NaN;
    const input = start + (index - 1) * step;
    const product = current * next;
    if (product > 0) {
      const previousRatio = previous / current;
      const nextRatio = next / current;
      if (
        previousRatio > 1 &&
        nextRatio >= 1 &&
        previousRatio + nextRatio > 2 + MIN_RELATIVE_RISE
      ) {
        roots.push(...findRootsNearMinimum(evaluate, input, step));
      }
    } else if (product < 0) {
      roots.push(...findCrossing(evaluate, input, input + step));
    } else if (current === 0) {
      if (previous * next < 0 || previous * next > 0) {
        roots.push(snapToFraction(input));
      }
    } else if (Number.isNaN(current) !== Number.isNaN(next)) {
      roots.push(
        ...(Number.isNaN(next)
          ? findRootsNearEdge(evaluate, input, input + step)
          : findRootsNearEdge(evaluate, input + step, input)),
      );
    }
    previous = current;
    current = next;
  }
  return roots;
}

/** Returns the indices of the samples at which `values` changes direction. */
export function findTurningIndices(values: readonly number[]): number[] {
  const indices: number[] = [];
  let previous = NaN;
  let current = NaN;
  for (let index = 0; index < values.length; index++) {
    const next = values[index] ?? NaN;
    if (
      current > previous
        ? current >= next
        : current < previous && current <= next
    ) {
      indices.push(index - 1);
    }
    previous = current;
    current = next;
  }
  return indices;
}

/** Refines `turningIndices` to local extrema, omitting poles, jumps, plateaus and rounding error. */
export function findSampledExtrema(
  evaluate: RealFunction,
  { start, step }: Samples,
  turningIndices: readonly number[],
): Extremum[] {
  return turningIndices.flatMap(index => {
    const center = start + index * step;
    const isMaximum = evaluate(center) > evaluate(center - step);
    const sign = isMaximum ? -1 : 1;
    const input = refineMinimum(evaluate, sign, center, step);
    const value = evaluate(input);
    const getRises = (distance: number) => [
      sign * (evaluate(input - distance) - value),
      sign * (evaluate(input + distance) - value),
    ];
    const sampleRise = Math.min(...getRises(step));
    const isStrict = sampleRise > NOISE_TOLERANCE * (1 + Math.abs(value));
    const isContinuous = getRises(step * 1e-6).every(
      rise => Math.abs(rise) < sampleRise * 0.05,
    );
    return isStrict && isContinuous ? [{ input, isMaximum }] : [];
  });
}
