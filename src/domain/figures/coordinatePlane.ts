import type { FigureAxis, FigureOfKind } from '../bank/figureSchema';
import {
  drawCaption,
  drawHorizontalLine,
  drawVerticalCaption,
  drawVerticalLine,
  EDGE_MARGIN,
  getVerticalCaptionWidth,
  wrapVerticalCaption,
} from './chartFrame';
import {
  areOverlapping,
  clampValue,
  createBox,
  expandBox,
  getCenter,
  movePoint,
  sampleArc,
  type Point,
} from './coordinates';
import { drawClippedPolyline, drawCurves, type PlotArea } from './curves';
import {
  FONT_SIZES,
  getLabelSize,
  type DrawingBuilder,
  type LabelStyle,
} from './drawing';
import {
  getNearbyCandidates,
  getPositionDirection,
  getSurroundingCandidates,
  offsetLabel,
  placeLabel,
} from './labelPlacement';
import {
  createScale,
  createTicks,
  estimateTickLabelWidth,
  getTickValues,
  type Tick,
} from './ticks';

type Plane = FigureOfKind<'plane'>;

const ARROW_OVERHANG = 13;
const TICK_RADIUS = 2.5;
const TICK_LABEL_GAP = 5;
const MAX_CELL_SIZE = 36;
const MAX_PLOT_SIZE = 300;
const TICK_STYLE: LabelStyle = { fontSize: FONT_SIZES.tick };
const ORIGIN_STYLE: LabelStyle = { ...TICK_STYLE, notation: 'math' };
const NAME_STYLE: LabelStyle = { fontSize: FONT_SIZES.label, notation: 'math' };
const TEXT_STYLE: LabelStyle = { ...NAME_STYLE, fontSize: FONT_SIZES.caption };

/** A variable such as `t` or `f(x)` goes at the arrow. Any other label is a caption beside the plot. */
function splitAxisLabel({ label }: FigureAxis, defaultVariable: string) {
  return label === undefined || /^.(\(.\))?$/.test(label)
    ? { variable: label ?? defaultVariable, caption: undefined }
    : { variable: undefined, caption: label };
}

function getPlotSize({ x, y, circles }: Plane, maxWidth: number): Point {
  const [spanX, spanY] = [x.max - x.min, y.max - y.min];
  const width = Math.min(
    maxWidth,
    MAX_PLOT_SIZE,
    (spanX / x.step) * MAX_CELL_SIZE,
  );
  if (x.step === y.step || circles.length > 0) {
    const unitSize = Math.min(width / spanX, MAX_PLOT_SIZE / spanY);
    return [spanX * unitSize, spanY * unitSize];
  }
  const squareCellHeight = (width / (spanX / x.step)) * (spanY / y.step);
  return [width, clampValue(squareCellHeight, width * 0.7, width * 1.1)];
}

function drawArrow(builder: DrawingBuilder, tip: Point, direction: number) {
  builder.addPolygon('dot', [
    tip,
    movePoint(tip, direction + Math.PI - 0.4, 8),
    movePoint(tip, direction + Math.PI, 6),
    movePoint(tip, direction + Math.PI + 0.4, 8),
  ]);
}

/**
 * Labels ticks on the side of the axis at `direction`. A label that a graph crosses shifts or
 * changes side. It is omitted if it overlaps another label or could hide an intersection.
 */
function drawTickLabels(
  builder: DrawingBuilder,
  ticks: readonly Tick[],
  direction: number,
  getAnchor: (position: number) => Point,
) {
  for (const { position, label } of ticks) {
    if (label === undefined) {
      continue;
    }
    const size = getLabelSize(label, TICK_STYLE);
    const getCenterAt = (shift: number, side: number) => {
      const gap = TICK_LABEL_GAP + (side === direction ? 0 : 2);
      return offsetLabel(getAnchor(position + shift), side, gap, size);
    };
    const box = expandBox(createBox(getCenterAt(0, direction), ...size), 3, 1);
    const candidates = [direction, direction + Math.PI]
      .flatMap(side =>
        [0, -2, 2, -4, 4].map(shift => ({
          center: getCenterAt(shift, side),
          cost: 8 * Math.abs(shift) + (side === direction ? 0 : 50),
        })),
      )
      .filter(
        ({ center }) =>
          builder.countGraphCrossings(
            expandBox(createBox(center, ...size), 1),
          ) < 2,
      );
    const overlapsLabel = builder.labels.some(other =>
      areOverlapping(box, other.box),
    );
    if (candidates.length > 0 && !overlapsLabel) {
      placeLabel(builder, label, TICK_STYLE, candidates);
    }
  }
}

