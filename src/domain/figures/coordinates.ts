/** A position or vector in drawing coordinates, where y points down. */
export type Point = readonly [number, number];
export type Segment = readonly [Point, Point];

type Interval = [start: number, end: number];

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const FULL_TURN = 2 * Math.PI;

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function getDirection(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

/** Returns the signed rotation from direction `from` to direction `to`, in [-π, π]. */
export function getRotation(from: number, to: number): number {
  return Math.atan2(Math.sin(to - from), Math.cos(to - from));
}

export function movePoint(
  [x, y]: Point,
  direction: number,
  distance: number,
): Point {
  return [
    x + Math.cos(direction) * distance,
    y + Math.sin(direction) * distance,
  ];
}

export function interpolatePoint([from, to]: Segment, ratio: number): Point {
  return [
    from[0] + (to[0] - from[0]) * ratio,
    from[1] + (to[1] - from[1]) * ratio,
  ];
}

export function getDistanceToSegment(point: Point, segment: Segment): number {
  const [from, to] = segment;
  const dotProduct =
    (point[0] - from[0]) * (to[0] - from[0]) +
    (point[1] - from[1]) * (to[1] - from[1]);
  const ratio = dotProduct === 0 ? 0 : dotProduct / getDistance(from, to) ** 2;
  return getDistance(point, interpolatePoint(segment, clampValue(ratio, 0, 1)));
}

export function getSegments(polyline: readonly Point[]): Segment[] {
  return polyline.flatMap((point, index): Segment[] => {
    const nextPoint = polyline[index + 1];
    return nextPoint === undefined ? [] : [[point, nextPoint]];
  });
}

/** Samples an elliptical arc every 5° or less, from `startAngle` over `sweep` radians. */
export function sampleArc(
  center: Point,
  [radiusX, radiusY]: Point,
  startAngle = 0,
  sweep = FULL_TURN,
): Point[] {
  const stepCount = Math.max(2, Math.ceil((Math.abs(sweep) / FULL_TURN) * 72));
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const angle = startAngle + (sweep * index) / stepCount;
    return [
      center[0] + radiusX * Math.cos(angle),
      center[1] + radiusY * Math.sin(angle),
    ];
  });
}

export function isInsidePolygon(
  [x, y]: Point,
  closedPolyline: readonly Point[],
): boolean {
  const crossings = getSegments(closedPolyline).filter(
    ([[x1, y1], [x2, y2]]) =>
      y1 > y !== y2 > y && x < x1 + ((y - y1) / (y2 - y1)) * (x2 - x1),
  );
  return crossings.length % 2 === 1;
}

export function createBox([x, y]: Point, width: number, height: number): Box {
  return {
    left: x - width / 2,
    top: y - height / 2,
    right: x + width / 2,
    bottom: y + height / 2,
  };
}

export function getBounds(points: readonly Point[]): Box {
  const xValues = points.map(point => point[0]);
  const yValues = points.map(point => point[1]);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

export function getCenter({ left, top, right, bottom }: Box): Point {
  return [(left + right) / 2, (top + bottom) / 2];
}

export function getCorners({ left, top, right, bottom }: Box): Point[] {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

export function expandBox(box: Box, marginX: number, marginY = marginX): Box {
  return {
    left: box.left - marginX,
    top: box.top - marginY,
    right: box.right + marginX,
    bottom: box.bottom + marginY,
  };
}

export function areOverlapping(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Returns the interval of interpolation ratios at which `segment` is inside `box` (Liang–Barsky). */
export function findIntervalInBox(
  [from, to]: Segment,
  box: Box,
): Interval | undefined {
  let entry = 0;
  let exit = 1;
  for (let dimension = 0; dimension < 2; dimension += 1) {
    const isHorizontal = dimension === 0;
    const start = isHorizontal ? from[0] : from[1];
    const delta = (isHorizontal ? to[0] : to[1]) - start;
    const toMin = (isHorizontal ? box.left : box.top) - start;
    const toMax = (isHorizontal ? box.right : box.bottom) - start;
    if (delta !== 0) {
      entry = Math.max(entry, Math.min(toMin / delta, toMax / delta));
      exit = Math.min(exit, Math.max(toMin / delta, toMax / delta));
    } else if (toMin > 0 || toMax < 0) {
      return undefined;
    }
  }
  return entry < exit ? [entry, exit] : undefined;
}

/** Keeps the intervals that `getIntervals` returns for each segment, and joins those that touch. */
function selectParts(
  polyline: readonly Point[],
  getIntervals: (segment: Segment) => Interval[],
): Point[][] {
  const parts: Point[][] = [];
  let openPart: Point[] | undefined;
  for (const segment of getSegments(polyline)) {
    const intervals = getIntervals(segment);
    for (const [start, end] of intervals) {
      if (openPart === undefined || start > 0) {
        openPart = [interpolatePoint(segment, start)];
        parts.push(openPart);
      }
      openPart.push(interpolatePoint(segment, end));
    }
    if (!intervals.some(([, end]) => end === 1)) {
      openPart = undefined;
    }
  }
  return parts;
}

/** Returns the continuous parts of `polyline` that are inside `box`. */
export function clipPolyline(polyline: readonly Point[], box: Box): Point[][] {
  return selectParts(polyline, segment => {
    const interval = findIntervalInBox(segment, box);
    return interval === undefined ? [] : [interval];
  });
}

/** Returns the continuous parts of `polyline` that are outside every one of `boxes`. */
export function subtractBoxes(
  polyline: readonly Point[],
  boxes: readonly Box[],
): Point[][] {
  return selectParts(polyline, segment => {
    const hiddenIntervals = boxes
      .map(box => findIntervalInBox(segment, box))
      .filter(interval => interval !== undefined)
      .sort((first, second) => first[0] - second[0]);
    const intervals: Interval[] = [];
    let start = 0;
    for (const [entry, exit] of [...hiddenIntervals, [1, 1] as const]) {
      if (entry > start) {
        intervals.push([start, entry]);
      }
      start = Math.max(start, exit);
    }
    return intervals;
  });
}
