import { clampNumber } from './numbers';
import { evaluateOrNaN, findDomainEdge } from './numericSearch';
import {
  createPoint,
  getAxisRange,
  getOtherAxis,
  type SampledCurve,
} from './sampleCurves';
import {
  convertToPixel,
  getUnitsPerPixel,
  type Point,
  type Projection,
} from './viewport';

/** Vertices in pixels. */
export type Polyline = Point[];

// Lengths in pixels.
const FLATNESS_TOLERANCE = 0.3;
const SIMPLIFICATION_TOLERANCE = 0.1;
const MAX_UNCHECKED_JUMP = 2;
/** Vertices beyond the projection are clamped to this distance from it. */
export const CLIP_MARGIN = 8;

const MAX_SUBDIVISION_DEPTH = 6;
/** The subdivision depth is lowered so that a rapidly oscillating curve needs about this many evaluations. */
const SUBDIVISION_BUDGET = 1500;
const CONTINUITY_ITERATION_COUNT = 24;

/** Bisects toward the larger change in value. The change shrinks on a continuous curve and persists at a pole or jump. */
function isContinuousBetween(
  evaluate: SampledCurve['evaluate'],
  low: number,
  high: number,
): boolean {
  let lowValue = evaluate(low);
  let highValue = evaluate(high);
  const initialJump = Math.abs(highValue - lowValue);
  for (let count = 0; count < CONTINUITY_ITERATION_COUNT; count++) {
    const middle = (low + high) / 2;
    const value = evaluate(middle);
    const lowJump = Math.abs(value - lowValue);
    const highJump = Math.abs(highValue - value);
    if (lowJump < initialJump / 4 && highJump < initialJump / 4) {
      return true;
    }
    if (lowJump > highJump) {
      high = middle;
      highValue = value;
    } else {
      low = middle;
      lowValue = value;
    }
  }
  return false;
}

/** Flags the samples whose second difference exceeds `tolerance`, or that have an undefined neighbor. */
function flagRoughSamples(values: readonly number[], tolerance: number) {
  const flags: boolean[] = [];
  let previous = NaN;
  let current = values[0] ?? NaN;
  for (let index = 0; index < values.length; index++) {
    const next = values[index + 1] ?? NaN;
    const secondDifference = previous - 2 * current + next;
    flags[index] = !(
      secondDifference < tolerance && secondDifference > -tolerance
    );
    previous = current;
    current = next;
  }
  return flags;
}

