import {
  clipPolyline,
  createBox,
  expandBox,
  getBounds,
  getCorners,
  getSegments,
  subtractBoxes,
  type Box,
  type Point,
  type Segment,
} from './coordinates';
import {
  estimateTextWidth,
  replaceMinusSigns,
  splitIntoRuns,
  type LabelNotation,
  type TextRun,
} from './labelText';

/** In paint order. */
const LAYER_NAMES = [
  'region',
  'grid',
  'thinLine',
  'thinDashedLine',
  'line',
  'dashedLine',
  'dottedLine',
  'mediumFill',
  'lightFill',
  'darkFill',
  'dot',
] as const;
export type LayerName = (typeof LAYER_NAMES)[number];

const GRAPH_LAYERS: readonly LayerName[] = ['line', 'dashedLine'];
/** A stroke of these layers has a gap where it passes a label, which keeps the label legible on any background. */
const INTERRUPTED_LAYERS: readonly LayerName[] = ['grid', ...GRAPH_LAYERS];

export const FONT_SIZES = { small: 11, tick: 12, caption: 13, label: 15 };
export const LINE_HEIGHT_RATIO = 1.25;
/** The height of a label's box, and the distance from its center to the baseline, in em. */
const TEXT_HEIGHT_RATIO = 0.86;
const BASELINE_RATIO = 0.32;
const PADDING = 3;
/** The offsets of a vinculum from the advance of the √ glyph and from the label's center line, in em. */
const VINCULUM_OFFSET: Point = [-0.05, -0.44];
const RADICAND_PATTERN = /√([\d.]+|\([^)]*\)|[a-z])/g;

export interface LabelStyle {
  fontSize: number;
  notation?: LabelNotation;
  anchor?: 'start' | 'middle' | 'end';
  /** Clockwise degrees about the label's position. */
  rotation?: number;
}

export interface FigureLabel {
  runs: TextRun[];
  /** The anchor point on the baseline. */
  origin: Point;
  fontSize: number;
  anchor: 'start' | 'middle' | 'end';
  rotation: number;
  box: Box;
}

export interface FigureDrawing {
  viewBox: { x: number; y: number; width: number; height: number };
  paths: { layer: LayerName; data: string }[];
  labels: FigureLabel[];
}

interface Shape {
  layer: LayerName;
  data: string;
  outline: readonly Point[];
}

export function getLabelSize(text: string, style: LabelStyle): Point {
  const displayedText = replaceMinusSigns(text, style.notation ?? 'prose');
  return [
    estimateTextWidth(displayedText, style.fontSize),
    style.fontSize * TEXT_HEIGHT_RATIO,
  ];
}

