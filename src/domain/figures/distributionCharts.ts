import type { FigureOfKind } from '../bank/figureSchema';
import {
  drawCaption,
  drawHorizontalLine,
  drawNumberLine,
  drawTitle,
  drawValueAxis,
  drawVerticalLine,
  getAxisEndMargin,
  getPlotHeight,
} from './chartFrame';
import { getCenter, getCorners } from './coordinates';
import type { DrawingBuilder } from './drawing';
import { createScale, createTicks, getTickValues } from './ticks';

const PANEL_GAP = 14;
const DOT_RADIUS = 4;
const DOT_PITCH = 11;
const MAX_DOT_COLUMN_WIDTH = 48;
const BOX_HEIGHT = 24;

function getRange(values: readonly number[]) {
  return { min: Math.min(...values), max: Math.max(...values) };
}

export function drawDotPlot(
  builder: DrawingBuilder,
  { title, xLabel, values, series }: FigureOfKind<'dotPlot'>,
  width: number,
) {
  const centerX = width / 2;
  const overhang = 12;
  const halfSpan = Math.min(
    centerX - getAxisEndMargin(values) - overhang,
    ((values.length - 1) * MAX_DOT_COLUMN_WIDTH) / 2,
  );
  const [left, right] = [centerX - halfSpan, centerX + halfSpan];
  const scaleX = createScale(getRange(values), left, right);
  const ticks = createTicks(values, scaleX, 'horizontal');

  let top = drawTitle(builder, title, width) - 4;
  for (const { name, counts } of series) {
    const bottom =
      drawCaption(builder, name, { centerX, top, width }) +
      Math.max(...counts) * DOT_PITCH +
      8;
    ticks.forEach(({ position }, index) => {
      for (let row = 0; row < (counts[index] ?? 0); row += 1) {
        const y = bottom - 8 - row * DOT_PITCH;
        builder.addDisk('dot', [position, y], DOT_RADIUS);
      }
    });
    const axisBottom = drawNumberLine(builder, ticks, {
      left: left - overhang,
      right: right + overhang,
      bottom,
    });
    top =
      drawCaption(builder, xLabel, { centerX, top: axisBottom, width }) +
      PANEL_GAP;
  }
}

export function drawHistogram(
  builder: DrawingBuilder,
  { title, xLabel, y, binEdges, series }: FigureOfKind<'histogram'>,
  width: number,
) {
  const height = getPlotHeight(width, y) * (series.length > 1 ? 0.7 : 1);
  const inset = 10;
  let top = drawTitle(builder, title, width);
  for (const { name, counts } of series) {
    if (name !== undefined) {
      top = drawCaption(builder, name, { centerX: width / 2, top, width }) + 8;
    }
    const { plot, scaleY } = drawValueAxis(builder, y, {
      top,
      right: width - Math.max(4, getAxisEndMargin(binEdges) - inset),
      height,
    });
    const scaleX = createScale(
      getRange(binEdges),
      plot.left + inset,
      plot.right - inset,
    );
    const ticks = createTicks(binEdges, scaleX, 'horizontal');
    counts.forEach((count, index) => {
      const left = ticks[index]?.position;
      const right = ticks[index + 1]?.position;
      if (left !== undefined && right !== undefined) {
        const bar = { left, right, top: scaleY(count), bottom: plot.bottom };
        builder.addPolygon('mediumFill', getCorners(bar));
      }
    });
    top =
      drawCaption(builder, xLabel, {
        centerX: getCenter(plot)[0],
        top: drawNumberLine(builder, ticks, plot),
        width,
      }) + PANEL_GAP;
  }
}

export function drawBoxPlot(
  builder: DrawingBuilder,
  { title, x, series }: FigureOfKind<'boxPlot'>,
  width: number,
) {
  const centerX = width / 2;
  const tickValues = getTickValues(x);
  const left = getAxisEndMargin(tickValues);
  const right = width - left;
  const scaleX = createScale(x, left, right);
  const ticks = createTicks(tickValues, scaleX, 'horizontal');

  const plotTop = drawTitle(builder, title, width);
  let top = plotTop + 6;
  for (const { name, values } of series) {
    const [min = 0, q1 = 0, median = 0, q3 = 0, max = 0] = values.map(scaleX);
    const boxTop =
      drawCaption(builder, name, { centerX: (q1 + q3) / 2, top, width }) + 3;
    const boxBottom = boxTop + BOX_HEIGHT;
    const middleY = boxTop + BOX_HEIGHT / 2;
    const box = { left: q1, right: q3, top: boxTop, bottom: boxBottom };
    builder.addPolygon('region', getCorners(box));
    builder.addPolygon('line', getCorners(box));
    drawVerticalLine(builder, 'line', median, [boxTop, boxBottom]);
    drawHorizontalLine(builder, 'line', middleY, [min, q1]);
    drawHorizontalLine(builder, 'line', middleY, [q3, max]);
    for (const whiskerX of [min, max]) {
      drawVerticalLine(builder, 'line', whiskerX, [middleY - 6, middleY + 6]);
    }
    top = boxBottom + 10;
  }
  for (const { position } of ticks) {
    drawVerticalLine(builder, 'grid', position, [plotTop, top]);
  }
  drawCaption(builder, x.label, {
    centerX,
    top: drawNumberLine(builder, ticks, { left, right, bottom: top }),
    width,
  });
}