function drawAxes(
  builder: DrawingBuilder,
  { x, y }: Plane,
  { plot, projectPoint }: PlotArea,
) {
  const originValues: Point = [
    clampValue(0, x.min, x.max),
    clampValue(0, y.min, y.max),
  ];
  const [axisX, axisY] = projectPoint(originValues);
  const xTip: Point = [plot.right + ARROW_OVERHANG, axisY];
  const yTip: Point = [axisX, plot.top - ARROW_OVERHANG];
  drawHorizontalLine(builder, 'thinLine', axisY, [plot.left, xTip[0] - 4]);
  drawVerticalLine(builder, 'thinLine', axisX, [yTip[1] + 4, plot.bottom]);
  for (const [tip, direction, { variable }] of [
    [xTip, 0, splitAxisLabel(x, 'x')],
    [yTip, -Math.PI / 2, splitAxisLabel(y, 'y')],
  ] as const) {
    drawArrow(builder, tip, direction);
    if (variable !== undefined) {
      const size = getLabelSize(variable, NAME_STYLE);
      const center = offsetLabel(tip, direction, 3, size);
      builder.addLabel(variable, [center[0], center[1] - 1.5], NAME_STYLE);
    }
  }

  const scaleX = createScale(x, plot.left, plot.right);
  const scaleY = createScale(y, plot.bottom, plot.top);
  const xTicks = createTicks(getTickValues(x), scaleX, 'horizontal');
  const yTicks = createTicks(getTickValues(y), scaleY, 'vertical');
  for (const { position } of xTicks) {
    drawVerticalLine(builder, 'grid', position, [plot.top, plot.bottom]);
    drawVerticalLine(builder, 'thinLine', position, [
      axisY - TICK_RADIUS,
      axisY + TICK_RADIUS,
    ]);
  }
  for (const { position } of yTicks) {
    drawHorizontalLine(builder, 'grid', position, [plot.left, plot.right]);
    drawHorizontalLine(builder, 'thinLine', position, [
      axisX - TICK_RADIUS,
      axisX + TICK_RADIUS,
    ]);
  }

  const hasOrigin = originValues.every(value => value === 0);
  if (hasOrigin) {
    const candidates = [
      { center: [axisX - 8, axisY + 10] as const, cost: 0 },
      { center: [axisX + 8, axisY + 10] as const, cost: 50 },
    ];
    placeLabel(builder, 'O', ORIGIN_STYLE, candidates);
  }
  const omitOrigin = (ticks: Tick[]) =>
    ticks.filter(tick => !hasOrigin || tick.value !== 0);
  drawTickLabels(builder, omitOrigin(xTicks), Math.PI / 2, position => [
    position,
    axisY,
  ]);
  drawTickLabels(builder, omitOrigin(yTicks), Math.PI, position => [
    axisX,
    position,
  ]);
}

function drawGraphs(builder: DrawingBuilder, figure: Plane, area: PlotArea) {
  drawCurves(builder, figure.curves, area);
  for (const { from, to, dashed } of figure.segments) {
    const layer = dashed ? 'dashedLine' : 'line';
    drawClippedPolyline(builder, layer, [from, to], area);
  }
  for (const { center, radius } of figure.circles) {
    const outline = sampleArc(center, [radius, radius]);
    drawClippedPolyline(builder, 'line', outline, area);
  }
  for (const { at } of figure.points) {
    builder.addDisk('dot', area.projectPoint(at), 3.5);
  }
}

function drawAnnotations(
  builder: DrawingBuilder,
  { points, texts }: Plane,
  { projectPoint }: PlotArea,
) {
  for (const { at, text } of texts) {
    const candidates = getNearbyCandidates(projectPoint(at));
    placeLabel(builder, text, TEXT_STYLE, candidates);
  }
  for (const { at, label, position = 'ne' } of points) {
    if (label !== undefined) {
      const style = label.length === 1 ? NAME_STYLE : TEXT_STYLE;
      const candidates = getSurroundingCandidates(
        projectPoint(at),
        getPositionDirection(position),
        8,
        getLabelSize(label, style),
      );
      placeLabel(builder, label, style, candidates);
    }
  }
}

export function drawCoordinatePlane(
  builder: DrawingBuilder,
  figure: Plane,
  width: number,
) {
  const { x, y } = figure;
  const xLabel = splitAxisLabel(x, 'x');
  const yCaption = splitAxisLabel(y, 'y').caption;
  const captionLines = wrapVerticalCaption(yCaption, width * 0.55);
  const axisOffset = (clampValue(0, x.min, x.max) - x.min) / (x.max - x.min);
  const tickLabelOverhang = Math.max(
    estimateTickLabelWidth([x.min]) / 2,
    estimateTickLabelWidth(getTickValues(y)) +
      TICK_LABEL_GAP -
      axisOffset * width * 0.5,
  );
  const left =
    EDGE_MARGIN + getVerticalCaptionWidth(captionLines) + tickLabelOverhang;
  const rightMargin =
    EDGE_MARGIN +
    ARROW_OVERHANG +
    getLabelSize(xLabel.variable ?? '', NAME_STYLE)[0] +
    3;
  const [plotWidth, bottom] = getPlotSize(figure, width - left - rightMargin);
  const plot = { left, top: 0, right: left + plotWidth, bottom };
  const scaleX = createScale(x, plot.left, plot.right);
  const scaleY = createScale(y, plot.bottom, plot.top);
  const area: PlotArea = {
    plot,
    projectPoint: point => [scaleX(point[0]), scaleY(point[1])],
  };

  drawGraphs(builder, figure, area);
  drawAxes(builder, figure, area);
  drawAnnotations(builder, figure, area);
  const [centerX, centerY] = getCenter(plot);
  drawCaption(builder, xLabel.caption, {
    centerX,
    top: builder.getContentBounds().bottom + 2,
    width,
  });
  drawVerticalCaption(builder, captionLines, centerY);
}
