import type { FigureOfKind } from '../bank/figureSchema';
import { sumValues } from '../collections';
import {
  drawCaption,
  drawHorizontalLine,
  drawTitle,
  drawValueAxis,
  drawVerticalLine,
  EDGE_MARGIN,
  getPlotHeight,
} from './chartFrame';
import {
  clampValue,
  createBox,
  getCenter,
  getCorners,
  type Box,
  type Point,
} from './coordinates';
import { FONT_SIZES, LINE_HEIGHT_RATIO, type DrawingBuilder } from './drawing';
import { estimateMaxWidth, wrapText } from './labelText';
import { TICK_LENGTH } from './ticks';

type CategoryChart = FigureOfKind<'bar' | 'line'>;

/** Series differ in lightness, dash pattern and marker shape, never in hue alone. */
const SERIES_STYLES = [
  { bar: 'mediumFill', line: 'line', marker: 'darkFill', shape: 'circle' },
  {
    bar: 'lightFill',
    line: 'dashedLine',
    marker: 'lightFill',
    shape: 'square',
  },
  {
    bar: 'darkFill',
    line: 'dottedLine',
    marker: 'mediumFill',
    shape: 'triangle',
  },
] as const;

const MAX_BAR_WIDTH = 40;
const CATEGORY_GAP = 4;
const LEGEND_ENTRY_GAP = 16;

function getSeriesStyle(seriesIndex: number) {
  return SERIES_STYLES[seriesIndex] ?? SERIES_STYLES[0];
}

function drawMarker(
  builder: DrawingBuilder,
  seriesIndex: number,
  [x, y]: Point,
) {
  const { marker, shape } = getSeriesStyle(seriesIndex);
  if (shape === 'circle') {
    builder.addDisk(marker, [x, y], 3);
  } else if (shape === 'square') {
    builder.addPolygon(marker, getCorners(createBox([x, y], 7, 7)));
  } else {
    builder.addPolygon(marker, [
      [x, y - 5],
      [x + 4.5, y + 3],
      [x - 4.5, y + 3],
    ]);
  }
}

/** Wraps the labels into their slots, or rotates them if a word cannot fit. Returns the y coordinate below them. */
function drawCategoryLabels(
  builder: DrawingBuilder,
  categories: readonly string[],
  plot: Box,
): number {
  const slotWidth = (plot.right - plot.left) / categories.length;
  const maxWidth = slotWidth - CATEGORY_GAP;
  const top = plot.bottom + TICK_LENGTH + 2;
  const fittingSize = [FONT_SIZES.tick, FONT_SIZES.small].find(size =>
    categories.every(
      category =>
        estimateMaxWidth(wrapText(category, size, maxWidth), size) <= maxWidth,
    ),
  );
  categories.forEach((category, index) => {
    const x = plot.left + (index + 0.5) * slotWidth;
    if (fittingSize === undefined) {
      builder.addLabel(category, [x + 2, top + 4], {
        fontSize: FONT_SIZES.tick,
        anchor: 'end',
        rotation: slotWidth > 24 ? -40 : -60,
      });
    } else {
      const lines = wrapText(category, fittingSize, maxWidth);
      builder.addLines(lines, [x, top], fittingSize);
    }
  });
  return builder.getContentBounds().bottom + 3;
}

/** Draws the legend in one row if it fits, and otherwise in one column. */
function drawLegend(
  builder: DrawingBuilder,
  { kind, series }: CategoryChart,
  { top, width }: { top: number; width: number },
) {
  const fontSize = FONT_SIZES.caption;
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const symbolWidth = kind === 'bar' ? 11 : 32;
  const textOffset = symbolWidth + 6;
  const maxWidth = width - 2 * EDGE_MARGIN;
  const entries = series.map(({ name }) => {
    const lines = wrapText(name, fontSize, maxWidth - textOffset);
    return { lines, width: textOffset + estimateMaxWidth(lines, fontSize) };
  });
  const entryWidths = entries.map(entry => entry.width);
  const rowWidth =
    sumValues(entryWidths) + LEGEND_ENTRY_GAP * (entries.length - 1);
  const isRow =
    rowWidth <= maxWidth && entries.every(entry => entry.lines.length <= 1);

  let x = (width - (isRow ? rowWidth : Math.max(...entryWidths))) / 2;
  let y = top + lineHeight / 2;
  entries.forEach((entry, seriesIndex) => {
    const style = getSeriesStyle(seriesIndex);
    const center: Point = [x + symbolWidth / 2, y];
    if (kind === 'bar') {
      const swatch = createBox(center, symbolWidth, symbolWidth);
      builder.addPolygon(style.bar, getCorners(swatch));
    } else {
      drawHorizontalLine(builder, style.line, y, [x, x + symbolWidth]);
      drawMarker(builder, seriesIndex, center);
    }
    entry.lines.forEach((line, index) =>
      builder.addLabel(line, [x + textOffset, y + index * lineHeight], {
        fontSize,
        anchor: 'start',
      }),
    );
    if (isRow) {
      x += entry.width + LEGEND_ENTRY_GAP;
    } else {
      y += entry.lines.length * lineHeight + 2;
    }
  });
}

export function drawCategoryChart(
  builder: DrawingBuilder,
  figure: CategoryChart,
  width: number,
) {
  const { categories, series, y } = figure;
  const { plot, scaleY } = drawValueAxis(builder, y, {
    top: drawTitle(builder, figure.title, width),
    right: width - EDGE_MARGIN,
    height: getPlotHeight(width, y),
  });
  const slotWidth = (plot.right - plot.left) / categories.length;
  const getSlotCenter = (index: number) =>
    plot.left + (index + 0.5) * slotWidth;
  const baselineY = scaleY(clampValue(0, y.min, y.max));
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth / (series.length + 0.8));

  drawHorizontalLine(builder, 'thinLine', baselineY, [plot.left, plot.right]);
  series.forEach(({ values }, seriesIndex) => {
    const style = getSeriesStyle(seriesIndex);
    const points = values.map((value, index): Point => [
      getSlotCenter(index),
      scaleY(value),
    ]);
    if (figure.kind === 'line') {
      builder.addPolyline(style.line, points);
      points.forEach(point => drawMarker(builder, seriesIndex, point));
      return;
    }
    for (const [slotCenter, top] of points) {
      const left = slotCenter + (seriesIndex - series.length / 2) * barWidth;
      const bar = { left, top, right: left + barWidth, bottom: baselineY };
      builder.addPolygon(style.bar, getCorners(bar));
    }
  });
  if (figure.kind === 'line') {
    categories.forEach((_, index) => {
      const x = getSlotCenter(index);
      drawVerticalLine(builder, 'grid', x, [plot.top, plot.bottom]);
      drawVerticalLine(builder, 'thinLine', x, [
        plot.bottom,
        plot.bottom + TICK_LENGTH,
      ]);
    });
  }

  const captionBottom = drawCaption(builder, figure.xLabel, {
    centerX: getCenter(plot)[0],
    top: drawCategoryLabels(builder, categories, plot),
    width,
  });
  if (series.length > 1) {
    drawLegend(builder, figure, { top: captionBottom + 6, width });
  }
}
