import type {
  Figure,
  FigureCurve,
  FigureOfKind,
} from '../../../../src/domain/bank/figureSchema';
import { isInRange } from '../../blueprint';
import { listVariables, math } from '../../check/mathEngine';
import { getErrorMessage } from '../../errorMessage';
import { selectMessages, type Rule } from '../rule';

const SAMPLE_COUNT = 100;

function findCurveViolations(
  curve: FigureCurve,
  { x, y }: FigureOfKind<'plane' | 'scatter'>,
): string[] {
  const { from = x.min, to = x.max } = curve;
  try {
    const node = math.parse(curve.y);
    if (listVariables(node).some(name => name !== 'x')) {
      return [`curve "${curve.y}" has a variable other than x`];
    }
    const compiled = node.compile();
    const isVisible = Array.from(
      { length: SAMPLE_COUNT + 1 },
      (_, index) => from + ((to - from) * index) / SAMPLE_COUNT,
    ).some(
      input =>
        isInRange(input, [x.min, x.max]) &&
        isInRange(Number(compiled.evaluate({ x: input })), [y.min, y.max]),
    );
    return selectMessages([
      [!isVisible, `curve "${curve.y}" lies outside the axes`],
    ]);
  } catch (error) {
    return [
      `curve "${curve.y}" cannot be evaluated: ${getErrorMessage(error)}`,
    ];
  }
}

export const visibleCurves: Rule<Figure> = {
  name: 'figure-curves',
  findViolations: figure =>
    'curves' in figure
      ? figure.curves.flatMap(curve => findCurveViolations(curve, figure))
      : [],
};
