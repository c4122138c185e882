import type { z } from 'zod';
import { figureSchema } from '../bank/figureSchema';
import { describeFigure } from './describeFigure';

const AXIS = { label: 'Count', min: 0, max: 10, step: 2 };

function describeInput(input: z.input<typeof figureSchema>): string {
  return describeFigure(figureSchema.parse(input), markup =>
    markup.replaceAll('*', ''),
  );
}

test('reads each table cell with its column name', () => {
  expect(
    describeInput({
      kind: 'table',
      title: '*Apus* nests',
      columns: ['', '*n*'],
      rows: [
        ['North', 5],
        ['South', ''],
      ],
    }),
  ).toBe('Table: Apus nests. Row 1. North; n: 5. Row 2. South; n: empty.');
});

test('reads each series of a bar graph by category', () => {
  expect(
    describeInput({
      kind: 'bar',
      xLabel: 'Site',
      y: AXIS,
      categories: ['North', 'South'],
      series: [{ name: 2019, values: [4, 8] }],
    }),
  ).toBe(
    'Bar graph. Horizontal axis: Site. Vertical axis: Count, from 0 to 10. 2019: North, 4; South, 8.',
  );
});

test('gives the points of a scatterplot and not the equation of its curve', () => {
  const description = describeInput({
    kind: 'scatter',
    x: AXIS,
    y: AXIS,
    points: [1, 2, 3].map(x => [x, 2 * x]),
    curves: [{ y: '0.777*x', polylines: [[0, 10].map(x => [x, 0.777 * x])] }],
  });
  expect(description).toContain(
    '3 points: (1, 2), (2, 4), (3, 6). A graph passes near (0, 0), (10, 7.8).',
  );
  expect(description).not.toContain('0.777');
});

test('counts the dots at each value', () => {
  expect(
    describeInput({
      kind: 'dotPlot',
      xLabel: 'Pets',
      values: [0, 1],
      series: [{ counts: [1, 3] }],
    }),
  ).toBe('Dot plot. Horizontal axis: Pets. 1 dot at 0; 3 dots at 1.');
});

test('reads each histogram bin with its edges', () => {
  expect(
    describeInput({
      kind: 'histogram',
      xLabel: 'Mass',
      y: AXIS,
      binEdges: [0, 10, 20],
      series: [{ counts: [4, 9] }],
    }),
  ).toContain('0 to 10, 4; 10 to 20, 9.');
});

test('names the five statistics of a box plot', () => {
  expect(
    describeInput({
      kind: 'boxPlot',
      x: AXIS,
      series: [{ name: 'Class A', values: [1, 2, 5, 8, 9] }],
    }),
  ).toContain(
    'Class A: minimum 1, first quartile 2, median 5, third quartile 8, maximum 9.',
  );
});

test('uses the description of a plane', () => {
  expect(
    describeInput({ kind: 'plane', description: 'A line.', x: AXIS, y: AXIS }),
  ).toBe('Graph. A line.');
});

test('says that a geometry figure is not to scale', () => {
  expect(
    describeInput({
      kind: 'geometry',
      description: 'A triangle.',
      toScale: false,
      points: {},
    }),
  ).toBe('Figure. A triangle. Note: Figure not drawn to scale.');
});
