import type {
  Figure,
  FigureAxis,
  FigureOfKind,
  FigurePoint,
} from '../../../../src/domain/bank/figureSchema';
import { isInRange } from '../../blueprint';
import { selectMessages, type Rule } from '../rule';

const MAX_STEP_COUNT = 20;

function findAxisViolations(
  name: string,
  { min, max, step }: FigureAxis,
  values: number[],
): string[] {
  const stepCount = Number(((max - min) / step).toFixed(6));
  const outliers = values.filter(value => !isInRange(value, [min, max]));
  return selectMessages([
    [min >= max, `${name}.min ${min} is not less than ${name}.max ${max}`],
    [
      stepCount > MAX_STEP_COUNT,
      `axis ${name} has ${stepCount} steps; the maximum is ${MAX_STEP_COUNT}`,
    ],
    [
      outliers.length > 0,
      `axis ${name} [${min}, ${max}] excludes ${outliers.join(', ')}`,
    ],
  ]);
}

function findPointViolations(
  figure: FigureOfKind<'plane' | 'scatter'>,
  points: FigurePoint[],
): string[] {
  return [
    ...findAxisViolations(
      'x',
      figure.x,
      points.map(([x]) => x),
    ),
    ...findAxisViolations(
      'y',
      figure.y,
      points.map(([, y]) => y),
    ),
  ];
}

export const axisRange: Rule<Figure> = {
  name: 'figure-axis-range',
  findViolations(figure) {
    switch (figure.kind) {
      case 'bar':
      case 'line':
        return findAxisViolations(
          'y',
          figure.y,
          figure.series.flatMap(series => series.values),
        );
      case 'histogram':
        return findAxisViolations(
          'y',
          figure.y,
          figure.series.flatMap(series => series.counts),
        );
      case 'boxPlot':
        return findAxisViolations(
          'x',
          figure.x,
          figure.series.flatMap(series => series.values),
        );
      case 'scatter':
        return findPointViolations(figure, figure.points);
      case 'plane':
        return findPointViolations(figure, [
          ...[...figure.points, ...figure.texts].map(item => item.at),
          ...figure.segments.flatMap(segment => [segment.from, segment.to]),
        ]);
      default:
        return [];
    }
  },
};
