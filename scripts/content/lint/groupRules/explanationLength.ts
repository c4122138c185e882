import type { LocatedQuestion } from '../../loadContent';
import { computeMedianExplanationWordCount } from '../measurements';
import { selectMessages, type Rule } from '../rule';

const MIN_MEDIAN_WORD_COUNT = 100;

export const explanationLength: Rule<LocatedQuestion[]> = {
  name: 'explanation-length',
  findViolations(questions) {
    const median = computeMedianExplanationWordCount(questions);
    return selectMessages([
      [
        median < MIN_MEDIAN_WORD_COUNT,
        `rationale and mistakes have a median of ${median} words; the minimum is ${MIN_MEDIAN_WORD_COUNT}`,
      ],
    ]);
  },
};
