import type { FigureOfKind } from '../bank/figureSchema';
import {
  getBounds,
  getCenter,
  getDirection,
  getDistance,
  getDistanceToSegment,
  getSegments,
  movePoint,
  sampleArc,
  type Point,
  type Segment,
} from './coordinates';
import { DrawingBuilder, FONT_SIZES } from './drawing';
import {
  drawAngleLabel,
  drawFreeText,
  drawPointLabel,
  drawSideLabel,
  rankNormals,
  type GeometryOutline,
} from './geometryLabels';
import {
  drawAngleArc,
  drawCongruenceTicks,
  drawCrossbar,
  drawRightAngleMark,
  getAngleShape,
} from './geometryMarks';

type Geometry = FigureOfKind<'geometry'>;

export const NOT_TO_SCALE_NOTE = 'Note: Figure not drawn to scale.';
const MAX_SHAPE_WIDTH = 300;
const MAX_SHAPE_HEIGHT = 200;
const MAX_FIT_ATTEMPTS = 4;
const DIMENSION_LINE_OFFSET = 28;

function getPoint({ points }: Geometry, name: string): Point {
  const point = points[name];
  if (point === undefined) {
    throw new Error(`Geometry figure has no point named "${name}"`);
  }
  return point;
}

function sampleCircle(
  figure: Geometry,
  circle: Geometry['circles'][number],
): Point[] {
  const { center, radius, radiusY = radius, degrees = [0, 360] } = circle;
  const sweep = (((degrees[1] - degrees[0]) % 360) + 360) % 360 || 360;
  // Drawing coordinates have y pointing down, so counterclockwise is negative.
  return sampleArc(
    getPoint(figure, center),
    [radius, radiusY],
    (-degrees[0] * Math.PI) / 180,
    (-sweep * Math.PI) / 180,
  );
}

/** Converts `figure` to drawing coordinates: multiplies by `scale` and inverts y. */
function scaleFigure(figure: Geometry, scale: number): Geometry {
  const scalePoint = ([x, y]: Point): [number, number] => [
    x * scale,
    -y * scale,
  ];
  return {
    ...figure,
    points: Object.fromEntries(
      Object.entries(figure.points).map(([name, point]) => [
        name,
        scalePoint(point),
      ]),
    ),
    circles: figure.circles.map(circle => ({
      ...circle,
      radius: circle.radius * scale,
      radiusY: (circle.radiusY ?? circle.radius) * scale,
    })),
    texts: figure.texts.map(({ at, text }) => ({ at: scalePoint(at), text })),
  };
}

function getShapeBounds(figure: Geometry) {
  return getBounds([
    ...Object.values(figure.points),
    ...figure.circles.flatMap(circle => sampleCircle(figure, circle)),
  ]);
}

function drawOutline(
  builder: DrawingBuilder,
  figure: Geometry,
): GeometryOutline {
  const getPoints = (names: readonly string[]) =>
    names.map(name => getPoint(figure, name));
  const polylines: Point[][] = [];
  const drawStroke = (polyline: Point[], dashed: boolean | undefined) => {
    builder.addPolyline(dashed ? 'thinDashedLine' : 'line', polyline);
    polylines.push(polyline);
  };

  for (const names of figure.shadedPolygons) {
    builder.addPolygon('region', getPoints(names));
  }
  figure.paths.forEach(names => drawStroke(getPoints(names), false));
  figure.dashedPaths.forEach(names => drawStroke(getPoints(names), true));
  for (const circle of figure.circles) {
    const arc = sampleCircle(figure, circle);
    drawStroke(arc, circle.dashed);
    if (circle.shaded) {
      builder.addPolygon('region', [getPoint(figure, circle.center), ...arc]);
    }
  }
  getPoints(figure.dots).forEach(point => builder.addDisk('dot', point, 2.75));

  return {
    segments: polylines.flatMap(getSegments),
    closedPolylines: polylines.filter(([first, ...rest]) =>
      rest.slice(-1).some(last => first && getDistance(first, last) < 0.01),
    ),
    center: getCenter(getShapeBounds(figure)),
  };
}

