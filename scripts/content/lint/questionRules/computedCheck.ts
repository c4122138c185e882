import type { MathNode } from 'mathjs';
import {
  evaluateConstant,
  parseChoiceValue,
  type ChoiceValue,
} from '../../check/choiceValue';
import { evaluateCheck, parseCheck } from '../../check/evaluateCheck';
import { areNumbersEqual } from '../../check/mathEngine';
import { isRestatement } from '../../check/restatement';
import { getErrorMessage } from '../../errorMessage';
import type { LocatedQuestion } from '../../loadContent';
import { getChoiceName } from '../fields';
import { selectMessages, type Rule } from '../rule';

interface Candidate {
  name: string;
  isKey: boolean;
  value?: ChoiceValue;
}

function listCandidates({
  choices = [],
  answers = [],
}: LocatedQuestion): Candidate[] {
  return [
    ...choices.map((choice, index) => ({
      name: getChoiceName(index),
      isKey: choice.correct === true,
      value: parseChoiceValue(choice).value,
    })),
    ...answers.map(answer => ({
      name: `answer ${answer}`,
      isKey: true,
      value: parseChoiceValue({ value: answer }).value,
    })),
  ];
}

function findCandidateViolations(
  statements: MathNode[],
  { name, isKey, value }: Candidate,
): string[] {
  if (!value) {
    return selectMessages([
      [
        isKey,
        `the key, ${name}, has no value; give the choices a value or remove check`,
      ],
    ]);
  }
  return selectMessages([
    [
      evaluateCheck(statements, value) !== isKey,
      isKey
        ? `check is false for the key, ${name}`
        : `check is true for the wrong ${name}`,
    ],
  ]);
}

/** Numeric entry has no wrong choices, so the check must refute a number near the keys. */
function acceptsAllNeighbors(
  statements: MathNode[],
  keys: ChoiceValue[],
): boolean {
  const numbers = keys.flatMap(key => evaluateConstant(key) ?? []);
  return numbers
    .flatMap(value => [value - 1, value + 1])
    .filter(
      neighbor => !numbers.some(value => areNumbersEqual(value, neighbor)),
    )
    .flatMap(
      neighbor => parseChoiceValue({ value: String(neighbor) }).value ?? [],
    )
    .every(neighbor => evaluateCheck(statements, neighbor));
}

export const computedCheck: Rule<LocatedQuestion> = {
  name: 'computed-check',
  findViolations(question) {
    if (question.section !== 'MATH') {
      return [];
    }
    const candidates = listCandidates(question);
    if (question.check === undefined) {
      return selectMessages([
        [candidates.every(candidate => candidate.value), 'check is missing'],
      ]);
    }
    const keys = candidates.flatMap(({ isKey, value }) =>
      isKey && value ? [value] : [],
    );
    try {
      const statements = parseCheck(question.check);
      return [
        ...candidates.flatMap(candidate =>
          findCandidateViolations(statements, candidate),
        ),
        ...selectMessages([
          [
            isRestatement(statements, keys),
            'check only restates the key; build it from the givens',
          ],
          [
            question.answers !== undefined &&
              acceptsAllNeighbors(statements, keys),
            'check is also true for the key plus and minus 1',
          ],
        ]),
      ];
    } catch (error) {
      return [`check cannot be evaluated: ${getErrorMessage(error)}`];
    }
  },
};
