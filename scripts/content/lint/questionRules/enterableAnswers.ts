import { gradeNumericEntry } from '../../../../src/domain/grading';
import { areNumbersEqual } from '../../check/mathEngine';
import { listPairs } from '../../collections';
import type { LocatedQuestion } from '../../loadContent';
import type { Rule } from '../rule';

const EXACT_NUMBER_PATTERN = /^-?(\d+\/[1-9]\d*|\d*\.\d+|\d+)$/;

function evaluateAnswer(answer: string): number {
  const [numerator = NaN, denominator = 1] = answer.split('/').map(Number);
  return numerator / denominator;
}

function isEnterable(answer: string): boolean {
  const value = evaluateAnswer(answer);
  const decimals = [0, 1, 2, 3, 4]
    .map(fractionDigits =>
      value.toFixed(fractionDigits).replace(/^(-?)0\./, '$1.'),
    )
    .filter(decimal => Number(decimal) !== 0);
  return [answer, ...decimals].some(
    entry => gradeNumericEntry(entry, [answer]).status === 'correct',
  );
}

function findAnswerViolations(answer: string): string[] {
  if (!EXACT_NUMBER_PATTERN.test(answer)) {
    return [`answer "${answer}" is not an integer, decimal or fraction`];
  }
  return isEnterable(answer)
    ? []
    : [`no form of answer "${answer}" fits the entry field`];
}

export const enterableAnswers: Rule<LocatedQuestion> = {
  name: 'enterable-answers',
  findViolations: ({ answers = [] }) => [
    ...answers.flatMap(findAnswerViolations),
    ...listPairs(answers)
      .filter(([first, second]) =>
        areNumbersEqual(evaluateAnswer(first), evaluateAnswer(second)),
      )
      .map(([first, second]) => `answers "${first}" and "${second}" are equal`),
  ],
};
