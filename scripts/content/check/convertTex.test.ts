import { convertTexToMathjs } from './convertTex';
import { flattenResult, math } from './mathEngine';

const SCOPE = {
  x: 2,
  y: 3,
  r: 5,
  e: 7,
  i: 11,
  h: 4,
  m: 6,
  x_1: 9,
  v_0: 8,
  theta: 1,
};

function evaluateTex(tex: string): unknown[] {
  return flattenResult(math.evaluate(convertTexToMathjs(tex), { ...SCOPE }));
}

test.each([
  ['\\frac{x + 1}{y}', 1],
  ['-\\dfrac{1}{2}x', -1],
  ['\\frac12', 0.5],
  ['\\frac xy', 2 / 3],
  ['3\\frac{1}{2}', 3.5],
  ['2\\frac{x}{4}', 1],
  ['\\sqrt[3]{-8}', -2],
  ['2\\sqrt{x^2y^4}', 36],
  ['\\sqrt2x', 2 * Math.SQRT2],
  ['-x^2', -4],
  ['x^{-2}', 0.25],
  ['x^2y', 12],
  ['8^{\\frac{2}{3}}', 4],
  ['200(1.5)^{x/2}', 300],
  ['x_1 + v_{0}^2', 73],
  ['\\left(\\frac{1}{2}\\right)^{x}', 0.25],
  ['2|x - 5| + |-y|', 9],
  ['\\left|x - |y - 9|\\right|', 4],
  ['xy', 6],
  ['2x(x+1)', 12],
  ['x(x+1)(x-1)', 6],
  ['2[x + 3(y - 1)]', 16],
  ['\\pi r^2', 25 * Math.PI],
  ['\\frac{1}{2}h(x + y)', 10],
  ['2e + 3i + 5m', 77],
  ['2 \\cdot 3 \\times -4', -24],
  ['1.5 \\times 10^{3}', 1500],
  ['12 \\div 2x', 3],
  ['\\sin 30°', 0.5],
  ['4\\cos(60^\\circ)', 2],
  ['\\tan\\left(\\frac{\\pi}{4}\\right)', 1],
  ['\\sin^2\\theta + \\cos^2\\theta', 1],
  ['\\sin x \\cos x', Math.sin(4) / 2],
  ['\\$1{,}200.50', 1200.5],
  ['$1,200,000', 1200000],
  ['25\\%', 25],
  ['30^{\\circ}', 30],
  ['(180 - x)°', 178],
  ['−.5', -0.5],
])('evaluates %s', (tex, expected) => {
  expect(evaluateTex(tex)).toEqual([expect.closeTo(expected, 9)]);
});

test.each([
  ['(3, -4)', [3, -4]],
  ['(1,200)', [1, 200]],
  ['(2, 1{,}200)', [2, 1200]],
  ['\\left(\\frac{1}{2}, x\\right)', [0.5, 2]],
  ['1 < x \\le 2', [true]],
  ['2 < x \\leq 3', [false]],
  ['y \\ge x, x + y = 5', [true]],
  ['\\begin{cases} y > x \\\\ x \\ne 2 \\end{cases}', [false]],
])('evaluates the pair or relation %s', (tex, expected) => {
  expect(evaluateTex(tex)).toEqual(expected);
});

test('names the left side of a function definition', () => {
  expect(convertTexToMathjs('f(x) = x + 1')).toBe('f == x + 1');
});

test.each([
  '2 \\pm x',
  '(x + 1',
  '3:4',
  'f(x - 2)',
  '\\sin^{-1} x',
  'a_{n-1}',
  'x = 1, 2',
  'x +',
])('rejects %s', tex => {
  expect(() => convertTexToMathjs(tex)).toThrow();
});
