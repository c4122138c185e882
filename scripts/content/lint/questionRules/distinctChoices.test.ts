/** @jest-environment node */
import {
  createChoices,
  createMathQuestion,
  createReadingQuestion,
  createTexChoices,
} from '../testFixtures';
import { distinctChoices } from './distinctChoices';

function lintPair(...expressions: string[]): string[] {
  return distinctChoices.findViolations(
    createMathQuestion({ choices: createTexChoices(expressions) }),
  );
}

test.each([
  ['\\frac{88}{172}', '\\frac{22}{43}'],
  ['\\sqrt{8}', '2\\sqrt{2}'],
  ['(x + 1)^2', 'x^2 + 2x + 1'],
  ['(0.5, 2)', '(\\frac{1}{2}, 2)'],
  ['y = 2x + 1', '4x - 2y = -2'],
  ['x > 3', '-2x < -6'],
  ['1 < x < 3', 'x < 3, x > 1'],
])('rejects %s beside %s', (first, second) => {
  expect(lintPair(first, second)).toEqual([
    'choice A and choice B are equal in value',
  ]);
});

test.each([
  ['0.333', '\\frac{1}{3}'],
  ['|x|', 'x'],
  ['(1, 2)', '(2, 1)'],
  ['x > 3', 'x \\ge 3'],
  ['x > 3', 'x < 3'],
  ['x = 3', 'y = 3'],
  ['y = 2^x', 'y = 2(2)^x'],
  ['x + 1 = x', '2x = 2x + 5'],
  ['x > 1, y > 1', 'x > 1, y < 1'],
])('accepts %s beside %s', (first, second) => {
  expect(lintPair(first, second)).toEqual([]);
});

test('rejects identical text but not text that differs in punctuation', () => {
  const choices = createChoices(['1990,', '1990', 'oak', 'oak']);
  expect(
    distinctChoices.findViolations(createReadingQuestion({ choices })),
  ).toEqual(['choice C and choice D are identical']);
});
