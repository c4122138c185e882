import type { FigureCurve } from '../../../src/domain/bank/figureSchema';
import { sampleCurve } from './sampleCurve';

const AXIS = { min: -5, max: 5, step: 1 };

function sampleFunction(y: string, options: Partial<FigureCurve> = {}) {
  return sampleCurve({ y, polylines: [], ...options }, AXIS, AXIS);
}

test('a line is two points, clipped to the axes', () => {
  expect(sampleFunction('2*x + 1')).toEqual([
    [
      [-3, -5],
      [2, 5],
    ],
  ]);
});

test('from and to limit the curve', () => {
  expect(sampleFunction('3', { from: 0, to: 2 })).toEqual([
    [
      [0, 3],
      [2, 3],
    ],
  ]);
});

test('a parabola has few points, and its chords stay near the curve', () => {
  const [polyline = []] = sampleFunction('x^2 - 4');
  expect(polyline.length).toBeLessThan(50);
  polyline.slice(1).forEach(([x, y], index) => {
    const [previousX, previousY] = polyline[index] ?? [x, y];
    expect(
      Math.abs((y + previousY) / 2 - (((x + previousX) / 2) ** 2 - 4)),
    ).toBeLessThan(0.06);
  });
});

test('a curve splits at a vertical asymptote', () => {
  const polylines = sampleFunction('1/(x - 1)');
  expect(polylines).toHaveLength(2);
  expect(polylines[0]?.at(-1)).toEqual([0.8, -5]);
  expect(polylines[1]?.[0]).toEqual([1.2, 5]);
});

test('a curve splits at a jump', () => {
  expect(sampleFunction('x < 1.01 ? 0 : 2')).toEqual([
    [
      [-5, 0],
      [1.01, 0],
    ],
    [
      [1.01, 2],
      [5, 2],
    ],
  ]);
});

test('a root starts at the edge of its domain', () => {
  expect(sampleFunction('sqrt(x - 1.01)')[0]?.[0]).toEqual([1.01, 0]);
});

test('a shaded curve spans the x axis, clamped just outside the y axis', () => {
  const polylines = sampleFunction('3*x', { shade: 'above' });
  expect(polylines).toHaveLength(1);
  expect(polylines[0]?.[0]).toEqual([-5, -5.5]);
  expect(polylines[0]?.at(-1)).toEqual([5, 5.5]);
});
