import { z } from 'zod';
import { DIFFICULTIES } from '../../../src/domain/bank/taxonomy';
import { isCorrectAnswer } from '../../../src/domain/grading';
import { selectMessages } from '../lint/rule';
import {
  convertToQuestion,
  getCorrectAnswer,
  type LocatedQuestion,
} from '../loadContent';
import { computeSolverHash } from './solverView';

export const solveRecordSchema = z.strictObject({
  hash: z.string(),
  answer: z.string(),
  ratedDifficulty: z.enum(DIFFICULTIES),
  flag: z.string().optional(),
  /** The outcome of the question's first solve. Later solves do not change it. */
  firstPass: z.strictObject({
    agreed: z.boolean(),
    flagged: z.boolean(),
    authoredDifficulty: z.enum(DIFFICULTIES),
    ratedDifficulty: z.enum(DIFFICULTIES),
  }),
});

export type SolveRecord = z.output<typeof solveRecordSchema>;
export type Solve = Pick<SolveRecord, 'answer' | 'ratedDifficulty' | 'flag'>;

function agreesWithKey(question: LocatedQuestion, answer: string): boolean {
  return isCorrectAnswer(
    convertToQuestion(question, question.subskill, []),
    answer,
  );
}

export function createSolveRecord(
  question: LocatedQuestion,
  solve: Solve,
  previousRecord?: SolveRecord,
): SolveRecord {
  return {
    hash: computeSolverHash(question),
    ...solve,
    firstPass: previousRecord?.firstPass ?? {
      agreed: agreesWithKey(question, solve.answer),
      flagged: solve.flag !== undefined,
      authoredDifficulty: question.difficulty,
      ratedDifficulty: solve.ratedDifficulty,
    },
  };
}

/** Returns the reasons that `record` does not verify `question`. A passing record has none. */
export function findSolveViolations(
  question: LocatedQuestion,
  record: SolveRecord | undefined,
): string[] {
  if (record === undefined) {
    return ['the question has no solve record'];
  }
  if (record.hash !== computeSolverHash(question)) {
    return ['the question changed after its solve was recorded'];
  }
  return selectMessages([
    [
      !agreesWithKey(question, record.answer),
      `the solver answered ${record.answer}; the key is ${getCorrectAnswer(question)}`,
    ],
    [record.flag !== undefined, `flagged: ${record.flag}`],
    [
      question.difficulty === 'hard' && record.ratedDifficulty !== 'hard',
      `labelled hard but rated ${record.ratedDifficulty}`,
    ],
  ]);
}