function drawAngleMarks(builder: DrawingBuilder, figure: Geometry) {
  return figure.angles.map(({ at, text, right }, index) => {
    const shape = getAngleShape(
      getPoint(figure, at[0]),
      getPoint(figure, at[1]),
      getPoint(figure, at[2]),
    );
    const earlierArcCount = figure.angles
      .slice(0, index)
      .filter(other => other.at[1] === at[1] && !other.right).length;
    const markRadius = right
      ? drawRightAngleMark(builder, shape)
      : drawAngleArc(builder, shape, 4 * (earlierArcCount % 2));
    return { text, shape, markRadius };
  });
}

function getSideSegment(
  figure: Geometry,
  { between }: Geometry['sides'][number],
): Segment {
  return [getPoint(figure, between[0]), getPoint(figure, between[1])];
}

function drawSideLabels(
  builder: DrawingBuilder,
  figure: Geometry,
  outline: GeometryOutline,
) {
  const labelledSides = figure.sides.flatMap(side =>
    side.text === undefined
      ? []
      : [{ ...side, text: side.text, segment: getSideSegment(figure, side) }],
  );
  for (const { text, position, segment } of labelledSides) {
    const normals = rankNormals(segment, position, outline);
    const containsLabelledSide = labelledSides.some(
      other =>
        getDistance(...other.segment) < getDistance(...segment) - 1 &&
        other.segment.every(end => getDistanceToSegment(end, segment) < 1),
    );
    if (!containsLabelledSide) {
      drawSideLabel(builder, text, segment, normals);
      continue;
    }
    // A dimension line shows that the label measures the whole side and not the part beside it.
    const offsetPoint = (point: Point) =>
      movePoint(point, normals[0].normal, DIMENSION_LINE_OFFSET);
    const line: Segment = [offsetPoint(segment[0]), offsetPoint(segment[1])];
    builder.addPolyline('thinLine', line);
    line.forEach(end => drawCrossbar(builder, end, getDirection(...line)));
    drawSideLabel(builder, text, line, [normals[0]]);
  }
}

function drawScaledFigure(figure: Geometry): DrawingBuilder {
  const builder = new DrawingBuilder();
  const outline = drawOutline(builder, figure);
  const angles = drawAngleMarks(builder, figure);
  for (const side of figure.sides) {
    drawCongruenceTicks(builder, getSideSegment(figure, side), side.ticks ?? 0);
  }

  // Labels with the least freedom of position are placed first.
  for (const { text, shape, markRadius } of angles) {
    if (text !== undefined) {
      drawAngleLabel(builder, text, shape, markRadius);
    }
  }
  figure.texts.forEach(({ text, at }) => drawFreeText(builder, text, at));
  for (const [name, point] of Object.entries(figure.points)) {
    if (!name.startsWith('_')) {
      const position = figure.labelPositions[name];
      drawPointLabel(builder, name, point, position, outline);
    }
  }
  drawSideLabels(builder, figure, outline);
  return builder;
}

/** Draws `figure` at the largest scale at which it fits `width` with its labels. */
export function fitGeometry(figure: Geometry, width: number): DrawingBuilder {
  const { left, top, right, bottom } = getShapeBounds(scaleFigure(figure, 1));
  const shapeWidth = right - left;
  let scale = Math.min(
    Math.min(MAX_SHAPE_WIDTH, width - 40) / shapeWidth,
    Math.min(MAX_SHAPE_HEIGHT, width * 0.75) / (bottom - top),
  );
  let builder = drawScaledFigure(scaleFigure(figure, scale));
  for (let attempt = 1; attempt < MAX_FIT_ATTEMPTS; attempt += 1) {
    const bounds = builder.getContentBounds();
    const overflow = bounds.right - bounds.left - width;
    if (overflow <= 0) {
      break;
    }
    scale = Math.max(scale * 0.7, scale - (overflow + 2) / shapeWidth);
    builder = drawScaledFigure(scaleFigure(figure, scale));
  }

  if (!figure.toScale) {
    const bounds = builder.getContentBounds();
    builder.addLines(
      [NOT_TO_SCALE_NOTE],
      [getCenter(bounds)[0], bounds.bottom + 6],
      FONT_SIZES.caption,
    );
  }
  return builder;
}
