/** @jest-environment node */
import type { LocatedQuestion } from '../../loadContent';
import {
  createChoices,
  createMathQuestion,
  createTexChoices,
} from '../testFixtures';
import { computedCheck } from './computedCheck';

function lintQuestion(overrides: Partial<LocatedQuestion>): string[] {
  return computedCheck.findViolations(createMathQuestion(overrides));
}

test.each([
  ['r = 14/2; answer == pi*r^2', ['49\\pi', '7\\pi', '14\\pi', '196\\pi']],
  ['answer^2 - 2 == 0', ['\\sqrt{2}', '1.414214', '2', '4']],
  ['sqrt(answer + 2) == answer', ['2', '-3', '-1', '0']],
  [
    'answer[1] + answer[2] == 9 and answer[2] == 2*answer[1]',
    ['(3, 6)', '(6, 3)', '(1, 2)', '(4, 5)'],
  ],
  ['answer == [6/2, 2*3]', ['(3, 6)', '(3, 3)', '(1, 6)', '(4, 5)']],
  [
    'answer == (x + 3)^2 - 4*x',
    ['x^2 + 2x + 9', 'x^2 - 4x + 9', 'x^2 + 9', 'x^2 + 2x + 6'],
  ],
  ['answer == m*g*h + e*i*s', ['ghm + eis', 'gh + eis', 'ghm', 'ghm - eis']],
  [
    'answer^2 + 5 == x',
    ['\\sqrt{x - 5}', '\\sqrt{x + 5}', 'x - 5', '\\sqrt{x} - 5'],
  ],
  [
    'P == 2*l + 2*answer',
    ['w = \\frac{P - 2l}{2}', 'w = P - l', 'w = \\frac{P}{2}', 'w = P - 2l'],
  ],
  ['(x + answer)^2 == x^2 + 6*x + 9', ['3', '6', '9', '12']],
  ['f(x) = 2*x + 1; answer == f(f(1))', ['7', '8', '9', '10']],
  [
    'valueAt({t: 0}) == 80 and valueAt({t: 3}) == 80*2',
    [
      'P(t) = 80(2)^{t/3}',
      'P(t) = 80(2)^{3t}',
      'P(t) = 2(80)^t',
      'P(t) = 80 + 2t',
    ],
  ],
  [
    'satisfies({x: 0, y: 4}) and not satisfies({x: 6, y: 1})',
    ['2x + 3y \\le 12', '2x + 3y \\ge 12', '2x + 3y < 12', 'y = x'],
  ],
  ['satisfies({x: 1, y: 3})', ['y = 2x + 1', 'y = x', 'y = -x', 'x = 2']],
])('accepts %s', (check, expressions) => {
  expect(
    lintQuestion({ check, choices: createTexChoices(expressions) }),
  ).toEqual([]);
});

test('reads several TeX expressions as a system', () => {
  const choices = createChoices([
    '\\[x + y = 5\\]\n\\[x > y\\]',
    '\\(x + y = 5\\)\n\\(x < y\\)',
    '\\(x = 1\\), \\(y = 2\\)',
    '\\(x = 3\\) \\(y = 1\\)',
  ]);
  expect(lintQuestion({ choices, check: 'satisfies({x: 3, y: 2})' })).toEqual(
    [],
  );
});

test('uses value in place of text', () => {
  const choices = createChoices(['5 feet', '6 feet', '7 feet', '8 feet']).map(
    (choice, index) => ({ ...choice, value: String(5 + index) }),
  );
  expect(lintQuestion({ choices })).toEqual([]);
});

test('requires no check for prose choices', () => {
  expect(
    lintQuestion({
      check: undefined,
      choices: createChoices(['Zero', 'Exactly \\(1\\)', 'Two', 'Many']),
    }),
  ).toEqual([]);
});

test('rejects a check when the key has no value', () => {
  expect(
    lintQuestion({ choices: createChoices(['5 feet', '6', '7', '8']) }),
  ).toEqual([expect.stringContaining('has no value')]);
});

test.each([{}, { answers: ['5'] }])(
  'requires a check for numeric keys %j',
  overrides => {
    expect(lintQuestion({ ...overrides, check: undefined })).toEqual([
      'check is missing',
    ]);
  },
);

test('rejects a check that selects another choice', () => {
  expect(lintQuestion({ check: '2*answer == 16' })).toEqual([
    'check is false for the key, choice A',
    'check is true for the wrong choice B',
  ]);
});

test('confirms each numeric answer', () => {
  expect(
    lintQuestion({
      answers: ['-3', '5', '7/2'],
      check: 'answer^2 - 2*answer == 15',
    }),
  ).toEqual(['check is false for the key, answer 7/2']);
});

test('rejects a numeric-entry check that refutes nothing', () => {
  expect(lintQuestion({ answers: ['5'], check: 'answer > 0' })).toEqual([
    expect.stringContaining('plus and minus 1'),
  ]);
});

test.each([
  { check: 'answer == 5' },
  { check: 'x = 5; (x == answer)' },
  { check: 'answer == -3 or answer == 5', answers: ['-3', '5'] },
  { check: 'answer == 7/2', answers: ['7/2'] },
  {
    check: 'answer[1] == 1 and answer[2] == 2',
    choices: createTexChoices(['(1, 2)', '(2, 1)', '(0, 1)', '(1, 0)']),
  },
  {
    check: 'answer == 2*x + 1',
    choices: createTexChoices(['2x + 1', '2x', 'x', 'x + 1']),
  },
])('rejects the restatement $check', overrides => {
  expect(lintQuestion(overrides)).toEqual([
    expect.stringContaining('only restates'),
  ]);
});

test.each(['3*answer +', '3*answer', 'satisfies({x: 1})'])(
  'reports the evaluation error of %s',
  check => {
    expect(lintQuestion({ check })).toEqual([
      expect.stringContaining('cannot be evaluated'),
    ]);
  },
);
