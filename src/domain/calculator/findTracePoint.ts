import type { DrawnCurve, GraphScene } from './buildScene';
import type { MarkedPoint } from './findMarkedPoints';
import {
  clampNumber,
  roundToMultiple,
  roundUpToStep,
  snapToFraction,
} from './numbers';
import { createPoint } from './sampleCurves';
import {
  convertFromPixel,
  convertToPixel,
  getUnitsPerPixel,
  type Point,
  type Projection,
} from './viewport';

// Distances in pixels.
const MARK_SNAP_RADIUS = 22;
const CURVE_SNAP_RADIUS = 30;
const ROUNDING_RADIUS = 6;

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function findNearest<Candidate extends { pixel: Point }>(
  candidates: Candidate[],
  target: Point,
  radius: number,
): Candidate | null {
  let nearest: Candidate | null = null;
  let nearestDistance = radius;
  for (const candidate of candidates) {
    const distance = getDistance(candidate.pixel, target);
    if (distance < nearestDistance) {
      nearest = candidate;
      nearestDistance = distance;
    }
  }
  return nearest;
}

function projectOntoSegment(target: Point, start: Point, end: Point): Point {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const dotProduct = (target.x - start.x) * dx + (target.y - start.y) * dy;
  const ratio = clampNumber(dotProduct / (dx * dx + dy * dy) || 0, 0, 1);
  return { x: start.x + ratio * dx, y: start.y + ratio * dy };
}

/** Returns the point of `curve` with the roundest input within ROUNDING_RADIUS of `pixel`. */
function findRoundPoint(
  { inputAxis, evaluate, rowIndex }: DrawnCurve,
  projection: Projection,
  pixel: Point,
): MarkedPoint | null {
  const exactInput = convertFromPixel(projection, pixel)[inputAxis];
  const coarseStep = roundUpToStep(getUnitsPerPixel(projection) * 10);
  const decimalStep = 10 ** Math.floor(Math.log10(coarseStep));
  const steps = [coarseStep, ...[1, 10, 100, 1e3].map(n => decimalStep / n)];
  for (const step of steps) {
    const input = roundToMultiple(exactInput, step);
    const point = createPoint(
      inputAxis,
      input,
      snapToFraction(evaluate(input)),
    );
    const distance = getDistance(convertToPixel(projection, point), pixel);
    if (distance <= ROUNDING_RADIUS) {
      return { ...point, roles: [], rowIndices: [rowIndex] };
    }
  }
  return null;
}

/** Returns the marked point near `target`, or else the nearest point of a curve, or null. `target` is in graph units. */
export function findTracePoint(
  { projection, curves, markedPoints }: GraphScene,
  target: Point,
): MarkedPoint | null {
  const targetPixel = convertToPixel(projection, target);
  const nearestMark = findNearest(
    markedPoints.map(point => ({
      point,
      pixel: convertToPixel(projection, point),
    })),
    targetPixel,
    MARK_SNAP_RADIUS,
  );
  if (nearestMark) {
    return nearestMark.point;
  }
  const candidates = curves.flatMap(curve =>
    curve.polylines.flatMap(polyline =>
      polyline.map((vertex, index) => ({
        curve,
        pixel: projectOntoSegment(
          targetPixel,
          vertex,
          polyline[index + 1] ?? vertex,
        ),
      })),
    ),
  );
  const nearest = findNearest(candidates, targetPixel, CURVE_SNAP_RADIUS);
  return nearest && findRoundPoint(nearest.curve, projection, nearest.pixel);
}
