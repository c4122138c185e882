import type { Figure, FigureAxis, FigureOfKind } from '../bank/figureSchema';
import { NOT_TO_SCALE_NOTE } from './geometryFigure';
import { formatAxisValues, formatNumber } from './labelText';

const BOX_PLOT_STATISTICS = [
  'minimum',
  'first quartile',
  'median',
  'third quartile',
  'maximum',
];

function prefixName(name: string | undefined, text: string): string {
  return name === undefined || name === '' ? text : `${name}: ${text}`;
}

function describeHeading(kindName: string, title: string | undefined): string {
  return title === undefined ? kindName : `${kindName}: ${title}`;
}

function describeAxis(name: string, { label, min, max }: FigureAxis): string {
  const range = `from ${formatAxisValues([min, max]).join(' to ')}`;
  return `${name}: ${label === undefined ? range : `${label}, ${range}`}`;
}

function describeTable(
  { title, columns, rows }: FigureOfKind<'table'>,
  getCellText: (markup: string) => string,
): string[] {
  const columnNames = columns.map(getCellText);
  return [
    describeHeading('Table', title && getCellText(title)),
    ...rows.map((row, rowIndex) => {
      const cells = row.map((cell, index) =>
        prefixName(columnNames[index], getCellText(cell) || 'empty'),
      );
      return `Row ${rowIndex + 1}. ${cells.join('; ')}`;
    }),
  ];
}

function describeCategoryChart(figure: FigureOfKind<'bar' | 'line'>): string[] {
  const { kind, title, xLabel, y, categories, series } = figure;
  return [
    describeHeading(kind === 'bar' ? 'Bar graph' : 'Line graph', title),
    ...(xLabel === undefined ? [] : [`Horizontal axis: ${xLabel}`]),
    describeAxis('Vertical axis', y),
    ...series.map(({ name, values }) =>
      prefixName(
        name,
        values
          .map((value, index) => `${categories[index]}, ${formatNumber(value)}`)
          .join('; '),
      ),
    ),
  ];
}

function describeScatterplot(figure: FigureOfKind<'scatter'>): string[] {
  const { title, x, y, points, curves } = figure;
  const describePoint = (point: readonly number[]) =>
    `(${point.map(value => formatNumber(value, false)).join(', ')})`;
  // A curve is given by approximate points, because its equation is often the answer.
  const roundToAxis = (value: number, { step }: FigureAxis) => {
    const precision = 10 ** Math.floor(Math.log10(step) - 1);
    return Math.round(value / precision) * precision;
  };
  const curveSentences = curves.map(({ polylines }) => {
    const samples = polylines
      .flat()
      .filter(point => point[1] >= y.min && point[1] <= y.max);
    const middleIndex = Math.floor((samples.length - 1) / 2);
    const roundedSamples = samples
      .filter((_, index) =>
        [0, middleIndex, samples.length - 1].includes(index),
      )
      .map(point => [roundToAxis(point[0], x), roundToAxis(point[1], y)]);
    return `A graph passes near ${roundedSamples.map(describePoint).join(', ')}`;
  });
  return [
    describeHeading('Scatterplot', title),
    describeAxis('Horizontal axis', x),
    describeAxis('Vertical axis', y),
    `${points.length} points: ${points.map(describePoint).join(', ')}`,
    ...curveSentences,
  ];
}

function describeDotPlot(figure: FigureOfKind<'dotPlot'>): string[] {
  const values = formatAxisValues(figure.values);
  const describeColumn = (count: number, index: number) =>
    `${count} ${count === 1 ? 'dot' : 'dots'} at ${values[index]}`;
  return [
    describeHeading('Dot plot', figure.title),
    `Horizontal axis: ${figure.xLabel}`,
    ...figure.series.map(({ name, counts }) =>
      prefixName(name, counts.map(describeColumn).join('; ')),
    ),
  ];
}

function describeHistogram(figure: FigureOfKind<'histogram'>): string[] {
  const edges = formatAxisValues(figure.binEdges);
  const describeBin = (count: number, index: number) =>
    `${edges[index]} to ${edges[index + 1]}, ${formatNumber(count)}`;
  return [
    describeHeading('Histogram', figure.title),
    `Horizontal axis: ${figure.xLabel}`,
    describeAxis('Vertical axis', figure.y),
    ...figure.series.map(({ name, counts }) =>
      prefixName(name, counts.map(describeBin).join('; ')),
    ),
  ];
}

function describeBoxPlot(figure: FigureOfKind<'boxPlot'>): string[] {
  const describeStatistic = (value: string, index: number) =>
    `${BOX_PLOT_STATISTICS[index]} ${value}`;
  return [
    describeHeading('Box plot', figure.title),
    describeAxis('Horizontal axis', figure.x),
    ...figure.series.map(({ name, values }) =>
      prefixName(
        name,
        formatAxisValues(values).map(describeStatistic).join(', '),
      ),
    ),
  ];
}

function getSentences(
  figure: Figure,
  getCellText: (markup: string) => string,
): string[] {
  switch (figure.kind) {
    case 'table':
      return describeTable(figure, getCellText);
    case 'bar':
    case 'line':
      return describeCategoryChart(figure);
    case 'scatter':
      return describeScatterplot(figure);
    case 'dotPlot':
      return describeDotPlot(figure);
    case 'histogram':
      return describeHistogram(figure);
    case 'boxPlot':
      return describeBoxPlot(figure);
    case 'plane':
      return ['Graph', figure.description];
    case 'geometry':
      return [
        'Figure',
        figure.description,
        ...(figure.toScale ? [] : [NOT_TO_SCALE_NOTE]),
      ];
  }
}

/** Returns the screen-reader label of `figure`. `getCellText` converts a table's markup to spoken text. */
export function describeFigure(
  figure: Figure,
  getCellText: (markup: string) => string,
): string {
  return getSentences(figure, getCellText)
    .map(sentence => sentence.trim().replace(/[^.?!]$/, '$&.'))
    .join(' ');
}