function formatPoint([x, y]: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

function formatPolyline(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Accumulates shapes and labels, and merges the shapes of each layer into one path. */
export class DrawingBuilder {
  readonly labels: FigureLabel[] = [];
  /** The strokes that a label should not cover. */
  readonly obstacles: Segment[] = [];
  private readonly shapes: Shape[] = [];
  private readonly extremePoints: Point[] = [];

  addPolyline(layer: LayerName, points: readonly Point[]) {
    this.addShape(layer, formatPolyline(points), points);
  }

  addPolygon(layer: LayerName, points: readonly Point[]) {
    this.addShape(layer, `${formatPolyline(points)}Z`, [
      ...points,
      ...points.slice(0, 1),
    ]);
  }

  addDisk(layer: LayerName, center: Point, radius: number) {
    const start = formatPoint([center[0] - radius, center[1]]);
    const arc = `a${radius} ${radius} 0 1 0`;
    this.addShape(
      layer,
      `M${start}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`,
      getCorners(createBox(center, 2 * radius, 2 * radius)),
    );
  }

  /** Adds one line of text. `position` is at the anchor, halfway up a digit. */
  addLabel(text: string, position: Point, style: LabelStyle) {
    const { fontSize, notation = 'prose', anchor = 'middle' } = style;
    const { rotation = 0 } = style;
    const cosine = Math.cos((rotation * Math.PI) / 180);
    const sine = Math.sin((rotation * Math.PI) / 180);
    const transformOffset = ([x, y]: Point): Point => [
      position[0] + x * cosine - y * sine,
      position[1] + x * sine + y * cosine,
    ];
    const [width, height] = getLabelSize(text, style);
    const centerX = { start: width / 2, middle: 0, end: -width / 2 }[anchor];
    const corners = getCorners(createBox([centerX, 0], width, height)).map(
      transformOffset,
    );
    const displayedText = replaceMinusSigns(text, notation);
    for (const match of displayedText.matchAll(RADICAND_PATTERN)) {
      const getVinculumPoint = (length: number) =>
        transformOffset([
          centerX -
            width / 2 +
            estimateTextWidth(displayedText.slice(0, length), fontSize) +
            VINCULUM_OFFSET[0] * fontSize,
          VINCULUM_OFFSET[1] * fontSize,
        ]);
      const ends = [match.index + 1, match.index + match[0].length];
      this.addPolyline('thinLine', ends.map(getVinculumPoint));
    }
    this.extremePoints.push(...corners);
    this.labels.push({
      runs: splitIntoRuns(displayedText, notation),
      origin: transformOffset([0, fontSize * BASELINE_RATIO]),
      fontSize,
      anchor,
      rotation,
      box: getBounds(corners),
    });
  }

  /** Adds centered lines below `top`, and returns the y coordinate below the last. */
  addLines(lines: readonly string[], [x, top]: Point, fontSize: number) {
    const lineHeight = fontSize * LINE_HEIGHT_RATIO;
    lines.forEach((line, index) =>
      this.addLabel(line, [x, top + (index + 0.5) * lineHeight], { fontSize }),
    );
    return top + lines.length * lineHeight;
  }

  /** Returns the number of times that a graph passes through `box`. */
  countGraphCrossings(box: Box): number {
    return this.shapes
      .filter(shape => GRAPH_LAYERS.includes(shape.layer))
      .flatMap(shape => clipPolyline(shape.outline, box)).length;
  }

  getContentBounds(): Box {
    return expandBox(getBounds(this.extremePoints), PADDING);
  }

  /** Centers the content in a view box that is at least `minWidth` wide. */
  buildDrawing(minWidth: number): FigureDrawing {
    const { left, top, right, bottom } = this.getContentBounds();
    const width = Math.max(minWidth, right - left);
    const paths = LAYER_NAMES.flatMap(layer =>
      this.getPathData(layer)
        .filter(data => data !== '')
        .map(data => ({ layer, data })),
    );
    return {
      viewBox: {
        x: (left + right - width) / 2,
        y: Math.floor(top),
        width,
        height: Math.ceil(bottom) - Math.floor(top),
      },
      paths,
      labels: this.labels,
    };
  }

  private getPathData(layer: LayerName): string[] {
    const shapes = this.shapes.filter(shape => shape.layer === layer);
    if (INTERRUPTED_LAYERS.includes(layer)) {
      // Only a horizontal stroke needs the wide margin, without which it reads as a minus sign.
      const getMasks = (outline: readonly Point[]) => {
        const marginX = outline.every(([, y]) => y === outline[0]?.[1])
          ? 4
          : 0.5;
        return this.labels.map(label => expandBox(label.box, marginX, 0.5));
      };
      const parts = shapes.flatMap(({ outline }) =>
        subtractBoxes(outline, getMasks(outline)),
      );
      return [parts.map(formatPolyline).join('')];
    }
    const pathData = shapes.map(shape => shape.data);
    // Regions are translucent and stay separate, so that their intersection is darker.
    return layer === 'region' ? pathData : [pathData.join('')];
  }

  private addShape(layer: LayerName, data: string, outline: readonly Point[]) {
    this.shapes.push({ layer, data, outline });
    const { left, top, right, bottom } = getBounds(outline);
    this.extremePoints.push([left, top], [right, bottom]);
    if (layer !== 'region' && layer !== 'grid') {
      this.obstacles.push(...getSegments(outline));
    }
  }
}
