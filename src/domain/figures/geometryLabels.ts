import type { LabelPosition } from '../bank/figureSchema';
import {
  FULL_TURN,
  getDirection,
  getDistance,
  getDistanceToSegment,
  getRotation,
  interpolatePoint,
  isInsidePolygon,
  movePoint,
  type Point,
  type Segment,
} from './coordinates';
import {
  FONT_SIZES,
  getLabelSize,
  type DrawingBuilder,
  type LabelStyle,
} from './drawing';
import type { AngleShape } from './geometryMarks';
import {
  getNearbyCandidates,
  getPositionDirection,
  getSurroundingCandidates,
  offsetLabel,
  placeLabel,
} from './labelPlacement';

/** The strokes of a figure without its marks, in drawing coordinates. */
export interface GeometryOutline {
  segments: readonly Segment[];
  closedPolylines: readonly (readonly Point[])[];
  center: Point;
}

const LABEL_STYLE: LabelStyle = {
  fontSize: FONT_SIZES.label,
  notation: 'math',
};
const ANGLE_STYLE: LabelStyle = {
  ...LABEL_STYLE,
  fontSize: FONT_SIZES.caption,
};
const POINT_GAP = 6;
const SIDE_GAP = 4;
const LEADER_COST = 70;

/** Returns a cost from 0, for `direction` leading out of the figure from `anchor`, upward. */
function computeInwardCost(
  anchor: Point,
  direction: number,
  { closedPolylines, center }: GeometryOutline,
): number {
  const probe = movePoint(anchor, direction, 8);
  const depth = closedPolylines.filter(polyline =>
    isInsidePolygon(probe, polyline),
  ).length;
  // The vertical bias resolves the tie at the center in favor of the upper side.
  const outward = getDirection([center[0], center[1] + 1], anchor);
  return 14 * depth + 1.5 * Math.abs(getRotation(outward, direction));
}

/** Returns the bisector of a wide, outward-facing gap between the strokes that meet at `point`. */
function findOpenDirection(point: Point, outline: GeometryOutline): number {
  const directions = outline.segments
    .filter(segment => getDistanceToSegment(point, segment) < 1.5)
    .flat()
    .filter(endpoint => getDistance(point, endpoint) > 3)
    .map(endpoint => getDirection(point, endpoint))
    .sort((first, second) => first - second);
  const gaps = directions.map((start, index) => {
    const end = directions[index + 1] ?? (directions[0] ?? 0) + FULL_TURN;
    const bisector = (start + end) / 2;
    const inwardCost = computeInwardCost(point, bisector, outline);
    return { bisector, cost: inwardCost - 12 * (end - start) };
  });
  gaps.sort((first, second) => first.cost - second.cost);
  return gaps[0]?.bisector ?? Math.PI / 2;
}

export function drawPointLabel(
  builder: DrawingBuilder,
  name: string,
  point: Point,
  position: LabelPosition | undefined,
  outline: GeometryOutline,
) {
  const direction =
    position === undefined
      ? findOpenDirection(point, outline)
      : getPositionDirection(position);
  const size = getLabelSize(name, LABEL_STYLE);
  const costFactor = position === undefined ? 1 : 4;
  const candidates = getSurroundingCandidates(
    point,
    direction,
    POINT_GAP,
    size,
  ).map(({ center, cost }) => ({ center, cost: cost * costFactor }));
  placeLabel(builder, name, LABEL_STYLE, candidates);
}

/** Returns the two normals of `side`, each with the cost of labelling on that side, cheapest first. */
export function rankNormals(
  side: Segment,
  position: LabelPosition | undefined,
  outline: GeometryOutline,
) {
  const rankNormal = (rotation: number) => {
    const normal = getDirection(...side) + rotation;
    const cost =
      position === undefined
        ? computeInwardCost(interpolatePoint(side, 0.5), normal, outline)
        : 25 * Math.abs(getRotation(normal, getPositionDirection(position)));
    return { normal, cost };
  };
  const [left, right] = [rankNormal(-Math.PI / 2), rankNormal(Math.PI / 2)];
  return left.cost <= right.cost
    ? ([left, right] as const)
    : ([right, left] as const);
}

export function drawSideLabel(
  builder: DrawingBuilder,
  text: string,
  side: Segment,
  normals: readonly { normal: number; cost: number }[],
) {
  const [width, height] = getLabelSize(text, LABEL_STYLE);
  const candidates = normals.flatMap(({ normal, cost }) => {
    const halfExtent =
      (Math.abs(Math.cos(normal)) * width +
        Math.abs(Math.sin(normal)) * height) /
      2;
    return [0, -2, 4, 9].flatMap(extraGap =>
      [0.5, 0.42, 0.58, 0.34, 0.66, 0.26, 0.74].map(ratio => ({
        center: movePoint(
          interpolatePoint(side, ratio),
          normal,
          halfExtent + SIDE_GAP + extraGap,
        ),
        cost: cost + 90 * Math.abs(ratio - 0.5) + 1.2 * Math.abs(extraGap),
      })),
    );
  });
  placeLabel(builder, text, LABEL_STYLE, candidates);
}

/** Labels an angle between its arms, as near the vertex as it fits, or else outside with a leader line. */
export function drawAngleLabel(
  builder: DrawingBuilder,
  text: string,
  { vertex, startDirection, sweep, shorterArmLength }: AngleShape,
  markRadius: number,
) {
  const size = getLabelSize(text, ANGLE_STYLE);
  const bisector = startDirection + sweep / 2;
  const maxGap = Math.max(markRadius + 12, shorterArmLength * 0.55);
  const insideCandidates = [0, -0.12, 0.12, -0.24, 0.24].flatMap(deviation =>
    Array.from({ length: 16 }, (_, index) => markRadius + 2 + 3 * index)
      .filter(gap => gap <= maxGap)
      .map(gap => ({
        center: offsetLabel(vertex, bisector + deviation * sweep, gap, size),
        cost: 0.9 * (gap - markRadius) + 30 * Math.abs(deviation),
        leaderStart: undefined,
      }))
      .filter(
        ({ center }) =>
          Math.abs(getRotation(bisector, getDirection(vertex, center))) <
          Math.abs(sweep) / 2,
      ),
  );
  const target = movePoint(vertex, bisector, markRadius * 0.7);
  const outsideCandidates = [-1, 1].flatMap(side =>
    [0, 0.5, -0.5].flatMap(rotation =>
      [20, 30].map(length => {
        const direction = bisector + side * (Math.PI / 2 + rotation);
        return {
          center: offsetLabel(target, direction, length + 2, size),
          cost: LEADER_COST + length / 5 + 4 * Math.abs(rotation),
          leaderStart: movePoint(target, direction, length),
        };
      }),
    ),
  );
  const { leaderStart } = placeLabel(builder, text, ANGLE_STYLE, [
    ...insideCandidates,
    ...outsideCandidates,
  ]);
  if (leaderStart !== undefined) {
    builder.addPolyline('thinLine', [leaderStart, target]);
    builder.addDisk('dot', target, 1.25);
  }
}

export function drawFreeText(builder: DrawingBuilder, text: string, at: Point) {
  placeLabel(builder, text, LABEL_STYLE, getNearbyCandidates(at));
}
