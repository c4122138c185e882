import {
  CHOICE_LETTERS,
  DIFFICULTIES,
} from '../../../src/domain/bank/taxonomy';
import { findEntryError } from '../../../src/domain/grading';
import type { LocatedQuestion } from '../loadContent';
import type { Solve } from './solveRecord';
import { createSolverToken } from './solverView';

export interface SolvedQuestion {
  question: LocatedQuestion;
  solve: Solve;
}

/** The answer of a solver who finds no valid one. */
const NO_ANSWER = '?';

export const ANSWER_INSTRUCTIONS = [
  'Write one line for each question: token answer difficulty [flag]',
  `answer: A–D, or a number or fraction of at most 5 characters plus a minus sign; ${NO_ANSWER} if no answer is valid.`,
  'difficulty: e, m or h, where h means that most students scoring 650 would miss the question.',
  'flag: free text, only for a second defensible answer, a throwaway choice or an error.',
].join('\n');

function findAnswerError(
  question: LocatedQuestion,
  { answer, flag }: Solve,
): string | null {
  if (answer === NO_ANSWER) {
    return flag === undefined ? 'It requires a flag.' : null;
  }
  if (question.choices) {
    return CHOICE_LETTERS.some(letter => letter === answer)
      ? null
      : 'Expected A, B, C or D.';
  }
  return findEntryError(answer);
}

/** Returns the solve on `line`, or the reason that the line is invalid. */
function parseLine(
  line: string,
  questionsByToken: Map<string, LocatedQuestion>,
): SolvedQuestion | string {
  const [token = '', answer = '', difficultyCode, ...flagWords] = line
    .trim()
    .split(/\s+/);
  const question = questionsByToken.get(token);
  const ratedDifficulty = DIFFICULTIES.find(
    difficulty => difficulty.charAt(0) === difficultyCode,
  );
  if (question === undefined) {
    return `token "${token}" is stale or unknown; export the question again`;
  }
  if (ratedDifficulty === undefined) {
    return `expected "token answer difficulty [flag]" with difficulty e, m or h, but found "${line}"`;
  }
  const solve = {
    answer,
    ratedDifficulty,
    flag: flagWords.join(' ') || undefined,
  };
  const answerError = findAnswerError(question, solve);
  return answerError === null
    ? { question, solve }
    : `answer "${answer}" of ${question.id} is invalid. ${answerError}`;
}

export function parseAnswers(
  text: string,
  questions: readonly LocatedQuestion[],
): { solvedQuestions: SolvedQuestion[]; errors: string[] } {
  const questionsByToken = new Map(
    questions.map(question => [createSolverToken(question), question]),
  );
  const solvedQuestions: SolvedQuestion[] = [];
  const errors: string[] = [];
  for (const [index, line] of text.split('\n').entries()) {
    if (line.trim() === '') {
      continue;
    }
    const result = parseLine(line, questionsByToken);
    if (typeof result === 'string') {
      errors.push(`line ${index + 1}: ${result}`);
    } else if (
      solvedQuestions.some(({ question }) => question === result.question)
    ) {
      errors.push(
        `line ${index + 1}: ${result.question.id} is answered on an earlier line`,
      );
    } else {
      solvedQuestions.push(result);
    }
  }
  return { solvedQuestions, errors };
}
