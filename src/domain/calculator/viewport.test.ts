import { buildGrid } from './buildGrid';
import { INITIAL_CALCULATOR_STATE } from './calculatorState';
import {
  convertFromPixel,
  fitViewport,
  getLayerTransform,
  MAX_SPAN,
  MIN_SPAN,
  panViewport,
  zoomViewport,
} from './viewport';

const size = { width: 400, height: 200 };
const viewport = { xMin: -10, xMax: 10, yMin: -5, yMax: 5 };
const projection = { viewport, size };
const focalPixel = { x: 300, y: 40 };

it('fits the initial viewport with square units', () => {
  expect(
    fitViewport({ viewport: INITIAL_CALCULATOR_STATE.viewport, size }),
  ).toEqual(viewport);
});

it('pans the content with the finger', () => {
  expect(panViewport(projection, { x: 40, y: 20 })).toEqual({
    xMin: -12,
    xMax: 8,
    yMin: -4,
    yMax: 6,
  });
});

it.each([2, 0.5, 1e9, 1e-9])('keeps the focal point at factor %d', factor => {
  const zoomed = zoomViewport(projection, factor, focalPixel);
  const focus = convertFromPixel({ viewport: zoomed, size }, focalPixel);
  expect(focus.x).toBeCloseTo(5, 9);
  expect(focus.y).toBeCloseTo(3, 9);
});

it('limits the span of both axes', () => {
  const nearest = zoomViewport(projection, 1e9, focalPixel);
  const farthest = zoomViewport(projection, 1e-9, focalPixel);
  expect(nearest.yMax - nearest.yMin).toBeCloseTo(MIN_SPAN, 12);
  expect(farthest.xMax - farthest.xMin).toBeCloseTo(MAX_SPAN, 6);
});

it('transforms a drawing to show another viewport', () => {
  const target = { xMin: 0, xMax: 10, yMin: 0, yMax: 5 };
  expect(getLayerTransform(projection, target)).toEqual({
    translateX: -200,
    translateY: 100,
    scale: 2,
  });
});

it.each([
  [viewport, '−10 −8 −6 −4 −2 0 2 4 6 8 10'],
  [
    { xMin: 0.29, xMax: 0.71, yMin: 0, yMax: 0.21 },
    '0.3 0.35 0.4 0.45 0.5 0.55 0.6 0.65 0.7',
  ],
  [{ xMin: -4500, xMax: 4500, yMin: 0, yMax: 4500 }, '−4000 −2000 0 2000 4000'],
])('labels the grid of %j at round steps', (bounds, expected) => {
  const lines = buildGrid({ viewport: bounds, size }).x;
  expect(lines.flatMap(line => line.label ?? []).join(' ')).toBe(expected);
});
