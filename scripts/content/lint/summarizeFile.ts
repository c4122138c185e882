import { MEDIAN_PASSAGE_WORD_COUNTS } from '../blueprint';
import type { QuestionFile } from '../loadContent';
import {
  computeStrategyRate,
  hasSentenceChoices,
  STRATEGIES,
} from './guessingStrategies';
import {
  computeMathShares,
  computeMedianExplanationWordCount,
  computeMedianPassageWordCount,
  countDifficulties,
  countKeyLetters,
} from './measurements';
import { formatShare } from './shares';

function summarizeStrategies({ questions }: QuestionFile): string {
  const sentenceQuestions = questions.filter(hasSentenceChoices);
  const rates = STRATEGIES.map(
    strategy =>
      `${strategy} ${formatShare(computeStrategyRate(sentenceQuestions, strategy))}`,
  );
  return sentenceQuestions.length === 0
    ? 'no sentence-length choices'
    : `${sentenceQuestions.length} with sentence-length choices: ${rates.join(', ')}`;
}

function summarizeSectionMeasures({
  subskill,
  questions,
}: QuestionFile): string {
  const expectedWordCount = MEDIAN_PASSAGE_WORD_COUNTS[subskill];
  if (expectedWordCount !== undefined) {
    return `median passage ${computeMedianPassageWordCount(questions)} words (blueprint ${expectedWordCount})`;
  }
  const { numericEntry, context, figure } = computeMathShares(questions);
  return `numeric entry ${formatShare(numericEntry)}, context ${formatShare(context)}, figure ${formatShare(figure)}`;
}

export function summarizeFile(file: QuestionFile): string {
  const { path, questions } = file;
  const difficulties = countDifficulties(questions).map(
    ({ difficulty, count }) => `${count} ${difficulty}`,
  );
  const keys = countKeyLetters(questions).map(
    ({ letter, count }) => `${letter}${count}`,
  );
  return [
    `${path}: ${questions.length} questions (${difficulties.join(', ')})`,
    `keys ${keys.join(' ')}`,
    summarizeStrategies(file),
    summarizeSectionMeasures(file),
    `median explanation ${computeMedianExplanationWordCount(questions) || 0} words`,
  ].join(' | ');
}
