/** @jest-environment node */
import { createMathQuestion } from '../lint/testFixtures';
import {
  createSolveRecord,
  findSolveViolations,
  type Solve,
} from './solveRecord';

const QUESTION = createMathQuestion({ difficulty: 'hard', answers: ['2/3'] });
const SOLVE: Solve = { answer: '.6667', ratedDifficulty: 'hard' };

test('passes an answer that the app grades as correct', () => {
  expect(
    findSolveViolations(QUESTION, createSolveRecord(QUESTION, SOLVE)),
  ).toEqual([]);
});

test.each<[Partial<Solve>, string]>([
  [{ answer: '0.67' }, 'the solver answered 0.67; the key is 2/3'],
  [{ flag: 'ambiguous' }, 'flagged: ambiguous'],
  [{ ratedDifficulty: 'medium' }, 'labelled hard but rated medium'],
])('fails a solve with %j', (overrides, message) => {
  expect(
    findSolveViolations(
      QUESTION,
      createSolveRecord(QUESTION, { ...SOLVE, ...overrides }),
    ),
  ).toEqual([message]);
});

test('fails after the stem changes', () => {
  expect(
    findSolveViolations(
      { ...QUESTION, stem: 'Other' },
      createSolveRecord(QUESTION, SOLVE),
    ),
  ).toEqual([expect.stringContaining('changed')]);
});

test('passes after the question is relabelled to its rating', () => {
  const record = createSolveRecord(QUESTION, {
    ...SOLVE,
    ratedDifficulty: 'medium',
  });
  expect(
    findSolveViolations({ ...QUESTION, difficulty: 'medium' }, record),
  ).toEqual([]);
});

test('keeps the first-pass outcome when a repaired question is solved again', () => {
  const firstRecord = createSolveRecord(QUESTION, {
    answer: '1',
    ratedDifficulty: 'easy',
    flag: 'ambiguous',
  });
  const record = createSolveRecord(
    { ...QUESTION, stem: 'Repaired', difficulty: 'medium' },
    SOLVE,
    firstRecord,
  );
  expect(record.flag).toBeUndefined();
  expect(record.firstPass).toEqual({
    agreed: false,
    flagged: true,
    authoredDifficulty: 'hard',
    ratedDifficulty: 'easy',
  });
});
