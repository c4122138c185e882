export interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** The start point, the control points and the end point of a line or Bézier curve. */
type Segment = Point[];
/** Closed contours, each a list of segments. */
export type Outline = Segment[][];

const ORIGIN: Point = { x: 0, y: 0 };
const POINT_COUNTS: Record<string, number> = {
  M: 1,
  L: 1,
  T: 1,
  Q: 2,
  S: 2,
  C: 3,
};
const COMMAND_BY_POINT_COUNT = ['', 'l', 'q', 'c'];

/** Splits absolute SVG path data into commands, with one entry per repetition of a command. */
function parseCommands(pathData: string): [string, number[]][] {
  return [...pathData.matchAll(/([A-Za-z])([^A-Za-z]*)/g)].flatMap(
    ([, name = '', argumentText = '']) => {
      if (name === 'Z') {
        return [];
      }
      const arity = 'HV'.includes(name) ? 1 : 2 * (POINT_COUNTS[name] ?? 0);
      if (arity === 0) {
        throw new Error(`Unsupported path command "${name}"`);
      }
      const values = (argumentText.match(/-?\d*\.?\d+/g) ?? []).map(Number);
      return Array.from(
        { length: values.length / arity },
        (_, index): [string, number[]] => [
          name === 'M' && index > 0 ? 'L' : name,
          values.slice(index * arity, (index + 1) * arity),
        ],
      );
    },
  );
}

function convertToPoints(
  name: string,
  values: number[],
  current: Point,
): Point[] {
  const [value = 0] = values;
  if (name === 'H' || name === 'V') {
    return [name === 'H' ? { ...current, x: value } : { ...current, y: value }];
  }
  return values.flatMap((x, index) =>
    index % 2 === 0 ? [{ x, y: values[index + 1] ?? 0 }] : [],
  );
}

export function parseOutline(pathData: string): Outline {
  const outline: Outline = [];
  let current = ORIGIN;
  for (const [name, values] of parseCommands(pathData)) {
    const points = convertToPoints(name, values, current);
    if (name === 'S' || name === 'T') {
      const previous = outline.at(-1)?.at(-1) ?? [];
      const isSameDegree = previous.length === points.length + 2;
      const control = (isSameDegree ? previous.at(-2) : undefined) ?? current;
      points.unshift({
        x: 2 * current.x - control.x,
        y: 2 * current.y - control.y,
      });
    }
    if (name === 'M') {
      outline.push([]);
    } else {
      outline.at(-1)?.push([current, ...points]);
    }
    current = points.at(-1) ?? current;
  }
  return outline.filter(contour => contour.length > 0);
}

export function mapOutline(
  outline: Outline,
  mapPoint: (point: Point) => Point,
): Outline {
  return outline.map(contour => contour.map(segment => segment.map(mapPoint)));
}

export function getOutlineBounds(outline: Outline): Bounds {
  const points = outline.flat(2);
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  return {
    minX: Math.min(...xValues),
    minY: Math.min(...yValues),
    maxX: Math.max(...xValues),
    maxY: Math.max(...yValues),
  };
}

function computeSignedArea(outline: Outline): number {
  let area = 0;
  for (const contour of outline) {
    const points = contour.flat();
    points.forEach((point, index) => {
      const next = points[(index + 1) % points.length] ?? point;
      area += (point.x * next.y - next.x * point.y) / 2;
    });
  }
  return area;
}

/** Winds `outline` clockwise, so that glyphs that overlap in one path do not cancel under the nonzero fill rule. */
function normalizeWinding(outline: Outline): Outline {
  return computeSignedArea(outline) >= 0
    ? outline
    : outline.map(contour =>
        contour.map(segment => segment.toReversed()).toReversed(),
      );
}

function formatOffsets(points: Point[], origin: Point): string {
  return points
    .flatMap(point => [point.x - origin.x, point.y - origin.y])
    .join(' ')
    .replaceAll(' -', '-');
}

/** Returns path data in relative commands. `outline` must have integer coordinates. */
export function formatOutline(outline: Outline): string {
  let pathData = '';
  let previousStart = ORIGIN;
  for (const contour of normalizeWinding(outline)) {
    const contourStart = contour[0]?.[0] ?? previousStart;
    pathData += `m${formatOffsets([contourStart], previousStart)}`;
    for (const [start = ORIGIN, ...points] of contour) {
      pathData +=
        COMMAND_BY_POINT_COUNT[points.length] + formatOffsets(points, start);
    }
    pathData += 'z';
    previousStart = contourStart;
  }
  return pathData;
}
