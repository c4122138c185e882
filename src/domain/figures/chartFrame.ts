import type { FigureAxis } from '../bank/figureSchema';
import { clampValue, getCenter, type Box } from './coordinates';
import {
  FONT_SIZES,
  LINE_HEIGHT_RATIO,
  type DrawingBuilder,
  type LayerName,
} from './drawing';
import { wrapText } from './labelText';
import {
  createScale,
  createTicks,
  estimateTickLabelWidth,
  getTickValues,
  TICK_LENGTH,
  type Scale,
  type Tick,
} from './ticks';

const CAPTION_LINE_HEIGHT = FONT_SIZES.caption * LINE_HEIGHT_RATIO;
export const EDGE_MARGIN = 4;
const TICK_LABEL_OFFSET = TICK_LENGTH + 3;

export function getPlotHeight(width: number, y: FigureAxis): number {
  const minHeight = (getTickValues(y).length - 1) * 11;
  return Math.max(minHeight, clampValue(width * 0.52, 140, 200));
}

/** Adds `text` wrapped and centered on `centerX` below `top`, and returns the y coordinate below it. */
export function drawCaption(
  builder: DrawingBuilder,
  text: string | undefined,
  { centerX, top, width }: { centerX: number; top: number; width: number },
): number {
  const maxWidth = 2 * (Math.min(centerX, width - centerX) - EDGE_MARGIN);
  const lines = wrapText(text, FONT_SIZES.caption, maxWidth);
  return builder.addLines(lines, [centerX, top], FONT_SIZES.caption);
}

/** Adds the chart's title at y = 0, and returns the y coordinate at which the plot starts. */
export function drawTitle(
  builder: DrawingBuilder,
  title: string | undefined,
  width: number,
): number {
  const lines = wrapText(title, FONT_SIZES.label, width - 2 * EDGE_MARGIN);
  return builder.addLines(lines, [width / 2, 0], FONT_SIZES.label) + 12;
}

export function wrapVerticalCaption(text: string | undefined, height: number) {
  return wrapText(text, FONT_SIZES.caption, height + 10);
}

export function getVerticalCaptionWidth(lines: readonly string[]): number {
  return lines.length === 0 ? 0 : lines.length * CAPTION_LINE_HEIGHT + 5;
}

export function drawVerticalCaption(
  builder: DrawingBuilder,
  lines: readonly string[],
  centerY: number,
) {
  lines.forEach((line, index) =>
    builder.addLabel(
      line,
      [EDGE_MARGIN + (index + 0.5) * CAPTION_LINE_HEIGHT - 2, centerY],
      { fontSize: FONT_SIZES.caption, rotation: line.length > 1 ? -90 : 0 },
    ),
  );
}

export function drawHorizontalLine(
  builder: DrawingBuilder,
  layer: LayerName,
  y: number,
  [left, right]: readonly [number, number],
) {
  builder.addPolyline(layer, [
    [left, y],
    [right, y],
  ]);
}

export function drawVerticalLine(
  builder: DrawingBuilder,
  layer: LayerName,
  x: number,
  [top, bottom]: readonly [number, number],
) {
  builder.addPolyline(layer, [
    [x, top],
    [x, bottom],
  ]);
}

/** Draws the y-axis with its caption, labels and grid lines, and returns the plot area to its right. */
export function drawValueAxis(
  builder: DrawingBuilder,
  y: FigureAxis,
  { top, right, height }: { top: number; right: number; height: number },
): { plot: Box; scaleY: Scale } {
  const values = getTickValues(y);
  const captionLines = wrapVerticalCaption(y.label, height);
  const left =
    EDGE_MARGIN +
    getVerticalCaptionWidth(captionLines) +
    estimateTickLabelWidth(values) +
    TICK_LABEL_OFFSET;
  const plot = { left, top, right, bottom: top + height };
  const scaleY = createScale(y, plot.bottom, top);
  drawVerticalCaption(builder, captionLines, getCenter(plot)[1]);
  drawVerticalLine(builder, 'thinLine', left, [top, plot.bottom]);
  for (const { position, label } of createTicks(values, scaleY, 'vertical')) {
    drawHorizontalLine(builder, 'grid', position, [left, right]);
    drawHorizontalLine(builder, 'thinLine', position, [
      left - TICK_LENGTH,
      left,
    ]);
    if (label !== undefined) {
      builder.addLabel(label, [left - TICK_LABEL_OFFSET, position], {
        fontSize: FONT_SIZES.tick,
        anchor: 'end',
      });
    }
  }
  return { plot, scaleY };
}

/** Draws a horizontal axis along the bottom of `plot`, and returns the y coordinate below its labels. */
export function drawNumberLine(
  builder: DrawingBuilder,
  ticks: readonly Tick[],
  { left, right, bottom }: Omit<Box, 'top'>,
): number {
  const labelY = bottom + TICK_LABEL_OFFSET + FONT_SIZES.tick / 2;
  drawHorizontalLine(builder, 'thinLine', bottom, [left, right]);
  for (const { position, label } of ticks) {
    drawVerticalLine(builder, 'thinLine', position, [
      bottom,
      bottom + TICK_LENGTH,
    ]);
    if (label !== undefined) {
      builder.addLabel(label, [position, labelY], {
        fontSize: FONT_SIZES.tick,
      });
    }
  }
  return labelY + FONT_SIZES.tick / 2 + 4;
}

/** Returns the margin at the end of a horizontal axis that keeps its last label inside the drawing. */
export function getAxisEndMargin(values: readonly number[]): number {
  return EDGE_MARGIN + Math.max(4, estimateTickLabelWidth(values) / 2);
}
