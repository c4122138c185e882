/** @jest-environment node */
import {
  createMathQuestion,
  createReadingQuestion,
} from '../lint/testFixtures';
import { parseAnswers } from './parseAnswers';
import { createSolverToken } from './solverView';

const QUESTIONS = [
  createReadingQuestion(),
  createMathQuestion({ answers: ['5'] }),
];
const [CHOICE_TOKEN, NUMERIC_TOKEN] = QUESTIONS.map(createSolverToken);

test('parses answers, difficulties and flags', () => {
  const { solvedQuestions, errors } = parseAnswers(
    `${CHOICE_TOKEN} B m C also fits\r\n\n${NUMERIC_TOKEN} -7/2 h\n`,
    QUESTIONS,
  );
  expect(errors).toEqual([]);
  expect(solvedQuestions.map(({ solve }) => solve)).toEqual([
    { answer: 'B', ratedDifficulty: 'medium', flag: 'C also fits' },
    { answer: '-7/2', ratedDifficulty: 'hard' },
  ]);
});

test.each([
  ['trn-001@000000 A e', 'stale'],
  [`${CHOICE_TOKEN} A`, 'difficulty e, m or h'],
  [`${CHOICE_TOKEN} 5 e`, 'Expected A, B, C or D'],
  [`${NUMERIC_TOKEN} A e`, 'only digits'],
  [`${NUMERIC_TOKEN} ? e`, 'requires a flag'],
])('refuses "%s"', (line, message) => {
  expect(parseAnswers(line, QUESTIONS)).toEqual({
    solvedQuestions: [],
    errors: [expect.stringContaining(message)],
  });
});

test('refuses a second answer to one question', () => {
  expect(
    parseAnswers(`${CHOICE_TOKEN} A e\n${CHOICE_TOKEN} B e`, QUESTIONS).errors,
  ).toEqual(['line 2: trn-001 is answered on an earlier line']);
});
