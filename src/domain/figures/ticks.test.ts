import { createScale, createTicks, getTickValues } from './ticks';

function getLabels(min: number, max: number, step: number, length: number) {
  const axis = { min, max, step };
  return createTicks(
    getTickValues(axis),
    createScale(axis, 0, length),
    'horizontal',
  ).flatMap(tick => tick.label ?? []);
}

test('includes max despite a fractional step', () => {
  expect(getTickValues({ min: 0, max: 0.3, step: 0.1 })).toEqual([
    0, 0.1, 0.2, 0.3,
  ]);
});

test('aligns ticks to 0 when the axis crosses it', () => {
  expect(getTickValues({ min: -3, max: 5, step: 2 })).toEqual([-2, 0, 2, 4]);
});

test('labels each tick when all labels fit', () => {
  expect(getLabels(-1, 2, 1, 200)).toEqual(['−1', '0', '1', '2']);
});

test('thins labels to round values', () => {
  expect(getLabels(-3, 5, 1, 90)).toEqual(['−2', '0', '2', '4']);
});
