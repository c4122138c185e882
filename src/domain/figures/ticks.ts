import type { FigureAxis } from '../bank/figureSchema';
import { FONT_SIZES } from './drawing';
import { estimateMaxWidth, formatAxisValues } from './labelText';

export type Scale = (value: number) => number;

export interface Tick {
  value: number;
  position: number;
  /** Undefined where the label is omitted to prevent a collision. */
  label?: string;
}

export const TICK_LENGTH = 4;
const EPSILON = 1e-6;
const LABEL_STRIDES = [1, 2, 4, 5, 10, 20];
const MIN_LABEL_GAP = 5;

export function createScale(
  { min, max }: Pick<FigureAxis, 'min' | 'max'>,
  start: number,
  end: number,
): Scale {
  return value => start + ((value - min) / (max - min)) * (end - start);
}

/** Returns the values `step` apart, starting at `min`, or aligned to 0 when the axis crosses it. */
export function getTickValues({ min, max, step }: FigureAxis): number[] {
  const first =
    min < 0 && max > 0 ? Math.ceil(min / step - EPSILON) * step : min;
  const count = Math.floor((max - first) / step + EPSILON) + 1;
  return Array.from({ length: count }, (_, index) =>
    Number((first + index * step).toFixed(8)),
  );
}

export function estimateTickLabelWidth(values: readonly number[]): number {
  return estimateMaxWidth(formatAxisValues(values), FONT_SIZES.tick);
}

function isMultiple(value: number, divisor: number): boolean {
  return Math.abs(value / divisor - Math.round(value / divisor)) < EPSILON;
}

/** Positions ascending `values` and labels every nth, with the least n at which no labels collide. */
export function createTicks(
  values: readonly number[],
  scale: Scale,
  orientation: 'horizontal' | 'vertical',
): Tick[] {
  const getExtent = (label: string) =>
    orientation === 'horizontal'
      ? estimateMaxWidth([label], FONT_SIZES.tick)
      : FONT_SIZES.tick;
  const step = (values[1] ?? 0) - (values[0] ?? 0);

  function createTicksWithStride(stride: number): Tick[] {
    const roundIndex = values.findIndex(value =>
      isMultiple(value, step * stride),
    );
    const labelledValues = values.filter(
      (_, index) => (index - Math.max(0, roundIndex)) % stride === 0,
    );
    const labels = formatAxisValues(labelledValues);
    return values.map(value => ({
      value,
      position: scale(value),
      label: labels[labelledValues.indexOf(value)],
    }));
  }

  function hasCollision(ticks: Tick[]): boolean {
    const spans = ticks.flatMap(({ position, label }) =>
      label === undefined ? [] : [{ position, extent: getExtent(label) }],
    );
    return spans.some((span, index) => {
      const next = spans[index + 1];
      return (
        next !== undefined &&
        Math.abs(next.position - span.position) <
          (span.extent + next.extent) / 2 + MIN_LABEL_GAP
      );
    });
  }

  return createTicksWithStride(
    LABEL_STRIDES.find(
      stride => !hasCollision(createTicksWithStride(stride)),
    ) ?? values.length,
  );
}
