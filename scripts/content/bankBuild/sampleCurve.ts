import { compile } from 'mathjs/number';
import type {
  FigureAxis,
  FigureCurve,
  FigurePoint,
} from '../../../src/domain/bank/figureSchema';
import { clampValue } from '../../../src/domain/figures/coordinates';

type CurveFunction = (x: number) => number;

const INTERVAL_COUNT = 400;
const BISECTION_COUNT = 30;
/** Distances as fractions of an axis length. */
const MAX_DEVIATION = 0.0008;
const MIN_JUMP = 0.01;
const SHADED_MARGIN = 0.05;
const SIGNIFICANT_DIGITS = 4;

function getLength(axis: FigureAxis): number {
  return axis.max - axis.min;
}

function clampToAxis(value: number, axis: FigureAxis): number {
  return clampValue(value, axis.min, axis.max);
}

function roundForAxis(value: number, axis: FigureAxis): number {
  const decimalPlaces =
    SIGNIFICANT_DIGITS - Math.ceil(Math.log10(getLength(axis)));
  return Number(value.toFixed(Math.max(0, decimalPlaces))) + 0;
}

/** Returns the x nearest to `outsideX` at which `evaluate` is still defined. */
function findDomainEdge(
  evaluate: CurveFunction,
  insideX: number,
  outsideX: number,
): number {
  let [inside, outside] = [insideX, outsideX];
  for (let step = 0; step < BISECTION_COUNT; step++) {
    const middle = (inside + outside) / 2;
    [inside, outside] = Number.isNaN(evaluate(middle))
      ? [inside, middle]
      : [middle, outside];
  }
  return inside;
}

/** Returns the two sides of a discontinuity between `startX` and `endX`, or undefined if there is none. */
function findJump(
  evaluate: CurveFunction,
  startX: number,
  endX: number,
  minJump: number,
): [number, number] | undefined {
  const getRise = (fromX: number, toX: number) =>
    Math.abs(evaluate(toX) - evaluate(fromX));
  let [left, right] = [startX, endX];
  for (let step = 0; step < BISECTION_COUNT; step++) {
    if (getRise(left, right) < minJump) {
      return undefined;
    }
    const middle = (left + right) / 2;
    if (Number.isNaN(evaluate(middle))) {
      return [
        findDomainEdge(evaluate, left, middle),
        findDomainEdge(evaluate, right, middle),
      ];
    }
    [left, right] =
      getRise(left, middle) > getRise(middle, right)
        ? [left, middle]
        : [middle, right];
  }
  return [left, right];
}

/** Returns the x values of each continuous part of `evaluate`, which is NaN where it is not drawn. */
function sampleContinuousParts(
  evaluate: CurveFunction,
  fromX: number,
  toX: number,
  minJump: number,
): number[][] {
  const parts: number[][] = Number.isNaN(evaluate(fromX)) ? [] : [[fromX]];
  let previousX = fromX;
  for (let index = 1; index <= INTERVAL_COUNT; index++) {
    const x = fromX + ((toX - fromX) * index) / INTERVAL_COUNT;
    const wasDefined = !Number.isNaN(evaluate(previousX));
    const isDefined = !Number.isNaN(evaluate(x));
    if (wasDefined && isDefined) {
      const jump = findJump(evaluate, previousX, x, minJump);
      parts.at(-1)?.push(jump ? jump[0] : x);
      if (jump) {
        parts.push([jump[1], x]);
      }
    } else if (wasDefined) {
      parts.at(-1)?.push(findDomainEdge(evaluate, previousX, x));
    } else if (isDefined) {
      parts.push([findDomainEdge(evaluate, x, previousX), x]);
    }
    previousX = x;
  }
  return parts;
}

/** Ramer–Douglas–Peucker simplification, with distances measured in axis lengths. */
function simplifyPolyline(
  points: FigurePoint[],
  xAxis: FigureAxis,
  yAxis: FigureAxis,
): FigurePoint[] {
  const [first] = points;
  const last = points.at(-1);
  if (first === undefined || last === undefined || points.length <= 2) {
    return points;
  }
  const getOffset = ([x, y]: FigurePoint): FigurePoint => [
    (x - first[0]) / getLength(xAxis),
    (y - first[1]) / getLength(yAxis),
  ];
  const [chordX, chordY] = getOffset(last);
  const deviations = points
    .map(getOffset)
    .map(
      ([x, y]) =>
        Math.abs(x * chordY - y * chordX) / Math.hypot(chordX, chordY),
    );
  const maxDeviation = Math.max(...deviations);
  if (!(maxDeviation > MAX_DEVIATION)) {
    return [first, last];
  }
  const splitIndex = deviations.indexOf(maxDeviation);
  return [
    ...simplifyPolyline(points.slice(0, splitIndex + 1), xAxis, yAxis),
    ...simplifyPolyline(points.slice(splitIndex), xAxis, yAxis).slice(1),
  ];
}

/**
 * Returns the parts of `curve` that lie within the axes. A shaded curve continues
 * just outside the top or bottom edge where it leaves `yAxis`, so that its region can be filled.
 */
export function sampleCurve(
  curve: FigureCurve,
  xAxis: FigureAxis,
  yAxis: FigureAxis,
): FigurePoint[][] {
  const expression = compile(curve.y);
  const margin = curve.shade ? SHADED_MARGIN * getLength(yAxis) : 0;
  const evaluate: CurveFunction = x => {
    const y = Number(expression.evaluate({ x }));
    const clampedY = clampValue(y, yAxis.min - margin, yAxis.max + margin);
    return curve.shade || y === clampedY ? clampedY : NaN;
  };
  const fromX = clampToAxis(curve.from ?? xAxis.min, xAxis);
  const toX = clampToAxis(curve.to ?? xAxis.max, xAxis);
  return sampleContinuousParts(
    evaluate,
    fromX,
    toX,
    MIN_JUMP * getLength(yAxis),
  )
    .map(xValues =>
      simplifyPolyline(
        xValues.map(x => [x, evaluate(x)]),
        xAxis,
        yAxis,
      ).map(([x, y]): FigurePoint => [
        roundForAxis(x, xAxis),
        roundForAxis(y, yAxis),
      ]),
    )
    .filter(polyline => new Set(polyline.map(String)).size > 1);
}
