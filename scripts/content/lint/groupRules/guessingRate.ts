import type { LocatedQuestion } from '../../loadContent';
import {
  computeStrategyRate,
  hasSentenceChoices,
  STRATEGIES,
} from '../guessingStrategies';
import { selectMessages, type Rule } from '../rule';
import { formatShare } from '../shares';

/** The rate over fewer questions is dominated by chance. */
const MIN_QUESTION_COUNT = 10;

export function createGuessingRateRule(
  maxRate: number,
): Rule<LocatedQuestion[]> {
  return {
    name: 'guessing-rate',
    findViolations(questions) {
      const sentenceQuestions = questions.filter(hasSentenceChoices);
      if (sentenceQuestions.length < MIN_QUESTION_COUNT) {
        return [];
      }
      return selectMessages(
        STRATEGIES.map(strategy => {
          const rate = Number(
            computeStrategyRate(sentenceQuestions, strategy).toFixed(6),
          );
          return [
            rate > maxRate,
            `strategy "${strategy}" scores ${formatShare(rate, 1)} on ${sentenceQuestions.length} questions with sentence-length choices; the maximum is ${formatShare(maxRate)}`,
          ];
        }),
      );
    },
  };
}
