import {
  clampValue,
  getDirection,
  getDistance,
  getRotation,
  interpolatePoint,
  movePoint,
  sampleArc,
  type Point,
  type Segment,
} from './coordinates';
import type { DrawingBuilder } from './drawing';

export interface AngleShape {
  vertex: Point;
  startDirection: number;
  /** Signed radians from `startDirection` to the second arm. */
  sweep: number;
  shorterArmLength: number;
}

const RIGHT_ANGLE_SIZE = 10;
const TICK_RADIUS = 4.5;
const TICK_SPACING = 4;

export function getAngleShape(
  start: Point,
  vertex: Point,
  end: Point,
): AngleShape {
  const startDirection = getDirection(vertex, start);
  return {
    vertex,
    startDirection,
    sweep: getRotation(startDirection, getDirection(vertex, end)),
    shorterArmLength: Math.min(
      getDistance(vertex, start),
      getDistance(vertex, end),
    ),
  };
}

/** Draws the square of a right angle, and returns the distance from the vertex to its far corner. */
export function drawRightAngleMark(
  builder: DrawingBuilder,
  { vertex, startDirection, sweep, shorterArmLength }: AngleShape,
): number {
  const size = Math.min(RIGHT_ANGLE_SIZE, shorterArmLength * 0.4);
  const start = movePoint(vertex, startDirection, size);
  const corner = movePoint(start, startDirection + sweep, size);
  const end = movePoint(vertex, startDirection + sweep, size);
  builder.addPolyline('thinLine', [start, corner, end]);
  return getDistance(vertex, corner);
}

/** Draws the arc of an angle, and returns its radius. `extraRadius` separates arcs at one vertex. */
export function drawAngleArc(
  builder: DrawingBuilder,
  { vertex, startDirection, sweep, shorterArmLength }: AngleShape,
  extraRadius: number,
): number {
  const radius = Math.min(
    clampValue(16 / Math.abs(sweep), 12, 30) + extraRadius,
    shorterArmLength * 0.5,
  );
  builder.addPolyline(
    'thinLine',
    sampleArc(vertex, [radius, radius], startDirection, sweep),
  );
  return radius;
}

export function drawCrossbar(
  builder: DrawingBuilder,
  center: Point,
  lineDirection: number,
) {
  builder.addPolyline('thinLine', [
    movePoint(center, lineDirection + Math.PI / 2, TICK_RADIUS),
    movePoint(center, lineDirection - Math.PI / 2, TICK_RADIUS),
  ]);
}

export function drawCongruenceTicks(
  builder: DrawingBuilder,
  side: Segment,
  tickCount: number,
) {
  const direction = getDirection(...side);
  const midpoint = interpolatePoint(side, 0.5);
  for (let index = 0; index < tickCount; index += 1) {
    const offset = (index - (tickCount - 1) / 2) * TICK_SPACING;
    drawCrossbar(builder, movePoint(midpoint, direction, offset), direction);
  }
}
