import type { FigureOfKind } from '../bank/figureSchema';
import {
  drawCaption,
  drawNumberLine,
  drawTitle,
  drawValueAxis,
  drawVerticalLine,
  getAxisEndMargin,
  getPlotHeight,
} from './chartFrame';
import { getCenter, type Point } from './coordinates';
import { drawCurves } from './curves';
import type { DrawingBuilder } from './drawing';
import { createScale, createTicks, getTickValues } from './ticks';

export function drawScatterplot(
  builder: DrawingBuilder,
  { title, x, y, points, curves }: FigureOfKind<'scatter'>,
  width: number,
) {
  const tickValues = getTickValues(x);
  const { plot, scaleY } = drawValueAxis(builder, y, {
    top: drawTitle(builder, title, width),
    right: width - getAxisEndMargin(tickValues),
    height: getPlotHeight(width, y) * 1.15,
  });
  const scaleX = createScale(x, plot.left, plot.right);
  const ticks = createTicks(tickValues, scaleX, 'horizontal');
  const projectPoint = (point: Point): Point => [
    scaleX(point[0]),
    scaleY(point[1]),
  ];
  for (const { position } of ticks) {
    drawVerticalLine(builder, 'grid', position, [plot.top, plot.bottom]);
  }
  drawCurves(builder, curves, { plot, projectPoint });
  points.forEach(point => builder.addDisk('dot', projectPoint(point), 3.25));
  drawCaption(builder, x.label, {
    centerX: getCenter(plot)[0],
    top: drawNumberLine(builder, ticks, plot),
    width,
  });
}
