import type { Axis } from './compileRelation';
import { formatNumber } from './formatResults';
import { roundToMultiple, roundUpToStep } from './numbers';
import { createPoint, getAxisRange } from './sampleCurves';
import { convertToPixel, getUnitsPerPixel, type Projection } from './viewport';

export interface GridLine {
  pixel: number;
  value: number;
  /** Null for a minor line. */
  label: string | null;
}

// Lengths in pixels.
const MIN_LABEL_SPACING = 30;
const LABEL_GAP = 12;
export const LABEL_CHARACTER_WIDTH = 7;
const LABEL_DIGIT_COUNT = 13;

/** Returns the smallest round step at which the x-axis labels do not touch. */
function getMajorStep(projection: Projection): number {
  const { xMin, xMax } = projection.viewport;
  const unitsPerPixel = getUnitsPerPixel(projection);
  const finestStep = roundUpToStep(MIN_LABEL_SPACING * unitsPerPixel);
  const labelLength = Math.max(
    ...[xMin, xMin + finestStep, xMax, xMax - finestStep].map(
      value =>
        formatNumber(roundToMultiple(value, finestStep), LABEL_DIGIT_COUNT)
          .length,
    ),
  );
  const spacing = labelLength * LABEL_CHARACTER_WIDTH + LABEL_GAP;
  return Math.max(finestStep, roundUpToStep(spacing * unitsPerPixel));
}

/** Returns the grid lines across each axis of `projection`, which has square units. */
export function buildGrid(projection: Projection): Record<Axis, GridLine[]> {
  const majorStep = getMajorStep(projection);
  const divisionCount = majorStep.toExponential(0).startsWith('5') ? 5 : 2;
  const step = majorStep / divisionCount;
  const buildLines = (axis: Axis) => {
    const { min, max } = getAxisRange(projection, axis);
    const lines: GridLine[] = [];
    for (let index = Math.ceil(min / step); index * step <= max; index++) {
      const value = index * step;
      lines.push({
        value,
        pixel: convertToPixel(projection, createPoint(axis, value, 0))[axis],
        label:
          index % divisionCount === 0
            ? formatNumber(value, LABEL_DIGIT_COUNT)
            : null,
      });
    }
    return lines;
  };
  return { x: buildLines('x'), y: buildLines('y') };
}
