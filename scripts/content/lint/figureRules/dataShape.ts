import type { Figure } from '../../../../src/domain/bank/figureSchema';
import { listAdjacentPairs } from '../../collections';
import { selectMessages, type Rule } from '../rule';

function findLengthViolations(
  name: string,
  lists: unknown[][],
  expectedLength: number,
): string[] {
  return selectMessages(
    lists.map((list, index) => [
      list.length !== expectedLength,
      `${name}[${index}] has ${list.length} entries; expected ${expectedLength}`,
    ]),
  );
}

function findOrderViolations(name: string, values: number[]): string[] {
  return selectMessages([
    [
      listAdjacentPairs(values).some(([value, nextValue]) => value > nextValue),
      `${name} [${values.join(', ')}] does not ascend`,
    ],
  ]);
}

export const dataShape: Rule<Figure> = {
  name: 'figure-data-shape',
  findViolations(figure) {
    switch (figure.kind) {
      case 'table':
        return findLengthViolations('rows', figure.rows, figure.columns.length);
      case 'bar':
      case 'line':
        return findLengthViolations(
          'series',
          figure.series.map(series => series.values),
          figure.categories.length,
        );
      case 'dotPlot':
        return [
          ...findLengthViolations(
            'series',
            figure.series.map(series => series.counts),
            figure.values.length,
          ),
          ...findOrderViolations('values', figure.values),
        ];
      case 'histogram':
        return [
          ...findLengthViolations(
            'series',
            figure.series.map(series => series.counts),
            figure.binEdges.length - 1,
          ),
          ...findOrderViolations('binEdges', figure.binEdges),
        ];
      case 'boxPlot':
        return figure.series.flatMap(series =>
          findOrderViolations('values', series.values),
        );
      default:
        return [];
    }
  },
};