/** Returns the continuous pieces of `curve`, subdivided where it bends and extended to the edges of its domain. */
export function buildPolylines(
  { inputAxis, evaluate, samples }: SampledCurve,
  projection: Projection,
): Polyline[] {
  const { start, step, values } = samples;
  const unitsPerPixel = getUnitsPerPixel(projection);
  const outputRange = getAxisRange(projection, getOtherAxis(inputAxis));
  const min = outputRange.min - CLIP_MARGIN * unitsPerPixel;
  const max = outputRange.max + CLIP_MARGIN * unitsPerPixel;
  const flatness = FLATNESS_TOLERANCE * unitsPerPixel;
  const deviation = SIMPLIFICATION_TOLERANCE * unitsPerPixel;
  const roughFlags = flagRoughSamples(values, 4 * flatness);
  const maxDepth = Math.min(
    MAX_SUBDIVISION_DEPTH,
    Math.floor(
      Math.log2(SUBDIVISION_BUDGET / roughFlags.filter(Boolean).length),
    ) + 1,
  );

  const polylines: Polyline[] = [];
  let polyline: Polyline = [];
  // The last emitted vertex, the last appended one, and the slopes from the former that pass near all appended since.
  let anchorInput = NaN;
  let anchorOutput = NaN;
  let lastInput = NaN;
  let lastOutput = NaN;
  let minSlope = -Infinity;
  let maxSlope = Infinity;

  function emitLastVertex() {
    polyline.push(
      convertToPixel(projection, createPoint(inputAxis, lastInput, lastOutput)),
    );
    anchorInput = lastInput;
    anchorOutput = lastOutput;
    minSlope = -Infinity;
    maxSlope = Infinity;
  }

  /** Appends a vertex, omitting the previous one if it is collinear within `deviation`. */
  function appendVertex(input: number, output: number) {
    const slope = (output - anchorOutput) / (input - anchorInput);
    if (!(slope >= minSlope && slope <= maxSlope)) {
      emitLastVertex();
    }
    const lowSlope =
      (output - deviation - anchorOutput) / (input - anchorInput);
    const highSlope =
      (output + deviation - anchorOutput) / (input - anchorInput);
    minSlope = lowSlope > minSlope ? lowSlope : minSlope;
    maxSlope = highSlope < maxSlope ? highSlope : maxSlope;
    lastInput = input;
    lastOutput = output;
  }

  function endPolyline() {
    if (polyline.length > 0) {
      emitLastVertex();
      polylines.push(polyline);
      polyline = [];
    }
  }

  /** Appends a straight segment, flattened onto `min` and `max` beyond its crossings of them. */
  function appendSegment(x0: number, y0: number, x1: number, y1: number) {
    if (polyline.length === 0) {
      lastInput = x0;
      lastOutput = clampNumber(y0, min, max);
      emitLastVertex();
    }
    if (y0 >= min && y0 <= max && y1 >= min && y1 <= max) {
      appendVertex(x1, y1);
      return;
    }
    const entry = clampNumber(y0, min, max);
    const exit = clampNumber(y1, min, max);
    if (entry !== exit) {
      appendVertex(x0 + ((x1 - x0) * (entry - y0)) / (y1 - y0), entry);
      appendVertex(x0 + ((x1 - x0) * (exit - y0)) / (y1 - y0), exit);
    }
    appendVertex(x1, exit);
  }

  function appendInterval(
    x0: number,
    y0: number,
    x1: number,
    y1: number,
    depth: number,
  ) {
    if ((y0 > max && y1 > max) || (y0 < min && y1 < min)) {
      appendSegment(x0, y0, x1, y1);
      return;
    }
    const middle = (x0 + x1) / 2;
    const value = evaluateOrNaN(evaluate, middle);
    if (Math.abs(value - (y0 + y1) / 2) < flatness) {
      appendSegment(x0, y0, x1, y1);
    } else if (Number.isNaN(value)) {
      endPolyline();
    } else if (depth < maxDepth) {
      appendInterval(x0, y0, middle, value, depth + 1);
      appendInterval(middle, value, x1, y1, depth + 1);
    } else if (
      Math.abs(y1 - y0) < MAX_UNCHECKED_JUMP * unitsPerPixel ||
      isContinuousBetween(evaluate, x0, x1)
    ) {
      appendSegment(x0, y0, x1, y1);
    } else {
      endPolyline();
    }
  }

  for (let index = 1; index < values.length; index++) {
    const x0 = start + (index - 1) * step;
    const x1 = start + index * step;
    const y0 = values[index - 1] ?? NaN;
    const y1 = values[index] ?? NaN;
    if (!roughFlags[index - 1] && !roughFlags[index]) {
      appendSegment(x0, y0, x1, y1);
    } else if (Number.isNaN(y0)) {
      if (!Number.isNaN(y1)) {
        const edge = findDomainEdge(evaluate, x1, x0);
        appendInterval(edge, evaluate(edge), x1, y1, 0);
      }
    } else if (Number.isNaN(y1)) {
      const edge = findDomainEdge(evaluate, x0, x1);
      appendInterval(x0, y0, edge, evaluate(edge), 0);
      endPolyline();
    } else {
      appendInterval(x0, y0, x1, y1, 0);
    }
  }
  endPolyline();
  return polylines;
}
