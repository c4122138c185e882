import {
  CHOICE_LETTERS,
  DIFFICULTIES,
} from '../../../src/domain/bank/taxonomy';
import { sumValues } from '../../../src/domain/collections';
import { computeMedian } from '../collections';
import { getCorrectAnswer } from '../loadContent';
import type { SourceQuestion } from '../sourceSchema';
import { listExplanationFields, listFigureFields } from './fields';
import { computeShare } from './shares';
import { countWords } from './text';

type Questions = readonly SourceQuestion[];

export function selectMultipleChoice(questions: Questions): SourceQuestion[] {
  return questions.filter(question => question.choices);
}

export function countDifficulties(questions: Questions) {
  return DIFFICULTIES.map(difficulty => ({
    difficulty,
    count: questions.filter(question => question.difficulty === difficulty)
      .length,
  }));
}

export function countKeyLetters(questions: Questions) {
  const keys = selectMultipleChoice(questions).map(getCorrectAnswer);
  return CHOICE_LETTERS.map(letter => ({
    letter,
    count: keys.filter(key => key === letter).length,
  }));
}

export function computeMedianPassageWordCount(questions: Questions): number {
  return computeMedian(
    questions.flatMap(({ passage }) =>
      passage === undefined ? [] : [countWords(passage)],
    ),
  );
}

/** Measures the rationale and the mistakes of each multiple-choice question together. */
export function computeMedianExplanationWordCount(
  questions: Questions,
): number {
  return computeMedian(
    selectMultipleChoice(questions).map(question =>
      sumValues(
        listExplanationFields(question).map(([, markup]) => countWords(markup)),
      ),
    ),
  );
}

export function computeMathShares(questions: Questions) {
  return {
    numericEntry: computeShare(questions, question => question.answers),
    context: computeShare(questions, question => question.context),
    figure: computeShare(
      questions,
      question => listFigureFields(question).length > 0,
    ),
  };
}
