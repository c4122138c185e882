import type { Axis, Curve, OneVariableRelation } from './compileRelation';
import type { CompiledExpression } from './compileRows';
import { sampleFunction, type Samples } from './numericSearch';
import { isAxisLetter } from './parseStatement';
import { findSampledRoots } from './sampledRoots';
import type { Point, Projection } from './viewport';

export interface SampledCurve extends Curve {
  rowIndex: number;
  /** Curves with the same `inputAxis` in one projection share their inputs. */
  samples: Samples;
}

const PIXELS_PER_SAMPLE = 2;
const MAX_SOLUTION_LINE_COUNT = 40;

export function getOtherAxis(axis: Axis): Axis {
  return axis === 'x' ? 'y' : 'x';
}

export function getAxisRange({ viewport, size }: Projection, axis: Axis) {
  return axis === 'x'
    ? { min: viewport.xMin, max: viewport.xMax, pixelCount: size.width }
    : { min: viewport.yMin, max: viewport.yMax, pixelCount: size.height };
}

export function createPoint(
  inputAxis: Axis,
  input: number,
  output: number,
): Point {
  return inputAxis === 'x' ? { x: input, y: output } : { x: output, y: input };
}

export function sampleAlongAxis(
  evaluate: Curve['evaluate'],
  projection: Projection,
  axis: Axis,
): Samples {
  const { min, max, pixelCount } = getAxisRange(projection, axis);
  const intervalCount = Math.ceil(pixelCount / PIXELS_PER_SAMPLE);
  return sampleFunction(evaluate, min, max, intervalCount);
}

/** Returns a line at each solution of an equation in x alone or y alone. */
function getSolutionLines(
  { variable, solutions, evaluateDifference }: OneVariableRelation,
  projection: Projection,
): Curve[] {
  if (!isAxisLetter(variable)) {
    return [];
  }
  const values =
    solutions.coverage === 'truncated'
      ? findSampledRoots(
          evaluateDifference,
          sampleAlongAxis(evaluateDifference, projection, variable),
        )
      : solutions.values;
  return values.length > MAX_SOLUTION_LINE_COUNT
    ? []
    : values.map(value => ({
        inputAxis: getOtherAxis(variable),
        evaluate: () => value,
        coefficients: [value],
      }));
}

function getCurves(
  expression: CompiledExpression | null,
  projection: Projection,
): Curve[] {
  switch (expression?.kind) {
    case 'function': {
      const { evaluateExpression: evaluate, coefficients } = expression;
      return [{ inputAxis: 'x', evaluate, coefficients }];
    }
    case 'relation':
      return expression.curves;
    case 'equation':
      return getSolutionLines(expression, projection);
    default:
      return [];
  }
}

/** Samples the curves of `expressions`, one expression per row, across `projection`. */
export function sampleCurves(
  expressions: readonly (CompiledExpression | null)[],
  projection: Projection,
): SampledCurve[] {
  return expressions.flatMap((expression, rowIndex) =>
    getCurves(expression, projection).map(curve => ({
      ...curve,
      rowIndex,
      samples: sampleAlongAxis(curve.evaluate, projection, curve.inputAxis),
    })),
  );
}
